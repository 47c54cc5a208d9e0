import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { PIN_LIMIT, type Refusal } from '@pos/core';
import { z } from 'zod';
import { newId } from '@/platform/ids';
import { preferences } from '@/platform/preferences';
import { pinKey, readStored, tryToStore } from './stored';

/** A phone's JavaScript affords few rounds. The PIN guards an unattended till, not the account. */
const ROUNDS = 4000;

const pinCheck = z.object({ salt: z.string(), hash: z.string(), misses: z.number(), forgottenAt: z.number() });

const hashOf = async (pin: string, salt: string): Promise<string> =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: ROUNDS }));

/** For a PIN that the server has just accepted on this device. `owner` names the business and the person. */
export async function rememberPin(owner: string, pin: string): Promise<void> {
  const salt = newId();
  tryToStore(preferences, pinKey(owner), { salt, hash: await hashOf(pin, salt), misses: 0, forgottenAt: 0 });
}

export const knowsPin = (owner: string): boolean => readStored(preferences, pinKey(owner), pinCheck) !== undefined;

export async function checkPinOffline(owner: string, pin = ''): Promise<Refusal | null> {
  const check = readStored(preferences, pinKey(owner), pinCheck);
  if (!check) return { code: 'pin_not_set' };
  const now = Date.now();
  const misses = now < check.forgottenAt ? check.misses : 0;
  if (misses >= PIN_LIMIT.tries) return { code: 'pin_locked', minutes: Math.ceil((check.forgottenAt - now) / 60_000) };
  const isRight = (await hashOf(pin, check.salt)) === check.hash;
  const forgottenAt = now + PIN_LIMIT.minutes * 60_000;
  tryToStore(preferences, pinKey(owner), { ...check, misses: isRight ? 0 : misses + 1, forgottenAt });
  if (isRight) return null;
  const triesLeft = PIN_LIMIT.tries - misses - 1;
  return triesLeft > 0 ? { code: 'wrong_pin', triesLeft } : { code: 'pin_locked', minutes: PIN_LIMIT.minutes };
}
