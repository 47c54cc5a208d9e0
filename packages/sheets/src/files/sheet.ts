import { type FileFault, Refused } from '@pos/core';

/** A workbook's number is kept as a plain decimal, so that no amount passes through a float. */
export type Cell = string | { number: string } | { date: string };

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Whether text is known to be text. A .csv does not say, and may have been through a spreadsheet's hands. */
  typed: boolean;
  /** Without the empty ones. */
  rows: SheetRow[];
}

/** Excel's last row. */
export const MAX_ROW_NUMBER = 1_048_576;
export const MAX_COLUMNS = 256;

export const textOf = (cell: Cell = ''): string =>
  typeof cell === 'string' ? cell : 'number' in cell ? cell.number : cell.date;

/** Null if every cell is empty. */
export function toSheetRow(number: number, cells: Cell[], maxColumns = MAX_COLUMNS): SheetRow | null {
  const width = cells.findLastIndex((cell) => cell !== '') + 1;
  if (width > maxColumns) throw fileRefused('too_big');
  return width === 0 ? null : { number, cells: cells.slice(0, width) };
}

/** 0 as "A", 26 as "AA". */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const fileRefused = (fault: FileFault, row: number | null = null): Refused =>
  new Refused({ code: 'file_unreadable', fault, row });
