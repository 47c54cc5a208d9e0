import { z } from 'zod';
import * as field from '../api/fields';
import { UNIT_KEYS } from '../ecf';

export const stockValueInput = z.strictObject({ warehouseId: field.id.optional() });

const stockValueRow = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string().nullable(),
  category: z.string().nullable(),
  unit: z.enum(UNIT_KEYS),
  qty: z.string(),
  unitCost: z.string().nullable(),
  /** Null with no known cost, and for a level under zero. */
  value: z.string().nullable(),
});
export type StockValueRow = z.output<typeof stockValueRow>;

/** As of now, at average cost. `rows` and `rest` add up to `value`. */
export const stockValue = z.object({
  value: z.string(),
  /** Products in stock; of those, the ones with no known cost; and apart, the ones under zero. */
  counts: z.object({ inStock: z.number(), uncosted: z.number(), negative: z.number() }),
  rows: z.array(stockValueRow),
  rest: z.object({ rows: z.number(), total: z.string() }),
});
export type StockValue = z.output<typeof stockValue>;
