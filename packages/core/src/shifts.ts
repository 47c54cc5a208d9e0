import type { InvoiceBody } from './api/documents';
import type { DrawerMoveKind, Shift, ShiftEvent, ShiftTotals } from './api/shifts';
import { type Cents, fromCents, sumOf, toCents } from './money';
import type { Refusal } from './refusals';
import type { PaymentMethod } from './tenders';

/** Credit, given or spent, leaves nothing in the drawer to count. */
export const COUNTED_METHODS = ['cash', 'card', 'transfer'] as const;
export type CountedMethod = (typeof COUNTED_METHODS)[number];

const NONE = { count: 0, amount: '0.00' };
const NO_MONEY = { cash: '0.00', card: '0.00', transfer: '0.00' };

export const EMPTY_SHIFT_TOTALS: ShiftTotals = {
  salesCount: 0,
  sales: '0.00',
  cash: '0.00',
  change: '0.00',
  card: '0.00',
  transfer: '0.00',
  credit: '0.00',
  storeCredit: '0.00',
  discounts: '0.00',
  tips: '0.00',
  rounding: '0.00',
  events: {
    cashIn: NONE,
    cashOut: NONE,
    removedLine: NONE,
    abandonedTicket: NONE,
    collection: NONE,
    refund: NONE,
    payout: NONE,
  },
  moves: { collection: NO_MONEY, refund: NO_MONEY, payout: NO_MONEY },
};

const plus = (amount: string, cents: Cents): string => fromCents(toCents(amount) + cents);

export function addEventToShift(totals: ShiftTotals, event: Pick<ShiftEvent, 'kind' | 'amount'>): ShiftTotals {
  const { count, amount } = totals.events[event.kind];
  const tally = { count: count + 1, amount: plus(amount, toCents(event.amount)) };
  return { ...totals, events: { ...totals.events, [event.kind]: tally } };
}

export interface DrawerMove {
  kind: DrawerMoveKind;
  method: CountedMethod;
  amount: string;
}

export function addMoveToShift(totals: ShiftTotals, move: DrawerMove): ShiftTotals {
  const before = totals.moves[move.kind];
  const after = { ...before, [move.method]: plus(before[move.method], toCents(move.amount)) };
  return { ...addEventToShift(totals, move), moves: { ...totals.moves, [move.kind]: after } };
}

/** More cash cannot leave the drawer than it should hold. */
export function eventObjections(
  shift: Pick<Shift, 'openingCash' | 'totals'>,
  event: Pick<ShiftEvent, 'kind' | 'amount'>,
): Refusal[] {
  const { cash } = expectedInShift(shift);
  const isShort = event.kind === 'cashOut' && toCents(event.amount) > cash;
  return isShort ? [{ code: 'not_enough_cash', available: fromCents(Math.max(0, cash)) }] : [];
}

export function addSaleToShift(
  totals: ShiftTotals,
  sale: Pick<InvoiceBody, 'total' | 'change' | 'rounding' | 'tip' | 'lines' | 'payments'>,
): ShiftTotals {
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
    storeCredit: withTendered('storeCredit'),
    discounts: plus(
      totals.discounts,
      sumOf(sale.lines, (line) => toCents(line.discount)),
    ),
    tips: plus(totals.tips, toCents(sale.tip)),
    rounding: plus(totals.rounding, toCents(sale.rounding)),
    events: totals.events,
    moves: totals.moves,
  };
}

export function expectedInShift({
  openingCash,
  totals,
}: Pick<Shift, 'openingCash' | 'totals'>): Record<CountedMethod, Cents> {
  const moved = toCents(totals.events.cashIn.amount) - toCents(totals.events.cashOut.amount);
  const { collection, refund, payout } = totals.moves;
  const taken = (method: CountedMethod): Cents =>
    toCents(totals[method]) + toCents(collection[method]) - toCents(refund[method]) - toCents(payout[method]);
  return {
    cash: toCents(openingCash) + taken('cash') - toCents(totals.change) + moved,
    card: taken('card'),
    transfer: taken('transfer'),
  };
}

interface Reconciliation {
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
