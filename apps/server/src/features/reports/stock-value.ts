import {
  fromCents,
  fromCostUnits,
  fromHundredths,
  MAX_REPORT_ROWS,
  type StockValue,
  type StockValueRow,
  sumOf,
} from '@pos/core';
import { sql } from 'kysely';
import type { QueryHandler, Slice } from '../../requests/handlers';

const PRODUCTS_PER_SLICE = 125;

type Held = Omit<StockValueRow, 'qty' | 'unitCost' | 'value'> & {
  qty: number;
  cost: number | null;
  cents: number | null;
};

async function heldProducts(slice: Slice, warehouseId: string | undefined): Promise<Held[]> {
  const held: Held[] = [];
  let page: Held[] = [];
  do {
    const last = page.at(-1)?.productId;
    const statement = sql<Held>`
      select id as "productId", name, sku, unit, qty, cost,
        (select name from categories where id = category_id) as category,
        case when qty > 0 then round(cost::numeric * qty / 10000)::float8 end as cents
      from (
        select id, name, sku, unit, category_id,
          (select cost_units from product_costs where product_id = products.id) as cost,
          (select coalesce(sum(qty_hundredths), 0)::bigint from stock_levels
           where tracks_stock and product_id = products.id ${warehouseId ? sql`and warehouse_id = ${warehouseId}` : sql``}) as qty
        from products ${last ? sql`where id > ${last}` : sql``} order by id limit ${sql.lit(PRODUCTS_PER_SLICE)}
      ) page order by id`;
    page = (await slice((tx) => statement.execute(tx))).rows;
    held.push(...page.filter(({ qty }) => qty !== 0));
  } while (page.length === PRODUCTS_PER_SLICE);
  return held;
}

/** A level under zero is a mistake in the records, not a debt, so it takes nothing off the value. */
export async function valueStock(slice: Slice, warehouseId: string | undefined, limit: number): Promise<StockValue> {
  const held = await heldProducts(slice, warehouseId);
  held.sort((a, b) => (b.cents ?? 0) - (a.cents ?? 0) || b.qty - a.qty);
  const worth = (products: Held[]): string => fromCents(sumOf(products, ({ cents }) => cents ?? 0));
  const [inStock, rest] = [held.filter(({ qty }) => qty > 0), held.slice(limit)];
  return {
    value: worth(held),
    counts: {
      inStock: inStock.length,
      uncosted: inStock.filter(({ cost }) => cost === null).length,
      negative: held.length - inStock.length,
    },
    rows: held.slice(0, limit).map(({ qty, cost, cents, ...product }) => ({
      ...product,
      qty: fromHundredths(qty),
      unitCost: cost === null ? null : fromCostUnits(cost),
      value: cents === null ? null : fromCents(cents),
    })),
    rest: { rows: rest.length, total: worth(rest) },
  };
}

export const getStockValue: QueryHandler<'getStockValue'> =
  async ({ warehouseId }) =>
  (slice) =>
    valueStock(slice, warehouseId, MAX_REPORT_ROWS);
