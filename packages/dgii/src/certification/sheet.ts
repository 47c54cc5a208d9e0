import type { TestProblem } from '@pos/core';
import { ACECF } from '../format/approval';
import { ECF } from '../format/ecf';
import { RFCE } from '../format/summary';
import { type Column, headingReader } from './columns';
import type { Entry, RowProblem } from './row';

export interface WorkbookCell {
  letter: string;
  text: string;
  stored: Entry['stored'];
}

/** Without its empty rows and cells. */
export interface WorkbookSheet {
  name: string;
  rows: { number: number; cells: WorkbookCell[] }[];
}

export interface TestRow {
  entries: Entry[];
  entry(name: string): Entry | undefined;
  /** Notes a problem of this row, and in which column where a missing value belongs. */
  report(problem: RowProblem): void;
}

export interface TestSheet {
  format: keyof typeof READERS;
  rows: TestRow[];
}

const READERS = { ecf: headingReader(ECF), summary: headingReader(RFCE), approval: headingReader(ACECF) };
const LEAVE_OUT = '#e';
const MAX_SHOWN_LENGTH = 100;

const keyOf = (heading: string): string => heading.replace(/\s/g, '').toLowerCase();

/** By the headings, since a sheet may be renamed. */
function formatOf(name: string, headings: WorkbookCell[]): TestSheet['format'] | null {
  const has = (key: string): boolean => headings.some(({ text }) => keyOf(text) === key);
  if (!has('encf')) return null;
  if (has('fechahoraaprobacioncomercial') || has('estado')) return 'approval';
  return has('codigoseguridadecf') || (/rfce/i.test(name) && !has('nombreitem[1]')) ? 'summary' : 'ecf';
}

/** Null for a sheet with no eNCF column, such as a page of notes. Its problems are added to `problems`. */
export function readTestSheet({ name, rows }: WorkbookSheet, problems: TestProblem[]): TestSheet | null {
  const start = rows.findIndex(({ cells }) => cells.length > 1 && formatOf(name, cells));
  const headings = rows[start]?.cells ?? [];
  const format = formatOf(name, headings);
  if (!format) return null;
  const columns = new Map<string, { heading: string; column: Column | 'label' | null }>(
    headings.map(({ letter, text }) => [letter, { heading: text.trim(), column: READERS[format](text) }]),
  );
  const letters = new Map(headings.map(({ letter, text }) => [keyOf(text), letter]));

  function readRow({ number, cells }: WorkbookSheet['rows'][number]): TestRow[] {
    const report = ({ column, heading, value, ...rest }: RowProblem): void =>
      void problems.push({
        ...rest,
        sheet: name,
        row: number,
        column: column ?? letters.get(keyOf(heading)) ?? null,
        heading: heading.slice(0, MAX_SHOWN_LENGTH),
        value: value?.slice(0, MAX_SHOWN_LENGTH) ?? null,
      });
    const byPath = new Map<string, Entry>();
    for (const { letter, text, stored } of cells) {
      const { heading = '', column = null } = columns.get(letter) ?? {};
      if (column === 'label' || keyOf(text) === LEAVE_OUT) continue;
      const where = { column: letter, heading, value: text };
      if (!column) report({ code: 'unknown_column', ...where });
      else if (byPath.has(column.path)) report({ code: 'repeated_column', ...where });
      else byPath.set(column.path, { column, letter, heading, text, stored });
    }
    const entries = [...byPath.values()];
    const entry = (element: string): Entry | undefined => entries.find(({ column }) => column.name === element);
    return entries.length > 0 ? [{ entries, entry, report }] : [];
  }

  return { format, rows: rows.slice(start + 1).flatMap(readRow) };
}
