import type { Cents, Day } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { insertRows } from '../../db/statements';

export interface Settlement {
  chargeId: string;
  creditId: string;
  cents: Cents;
}

/** Sets credits against charges. The database refuses more than either has open, so check that first. */
export async function settle(tx: Tx, settlements: readonly Settlement[], day: Day): Promise<void> {
  const rows = settlements
    .filter(({ cents }) => cents !== 0)
    .map(({ chargeId, creditId, cents }) => ({ charge_id: chargeId, credit_id: creditId, cents, day }));
  if (rows.length > 0) await insertRows('settlements', rows).execute(tx);
}

/** Undoes an entry's settlements, the latest first, until `cents` of it are open again; by default all. */
export async function releaseSettlements(
  tx: Tx,
  entryId: string,
  day: Day,
  cents: Cents = Number.POSITIVE_INFINITY,
): Promise<void> {
  const { rows } = await sql<Settlement>`
    select charge_id as "chargeId", credit_id as "creditId", sum(cents)::bigint as cents from settlements
    where charge_id = ${entryId} or credit_id = ${entryId}
    group by charge_id, credit_id having sum(cents) > 0 order by max(id) desc`.execute(tx);
  let left = cents;
  const undone = rows.map((settlement) => {
    const part = Math.min(left, settlement.cents);
    left -= part;
    return { ...settlement, cents: -part };
  });
  await settle(tx, undone, day);
}
