import {
  type EcfType,
  formatSpan,
  MAX_VOIDED_SPANS,
  type NumberSpan,
  Refused,
  spansOverlap,
  type Voiding,
} from '@pos/core';
import { signVoiding } from '@pos/dgii';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import { type CommandContext, type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { certificateBlock, issuerOf, loadSequences, PRODUCTION } from '../fiscal';

const voidings = (tx: Tx) =>
  tx
    .selectFrom('voidings')
    .select(['id', 'position', 'spans', 'status', 'messages', 'signed_at', 'author_name'])
    .select(sql<boolean>`exists (select from voidings later where later.repeats_id = voidings.id)`.as('repeated'));

const toVoiding = (row: Awaited<ReturnType<ReturnType<typeof voidings>['executeTakeFirstOrThrow']>>): Voiding => ({
  id: row.id,
  spans: row.spans,
  status: row.status,
  messages: row.messages,
  signedAt: row.signed_at.toISOString(),
  authorName: row.author_name,
  mayRepeat: !row.repeated && row.status !== 'pending' && row.status !== 'voided',
});

const loadVoiding = async (tx: Tx, id: string): Promise<Voiding> =>
  toVoiding(found(await voidings(tx).where('id', '=', id).executeTakeFirst()));

async function freedNumbers(tx: Tx, limit: number | null): Promise<NumberSpan[]> {
  const { rows } = await sql<{ ecfType: EcfType; from: number; to: number }>`
    select left(encf, 3) as "ecfType", substr(encf, 4)::bigint as "from", substr(encf, 4)::bigint as "to"
    from ecfs where left_free and environment = ${PRODUCTION}
    except select "ecfType", "from", "to"
    from voidings, jsonb_to_recordset(spans) as span ("ecfType" text, "from" bigint, "to" bigint)
    order by 1, 2 limit ${limit}`.execute(tx);
  return rows;
}

async function fileVoiding(
  id: string,
  spans: NumberSpan[],
  repeatsId: string | null,
  { tx, actor, services, at }: CommandContext,
): Promise<Voiding> {
  const business = await loadBusiness(tx, actor.businessId);
  if (!business.authorized_at) throw new Refused({ code: 'voiding_unauthorized' });
  const block = certificateBlock(business, at);
  if (block) throw new Refused(block);
  const { rnc, signer } = await issuerOf(tx, services, business, PRODUCTION);
  await tx
    .insertInto('voidings')
    .values({
      id,
      environment: PRODUCTION,
      spans: JSON.stringify(spans),
      xml: await signVoiding(rnc, spans, at, signer),
      signed_at: at,
      author_name: actor.name,
      repeats_id: repeatsId,
      due_at: at,
    })
    .execute();
  return loadVoiding(tx, id);
}

const isUnusedEndOf = (range: Row<'sequences'>, { ecfType, from, to }: NumberSpan): boolean =>
  range.ecf_type === ecfType && range.end_number === to && from >= range.start_number && from > (range.last_used ?? 0);

/** The numbers leave their ranges here, before DGII hears of it, and never return, whatever it answers. */
export const voidNumbers: CommandHandler<'voidNumbers'> = {
  async handle({ id, spans }, context) {
    const { tx, actor } = context;
    // After a restore, numbers that look unused may be on a till's receipts.
    if ((await loadBusiness(tx, actor.businessId)).numbering_held) throw new Refused({ code: 'numbering_held' });
    const ranges = await loadSequences(tx, actor.businessId);
    const freed = await freedNumbers(tx, null);
    const taken = (await tx.selectFrom('voidings').select('spans').execute()).flatMap((voiding) => voiding.spans);
    for (const span of spans) {
      const range = ranges.find((candidate) => isUnusedEndOf(candidate, span));
      const isFreed = span.from === span.to && freed.some((number) => spansOverlap(number, span));
      const isRepeated = taken.some((other) => spansOverlap(other, span));
      if (isRepeated || !(range || isFreed)) throw new Refused({ code: 'not_voidable', numbers: formatSpan(span) });
      taken.push(span);
      if (!range) continue;
      const shortened = { end_number: span.from - 1, next_number: Math.min(range.next_number, span.from) };
      await tx.updateTable('sequences').set(shortened).where('id', '=', range.id).execute();
    }
    return fileVoiding(id, spans, null, context);
  },
};

export const repeatVoiding: CommandHandler<'repeatVoiding'> = {
  async handle({ id, voidingId }, context) {
    const { spans, mayRepeat } = await loadVoiding(context.tx, voidingId);
    if (!mayRepeat) throw new Refused({ code: 'voiding_settled' });
    return fileVoiding(id, spans, voidingId, context);
  },
};

export const listVoidings: QueryHandler<'listVoidings'> = async ({ after }, { tx }) => {
  const query = after ? voidings(tx).where('position', '<', readCursor(after, z.int())) : voidings(tx);
  return toPage(await query.orderBy('position', 'desc').limit(PAGE_FETCH).execute(), (row) => row.position, toVoiding);
};

export const listFreedNumbers: QueryHandler<'listFreedNumbers'> = async (_input, { tx }) => ({
  items: await freedNumbers(tx, MAX_VOIDED_SPANS),
});

export const voidingFileName = (id: string): string => `ANECF-${id}.xml`;

export const getVoidingXml: QueryHandler<'getVoidingXml'> = async ({ id }, { tx }) => {
  const { xml } = found(await tx.selectFrom('voidings').select('xml').where('id', '=', id).executeTakeFirst());
  return { name: voidingFileName(id), content: xml };
};
