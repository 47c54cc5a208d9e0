import { type Cents, chargedToAccount, type Document, dayOf, formatDocumentNumber, toCents } from '@pos/core';
import type { Tx } from '../../db/database';
import { type Entry, postEntries, spendCredit } from '../ledger';

export const nameOf = ({ encf, number, type }: Document): string => encf ?? formatDocumentNumber(number ?? 0, type);

/** An invoice or a note in its customer's account. */
export const entryOf = (document: Document, cents: Cents): Entry => ({
  id: document.id,
  partyId: document.customerId,
  partyKind: 'customer',
  kind: document.type === 'credit_note' || document.type === 'debit_note' ? document.type : 'invoice',
  label: nameOf(document),
  day: dayOf(document.issuedAt),
  dueOn: document.dueOn,
  cents,
});

/** Posts what an invoice puts on its customer's account, and settles the part that their credit in favour covers. */
export async function chargeAccount(tx: Tx, invoice: Document): Promise<void> {
  const entry = entryOf(invoice, chargedToAccount(invoice.payments));
  await postEntries(tx, [entry]);
  const cents = entry.cents - toCents(invoice.balance);
  if (entry.partyId && cents > 0) await spendCredit(tx, entry.partyId, [{ id: entry.id, cents }], entry.day);
}
