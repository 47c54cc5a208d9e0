import type { Descriptions } from '../refusal-types';

export type InsightsRefusals = Record<never, never>;

export const insightsRefusals: Descriptions<InsightsRefusals> = {};

export const insightsFieldErrors = {} as const;
