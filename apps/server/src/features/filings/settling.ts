import type { Day, Period, Settled, Withheld } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';

// A withholding that was reversed never took place: its month must be open for that, and the reversal corrects it.

export const standingWithholdings = ({ from, to }: Period): RawBuilder<unknown> => sql`
  party_payments pay join party_payment_parts part on part.payment_id = pay.id
  where pay.withholding_id is not null and pay.day between ${from} and ${to}
    and part.itbis_withheld_cents + part.isr_withheld_cents > 0
    and not exists (select from party_payments reversal where reversal.reverses_id = pay.id)`;

/** The ids of the documents that the period's payments withheld on. */
export const withheldOnIn = (period: Period): RawBuilder<string[]> =>
  sql`array(select part.entry_id from ${standingWithholdings(period)})`;

export const withheldOf = (id: RawBuilder<unknown>, period: Period): RawBuilder<Withheld | null> => sql`(
  select json_build_object('day', max(pay.day), 'itbis', sum(part.itbis_withheld_cents),
    'isr', sum(part.isr_withheld_cents), 'isrType', max(part.isr_type))
  from ${standingWithholdings(period)} and part.entry_id = ${id} having count(*) > 0)`;

/**
 * What had settled a debt by a day. A payment that is reversed after that day still stands on it, as a cheque that bounces
 * later would, unless the reversal is a correction: it undoes a withholding, it comes with a correction of the purchase,
 * or another payment has since been dated in its place.
 */
export const settledBy = (id: RawBuilder<unknown>, day: Day): RawBuilder<Settled[] | null> => sql`(
  select json_agg(json_build_object('by', coalesce(case credit.kind when 'payment' then pay.method
    when 'withholding' then 'withholding' end, 'credit'), 'cents', net.cents, 'day', net.day) order by net.position)
  from (
    select credit_id, sum(cents) as cents, max(s.day) filter (where cents > 0) as day, min(s.id) as position
    from settlements s where charge_id = ${id} and s.day <= ${day} group by credit_id having sum(cents) > 0
  ) as net
  join account_entries credit on credit.id = net.credit_id
  join account_entries charge on charge.id = ${id} and charge.party_id is not distinct from credit.party_id
  -- Row-level security bars an index for an expression, so the id is worked out apart.
  cross join lateral (select coalesce(
    (select whole.id from party_payments whole where whole.withholding_id = credit.id), credit.id) as id offset 0) as paid_by
  left join party_payments pay on pay.id = paid_by.id
  where credit.amount_cents < 0 and not exists (
    select from party_payments reversal where reversal.reverses_id = pay.id and (
      pay.withheld_cents > 0
      or exists (select from purchase_revisions r
                 where r.purchase_id = ${id} and r.version = reversal.version and r.action = 'corrected')
      or exists (select from settlements again where again.charge_id = ${id} and again.version >= reversal.version
                   and again.day <= ${day} and again.cents > 0))))`;
