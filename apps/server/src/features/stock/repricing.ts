import {
  fieldRefusal,
  fromHundredths,
  REPRICING_SLICE,
  Refused,
  type Repricing,
  type RepricingInput,
  repriced,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import type { CommandContext, CommandHandler, QueryHandler } from '../../requests/handlers';

const LISTED = 20;

const toRepricing = (row: Row<'repricings'>): Repricing => ({
  id: row.id,
  categoryId: row.category_id,
  direction: row.direction,
  percent: fromHundredths(row.percent_hundredths),
  step: row.step,
  rounding: row.rounding,
  authorName: row.author_name,
  startedAt: row.started_at.toISOString(),
  total: row.total,
  seen: row.seen,
  changed: row.changed,
  done: row.done,
});

async function startOrResume(input: RepricingInput, { tx, actor, at }: CommandContext): Promise<Row<'repricings'>> {
  const { id, categoryId, direction, percent, step, rounding } = input;
  const started = await tx.selectFrom('repricings').selectAll().where('id', '=', id).executeTakeFirst();
  if (started) {
    const first = toRepricing(started);
    const isSame = (Object.keys(input) as (keyof RepricingInput)[]).every((name) => first[name] === input[name]);
    if (!isSame) throw new Refused({ code: 'id_reused' });
    return started;
  }
  return tx
    .insertInto('repricings')
    .values({
      ...{ id, direction, step, rounding, category_id: categoryId, percent_hundredths: toHundredths(percent) },
      ...{ author_name: actor.name, started_at: at },
      total: sql`(select count(*) from products where category_id = ${categoryId})`,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(
      refuseViolations({
        repricings_category: fieldRefusal('categoryId', 'not_found'),
        repricings_unfinished: { code: 'repricing_unfinished' },
      }),
    );
}

/** The prices and the place reached are saved together, so any repeat carries on and none applies twice. */
export const repriceCategory: CommandHandler<'repriceCategory'> = {
  async handle(input, context) {
    const { tx } = context;
    const run = await startOrResume(input, context);
    if (run.done) return toRepricing(run);
    const fetched = await tx
      .selectFrom('products')
      .select(['id', 'price_cents'])
      .where('category_id', '=', run.category_id)
      .where('id', '>', run.last_product_id)
      .orderBy('id')
      .limit(REPRICING_SLICE + 1)
      .execute();
    const slice = fetched.slice(0, REPRICING_SLICE);
    const changes = slice.flatMap(({ id, price_cents }) => {
      const price = repriced(price_cents, input);
      return price === price_cents ? [] : [[id, price] as const];
    });
    await sql`
      update products set price_cents = (${Object.fromEntries(changes)}::jsonb ->> id::text)::bigint
      where id = any(${changes.map(([id]) => id)}::uuid[])`.execute(tx);
    const row = await tx
      .updateTable('repricings')
      .set({
        last_product_id: slice.at(-1)?.id ?? run.last_product_id,
        seen: run.seen + slice.length,
        changed: run.changed + changes.length,
        done: fetched.length <= REPRICING_SLICE,
      })
      .where('id', '=', run.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toRepricing(row);
  },
};

export const listRepricings: QueryHandler<'listRepricings'> = async (_input, { tx }) => {
  const latest = tx.selectFrom('repricings').selectAll().orderBy('done').orderBy('started_at', 'desc').limit(LISTED);
  return { items: (await latest.execute()).map(toRepricing) };
};
