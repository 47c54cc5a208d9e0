import { sql } from 'kysely';
import type { Tx } from './database';

export const CHANGES_CHANNEL = 'business_changes';

/**
 * Every write starts here. It takes the business's next version and holds its counter until the transaction ends,
 * so a business's writes run one at a time and commit in the order of their versions. A database sequence would not
 * do: a pull would skip rows that commit late. `cause` tells the audit trail what is making the changes. A `quiet`
 * write wakes no device and no sender, since it changes nothing that they read.
 */
export async function lockBusiness(tx: Tx, businessId: string, cause = '', { quiet = false } = {}): Promise<number> {
  const { rows } = await sql<{ version: number }>`
    update business_counters set version = version + 1 where business_id = ${businessId}
    returning version,
      set_config('app.business', business_id::text, true) as business,
      set_config('app.version', version::text, true) as stamp,
      set_config('app.cause', ${cause}, true) as cause,
      case when not ${quiet} then pg_notify(${CHANGES_CHANNEL}, business_id || ':' || version)::text end as notified`.execute(
    tx,
  );
  const [counter] = rows;
  if (!counter) throw new Error(`There is no business ${businessId}`);
  return counter.version;
}
