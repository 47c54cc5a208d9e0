import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import { file } from '../api/fields';
import { exportQueries } from './exports';
import { importReport } from './import-report';
import { IMPORT_KINDS, type ImportKind, importOptions } from './imports';
import { MAX_IMPORT_BYTES } from './refusals';

/** Not a command: it saves in many short transactions, and importing a file again is what makes it safe to repeat. */
const importOf = <Kind extends ImportKind>(kind: Kind) =>
  ({
    method: 'POST',
    path: `imports/${kind}`,
    permission: 'imports.run',
    summary: `Create and update ${kind} from an .xlsx or .csv file`,
    input: importOptions.extend({ file }),
    maxFileBytes: MAX_IMPORT_BYTES,
    output: importReport,
  }) as const;

export const spreadsheetsCommands = {} as const satisfies Record<string, Command>;

export const spreadsheetsQueries = {
  importProducts: importOf('products'),
  importCustomers: importOf('customers'),
  importSuppliers: importOf('suppliers'),
  getImportProgress: {
    method: 'GET',
    path: 'imports/progress',
    permission: 'imports.run',
    summary: "How many rows a list's latest import has saved; both are 0 while its file is being read",
    input: z.strictObject({ kind: z.enum(IMPORT_KINDS) }),
    output: z.object({ done: z.number(), total: z.number() }),
  },
  ...exportQueries,
} as const satisfies Record<string, BusinessEndpoint>;
