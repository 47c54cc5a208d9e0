import {
  foldText,
  type ImportField,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
  isStockField,
} from '@pos/core';
import { textOf } from './files/sheet';
import type { Format, SheetRecord, Values } from './formats/format';
import { customerFormat, supplierFormat } from './formats/parties';
import { productFormat, type Shop } from './formats/products';
import { findLayout, type Layout } from './layout';
import { matchRows } from './matching';
import { toReport } from './report';
import { type ReadRow, readRows } from './rows';

export interface ImportRequest {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  shop: Shop;
  /** Every record of this kind that the business has. */
  records: SheetRecord[];
}

export interface Change {
  /** Null for a new record. */
  id: string | null;
  /** Only what differs from the record. */
  values: Values;
}

export interface Outcome {
  row: ReadRow;
  old: SheetRecord | undefined;
  /** Empty for a row with faults. */
  values: Values;
}

function isSame(field: ImportField, value: Values[ImportField], old: SheetRecord): boolean {
  if (field === 'category') return foldText(String(value)) === foldText(String(old.category ?? ''));
  return value === (old[field] ?? (isStockField(field) ? '0' : field === 'openingBalance' ? '0.00' : null));
}

const saysOpeningBalance = ({ row, fields }: Layout): boolean =>
  /inicial|opening/i.test(textOf(row.cells[fields.indexOf('openingBalance')]));

/** Once a party has traded here, a plain "Saldo" may be today's: as an opening balance it would count that trade twice. */
function questionBalance(row: ReadRow, old: SheetRecord): void {
  const { openingBalance: given, ...rest } = row.values;
  const opening = old.openingBalance ?? '0.00';
  if (!given || given === opening || old.balance === opening) return;
  if (given === old.balance) row.values = rest;
  else row.faults.push({ field: 'openingBalance', code: 'balance_ambiguous' });
}

function outcomeOf(row: ReadRow, old: SheetRecord | undefined, format: Format): Outcome {
  if (row.faults.length > 0) return { row, old, values: {} };
  const { id: _, ...given } = row.values;
  if (!old && !given.name) row.faults.push({ field: 'name', code: 'required' });
  const complete = format.complete(given, old, (field, code) => row.faults.push({ field, code }));
  const changed = Object.entries(complete).filter(([name, value]) => !old || !isSame(name as ImportField, value, old));
  return { row, old, values: row.faults.length > 0 ? {} : Object.fromEntries(changed) };
}

/** Works out what importing a file would do. An empty cell leaves the record's value as it is. */
export async function planImport(request: ImportRequest): Promise<{ report: ImportReport; changes: Change[] }> {
  const { kind, bytes, options, shop, records } = request;
  const format =
    kind === 'products' ? productFormat(shop, options.tax) : kind === 'customers' ? customerFormat : supplierFormat;
  const layout = await findLayout(bytes, format, options);
  const rows = readRows(layout, format, options);
  const matches = matchRows(rows, records, format);
  if (!saysOpeningBalance(layout)) for (const [row, old] of matches) questionBalance(row, old);
  const outcomes = rows.map((row) => outcomeOf(row, matches.get(row), format));
  const changing = outcomes.filter(({ values }) => Object.keys(values).length > 0);
  return {
    report: toReport(layout, format, outcomes, changing),
    changes: changing.map(({ old, values }) => ({ id: old?.id ?? null, values })),
  };
}
