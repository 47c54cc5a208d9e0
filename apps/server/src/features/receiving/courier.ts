import { Refused } from '@pos/core';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { ChangeFeed } from '../../db/change-feed';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { DgiiFailure, PeerFailure, Peers } from '../../dgii';
import type { Services } from '../../services';
import { loadBusiness } from '../business';
import { issuerOf, PRODUCTION } from '../fiscal';
import { ERRANDS, type Result } from './errands';

/** The waits after each failure, four days in all. Then a person must ask for more. */
const RETRY_DELAYS_S = [10, 60, 300, 900, 3600, 10_800, 21_600, 43_200, 86_400, 86_400, 86_400];
/** A row whose sender died is taken up again after this long. */
const CLAIM_MS = 5 * 60_000;
const GATHER_MS = 500;
const SWEEP_MS = 5000;
const MAX_LANES = 64;

/** A lane's rows go one at a time. Each other party has its own, and checks do not hold up approvals. */
const LANE = sql<string>`business_id || ' ' || case when kind in ('check', 'approval_to_dgii') then kind else party_tax_id end`;

export interface Courier {
  /** Does everything that is due now. */
  flush(): Promise<void>;
  /** From now on, works by itself. */
  start(feed: ChangeFeed): void;
  stop(): Promise<void>;
}

async function claim(tx: Tx, lane: string, now: Date): Promise<Row<'exchanges'> | undefined> {
  const { rows } = await sql<Row<'exchanges'>>`
    update exchanges set due_at = ${new Date(now.getTime() + CLAIM_MS)}
    where (business_id, id) = (
      select business_id, id from exchanges where status = 'queued' and due_at <= ${now} and ${LANE} = ${lane}
      order by due_at, version limit 1 for update skip locked
    ) returning *`.execute(tx);
  return rows[0];
}

async function record(tx: Tx, row: Row<'exchanges'>, { standing, ...result }: Result, now: Date): Promise<void> {
  await lockBusiness(tx, row.business_id);
  const delayS = RETRY_DELAYS_S[row.failures];
  const isRetried = result.status === 'queued';
  await tx
    .updateTable('exchanges')
    .set({
      detail: null,
      ...result,
      status: isRetried && delayS === undefined ? 'failed' : result.status,
      failures: row.failures + Number(isRetried),
      tried_at: now,
      due_at: new Date(now.getTime() + (delayS ?? 0) * 1000),
    })
    .where('business_id', '=', row.business_id)
    .where('id', '=', row.id)
    .execute();
  if (!standing) return;
  await tx
    .updateTable('inbox')
    .set({ standing })
    .where('business_id', '=', row.business_id)
    .where('id', '=', row.inbox_id)
    .where('standing', '<>', 'valid')
    .execute();
}

/** Works through `exchanges`, apart from the outbox to DGII, so that no other taxpayer can delay that. */
export function createCourier(services: Services): Courier {
  const peers = new Peers(services.simulated ? 'loopback' : 'internet');
  const inBackground = <Value>(work: (tx: Tx) => Promise<Value>) => services.db.transaction(work, 'background');
  const running = new Map<string, Promise<void>>();
  let opening = Promise.resolve();
  let [sweeper, gatherer]: (NodeJS.Timeout | undefined)[] = [];
  let stopped = false;

  async function attempt(row: Row<'exchanges'>): Promise<Result> {
    try {
      const self = await inBackground(async (tx) =>
        issuerOf(tx, services, await loadBusiness(tx, row.business_id), PRODUCTION),
      );
      return await ERRANDS[row.kind]({ services, peers, self, row });
    } catch (error) {
      if (!(error instanceof PeerFailure || error instanceof DgiiFailure || error instanceof Refused)) throw error;
      return { status: 'kind' in error && error.kind === 'unsafe' ? 'unsafe' : 'queued', detail: error.message };
    }
  }

  async function drain(lane: string): Promise<void> {
    while (!stopped) {
      const row = await inBackground((tx) => claim(tx, lane, services.now()));
      if (!row) return;
      const result = await attempt(row);
      await inBackground((tx) => record(tx, row, result, services.now()));
    }
  }

  async function openLanes(): Promise<void> {
    if (stopped) return;
    const due = sql<{ lane: string }>`
      select ${LANE} as lane from exchanges where status = 'queued' and due_at <= ${services.now()}
      group by 1 order by min(due_at) limit ${MAX_LANES}`;
    for (const { lane } of (await services.db.statement(due, 'background')).rows) {
      if (running.has(lane) || running.size >= MAX_LANES) continue;
      const run = drain(lane)
        .catch((error: unknown) => services.logError(error, 'exchanging an e-CF'))
        .finally(() => running.delete(lane));
      running.set(lane, run);
    }
  }

  function wake(): void {
    gatherer = undefined;
    opening = opening.then(openLanes).catch((error: unknown) => services.logError(error, 'reading the exchanges'));
  }

  async function settle(): Promise<void> {
    await opening;
    await Promise.all(running.values());
  }

  return {
    flush() {
      wake();
      return settle();
    },
    start(feed) {
      sweeper = setInterval(wake, SWEEP_MS);
      feed.on('change', () => {
        if (!stopped) gatherer ??= setTimeout(wake, GATHER_MS);
      });
    },
    stop() {
      stopped = true;
      clearInterval(sweeper);
      clearTimeout(gatherer);
      peers.close();
      return settle();
    },
  };
}
