import { z } from 'zod';
import * as field from '../api/fields';
import type { Product } from '../api/products';
import { UNIT_KEYS } from '../ecf';
import { type Hundredths, toHundredths } from '../money';
import { stockEntry } from './entries';

export const STOCK_REASONS = ['sale', 'delivery', 'purchase', 'adjust', 'transfer', 'credit_note'] as const;
export type StockReason = (typeof STOCK_REASONS)[number];

/** `qty` is the level in one warehouse or in all of them: the one minimum serves both. */
export function isLowStock(
  { active, tracksStock, minStock }: Pick<Product, 'active' | 'tracksStock' | 'minStock'>,
  qty: Hundredths,
): boolean {
  return active && tracksStock && minStock !== null && qty <= toHundredths(minStock);
}

export const stockListInput = field.search.extend({
  /** Only the products that this warehouse has ever held, and their level there. */
  warehouseId: field.optional(field.id),
  show: z.enum(['all', 'low']).default('all'),
});

export const productStock = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  unit: z.enum(UNIT_KEYS),
  minStock: z.string().nullable(),
  qty: z.string(),
  low: z.boolean(),
  levels: z.array(z.object({ warehouseId: z.string(), qty: z.string() })),
});
export type ProductStock = z.output<typeof productStock>;

export const moveListInput = field.byId.extend({
  warehouseId: field.optional(field.id),
  reason: z.enum(STOCK_REASONS).optional(),
  after: field.pageInput.after,
});

export const stockMove = z.object({
  id: z.number(),
  movedAt: z.string(),
  reason: z.enum(STOCK_REASONS),
  authorName: z.string(),
  warehouseId: z.string(),
  qty: z.string(),
  /** In that warehouse, once this move was recorded. */
  level: z.string(),
  /** The document or purchase behind it; null if there is none that this person may open. */
  source: z.object({ kind: z.enum(['document', 'purchase']), id: z.string(), label: z.string().nullable() }).nullable(),
  entry: stockEntry.nullable(),
});
export type StockMove = z.output<typeof stockMove>;
