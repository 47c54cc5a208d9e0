import { fieldRefusal, Refused } from '@pos/core';
import type { Tx } from '../../db/database';
import type { CommandContext } from '../../requests/handlers';
import { loadBusiness, mainWarehouseId } from '../business';
import { moveStock, type StockMove } from '../stock';
import { isCreditNote, type Stored } from './rows';

/** Null when no line moves stock. One that was closed since may stay on the record that already has it. */
export async function warehouseFor(
  tx: Tx,
  lines: Stored['lines'],
  given: string | null,
  earlier: string | null,
): Promise<string | null> {
  if (!lines.some(({ stocked }) => stocked)) return null;
  if (!given || given === earlier) return earlier ?? mainWarehouseId(tx);
  const warehouse = await tx.selectFrom('warehouses').select('active').where('id', '=', given).executeTakeFirst();
  if (!warehouse?.active) throw new Refused(fieldRefusal('warehouseId', 'not_found'));
  return given;
}

/** The moves that take stock from what a record did to what it does now. */
function movesBetween(old: Stored | undefined, next: Stored): StockMove[] {
  const moves = new Map<string, StockMove>();
  function add(record: Stored | undefined, sign: 1 | -1): void {
    if (!record?.warehouse_id || record.voided) return;
    const warehouseId = record.warehouse_id;
    for (const { productId, stocked, qty } of record.lines) {
      if (!productId || !stocked) continue;
      const key = `${productId} ${warehouseId}`;
      const moved = (isCreditNote(record) ? -sign : sign) * qty;
      moves.set(key, { productId, warehouseId, qty: (moves.get(key)?.qty ?? 0) + moved });
    }
  }
  add(old, -1);
  add(next, 1);
  return [...moves.values()].filter(({ qty }) => qty !== 0);
}

async function refuseReturnBeyondStock({ tx, actor }: CommandContext, note: Stored, moves: StockMove[]): Promise<void> {
  const leaving = moves.filter(({ qty }) => qty < 0).map(({ productId }) => productId);
  if (leaving.length === 0 || (await loadBusiness(tx, actor.businessId)).allow_negative_stock) return;
  const short = await tx
    .selectFrom('stock_levels')
    .select('product_id')
    .where('warehouse_id', '=', note.warehouse_id)
    .where((where) => where('product_id', '=', where.fn.any(where.val(leaving))))
    .where('qty_hundredths', '<', 0)
    .executeTakeFirst();
  if (!short) return;
  const index = note.lines.findIndex(({ productId }) => productId === short.product_id);
  throw new Refused(fieldRefusal(`lines.${index}.qty`, 'return_over_stock'));
}

/** A correction states what really came in, so it may leave stock negative even where a sale or a return may not. */
export async function followStock(context: CommandContext, old: Stored | undefined, next: Stored): Promise<void> {
  const moves = movesBetween(old, next);
  await moveStock(context.tx, moves, { reason: 'purchase', documentId: next.id, at: context.at });
  if (isCreditNote(next)) await refuseReturnBeyondStock(context, next, moves);
}
