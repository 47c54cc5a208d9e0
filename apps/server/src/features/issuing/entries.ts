import { dayOf, type FiscalEntry, type FiscalRecord, Refused, type Standing } from '@pos/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import { type CommandHandler, found, type QueryContext, type QueryHandler } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { toSummary } from '../documents';
import { loadSequences, PRODUCTION, rangeHolding, toSequence } from '../fiscal';
import { IS_DROPPED } from '../purchases';
import { matchesInHistory } from '../search';

const WAITING: (Standing | null)[] = ['undelivered', 'queued', 'sent'];

const fiscalDocuments = (tx: Tx) =>
  tx
    .selectFrom('documents')
    .selectAll()
    .where('environment', '=', PRODUCTION)
    .where('fiscal_status', '<>', 'not_fiscal');

const earlierEcfs = (tx: Tx, documentId: string) =>
  tx.selectFrom('ecfs').where('document_id', '=', documentId).where('ending', 'is not', null).orderBy('version');

/** Gives the function that makes each of these documents' entry. */
async function describe(tx: Tx, rows: Row<'documents'>[]): Promise<(row: Row<'documents'>) => FiscalEntry> {
  const unsent = rows.filter((row) => row.undelivered || row.fiscal_status === 'queued').map(({ id }) => id);
  const queue = sql<Row<'outbox'>>`select * from outbox where document_id = any(${unsent}::uuid[])`;
  const tasks = unsent.length === 0 ? [] : (await queue.execute(tx)).rows;
  return (row) => {
    const task = tasks.find(({ document_id }) => document_id === row.id);
    const invoiceId = task?.follows_id ?? null;
    return {
      ...toSummary(row),
      standing: row.undelivered ? 'undelivered' : (row.fiscal_status as Standing),
      messages: row.fiscal_messages,
      trackId: row.track_id,
      waitsFor: row.encf ? invoiceId && 'invoice' : 'number',
      invoiceId,
      nextTryAt: task?.task === 'deliver' ? task.due_at.toISOString() : null,
    } as FiscalEntry;
  };
}

export const listFiscalEntries: QueryHandler<'listFiscalEntries'> = async ({ standing, search, after }, context) => {
  const { tx } = context;
  let query = fiscalDocuments(tx).where(await matchesInHistory(context, 'documents', search));
  if (standing) {
    const isUndelivered = standing === 'undelivered';
    // Written out, so that a prepared statement can use the partial index.
    query = query.where('fiscal_status', '=', sql.lit(isUndelivered ? 'rejected' : standing));
    query = query.where('undelivered', '=', sql.lit(isUndelivered));
    if (standing === 'rejected') query = query.where(sql<boolean>`not ${IS_DROPPED}`);
  }
  const oldestFirst = WAITING.includes(standing);
  if (after) query = query.where('position', oldestFirst ? '>' : '<', readCursor(after, z.int()));
  const rows = await query
    .orderBy('position', oldestFirst ? 'asc' : 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows, (row) => row.position, await describe(tx, rows));
};

async function loadRecord(id: string, { tx, actor, services }: QueryContext): Promise<FiscalRecord> {
  const withFate = fiscalDocuments(tx).select(sql<boolean>`${IS_DROPPED}`.as('dropped'));
  const row = found(await withFate.where('id', '=', id).executeTakeFirst());
  const earlier = await earlierEcfs(tx, id).select(['encf', 'signed_at', 'verdict']).execute();
  const ranges = row.number_spent ? [] : (await loadSequences(tx, actor.businessId)).map(toSequence);
  const maySwitch = row.type === 'invoice' && !row.reference;
  return {
    ...(await describe(tx, [row]))(row),
    keepsNumber: rangeHolding(ranges, row.encf ?? '', dayOf(services.now())) !== undefined,
    dropped: row.dropped,
    otherType: maySwitch && row.ecf_type === 'E31' ? 'E32' : maySwitch && row.ecf_type === 'E32' ? 'E31' : null,
    earlier: earlier.map(({ encf, signed_at, verdict }, index) => ({
      turn: index + 1,
      encf,
      signedAt: signed_at.toISOString(),
      ...(verdict ?? { status: 'rejected', trackId: null, messages: [] }),
    })),
  };
}

export const getFiscalRecord: QueryHandler<'getFiscalRecord'> = ({ id }, context) => loadRecord(id, context);

export const getEarlierXml: QueryHandler<'getEarlierXml'> = async ({ id, turn }, { tx, actor }) => {
  const ecf = await earlierEcfs(tx, id)
    .select(['encf', 'xml'])
    .offset(turn - 1)
    .limit(1)
    .executeTakeFirst();
  const { encf, xml } = found(ecf);
  return { name: `${(await loadBusiness(tx, actor.businessId)).rnc}${encf}-${turn}.xml`, content: xml };
};

/** Only an undelivered one: a try on request counts as a failure, and the first eight must span an hour. */
export const resendDocument: CommandHandler<'resendDocument'> = {
  async handle({ id }, context) {
    const record = await loadRecord(id, context);
    if (record.standing !== 'undelivered') throw new Refused({ code: 'not_undelivered' });
    await context.tx.updateTable('outbox').set({ due_at: context.at }).where('document_id', '=', id).execute();
    return { ...record, nextTryAt: context.at.toISOString() };
  },
};
