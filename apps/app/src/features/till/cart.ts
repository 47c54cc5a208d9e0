import { type Hundredths, MAX_QUANTITY, PAYMENT_METHODS, TILL_ECF_TYPES } from '@pos/core';
import { z } from 'zod';

/** An amount is in cents, and a percentage in hundredths. */
const discount = z.object({ kind: z.enum(['amount', 'percent']), value: z.int() }).nullable();
export type Discount = z.output<typeof discount>;

/** No price is kept here: prices come from the cache each time, so they follow the customer and the catalogue. */
const line = z.object({
  key: z.int(),
  productId: z.string(),
  /** Hundredths of a unit; cents that the customer asked for; or thousandths on a scale's label. */
  measure: z.object({ by: z.enum(['quantity', 'total', 'weight']), value: z.int() }),
  discount,
});
export type CartLine = z.output<typeof line>;

const tender = z.object({ method: z.enum(PAYMENT_METHODS), amount: z.int(), reference: z.string() });
export type TillTender = z.output<typeof tender>;

export const cart = z.object({
  /** Given at the first attempt to charge, and kept through every later one, so that a late request cannot double it. */
  saleId: z.string().nullable(),
  lines: z.array(line),
  customerId: z.string().nullable(),
  ecfType: z.enum(TILL_ECF_TYPES),
  discount,
  waivesTip: z.boolean(),
  /** Part payments. A card may already have been charged, so they last as long as the cart. */
  payments: z.array(tender).default([]),
});
export type Cart = z.output<typeof cart>;

export const EMPTY_CART: Cart = {
  saleId: null,
  lines: [],
  customerId: null,
  ecfType: 'E32',
  discount: null,
  waivesTip: false,
  payments: [],
};

export const byQuantity = (qty: Hundredths): CartLine['measure'] => ({
  by: 'quantity',
  value: Math.min(qty, MAX_QUANTITY),
});

export function changeLine(current: Cart, key: number, change: Partial<CartLine>): Cart {
  return { ...current, lines: current.lines.map((other) => (other.key === key ? { ...other, ...change } : other)) };
}

export const withoutLine = (current: Cart, key: number): Cart => ({
  ...current,
  lines: current.lines.filter((other) => other.key !== key),
});

/** Counted goods join their line; each weighing is a line of its own. */
export function addProduct(current: Cart, productId: string, measure = byQuantity(100)): Cart {
  const same =
    measure.by === 'quantity' &&
    current.lines.find((other) => other.productId === productId && other.measure.by === 'quantity');
  if (same) return changeLine(current, same.key, { measure: byQuantity(same.measure.value + measure.value) });
  const key = Math.max(0, ...current.lines.map((other) => other.key)) + 1;
  return { ...current, lines: [...current.lines, { key, productId, measure, discount: null }] };
}
