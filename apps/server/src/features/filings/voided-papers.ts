import { dayOf, fieldRefusal, monthRange, Refused, type VoidedPaper } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { refuseClosedMonths } from '../closed-months';

export function voidedPapersOf(tx: Tx, month: string): Promise<VoidedPaper[]> {
  const { from, to } = monthRange(month);
  return tx
    .selectFrom('voided_papers')
    .select(['id', 'ncf', 'last_ncf as lastNcf', 'day', 'reason', 'author_name as authorName'])
    .where(sql<boolean>`day between ${from} and ${to} and withdrawn_by is null`)
    .orderBy('day')
    .orderBy('ncf')
    .execute();
}

export const listVoidedPapers: QueryHandler<'listVoidedPapers'> = async ({ month }, { tx }) => ({
  items: await voidedPapersOf(tx, month),
});

async function refuseTaken(tx: Tx, first: string, last: string): Promise<void> {
  const { rows } = await sql<{ is_voided: boolean; is_used: boolean }>`
    select exists (select from voided_papers where withdrawn_by is null and ncf <= ${last} and last_ncf >= ${first}) as is_voided,
      exists (select from documents where paper_ncf between ${first} and ${last})
      or exists (select from purchases where self_issued and not voided and modifies_id is null
                   and ncf between ${first} and ${last}) as is_used`.execute(tx);
  if (rows[0]?.is_voided) throw new Refused(fieldRefusal('ncf', 'voided_already'));
  if (rows[0]?.is_used) throw new Refused(fieldRefusal('ncf', 'voided_in_use'));
}

export const voidPaperNumbers: CommandHandler<'voidPaperNumbers'> = {
  async handle({ id, ncf, day, reason, ...input }, context) {
    const { tx, actor, at } = context;
    const lastNcf = input.lastNcf ?? ncf;
    if (day > dayOf(at)) throw new Refused(fieldRefusal('day', 'after_today'));
    await refuseClosedMonths(context, [day]);
    await refuseTaken(tx, ncf, lastNcf);
    await tx
      .insertInto('voided_papers')
      .values({ id, ncf, last_ncf: lastNcf, day, reason, author_name: actor.name })
      .execute();
    return { id, ncf, lastNcf, day, reason, authorName: actor.name };
  },
};

export const withdrawVoidedPaper: CommandHandler<'withdrawVoidedPaper'> = {
  async handle({ id }, context) {
    const { day } = found(
      await context.tx
        .updateTable('voided_papers')
        .set({ withdrawn_by: context.actor.name })
        .where('id', '=', id)
        .where('withdrawn_by', 'is', null)
        .returning('day')
        .executeTakeFirst(),
    );
    await refuseClosedMonths(context, [day]);
    return {};
  },
};
