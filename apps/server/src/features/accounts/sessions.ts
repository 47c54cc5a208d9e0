import { randomUUID } from 'node:crypto';
import { type Device, Refused, type Session } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Services } from '../../services';

/** A session ends after this long without a session check, which the app makes each time it starts. */
const SESSION_LIFE_MS = 90 * 86_400_000;
/** A person's programs share one device record. */
const PROGRAM = { id: '00000000-0000-0000-0000-000000000000', name: 'API', kind: 'program' } as const;

const expiryFrom = (now: Date): Date => new Date(now.getTime() + SESSION_LIFE_MS);

export interface NewSession {
  sessionId: string;
  userId: string;
}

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

/** Also extends the session. */
export function describeSession(services: Services, sessionId: string): Promise<Session> {
  const now = services.now();
  return services.db.transaction(async (tx) => {
    const user = await tx
      .updateTable('sessions')
      .from('users')
      .set({ expires_at: expiryFrom(now) })
      .whereRef('users.id', '=', 'sessions.user_id')
      .where('sessions.id', '=', sessionId)
      .where('sessions.expires_at', '>', now)
      .returning(['users.id', 'users.name', 'users.email'])
      .executeTakeFirst();
    if (!user) throw new Refused({ code: 'unauthenticated' });
    const businesses = await tx
      .selectFrom('memberships')
      .innerJoin('businesses', 'businesses.id', 'memberships.business_id')
      .select([
        'businesses.id',
        sql<string>`coalesce(trade_name, legal_name)`.as('name'),
        'role',
        sql<boolean>`pin_hash is not null`.as('hasPin'),
      ])
      .where('user_id', '=', user.id)
      .where('status', '=', 'active')
      .orderBy('businesses.created_at')
      .execute();
    return { user, businesses };
  });
}

export async function endSession(services: Services, sessionId: string): Promise<void> {
  await services.db.transaction((tx) => tx.deleteFrom('sessions').where('id', '=', sessionId).execute());
}
