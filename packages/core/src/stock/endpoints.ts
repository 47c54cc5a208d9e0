import type { BusinessEndpoint, Command } from '../api/endpoint';

export const stockCommands = {} as const satisfies Record<string, Command>;

export const stockQueries = {} as const satisfies Record<string, BusinessEndpoint>;
