import { can, field, type ParsedInputOf, parseDocumentNumber, type queries, searchTerms } from '@pos/core';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { matchesSearch, PAGE_FETCH, PAGE_LIMIT, planByValues, readCursor, toPage } from '../../db/paging';
import type { Row, Tables } from '../../db/tables';
import { type Actor, demand } from '../../requests/actor';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { rareMatches } from '../search';
import { toSummary } from './records';

type Filters = ParsedInputOf<typeof queries.listDocuments>;

const WHOLE_NCF = /^(e\d{12}|b\d{10})$/;
const DOCUMENTS_PER_SLICE = 1500;
/** In the words of the index `documents_not_fiscal`. */
const IS_BILLING = sql<boolean>`type not in ('quote', 'order', 'delivery')`;

const place = z.object({ day: field.day, position: z.int() });
type Place = z.output<typeof place>;

/** A period is listed by day, so that its index leads straight to it however long ago it was. */
const isDated = ({ from, to }: Filters): boolean => Boolean(from || to);

const compared = (input: Filters, operator: '<' | '>=', { day, position }: Place): RawBuilder<boolean> =>
  isDated(input)
    ? sql`(day, position) ${sql.raw(operator)} (${day}, ${position})`
    : sql`position ${sql.raw(operator)} ${position}`;

const isBefore = (input: Filters, end: Place | undefined): RawBuilder<boolean> =>
  end ? compared(input, '<', end) : sql`true`;

function newestFirst(tx: Tx, { role, userId }: Actor, input: Filters): SelectQueryBuilder<Tables, 'documents', object> {
  let query = tx.selectFrom('documents');
  // A cashier who takes returns can open any invoice by its number, but not page through them.
  if (!can(role, 'documents.readAll')) query = query.where('seller_id', '=', userId);
  if (input.from) query = query.where('day', '>=', input.from);
  if (input.to) query = query.where('day', '<=', input.to);
  return (isDated(input) ? query.orderBy('day', 'desc') : query).orderBy('position', 'desc');
}

function readPage(tx: Tx, actor: Actor, input: Filters, within: RawBuilder<boolean>): Promise<Row<'documents'>[]> {
  const { search, type, status, fiscalStatus, shiftId, customerId, sourceId } = input;
  let query = newestFirst(tx, actor, input).selectAll().where(matchesSearch(search));
  // Written out, so that a prepared statement can use the partial indexes.
  if (type) query = query.where('type', '=', sql.lit(type));
  else query = query.where('type', '<>', 'expense');
  if (status) query = query.where('status', '=', sql.lit(status));
  if (fiscalStatus) query = query.where('fiscal_status', '=', sql.lit(fiscalStatus)).where(IS_BILLING);
  if (shiftId) query = query.where('shift_id', '=', shiftId);
  if (customerId) query = query.where('party_id', '=', customerId);
  if (sourceId) {
    query = query.where(sql<boolean>`id in (
      select document_id from document_lines where source_document_id = ${sourceId}
      union select id from documents where type = 'debit_note' and sources -> 0 ->> 'id' = ${sourceId})`);
  }
  return query.where(within).limit(PAGE_LIMIT).execute();
}

/** A whole number or NCF in the search leaves only a few documents to look in, which an index gives. */
async function namedBy(tx: Tx, terms: string[]): Promise<RawBuilder<boolean> | null> {
  for (const term of terms) {
    const own = parseDocumentNumber(term);
    if (own) return sql`type = ${own.type} and number = ${own.number}`;
    if (!WHOLE_NCF.test(term)) continue;
    const { rows } = await sql<{ id: string }>`select documents_naming(${term.toUpperCase()}) as id`.execute(tx);
    return sql`id = any(${rows.map(({ id }) => id)}::uuid[])`;
  }
  return null;
}

/** Any other search may have to read the whole history, so it goes back a slice at a time until its page is full. */
async function searchInSlices(
  slice: Slice,
  actor: Actor,
  input: Filters,
  start: Place | undefined,
): Promise<Row<'documents'>[]> {
  const rows: Row<'documents'>[] = [];
  let end = start;
  do {
    const rest = isBefore(input, end);
    end = await slice(async (tx) => {
      const last = await newestFirst(tx, actor, input)
        .select(['day', 'position'])
        .where(rest)
        .offset(sql.lit(DOCUMENTS_PER_SLICE))
        .limit(sql.lit(1))
        .executeTakeFirst();
      rows.push(...(await readPage(tx, actor, input, last ? sql`${rest} and ${compared(input, '>=', last)}` : rest)));
      return last;
    });
  } while (end && rows.length < PAGE_FETCH);
  return rows.slice(0, PAGE_FETCH);
}

const pageOf = (rows: Row<'documents'>[]) => toPage(rows, ({ day, position }): Place => ({ day, position }), toSummary);

export const listDocuments: QueryHandler<'listDocuments'> = async (input, context) => {
  const { tx, actor } = context;
  const { search, after, shiftId, customerId, sourceId } = input;
  if (!shiftId) demand(actor, 'documents.browse');
  if (!shiftId && !can(actor.role, 'documents.readAll')) await planByValues(tx);
  const start = after ? readCursor(after, place) : undefined;
  const terms = searchTerms(search ?? '');
  const isNarrow = terms.length === 0 || shiftId || customerId || sourceId;
  const among = (await namedBy(tx, terms)) ?? (isNarrow ? sql`true` : await rareMatches(context, 'documents', search));
  if (!among) return async (slice) => pageOf(await searchInSlices(slice, actor, input, start));
  return pageOf(await readPage(tx, actor, input, sql`${among} and ${isBefore(input, start)}`));
};
