import { searchTerms } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import { matchesSearch } from '../../db/paging';
import { asOwner } from '../../requests/actor';
import type { QueryContext } from '../../requests/handlers';

/** The lists that grow for ever, each with an indexed order that puts its newest rows first. */
const NEWEST_FIRST = {
  documents: 'position desc',
  purchases: 'day desc, number desc',
  party_payments: 'position desc',
  stock_entries: 'version desc',
  inbox: 'position desc',
  audit_events: 'id desc',
};
type History = keyof typeof NEWEST_FIRST;

/** With this many matches among the latest rows, reading back in order fills a page sooner than the index would. */
const COMMON = { matches: 4, amongRows: 500 };
const MAX_RARE_MATCHES = 2000;

/** Enough runs of three to cover a word. Each costs a walk through the index, and the others would rule out little more. */
const runsOf = (word: string): string[] => [...(word.match(/.{3}/gu) ?? []), ...(word.match(/.{3}$/gu) ?? [])];

/**
 * A condition that names the few rows that hold the search, or null if they are many or its words too short to look up.
 * Row-level security bars the search index, so the owner finds the ids, and the request then reads those that it may.
 */
export async function rareMatches(
  { tx, actor }: QueryContext,
  history: History,
  search: string | null,
): Promise<RawBuilder<boolean> | null> {
  const runs = searchTerms(search ?? '').flatMap(runsOf);
  if (runs.length === 0) return null;
  const [table, ours] = [sql.table(history), sql`business_id = ${actor.businessId}`];
  const { rows } = await asOwner(tx, () =>
    sql<{ ids: string[] }>`
      with indexed as materialized (
        select business_id, id, search_key from ${table}
        where trigrams(business_id, search_key) @> (select trigrams(${actor.businessId}, ${runs.join(' ')}))
      ), latest as (
        select search_key from ${table} where ${ours}
        order by ${sql.raw(NEWEST_FIRST[history])} limit ${sql.lit(COMMON.amongRows)}
      )
      select to_json(array(
        select id from indexed where ${ours} and ${matchesSearch(search)} limit ${sql.lit(MAX_RARE_MATCHES + 1)})) as ids
      where not exists (select from latest where ${matchesSearch(search)} offset ${sql.lit(COMMON.matches - 1)})
    `.execute(tx),
  );
  const ids = rows[0]?.ids;
  return ids && ids.length <= MAX_RARE_MATCHES ? sql`id = any(${ids})` : null;
}

/** True for the rows of a long history that hold every word of the search. */
export async function matchesInHistory(
  context: QueryContext,
  history: History,
  search: string | null,
): Promise<RawBuilder<boolean>> {
  return (await rareMatches(context, history, search)) ?? matchesSearch(search);
}
