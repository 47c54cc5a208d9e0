import { sql } from 'kysely';
import type { Tx } from './database';

/** The business's next consecutive number in a series. Its lock keeps the series free of gaps and repeats. */
export async function nextNumber(tx: Tx, series: string): Promise<number> {
  const { rows } = await sql<{ number: number }>`
    update business_counters
    set last_numbers = last_numbers || jsonb_build_object(${series}::text, coalesce((last_numbers ->> ${series})::bigint, unused_series_at) + 1)
    returning (last_numbers ->> ${series})::bigint as number`.execute(tx);
  return Number(rows[0]?.number);
}
