import { z } from 'zod';
import * as field from '../api/fields';
import { periodFields } from '../api/period';
import { FINDING_NAMES, SEVERITIES } from './checks';
import { FIGURE_NAMES } from './figures';
import { MONTH_FILES } from './files';
import { itbisReport } from './itbis';

export const monthClosing = z.object({
  id: z.string(),
  closedAt: z.string(),
  closedBy: z.string(),
  reopened: z.object({ at: z.string(), by: z.string(), reason: z.string() }).nullable(),
});
export type MonthClosing = z.output<typeof monthClosing>;

/** What a closing keeps, with the files. */
const monthFigures = z.object({
  taxId: z.string(),
  /** How many lines each file has. With none, the return is a nil one. */
  records: z.record(z.enum(MONTH_FILES), z.number()),
  findings: z.array(z.object({ name: z.enum(FINDING_NAMES), severity: z.enum(SEVERITIES), count: z.number() })),
  itbis: itbisReport,
  /** Whether `itbis.previousCredit` was typed in, comes from the month before, or is unknown because that is open. */
  previousCreditFrom: z.enum(['typed', 'closing', 'nowhere']),
});
export type MonthFigures = z.output<typeof monthFigures>;

export const monthStanding = monthFigures.extend({
  month: z.string(),
  /** `running` until its last day has passed; `flagged` when it is closed and its documents or the credit that it took have changed since. */
  status: z.enum(['running', 'open', 'closed', 'flagged']),
  /** What the month before now carries forward, if this one was closed with another figure. */
  previousCreditNow: z.string().nullable(),
  /** Newest first. */
  closings: z.array(monthClosing),
});
export type MonthStanding = z.output<typeof monthStanding>;

export const byMonth = z.strictObject({ month: periodFields.shape.month.unwrap() });

export const monthCreditsInput = byMonth.extend({
  cardWithheld: field.optional(field.amount),
  /** Null takes box 34 of the month before, once that is closed. */
  previousCredit: field.optional(field.amount),
});

export const reopeningInput = z.strictObject({ id: field.id, reason: field.text(200) });

export const SELECTIONS = [...FIGURE_NAMES, ...FINDING_NAMES] as const;
export type Selection = (typeof SELECTIONS)[number];

/** A document behind a figure, with its share of it, or one that a check found. */
export const filingEntry = z.object({
  id: z.string(),
  /** Where it is kept: under documents, purchases, payments or the inbox. */
  kind: z.enum(['document', 'purchase', 'payment', 'inbox']),
  label: z.string(),
  day: z.string(),
  name: z.string().nullable(),
  amount: z.string(),
  tax: z.string(),
  /** It is of an earlier period, and was withheld on in this one. */
  isRepeat: z.boolean(),
});
export type FilingEntry = z.output<typeof filingEntry>;
