import { multiplyDivide } from './decimal';
import { type Cents, sumOf, toCents } from './money';

/** `credit` leaves a debt; `storeCredit` spends what the customer has in their favour. */
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'credit', 'storeCredit'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Tender {
  method: PaymentMethod;
  /** What the customer handed over. */
  amount: Cents;
}

export interface Settlement {
  missing: Cents;
  change: Cents;
  /** What cards, transfers and credit together exceed the total by. Only cash may overpay. */
  nonCashExcess: Cents;
  /** The part of the change that comes out of each tender, in the order given. */
  changes: Cents[];
}

export const tenderedBy = (tenders: readonly Tender[], method: PaymentMethod): Cents =>
  sumOf(tenders, (tender) => (tender.method === method ? tender.amount : 0));

export function settleTenders(total: Cents, tenders: readonly Tender[]): Settlement {
  const paid = sumOf(tenders, (tender) => tender.amount);
  const nonCashExcess = Math.max(0, paid - tenderedBy(tenders, 'cash') - total);
  const change = Math.max(0, paid - total) - nonCashExcess;
  let left = change;
  const changes = [...tenders].reverse().map((tender) => {
    const share = tender.method === 'cash' ? Math.min(left, tender.amount) : 0;
    left -= share;
    return share;
  });
  return { missing: Math.max(0, total - paid), change, nonCashExcess, changes: changes.reverse() };
}

/** Null when the customer has no limit. */
export function availableCredit(
  customer: { creditLimit: string | null; balance: string },
  alsoOwed: Cents = 0,
): Cents | null {
  const { creditLimit, balance } = customer;
  return creditLimit === null ? null : Math.max(0, toCents(creditLimit) - toCents(balance) - alsoOwed);
}

/** What a customer can spend on a sale: their credit, less anything that they owe. */
export const creditInFavour = (customer: { balance: string } | undefined): Cents =>
  Math.max(0, -toCents(customer?.balance ?? '0'));

export const methodsFor = (customer: { balance: string } | undefined): PaymentMethod[] =>
  PAYMENT_METHODS.filter((method) => method !== 'storeCredit' || creditInFavour(customer) > 0);

/** What a sale adds to its customer's balance. */
export const chargedToAccount = (payments: readonly { method: PaymentMethod; amount: string }[]): Cents =>
  sumOf(payments, ({ method, amount }) => (method === 'credit' || method === 'storeCredit' ? toCents(amount) : 0));

export const roundToPeso = (cents: Cents): Cents => multiplyDivide(cents, 1, 100) * 100;

/** The notes and coins in circulation, in pesos. */
export const DENOMINATIONS = { notes: [2000, 1000, 500, 200, 100, 50], coins: [25, 10, 5, 1] } as const;
