import { type Document, type DocumentType, formatDocumentNumber } from '@pos/core';

type Named = Pick<Document, 'type' | 'status'>;

export const TYPE_NAMES: Record<DocumentType, { one: string; many: string }> = {
  quote: { one: 'Cotización', many: 'Cotizaciones' },
  order: { one: 'Pedido', many: 'Pedidos' },
  delivery: { one: 'Conduce', many: 'Conduces' },
  invoice: { one: 'Factura', many: 'Facturas' },
  credit_note: { one: 'Nota de crédito', many: 'Notas de crédito' },
  debit_note: { one: 'Nota de débito', many: 'Notas de débito' },
  expense: { one: 'Comprobante', many: 'Comprobantes' },
};

/** What a customer calls it: "Cotización", "Borrador de factura". A sale with no eNCF is only a receipt. */
export function documentName({ type, status, encf }: Named & Pick<Document, 'encf'>): string {
  const { one } = TYPE_NAMES[type];
  if (status === 'draft') return `Borrador de ${one.toLowerCase()}`;
  return type === 'invoice' && !encf ? 'Recibo' : one;
}

export const ownNumberOf = ({ number, type }: Document): string | null =>
  number === null ? null : formatDocumentNumber(number, type);

/** DGII names an e-CF's files by the issuer's RNC and the eNCF. Others go by their type and number, or their id. */
export function pdfFileName(document: Document): string {
  const { issuer, encf, id, status } = document;
  if (encf) return `${issuer.rnc}${encf}.pdf`;
  const words = [
    documentName(document),
    ownNumberOf(document) ?? id.slice(-8),
    ...(status === 'void' ? ['anulado'] : []),
  ];
  // Plain ASCII, since it travels in an HTTP header.
  return `${words
    .join('-')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ /g, '-')}.pdf`;
}
