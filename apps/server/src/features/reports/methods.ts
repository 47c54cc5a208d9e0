import { type Comparison, earlierPeriod, fromCents, PAYMENT_METHODS, type Period, type SalesByMethod } from '@pos/core';
import { sql } from 'kysely';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { NO_SALES, sumTallies, type Tallies, totalOf } from './tallies';
import { type Grouping, partsIn, walkSales } from './walk';

const modified = (part: 'debtLowered' | 'kept') => sql`((modifies ->> ${sql.lit(part)})::numeric * 100)::bigint`;

/**
 * A payment is not split into base and tax, so all of it stands as `subtotal`. Besides its refund, a credit note lowers
 * a debt or is kept as credit in favour. Collecting a debt is no sale.
 */
const BY_METHOD: Grouping = {
  size: 150,
  groups: sql`
    select key, sum(sign * cents) as subtotal, sum(cents) filter (where sign < 0) as returned from (
      select method as key, sign, tendered_cents - change_cents as cents from sales, ${partsIn('payments')} paid
      union all select 'credit', sign, ${modified('debtLowered')} from sales where type = 'credit_note'
      union all select 'storeCredit', sign, ${modified('kept')} from sales where type = 'credit_note'
    ) parts where cents <> 0 group by key`,
};

const sumOfAll = (tallies: Tallies): string => fromCents(totalOf(sumTallies(tallies.values())));

export async function salesByMethod(slice: Slice, input: Period & { against: Comparison }): Promise<SalesByMethod> {
  const earlier = earlierPeriod(input, input.against);
  const now = await walkSales(slice, input, BY_METHOD);
  const before = await walkSales(slice, earlier, BY_METHOD);
  const rows = PAYMENT_METHODS.filter((method) => now.has(method) || before.has(method)).map((method) => {
    const tally = now.get(method) ?? NO_SALES;
    return {
      method,
      charged: fromCents(totalOf(tally) + tally.returned),
      returned: fromCents(tally.returned),
      total: fromCents(totalOf(tally)),
      previousTotal: fromCents(totalOf(before.get(method) ?? NO_SALES)),
    };
  });
  return {
    from: input.from,
    to: input.to,
    rows,
    total: sumOfAll(now),
    previous: { ...earlier, total: sumOfAll(before) },
  };
}

export const getSalesByMethod: QueryHandler<'getSalesByMethod'> = async (input) => (slice) =>
  salesByMethod(slice, input);
