// Spreadsheet libraries hold every cell until the end, which takes a gigabyte for a year's sales. This compresses each
// page of rows as it comes, and keeps only the result.
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflateRaw } from 'node:zlib';
import { daysBetween } from '@pos/core';
import { strToU8, Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import { type CellType, escapeText, HEADING_STYLE, otherParts, SHEET_PATH, STYLES, sheetEnds } from './xlsx-parts';

export interface TableColumn {
  heading: string;
  /** Numbers come as decimal strings, days as "2027-01-31". */
  type: CellType;
}

export type TableRow = (string | null)[];

interface Table {
  name: string;
  columns: TableColumn[];
  pages: AsyncIterable<TableRow[]> | TableRow[][];
}

const WIDTH = { min: 12, max: 50 };
const DAY_ZERO = '1899-12-30';
const DEFLATED = 8;

const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

const textCell = (place: string, style: number, text: string): string =>
  `<c r="${place}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escapeText(text)}</t></is></c>`;

/** Text is also formatted as text, so that editing a code does not turn it into a number or a formula. */
function toCell(place: string, value: string | null, type: CellType): string {
  if (!value) return type === 'text' ? `<c r="${place}" s="${STYLES.text}"/>` : '';
  if (type === 'text') return textCell(place, STYLES.text, value);
  return `<c r="${place}" s="${STYLES[type]}"><v>${type === 'day' ? daysBetween(DAY_ZERO, value) : Number(value)}</v></c>`;
}

function widthOf({ heading }: TableColumn, index: number, rows: TableRow[]): number {
  const lengths = rows.map((row) => row[index]?.length ?? 0);
  return Math.min(WIDTH.max, Math.max(WIDTH.min, heading.length, ...lengths) + 2);
}

async function* sheetXml({ columns, pages }: Table): AsyncGenerator<string> {
  let count = 0;
  function toRow(cellOf: (place: string, column: TableColumn, index: number) => string): string {
    count++;
    return `<row r="${count}">${columns.map((column, index) => cellOf(lettersOf(index) + count, column, index)).join('')}</row>`;
  }
  const start = (firstRows: TableRow[]): string =>
    sheetEnds.start(columns.map((column, index) => widthOf(column, index, firstRows))) +
    toRow((place, { heading }) => textCell(place, HEADING_STYLE, heading));

  for await (const rows of pages) {
    if (count === 0) yield start(rows);
    yield rows.map((row) => toRow((place, { type }, index) => toCell(place, row[index] ?? null, type))).join('');
  }
  yield (count === 0 ? start([]) : '') + sheetEnds.end;
}

export async function writeXlsx(table: Table): Promise<Uint8Array> {
  const sheet: ZipInputFile = { filename: SHEET_PATH, compression: DEFLATED, size: 0, crc: 0 };
  async function* sheetBytes(): AsyncGenerator<Buffer> {
    for await (const xml of sheetXml(table)) {
      const bytes = Buffer.from(xml);
      sheet.size += bytes.length;
      sheet.crc = crc32(bytes, sheet.crc);
      yield bytes;
    }
  }
  const deflated = await pipeline(sheetBytes, createDeflateRaw({ level: 3 }), buffer);

  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, xml] of Object.entries(otherParts(table.name))) {
    const part = new ZipDeflate(path);
    zip.add(part);
    part.push(strToU8(xml), true);
  }
  zip.add(sheet);
  sheet.ondata?.(null, deflated, true);
  zip.end();
  return Buffer.concat(chunks);
}
