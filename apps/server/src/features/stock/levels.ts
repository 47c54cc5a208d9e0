import { fromHundredths, isLowStock, type ProductStock, sumOf } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { afterName, matchesSearch, nameKeyOf, PAGE_FETCH, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';

/** Few products may be low among many, so the list is looked for a slice at a time. */
const SLICE = 500;

type StockRow = Row<'products'> & { levels: { warehouseId: string; qty: number }[] };

function toProductStock(row: StockRow): ProductStock {
  const qty = sumOf(row.levels, (level) => level.qty);
  const minStock = row.min_stock_hundredths === null ? null : fromHundredths(row.min_stock_hundredths);
  return {
    ...{ productId: row.id, name: row.name, sku: row.sku, barcode: row.barcode, unit: row.unit, minStock },
    qty: fromHundredths(qty),
    low: isLowStock({ active: row.active, tracksStock: row.tracks_stock, minStock }, qty),
    levels: row.levels.map((level) => ({ ...level, qty: fromHundredths(level.qty) })),
  };
}

export const listStock: QueryHandler<'listStock'> = async ({ search, after, warehouseId, show }) => {
  const size = show === 'low' || warehouseId ? SLICE : PAGE_FETCH;
  const read = (tx: Tx, last: StockRow | undefined): Promise<StockRow[]> =>
    tx
      .selectFrom('products')
      .selectAll()
      .select(
        sql<StockRow['levels']>`(
          select coalesce(json_agg(json_build_object('warehouseId', warehouse_id, 'qty', qty_hundredths)), '[]')
          from stock_levels where product_id = products.id ${warehouseId ? sql`and warehouse_id = ${warehouseId}` : sql``}
        )`.as('levels'),
      )
      .where(
        show === 'low' ? sql<boolean>`tracks_stock and min_stock_hundredths is not null` : sql<boolean>`tracks_stock`,
      )
      .where(matchesSearch(search))
      .where(last ? sql<boolean>`(search_key, id) > (${last.search_key}, ${last.id})` : afterName(after))
      .orderBy('search_key')
      .orderBy('id')
      .limit(size)
      .execute();
  const isShown = (row: StockRow): boolean =>
    (!warehouseId || row.levels.length > 0) && (show === 'all' || toProductStock(row).low);

  return async (slice) => {
    const shown: StockRow[] = [];
    let rows: StockRow[] = [];
    do {
      const last = rows.at(-1);
      rows = await slice((tx) => read(tx, last));
      shown.push(...rows.filter(isShown));
    } while (rows.length === size && shown.length < PAGE_FETCH);
    return toPage(shown.slice(0, PAGE_FETCH), nameKeyOf, toProductStock);
  };
};
