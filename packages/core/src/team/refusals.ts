import type { Descriptions } from '../refusal-types';

export type TeamRefusals = Record<never, never>;

export const teamRefusals: Descriptions<TeamRefusals> = {};

export const teamFieldErrors = {} as const;
