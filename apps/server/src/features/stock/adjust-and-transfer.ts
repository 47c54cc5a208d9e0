import { fromHundredths, Refused, toHundredths } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { CommandHandler } from '../../requests/handlers';
import { checkWarehouse, type EntryLine, insertEntry, tracked } from './entries';
import { moveStock, type StockMove } from './stock';

interface Movement {
  warehouseId: string;
  lines: { productId: string; qty: string }[];
}

type Held = Pick<Row<'products'>, 'id' | 'name' | 'unit' | 'tracks_stock'> & { level: number | null };

/** With positive quantities. What leaves the warehouse obeys the business's rule on negative stock. */
async function linesOf(tx: Tx, { warehouseId, lines }: Movement, leaves: boolean): Promise<EntryLine[]> {
  await checkWarehouse(tx, 'warehouseId', warehouseId, { receives: !leaves });
  const business = await tx.selectFrom('businesses').select('allow_negative_stock').executeTakeFirstOrThrow();
  const { rows } = await sql<Held>`
    select id, name, unit, tracks_stock,
      (select qty_hundredths from stock_levels s where s.product_id = products.id and s.warehouse_id = ${warehouseId}) as level
    from products where id = any(${lines.map(({ productId }) => productId)}::uuid[])`.execute(tx);
  const products = new Map(rows.map((row) => [row.id, row]));
  return lines.map(({ productId, qty }, line) => {
    const { name, unit, level } = tracked(products.get(productId), line);
    const available = Math.max(0, level ?? 0);
    if (leaves && !business.allow_negative_stock && toHundredths(qty) > available) {
      throw new Refused({ code: 'insufficient_stock', line, description: name, available: fromHundredths(available) });
    }
    return {
      ...{ product_id: productId, name, unit, qty_hundredths: toHundredths(qty) },
      ...{ counted_hundredths: null, expected_hundredths: null, superseded: false },
    };
  });
}

const negated = (lines: EntryLine[]): EntryLine[] =>
  lines.map((line) => ({ ...line, qty_hundredths: -line.qty_hundredths }));

const movesIn = (warehouseId: string, lines: EntryLine[]): StockMove[] =>
  lines.map((line) => ({ productId: line.product_id, warehouseId, qty: line.qty_hundredths }));

export const adjustStock: CommandHandler<'adjustStock'> = {
  async handle(input, context) {
    const { tx, at } = context;
    const leaves = input.direction === 'out';
    const given = await linesOf(tx, input, leaves);
    const lines = leaves ? negated(given) : given;
    await moveStock(tx, movesIn(input.warehouseId, lines), { reason: 'adjust', documentId: input.id, at });
    return insertEntry(context, { ...input, kind: 'adjustment' }, lines);
  },
};

export const transferStock: CommandHandler<'transferStock'> = {
  async handle(input, context) {
    const { tx, at } = context;
    await checkWarehouse(tx, 'toWarehouseId', input.toWarehouseId, { receives: true });
    const lines = await linesOf(tx, input, true);
    const moves = [...movesIn(input.warehouseId, negated(lines)), ...movesIn(input.toWarehouseId, lines)];
    await moveStock(tx, moves, { reason: 'transfer', documentId: input.id, at });
    return insertEntry(context, { ...input, kind: 'transfer' }, lines);
  },
};
