import { ageingOf, type BalanceFilter, type Cents, type Day, dayOf, type PartyKind } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import { afterName, matchesSearch, nameKeyOf, PAGE_LIMIT, toPage } from '../../db/paging';
import type { QueryHandler } from '../../requests/handlers';
import { toParty } from './entries';

interface Due {
  day: Day;
  dueOn: null;
  cents: Cents;
}

/** Open amounts summed by due day, with debts and credits apart. */
const dues = (condition: RawBuilder<unknown>): RawBuilder<Due[]> => sql`(
  select coalesce(json_agg(due), '[]') from (
    select coalesce(due_on, day) as day, null as "dueOn", sum(open_cents) as cents from account_entries
    where open_cents <> 0 and ${condition} group by 1, open_cents > 0
  ) due)`;

export const listBalances: QueryHandler<'listBalances'> = async (input, { tx, services }) => {
  const { partyKind, only, search, after } = input;
  const today = dayOf(services.now());
  const conditions: Record<BalanceFilter, RawBuilder<unknown>> = {
    open: sql`true`,
    overdue: sql`open_cents > 0 and coalesce(due_on, day) < ${today}`,
    credit: sql`open_cents < 0`,
  };
  const ofParty = sql`party_kind = parties.kind and party_id = parties.id`;
  let query = tx
    .selectFrom('parties')
    .selectAll()
    .select(dues(ofParty).as('dues'))
    .where('kind', '=', partyKind)
    .where(matchesSearch(search))
    .where(afterName(after));
  if (only !== 'open' || !search) {
    query = query.where(
      sql<boolean>`exists (select from account_entries where ${ofParty} and open_cents <> 0 and ${conditions[only]})`,
    );
  }
  const rows = await query.orderBy('search_key').orderBy('id').limit(PAGE_LIMIT).execute();
  return toPage(rows, nameKeyOf, (row) => ({ party: toParty(row), ageing: ageingOf(row.dues, today) }));
};

export const getBalanceTotals: QueryHandler<'getBalanceTotals'> = async (_input, { tx, services }) => {
  const today = dayOf(services.now());
  const of = (kind: PartyKind) => dues(sql`party_kind = ${kind} and party_id is not null`);
  const row = await tx
    .selectNoFrom([of('customer').as('customer'), of('supplier').as('supplier')])
    .executeTakeFirstOrThrow();
  return { customer: ageingOf(row.customer, today), supplier: ageingOf(row.supplier, today) };
};
