import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { CODE_RULES, HOUR_MS } from '@pos/core';
import { sql } from 'kysely';
import { CHANGES_CHANNEL } from '../../db/business-lock';
import { MAIL_QUEUED } from '../../db/change-feed';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { SecretKey } from '../../store/secret-key';
import { dropInvitationCode } from './memberships';

export type Code = Row<'sign_in_codes'>;

export function digitsOf(key: SecretKey, { id }: Pick<Code, 'id'>): string {
  const number = createHmac('sha256', key.derive('codes')).update(id).digest().readBigUInt64BE();
  return String(number % 10n ** BigInt(CODE_RULES.digits)).padStart(CODE_RULES.digits, '0');
}

/** Replaces the one that the device asked for before. With no device, it is the operator's and works on any. */
export async function issueSignInCode(tx: Tx, userId: string, deviceId: string | null, now: Date): Promise<Code> {
  await sql`
    delete from sign_in_codes where user_id = ${userId}
      and (expires_at <= ${now} or invited_to is null and device_id is not distinct from ${deviceId})`.execute(tx);
  const expires_at = new Date(now.getTime() + CODE_RULES.signInMinutes * 60_000);
  return tx
    .insertInto('sign_in_codes')
    .values({ id: randomUUID(), user_id: userId, device_id: deviceId, expires_at })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Replaces the business's earlier one. The postman sends it once the transaction has committed. */
export async function queueInvitationCode(tx: Tx, businessId: string, userId: string, now: Date): Promise<void> {
  await dropInvitationCode(tx, businessId, userId);
  const expires_at = new Date(now.getTime() + CODE_RULES.invitationHours * HOUR_MS);
  await tx
    .insertInto('sign_in_codes')
    .values({
      id: randomUUID(),
      user_id: userId,
      invited_to: businessId,
      expires_at,
      mail_status: 'queued',
      due_at: now,
    })
    .execute();
  await sql`select pg_notify(${CHANGES_CHANNEL}, ${MAIL_QUEUED})::text`.execute(tx);
}

/**
 * Spends the code that has these digits. A miss counts against every code that it could have been, so commit it.
 * Someone who only knows the e-mail address reaches none of those that the person's own devices asked for.
 */
export async function spendCode(
  tx: Tx,
  key: SecretKey,
  { userId, deviceId, digits }: { userId: string; deviceId: string; digits: string },
  now: Date,
): Promise<Code | undefined> {
  const { rows: open } = await sql<Code>`
    select * from sign_in_codes
    where user_id = ${userId} and expires_at > ${now} and (device_id is null or device_id = ${deviceId})
    order by id for update`.execute(tx);
  const code = open.find((each) => timingSafeEqual(Buffer.from(digitsOf(key, each)), Buffer.from(digits)));
  const ids = (codes: Code[]): string[] => codes.map(({ id }) => id);
  const spent = code ? [code] : open.filter(({ misses }) => misses + 1 >= CODE_RULES.tries);
  if (!code) await sql`update sign_in_codes set misses = misses + 1 where id = any(${ids(open)}::uuid[])`.execute(tx);
  await sql`delete from sign_in_codes where id = any(${ids(spent)}::uuid[])`.execute(tx);
  return code;
}
