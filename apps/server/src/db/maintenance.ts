import { startRounds } from '../rounds';
import type { Database } from './database';
import { runAlone } from './engine';

export const MAINTENANCE_INTERVAL_MS = 60_000;
const MAX_TABLES_PER_ROUND = 4;
/** 16 MB. Vacuuming and analysing a larger table would keep a sale waiting for up to seconds. */
const LARGE_TABLE_PAGES = 2000;
const ROUNDS_UNTIL_QUIET = 10;

/**
 * The embedded database has no checkpointer and no autovacuum; this does their work, one statement at a time. A table
 * is tended when it has grown by a tenth, but a large one waits for a quiet spell until it has grown by half.
 */
export async function maintainEmbedded({ engine }: Database, { isQuiet = false } = {}): Promise<void> {
  const run = runAlone(engine);
  await run('checkpoint', null);
  for (const table of ['business_counters', 'sequences', 'outbox', 'outbox_leases', 'shifts', 'stock_levels']) {
    await run(`vacuum ${table}`, null);
  }
  const { rows: grown } = await run(
    `select oid::regclass::text as name from pg_class
     where relkind = 'r' and relnamespace = 'public'::regnamespace and pg_relation_size(oid) / 8192
       > 8 + relpages * case when relpages < ${LARGE_TABLE_PAGES} or $1 then 1.1 else 1.5 end
     limit ${MAX_TABLES_PER_ROUND}`,
    [String(isQuiet)],
  );
  for (const { name } of grown) await run(`vacuum analyze ${name}`, null);
}

/** The returned function stops it, once the round in progress has ended. */
export function scheduleMaintenance(db: Database, onError: (error: unknown) => void): () => Promise<void> {
  let lastWrites: unknown;
  let quietRounds = 0;
  async function round(): Promise<void> {
    const { rows } = await runAlone(db.engine)('select sum(version)::text as writes from business_counters', []);
    quietRounds = rows[0]?.writes === lastWrites ? quietRounds + 1 : 0;
    lastWrites = rows[0]?.writes;
    await maintainEmbedded(db, { isQuiet: quietRounds >= ROUNDS_UNTIL_QUIET });
  }
  return startRounds(round, MAINTENANCE_INTERVAL_MS, onError).stop;
}
