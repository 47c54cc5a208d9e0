import type { Day, Period } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Slice } from '../../requests/handlers';
import { PRODUCTION } from '../fiscal';
import { sumTallies, type Tallies, type Tally } from './tallies';

/**
 * Every sale counts once, on its own day and whatever its fiscal status: the money was taken. A replacement or a
 * reissue changes a document's e-CF and adds no document. Our own E41, E43 and E47, and the E34 that annuls one, are of
 * the type `expense`.
 */
export const IS_SALE = sql`type in ('invoice', 'credit_note', 'debit_note') and status = 'confirmed'
  and environment = ${sql.lit(PRODUCTION)}`;
export const SIGN = sql`case type when 'credit_note' then -1 else 1 end`;

/** How one report sums a slice. */
export interface Grouping {
  /** Documents in a slice: less work than a sale, which is the longest that a till then waits. */
  size: number;
  /** Reads `sales`, the slice's documents with their `sign`, and gives a `key` with parts of a tally. */
  groups: RawBuilder<unknown>;
}

/** One of the document's rows in another table. `offset 0` keeps it a look-up, however the tables were last analysed. */
export const partsIn = (table: 'document_lines' | 'payments' | 'sale_costs'): RawBuilder<unknown> =>
  sql`lateral (select * from ${sql.table(table)} where document_id = sales.id offset 0)`;

/** Whole documents, grouped by an expression. */
export const documentsBy = (key: RawBuilder<unknown>): Grouping => ({
  size: 150,
  groups: sql`
    select ${key} as key, count(*) filter (where type = 'invoice'), sum(sign * subtotal_cents) as subtotal,
      sum(sign * tax_cents) as tax, sum(sign * tip_cents) as tip, sum(total_cents) filter (where sign < 0) as returned,
      sum(sign * cost_cents) as cost, sum(sign * costed_cents) as costed
    from sales left join ${partsIn('sale_costs')} costs on true group by 1`,
});

type Place = [day: Day, position: number, id: string];
interface Step {
  /** Null once the period is exhausted. */
  last: Place | null;
  groups: (Partial<Tally> & { key: string })[] | null;
}

const stepAfter = ([day, position, id]: Place, to: Day, { size, groups }: Grouping): RawBuilder<Step> => sql`
  with page as materialized (
    select day, position, id, type, status, environment, party_id, buyer_tax_id, buyer_name, seller_id, sources,
      modifies, subtotal_cents, tax_cents, tip_cents, total_cents
    from documents where (day, position, id) > (${day}::date, ${position}::bigint, ${id}::uuid) and day <= ${to}
    order by day, position, id limit ${sql.lit(size)}
  ), sales as (select *, ${SIGN} as sign from page where ${IS_SALE})
  select (select json_build_array(day, position, id) from page order by day, position, id offset ${sql.lit(size - 1)}) as last,
    (select json_agg(grouped) from (${groups}) grouped) as groups`;

/** Sums a period's sales, a bounded slice at a time. Its cost follows the period's documents, not the shop's. */
export async function walkSales(slice: Slice, { from, to }: Period, grouping: Grouping): Promise<Tallies> {
  const tallies: Tallies = new Map();
  let place: Place | null = [from, Number.MIN_SAFE_INTEGER, '00000000-0000-0000-0000-000000000000'];
  while (place) {
    const statement: RawBuilder<Step> = stepAfter(place, to, grouping);
    const [step] = (await slice((tx) => statement.execute(tx))).rows;
    for (const group of step?.groups ?? []) tallies.set(group.key, sumTallies([tallies.get(group.key) ?? {}, group]));
    place = step?.last ?? null;
  }
  return tallies;
}
