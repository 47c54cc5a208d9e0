import { randomUUID } from 'node:crypto';
import { DAY_MS, type Device, MAX_DEVICES_LISTED, Refused, type Session, type SignedInDevice } from '@pos/core';
import { sql } from 'kysely';
import { CHANGES_CHANNEL } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';

/** A session ends after this long without a session check, which the app makes each time it starts. */
const SESSION_LIFE_MS = 90 * DAY_MS;
/** A person's programs share one device record. */
export const PROGRAM = { id: '00000000-0000-0000-0000-000000000000', name: 'API', kind: 'program' } as const;

const expiryFrom = (now: Date): Date => new Date(now.getTime() + SESSION_LIFE_MS);

export interface NewSession {
  sessionId: string;
  userId: string;
}

export type LiveSession = Pick<Row<'sessions'>, 'id' | 'user_id' | 'device_id'>;

/** Enrols the device too, if it is new. */
export async function startSession(tx: Tx, userId: string, device: Device | undefined, now: Date): Promise<NewSession> {
  const { id: deviceId, name, kind } = device ?? PROGRAM;
  await tx
    .insertInto('devices')
    .values({ user_id: userId, id: deviceId, name, kind, enrolled_at: now })
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet({ name }))
    .execute();
  const id = randomUUID();
  await tx
    .insertInto('sessions')
    .values({ id, user_id: userId, device_id: deviceId, created_at: now, expires_at: expiryFrom(now) })
    .execute();
  return { sessionId: id, userId };
}

export async function loadSession(tx: Tx, sessionId: string, now: Date): Promise<LiveSession> {
  const session = await tx
    .selectFrom('sessions')
    .select(['id', 'user_id', 'device_id'])
    .where('id', '=', sessionId)
    .where('expires_at', '>', now)
    .executeTakeFirst();
  if (!session) throw new Refused({ code: 'unauthenticated' });
  return session;
}

/** Also extends the session. */
export function describeSession(services: Services, session: LiveSession): Promise<Session> {
  return services.db.transaction(async (tx) => {
    const user = await tx
      .updateTable('sessions')
      .from('users')
      .set({ expires_at: expiryFrom(services.now()) })
      .whereRef('users.id', '=', 'sessions.user_id')
      .where('sessions.id', '=', session.id)
      .returning(['users.id', 'users.name', 'users.email', sql<boolean>`password_hash is not null`.as('hasPassword')])
      .executeTakeFirst();
    if (!user) throw new Refused({ code: 'unauthenticated' });
    const memberships = await tx
      .selectFrom('memberships')
      .innerJoin('businesses', 'businesses.id', 'memberships.business_id')
      .innerJoin('sessions', 'sessions.user_id', 'memberships.user_id')
      .select(['businesses.id', sql<string>`coalesce(trade_name, legal_name)`.as('name'), 'role', 'status', 'pin_hash'])
      .where('sessions.id', '=', session.id)
      .where(sql<boolean>`businesses.id <> all(barred_from)`)
      .orderBy('businesses.created_at')
      .execute();
    return {
      user,
      businesses: memberships
        .filter(({ status }) => status === 'active')
        .map(({ id, name, role, pin_hash }) => ({ id, name, role, hasPin: pin_hash !== null })),
      invitations: memberships
        .filter(({ status }) => status === 'invited')
        .map(({ id, name, role }) => ({ id, name, role })),
    };
  });
}

/** Each socket of the person's businesses checks its access again, so those of ended sessions close at once. */
async function wakeSockets(tx: Tx, userId: string): Promise<void> {
  await sql`
    select pg_notify(${CHANGES_CHANNEL}, business_id || ':' || c.version)::text
    from business_counters c join memberships using (business_id) where user_id = ${userId}`.execute(tx);
}

export function endSession(services: Services, sessionId: string): Promise<void> {
  return services.db.transaction(async (tx) => {
    const ended = await tx.deleteFrom('sessions').where('id', '=', sessionId).returning('user_id').executeTakeFirst();
    if (ended) await wakeSockets(tx, ended.user_id);
  });
}

/** All of the person's, unless narrowed. */
export async function endSessions(
  tx: Tx,
  userId: string,
  { onDevice, except }: { onDevice?: string; except?: string | undefined },
): Promise<void> {
  let ended = tx.deleteFrom('sessions').where('user_id', '=', userId);
  if (onDevice) ended = ended.where('device_id', '=', onDevice);
  if (except) ended = ended.where('id', '<>', except);
  await ended.execute();
  await wakeSockets(tx, userId);
}

/** The asker's own devices; or, for a business, those from which its active members can reach it. */
export async function signedInDevices(
  tx: Tx,
  asker: { userId: string; deviceId: string },
  now: Date,
  businessId?: string,
): Promise<SignedInDevice[]> {
  const whose = businessId
    ? sql`${businessId} <> all(s.barred_from)
          and s.user_id in (select user_id from memberships where business_id = ${businessId} and status = 'active')`
    : sql`s.user_id = ${asker.userId}`;
  const { rows } = await sql<Row<'devices'> & { user_name: string; signed_in_at: Date; last_seen_at: Date }>`
    select d.*, u.name as user_name, max(s.created_at) as signed_in_at, greatest(
      max(s.expires_at) - ${SESSION_LIFE_MS}::float8 * interval '1 millisecond',
      (select max(synced_at) from device_syncs y
       where y.user_id = d.user_id and y.device_id = d.id and y.business_id in (
         ${businessId ?? sql`select business_id from memberships m where m.user_id = d.user_id`}))
    ) as last_seen_at
    from sessions s join devices d on (d.user_id, d.id) = (s.user_id, s.device_id) join users u on u.id = s.user_id
    where s.expires_at > ${now} and ${whose}
    group by d.user_id, d.id, u.name order by last_seen_at desc limit ${MAX_DEVICES_LISTED}`.execute(tx);
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    kind: row.kind,
    userId: row.user_id,
    userName: row.user_name,
    signedInAt: row.signed_in_at.toISOString(),
    lastSeenAt: row.last_seen_at.toISOString(),
    current: row.user_id === asker.userId && row.id === asker.deviceId,
  }));
}
