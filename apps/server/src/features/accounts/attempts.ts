import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';
import type { Services } from '../../services';

/** Argon2id, for passwords and PINs alike. */
export const hashSecret = (secret: string): Promise<string> => hash(secret.normalize('NFC'));

export interface AttemptLimit {
  /** Whose tries are counted together. */
  key: string;
  tries: number;
  minutes: number;
}

export type Attempt =
  { outcome: 'right' } | { outcome: 'wrong'; triesLeft: number } | { outcome: 'locked'; minutes: number };

/**
 * Checks a secret against its hash; with no hash it is a miss. A try is counted before it is checked, in the
 * database, so that neither parallel requests nor a second server process get extra ones.
 */
export async function attempt(
  services: Services,
  limit: AttemptLimit,
  secret: string,
  secretHash: string | undefined,
): Promise<Attempt> {
  const now = services.now();
  const forgottenAt = new Date(now.getTime() + limit.minutes * 60_000);
  const { misses, forgotten_at } = await services.db.transaction(async (tx) => {
    await tx.deleteFrom('failed_attempts').where('forgotten_at', '<=', now).execute();
    return tx
      .insertInto('failed_attempts')
      .values({ key: limit.key, misses: 1, forgotten_at: forgottenAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          misses: sql`failed_attempts.misses + 1`,
          forgotten_at: sql`case when failed_attempts.misses < ${limit.tries}
                            then excluded.forgotten_at else failed_attempts.forgotten_at end`,
        }),
      )
      .returning(['misses', 'forgotten_at'])
      .executeTakeFirstOrThrow();
  });
  if (misses <= limit.tries && secretHash && (await verify(secretHash, secret.normalize('NFC')))) {
    await forgetAttempts(services, limit.key);
    return { outcome: 'right' };
  }
  return misses < limit.tries
    ? { outcome: 'wrong', triesLeft: limit.tries - misses }
    : { outcome: 'locked', minutes: Math.ceil((forgotten_at.getTime() - now.getTime()) / 60_000) };
}

export async function forgetAttempts(services: Services, key: string): Promise<void> {
  await services.db.transaction((tx) => tx.deleteFrom('failed_attempts').where('key', '=', key).execute());
}
