import { type EcfType, formatEncf, type Restore, type RestoredRange } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';
import { deviceAlias } from '../accounts';
import { PRODUCTION, toSequence } from '../fiscal';

const MAX_SPANS_SHOWN = 50;

type RangeRow = Row<'sequences'> & Omit<Row<'restored_ranges'>, 'business_id' | 'sequence_id'>;

/** Those that had numbers left in the backup and, until numbering resumes, those entered since. */
export async function restoredRanges(tx: Tx, businessId: string): Promise<RangeRow[]> {
  const { rows } = await sql<RangeRow>`
    select s.*, coalesce(first_unknown, start_number) as first_unknown, tills_highest, dgii_highest, resumed_at,
      coalesce(dgii_asked, false) as dgii_asked
    from sequences s join restores using (business_id)
    left join restored_ranges r on r.business_id = s.business_id and sequence_id = s.id
    where s.business_id = ${businessId} and environment = ${PRODUCTION}
      and (sequence_id is not null or confirmed_at is null and next_number <= end_number)
    order by ecf_type, start_number`.execute(tx);
  return rows;
}

export async function noteRange(
  tx: Tx,
  range: Pick<RangeRow, 'id' | 'first_unknown'>,
  news: Partial<Row<'restored_ranges'>>,
): Promise<void> {
  await tx
    .insertInto('restored_ranges')
    .values({ sequence_id: range.id, first_unknown: range.first_unknown, ...news })
    .onConflict((conflict) => conflict.columns(['business_id', 'sequence_id']).doUpdateSet(news))
    .execute();
}

type Span = RestoredRange['unrecovered'][number];

const recovered = (type: EcfType, { from, to }: Span): RawBuilder<unknown> => sql`
  select substr(encf, 4)::bigint as number from ecfs
  where environment = ${PRODUCTION} and ending is distinct from 'freed'
    and encf between ${formatEncf(type, from)} and ${formatEncf(type, to)}`;

async function gapsIn(tx: Tx, type: EcfType, span: Span): Promise<Span[]> {
  const { rows } = await sql<Span>`
    select * from (
      select lag(number, 1, ${span.from - 1}::bigint) over (order by number) + 1 as "from", number - 1 as "to"
      from (${recovered(type, span)} union select ${span.to + 1}::bigint) as kept
    ) as gap where "from" <= "to" order by 1 limit ${sql.lit(MAX_SPANS_SHOWN)}`.execute(tx);
  return rows;
}

async function describeRange(tx: Tx, range: RangeRow): Promise<RestoredRange> {
  const { ecf_type: type, first_unknown: first, end_number: end, resumed_at: resumedAt } = range;
  const kept = recovered(type, { from: Math.min(first, end), to: Math.min((resumedAt ?? Infinity) - 1, end) });
  const { rows } = await sql<{ highest: number | null }>`select max(number) as highest from (${kept}) as kept`.execute(
    tx,
  );
  const tillsHighest = Math.max(range.tills_highest ?? 0, rows[0]?.highest ?? 0);
  const lowestNext = Math.min(Math.max(range.next_number, tillsHighest + 1, (range.dgii_highest ?? 0) + 1), end + 1);
  const margins = await sql<Span>`
    select greatest(start_number, ${end + 1}) as "from", end_number as "to" from number_margins
    where sequence_id = ${range.id} and end_number > ${end} order by 1`.execute(tx);
  const unrecovered: Span[] = [];
  for (const span of [{ from: first, to: Math.min((resumedAt ?? lowestNext) - 1, end) }, ...margins.rows])
    if (span.from <= span.to) unrecovered.push(...(await gapsIn(tx, type, span)));
  return {
    ...toSequence(range),
    backupHighest: first > range.start_number ? first - 1 : null,
    tillsHighest: tillsHighest >= first ? tillsHighest : null,
    dgiiHighest: range.dgii_highest,
    dgiiAsked: range.dgii_asked,
    lowestNext,
    unrecovered,
  };
}

export async function findRestore(tx: Tx, businessId: string): Promise<Restore | undefined> {
  const restore = await tx.selectFrom('restores').selectAll().executeTakeFirst();
  if (!restore) return undefined;
  const ranges: RestoredRange[] = [];
  for (const range of await restoredRanges(tx, businessId)) ranges.push(await describeRange(tx, range));
  const devices = await tx.selectFrom('restored_devices').selectAll().orderBy('name').orderBy('device_id').execute();
  const waiting = await sql<{ count: number }>`select count(*) from outbox where task = 'number'`.execute(tx);
  return {
    backupAt: restore.backup_at.toISOString(),
    restoredAt: restore.restored_at.toISOString(),
    confirmed: restore.confirmed_at && {
      at: restore.confirmed_at.toISOString(),
      byName: restore.confirmed_by_name ?? '',
    },
    ranges,
    devices: devices.map((row) => ({
      id: deviceAlias(businessId, row.device_id),
      name: row.name,
      personName: row.person_name,
      hasReplayed: row.reported_at !== null,
    })),
    waitingSales: waiting.rows[0]?.count ?? 0,
  };
}

export const getRestore: QueryHandler<'getRestore'> = async (_input, { tx, actor }) => ({
  restore: (await findRestore(tx, actor.businessId)) ?? null,
});
