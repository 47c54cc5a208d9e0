import {
  can,
  DOCUMENT_TYPES,
  isBilling,
  type ParsedInputOf,
  parseDocumentNumber,
  type queries,
  searchTerms,
} from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { matchesSearch, PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import { type Actor, demand } from '../../requests/actor';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { toSummary } from './records';

type Filters = ParsedInputOf<typeof queries.listDocuments>;

const WHOLE_NCF = /^(e\d{12}|b\d{10})$/;
/** A position is a version of the business, so a span of them holds about as many documents at most. */
const POSITIONS_PER_SLICE = 5000;

function readPage(tx: Tx, actor: Actor, input: Filters, within: RawBuilder<boolean>): Promise<Row<'documents'>[]> {
  const { search, type, status, fiscalStatus, shiftId, customerId, sourceId, from, to } = input;
  let query = tx.selectFrom('documents').selectAll().where(matchesSearch(search));
  // A cashier who takes returns can open any invoice by its number, but not page through them.
  if (!can(actor.role, 'documents.browse')) query = query.where('seller_id', '=', actor.userId);
  // Written out, so that a prepared statement can use the partial indexes.
  if (type) query = query.where('type', '=', sql.lit(type));
  else query = query.where('type', '<>', 'expense');
  if (status) query = query.where('status', '=', sql.lit(status));
  if (fiscalStatus)
    query = query
      .where('fiscal_status', '=', sql.lit(fiscalStatus))
      .where('type', 'in', DOCUMENT_TYPES.filter(isBilling));
  if (shiftId) query = query.where('shift_id', '=', shiftId);
  if (customerId) query = query.where('party_id', '=', customerId);
  if (sourceId) {
    query = query.where(sql<boolean>`id in (
      select document_id from document_lines where source_document_id = ${sourceId}
      union select id from documents where type = 'debit_note' and sources -> 0 ->> 'id' = ${sourceId})`);
  }
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  return query.where(within).orderBy('position', 'desc').limit(PAGE_FETCH).execute();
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
async function searchInSlices(slice: Slice, actor: Actor, input: Filters, before: number): Promise<Row<'documents'>[]> {
  const rows: Row<'documents'>[] = [];
  let end: number | null = before;
  while (end !== null && rows.length < PAGE_FETCH) {
    const limit: number = end;
    end = await slice(async (tx) => {
      const next = await tx
        .selectFrom('documents')
        .select('position')
        .where('position', '<', limit)
        .orderBy('position', 'desc')
        .limit(1)
        .executeTakeFirst();
      if (!next) return null;
      const start = next.position - POSITIONS_PER_SLICE;
      rows.push(...(await readPage(tx, actor, input, sql`position between ${start} and ${next.position}`)));
      return start;
    });
  }
  return rows.slice(0, PAGE_FETCH);
}

const pageOf = (rows: Row<'documents'>[]) => toPage(rows, (row) => row.position, toSummary);

export const listDocuments: QueryHandler<'listDocuments'> = async (input, { tx, actor }) => {
  const { search, after, shiftId, customerId, sourceId } = input;
  if (!shiftId) demand(actor, 'documents.browse');
  const before = after ? readCursor(after, z.int()) : null;
  const terms = searchTerms(search ?? '');
  const named = await namedBy(tx, terms);
  if (terms.length > 0 && !(named || shiftId || customerId || sourceId)) {
    return async (slice) => pageOf(await searchInSlices(slice, actor, input, before ?? Number.MAX_SAFE_INTEGER));
  }
  return pageOf(
    await readPage(
      tx,
      actor,
      input,
      sql`${named ?? sql`true`} and ${before === null ? sql`true` : sql`position < ${before}`}`,
    ),
  );
};
