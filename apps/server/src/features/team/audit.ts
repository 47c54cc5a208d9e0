import type { AuditEvent } from '@pos/core';
import { z } from 'zod';
import { PAGE_LIMIT, planByValues, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';
import { matchesInHistory } from '../search';

const toEvent = (row: Row<'audit_events'>): AuditEvent => ({
  id: row.id,
  at: row.at.toISOString(),
  authorName: row.author_name,
  topic: row.topic,
  action: row.action,
  subject: row.subject,
  detail: row.detail,
  before: row.before,
  after: row.after,
  via: row.via,
});

export const listAuditEvents: QueryHandler<'listAuditEvents'> = async ({ topic, authorId, search, after }, context) => {
  let query = context.tx
    .selectFrom('audit_events')
    .selectAll()
    .where(await matchesInHistory(context, 'audit_events', search));
  if (topic || authorId) await planByValues(context.tx);
  if (topic) query = query.where('topic', '=', topic);
  if (authorId) query = query.where('author_id', '=', authorId);
  if (after) query = query.where('id', '<', readCursor(after, z.int()));
  return toPage(await query.orderBy('id', 'desc').limit(PAGE_LIMIT).execute(), ({ id }) => id, toEvent);
};
