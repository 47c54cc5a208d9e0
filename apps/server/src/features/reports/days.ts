import { type Day, daysOf, earlierPeriod, type Period } from '@pos/core';
import { sql } from 'kysely';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { sumTallies, type Tallies, type Tally, toFigures, toFiguresWithMargin } from './tallies';
import { documentsBy, IS_SALE, SIGN, walkSales } from './walk';

const BY_DAY = documentsBy(sql`day`);

function toReport<Figures>(
  { from, to }: Period,
  tallies: Tallies,
  figuresOf: (tally: Tally) => Figures,
): Period & { days: (Figures & { day: Day })[]; totals: Figures } {
  const days = [...tallies]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([day, tally]) => ({ day, ...figuresOf(tally) }));
  return { from, to, days, totals: figuresOf(sumTallies(tallies.values())) };
}

export const daysWithMargin = async (slice: Slice, period: Period) =>
  toReport(period, await walkSales(slice, period, BY_DAY), toFiguresWithMargin);

export const getSalesReport: QueryHandler<'getSalesReport'> = async (period) => async (slice) =>
  toReport(period, await walkSales(slice, period, BY_DAY), toFigures);

export const getSalesTrend: QueryHandler<'getSalesTrend'> = async (input) => async (slice) => ({
  ...(await daysWithMargin(slice, input)),
  previous: await daysWithMargin(slice, earlierPeriod(input, input.against)),
});

export const getOwnSales: QueryHandler<'getOwnSales'> = async (period) => async (slice) => {
  const tallies: Tallies = new Map();
  for (const day of daysOf(period)) {
    const { rows } = await slice((tx) =>
      sql<Partial<Tally>>`
        select count(*) filter (where type = 'invoice'), sum(${SIGN} * subtotal_cents)::bigint as subtotal,
          sum(${SIGN} * tax_cents)::bigint as tax, sum(${SIGN} * tip_cents)::bigint as tip
        from own_sales(${day}) where ${IS_SALE} having count(*) > 0`.execute(tx),
    );
    if (rows.length > 0) tallies.set(day, sumTallies(rows));
  }
  return toReport(period, tallies, toFigures);
};
