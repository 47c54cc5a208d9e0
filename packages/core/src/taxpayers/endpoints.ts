import type { BusinessEndpoint, Command } from '../api/endpoint';

export const taxpayersCommands = {} as const satisfies Record<string, Command>;

export const taxpayersQueries = {} as const satisfies Record<string, BusinessEndpoint>;
