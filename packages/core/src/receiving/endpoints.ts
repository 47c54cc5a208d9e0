import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { testReception } from './reception';

export const receivingCommands = {} as const satisfies Record<string, Command>;

export const receivingQueries = {
  listTestReceptions: {
    method: 'GET',
    path: 'test-receptions',
    permission: 'fiscal.manage',
    summary: 'What the reception routes of the test environments were sent, newest first',
    input: field.nothing,
    output: z.object({ items: z.array(testReception) }),
  },
} as const satisfies Record<string, BusinessEndpoint>;
