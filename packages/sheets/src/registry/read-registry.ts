import { checkTaxId, cleanText, foldText } from '@pos/core';
import Papa from 'papaparse';
import { DELIMITERS } from '../files/text';
import { RegistryFileError, readLines } from './lines';

export interface RegistryRow {
  taxId: string;
  legalName: string;
  tradeName: string | null;
  status: string;
}

/** Counted as the file is read. */
export interface RegistryTally {
  rows: number;
  skipped: number;
  /** The first few, by line number. */
  skippedLines: number[];
}

interface Layout {
  split(line: string): string[];
  fields: number;
  at: { taxId: number; legalName: number; tradeName: number; status: number };
}

const unquoted = (cell: string): string =>
  /^"([^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;

/** DGII_RNC.TXT, which has no header. DGII quotes nothing in it, so a quote may stand anywhere in a name. */
const PIPES: Layout = {
  split: (line) => line.split('|').map(unquoted),
  fields: 11,
  at: { taxId: 0, legalName: 1, tradeName: 2, status: 9 },
};
const OPENING_LINES = 50;
const NAMED_LINES = 5;
const MAX_NAME = 150;
/** In DGII's own file, fewer than one row in a thousand is broken or fails the check digit. */
const MOST_FAULTY_SHARE = 0.05;

const NOT_THE_REGISTRY =
  'It is neither DGII_RNC.TXT (11 fields split by |) nor RNC_CONTRIBUYENTES (with the headings RNC, RAZÓN SOCIAL and ESTADO).';

/** RNC_CONTRIBUYENTES. Each line is parsed by itself, so that a stray quote spoils only its own row. */
function layoutOfHeader(line: string): Layout | undefined {
  for (const delimiter of DELIMITERS) {
    const split = (text: string): string[] => Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data[0] ?? [];
    const headings = split(line).map((heading) => foldText(heading).replace(/[^a-z]/g, ''));
    const at = {
      taxId: headings.indexOf('rnc'),
      legalName: headings.indexOf('razonsocial'),
      tradeName: headings.indexOf('nombrecomercial'),
      status: headings.indexOf('estado'),
    };
    if (Math.min(at.taxId, at.legalName, at.status) >= 0) return { split, fields: headings.length, at };
  }
  return undefined;
}

function toRow(line: string, { split, fields, at }: Layout): (RegistryRow & { failsCheck: boolean }) | undefined {
  const cells = split(line);
  if (cells.length < fields || cells.slice(fields).some((cell) => cell.trim())) return undefined;
  const text = (index: number): string => cleanText((cells[index] ?? '').replace(/ +/g, ' ').slice(0, MAX_NAME));
  const { kind, digits, problem } = checkTaxId(text(at.taxId));
  const [legalName, status] = [text(at.legalName), text(at.status).toUpperCase()];
  // A status with a digit is the start date, moved along by a separator inside a name.
  if (!kind || !legalName || !/^\D+$/.test(status)) return undefined;
  return { taxId: digits, legalName, tradeName: text(at.tradeName) || null, status, failsCheck: problem !== null };
}

function refuseFaulty({ rows, skipped, skippedLines }: RegistryTally, failingCheck: number): void {
  if (rows === 0) throw new RegistryFileError(`It holds no taxpayers. ${NOT_THE_REGISTRY}`);
  if (skipped + failingCheck <= (rows + skipped) * MOST_FAULTY_SHARE) return;
  const first = skipped > 0 ? ` (the first on line ${skippedLines[0]})` : '';
  throw new RegistryFileError(
    `Of ${rows + skipped} rows, ${skipped} are broken${first} and ${failingCheck} fail the check digit. ` +
      "A spreadsheet drops the cédulas' leading zeros when it saves: load the file as it was downloaded.",
  );
}

/**
 * Streams DGII's public registry in either of its forms, zipped or not. It may find only at the end that the file is
 * unfit, so nothing that it gives is to be kept until it returns.
 */
export async function readRegistry(
  path: string,
  take: (rows: RegistryRow[], share: number) => Promise<void>,
): Promise<RegistryTally> {
  const tally: RegistryTally = { rows: 0, skipped: 0, skippedLines: [] };
  let layout: Layout | undefined;
  let [number, failingCheck] = [0, 0];
  for await (const { lines, share } of readLines(path)) {
    const rows: RegistryRow[] = [];
    for (const line of lines) {
      number++;
      if (!/[\p{L}\d]/u.test(line)) continue;
      if (!layout && toRow(line, PIPES)) layout = PIPES;
      if (!layout) {
        if (number > OPENING_LINES) throw new RegistryFileError(NOT_THE_REGISTRY);
        layout = layoutOfHeader(line);
        continue;
      }
      const row = toRow(line, layout);
      if (row) rows.push(row);
      else if (tally.skipped++ < NAMED_LINES) tally.skippedLines.push(number);
      if (row?.failsCheck) failingCheck++;
    }
    tally.rows += rows.length;
    await take(rows, share);
  }
  refuseFaulty(tally, failingCheck);
  return tally;
}
