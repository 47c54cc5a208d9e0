import type { BusinessEndpoint, Command } from '../api/endpoint';

export const certificationCommands = {} as const satisfies Record<string, Command>;

export const certificationQueries = {} as const satisfies Record<string, BusinessEndpoint>;
