import type { Descriptions } from '../refusal-types';

export type FilingsRefusals = Record<never, never>;

export const filingsRefusals: Descriptions<FilingsRefusals> = {};

export const filingsFieldErrors = {} as const;
