import { type Document, toCents, toHundredths } from '@pos/core';
import type { Bill } from './bill';
import type { TillTender } from './cart';

/** False when an earlier attempt landed with other goods, another buyer or other payments, even for the same total. */
export function isSaleOf(document: Document, bill: Bill, ecfType: string, tenders: TillTender[]): boolean {
  const recorded = [
    [document.ecfType, document.customerId, toCents(document.total)],
    document.lines.map(({ productId, qty }) => [productId, toHundredths(qty)]),
    document.payments.map(({ method, tendered }) => [method, toCents(tendered)]),
  ];
  const charged = [
    [ecfType, bill.customer?.id ?? null, bill.total],
    bill.lines.map(({ product, qty }) => [product.id, qty]),
    tenders.map(({ method, amount }) => [method, amount]),
  ];
  return JSON.stringify(recorded) === JSON.stringify(charged);
}
