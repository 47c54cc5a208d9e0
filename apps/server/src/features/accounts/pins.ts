import { fieldRefusal, PIN_LIMIT, Refused } from '@pos/core';
import type { Tx } from '../../db/database';
import type { Actor } from '../../requests/actor';
import type { CommandHandler, RequestContext } from '../../requests/handlers';
import { type AttemptLimit, attempt, confirmPassword, forgetAttempts, hashSecret } from './attempts';

const limitOf = (
  secret: 'pin' | 'password',
  actor: Pick<Actor, 'businessId' | 'userId'>,
  ownerId = actor.userId,
): AttemptLimit => ({
  key: `${secret} ${actor.businessId} ${actor.userId} ${ownerId}`,
  ...PIN_LIMIT,
});

function secretsOf(
  { services, actor }: RequestContext,
  userId = actor.userId,
): Promise<{ pin_hash: string | null; password_hash: string | null }> {
  return services.db.transaction((tx) =>
    tx
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.user_id')
      .select(['pin_hash', 'password_hash'])
      .where('business_id', '=', actor.businessId)
      .where('user_id', '=', userId)
      .executeTakeFirstOrThrow(),
  );
}

/**
 * Call it outside the command's transaction: the hash is slow, and a miss must outlive the refusal. Misses at someone
 * else's PIN are counted apart, so that they lock neither person's own, and one's own PIN does not clear them.
 */
export async function verifyPin(
  context: RequestContext,
  pin: string | undefined,
  ownerId = context.actor.userId,
): Promise<void> {
  const { pin_hash } = await secretsOf(context, ownerId);
  if (!pin_hash) throw new Refused({ code: 'pin_not_set' });
  if (!pin) throw new Refused(fieldRefusal('pin', 'required'));
  const result = await attempt(context.services, limitOf('pin', context.actor, ownerId), pin, pin_hash);
  if (result.outcome === 'wrong') throw new Refused({ code: 'wrong_pin', triesLeft: result.triesLeft });
  if (result.outcome === 'locked') throw new Refused({ code: 'pin_locked', minutes: result.minutes });
}

export const setPin: CommandHandler<'setPin', string> = {
  async prepare({ pin, password }, context) {
    const { services, actor } = context;
    const { pin_hash, password_hash } = await secretsOf(context);
    if (pin_hash) {
      if (!password) throw new Refused(fieldRefusal('password', 'required'));
      await confirmPassword(services, limitOf('password', actor), password, password_hash);
      await services.db.transaction((tx) => forgetAttempts(tx, limitOf('pin', actor).key));
    }
    return hashSecret(pin);
  },
  async handle(_input, { tx }, pinHash) {
    await tx.updateTable('memberships').set({ pin_hash: pinHash }).execute();
    return {};
  },
};

/** The person chooses the next one, with no lock left from the last. */
export async function forgetPin(tx: Tx, businessId: string, userId: string): Promise<void> {
  await tx
    .updateTable('memberships')
    .set({ pin_hash: null })
    .where('business_id', '=', businessId)
    .where('user_id', '=', userId)
    .execute();
  await forgetAttempts(tx, limitOf('pin', { businessId, userId }).key);
}

export const checkPin: CommandHandler<'checkPin', void> = {
  prepare: ({ pin }, context) => verifyPin(context, pin),
  handle: async () => ({}),
};
