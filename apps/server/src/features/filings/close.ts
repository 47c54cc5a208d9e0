import { dayOf, type MonthFigures, type MonthFile, monthBefore, monthRange, Refused } from '@pos/core';
import { lines608 } from '@pos/dgii';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { type CommandHandler, found } from '../../requests/handlers';
import { closingInForce, toClosing } from './closings';
import { linesFor, packLines } from './lines';
import { unreportedIds } from './loose-ends';
import { readMonth, taxIdOf } from './month';
import { voidedPapersOf } from './voided-papers';

interface Reading {
  version: number;
  unreported: string[];
  figures: MonthFigures;
  files: { file: MonthFile; lines: string }[];
}

async function refuseClosed(tx: Tx, month: string): Promise<void> {
  if (await closingInForce(tx, month)) throw new Refused({ code: 'month_closed', month });
}

/** The month is read in slices, so an edit may have come between. A sale that did only flags the month. */
async function refuseEditsSince(tx: Tx, month: string, version: number): Promise<void> {
  const { to } = monthRange(month);
  const { rows } = await sql`
    select from purchases where version > ${version} and (day <= ${to} or revision > 1)
    union all select from party_payments where version > ${version} and (day <= ${to} or kind = 'reversal')
    union all select from voided_papers where version > ${version} and day <= ${to}
    union all select from month_credits where version > ${version} and month = ${month}
    union all select from month_closings where version > ${version} and month = ${monthBefore(month)}
    limit 1`.execute(tx);
  if (rows.length > 0) throw new Refused({ code: 'month_changed' });
}

export const closeMonth: CommandHandler<'closeMonth', Reading> = {
  async prepare({ month }, { services, slice }) {
    const period = monthRange(month);
    if (period.to >= dayOf(services.now())) throw new Refused({ code: 'month_not_over' });
    const { taxId, voided, ...start } = await slice(async (tx) => {
      await refuseClosed(tx, month);
      const { version } = await tx.selectFrom('business_counters').select('version').executeTakeFirstOrThrow();
      const unreported = await unreportedIds(tx, period);
      return { version, unreported, taxId: await taxIdOf(tx), voided: await voidedPapersOf(tx, month) };
    });
    const gathered = (['606', '607', '607-summary'] as const).map((file) => ({ file, ...linesFor(file, taxId) }));
    const figures = await readMonth(slice, month, (record) => {
      for (const { add } of gathered) add(record);
    });
    const files: Reading['files'] = [{ file: '608', lines: await packLines(voided.flatMap(lines608)) }];
    for (const { file, all } of gathered) files.push({ file, lines: await packLines(all()) });
    return { ...start, figures, files };
  },

  async handle({ id, month }, { tx, actor, at }, { version, unreported, figures, files }) {
    await refuseClosed(tx, month);
    await refuseEditsSince(tx, month, version);
    const closing = { id, closed_at: at, closed_by: actor.name, reopened: null };
    await tx
      .insertInto('month_closings')
      .values({ ...closing, month, figures, read_version: version, unreported_ids: unreported })
      .execute();
    await tx
      .insertInto('month_files')
      .values(files.map((file) => ({ closing_id: id, ...file })))
      .execute();
    return toClosing(closing);
  },
};

export const reopenMonth: CommandHandler<'reopenMonth'> = {
  async handle({ id, reason }, { tx, actor, at }) {
    const closing = found(await tx.selectFrom('month_closings').selectAll().where('id', '=', id).executeTakeFirst());
    if (closing.reopened) throw new Refused({ code: 'month_not_closed' });
    const reopened = { at: at.toISOString(), by: actor.name, reason };
    await tx.updateTable('month_closings').set({ reopened }).where('id', '=', id).execute();
    return toClosing({ ...closing, reopened });
  },
};
