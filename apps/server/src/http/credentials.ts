import { type Device, EXPECTED_USER_HEADER, Refused } from '@pos/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { NewSession } from '../features/accounts';
import type { SecretKey } from '../store/secret-key';

const COOKIE = 'session';
/** The longest that browsers allow. The session's own expiry is in the database. */
const COOKIE_LIFE_S = 400 * 86_400;
const COOKIE_SCOPE = { path: '/api', httpOnly: true, sameSite: 'strict' } as const;
const MAX_TOKENS_KEPT = 20_000;

export interface Credentials {
  /** The session that the request's token names. Whether it is still alive is for the database to say. */
  sessionOf(request: FastifyRequest): Promise<string>;
  /** A browser gets the token as a cookie that scripts cannot read; anyone else gets it in the body. */
  grant(reply: FastifyReply, session: NewSession, device: Device | undefined): Promise<{ token: string | null }>;
  clear(reply: FastifyReply): void;
}

/** SameSite does not tell ports or sibling subdomains apart, so the page's origin is checked too. */
function isFromAnotherSite({ headers, host }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin' && site !== 'none';
  return headers.origin !== undefined && headers.origin.replace(/^https?:\/\//, '') !== host;
}

export async function createCredentials(secret: SecretKey): Promise<Credentials> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', secret.derive('sessions'), algorithm, false, ['sign', 'verify']);
  const verified = new LRUCache<string, JWTPayload>({ max: MAX_TOKENS_KEPT });

  /** A token holds no expiry, so its signature is checked once. That goes through the thread pool, and may wait there. */
  async function claimsOf(token: string): Promise<JWTPayload> {
    const known = verified.get(token);
    if (known) return known;
    const sound = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
    if (sound) verified.set(token, sound.payload);
    return sound?.payload ?? {};
  }

  return {
    async sessionOf(request) {
      const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const token = bearer ?? request.cookies[COOKIE];
      if (!bearer && token && isFromAnotherSite(request)) throw new Refused({ code: 'cross_site_request' });
      const { jti: sessionId, sub: userId }: JWTPayload = token ? await claimsOf(token) : {};
      const expectedUser = request.headers[EXPECTED_USER_HEADER] ?? userId;
      if (!sessionId || expectedUser !== userId) throw new Refused({ code: 'unauthenticated' });
      return sessionId;
    },
    async grant(reply, { sessionId, userId }, device) {
      const token = await new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setJti(sessionId)
        .setSubject(userId)
        .sign(key);
      if (device?.kind !== 'browser') return { token };
      // The page's own scheme, since behind a proxy this server sees only plain HTTP.
      const secure = (reply.request.headers.origin ?? reply.request.protocol).startsWith('https');
      reply.setCookie(COOKIE, token, { ...COOKIE_SCOPE, secure, maxAge: COOKIE_LIFE_S });
      return { token: null };
    },
    clear: (reply) => void reply.clearCookie(COOKIE, COOKIE_SCOPE),
  };
}
