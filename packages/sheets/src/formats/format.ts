import type { ImportField, ImportProblemCode } from '@pos/core';
import type { CellReader, Value } from '../cells/reading';

/** Values in the API's canonical form, so that equal values are equal strings. */
export type Values = Partial<Record<ImportField, Value | null>>;

/** A product or a party, as a row can describe it. A party also has its current balance. */
export type SheetRecord = Values & { id: string; name: string; balance?: string };

export interface FieldFormat {
  field: ImportField;
  /** Groups of headings between commas. A later group counts only if no column has a heading of an earlier one. */
  headings: string[];
  read: CellReader;
  /** Its cells show which decimal mark the file uses. */
  numeric?: true;
}

export type Complain = (field: ImportField, code: ImportProblemCode) => void;

export interface Format {
  /** What a workbook may call the list's sheet, between spaces. */
  sheetNames: string;
  fields: FieldFormat[];
  /** The fields that no two records share, each with the key by which it is compared. */
  codes: [field: ImportField, keyOf: (code: string) => string][];
  /** What the row says of the record, given its cells' values. Called before the record is looked for. */
  gather(cells: Values): Values;
  /** Adds a new record's defaults, and applies the rules that span fields. */
  complete(values: Values, old: SheetRecord | undefined, complain: Complain): Values;
}
