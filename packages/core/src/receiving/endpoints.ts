import type { BusinessEndpoint, Command } from '../api/endpoint';

export const receivingCommands = {} as const satisfies Record<string, Command>;

export const receivingQueries = {} as const satisfies Record<string, BusinessEndpoint>;
