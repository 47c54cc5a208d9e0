import type { BusinessEndpoint, Command } from '../api/endpoint';

export const spreadsheetsCommands = {} as const satisfies Record<string, Command>;

export const spreadsheetsQueries = {} as const satisfies Record<string, BusinessEndpoint>;
