import { type Document, dayOf, formatDocumentNumber, searchKey, toCents, toHundredths } from '@pos/core';
import type { RawBuilder } from 'kysely';
import { insertRows } from '../../db/statements';
import { PRODUCTION } from '../fiscal';

type Numbered = Document & { number: number };

export const documentSearchKey = ({ number, encf, buyer }: Pick<Document, 'number' | 'encf' | 'buyer'>): string =>
  searchKey(number === null ? null : formatDocumentNumber(number), encf, buyer?.name ?? null, buyer?.taxId ?? null);

/** The writes that store a document with its own copy of every name, price and rate. */
export function insertDocument(document: Numbered, warehouseId: string, publicToken: string): RawBuilder<unknown>[] {
  const day = dayOf(document.issuedAt);
  return [
    insertRows('documents', [
      {
        id: document.id,
        type: document.type,
        number: document.number,
        ecf_type: document.ecfType,
        issued_at: new Date(document.issuedAt),
        day,
        due_on: document.dueOn,
        issuer: document.issuer,
        party_id: document.customerId,
        buyer_tax_id: document.buyer?.taxId ?? null,
        buyer_name: document.buyer?.name ?? null,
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
