import { z } from 'zod';
import * as field from './fields';

export const openShiftInput = z.strictObject({
  id: field.id,
  registerId: field.id,
  openingCash: field.amount,
  /** Required, except for a shift that a till opened offline after checking the PIN itself. */
  pin: field.pin.optional(),
});

export const shiftCount = z.strictObject({ cash: field.amount, card: field.amount, transfer: field.amount });

export const closeShiftInput = z.strictObject({
  id: field.id,
  counted: shiftCount,
  note: field.optional(field.text(500)),
});

const shiftTotals = z.object({
  salesCount: z.number(),
  sales: z.string(),
  /** Cash handed over, before change. */
  cash: z.string(),
  change: z.string(),
  card: z.string(),
  transfer: z.string(),
  credit: z.string(),
});
export type ShiftTotals = z.output<typeof shiftTotals>;

export const shift = z.object({
  id: z.string(),
  registerId: z.string(),
  cashierId: z.string(),
  cashierName: z.string(),
  status: z.enum(['open', 'closed']),
  openedAt: z.string(),
  closedAt: z.string().nullable(),
  openingCash: z.string(),
  totals: shiftTotals,
  counted: z.object({ cash: z.string(), card: z.string(), transfer: z.string() }).nullable(),
  /** Counted less expected, over all methods; null while open. */
  difference: z.string().nullable(),
  note: z.string().nullable(),
});
export type Shift = z.output<typeof shift>;
