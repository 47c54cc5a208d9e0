import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import { Refused, type setUpInput } from '@pos/core';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Tx } from '../../db/database';
import type { Services } from '../../services';
import { createBusiness } from '../business';
import { hashSecret } from './attempts';
import { type NewSession, startSession } from './sessions';
import { createUser, grantRole } from './users';

/** The same in every process of an installation, and good only while it has no account. */
export function setUpToken({ key, historyId }: Services): string {
  return createHmac('sha256', key.derive('set-up')).update(historyId).digest('hex').slice(0, 32);
}

export async function isSetUpPending(tx: Tx): Promise<boolean> {
  return !(await tx.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

/** Makes the first account and its business. */
export async function setUp(services: Services, input: z.output<typeof setUpInput>): Promise<NewSession> {
  const digest = (token: string): Buffer => hash('sha256', token, 'buffer');
  if (!timingSafeEqual(digest(input.token), digest(setUpToken(services)))) {
    throw new Refused({ code: 'setup_link_invalid' });
  }
  const passwordHash = await hashSecret(input.password);
  const now = services.now();
  return services.db.transaction(async (tx) => {
    await sql`select from installation for update`.execute(tx);
    if (!(await isSetUpPending(tx))) throw new Refused({ code: 'setup_link_invalid' });
    const userId = await createUser(tx, { name: input.name, email: input.email, passwordHash }, now);
    await grantRole(tx, await createBusiness(tx, input.business, now), userId, 'admin');
    return startSession(tx, userId, input.device, now);
  });
}
