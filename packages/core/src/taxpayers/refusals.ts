import type { Descriptions } from '../refusal-types';

export type TaxpayersRefusals = Record<never, never>;

export const taxpayersRefusals: Descriptions<TaxpayersRefusals> = {};

export const taxpayersFieldErrors = {} as const;
