import { MAX_IMPORT_BYTES, Refused } from '@pos/core';
import { type Likeness, readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { fileRefused, type Sheet } from './sheet';

const ZIP = '504b0304';
/** The container of .xls files, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** The sheets that hold anything. The content says what the file is, since its name often does not. */
export async function readSheets(bytes: Uint8Array, likeness: Likeness): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Refused({ code: 'too_large' });
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) throw fileRefused('old_excel');
  const sheets = signature === ZIP ? await readXlsx(bytes) : [readCsv(bytes, likeness)];
  return sheets.filter(({ rows }) => rows.length > 0);
}
