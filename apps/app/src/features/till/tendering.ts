import {
  type Cents,
  creditInFavour,
  creditObjections,
  DENOMINATIONS,
  fromCents,
  type PaymentMethod,
  type Refusal,
  type SaleCustomer,
  type Settlement,
  settleTenders,
  tenderedBy,
} from '@pos/core';
import type { TillTender } from './cart';

/** What a customer is likely to hand over: the amount, rounded up to each note. */
export function quickCash(due: Cents): Cents[] {
  const amounts = DENOMINATIONS.notes.map((pesos) => Math.ceil(due / (pesos * 100)) * pesos * 100);
  return [...new Set(amounts)].filter((amount) => amount > due).sort((a, b) => a - b);
}

/** Where change is rounded there are no cents in the drawer, so "exact" cash is whole pesos. */
export const exactAmount = (due: Cents, method: PaymentMethod, roundsChange: boolean): Cents =>
  method === 'cash' && roundsChange ? Math.ceil(due / 100) * 100 : due;

/** What the next tender should cover: all that is missing, or as much of it as the credit in favour reaches. */
export function dueBy(
  method: PaymentMethod,
  total: Cents,
  added: TillTender[],
  customer: SaleCustomer | undefined,
): Cents {
  const { missing } = settleTenders(total, added);
  if (method !== 'storeCredit') return missing;
  return Math.min(missing, Math.max(0, creditInFavour(customer) - tenderedBy(added, method)));
}

export function judgeTenders(
  total: Cents,
  tenders: TillTender[],
  customer: SaleCustomer | undefined,
): Settlement & { objection: Refusal | undefined } {
  const settlement = settleTenders(total, tenders);
  const [overCredit] = creditObjections(tenders, customer);
  const overpaid: Refusal | false = settlement.nonCashExcess > 0 && {
    code: 'only_cash_may_overpay',
    excess: fromCents(settlement.nonCashExcess),
  };
  return { ...settlement, objection: overpaid || overCredit };
}
