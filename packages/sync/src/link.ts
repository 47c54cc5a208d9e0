import { type BusinessEndpoint, type InputOf, type OutputOf, Refused } from '@pos/core';
import { type Api, Unreachable } from './api';
import type { Owner } from './keys';
import type { Clock } from './ports';

export interface LinkStatus {
  /** False from a request that got no answer until one that does. */
  online: boolean;
  /** Unless `ok`, the queue waits and new commands are refused. */
  access: 'ok' | 'needs_sign_in' | 'ended';
  /** The last pull, by the device's clock. It survives a restart, as does the offset. */
  lastContactAt: number | null;
  /** The server's clock less the device's. */
  clockOffsetMs: number;
  /** The last write to the device's store failed. */
  storeFailed: boolean;
}

/** One person's line to one business. What each call shows about the connection and the session goes into `status`. */
export class Link {
  status: LinkStatus = { online: true, access: 'ok', lastContactAt: null, clockOffsetMs: 0, storeFailed: false };

  constructor(
    private readonly api: Api,
    private readonly owner: Owner,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {}

  report(news: Partial<LinkStatus>): void {
    this.status = { ...this.status, ...news };
    this.onChange();
  }

  serverNow(): number {
    return this.clock.now() + this.status.clockOffsetMs;
  }

  async call<E extends BusinessEndpoint>(endpoint: E, input: InputOf<E>, timeoutMs?: number): Promise<OutputOf<E>> {
    try {
      const output = await this.api.call(endpoint, input, { ...this.owner, timeoutMs });
      this.report({ online: true, access: 'ok' });
      return output;
    } catch (error) {
      if (error instanceof Unreachable) this.report({ online: false });
      if (error instanceof Refused) this.report({ online: true, access: accessAfter(error) ?? this.status.access });
      throw error;
    }
  }
}

/** What a refusal says about the session, if anything. */
export function accessAfter({ problem }: Refused): LinkStatus['access'] | undefined {
  if (problem.code === 'unauthenticated') return 'needs_sign_in';
  return problem.code === 'forbidden' && problem.permission === 'member' ? 'ended' : undefined;
}
