import type { Descriptions } from '../refusal-types';

export type SpreadsheetsRefusals = Record<never, never>;

export const spreadsheetsRefusals: Descriptions<SpreadsheetsRefusals> = {};

export const spreadsheetsFieldErrors = {} as const;
