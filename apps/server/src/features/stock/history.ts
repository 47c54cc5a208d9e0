import { formatDocumentNumber, fromHundredths, type StockMove } from '@pos/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { found, type QueryContext, type QueryHandler } from '../../requests/handlers';
import { toEntry } from './entries';

type Source = NonNullable<StockMove['source']>;

/** Row-level security leaves out the documents and purchases that this person may not open. */
async function sourcesOf({ tx }: QueryContext, ids: string[]): Promise<Map<string, Source>> {
  const among = sql<boolean>`id = any(${ids}::uuid[])`;
  const documents = await tx.selectFrom('documents').select(['id', 'type', 'number', 'encf']).where(among).execute();
  const purchases = await tx.selectFrom('purchases').select(['id', 'ncf']).where(among).execute();
  const sources = [
    ...documents.map(
      ({ id, type, number, encf }): Source => ({
        kind: 'document',
        id,
        label: encf ?? (number === null ? null : formatDocumentNumber(number, type)),
      }),
    ),
    ...purchases.map(({ id, ncf }): Source => ({ kind: 'purchase', id, label: ncf })),
  ];
  return new Map(sources.map((source) => [source.id, source]));
}

export const listStockMoves: QueryHandler<'listStockMoves'> = async ({ id, warehouseId, reason, after }, context) => {
  const { tx } = context;
  found(await tx.selectFrom('products').select('id').where('id', '=', id).executeTakeFirst());
  let query = tx
    .selectFrom('stock_moves')
    .selectAll()
    .select(sql<string | null>`colleague_name(author_id)`.as('author_name'))
    .where('product_id', '=', id);
  if (warehouseId) query = query.where('warehouse_id', '=', warehouseId);
  // Written out, so that a prepared statement can use the partial index.
  if (reason) query = query.where('reason', '=', sql.lit(reason));
  if (after) query = query.where('id', '<', readCursor(after, z.int()));
  const rows = await query.orderBy('id', 'desc').limit(PAGE_LIMIT).execute();

  const ids = rows.flatMap((row) => row.document_id ?? []);
  const sources = await sourcesOf(context, ids);
  const entryRows = await tx
    .selectFrom('stock_entries')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  const entries = new Map(entryRows.map((row) => [row.id, toEntry(row)]));
  return toPage(
    rows,
    (row) => row.id,
    (row) => ({
      id: row.id,
      movedAt: row.moved_at.toISOString(),
      reason: row.reason,
      authorName: row.author_name ?? '',
      warehouseId: row.warehouse_id,
      qty: fromHundredths(row.qty_hundredths),
      level: fromHundredths(row.level_hundredths),
      source: sources.get(row.document_id ?? '') ?? null,
      entry: entries.get(row.document_id ?? '') ?? null,
    }),
  );
};
