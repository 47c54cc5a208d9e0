import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import { Refused, type setUpInput, type Taxpayer } from '@pos/core';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Tx } from '../../db/database';
import type { Services } from '../../services';
import { createBusiness } from '../business';
import { lookUpTaxpayer } from '../taxpayers';
import { hashSecret } from './attempts';
import { grantRole } from './memberships';
import { type NewSession, startSession } from './sessions';
import { createUser } from './users';

/** The same in every process of an installation, and good only while it has no account. */
export function setUpToken({ key, historyId }: Services): string {
  return createHmac('sha256', key.derive('set-up')).update(historyId).digest('hex').slice(0, 32);
}

export async function isSetUpPending(tx: Tx): Promise<boolean> {
  return !(await tx.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

function demandToken(services: Services, given: string): void {
  const digest = (token: string): Buffer => hash('sha256', token, 'buffer');
  if (!timingSafeEqual(digest(given), digest(setUpToken(services)))) throw new Refused({ code: 'setup_link_invalid' });
}

export function findSetUpTaxpayer(services: Services, token: string, taxId: string): Promise<Taxpayer | null> {
  demandToken(services, token);
  return services.db.snapshot(async (tx) => {
    if (!(await isSetUpPending(tx))) throw new Refused({ code: 'setup_link_invalid' });
    return lookUpTaxpayer(tx, taxId);
  });
}

/** Makes the first account and its business. */
export async function setUp(services: Services, input: z.output<typeof setUpInput>): Promise<NewSession> {
  demandToken(services, input.token);
  const passwordHash = await hashSecret(input.password);
  const now = services.now();
  return services.db.transaction(async (tx) => {
    await sql`select from installation for update`.execute(tx);
    if (!(await isSetUpPending(tx))) throw new Refused({ code: 'setup_link_invalid' });
    const userId = await createUser(tx, { name: input.name, email: input.email, passwordHash }, now);
    const businessId = await createBusiness(tx, input.business, now, input.name);
    await grantRole(tx, businessId, userId, 'admin', { by: { userId, name: input.name }, at: now });
    return startSession(tx, userId, input.device, now);
  });
}
