/** In the order in which one leads to the next. */
export const DOCUMENT_TYPES = ['quote', 'order', 'delivery', 'invoice', 'credit_note'] as const;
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
};

/** The business's own number, as printed: "F-000123". */
export const formatDocumentNumber = (number: number, type: DocumentType): string =>
  `${NUMBER_PREFIXES[type]}-${String(number).padStart(6, '0')}`;

/** Whether it records a sale or its return, and so may be an e-CF. */
export const isBilling = (type: DocumentType): boolean => type === 'invoice' || type === 'credit_note';
