import type { BusinessEndpoint, Command } from '../api/endpoint';

export const purchasesCommands = {} as const satisfies Record<string, Command>;

export const purchasesQueries = {} as const satisfies Record<string, BusinessEndpoint>;
