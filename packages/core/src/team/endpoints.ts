import type { BusinessEndpoint, Command } from '../api/endpoint';

export const teamCommands = {} as const satisfies Record<string, Command>;

export const teamQueries = {} as const satisfies Record<string, BusinessEndpoint>;
