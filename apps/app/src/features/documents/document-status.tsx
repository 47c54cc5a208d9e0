import { type DocumentSummary, type DocumentType, formatDocumentNumber, isBilling } from '@pos/core';
import { textOf, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { documentsText } from '@/i18n/documents';
import { type IconName, StatusChip } from '@/ui';
import { FiscalChip } from '../fiscal';

export const TYPE_ICONS: Record<DocumentType, IconName> = {
  quote: 'file-document-edit-outline',
  order: 'clipboard-list-outline',
  delivery: 'truck-outline',
  invoice: 'receipt-text-outline',
  credit_note: 'keyboard-return',
  debit_note: 'receipt-text-plus-outline',
  expense: 'cart-arrow-down',
};

/** Its number, or why it has none. */
export function numberOf({ number, type, status }: DocumentSummary): string {
  if (number !== null) return formatDocumentNumber(number, type);
  return status === 'draft' ? textOf(documentTypesText).draft : textOf(documentsText).unnumbered;
}

/** What matters most: for an invoice or a credit note, its standing at DGII; for the rest, what is left to do. */
export function DocumentChip({ document }: { document: DocumentSummary }) {
  const t = useText(documentTypesText);
  const { type, status } = document;
  if (status === 'draft') return <StatusChip tone="info" icon="pencil-outline" label={t.draft} />;
  if (isBilling(type)) return <FiscalChip document={document} />;
  if (status === 'void') return <StatusChip tone="info" icon="cancel" label={t.void[type]} />;
  if (status === 'converted') return <StatusChip tone="success" label={t.converted[type]} />;
  return <StatusChip tone={type === 'quote' ? 'info' : 'warning'} icon="clock-outline" label={t.confirmed[type]} />;
}

/** Whether it is something that the customer pays. */
export const isCharge = ({ type, status }: DocumentSummary): boolean =>
  (type === 'invoice' || type === 'debit_note') && status === 'confirmed';
