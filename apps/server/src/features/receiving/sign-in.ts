import { randomUUID } from 'node:crypto';
import { Refused } from '@pos/core';
import { jwtVerify, SignJWT } from 'jose';
import type { Services } from '../../services';
import { readSignedSeed } from './reading';
import type { Receiver } from './receiver';
import { isTest, logTestCall } from './test-receptions';

const LIFE_S = { seed: 300, token: 3600 };
type Pass = keyof typeof LIFE_S;

const audienceOf = (pass: Pass, { key, environment }: Receiver): string => `${pass} ${key} ${environment}`;
const expiryOf = (pass: Pass, now: Date): Date => new Date(now.getTime() + LIFE_S[pass] * 1000);
const toSeconds = (time: Date): string => time.toISOString().replace(/\.\d+/, '');

/** Seeds and tokens are signed and not stored, so asking for them fills nothing. */
const issue = (services: Services, receiver: Receiver, pass: Pass): Promise<string> =>
  new SignJWT({ aud: audienceOf(pass, receiver), jti: randomUUID() })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiryOf(pass, services.now()))
    .sign(services.key.derive('reception'));

export const isPassValid = (services: Services, receiver: Receiver, pass: Pass, text: string): Promise<boolean> =>
  jwtVerify(text, services.key.derive('reception'), {
    algorithms: ['HS256'],
    audience: audienceOf(pass, receiver),
    currentDate: services.now(),
  }).then(Boolean, () => false);

export async function makeSeed(services: Services, receiver: Receiver): Promise<string> {
  const value = Buffer.from(await issue(services, receiver, 'seed')).toString('base64');
  const content = `<valor>${value}</valor><fecha>${services.now().toISOString()}</fecha>`;
  return `<?xml version="1.0" encoding="utf-8"?><SemillaModel>${content}</SemillaModel>`;
}

export async function grantToken(
  services: Services,
  receiver: Receiver,
  file: Uint8Array,
): Promise<Record<'token' | 'expira' | 'expedido', string>> {
  const seed = await readSignedSeed(file);
  const isOurs =
    'content' in seed &&
    (await isPassValid(services, receiver, 'seed', Buffer.from(seed.content, 'base64').toString()));
  const fault = 'fault' in seed ? seed.fault : isOurs ? null : 'specification';
  if (isTest(receiver)) await logTestCall(services, receiver, { kind: 'sign_in', fault });
  if (fault) throw new Refused({ code: 'malformed_request', reason: 'Send a recent seed of this service, signed' });
  const now = services.now();
  const token = await issue(services, receiver, 'token');
  return { token, expira: toSeconds(expiryOf('token', now)), expedido: toSeconds(now) };
}
