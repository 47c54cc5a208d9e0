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
    Record<'sku' | 'barcode' | 'categoryId' | 'cost' | 'minStock', string> {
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
    minStock: product.minStock ?? '',
  };
  return { name, kind, unit, price, tax, tracksStock, active, ...optional, countedStock };
}

type Input = InputOf<typeof commands.saveProduct>;

const isCounted = ({ qty, shown }: ProductValues['countedStock'][number]): boolean => qty.trim() !== shown;

/** For validation: every level keeps its position, so that an error shows beside its own field. */
export function toInput(id: string, values: ProductValues): Input {
  const tracksStock = values.tracksStock && values.kind === 'goods';
  return {
    ...values,
    id,
    tracksStock,
    price: normalizeTypedNumber(values.price),
    cost: normalizeTypedNumber(values.cost),
    minStock: tracksStock ? normalizeTypedNumber(values.minStock) : null,
    countedStock: (tracksStock ? values.countedStock : []).map((level) => ({
      warehouseId: level.warehouseId,
      qty: isCounted(level) ? normalizeTypedNumber(level.qty) : '0',
    })),
  };
}

/** A level, cost or price that was left alone must not undo the sales, purchases or repricing made while the form was open. */
export function withoutUntouched(
  input: Input,
  values: ProductValues,
  opened: ProductValues,
  current: Product | undefined,
): Input {
  const counted = new Set(values.countedStock.filter(isCounted).map(({ warehouseId }) => warehouseId));
  return {
    ...input,
    keepCost: values.cost === opened.cost,
    price: current && values.price === opened.price ? current.price : input.price,
    countedStock: input.countedStock?.filter(({ warehouseId }) => counted.has(warehouseId)),
  };
}
