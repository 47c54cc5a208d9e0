import type { Descriptions } from '../refusal-types';

export type BackupsRefusals = Record<never, never>;

export const backupsRefusals: Descriptions<BackupsRefusals> = {};

export const backupsFieldErrors = {} as const;
