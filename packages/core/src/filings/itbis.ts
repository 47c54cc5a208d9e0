import { z } from 'zod';
import type { Day } from '../calendar';
import { multiplyDivide } from '../decimal';
import { type Cents, fromCents } from '../money';
import { FIGURE_NAMES, type Tally } from './figures';
import { formOf, itbisForm } from './form';

/** What no document of the month says. */
export interface MonthCredits {
  /** Kept back by card acquirers, from their statements. */
  cardWithheld: Cents;
  previousCredit: Cents;
}

export const itbisReport = z.object({
  from: z.string(),
  to: z.string(),
  /** Credit notes count as negative. */
  figures: z.record(z.enum(FIGURE_NAMES), z.object({ count: z.number(), amount: z.string(), tax: z.string() })),
  /** The ITBIS of every sale and note, fiscal or not. */
  charged: z.string(),
  /** The percentage of prorated ITBIS that may be claimed, and what that leaves out. */
  prorationPercent: z.string(),
  disallowed: z.string(),
  credit: z.string(),
  cardWithheld: z.string(),
  previousCredit: z.string(),
  /** One of these two is zero. */
  due: z.string(),
  inFavour: z.string(),
  /** `due`, and on top of it the ITBIS withheld from suppliers. */
  payable: z.string(),
  /** Only for a calendar month. */
  form: itbisForm.nullable(),
});
export type ItbisReport = z.output<typeof itbisReport>;

/** Suppliers' notes and returns can make a month's sum negative. */
const scale = (cents: Cents, part: number, whole: number): Cents =>
  Math.sign(cents) * multiplyDivide(Math.abs(cents), part, whole) || 0;

/** Art. 349: taxed sales, exports of goods and sales to exempt buyers, as a part of all. With no sales, all of it. */
function prorationOf({ operations, taxed, exportedGoods, exemptByBuyer }: Tally): (cents: Cents) => Cents {
  const whole = operations.amount;
  const part = Math.min(whole, Math.max(0, taxed.amount + exportedGoods.amount + exemptByBuyer.amount));
  return (cents) => (whole > 0 ? scale(cents, part, whole) : cents);
}

export function itbisReportOf(period: { from: Day; to: Day }, tally: Tally, credits: MonthCredits): ItbisReport {
  const { cardWithheld, previousCredit } = credits;
  const prorate = prorationOf(tally);
  const allowed = prorate(tally.prorated.tax);
  const credit = tally.deductible.tax + allowed;
  const balance = tally.sales.tax - credit - tally.withheldByCustomers.tax - cardWithheld - previousCredit;
  const due = Math.max(0, balance);
  const figures = FIGURE_NAMES.map((name) => {
    const { count, amount, tax } = tally[name];
    return [name, { count, amount: fromCents(amount), tax: fromCents(tax) }];
  });
  return {
    from: period.from,
    to: period.to,
    figures: Object.fromEntries(figures),
    charged: fromCents(tally.sales.tax),
    prorationPercent: fromCents(prorate(10_000)),
    disallowed: fromCents(tally.prorated.tax - allowed),
    credit: fromCents(credit),
    cardWithheld: fromCents(cardWithheld),
    previousCredit: fromCents(previousCredit),
    due: fromCents(due),
    inFavour: fromCents(due - balance),
    payable: fromCents(due + tally.withheldFromSuppliers.tax),
    form: formOf(tally, { ...credits, prorate, percentOf: (cents, rate) => scale(cents, rate, 100) }),
  };
}
