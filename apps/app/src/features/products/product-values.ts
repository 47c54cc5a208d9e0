import {
  type commands,
  fromHundredths,
  type InputOf,
  normalizeTypedNumber,
  type Product,
  type ShopTax,
} from '@pos/core';
import { type ShopSnapshot, stockOf } from '@pos/sync';

export interface ProductValues
  extends Pick<Product, 'name' | 'kind' | 'unit' | 'price' | 'tax' | 'tracksStock' | 'active'>,
    Record<'sku' | 'barcode' | 'categoryId' | 'cost', string> {
  /** `shown` is the level when the form was opened. */
  countedStock: { warehouseId: string; qty: string; shown: string }[];
}

export function toValues(
  product: Partial<Product> & { id: string; tax: ShopTax },
  snapshot: ShopSnapshot,
): ProductValues {
  const { name = '', kind = 'goods', unit = 'unit', price = '', tax, tracksStock = true, active = true } = product;
  const countedStock = snapshot.warehouses
    .values()
    .filter((warehouse) => warehouse.active)
    .map(({ id: warehouseId }) => {
      const shown = fromHundredths(stockOf(snapshot, product.id, warehouseId));
      return { warehouseId, qty: shown, shown };
    });
  const optional = {
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    categoryId: product.categoryId ?? '',
    cost: product.cost ?? '',
  };
  return { name, kind, unit, price, tax, tracksStock, active, ...optional, countedStock };
}

/** A level that was left alone is not sent, or saving a price would undo the sales made meanwhile. */
export function toInput(id: string, values: ProductValues): InputOf<typeof commands.saveProduct> {
  const tracksStock = values.tracksStock && values.kind === 'goods';
  const changed = values.countedStock.filter(({ qty, shown }) => tracksStock && qty.trim() !== shown);
  return {
    ...values,
    id,
    tracksStock,
    price: normalizeTypedNumber(values.price),
    cost: normalizeTypedNumber(values.cost),
    countedStock: changed.map(({ warehouseId, qty }) => ({ warehouseId, qty: normalizeTypedNumber(qty) })),
  };
}
