import { sql } from 'kysely';
import type { ChangeFeed } from '../../db/change-feed';
import type { Services } from '../../services';
import { deliverBatch } from './deliver';
import { deliverVoiding } from './deliver-voidings';
import { withLease } from './lease';
import { numberWaitingSales } from './number-waiting';

/** Lets a run of sales gather into one batch, and the sale's own reply leave first. */
const GATHER_MS = 150;
/** Picks up what no write announced: retries, and the work of a process that died. */
const SWEEP_MS = 5000;

interface Backlog {
  id: string;
  /** When there is next something to send. */
  due: Date | null;
  /** A sale waits for a number. */
  waiting: boolean;
  /** An ANECF waits for DGII's answer. */
  voids: boolean;
}

export interface Outbox {
  /** Does everything that is due now, for every business. */
  flush(): Promise<void>;
  /** From now on, works by itself. */
  start(feed: ChangeFeed): void;
  stop(): Promise<void>;
}

/** Each business is drained on its own, so that one's outage or bad certificate never delays another's. */
export function createOutbox(services: Services, { soleProcess }: { soleProcess: boolean }): Outbox {
  const running = new Map<string, Promise<void>>();
  const timers = new Map<string, NodeJS.Timeout>();
  let sweeper: NodeJS.Timeout | undefined;
  let stopped = false;

  /** Of every business, or of the one given. */
  async function backlog(businessId?: string): Promise<Backlog[]> {
    const query = sql<Backlog>`
      select business_id as id, min(due_at) filter (where task in ('deliver', 'void')) as due,
        bool_or(task = 'number') as waiting, bool_or(task = 'void') as voids
      from (
        select business_id, task, due_at from outbox
        union all select business_id, 'void', due_at from voidings where due_at is not null
      ) as work ${businessId ? sql`where business_id = ${businessId}` : sql``} group by business_id`;
    return (await services.db.statement(query, 'background')).rows;
  }

  async function drain(businessId: string): Promise<void> {
    const [work] = await backlog(businessId);
    const waitMs = work?.due ? work.due.getTime() - services.now().getTime() : Number.POSITIVE_INFINITY;
    if (waitMs > 0 && waitMs < SWEEP_MS) drainSoon(businessId, waitMs);
    if (waitMs > 0 && !work?.waiting) return;
    const send = async (held: () => boolean): Promise<void> => {
      const mayGoOn = (): boolean => held() && !stopped;
      if (work?.waiting) await numberWaitingSales(services, businessId, mayGoOn);
      let more = true;
      while (more && mayGoOn()) more = await deliverBatch(services, businessId, mayGoOn);
      more = work?.voids ?? false;
      while (more && mayGoOn()) more = await deliverVoiding(services, businessId);
    };
    await (soleProcess ? send(() => true) : withLease(services.db, businessId, send));
  }

  /** After the drain in progress, if there is one. */
  function drainNext(businessId: string, onStart?: () => void): Promise<void> {
    const run = (running.get(businessId) ?? Promise.resolve())
      .then(() => {
        onStart?.();
        return stopped ? undefined : drain(businessId);
      })
      .catch((error: unknown) => services.logError(error, `sending the e-CF of business ${businessId}`))
      .finally(() => running.get(businessId) === run && running.delete(businessId));
    running.set(businessId, run);
    return run;
  }

  const queued = new Set<string>();
  function drainSoon(businessId: string, delayMs: number): void {
    if (!sweeper || stopped || queued.has(businessId)) return;
    const urgent = delayMs <= GATHER_MS;
    if (urgent) queued.add(businessId);
    clearTimeout(timers.get(businessId));
    const fire = (): void => {
      timers.delete(businessId);
      void drainNext(businessId, () => urgent && queued.delete(businessId));
    };
    timers.set(businessId, setTimeout(fire, delayMs));
  }

  return {
    async flush() {
      await Promise.all((await backlog()).map(({ id }) => drainNext(id)));
    },
    start(feed) {
      const sweep = async (): Promise<void> => {
        const all = await backlog().catch((error: unknown) => services.logError(error, 'reading the outbox'));
        for (const { id } of all ?? []) drainSoon(id, 0);
      };
      sweeper = setInterval(sweep, SWEEP_MS);
      feed.on('change', (businessId) => drainSoon(businessId, GATHER_MS));
      void sweep();
    },
    async stop() {
      stopped = true;
      clearInterval(sweeper);
      for (const timer of timers.values()) clearTimeout(timer);
      services.dgii.close();
      await Promise.all(running.values());
    },
  };
}
