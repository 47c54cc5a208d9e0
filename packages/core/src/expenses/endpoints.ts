import type { BusinessEndpoint, Command } from '../api/endpoint';

export const expensesCommands = {} as const satisfies Record<string, Command>;

export const expensesQueries = {} as const satisfies Record<string, BusinessEndpoint>;
