import { z } from 'zod';
import { ITEM_KINDS, UNIT_KEYS } from '../ecf';
import { SHOP_TAXES } from '../totals';
import * as field from './fields';

export const categoryInput = z.strictObject({ id: field.id, name: field.text(60), active: z.boolean().default(true) });
export const category = z.object({ id: z.string(), name: z.string(), active: z.boolean() });
export type Category = z.output<typeof category>;

export const productInput = z
  .strictObject({
    id: field.id,
    name: field.text(80),
    sku: field.optional(field.text(35)),
    barcode: field.optional(field.text(35)),
    categoryId: field.optional(field.id),
    kind: z.enum(ITEM_KINDS).default('goods'),
    unit: z.enum(UNIT_KEYS).default('unit'),
    price: field.amount,
    cost: field.optional(field.cost),
    /** Leaves the stored cost as it is, which a purchase may have changed since the product was read. */
    keepCost: z.boolean().optional(),
    tax: z.enum(SHOP_TAXES),
    tracksStock: z.boolean().default(false),
    /** At this level or below, the product is on the low-stock list. */
    minStock: field.optional(field.quantity),
    active: z.boolean().default(true),
    /** Stock as counted now. The difference from the recorded level becomes an adjustment; leave out what was not counted. */
    countedStock: z
      .array(z.strictObject({ warehouseId: field.id, qty: field.quantity }))
      .max(100)
      .default([]),
  })
  .refine((value) => value.kind === 'goods' || !value.tracksStock, {
    path: ['tracksStock'],
    error: 'service_has_no_stock',
  });
export type ProductInput = z.output<typeof productInput>;

export const product = z.object({
  id: z.string(),
  name: z.string(),
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  categoryId: z.string().nullable(),
  kind: z.enum(ITEM_KINDS),
  unit: z.enum(UNIT_KEYS),
  price: z.string(),
  /** Null when unknown, and for roles that never see costs. */
  cost: z.string().nullable(),
  tax: z.enum(SHOP_TAXES),
  tracksStock: z.boolean(),
  minStock: z.string().nullable(),
  active: z.boolean(),
});
export type Product = z.output<typeof product>;

export const stockLevel = z.object({ productId: z.string(), warehouseId: z.string(), qty: z.string() });
export type StockLevel = z.output<typeof stockLevel>;
