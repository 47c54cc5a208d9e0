export const PARTY_KINDS = ['customer', 'supplier'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];

/** What can change a party's balance. */
export const ENTRY_KINDS = [
  'opening',
  'invoice',
  'credit_note',
  'debit_note',
  'purchase',
  'supplier_note',
  'payment',
  'withholding',
  'refund',
  'reversal',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];
