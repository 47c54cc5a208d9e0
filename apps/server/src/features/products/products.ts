import {
  barcodeKey,
  fieldRefusal,
  foldText,
  fromCents,
  fromCostUnits,
  fromHundredths,
  type Hundredths,
  type Product,
  type ProductInput,
  searchKey,
  toCents,
  toCostUnits,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { afterName, matchesSearch, nameKeyOf, PAGE_FETCH, toPage } from '../../db/paging';
import { anyId, refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { countStock } from '../stock';

type ProductRow = Row<'products'> & { cost_units?: number | null };

/** Row-level security makes it null for those who never see costs. */
export const COST_COLUMN = sql<number | null>`(
  select cost_units from product_costs c where c.business_id = products.business_id and c.product_id = products.id
)`.as('cost_units');

export function toProduct(row: ProductRow): Product {
  return {
    id: row.id,
    name: row.name,
    sku: row.sku,
    barcode: row.barcode,
    categoryId: row.category_id,
    kind: row.kind,
    unit: row.unit,
    price: fromCents(row.price_cents),
    cost: typeof row.cost_units === 'number' ? fromCostUnits(row.cost_units) : null,
    tax: row.tax,
    tracksStock: row.tracks_stock,
    minStock: row.min_stock_hundredths === null ? null : fromHundredths(row.min_stock_hundredths),
    active: row.active,
  };
}

/** Every column of a product's row but its id. Its cost and stock are in other tables. */
export function productColumns(input: ProductInput): Omit<Row<'products'>, 'business_id' | 'id' | 'version'> {
  return {
    name: input.name,
    sku: input.sku,
    sku_key: input.sku && foldText(input.sku),
    barcode: input.barcode,
    barcode_key: input.barcode && barcodeKey(input.barcode),
    search_key: searchKey(input.name, input.sku, input.barcode && barcodeKey(input.barcode)),
    category_id: input.categoryId,
    kind: input.kind,
    unit: input.unit,
    price_cents: toCents(input.price),
    tax: input.tax,
    tracks_stock: input.tracksStock,
    min_stock_hundredths: input.minStock === null ? null : toHundredths(input.minStock),
    active: input.active,
  };
}

/** Returns the cost that stands. */
async function saveCost(tx: Tx, { id, cost, keepCost }: ProductInput): Promise<number | null> {
  const { cost_units } = await tx
    .insertInto('product_costs')
    .values({ product_id: id, cost_units: cost === null ? null : toCostUnits(cost) })
    .onConflict((conflict) =>
      conflict
        .columns(['business_id', 'product_id'])
        .doUpdateSet(({ ref }) => ({ cost_units: ref(keepCost ? 'product_costs.cost_units' : 'excluded.cost_units') })),
    )
    .returning('cost_units')
    .executeTakeFirstOrThrow();
  return cost_units;
}

export const saveProduct: CommandHandler<'saveProduct'> = {
  async handle(input, { tx, at }) {
    const values = productColumns(input);
    const row = await tx
      .insertInto('products')
      .values({ id: input.id, ...values })
      .onConflict((conflict) => conflict.columns(['business_id', 'id']).doUpdateSet(values))
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(
        refuseViolations({
          products_sku: fieldRefusal('sku', 'duplicate'),
          products_barcode: fieldRefusal('barcode', 'duplicate'),
          products_category: fieldRefusal('categoryId', 'not_found'),
        }),
      );
    const cost = await saveCost(tx, input);
    if (input.tracksStock) {
      const counts = new Map(input.countedStock.map(({ warehouseId, qty }) => [warehouseId, toHundredths(qty)]));
      await countStock(tx, input.id, counts, at);
    }
    return toProduct({ ...row, cost_units: cost });
  },
};

export const listProducts: QueryHandler<'listProducts'> = async ({ search, after }, { tx }) => {
  const rows = await tx
    .selectFrom('products')
    .selectAll()
    .select(COST_COLUMN)
    .where(matchesSearch(search))
    .where(afterName(after))
    .orderBy('search_key')
    .orderBy('id')
    .limit(PAGE_FETCH)
    .execute();
  return toPage(rows, nameKeyOf, toProduct);
};

/** By id, with the stock of each in one warehouse. */
export async function productsForSale(
  tx: Tx,
  ids: string[],
  warehouseId: string,
): Promise<Map<string, { product: Product; stock: Hundredths }>> {
  if (ids.length === 0) return new Map();
  const { rows } = await sql<ProductRow & { stock: number | null }>`
    select products.*, (select qty_hundredths from stock_levels s
                        where s.product_id = products.id and s.warehouse_id = ${warehouseId}) as stock
    from products where id = ${anyId(ids)}`.execute(tx);
  return new Map(rows.map((row) => [row.id, { product: toProduct(row), stock: row.stock ?? 0 }]));
}
