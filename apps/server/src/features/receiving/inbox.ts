import {
  type InboxItem,
  type InboxObstacle,
  type InboxSummary,
  type InboxTray,
  NCF_RULES,
  ncfTypeOf,
  type ReceivedEcf,
  toCents,
} from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import { found, type QueryHandler } from '../../requests/handlers';
import { matchesInHistory } from '../search';
import { toExchange } from './exchanges';
import { propose } from './matching';

const purchaseNumbered = (ncf: RawBuilder<unknown>) => sql<string | null>`(
  select p.id from purchases p
  where p.business_id = inbox.business_id and p.supplier_tax_id = inbox.issuer_tax_id and p.ncf = ${ncf} and not p.voided
  limit 1)`;
const PURCHASE = sql<string | null>`case when standing = 'valid' then ${purchaseNumbered(sql`inbox.encf`)} end`;
/** An E32 stays valid with DGII once an E31 is given for it, so both may arrive for one purchase. */
const IS_REPLACED = sql<boolean>`inbox.encf like 'E32%' and exists (select from inbox later
  where later.issuer_tax_id = inbox.issuer_tax_id and later.encf like 'E31%' and later.standing = 'valid'
    and later.decision is distinct from 'refused' and later.content -> 'reference' ->> 'ncf' = inbox.encf)`;
const IS_DONE = sql<boolean>`(filed or ${PURCHASE} is not null)`;
const TRAY = sql<InboxTray>`case
  when ${IS_DONE} then 'done'
  when standing in ('pending', 'valid') then 'waiting' else 'unconfirmed' end`;

const selectInbox = (tx: Tx) =>
  tx
    .selectFrom('inbox')
    .select(['id', 'position', 'standing', 'decision', 'received_at', PURCHASE.as('purchase_id'), TRAY.as('tray')]);

type Listed = Pick<Row<'inbox'>, 'id' | 'standing' | 'decision' | 'received_at'> & {
  content: Omit<ReceivedEcf, 'lines'>;
  purchase_id: string | null;
  tray: InboxTray;
};

function toSummary({ id, standing, decision, tray, content, ...row }: Listed): InboxSummary {
  const { ecfType, encf, issuerTaxId, issuerName, issuedOn, total } = content;
  const about = { ecfType, encf, issuerTaxId, issuerName, issuedOn, total };
  return {
    id,
    ...about,
    standing,
    decision,
    tray,
    purchaseId: row.purchase_id,
    receivedAt: row.received_at.toISOString(),
  };
}

function obstacleOf(row: Listed & { original_id: string | null; is_replaced: boolean }): InboxObstacle | null {
  const { content, standing, decision } = row;
  const hasOriginal = row.original_id !== null;
  if (standing !== 'valid') return 'unconfirmed';
  if (decision === 'refused') return 'refused';
  if (row.is_replaced) return 'replaced';
  const type = ncfTypeOf(content.encf);
  if (!type || NCF_RULES[type].selfIssued || toCents(content.total) === 0) return 'not_a_purchase';
  if (NCF_RULES[type].role === 'invoice') return hasOriginal ? 'replaces_recorded' : null;
  return hasOriginal ? null : 'original_missing';
}

export async function loadItem(tx: Tx, id: string): Promise<InboxItem> {
  const row = found(
    await selectInbox(tx)
      .select([
        'content',
        'security_code',
        'signer_name',
        'refusal_reason',
        IS_REPLACED.as('is_replaced'),
        purchaseNumbered(sql`inbox.content -> 'reference' ->> 'ncf'`).as('original_id'),
        sql<string | null>`(select id from parties where kind = 'supplier' and tax_id = issuer_tax_id)`.as(
          'supplier_id',
        ),
        sql<boolean>`exists (select from inbox other where other.issuer_tax_id = inbox.issuer_tax_id
          and other.encf = inbox.encf and other.id <> inbox.id and other.standing = 'valid')`.as('has_rival'),
      ])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const exchanges = await tx.selectFrom('exchanges').selectAll().where('inbox_id', '=', id).orderBy('kind').execute();
  return {
    ...toSummary(row),
    ecf: row.content,
    securityCode: row.security_code,
    signerName: row.signer_name,
    refusalReason: row.refusal_reason,
    hasRival: row.has_rival,
    supplierId: row.supplier_id,
    originalId: row.original_id,
    obstacle: obstacleOf(row),
    proposal: await propose(tx, row.content, row.supplier_id),
    exchanges: exchanges.map(toExchange),
  };
}

export const getReceived: QueryHandler<'getReceived'> = ({ id }, { tx }) => loadItem(tx, id);

export const listInbox: QueryHandler<'listInbox'> = async ({ search, after, tray }, context) => {
  let query = selectInbox(context.tx)
    .select(sql<Listed['content']>`content - 'lines'`.as('content'))
    .where(await matchesInHistory(context, 'inbox', search))
    .where(tray === 'done' ? IS_DONE : sql<boolean>`not filed and ${TRAY} = ${tray}`);
  if (after) query = query.where('position', '<', readCursor(after, z.int()));
  const rows = await query.orderBy('position', 'desc').limit(PAGE_LIMIT).execute();
  return toPage(rows, ({ position }) => position, toSummary);
};

export const countInbox: QueryHandler<'countInbox'> = async (_input, { tx }) => {
  const { rows } = await sql<{ tray: InboxTray; count: number }>`
    select ${TRAY} as tray, count(*) from inbox where not filed group by 1`.execute(tx);
  const countOf = (tray: InboxTray): number => rows.find((row) => row.tray === tray)?.count ?? 0;
  return { waiting: countOf('waiting'), unconfirmed: countOf('unconfirmed') };
};

export const getReceivedXml: QueryHandler<'getReceivedXml'> = async ({ id }, { tx }) => {
  const query = tx.selectFrom('inbox').select(['issuer_tax_id', 'encf', 'xml']).where('id', '=', id);
  const row = found(await query.executeTakeFirst());
  return { name: `${row.issuer_tax_id}${row.encf}.xml`, content: row.xml };
};
