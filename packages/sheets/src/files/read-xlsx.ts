import { Refused } from '@pos/core';
import readXlsxFile from 'read-excel-file/universal';
import { type Cell, fileRefused, MAX_COLUMNS, type Sheet, toSheetRow } from './sheet';
import { vetWorkbook } from './unpack';

/** A spreadsheet keeps 15 digits; the rest, as in 0.17999999999999999, is the noise of its binary form. */
const SHOWN_DIGITS = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 15, useGrouping: false });

const parseNumber = (stored: string): Cell => ({
  number: /^-?\d{1,9}(\.\d{1,4})?$/.test(stored) ? stored : SHOWN_DIGITS.format(Number(stored)),
});

function toCell(value: unknown): Cell {
  if (value instanceof Date) return { date: value.toJSON()?.slice(0, 10) ?? '' };
  return typeof value === 'boolean' ? String(value) : ((value as Cell | null) ?? '');
}

export async function readXlsx(bytes: Uint8Array, { maxColumns = MAX_COLUMNS, trim = true } = {}): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(new Uint8Array(await vetWorkbook(bytes, maxColumns)).buffer, {
      parseNumber,
      trim,
    });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      typed: true,
      rows: data.flatMap((values, index) => toSheetRow(index + 1, values.map(toCell), maxColumns) ?? []),
    }));
  } catch (error) {
    throw error instanceof Refused ? error : fileRefused('unreadable');
  }
}
