import { type Cents, type Document, dayOf, formatDocumentNumber } from '@pos/core';
import type { Entry } from '../ledger';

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
