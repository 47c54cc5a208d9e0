import { hash, verify } from '@node-rs/argon2';
import { fieldRefusal, Refused } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Priority } from '../../db/engine';
import type { Services } from '../../services';

/** Argon2id, for passwords and PINs alike. */
export const hashSecret = (secret: string): Promise<string> => hash(secret.normalize('NFC'));

export interface AttemptLimit {
  /** Whose tries are counted together. */
  key: string;
  tries: number;
  minutes: number;
  /** The minutes run from the last allowed try, and not from the first. */
  sliding?: boolean;
}

interface Count {
  uses: number;
  until: Date;
  minutesLeft: number;
}

/** In the database, so that neither parallel requests nor a second server process get extra tries. */
export function countUse(services: Services, limit: AttemptLimit, priority?: Priority): Promise<Count> {
  const now = services.now();
  const forgottenAt = new Date(now.getTime() + limit.minutes * 60_000);
  const isOver = sql`failed_attempts.forgotten_at <= ${now}`;
  const restarts = limit.sliding ? sql`${isOver} or failed_attempts.misses < ${limit.tries}` : isOver;
  return services.db.transaction(async (tx) => {
    // A stranger's request must not cost a shop's sales a wait for the disk.
    await sql`set local synchronous_commit = off`.execute(tx);
    const { misses, forgotten_at } = await tx
      .insertInto('failed_attempts')
      .values({ key: limit.key, misses: 1, forgotten_at: forgottenAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          misses: sql`case when ${isOver} then 1 else failed_attempts.misses + 1 end`,
          forgotten_at: sql`case when ${restarts} then excluded.forgotten_at else failed_attempts.forgotten_at end`,
        }),
      )
      .returning(['misses', 'forgotten_at'])
      .executeTakeFirstOrThrow();
    if (misses === 1) {
      await sql`delete from failed_attempts where key in (
        select key from failed_attempts where forgotten_at <= ${now} limit 100 for update skip locked)`.execute(tx);
    }
    const minutesLeft = Math.ceil((forgotten_at.getTime() - now.getTime()) / 60_000);
    return { uses: misses, until: forgotten_at, minutesLeft };
  }, priority);
}

/** Gives back one try. */
export async function refundUse(tx: Tx, key: string): Promise<void> {
  await sql`update failed_attempts set misses = misses - 1 where key = ${key} and misses > 0`.execute(tx);
}

export async function forgetAttempts(tx: Tx, key: string): Promise<void> {
  await tx.deleteFrom('failed_attempts').where('key', '=', key).execute();
}

type Attempt = { outcome: 'right' } | { outcome: 'wrong'; triesLeft: number } | { outcome: 'locked'; minutes: number };

/** Checks a secret against its hash; with no hash it is a miss. A try is counted before it is checked. */
export async function attempt(
  services: Services,
  limit: AttemptLimit,
  secret: string,
  secretHash: string | null | undefined,
): Promise<Attempt> {
  const { uses, minutesLeft } = await countUse(services, { ...limit, sliding: true });
  if (uses <= limit.tries && secretHash && (await verify(secretHash, secret.normalize('NFC')))) {
    await services.db.transaction((tx) => forgetAttempts(tx, limit.key));
    return { outcome: 'right' };
  }
  return uses < limit.tries
    ? { outcome: 'wrong', triesLeft: limit.tries - uses }
    : { outcome: 'locked', minutes: minutesLeft };
}

/** For someone already signed in, before a change to their secrets. */
export async function confirmPassword(...check: Parameters<typeof attempt>): Promise<void> {
  const { outcome } = await attempt(...check);
  if (outcome === 'locked') throw new Refused({ code: 'rate_limited' });
  if (outcome === 'wrong') throw new Refused(fieldRefusal('password', 'wrong_password'));
}
