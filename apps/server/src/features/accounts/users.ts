import { randomUUID } from 'node:crypto';
import type { Role } from '@pos/core';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';

export async function createUser(
  tx: Tx,
  { name, email, passwordHash }: { name: string; email: string; passwordHash: string },
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await tx.insertInto('users').values({ id, name, email, password_hash: passwordHash, created_at: now }).execute();
  return id;
}

export function findUser(tx: Tx, email: string): Promise<{ id: string; password_hash: string } | undefined> {
  return tx.selectFrom('users').select(['id', 'password_hash']).where('email', '=', email).executeTakeFirst();
}

/** Adds the person to the business, or changes their role in it. */
export async function grantRole(tx: Tx, businessId: string, userId: string, role: Role): Promise<void> {
  await lockBusiness(tx, businessId);
  await tx
    .insertInto('memberships')
    .values({ user_id: userId, role, status: 'active' })
    .onConflict((conflict) => conflict.columns(['business_id', 'user_id']).doUpdateSet({ role, status: 'active' }))
    .execute();
}

/** Signs the person out everywhere. */
export async function replacePassword(tx: Tx, userId: string, passwordHash: string): Promise<void> {
  await tx.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await tx.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
