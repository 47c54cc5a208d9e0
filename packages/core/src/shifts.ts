import type { InvoiceBody } from './api/documents';
import type { Shift, ShiftTotals } from './api/shifts';
import { type Cents, fromCents, sumOf, toCents } from './money';
import type { PaymentMethod } from './tenders';

/** Credit leaves nothing in the drawer to count. */
export const COUNTED_METHODS = ['cash', 'card', 'transfer'] as const;
export type CountedMethod = (typeof COUNTED_METHODS)[number];

export const EMPTY_SHIFT_TOTALS: ShiftTotals = {
  salesCount: 0,
  sales: '0.00',
  cash: '0.00',
  change: '0.00',
  card: '0.00',
  transfer: '0.00',
  credit: '0.00',
};

export function addSaleToShift(
  totals: ShiftTotals,
  sale: Pick<InvoiceBody, 'total' | 'change' | 'payments'>,
): ShiftTotals {
  const plus = (amount: string, cents: Cents): string => fromCents(toCents(amount) + cents);
  const withTendered = (method: PaymentMethod): string =>
    plus(
      totals[method],
      sumOf(sale.payments, (payment) => (payment.method === method ? toCents(payment.tendered) : 0)),
    );
  return {
    salesCount: totals.salesCount + 1,
    sales: plus(totals.sales, toCents(sale.total)),
    cash: withTendered('cash'),
    change: plus(totals.change, toCents(sale.change)),
    card: withTendered('card'),
    transfer: withTendered('transfer'),
    credit: withTendered('credit'),
  };
}

export function expectedInShift({
  openingCash,
  totals,
}: Pick<Shift, 'openingCash' | 'totals'>): Record<CountedMethod, Cents> {
  return {
    cash: toCents(openingCash) + toCents(totals.cash) - toCents(totals.change),
    card: toCents(totals.card),
    transfer: toCents(totals.transfer),
  };
}

export interface Reconciliation {
  methods: { method: CountedMethod; expected: Cents; counted: Cents; difference: Cents }[];
  /** Negative when money is missing. */
  difference: Cents;
}

export function reconcileShift(
  shift: Pick<Shift, 'openingCash' | 'totals'>,
  count: Record<CountedMethod, string>,
): Reconciliation {
  const expected = expectedInShift(shift);
  const methods = COUNTED_METHODS.map((method) => {
    const counted = toCents(count[method]);
    return { method, expected: expected[method], counted, difference: counted - expected[method] };
  });
  return { methods, difference: sumOf(methods, (row) => row.difference) };
}
