import { CONSUMER_INVOICE_LIMIT } from '../ecf';
import type { Cents } from '../money';
import { type SaleRecord, saleKindOf } from './records';

export const SALE_FORMS = ['cash', 'transfer', 'card', 'credit', 'other'] as const;
export type SaleForm = (typeof SALE_FORMS)[number];

/**
 * Columns 17 to 23 of the 607. What was sold on credit and settled by the end of the period counts as it was settled,
 * so `credit` is what was still owed. Credit in favour, notes and withholding are `other`.
 */
export function saleFormsOf({ tenders, settled }: SaleRecord): Record<SaleForm, Cents> {
  const { cash = 0, transfer = 0, card = 0, credit = 0, storeCredit = 0 } = tenders;
  const forms = { cash, transfer, card, credit: credit + storeCredit, other: 0 };
  // Credit in favour is spent with the sale, before anything else settles it.
  let inFavour = storeCredit;
  for (const { by, cents } of settled) {
    const part = Math.min(cents, forms.credit);
    const spent = Math.min(part, inFavour);
    inFavour -= spent;
    forms.credit -= part;
    forms.other += spent;
    forms[by === 'withholding' || by === 'credit' ? 'other' : by] += part - spent;
  }
  return forms;
}

export const isConsumerInvoice = (sale: SaleRecord): boolean => saleKindOf(sale.ncf) === 'consumer';

/** Norma 10-18: such an invoice gets no line, and is typed into the summary. */
export const isSmallConsumerInvoice = (sale: SaleRecord): boolean =>
  isConsumerInvoice(sale) && sale.total < CONSUMER_INVOICE_LIMIT;

export const CONSUMER_MODES = ['lines', 'summary'] as const;
export type ConsumerMode = (typeof CONSUMER_MODES)[number];

export const isIn607 = (sale: SaleRecord, consumers: ConsumerMode): boolean =>
  sale.standing === 'fiscal' && (consumers === 'lines' || !isSmallConsumerInvoice(sale));
