import {
  type Breakdown,
  type BreakdownRow,
  earlierPeriod,
  fromCents,
  fromHundredths,
  MAX_REPORT_ROWS,
  type ParsedInputOf,
  type queries,
  type SalesBreakdown,
  sumOf,
  TIP_KEY,
} from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { marginOf, NO_SALES, sumTallies, toFiguresWithMargin, totalOf } from './tallies';
import { documentsBy, type Grouping, partsIn, walkSales } from './walk';

const NAMES_PER_SLICE = 250;

/** A key is a record's id or, for what has no record, `=code=name`. */
const WRITTEN_KEY = /^=(\d*)=(.*)$/s;

const GROUPINGS: Record<Breakdown, Grouping> = {
  product: {
    size: 40,
    groups: sql`
      select key, count(distinct id) filter (where type = 'invoice'), sum(sign * qty) as qty,
        sum(sign * subtotal) as subtotal, sum(sign * tax) as tax, 0 as tip,
        sum(subtotal + tax) filter (where sign < 0) as returned, sum(sign * cost) as cost,
        sum(sign * subtotal) filter (where cost is not null) as costed
      from (
        select coalesce(product_id::text, '==' || description) collate "C" as key, sales.id, type, sign, qty_hundredths as qty,
          lines.subtotal_cents as subtotal, lines.tax_cents as tax, line_cents[lines.position + 1] as cost
        from sales left join ${partsIn('sale_costs')} costs on true, ${partsIn('document_lines')} lines
      ) sold group by key
      union all
      select ${sql.lit(TIP_KEY)}, count(*) filter (where type = 'invoice'), 0, 0, 0, sum(sign * tip_cents),
        sum(tip_cents) filter (where sign < 0), 0, 0
      from sales where tip_cents > 0 having count(*) > 0`,
  },
  // An RNC typed at the till counts for the customer who has it.
  customer: documentsBy(sql`case
    when party_id is not null then party_id::text
    when buyer_tax_id is not null then coalesce(
      (select id::text from parties where kind = 'customer' and tax_id = buyer_tax_id),
      '=' || buyer_tax_id || '=' || coalesce(buyer_name, ''))
    else '==' || coalesce(buyer_name, '') end`),
  // A note counts for whoever made the sale, not for whoever took the return.
  seller: documentsBy(sql`case type when 'invoice' then seller_id
    else (select seller_id from documents where id = (sales.sources -> 0 ->> 'id')::uuid) end`),
};

const totalsOnly = ({ size, groups }: Grouping): Grouping => ({
  size,
  groups: sql`select key, subtotal, tax, tip from (${groups}) whole`,
});

type Naming = Pick<BreakdownRow, 'name' | 'code' | 'unit'>;

/** As they are now called. */
const NAMES: Record<Breakdown, RawBuilder<unknown>> = {
  product: sql`select name, sku as code, unit from products where id = key`,
  customer: sql`select name, tax_id as code, null as unit from parties where id = key`,
  seller: sql`select colleague_name(key) as name, null as code, null as unit`,
};

async function namingsOf(slice: Slice, by: Breakdown, keys: string[]): Promise<Map<string, Naming>> {
  const ids = keys.filter((key) => key !== TIP_KEY && !WRITTEN_KEY.test(key));
  const namings = new Map<string, Naming>();
  for (let start = 0; start < ids.length; start += NAMES_PER_SLICE) {
    const { rows } = await slice((tx) =>
      sql<Naming & { key: string }>`
        select * from unnest(${ids.slice(start, start + NAMES_PER_SLICE)}::uuid[]) key, lateral (${NAMES[by]} offset 0) named
      `.execute(tx),
    );
    for (const { key, ...naming } of rows) namings.set(key, naming);
  }
  return namings;
}

function writtenNaming(key: string): Naming {
  const [, code, name] = WRITTEN_KEY.exec(key) ?? [];
  return { name: name || null, code: code || null, unit: null };
}

export async function breakDown(
  slice: Slice,
  input: ParsedInputOf<typeof queries.getSalesBreakdown>,
  limit: number,
): Promise<SalesBreakdown> {
  const { from, to, by, order, against } = input;
  const earlier = earlierPeriod(input, against);
  const now = await walkSales(slice, input, GROUPINGS[by]);
  const before = await walkSales(slice, earlier, totalsOnly(GROUPINGS[by]));
  const rank = order === 'margin' ? marginOf : totalOf;
  const all = [...new Set([...now.keys(), ...before.keys()])]
    .map((key) => ({ key, tally: now.get(key) ?? NO_SALES, previous: totalOf(before.get(key) ?? NO_SALES) }))
    .sort((a, b) => rank(b.tally) - rank(a.tally) || b.previous - a.previous || (a.key < b.key ? -1 : 1));
  const [shown, rest] = [all.slice(0, limit), all.slice(limit)];
  const namings = await namingsOf(
    slice,
    by,
    shown.map(({ key }) => key),
  );
  return {
    from,
    to,
    rows: shown.map(({ key, tally, previous }) => ({
      key,
      ...(namings.get(key) ?? writtenNaming(key)),
      qty: by === 'product' && key !== TIP_KEY ? fromHundredths(tally.qty) : null,
      ...toFiguresWithMargin(tally),
      previousTotal: fromCents(previous),
    })),
    rest: { rows: rest.length, total: fromCents(sumOf(rest, ({ tally }) => totalOf(tally))) },
    totals: toFiguresWithMargin(sumTallies(now.values())),
    previous: { ...earlier, total: fromCents(sumOf(all, ({ previous }) => previous)) },
  };
}

export const getSalesBreakdown: QueryHandler<'getSalesBreakdown'> = async (input) => (slice) =>
  breakDown(slice, input, MAX_REPORT_ROWS);
