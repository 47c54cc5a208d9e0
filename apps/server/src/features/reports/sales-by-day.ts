import { addDays, type Cents, type Day, daysBetween, fromCents, type SalesReport, sumOf } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { QueryHandler } from '../../requests/handlers';
import { PRODUCTION } from '../fiscal';

const DAYS_PER_SLICE = 31;

interface DayRow {
  day: Day;
  count: number;
  subtotal: Cents;
  tax: Cents;
  tip: Cents;
}

async function salesBetween(tx: Tx, from: Day, to: Day): Promise<DayRow[]> {
  const { rows } = await sql<DayRow>`
    select day, count(*) filter (where type = 'invoice'), sum(sign * subtotal_cents)::bigint as subtotal,
      sum(sign * tax_cents)::bigint as tax, sum(sign * tip_cents)::bigint as tip
    from documents, lateral (select case type when 'credit_note' then -1 else 1 end as sign) as signed
    where day between ${from} and ${to} and type in ('invoice', 'credit_note', 'debit_note') and status = 'confirmed'
      and environment = ${PRODUCTION}
    group by day order by day`.execute(tx);
  return rows;
}

function figuresOf(rows: DayRow[]): SalesReport['totals'] {
  const subtotal = sumOf(rows, (row) => row.subtotal);
  const tax = sumOf(rows, (row) => row.tax);
  const tip = sumOf(rows, (row) => row.tip);
  return {
    count: sumOf(rows, (row) => row.count),
    subtotal: fromCents(subtotal),
    taxTotal: fromCents(tax),
    tip: fromCents(tip),
    total: fromCents(subtotal + tax + tip),
  };
}

/** Net of the returns made in the period. Every sale counts, whatever its fiscal status: the money was taken. */
export const getSalesReport: QueryHandler<'getSalesReport'> =
  async ({ from, to }) =>
  async (slice) => {
    const rows: DayRow[] = [];
    for (let start = from; start <= to; start = addDays(start, DAYS_PER_SLICE)) {
      const end = addDays(start, Math.min(DAYS_PER_SLICE - 1, daysBetween(start, to)));
      rows.push(...(await slice((tx) => salesBetween(tx, start, end))));
    }
    return { from, to, days: rows.map((row) => ({ day: row.day, ...figuresOf([row]) })), totals: figuresOf(rows) };
  };
