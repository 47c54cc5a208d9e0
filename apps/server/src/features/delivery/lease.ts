import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

const LEASE_S = 20;
const RENEW_MS = 5000;

/**
 * Runs `work` unless another process is sending this business's documents, and says whether it ran. The lease is
 * renewed meanwhile, by the database's clock, so that a killed process frees it in seconds.
 */
export async function withLease(
  db: Database,
  businessId: string,
  work: (held: () => boolean) => Promise<void>,
): Promise<boolean> {
  const holder = randomUUID();
  const claim = async (): Promise<boolean> => {
    const { numAffectedRows } = await db.statement(
      sql`insert into outbox_leases values (${businessId}, ${holder}, now() + ${LEASE_S} * interval '1 second')
          on conflict (business_id) do update set holder = excluded.holder, expires_at = excluded.expires_at
          where outbox_leases.holder = excluded.holder or outbox_leases.expires_at < now()`,
    );
    return numAffectedRows === 1n;
  };
  let held = await claim();
  if (!held) return false;
  const renewal = setInterval(async () => {
    held &&= await claim().catch(() => false);
  }, RENEW_MS);
  try {
    await work(() => held);
  } finally {
    clearInterval(renewal);
    await db.statement(sql`delete from outbox_leases where business_id = ${businessId} and holder = ${holder}`);
  }
  return true;
}
