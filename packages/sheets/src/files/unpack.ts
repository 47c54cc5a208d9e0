import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_ROWS } from '@pos/core';
import { zipSync } from 'fflate';
import yauzl from 'yauzl';
import { fileRefused, MAX_COLUMNS, MAX_ROW_NUMBER } from './sheet';

const MAX_UNZIPPED_BYTES = 256 * 1024 * 1024;
const MAX_PARTS = 2000;
/** The reader fills in the whole rectangle that a sheet's cells span. */
const MAX_SPANNED_CELLS = 20_000_000;

const ROW_OR_FILLED_CELL = /<(?:\w{1,20}:)?(?:row|c)\s[^<>]{0,200}?\br=["']([A-Z]*)(\d+)["'][^<>]{0,400}>/g;
const FAILED_FORMULA = /(<c\s[^<>]{0,200}?\bt=")e"/g;
const UNCALCULATED_FORMULA = /<c (r="\w+")(?: s="\d+"| t="n"){0,2}><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Sizes are checked as declared, before anything is inflated; yauzl stops at a part that exceeds its own. */
async function unzip(bytes: Uint8Array): Promise<Map<string, Buffer>> {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  if (zip.entryCount > MAX_PARTS) throw fileRefused('too_big');
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) if (/\.(xml|rels)$/.test(entry.fileName)) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNZIPPED_BYTES) {
    throw fileRefused('too_big');
  }
  const parts = new Map<string, Buffer>();
  for (const entry of entries) parts.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  return parts;
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many cells the sheet spans. Refuses one past the limits, far sooner than reading it would. */
function measure(xml: string, maxColumns: number): number {
  let filledRows = 0;
  let lastFilledRow = 0;
  let lastRow = 0;
  let width = 1;
  for (const [tag, letters, digits] of xml.matchAll(ROW_OR_FILLED_CELL)) {
    const row = Number(digits);
    lastRow = Math.max(lastRow, row);
    if (letters && !tag.endsWith('/>')) {
      if (row !== lastFilledRow) filledRows++;
      lastFilledRow = row;
      width = Math.max(width, columnNumber(letters));
    }
    if (filledRows > MAX_IMPORT_ROWS + 1 || row > MAX_ROW_NUMBER) throw fileRefused('too_many_rows');
    if (width > maxColumns) throw fileRefused('too_big');
  }
  return Math.max(lastRow, lastFilledRow * width);
}

/** The reader takes a formula without a result for an empty cell, which would pass unnoticed. As text it is reported. */
const showFailedFormulas = (xml: string): string =>
  xml.replace(FAILED_FORMULA, '$1str"').replace(UNCALCULATED_FORMULA, '<c $1 t="str"><v>#CALC!</v></c>');

/** The workbook within its limits, stored without compression for the reader, which has no limits of its own. */
export async function vetWorkbook(bytes: Uint8Array, maxColumns = MAX_COLUMNS): Promise<Uint8Array> {
  const parts = await unzip(bytes);
  let spanned = 0;
  for (const [name, part] of parts) {
    if (!part.includes('sheetData')) continue;
    const xml = part.toString('latin1');
    spanned += measure(xml, maxColumns);
    if (spanned > MAX_SPANNED_CELLS) throw fileRefused('too_big');
    parts.set(name, Buffer.from(showFailedFormulas(xml), 'latin1'));
  }
  return zipSync(Object.fromEntries(parts), { level: 0 });
}
