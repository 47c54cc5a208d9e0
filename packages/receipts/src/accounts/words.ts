import { type AccountEntry, type Day, type EntryKind, formatDay, type PartyKind } from '@pos/core';

const ENTRY_NAMES: Record<EntryKind, string> = {
  opening: 'Saldo inicial',
  invoice: 'Factura',
  credit_note: 'Nota de crédito',
  debit_note: 'Nota de débito',
  purchase: 'Factura',
  supplier_note: 'Nota de crédito',
  payment: 'Pago',
  withholding: 'Retención',
  refund: 'Reembolso',
  reversal: 'Anulación',
};

export const PARTY_NAMES: Record<PartyKind, string> = { customer: 'Cliente', supplier: 'Suplidor' };
export const IN_FAVOUR: Record<PartyKind, string> = { customer: 'Saldo a su favor', supplier: 'Saldo a nuestro favor' };

export const entryName = ({ kind, label }: Pick<AccountEntry, 'kind' | 'label'>): string =>
  `${ENTRY_NAMES[kind]} ${label}`.trim();

export const printedDay = (day: Day): string => formatDay(day, '-');
