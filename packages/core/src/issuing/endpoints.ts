import type { BusinessEndpoint, Command } from '../api/endpoint';

export const issuingCommands = {} as const satisfies Record<string, Command>;

export const issuingQueries = {} as const satisfies Record<string, BusinessEndpoint>;
