import type { Day } from '../calendar';
import { multiplyDivide } from '../decimal';
import { type Cents, toCents } from '../money';

/** Column 17 of the 606. */
export const ISR_TYPES = ['01', '02', '03', '04', '05', '06', '07', '08', '09'] as const;
export type IsrType = (typeof ISR_TYPES)[number];

export const WITHHOLDING_CASES = ['companyServices', 'allItbis', 'fees', 'rent', 'trades', 'state'] as const;
export type WithholdingCase = (typeof WITHHOLDING_CASES)[number];

interface WithholdingRates {
  /** Of the document's ITBIS. */
  itbisPercent: number;
  /** Of its amount before tax. */
  isrPercent: number;
  isrType: IsrType | null;
}

/** Ley 30-26 raised the rates on payments to people. */
const LAW_30_26_FROM: Day = '2026-07-01';

/** The usual rates on the day of payment. They only suggest figures: the person has the last word. */
export function withholdingRates(name: WithholdingCase, day: Day): WithholdingRates {
  const [onFees, onTrades] = day >= LAW_30_26_FROM ? [15, 3] : [10, 2];
  const rates: Record<WithholdingCase, WithholdingRates> = {
    companyServices: { itbisPercent: 30, isrPercent: 0, isrType: null },
    allItbis: { itbisPercent: 100, isrPercent: 0, isrType: null },
    fees: { itbisPercent: 100, isrPercent: onFees, isrType: '02' },
    rent: { itbisPercent: 100, isrPercent: onFees, isrType: '01' },
    trades: { itbisPercent: 100, isrPercent: onTrades, isrType: '04' },
    state: { itbisPercent: 0, isrPercent: 5, isrType: '07' },
  };
  return rates[name];
}

/** What a document charged, and what earlier payments have withheld of it. */
type DocumentTaxes = Record<'net' | 'itbis' | 'itbisWithheld' | 'isrWithheld', string>;

/** What is still to withhold from a document at these rates. */
export function suggestWithholding(taxes: DocumentTaxes, rates: WithholdingRates): { itbis: Cents; isr: Cents } {
  const left = (base: string, percent: number, withheld: string): Cents =>
    Math.max(0, multiplyDivide(toCents(base), percent, 100) - toCents(withheld));
  return {
    itbis: left(taxes.itbis, rates.itbisPercent, taxes.itbisWithheld),
    isr: left(taxes.net, rates.isrPercent, taxes.isrWithheld),
  };
}
