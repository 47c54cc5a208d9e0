import { fieldRefusal, type ImportField, type ImportOptions, Refused, SHARED_FIELDS } from '@pos/core';
import { wordKey } from './cells/reading';
import { readSheets } from './files/read-file';
import { fileRefused, type Sheet, type SheetRow, textOf } from './files/sheet';
import type { Format } from './formats/format';
import { type Header, headerFinder } from './headings';

/** Where the list is in a file, and what each of its columns holds. */
export interface Layout extends Omit<Header, 'score'> {
  sheetNames: string[];
  sheet: Sheet;
  /** Another sheet looks just as much like the list. */
  hasRivalSheet: boolean;
  /** The rows under the header. */
  body: SheetRow[];
}

function chosenFields(columns: string, format: Format): (ImportField | null)[] {
  const names = columns.split(',');
  return names.map((name, index) => {
    if (name === '') return null;
    const known = format.fields.find(({ field }) => field === name);
    if (!known) throw new Refused(fieldRefusal('columns', 'invalid'));
    if (!SHARED_FIELDS.includes(known.field) && names.indexOf(name) !== index)
      throw new Refused(fieldRefusal('columns', 'duplicate'));
    return known.field;
  });
}

/** Reports printed to a file repeat their headings on every page. */
const repeats = (row: SheetRow, header: SheetRow): boolean =>
  row.cells.length === header.cells.length &&
  row.cells.every((cell, index) => textOf(cell) === textOf(header.cells[index]));

/** A line of dashes or the like. */
const isRule = ({ cells }: SheetRow): boolean => !cells.some((cell) => /[\p{L}\p{N}]/u.test(textOf(cell)));

export async function findLayout(
  bytes: Uint8Array,
  format: Format,
  options: Pick<ImportOptions, 'sheet' | 'columns'>,
): Promise<Layout> {
  const findHeader = headerFinder(format);
  const sheets = await readSheets(bytes, (rows) => findHeader(rows)?.score ?? 0);
  if (sheets.length === 0) throw fileRefused('empty');
  const offered = sheets.filter(({ name }) => options.sheet === null || name === options.sheet);
  if (offered.length === 0) throw new Refused(fieldRefusal('sheet', 'not_found'));

  const headed = offered.flatMap((sheet) => {
    const header = findHeader(sheet.rows);
    return header ? [{ sheet, header }] : [];
  });
  const named = headed.filter(({ sheet }) => format.sheetNames.split(' ').includes(wordKey(sheet.name)));
  const [best, second] = (named.length > 0 ? named : headed).sort((a, b) => b.header.score - a.header.score);
  if (!best) throw fileRefused('no_header');

  const { sheet, header } = best;
  const body = sheet.rows.filter((row) => row.number > header.row.number && !repeats(row, header.row) && !isRule(row));
  if (body.length === 0 && sheets.length === 1) throw fileRefused('empty');
  return {
    ...header,
    ...(options.columns !== null && { fields: chosenFields(options.columns, format), rivals: [] }),
    sheetNames: sheets.map(({ name }) => name),
    sheet,
    hasRivalSheet: second !== undefined && Math.floor(second.header.score) === Math.floor(header.score),
    body,
  };
}
