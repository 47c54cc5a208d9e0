import { randomUUID } from 'node:crypto';
import { foldText, isStockField, type ProductInput, toCostUnits, toHundredths, warehouseOfField } from '@pos/core';
import type { Change } from '@pos/sheets';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { insertRows } from '../../db/statements';
import { productColumns, toProduct } from '../products';
import { moveStock } from '../stock';
import { LEVELS_COLUMN } from './records';
import { upsertRows } from './upsert';

const BLANK = { sku: null, barcode: null, categoryId: null, minStock: null };

/** The id of each category by its folded name. Those that the business lacks are created. */
async function categoryIds(tx: Tx, names: string[]): Promise<Map<string, string>> {
  if (names.length === 0) return new Map();
  const wanted = new Map(names.toReversed().map((name) => [foldText(name), name]));
  const known = await tx
    .selectFrom('categories')
    .select(['id', 'name_key'])
    .where(sql<boolean>`active and name_key = any(${[...wanted.keys()]}::text[])`)
    .execute();
  for (const { name_key } of known) wanted.delete(name_key);
  const fresh = [...wanted].map(([name_key, name]) => ({ id: randomUUID(), name, name_key, active: true }));
  if (fresh.length > 0) await insertRows('categories', fresh).execute(tx);
  return new Map([...known, ...fresh].map(({ id, name_key }) => [name_key, id]));
}

/** Applies the changes to the products as they are now, so that an edit made since the file was read is kept. */
export async function saveProducts(tx: Tx, changes: Change[], at: Date): Promise<void> {
  const current = await tx
    .selectFrom('products')
    .selectAll()
    .select(LEVELS_COLUMN)
    .where(sql<boolean>`id = any(${changes.flatMap(({ id }) => id ?? [])}::uuid[])`)
    .execute();
  const rowsById = new Map(current.map((row) => [row.id, row]));
  const categories = await categoryIds(
    tx,
    changes.flatMap(({ values }) => (values.category ? [String(values.category)] : [])),
  );
  const saved = changes.map(({ id, values }) => ({ id: id ?? randomUUID(), values, old: rowsById.get(id ?? '') }));

  const products = saved.map(({ id, values, old }) => {
    const category = values.category && { categoryId: categories.get(foldText(String(values.category))) };
    return { id, ...productColumns({ ...(old ? toProduct(old) : BLANK), ...values, ...category } as ProductInput) };
  });
  const costs = saved.flatMap(({ id, values }) =>
    values.cost ? [{ product_id: id, cost_units: toCostUnits(String(values.cost)) }] : [],
  );
  const moves = saved.flatMap(({ id, values, old }) =>
    Object.keys(values)
      .filter(isStockField)
      .map((name) => {
        const warehouseId = warehouseOfField(name);
        const qty = toHundredths(String(values[name])) - (old?.levels?.[warehouseId] ?? 0);
        return { productId: id, warehouseId, qty };
      })
      .filter(({ qty }) => qty !== 0),
  );
  await upsertRows(tx, 'products', 'id', products);
  await upsertRows(tx, 'product_costs', 'product_id', costs);
  await moveStock(tx, moves, { reason: 'adjust', documentId: null, at });
}
