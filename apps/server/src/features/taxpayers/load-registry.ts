import type { Day } from '@pos/core';
import { RegistryFileError, type RegistryRow, type RegistryTally, readRegistry } from '@pos/sheets';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';

const BATCH_ROWS = 10_000;
/** The registry only grows, so a much shorter one is a download or a copy that was cut. */
const LEAST_SHARE_OF_EARLIER = 0.9;

interface RegistryLoad {
  path: string;
  today: Day;
  acceptSmaller?: boolean | undefined;
  onProgress?(share: number): void;
}

async function insert(tx: Tx, rows: RegistryRow[], today: Day): Promise<void> {
  const json = JSON.stringify(rows.map((row) => [row.taxId, row.legalName, row.tradeName, row.status]));
  await sql`insert into taxpayers_next
            select r ->> 0, r ->> 1, r ->> 2, r ->> 3, ${today}::date from jsonb_array_elements(${json}::jsonb) r
            on conflict do nothing`.execute(tx);
}

async function countOf(tx: Tx, table: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from ${sql.table(table)}`.execute(tx);
  return rows[0]?.count ?? 0;
}

/**
 * Fills a new table and puts it in the old one's place, so that running servers answer from the old one until the
 * commit. The caller's transaction makes it whole or nothing. Of two rows with one number, the first is kept.
 */
export async function loadRegistry(tx: Tx, load: RegistryLoad): Promise<RegistryTally & { taxpayers: number }> {
  await sql`select pg_advisory_xact_lock(hashtext('taxpayers'))::text`.execute(tx);
  await sql`create table taxpayers_next (like taxpayers including all)`.execute(tx);
  await sql`alter table taxpayers_next enable row level security`.execute(tx);
  const batch: RegistryRow[] = [];
  const tally = await readRegistry(load.path, async (rows, share) => {
    batch.push(...rows);
    if (batch.length < BATCH_ROWS) return;
    await insert(tx, batch.splice(0), load.today);
    load.onProgress?.(share);
  });
  await insert(tx, batch, load.today);

  const [taxpayers, earlier] = [await countOf(tx, 'taxpayers_next'), await countOf(tx, 'taxpayers')];
  if (taxpayers < earlier * LEAST_SHARE_OF_EARLIER && !load.acceptSmaller) {
    throw new RegistryFileError(
      `It has ${taxpayers} taxpayers and the loaded registry has ${earlier}, so it may be cut short. ` +
        'Download it again, or add --accept-smaller.',
    );
  }
  await sql`drop table taxpayers`.execute(tx);
  await sql`alter table taxpayers_next rename to taxpayers`.execute(tx);
  return { ...tally, taxpayers };
}
