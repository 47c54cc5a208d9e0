import type { Descriptions } from '../refusal-types';

export type StockRefusals = Record<never, never>;

export const stockRefusals: Descriptions<StockRefusals> = {};

export const stockFieldErrors = {} as const;
