import { type Document, dayOf, formatDocumentNumber, searchKey, toCents, toHundredths } from '@pos/core';
import type { RawBuilder } from 'kysely';
import { insertRows } from '../../db/statements';
import { PRODUCTION } from '../fiscal';

type Searched = Pick<Document, 'type' | 'number' | 'encf' | 'buyer'>;

export const documentSearchKey = ({ type, number, encf, buyer }: Searched): string =>
  searchKey(
    number === null ? null : formatDocumentNumber(number, type),
    encf,
    buyer?.name ?? null,
    buyer?.taxId ?? null,
  );

export interface Filing {
  warehouseId: string;
  sellerId: string;
  publicToken: string;
}

/** The writes that store a document with its own copy of every name, price and rate. */
export function insertDocument(
  document: Document,
  { warehouseId, sellerId, publicToken }: Filing,
): RawBuilder<unknown>[] {
  const day = dayOf(document.issuedAt);
  return [
    insertRows('documents', [
      {
        id: document.id,
        type: document.type,
        status: document.status,
        revision: document.revision,
        number: document.number,
        ecf_type: document.ecfType,
        issued_at: new Date(document.issuedAt),
        day,
        due_on: document.dueOn,
        issuer: document.issuer,
        party_id: document.customerId,
        buyer_tax_id: document.buyer?.taxId ?? null,
        buyer_name: document.buyer?.name ?? null,
        seller_id: sellerId,
        seller_name: document.sellerName,
        shift_id: document.shiftId,
        warehouse_id: warehouseId,
        prices_include_tax: document.pricesIncludeTax,
        subtotal_cents: toCents(document.subtotal),
        tax_cents: toCents(document.taxTotal),
        tip_cents: toCents(document.tip),
        rounding_cents: toCents(document.rounding),
        public_token: publicToken,
        total_cents: toCents(document.total),
        balance_cents: toCents(document.balance),
        environment: PRODUCTION,
        encf: document.encf,
        fiscal_status: document.fiscalStatus,
        contingency: document.contingency,
        note: document.note,
        sources: document.sources,
        modifies: document.modifies,
        search_key: documentSearchKey(document),
      },
    ]),
    insertRows(
      'document_lines',
      document.lines.map((line, position) => ({
        document_id: document.id,
        position,
        id: line.id,
        day,
        product_id: line.productId,
        description: line.description,
        kind: line.kind,
        unit: line.unit,
        qty_hundredths: toHundredths(line.qty),
        unit_price_cents: toCents(line.unitPrice),
        discount_cents: toCents(line.discount),
        tax: line.tax,
        subtotal_cents: toCents(line.subtotal),
        tax_cents: toCents(line.taxAmount),
        source_document_id: line.source?.documentId ?? null,
        source_line_id: line.source?.lineId ?? null,
      })),
    ),
    insertRows(
      'payments',
      document.payments.map((payment, position) => ({
        document_id: document.id,
        position,
        method: payment.method,
        tendered_cents: toCents(payment.tendered),
        change_cents: toCents(payment.change),
        reference: payment.reference,
      })),
    ),
  ];
}
