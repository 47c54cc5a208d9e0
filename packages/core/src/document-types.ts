/** In the order in which one leads to the next. An `expense` is the e-CF that the business issues for a purchase. */
export const DOCUMENT_TYPES = [
  'quote',
  'order',
  'delivery',
  'invoice',
  'credit_note',
  'debit_note',
  'expense',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];
/** Those that the editor writes. */
export const COMPOSED_TYPES = ['quote', 'order', 'delivery', 'invoice'] as const;
export type ComposedType = (typeof COMPOSED_TYPES)[number];

/** `converted`: a quote that was used, an order with nothing left to deliver, a delivery note that is all billed. */
export const DOCUMENT_STATUSES = ['draft', 'confirmed', 'converted', 'void'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

const NUMBER_PREFIXES: Record<DocumentType, string> = {
  quote: 'COT',
  order: 'PED',
  delivery: 'CON',
  invoice: 'F',
  credit_note: 'NC',
  debit_note: 'ND',
  expense: 'CG',
};

/** The business's own number, as printed: "F-000123". */
export const formatDocumentNumber = (number: number, type: DocumentType): string =>
  `${NUMBER_PREFIXES[type]}-${String(number).padStart(6, '0')}`;

/** Null unless the text is a whole number as printed, in either case. */
export function parseDocumentNumber(text: string): { type: DocumentType; number: number } | null {
  const [, prefix, digits] = /^([A-Z]+)-(\d{6,12})$/.exec(text.toUpperCase()) ?? [];
  const type = DOCUMENT_TYPES.find((name) => NUMBER_PREFIXES[name] === prefix);
  return type ? { type, number: Number(digits) } : null;
}

/** Whether it records money owed or paid, and so may be an e-CF. */
export const isBilling = (type: DocumentType): type is Exclude<DocumentType, 'quote' | 'order' | 'delivery'> =>
  DOCUMENT_TYPES.indexOf(type) >= DOCUMENT_TYPES.indexOf('invoice');

export const isComposed = (type: DocumentType): type is ComposedType =>
  (COMPOSED_TYPES as readonly string[]).includes(type);
