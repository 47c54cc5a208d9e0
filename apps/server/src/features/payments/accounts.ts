import {
  type AccountEntry,
  type AccountMove,
  type Ageing,
  addDays,
  ageingOf,
  type Cents,
  type Day,
  dayOf,
  field,
  fieldRefusal,
  fromCents,
  type Issuer,
  issuerOf,
  MAX_OPEN_ITEMS,
  MAX_STATEMENT_LINES,
  Refused,
  type Statement,
  searchTerms,
  startOfMonth,
  sumOf,
  toCents,
} from '@pos/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import { found, type QueryContext, type QueryHandler } from '../../requests/handlers';
import { loadBusiness, toBusiness } from '../business';
import { ENTRY_COLUMNS, type EntryRow, findParty, openItemsOf, toEntry, toParty } from './entries';

const ageingOfEntries = (entries: readonly AccountEntry[], today: Day): Ageing =>
  ageingOf(
    entries.map(({ day, dueOn, open }) => ({ day, dueOn, cents: toCents(open) })),
    today,
  );

export const loadIssuer = async ({ tx, actor, services }: QueryContext): Promise<Issuer> =>
  issuerOf(toBusiness(await loadBusiness(tx, actor.businessId), services));

export const getAccount: QueryHandler<'getAccount'> = async ({ id }, { tx, services }) => {
  const party = found(await findParty(tx, id));
  const { charges, credits } = await openItemsOf(tx, party);
  return {
    party: toParty(party),
    ageing: ageingOfEntries([...charges, ...credits], dayOf(services.now())),
    charges: charges.slice(0, MAX_OPEN_ITEMS),
    chargeCount: charges.length,
    credits: credits.slice(0, MAX_OPEN_ITEMS).map(({ taxes, toWithhold, ...entry }) => entry),
  };
};

type MoveRow = EntryRow & { later_cents: number };

/** Newest first, each with the sum of those after it, so that a page costs only as much as lies above it. */
const movesOf = (partyId: string) => sql`(
  select *, (sum(amount_cents) over newer - amount_cents)::bigint as later_cents from account_entries
  where party_id = ${partyId} window newer as (order by day desc, position desc rows unbounded preceding)
  order by day desc, position desc)`;

const toMove = (row: MoveRow, balance: Cents): AccountMove => ({
  ...toEntry(row),
  balanceAfter: fromCents(balance - row.later_cents),
});

export const listAccountMoves: QueryHandler<'listAccountMoves'> = async ({ id, search, after }, { tx }) => {
  const party = found(await findParty(tx, id));
  const cursor = after && readCursor(after, z.tuple([field.day, z.int()]));
  const { rows } = await sql<MoveRow>`
    select ${ENTRY_COLUMNS} from ${movesOf(id)} e
    where ${cursor ? sql`(day, position) < (${cursor[0]}, ${cursor[1]})` : sql`true`}
      and not exists (select from unnest(${searchTerms(search ?? '')}::text[]) term where strpos(lower(label), term) = 0)
    order by day desc, position desc limit ${PAGE_FETCH}`.execute(tx);
  return toPage(
    rows,
    (row) => [row.day, row.position],
    (row) => toMove(row, party.balance_cents),
  );
};

const previousMonthStart = (day: Day): Day => startOfMonth(addDays(startOfMonth(day), -1));

export async function getStatement(input: { id: string; from: Day | null }, context: QueryContext): Promise<Statement> {
  const { tx, services } = context;
  const party = found(await findParty(tx, input.id));
  const today = dayOf(services.now());
  const from = input.from ?? previousMonthStart(previousMonthStart(today));
  if (from > today) throw new Refused(fieldRefusal('from', 'after_today'));
  const { rows } = await sql<MoveRow>`
    select ${ENTRY_COLUMNS} from ${movesOf(party.id)} e where day >= ${from}
    order by day desc, position desc limit ${MAX_STATEMENT_LINES + 1}`.execute(tx);
  if (rows.length > MAX_STATEMENT_LINES) throw new Refused(fieldRefusal('from', 'too_many_moves'));
  const { charges, credits } = await openItemsOf(tx, party);
  return {
    issuer: await loadIssuer(context),
    party: toParty(party),
    ageing: ageingOfEntries([...charges, ...credits], today),
    from,
    to: today,
    balanceBefore: fromCents(party.balance_cents - sumOf(rows, (row) => row.amount_cents)),
    moves: rows.reverse().map((row) => toMove(row, party.balance_cents)),
    charges: charges.map(({ taxes, toWithhold, ...entry }) => entry),
  };
}

export const listSettlements: QueryHandler<'listSettlements'> = async ({ id }, { tx }) => {
  const { rows } = await sql<EntryRow & { part: number }>`
    select ${ENTRY_COLUMNS}, part from (
      select case charge_id when ${id} then credit_id else charge_id end as other_id, sum(cents)::bigint as part
      from settlements where charge_id = ${id} or credit_id = ${id} group by other_id having sum(cents) > 0
    ) settled join account_entries e on e.id = other_id
    order by e.day, e.position`.execute(tx);
  return { items: rows.map((row) => ({ ...toEntry(row), part: fromCents(row.part) })) };
};
