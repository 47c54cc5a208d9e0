import { type Insertable, sql } from 'kysely';
import type { Tx } from '../../db/database';
import { insertRows } from '../../db/statements';
import type { Tables } from '../../db/tables';

/** Inserts the rows, or updates those whose `key` the business already has. All rows have the same columns. */
export async function upsertRows<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  key: string,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const updates = Object.keys(first)
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  const onConflict = sql.raw(`on conflict (business_id, ${key}) do update set ${updates.join(', ')}`);
  await sql`${insertRows(table, rows)} ${onConflict}`.execute(tx);
}
