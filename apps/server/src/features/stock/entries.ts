import {
  type AdjustmentReason,
  fieldRefusal,
  formatStockEntry,
  fromHundredths,
  Refused,
  type StockEntry,
  type StockEntryKind,
  type StockEntryLine,
  searchKey,
} from '@pos/core';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { nextNumber } from '../../db/series';
import { insertRows } from '../../db/statements';
import type { Row } from '../../db/tables';
import { type CommandContext, found, type QueryHandler } from '../../requests/handlers';
import { matchesInHistory } from '../search';

export type EntryLine = Omit<Row<'stock_entry_lines'>, 'business_id' | 'entry_id' | 'position'>;

interface Heading {
  id: string;
  kind: StockEntryKind;
  warehouseId: string;
  toWarehouseId?: string;
  reason?: AdjustmentReason;
  note: string | null;
}

export const toEntry = (row: Row<'stock_entries'>): StockEntry => ({
  id: row.id,
  kind: row.kind,
  number: row.number,
  warehouseId: row.warehouse_id,
  toWarehouseId: row.to_warehouse_id,
  reason: row.reason,
  note: row.note,
  authorName: row.author_name,
  madeAt: row.made_at.toISOString(),
  lineCount: row.line_count,
});

export const toEntryLine = (row: EntryLine): StockEntryLine => ({
  productId: row.product_id,
  name: row.name,
  unit: row.unit,
  qty: fromHundredths(row.qty_hundredths),
  counted: row.counted_hundredths === null ? null : fromHundredths(row.counted_hundredths),
  expected: row.expected_hundredths === null ? null : fromHundredths(row.expected_hundredths),
  superseded: row.superseded,
});

/** Stock may always leave an inactive warehouse, since a late sale or a return can still reach one. */
export async function checkWarehouse(tx: Tx, field: string, id: string, { receives = false } = {}): Promise<void> {
  const row = await tx.selectFrom('warehouses').select('active').where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refused(fieldRefusal(field, 'not_found'));
  if (receives && !row.active) throw new Refused(fieldRefusal(field, 'warehouse_inactive'));
}

export function tracked<Found extends { name: string; tracks_stock: boolean }>(
  product: Found | undefined,
  line: number,
): Found {
  if (!product) throw new Refused({ code: 'unknown_product', line });
  if (!product.tracks_stock) throw new Refused({ code: 'stock_not_tracked', line, description: product.name });
  return product;
}

export async function insertEntry(
  { tx, actor, at }: CommandContext,
  { id, kind, warehouseId, toWarehouseId, reason, note }: Heading,
  lines: EntryLine[],
): Promise<StockEntry> {
  const number = await nextNumber(tx, `stock_${kind}`);
  const row = await tx
    .insertInto('stock_entries')
    .values({
      ...{ id, kind, number, note, reason: reason ?? null },
      warehouse_id: warehouseId,
      to_warehouse_id: toWarehouseId ?? null,
      author_name: actor.name,
      made_at: at,
      line_count: lines.length,
      search_key: searchKey(formatStockEntry({ kind, number }), note, actor.name),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const rows = lines.map((line, position) => ({ ...line, entry_id: id, position }));
  await insertRows('stock_entry_lines', rows).execute(tx);
  return toEntry(row);
}

export const listStockEntries: QueryHandler<'listStockEntries'> = async ({ kind, search, after }, context) => {
  // Each is the order of recording, and has an index.
  const key = kind ? 'number' : 'version';
  let query = context.tx
    .selectFrom('stock_entries')
    .selectAll()
    .where(await matchesInHistory(context, 'stock_entries', search));
  if (kind) query = query.where('kind', '=', kind);
  if (after) query = query.where(key, '<', readCursor(after, z.int()));
  return toPage(await query.orderBy(key, 'desc').limit(PAGE_LIMIT).execute(), (row) => row[key], toEntry);
};

export const getStockEntry: QueryHandler<'getStockEntry'> = async ({ id }, { tx }) => {
  const entry = found(await tx.selectFrom('stock_entries').selectAll().where('id', '=', id).executeTakeFirst());
  const lines = await tx
    .selectFrom('stock_entry_lines')
    .selectAll()
    .where('entry_id', '=', id)
    .orderBy('position')
    .execute();
  return { ...toEntry(entry), lines: lines.map(toEntryLine) };
};
