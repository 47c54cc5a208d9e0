import type { Descriptions } from '../refusal-types';

export type PaymentsRefusals = Record<never, never>;

export const paymentsRefusals: Descriptions<PaymentsRefusals> = {};

export const paymentsFieldErrors = {} as const;
