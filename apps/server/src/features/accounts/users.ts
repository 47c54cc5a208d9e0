import { randomUUID } from 'node:crypto';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { endSessions } from './sessions';

export async function createUser(
  tx: Tx,
  { name, email, passwordHash }: { name: string; email: string; passwordHash: string },
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await tx.insertInto('users').values({ id, name, email, password_hash: passwordHash, created_at: now }).execute();
  return id;
}

export function findUser(tx: Tx, email: string): Promise<Row<'users'> | undefined> {
  return tx.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The account with this address, made without a password if there is none. Two businesses may ask at once. */
export async function ensureUser(tx: Tx, { name, email }: { name: string; email: string }, now: Date): Promise<string> {
  const { id } = await tx
    .insertInto('users')
    .values({ id: randomUUID(), name, email, created_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function renameUser(tx: Tx, userId: string, name: string): Promise<void> {
  await tx.updateTable('users').set({ name }).where('id', '=', userId).execute();
}

/** Removes an account that was only ever invited, once no business is waiting for it. */
export async function dropUnusedUser(tx: Tx, userId: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  await tx
    .deleteFrom('users')
    .where('id', '=', userId)
    .where('password_hash', 'is', null)
    .where('id', 'not in', tx.selectFrom('memberships').select('user_id').where('user_id', '=', userId))
    .where('id', 'not in', tx.selectFrom('devices').select('user_id').where('user_id', '=', userId))
    .execute();
}

/** Signs the person out everywhere, but for `keptSessionId`, and spends the sign-in codes that are still open. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await tx.deleteFrom('sign_in_codes').where('user_id', '=', userId).where('invited_to', 'is', null).execute();
  await endSessions(tx, userId, { except: keptSessionId });
}
