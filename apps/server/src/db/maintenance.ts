import type { Database } from './database';
import { runAlone } from './engine';

export const MAINTENANCE_INTERVAL_MS = 60_000;
const MAX_TABLES_PER_ROUND = 4;

/** The embedded database has no checkpointer and no autovacuum; this does their work, one short statement at a time. */
export async function maintainEmbedded({ engine }: Database): Promise<void> {
  const run = async (statement: string, params: [] | null = null): Promise<Record<string, unknown>[]> =>
    (await runAlone(engine)(statement, params)).rows;
  await run('checkpoint');
  await run('vacuum business_counters, sequences, outbox, outbox_leases, shifts, stock_levels');
  const grown = await run(
    `select oid::regclass::text as name from pg_class
     where relkind = 'r' and relnamespace = 'public'::regnamespace
       and pg_relation_size(oid) / 8192 > relpages * 1.1 + 8
     limit ${MAX_TABLES_PER_ROUND}`,
    [],
  );
  for (const { name } of grown) await run(`vacuum analyze ${name}`);
}

/** The returned function stops it, once the round in progress has ended. */
export function scheduleMaintenance(db: Database, onError: (error: unknown) => void): () => Promise<void> {
  let round = Promise.resolve();
  const timer = setInterval(() => {
    round = round.then(() => maintainEmbedded(db)).catch(onError);
  }, MAINTENANCE_INTERVAL_MS).unref();
  return () => {
    clearInterval(timer);
    return round;
  };
}
