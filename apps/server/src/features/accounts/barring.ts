import { sql } from 'kysely';
import type { Tx } from '../../db/database';

/**
 * Bars a business to the sessions on a device: every member's, or only one person's. A session keeps its person's other
 * businesses, and ends if there are none. Signing in there again gives access again. False if there was none to bar.
 */
export async function barDevice(tx: Tx, businessId: string, deviceId: string, userId?: string): Promise<boolean> {
  const people =
    userId ?? sql`select user_id from memberships where business_id = ${businessId} and status <> 'invited'`;
  const { rows: barred } = await sql<{ id: string }>`
    update sessions set barred_from = barred_from || ${businessId}::uuid
    where device_id = ${deviceId} and user_id in (${people}) and ${businessId} <> all(barred_from)
    returning id`.execute(tx);
  await sql`
    delete from sessions s where id = any(${barred.map((session) => session.id)}::uuid[]) and not exists (
      select from memberships m
      where m.user_id = s.user_id and status = 'active' and m.business_id <> all(s.barred_from))`.execute(tx);
  return barred.length > 0;
}
