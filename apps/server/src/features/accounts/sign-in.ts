import { Refused, type signInInput } from '@pos/core';
import type { z } from 'zod';
import type { Services } from '../../services';
import { attempt } from './attempts';
import { type NewSession, startSession } from './sessions';
import { findUser } from './users';

/** Counted by address as well as account, so that a stranger's misses do not lock the owner out. */
const LIMIT = { tries: 20, minutes: 1 };

export async function signIn(
  services: Services,
  input: z.output<typeof signInInput>,
  address: string,
): Promise<NewSession> {
  const user = await services.db.transaction((tx) => findUser(tx, input.email));
  const key = `password ${address} ${user?.id ?? 'unknown'}`;
  const { outcome } = await attempt(services, { key, ...LIMIT }, input.password, user?.password_hash);
  if (outcome === 'locked') throw new Refused({ code: 'rate_limited' });
  if (!user) throw new Refused({ code: 'unknown_email' });
  if (outcome === 'wrong') throw new Refused({ code: 'wrong_password' });
  return services.db.transaction((tx) => startSession(tx, user.id, input.device, services.now()));
}
