import { type Document, documentSummary, type ReviewFlag } from '@pos/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';
import { concernsBuyer, toSummary } from '../documents';
import { findLanded } from './landed';

export function documentsOf(tx: Tx, flags: Row<'review_flags'>[]): Promise<Row<'documents'>[]> {
  const ids = flags.map((flag) => flag.command_id);
  return tx.selectFrom('documents').selectAll().where(sql<boolean>`id = any(${ids}::uuid[])`).execute();
}

export const needsBuyer = (
  flag: Row<'review_flags'>,
  document: Row<'documents'> | undefined,
): document is Row<'documents'> =>
  !flag.resolved_at &&
  !flag.parked &&
  document?.fiscal_status === 'queued' &&
  !document.encf &&
  flag.problems.some(concernsBuyer);

function toFlag(
  row: Row<'review_flags'>,
  document: Row<'documents'> | undefined,
  landed: Document | undefined,
): ReviewFlag {
  const { resolved_at: at, resolved_by_name: byName, note } = row;
  return {
    id: row.id,
    commandName: row.command_name,
    authorName: row.author_name,
    completedAt: row.completed_at.toISOString(),
    problems: row.problems,
    parked: row.parked,
    input: row.input,
    document: landed ? documentSummary.parse(landed) : document ? toSummary(document) : null,
    landed: landed !== undefined,
    needsBuyer: needsBuyer(row, document),
    resolution: at && byName ? { at: at.toISOString(), byName, note } : null,
  };
}

export const listReviewFlags: QueryHandler<'listReviewFlags'> = async ({ status, after }, context) => {
  const { tx } = context;
  const flags = tx.selectFrom('review_flags');
  const rows = await flags
    .selectAll()
    .where('resolved_at', status === 'open' ? 'is' : 'is not', null)
    .where('position', '<', after ? readCursor(after, z.int()) : Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(PAGE_FETCH)
    .execute();
  const documents = await documentsOf(tx, rows);
  const landed = new Map<string, Document | undefined>();
  for (const row of rows) landed.set(row.id, await findLanded(context, row));
  const open = await flags
    .select(sql<number>`count(*)`.as('count'))
    .where('resolved_at', 'is', null)
    .executeTakeFirstOrThrow();
  const page = toPage(
    rows,
    (row) => row.position,
    (row) =>
      toFlag(
        row,
        documents.find(({ id }) => id === row.command_id),
        landed.get(row.id),
      ),
  );
  return { ...page, openCount: open.count };
};
