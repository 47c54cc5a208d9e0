import { z } from 'zod';
import { issuer } from '../api/business';
import * as field from '../api/fields';
import { ENTRY_KINDS, PARTY_KINDS, type PartyKind } from '../ledger';
import { COUNTED_METHODS } from '../shifts';
import { MAX_OPEN_ITEMS } from './accounts';
import { ISR_TYPES } from './withholding';

export const allocationInput = z.strictObject({
  /** The id of the invoice, purchase or other charge. */
  entryId: field.id,
  /** Money only: what is withheld settles the document on top of it. */
  amount: field.amount,
  itbisWithheld: field.amount.default('0.00'),
  isrWithheld: field.amount.default('0.00'),
  isrType: field.optional(z.enum(ISR_TYPES)),
});
export type Allocation = z.output<typeof allocationInput>;

const eachOnce = <Item extends z.ZodType<{ entryId: string }>>(item: Item): z.ZodOptional<z.ZodArray<Item>> =>
  z
    .array(item)
    .max(MAX_OPEN_ITEMS)
    .refine((items) => new Set(items.map(({ entryId }) => entryId)).size === items.length, 'duplicate')
    .optional();

const movement = {
  id: field.id,
  partyId: field.id,
  method: z.enum(COUNTED_METHODS),
  /** By default today. */
  day: field.optional(field.day),
  reference: field.optional(field.text(40)),
  note: field.optional(field.text(200)),
  /** Cash needs an open shift; by default the person's own. */
  shiftId: field.optional(field.id),
};

export const paymentInput = z.strictObject({
  ...movement,
  /** The money that changed hands. What no document takes stays as credit. */
  amount: field.amount,
  /** Left out, the oldest documents are paid first. Empty, it is all an advance. */
  allocations: eachOnce(allocationInput),
});
export type PaymentInput = z.output<typeof paymentInput>;

export const creditRefundInput = z.strictObject({ ...movement, amount: field.positiveAmount });

export const creditApplicationInput = z.strictObject({
  id: field.id,
  partyId: field.id,
  /** Left out, the credit goes to the oldest documents. */
  allocations: eachOnce(z.strictObject({ entryId: field.id, amount: field.positiveAmount })),
});

export const reversalInput = z.strictObject({
  id: field.id,
  paymentId: field.id,
  reason: field.text(200),
  /** By default the payment's own shift while that is open, and then the person's. */
  shiftId: field.optional(field.id),
});

const PARTY_PAYMENT_KINDS = ['payment', 'refund', 'reversal'] as const;
export type PartyPaymentKind = (typeof PARTY_PAYMENT_KINDS)[number];

const paymentPart = z.object({
  entryId: z.string(),
  kind: z.enum(ENTRY_KINDS),
  label: z.string(),
  day: z.string(),
  amount: z.string(),
  itbisWithheld: z.string(),
  isrWithheld: z.string(),
  isrType: z.enum(ISR_TYPES).nullable(),
  /** What the document still had open afterwards. */
  left: z.string(),
});
export type PaymentPart = z.output<typeof paymentPart>;

const link = z.object({ id: z.string(), number: z.string() }).nullable();

export const partyPaymentSummary = z.object({
  id: z.string(),
  kind: z.enum(PARTY_PAYMENT_KINDS),
  /** Such as "RI-000012". */
  number: z.string(),
  party: z.object({ id: z.string(), kind: z.enum(PARTY_KINDS), name: z.string(), taxId: z.string().nullable() }),
  day: z.string(),
  method: z.enum(COUNTED_METHODS),
  amount: z.string(),
  withheld: z.string(),
  reference: z.string().nullable(),
  /** A reversal's reason. */
  note: z.string().nullable(),
  shiftId: z.string().nullable(),
  authorName: z.string(),
  recordedAt: z.string(),
  reverses: link,
  reversedBy: link,
});
export type PartyPaymentSummary = z.output<typeof partyPaymentSummary>;

export const partyPayment = partyPaymentSummary.extend({
  issuer,
  /** As they were when it was recorded. */
  parts: z.array(paymentPart),
  advance: z.string(),
  balanceAfter: z.string(),
});
export type PartyPayment = z.output<typeof partyPayment>;

/** Recibo de ingreso, pago, reembolso, anulación: each is numbered on its own. */
export const paymentSeries = (kind: PartyPaymentKind, partyKind: PartyKind): string =>
  ({ payment: partyKind === 'customer' ? 'RI' : 'PG', refund: 'RE', reversal: 'AN' })[kind];

export const formatPaymentNumber = (series: string, number: number): string =>
  `${series}-${String(number).padStart(6, '0')}`;
