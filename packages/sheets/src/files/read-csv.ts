import { MAX_IMPORT_ROWS } from '@pos/core';
import Papa from 'papaparse';
import { fileRefused, MAX_ROW_NUMBER, type Sheet, type SheetRow, toSheetRow } from './sheet';
import { DELIMITERS, decodeText } from './text';

const OPENING_CHARACTERS = 64 * 1024;
const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;
const NOT_CONTENT = new Set(Buffer.from(`\0 "${DELIMITERS.join('')}`));

/** How much the opening rows look like the expected list. */
export type Likeness = (rows: SheetRow[]) => number;

/** Counts on the bytes, since decoding a large file takes seconds. */
function refuseTooManyLines(bytes: Uint8Array): void {
  let filled = 0;
  let breaks = 0;
  let isCounted = false;
  for (const byte of bytes) {
    if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      isCounted = false;
      breaks++;
    } else if (!isCounted && !NOT_CONTENT.has(byte)) {
      isCounted = true;
      filled++;
    }
    if (filled > MAX_IMPORT_ROWS + 1 || breaks > 2 * MAX_ROW_NUMBER) throw fileRefused('too_many_rows');
  }
}

function split(content: string, delimiter: string): { rows: SheetRow[]; badQuotesAt: number | null } {
  const rows: SheetRow[] = [];
  let number = 0;
  let badQuotesAt: number | null = null;
  Papa.parse<string[]>(content, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const row = toSheetRow(
        ++number,
        data.map((cell) => cell.trim()),
      );
      if (row) rows.push(row);
      if (errors.length === 0) return;
      badQuotesAt = number;
      parser.abort();
    },
  });
  return { rows, badQuotesAt };
}

/** The headings choose the separator: counting separators is misled by a title, or by decimal commas. */
export function readCsv(bytes: Uint8Array, likeness: Likeness): Sheet {
  refuseTooManyLines(bytes);
  const decoded = decodeText(bytes);
  if (decoded.includes('\0')) throw fileRefused('unreadable');
  const content = decoded.replace(/\r\n?/g, '\n');
  const scores = DELIMITERS.map((delimiter) => likeness(split(content.slice(0, OPENING_CHARACTERS), delimiter).rows));
  const { rows, badQuotesAt } = split(content, DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',');
  if (badQuotesAt) throw fileRefused('bad_quotes', badQuotesAt);
  return { name: '', typed: false, rows };
}
