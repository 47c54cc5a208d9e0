import type { BusinessEndpoint, Command } from '../api/endpoint';

export const insightsCommands = {} as const satisfies Record<string, Command>;

export const insightsQueries = {} as const satisfies Record<string, BusinessEndpoint>;
