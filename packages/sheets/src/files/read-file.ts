import { MAX_IMPORT_BYTES, Refused } from '@pos/core';
import { type Likeness, readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { type Cell, columnLetter, fileRefused, type Sheet, textOf } from './sheet';

const ZIP = '504b0304';
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

const signatureOf = (bytes: Uint8Array): string => Buffer.from(bytes.subarray(0, 4)).toString('hex');

/** The sheets that hold anything. The content says what the file is, since its name often does not. */
export async function readSheets(bytes: Uint8Array, likeness: Likeness): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Refused({ code: 'too_large' });
  const signature = signatureOf(bytes);
  if (signature === COMPOUND_FILE) throw fileRefused('old_excel');
  const sheets = signature === ZIP ? await readXlsx(bytes) : [readCsv(bytes, likeness)];
  return sheets.filter(({ rows }) => rows.length > 0);
}

interface LiteralSheet {
  name: string;
  rows: { number: number; cells: { letter: string; text: string; stored: 'text' | 'number' | 'date' }[] }[];
}

/** Excel's own limit. */
const ALL_COLUMNS = 16_384;

function literalCell(cell: Cell, index: number): LiteralSheet['rows'][number]['cells'] {
  const stored = typeof cell === 'string' ? 'text' : 'number' in cell ? 'number' : 'date';
  return textOf(cell).trim() ? [{ letter: columnLetter(index), text: textOf(cell), stored }] : [];
}

/** The filled cells of a workbook of any width, untrimmed. Null if the file is no workbook. */
export async function readLiteralSheets(bytes: Uint8Array): Promise<LiteralSheet[] | null> {
  if (signatureOf(bytes) === COMPOUND_FILE) throw fileRefused('old_excel');
  if (signatureOf(bytes) !== ZIP) return null;
  return (await readXlsx(bytes, { maxColumns: ALL_COLUMNS, trim: false })).map(({ name, rows }) => ({
    name,
    rows: rows.map(({ number, cells }) => ({ number, cells: cells.flatMap(literalCell) })),
  }));
}
