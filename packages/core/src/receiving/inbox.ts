import { z } from 'zod';
import * as field from '../api/fields';
import { ECF_TYPES } from '../ecf';
import { EXPENSE_CODES, MAX_PURCHASE_LINES } from '../purchases/schemas';
import { COUNTED_METHODS } from '../shifts';
import { exchange } from './exchanges';
import { receivedEcf } from './received-ecf';

/** What DGII says of a received e-CF. `differs`: it has that number and code, with another date or amount. */
const RECEIVED_STANDINGS = ['pending', 'valid', 'not_found', 'rejected', 'differs'] as const;
export type ReceivedStanding = (typeof RECEIVED_STANDINGS)[number];

/** What DGII does not confirm is kept apart, so that forgeries cannot bury the work. */
export const INBOX_TRAYS = ['waiting', 'unconfirmed', 'done'] as const;
export type InboxTray = (typeof INBOX_TRAYS)[number];

/** Why an e-CF cannot become a purchase now. */
const INBOX_OBSTACLES = [
  'unconfirmed',
  'refused',
  'not_a_purchase',
  'original_missing',
  'replaces_recorded',
  'replaced',
] as const;
export type InboxObstacle = (typeof INBOX_OBSTACLES)[number];

export const inboxListInput = field.search.extend({ tray: z.enum(INBOX_TRAYS).default('waiting') });

export const inboxSummary = z.object({
  id: z.string(),
  ecfType: z.enum(ECF_TYPES),
  encf: z.string(),
  issuerTaxId: z.string(),
  issuerName: z.string(),
  issuedOn: z.string(),
  total: z.string(),
  standing: z.enum(RECEIVED_STANDINGS),
  decision: z.enum(['approved', 'refused']).nullable(),
  /** The purchase or note in force with its issuer and number, even one that was typed in. */
  purchaseId: z.string().nullable(),
  tray: z.enum(INBOX_TRAYS),
  receivedAt: z.string(),
});
export type InboxSummary = z.output<typeof inboxSummary>;

const lineMatch = z.strictObject({
  productId: field.optional(field.id),
  /** How many of the product come in one of the supplier's units. */
  packSize: field.positiveQuantity.default('1'),
});
export type LineMatch = z.output<typeof lineMatch>;

export const inboxItem = inboxSummary.extend({
  ecf: receivedEcf,
  securityCode: z.string(),
  signerName: z.string(),
  refusalReason: z.string().nullable(),
  /** Whether the inbox holds a different e-CF with this issuer and number, which DGII confirms too. */
  hasRival: z.boolean(),
  /** Null if recording it would create the supplier. */
  supplierId: z.string().nullable(),
  /** The purchase that its reference names. */
  originalId: z.string().nullable(),
  obstacle: z.enum(INBOX_OBSTACLES).nullable(),
  /** What recording it uses unless told otherwise. There is a match for each line, or none for an e-CF too long. */
  proposal: z.object({ expenseCode: z.enum(EXPENSE_CODES), matches: z.array(lineMatch), returnsStock: z.boolean() }),
  exchanges: z.array(exchange),
});
export type InboxItem = z.output<typeof inboxItem>;

export const inboxRefusalInput = z.strictObject({ id: field.id, reason: field.text(250) });

export const inboxRecordInput = z.strictObject({
  id: field.id,
  expenseCode: z.enum(EXPENSE_CODES).optional(),
  /** One for each line. They are remembered for this supplier. */
  matches: z.array(lineMatch).max(MAX_PURCHASE_LINES).optional(),
  warehouseId: field.optional(field.id),
  /** On a credit note: its goods went back to the supplier. */
  returnsStock: z.boolean().optional(),
  /** Null leaves it owed. */
  payment: z
    .strictObject({ method: z.enum(COUNTED_METHODS), shiftId: field.optional(field.id) })
    .nullable()
    .default(null),
});
export type InboxRecordInput = z.output<typeof inboxRecordInput>;
