import { z } from 'zod';
import { type FieldErrorCode, fieldErrorMessages } from '../api/field-errors';
import { type ImportField, type SheetProblemCode, sheetProblemMessages } from './imports';

export type ImportProblemCode = SheetProblemCode | FieldErrorCode;

const importField = z.string() as z.ZodType<ImportField>;

const importProblem = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  /** Its letter; null when no column is at fault. */
  column: z.string().nullable(),
  heading: z.string().nullable(),
  field: importField.nullable(),
  value: z.string(),
  code: z.string() as z.ZodType<ImportProblemCode>,
  otherRow: z.number().nullable(),
});
export type ImportProblem = z.output<typeof importProblem>;

const importColumn = z.object({
  column: z.string(),
  heading: z.string(),
  /** Its first value. */
  sample: z.string(),
  field: importField.nullable(),
});
export type ImportColumn = z.output<typeof importColumn>;

const value = z.union([z.string(), z.boolean(), z.null()]);

const importChange = z.object({
  row: z.number(),
  action: z.enum(['create', 'update']),
  name: z.string(),
  fields: z.array(z.object({ field: importField, from: value, to: value })),
});
export type ImportChange = z.output<typeof importChange>;

export const importReport = z.object({
  saved: z.boolean(),
  sheets: z.array(z.string()),
  sheet: z.string(),
  headerRow: z.number(),
  columns: z.array(importColumn),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Rows with problems. */
  skipped: z.number(),
  /** The sheet or the columns must be settled first: skipping rows does not help. */
  blocked: z.boolean(),
  /** Every kind of problem found, since `problems` and `changes` hold only the first ones. */
  problemCodes: z.array(importProblem.shape.code),
  problems: z.array(importProblem),
  changes: z.array(importChange),
});
export type ImportReport = z.output<typeof importReport>;

/** For programs; the app has its own wording. */
export function describeImportProblem({ row, column, heading, field, value, code, otherRow }: ImportProblem): string {
  const place = column ? `, column ${column} (${heading})` : field ? `, ${field}` : '';
  const message = { ...fieldErrorMessages, ...sheetProblemMessages }[code];
  return `Row ${row}${place}: ${value && `"${value}" `}${message}${otherRow ? ` (row ${otherRow})` : ''}`;
}
