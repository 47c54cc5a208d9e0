import type { BusinessEndpoint, Command } from '../api/endpoint';

export const backupsCommands = {} as const satisfies Record<string, Command>;

export const backupsQueries = {} as const satisfies Record<string, BusinessEndpoint>;
