import {
  type AccountEndpoint,
  type BusinessEndpoint,
  type Endpoint,
  EXPECTED_USER_HEADER,
  type InputOf,
  type OutputOf,
  type Refusal,
  Refused,
  toHttpRequest,
} from '@pos/core';
import { z } from 'zod';
import { parseJson } from './json';
import { type Clock, type Fetch, type FetchReply, systemClock, within } from './ports';

const DEFAULT_TIMEOUT_MS = 20_000;

/** No answer came from the API. A write may or may not have happened. */
export class Unreachable extends Error {
  readonly reason: 'network' | 'timeout' | 'server_error' | 'storage_full' | 'database_unavailable' | 'not_the_api';

  constructor(reason: Unreachable['reason'], cause?: unknown) {
    super(`The server could not be reached: ${reason}`, { cause });
    this.name = 'Unreachable';
    this.reason = reason;
  }
}

interface ApiOptions {
  /** The server's origin; empty for the page's own. */
  baseUrl: string;
  fetch: Fetch;
  /** Browsers have none: their session is a cookie. */
  token?: () => string | null;
  clock?: Clock;
}

export interface CallOptions {
  businessId?: string;
  /** Refuses the call if the session is someone else's. */
  userId?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export interface Api {
  /** Throws `Refused` when the server says no, and `Unreachable` when it says nothing. */
  call<E extends AccountEndpoint | BusinessEndpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions,
  ): Promise<OutputOf<E>>;
}

export function createApi({ baseUrl, fetch, token = () => null, clock = systemClock }: ApiOptions): Api {
  return {
    async call(endpoint, input, { businessId, userId, idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const { method, url, body, file } = toHttpRequest(endpoint, input, businessId);
      const bearer = token();
      const headers: Record<string, string> = {};
      if (body) headers['content-type'] = 'application/json';
      if (file) headers['content-type'] = 'application/octet-stream';
      if (bearer) headers.authorization = `Bearer ${bearer}`;
      if (userId) headers[EXPECTED_USER_HEADER] = userId;
      if (idempotencyKey) headers['idempotency-key'] = idempotencyKey;

      const abort = new AbortController();
      const request = { method, headers, body: body ? JSON.stringify(body) : file, signal: abort.signal };
      const exchange = fetch(baseUrl.replace(/\/+$/, '') + url, request)
        .then((reply) => readReply(endpoint, reply))
        .catch((error: unknown) => {
          throw error instanceof Refused || error instanceof Unreachable ? error : new Unreachable('network', error);
        });
      const output = await within(clock, timeoutMs, exchange);
      if (output !== undefined) return output as OutputOf<typeof endpoint>;
      abort.abort();
      throw new Unreachable('timeout');
    },
  };
}

/** Failures of the server that someone can put right. */
const OUTAGES = ['storage_full', 'database_unavailable'] as const;

const problemBody = z.looseObject({ code: z.string(), detail: z.string() });

async function readReply({ output }: Endpoint, reply: FetchReply): Promise<unknown> {
  const isOfType = (mediaType: string): boolean => reply.headers.get('content-type')?.startsWith(mediaType) ?? false;
  if (reply.status >= 300) {
    const problem = isOfType('application/problem+json') && parseJson(problemBody, await reply.text());
    if (reply.status >= 500)
      throw new Unreachable(OUTAGES.find((code) => problem && problem.code === code) ?? 'server_error');
    if (problem) throw toRefused(problem);
  } else if (typeof output !== 'string') {
    const parsed = parseJson(output, await reply.text());
    if (parsed !== undefined) return parsed;
  } else if (isOfType(output)) {
    return new Uint8Array(await reply.arrayBuffer());
  }
  throw new Unreachable('not_the_api');
}

export function toRefused(problem: { code: string; detail: string }): Refused {
  try {
    return new Refused(problem as unknown as Refusal);
  } catch {
    // A newer server has reasons that this app cannot word.
    return new Refused({ code: 'malformed_request', reason: problem.detail });
  }
}
