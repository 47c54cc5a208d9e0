import type { Descriptions } from '../refusal-types';

export type PurchasesRefusals = Record<never, never>;

export const purchasesRefusals: Descriptions<PurchasesRefusals> = {};

export const purchasesFieldErrors = {} as const;
