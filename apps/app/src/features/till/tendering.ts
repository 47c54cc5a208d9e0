import {
  type Cents,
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

export function judgeTenders(
  total: Cents,
  tenders: TillTender[],
  customer: SaleCustomer | undefined,
): Settlement & { objection: Refusal | undefined } {
  const settlement = settleTenders(total, tenders);
  const credit = tenderedBy(tenders, 'credit');
  const [overCredit] = credit > 0 ? creditObjections(credit, customer) : [];
  const overpaid: Refusal | false = settlement.nonCashExcess > 0 && {
    code: 'only_cash_may_overpay',
    excess: fromCents(settlement.nonCashExcess),
  };
  return { ...settlement, objection: overpaid || overCredit };
}
