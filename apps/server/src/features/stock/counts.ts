import {
  type CountedLine,
  type CountOutcome,
  dayOf,
  daysBetween,
  fromHundredths,
  MAX_COUNT_AGE_DAYS,
  Refused,
  reconcileCount,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { checkWarehouse, type EntryLine, insertEntry, toEntryLine, tracked } from './entries';
import { moveStock } from './stock';

interface Facts extends Pick<Row<'products'>, 'id' | 'name' | 'unit' | 'tracks_stock'> {
  level: number;
  moved_since: number;
  superseded: boolean;
}

interface Reconciled extends CountOutcome {
  productId: string;
  at: Date;
  counted: number;
  movedSince: number;
  line: EntryLine;
}

/** An adjustment with no entry is a level typed on the product's form or imported, and so a count as well. */
async function factsOf(tx: Tx, warehouseId: string, moments: { id: string; at: Date }[]): Promise<Map<string, Facts>> {
  const { rows } = await sql<Facts>`
    select p.*, coalesce(l.qty_hundredths, 0) as level, coalesce(since.qty, 0)::bigint as moved_since,
      coalesce(l.counted_at > given.at or since.recounted, false) as superseded
    from json_to_recordset(${JSON.stringify(moments)}) as given (id uuid, at timestamptz)
    cross join lateral (select id, name, unit, tracks_stock from products where id = given.id limit 1) as p
    left join lateral (
      select qty_hundredths, counted_at from stock_levels where product_id = given.id and warehouse_id = ${warehouseId} limit 1
    ) as l on true
    cross join lateral (
      select sum(qty_hundredths) as qty, bool_or(reason = 'adjust' and document_id is null) as recounted
      from stock_moves where product_id = given.id and warehouse_id = ${warehouseId} and moved_at > given.at
    ) as since`.execute(tx);
  return new Map(rows.map((row) => [row.id, row]));
}

async function reconcile(
  tx: Tx,
  count: { warehouseId: string; lines: CountedLine[] },
  now: Date,
): Promise<Reconciled[]> {
  await checkWarehouse(tx, 'warehouseId', count.warehouseId, { receives: true });
  const given = count.lines.map(({ productId, qty, countedAt }) => {
    const at = new Date(Math.min(countedAt ? Date.parse(countedAt) : now.getTime(), now.getTime()));
    const isTooOld = at.getTime() < 0 || daysBetween(dayOf(at), dayOf(now)) > MAX_COUNT_AGE_DAYS;
    return { id: productId, counted: toHundredths(qty), at: isTooOld ? now : at, isTooOld };
  });
  const facts = await factsOf(tx, count.warehouseId, given);
  return given.map(({ id, counted, at, isTooOld }, index) => {
    const { name, unit, level, moved_since: movedSince, superseded } = tracked(facts.get(id), index);
    if (isTooOld) throw new Refused({ code: 'count_too_old', line: index, description: name });
    const outcome = reconcileCount({ counted, level, movedSince, superseded });
    const line = {
      ...{ product_id: id, name, unit, superseded },
      ...{ qty_hundredths: outcome.difference, counted_hundredths: counted, expected_hundredths: outcome.expected },
    };
    return { ...outcome, productId: id, at, counted, movedSince, line };
  });
}

export const previewCount: QueryHandler<'previewCount'> = async (input, { tx, services }) => ({
  lines: (await reconcile(tx, input, services.now())).map(({ line, counted, expected, movedSince, resulting }) => ({
    ...toEntryLine(line),
    counted: fromHundredths(counted),
    expected: fromHundredths(expected),
    movedSince: fromHundredths(movedSince),
    resulting: fromHundredths(resulting),
  })),
});

export const applyCount: CommandHandler<'applyCount'> = {
  async handle(input, context) {
    const { tx } = context;
    const { id, warehouseId } = input;
    const reconciled = await reconcile(tx, input, context.at);
    const standing = reconciled.filter(({ line }) => !line.superseded);
    // Dated when they were counted, so that a later count of the same shelf does not find the same difference again.
    const moves = standing.flatMap(({ productId, difference, at }) =>
      difference === 0 ? [] : [{ productId, warehouseId, qty: difference, at }],
    );
    await moveStock(tx, moves, { reason: 'adjust', documentId: id, at: context.at });
    await sql`
      insert into stock_levels (product_id, warehouse_id, qty_hundredths, count_id, counted_at)
      select "productId", ${warehouseId}, 0, ${id}, at
      from json_to_recordset(${JSON.stringify(standing.map(({ productId, at }) => ({ productId, at })))})
        as given ("productId" uuid, at timestamptz)
      on conflict (business_id, product_id, warehouse_id)
      do update set count_id = excluded.count_id, counted_at = excluded.counted_at`.execute(tx);
    const lines = reconciled.map(({ line }) => line);
    return insertEntry(context, { ...input, kind: 'count' }, lines);
  },
};
