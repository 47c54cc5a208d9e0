import {
  type codeRequestInput,
  type codeSent,
  type codeSignInInput,
  type passwordChangeInput,
  Refused,
  type signInInput,
} from '@pos/core';
import type { z } from 'zod';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';
import { attempt, confirmPassword, countUse, hashSecret, refundUse } from './attempts';
import { mailSignInCode } from './code-mail';
import { issueSignInCode, spendCode } from './codes';
import { answerInvitation } from './memberships';
import { type LiveSession, type NewSession, PROGRAM, startSession } from './sessions';
import { findUser, replacePassword } from './users';

export const SIGN_IN_LIMITS = {
  /** Of a lane, whatever the account: wrong passwords, wrong codes, unknown addresses and codes asked for. */
  misses: { tries: 40, minutes: 1 },
  /** Of a lane, at one account. */
  password: { tries: 20, minutes: 1 },
  codes: { tries: 5, minutes: 60 },
  /** Of all the lanes together that the account does not know. */
  strangersCodes: { tries: 20, minutes: 60 },
} as const;

/** An account's newest devices. With no bound, whoever once had its password could keep any number of allowances. */
export const MAX_KNOWN_DEVICES = 20;

interface Visitor {
  user: Row<'users'>;
  /**
   * Whose allowance the request uses. A device on which the account has signed in before has its own, so that no
   * stranger can use it up, not even from the same address. All else from one sender shares one.
   */
  lane: string;
  isKnown: boolean;
}

const missesKey = (lane: string): string => `sign-in ${lane}`;

/** Counts the request as a miss, until a sign-in gives it back. */
async function admit(
  services: Services,
  { email, device }: z.output<typeof codeRequestInput>,
  sender: string,
): Promise<Visitor> {
  const { user, known } = await services.db.snapshot(async (tx) => {
    const found = await findUser(tx, email);
    if (!found || !device) return { user: found };
    const newest = await tx
      .selectFrom('devices')
      .select('id')
      .where('user_id', '=', found.id)
      .where('kind', '<>', 'program')
      .orderBy('enrolled_at', 'desc')
      .limit(MAX_KNOWN_DEVICES)
      .execute();
    return { user: found, known: newest.find(({ id }) => id === device.id) };
  });
  const lane = user && known ? `${user.id} ${known.id}` : sender;
  const { uses } = await countUse(services, { key: missesKey(lane), ...SIGN_IN_LIMITS.misses });
  if (uses > SIGN_IN_LIMITS.misses.tries) throw new Refused({ code: 'rate_limited' });
  if (!user) throw new Refused({ code: 'unknown_email' });
  return { user, lane, isKnown: known !== undefined };
}

export async function signIn(
  services: Services,
  input: z.output<typeof signInInput>,
  sender: string,
): Promise<NewSession> {
  const { user, lane } = await admit(services, input, sender);
  if (!user.password_hash) throw new Refused({ code: 'no_password' });
  const limit = { key: `password ${lane} ${user.id}`, ...SIGN_IN_LIMITS.password };
  const { outcome } = await attempt(services, limit, input.password, user.password_hash);
  if (outcome === 'locked') throw new Refused({ code: 'rate_limited' });
  return services.db.transaction(async (tx) => {
    // A password that was replaced during the slow check must not leave a session behind.
    const unchanged = tx.selectFrom('users').select('id').where('id', '=', user.id).forShare();
    if (outcome === 'wrong' || !(await unchanged.where('password_hash', '=', user.password_hash).executeTakeFirst()))
      throw new Refused({ code: 'wrong_password' });
    await refundUse(tx, missesKey(lane));
    return startSession(tx, user.id, input.device, services.now());
  });
}

/** The person is waiting for it, so it is sent within the request, which can then say that it failed. */
export async function sendCode(
  services: Services,
  input: z.output<typeof codeRequestInput>,
  sender: string,
): Promise<z.output<typeof codeSent>> {
  const { user, lane, isKnown } = await admit(services, input, sender);
  const own = { key: `codes ${lane} ${user.id}`, ...SIGN_IN_LIMITS.codes };
  for (const limit of isKnown ? [own] : [own, { key: `codes ${user.id}`, ...SIGN_IN_LIMITS.strangersCodes }]) {
    const { uses, minutesLeft } = await countUse(services, limit);
    if (uses > limit.tries) throw new Refused({ code: 'too_many_codes', minutes: minutesLeft });
  }
  const deviceId = (input.device ?? PROGRAM).id;
  const code = await services.db.transaction((tx) => issueSignInCode(tx, user.id, deviceId, services.now()));
  const delivery = await mailSignInCode(services, code, user.email);
  if (delivery !== 'sent' && delivery !== 'saved') throw new Refused({ code: 'code_not_sent' });
  return { delivery };
}

export async function signInWithCode(
  services: Services,
  input: z.output<typeof codeSignInInput>,
  sender: string,
): Promise<NewSession> {
  const { user, lane } = await admit(services, input, sender);
  const now = services.now();
  const typed = { userId: user.id, deviceId: (input.device ?? PROGRAM).id, digits: input.code };
  const code = await services.db.transaction((tx) => spendCode(tx, services.key, typed, now));
  if (!code) throw new Refused({ code: 'wrong_code' });
  const passwordHash = input.newPassword && (await hashSecret(input.newPassword));
  return services.db.transaction(async (tx) => {
    if (code.invited_to) await answerInvitation(tx, user.id, { businessId: code.invited_to, accept: true }, now);
    if (passwordHash) await replacePassword(tx, user.id, passwordHash);
    await refundUse(tx, missesKey(lane));
    return startSession(tx, user.id, input.device, now);
  });
}

/** A first password needs a code instead, or whoever found a till unattended could take the account. */
export async function changePassword(
  services: Services,
  session: LiveSession,
  { password, newPassword }: z.output<typeof passwordChangeInput>,
): Promise<void> {
  const { password_hash } = await services.db.snapshot((tx) =>
    tx.selectFrom('users').select('password_hash').where('id', '=', session.user_id).executeTakeFirstOrThrow(),
  );
  const limit = { key: `password ${session.id}`, ...SIGN_IN_LIMITS.password };
  await confirmPassword(services, limit, password, password_hash);
  const passwordHash = await hashSecret(newPassword);
  await services.db.transaction((tx) => replacePassword(tx, session.user_id, passwordHash, session.id));
}
