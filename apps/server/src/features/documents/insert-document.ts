import { type Document, dayOf, formatDocumentNumber, searchKey, toCents, toHundredths } from '@pos/core';
import type { RawBuilder } from 'kysely';
import { insertRows } from '../../db/statements';
import type { Row } from '../../db/tables';
import { PRODUCTION } from '../fiscal';

type Searched = Pick<Document, 'type' | 'number' | 'encf' | 'buyer' | 'reference'>;

export const documentSearchKey = ({ type, number, encf, buyer, reference }: Searched): string =>
  searchKey(
    number === null ? null : formatDocumentNumber(number, type),
    encf,
    reference?.ncf ?? null,
    buyer?.name ?? null,
    buyer?.taxId ?? null,
  );

/** What a document's next e-CF may say otherwise than the last. */
export const ecfColumns = (document: Document) =>
  ({
    ecf_type: document.ecfType,
    encf: document.encf,
    reference: document.reference,
    ecf_issued_on: document.ecfIssuedOn,
    buyer_tax_id: document.buyer?.taxId ?? null,
    buyer_foreign_id: document.buyer?.foreignId ?? null,
    buyer_name: document.buyer?.name ?? null,
    contingency: document.contingency,
    search_key: documentSearchKey(document),
  }) satisfies Partial<Row<'documents'>>;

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
        issued_at: new Date(document.issuedAt),
        day,
        due_on: document.dueOn,
        issuer: document.issuer,
        party_id: document.customerId,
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
        fiscal_status: document.fiscalStatus,
        note: document.note,
        sources: document.sources,
        modifies: document.modifies,
        paper_ncf: document.reference?.kind === 'paper' ? document.reference.ncf : null,
        ...ecfColumns(document),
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
        itbis_withheld_cents: line.withheld ? toCents(line.withheld.itbis) : null,
        isr_withheld_cents: line.withheld ? toCents(line.withheld.isr) : null,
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
