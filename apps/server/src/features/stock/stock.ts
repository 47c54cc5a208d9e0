import { fieldRefusal, fromHundredths, type Hundredths, type StockLevel, type StockReason } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';

export interface StockMove {
  productId: string;
  warehouseId: string;
  /** Negative when stock leaves. */
  qty: Hundredths;
  /** When it differs from its cause's time. */
  at?: Date;
}

export const toStockLevel = (row: Row<'stock_levels'>): StockLevel => ({
  productId: row.product_id,
  warehouseId: row.warehouse_id,
  qty: fromHundredths(row.qty_hundredths),
});

/** The only writer of stock, so that a level always equals the sum of its moves. */
export async function moveStock(
  tx: Tx,
  moves: StockMove[],
  cause: { reason: StockReason; documentId: string | null; at: Date },
): Promise<void> {
  if (moves.length === 0) return;
  const { rows: countedSince } = await sql<{ product_id: string }>`
    with given as (
      select * from rows from (
        json_to_recordset(${JSON.stringify(moves)}) as ("productId" uuid, "warehouseId" uuid, qty bigint, at timestamptz)
      ) with ordinality as given (product_id, warehouse_id, qty, at, position)
    ), levels as (
      insert into stock_levels (product_id, warehouse_id, qty_hundredths)
      select product_id, warehouse_id, sum(qty) from given group by 1, 2
      on conflict (business_id, product_id, warehouse_id)
      do update set qty_hundredths = stock_levels.qty_hundredths + excluded.qty_hundredths
      returning product_id, warehouse_id, qty_hundredths, counted_at
    ), recorded as (
      insert into stock_moves (product_id, warehouse_id, qty_hundredths, level_hundredths, reason, document_id, moved_at)
      select product_id, warehouse_id, qty,
        qty_hundredths + qty - sum(qty) over (partition by product_id, warehouse_id order by position desc),
        ${cause.reason}, ${cause.documentId}, coalesce(at, ${cause.at})
      from given join levels using (product_id, warehouse_id) order by position
    )
    select product_id from levels where counted_at > ${cause.at}`.execute(tx);
  if (cause.reason !== 'sale' || countedSince.length === 0) return;
  const sold = countedSince.map((row) => row.product_id);
  await sql`select absorb_late_sale(${cause.documentId}, ${cause.at}, ${sold})`.execute(tx);
}

/** Adjusts a product's stock to what was counted in each warehouse. */
export async function countStock(tx: Tx, productId: string, counts: Map<string, Hundredths>, at: Date): Promise<void> {
  if (counts.size === 0) return;
  const levels = await tx.selectFrom('stock_levels').selectAll().where('product_id', '=', productId).execute();
  const moves = [...counts].flatMap(([warehouseId, counted]) => {
    const qty = counted - (levels.find((level) => level.warehouse_id === warehouseId)?.qty_hundredths ?? 0);
    return qty === 0 ? [] : [{ productId, warehouseId, qty }];
  });
  await moveStock(tx, moves, { reason: 'adjust', documentId: null, at }).catch(
    refuseViolations({ stock_levels_warehouse: fieldRefusal('countedStock', 'not_found') }),
  );
}
