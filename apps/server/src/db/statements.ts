import { type Refusal, Refused } from '@pos/core';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import type { SqlFault } from './engine';
import type { Tables } from './tables';

/** An insert whose text is the same for any number of rows, so that it is prepared once. All rows have the same keys. */
export function insertRows<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): RawBuilder<never> {
  const [first] = rows;
  if (!first) return sql`select`;
  const columns = Object.keys(first).join(', ');
  const head = `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, `;
  return sql`${sql.raw(head)}${JSON.stringify(rows)})`;
}

/**
 * For `id = ${anyId(ids)}`. The subquery hides the list's length: told of a short one, PostgreSQL would plan the
 * statement anew each time, which costs more than running it.
 */
export const anyId = (ids: readonly string[]): RawBuilder<string> => sql`any((select ${ids}::uuid[])::uuid[])`;

/** Several independent writes as one statement, and so one round trip. */
export function together(...writes: RawBuilder<unknown>[]): RawBuilder<never> {
  const steps = writes.map((write, index) => sql`${sql.raw(`step${index}`)} as (${write})`);
  return sql`with ${sql.join(steps)} select`;
}

/** Turns the violation of a named constraint into its refusal. */
export function refuseViolations(refusals: Record<string, Refusal>): (error: SqlFault) => never {
  return (error) => {
    const refusal = refusals[error.constraint ?? ''];
    throw refusal ? new Refused(refusal) : error;
  };
}
