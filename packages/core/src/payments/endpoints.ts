import type { BusinessEndpoint, Command } from '../api/endpoint';

export const paymentsCommands = {} as const satisfies Record<string, Command>;

export const paymentsQueries = {} as const satisfies Record<string, BusinessEndpoint>;
