import { type FiguresWithMargin, fromCents, type SalesFigures } from '@pos/core';

/** Cents, but for a count of invoices and a quantity in hundredths. `costed` is the subtotal whose cost is known. */
export const NO_SALES = { count: 0, qty: 0, subtotal: 0, tax: 0, tip: 0, returned: 0, cost: 0, costed: 0 };
export type Tally = typeof NO_SALES;
export type Tallies = Map<string, Tally>;

const PARTS = Object.keys(NO_SALES) as (keyof Tally)[];

export function sumTallies(tallies: Iterable<Partial<Tally>>): Tally {
  const sum = { ...NO_SALES };
  for (const tally of tallies) for (const part of PARTS) sum[part] += tally[part] ?? 0;
  return sum;
}

export const totalOf = ({ subtotal, tax, tip }: Tally): number => subtotal + tax + tip;
export const marginOf = ({ costed, cost }: Tally): number => costed - cost;

export const toFigures = (tally: Tally): SalesFigures => ({
  count: tally.count,
  subtotal: fromCents(tally.subtotal),
  taxTotal: fromCents(tally.tax),
  tip: fromCents(tally.tip),
  total: fromCents(totalOf(tally)),
});

export const toFiguresWithMargin = (tally: Tally): FiguresWithMargin => ({
  ...toFigures(tally),
  returned: fromCents(tally.returned),
  cost: fromCents(tally.cost),
  uncosted: fromCents(tally.subtotal - tally.costed),
  margin: fromCents(marginOf(tally)),
});
