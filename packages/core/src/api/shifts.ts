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

const TILL_EVENT_KINDS = ['cashIn', 'cashOut', 'removedLine', 'abandonedTicket'] as const;
export type TillEventKind = (typeof TILL_EVENT_KINDS)[number];
/** Money that another record moves: from a party, back to a customer, or to a supplier. */
export const DRAWER_MOVE_KINDS = ['collection', 'refund', 'payout'] as const;
export type DrawerMoveKind = (typeof DRAWER_MOVE_KINDS)[number];
const SHIFT_EVENT_KINDS = [...TILL_EVENT_KINDS, ...DRAWER_MOVE_KINDS] as const;
export type ShiftEventKind = (typeof SHIFT_EVENT_KINDS)[number];

/** What happens in a shift besides its sales. Only the first two kinds move cash. */
export const shiftEventInput = z
  .strictObject({
    id: field.id,
    shiftId: field.id,
    kind: z.enum(TILL_EVENT_KINDS),
    amount: field.amount,
    /** The reason for moving cash, or what was removed. */
    description: field.text(200),
  })
  .refine(({ kind, amount }) => amount !== '0.00' || !kind.startsWith('cash'), {
    path: ['amount'],
    error: 'not_positive',
  });

export const shiftEvent = z.object({
  id: z.string(),
  shiftId: z.string(),
  kind: z.enum(SHIFT_EVENT_KINDS),
  amount: z.string(),
  description: z.string(),
  at: z.string(),
});
export type ShiftEvent = z.output<typeof shiftEvent>;

const tally = z.object({ count: z.number(), amount: z.string() });

const byMethod = z.object({ cash: z.string(), card: z.string(), transfer: z.string() });

const shiftTotals = z.object({
  salesCount: z.number(),
  sales: z.string(),
  /** Cash handed over, before change. */
  cash: z.string(),
  change: z.string(),
  card: z.string(),
  transfer: z.string(),
  credit: z.string(),
  storeCredit: z.string(),
  discounts: z.string(),
  tips: z.string(),
  /** The part of `change` that came of rounding it. */
  rounding: z.string(),
  events: z.record(z.enum(SHIFT_EVENT_KINDS), tally),
  /** The amounts of those events, by the way in which they were paid. */
  moves: z.record(z.enum(DRAWER_MOVE_KINDS), byMethod),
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
  /** Set when an administrator closed someone else's shift. */
  closedByName: z.string().nullable(),
  openingCash: z.string(),
  totals: shiftTotals,
  counted: byMethod.nullable(),
  /** Counted less expected, over all methods; null while open. */
  difference: z.string().nullable(),
  note: z.string().nullable(),
});
export type Shift = z.output<typeof shift>;

/** An open shift, as someone who puts cash into it sees it. */
export const drawer = shift.pick({ id: true, registerId: true, cashierId: true, cashierName: true });

/** `from` and `to` are days on which shifts were opened. */
export const shiftListInput = z.strictObject({
  after: field.pageInput.after,
  status: shift.shape.status.optional(),
  from: field.day.optional(),
  to: field.day.optional(),
});
