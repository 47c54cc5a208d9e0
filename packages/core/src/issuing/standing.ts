import { z } from 'zod';
import { dgiiMessage, documentSummary } from '../api/documents';
import * as field from '../api/fields';
import { FISCAL_STATUSES } from '../ecf';

/** `fiscalStatus`, with what could not be delivered told apart from what DGII rejected. */
export const STANDINGS = ['rejected', 'undelivered', 'queued', 'sent', 'conditional', 'accepted'] as const;
export type Standing = (typeof STANDINGS)[number];

/** DGII allows this long for an e-CF made without a connection. It is counted from the issue, as the receipt promises. */
export const DELIVERY_HOURS = 72;
const WARNING_HOURS = 48;

export function waitAgainstDeadline(since: string, now: Date): { minutes: number; state: 'in_time' | 'near' | 'past' } {
  const minutes = Math.max(0, Math.floor((now.getTime() - Date.parse(since)) / 60_000));
  if (minutes >= DELIVERY_HOURS * 60) return { minutes, state: 'past' };
  return { minutes, state: minutes >= WARNING_HOURS * 60 ? 'near' : 'in_time' };
}

export const fiscalOverview = z.object({
  counts: z.record(z.enum(STANDINGS), z.number()),
  /** Of the documents that DGII has not received. */
  oldestWaitingSince: z.string().nullable(),
  dgiiUnreachable: z.boolean(),
});
export type FiscalOverview = z.output<typeof fiscalOverview>;

export const fiscalListInput = z.strictObject({ ...field.pageInput, standing: field.optional(z.enum(STANDINGS)) });

export const fiscalEntry = documentSummary.extend({
  standing: z.enum(STANDINGS),
  messages: z.array(dgiiMessage),
  trackId: z.string().nullable(),
  /** What it needs before it can be sent: a number, or DGII's acceptance of the invoice that it modifies. */
  waitsFor: z.enum(['number', 'invoice']).nullable(),
  invoiceId: z.string().nullable(),
  nextTryAt: z.string().nullable(),
});
export type FiscalEntry = z.output<typeof fiscalEntry>;

const earlierEcf = z.object({
  /** From 1, in order of signing. */
  turn: z.number(),
  encf: z.string(),
  signedAt: z.string(),
  status: z.enum(FISCAL_STATUSES),
  trackId: z.string().nullable(),
  messages: z.array(dgiiMessage),
});

export const fiscalRecord = fiscalEntry.extend({
  /** On a rejected one: DGII freed its number and its range is in force, so reissuing can use the number again. */
  keepsNumber: z.boolean(),
  /** A rejected one whose purchase was voided, so there is nothing to reissue. */
  dropped: z.boolean(),
  /** The type that a reissue may be switched to. */
  otherType: z.enum(['E31', 'E32']).nullable(),
  earlier: z.array(earlierEcf),
});
export type FiscalRecord = z.output<typeof fiscalRecord>;

export const archiveInput = z.strictObject({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'archive_month') });
