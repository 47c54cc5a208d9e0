import type { BusinessEndpoint, Command } from '../api/endpoint';

export const filingsCommands = {} as const satisfies Record<string, Command>;

export const filingsQueries = {} as const satisfies Record<string, BusinessEndpoint>;
