import { z } from 'zod';
import { issuer } from '../api/business';
import * as field from '../api/fields';
import { ENTRY_KINDS, PARTY_KINDS } from '../ledger';
import { AGES } from './ageing';
import { ISR_TYPES } from './withholding';

/** An account lists this many open documents, the oldest, and one payment may name as many. */
export const MAX_OPEN_ITEMS = 500;
export const MAX_STATEMENT_LINES = 2000;

const ageing = z.record(z.enum([...AGES, 'overdue', 'credit', 'balance']), z.string());

const party = z.object({
  id: z.string(),
  kind: z.enum(PARTY_KINDS),
  name: z.string(),
  taxId: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type AccountParty = z.output<typeof party>;

const entry = z.object({
  id: z.string(),
  kind: z.enum(ENTRY_KINDS),
  /** The document, purchase or payment behind it. */
  recordId: z.string(),
  label: z.string(),
  day: z.string(),
  dueOn: z.string().nullable(),
  /** Positive raises the debt. */
  amount: z.string(),
  /** What is unpaid of a charge, or unspent of a credit, with the sign of the amount. */
  open: z.string(),
});
export type AccountEntry = z.output<typeof entry>;

const openItem = entry.extend({
  /** Null where there is no document, or the person may not read it. */
  taxes: z.record(z.enum(['net', 'itbis', 'itbisWithheld', 'isrWithheld']), z.string()).nullable(),
  /** What the e-CF that the business issued for it says is withheld, less what payments have withheld. */
  toWithhold: z
    .object({ itbisWithheld: z.string(), isrWithheld: z.string(), isrType: z.enum(ISR_TYPES).nullable() })
    .optional(),
});
export type OpenItem = z.output<typeof openItem>;

export const accountMove = entry.extend({ balanceAfter: z.string() });
export type AccountMove = z.output<typeof accountMove>;

export const partyBalance = z.object({ party, ageing });
export type PartyBalance = z.output<typeof partyBalance>;

export const partyAccount = partyBalance.extend({
  /** Oldest first. */
  charges: z.array(openItem),
  chargeCount: z.number(),
  credits: z.array(entry),
});
export type PartyAccount = z.output<typeof partyAccount>;

export const BALANCE_FILTERS = ['open', 'overdue', 'credit'] as const;
export type BalanceFilter = (typeof BALANCE_FILTERS)[number];

export const balancesInput = field.search.extend({
  partyKind: z.enum(PARTY_KINDS).default('customer'),
  /** With `open`, a search also finds parties with nothing open, so that they can pay in advance. */
  only: z.enum(BALANCE_FILTERS).default('open'),
});

/** By default it starts on the first of the month before last. It always ends today. */
export const statementInput = field.byId.extend({ from: field.optional(field.day) });

export const statement = partyBalance.extend({
  issuer,
  from: z.string(),
  to: z.string(),
  balanceBefore: z.string(),
  /** Oldest first. */
  moves: z.array(accountMove),
  charges: z.array(entry),
});
export type Statement = z.output<typeof statement>;

/** The other side of a settlement, and the part of it that was set against the entry in question. */
export const settledPart = entry.extend({ part: z.string() });
