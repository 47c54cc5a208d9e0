import { z } from 'zod';
import * as field from '../api/fields';
import { ECF_TYPES, ITEM_KINDS } from '../ecf';
import { COUNTED_METHODS } from '../shifts';
import { SHOP_TAXES } from '../totals';

/** Room for the thousand lines of the longest invoice. */
export const MAX_ECF_BYTES = 2 * 1024 * 1024;
const MAX_NOTE_LINES = 10_000;

const taxId = z.string().regex(/^(\d{9}|\d{11})$/);

/** Its price and amount include ITBIS if the e-CF's prices do. A line at 0 % counts as exempt. */
const receivedLine = z.object({
  description: field.text(80),
  code: field.text(35).nullable(),
  kind: z.enum(ITEM_KINDS),
  qty: field.quantity,
  unitPrice: field.cost,
  amount: field.amount,
  tax: z.enum(SHOP_TAXES),
});
export type ReceivedLine = z.output<typeof receivedLine>;

/** What a buyer needs of a supplier's e-CF. Anyone can send one, so every value is bounded. */
export const receivedEcf = z.object({
  ecfType: z.enum(ECF_TYPES),
  encf: z.string().regex(/^E\d{12}$/),
  issuerTaxId: taxId,
  issuerName: field.text(150),
  buyerTaxId: taxId.nullable(),
  issuedOn: field.day,
  dueOn: field.day.nullable(),
  /** How it was paid, if it says that it was, and in one way. */
  paidBy: z.enum(COUNTED_METHODS).nullable(),
  pricesIncludeTax: z.boolean(),
  /** Before taxes, at each rate. */
  bases: z.record(z.enum(SHOP_TAXES), field.amount),
  tax: field.amount,
  excise: field.amount,
  otherTaxes: field.amount,
  tip: field.amount,
  total: field.amount,
  /** The invoice that a note changes, or the receipt that an invoice replaces. */
  reference: z.object({ ncf: field.text(19), annuls: z.boolean(), reason: field.text(90).nullable() }).nullable(),
  /** Without those that are not billable. */
  lines: z.array(receivedLine).max(MAX_NOTE_LINES),
});
export type ReceivedEcf = z.output<typeof receivedEcf>;
