import rateLimit, { type FastifyRateLimitStoreCtor, normalizeIP } from '@fastify/rate-limit';
import { type Refusal, Refused } from '@pos/core';
import type { FastifyInstance, FastifyRequest, onRequestHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import { countUse } from '../features/accounts';
import type { Services } from '../services';

/** For each sender, at each group of routes that take no account. */
export const REQUESTS_A_MINUTE = 120;
const MAX_FLOODERS = 10_000;

/** Who a request counts against: its address, as a trusted proxy names it, or its /64 with IPv6. */
export function senderOf({ ip, socket }: FastifyRequest): string {
  return normalizeIP(ipaddr.isValid(ip) ? ip : (socket.remoteAddress ?? ''));
}

/** Counts in the database, which all processes share. A sender who is over the limit is refused without asking it. */
function sharedStore(services: Services): FastifyRateLimitStoreCtor {
  const flooders = new Map<string, number>();
  async function count(key: string): Promise<{ current: number; ttl: number }> {
    const blockedMs = (flooders.get(key) ?? 0) - services.now().getTime();
    if (blockedMs > 0) return { current: REQUESTS_A_MINUTE + 1, ttl: blockedMs };
    const { uses, until } = await countUse(services, { key, tries: REQUESTS_A_MINUTE, minutes: 1 }, 'background');
    if (flooders.size >= MAX_FLOODERS) flooders.clear();
    if (uses >= REQUESTS_A_MINUTE) flooders.set(key, until.getTime());
    return { current: uses, ttl: until.getTime() - services.now().getTime() };
  }
  return class {
    incr(key: string, done: (error: Error | null, result?: { current: number; ttl: number }) => void): void {
      count(key).then((result) => done(null, result), done);
    }
    child(): this {
      return this;
    }
  };
}

export async function addRateLimits(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(rateLimit, { global: false, max: REQUESTS_A_MINUTE, store: sharedStore(services) });
}

/** An `onRequest` hook. The routes of one group share a sender's allowance, and no other route is held up by it. */
export const limited = (
  app: FastifyInstance,
  group: string,
  refusal: Refusal = { code: 'rate_limited' },
): onRequestHookHandler =>
  app.rateLimit({
    keyGenerator: (request) => `${group} ${senderOf(request)}`,
    errorResponseBuilder: () => new Refused(refusal),
  }) as onRequestHookHandler;
