import { type Engine, inTransaction, ONCE, type Run, runAlone } from '../db/engine';
import { appliedMigrations, MIGRATION_LOCK } from '../db/migrate';
import { quoted, type TableShape, tableShapes } from './catalogue';

/** The whole database as of one moment, to be read at leisure while it goes on changing. */
export interface Snapshot {
  migrations: string[];
  tables: TableShape[];
  keyFingerprint: string | null;
  /** The rows stored in these blocks, each as a JSON array of its values' text. */
  read(table: TableShape, fromBlock: number, toBlock: number): Promise<string[]>;
}

type WithSnapshot = <Result>(engine: Engine, work: (snapshot: Snapshot) => Promise<Result>) => Promise<Result>;

async function describe(run: Run): Promise<Omit<Snapshot, 'read'>> {
  const [installation] = (await run('select key_fingerprint from installation', [])).rows;
  return {
    migrations: await appliedMigrations(run),
    tables: await tableShapes(run),
    keyFingerprint: installation ? String(installation.key_fingerprint) : null,
  };
}

const within = (place: string, from: number, to: number): string =>
  `${place} >= '(${from},0)'::tid and ${place} < '(${to},0)'::tid`;

async function linesOf(run: Run, { columns }: TableShape, rows: string): Promise<string[]> {
  const values = columns.map(({ name }) => `${quoted(name)}::text`).join(', ');
  const found = await run(`${ONCE} select array_to_json(array[${values}])::text as line from (${rows}) as page`, []);
  return found.rows.map(({ line }) => line as string);
}

/** A server keeps the moment itself, in a transaction on a connection of its own. */
export const withServerSnapshot: WithSnapshot = async (engine, work) => {
  const { run, release } = await engine.acquire('background');
  try {
    await run(`select pg_advisory_lock_shared(${MIGRATION_LOCK})`, null);
    await run(
      `begin isolation level repeatable read read only;
       set local datestyle = iso; set local idle_in_transaction_session_timeout = 0`,
      null,
    );
    // A table that is replaced or emptied whole does not keep its rows for an earlier snapshot.
    const tables = (await tableShapes(run)).map(({ name }) => quoted(name));
    await run(`lock ${tables.join(', ')} in access share mode`, null);
    return await work({
      ...(await describe(run)),
      read: (table, from, to) =>
        linesOf(run, table, `select * from ${quoted(table.name)} where ${within('ctid', from, to)}`),
    });
  } finally {
    await run(`rollback; select pg_advisory_unlock_shared(${MIGRATION_LOCK})`, null).catch(() => {});
    release();
  }
};

const WATCH = `
  create schema backup;
  create table backup.displaced (table_name name, place tid, writer xid, image text);
  create index on backup.displaced (table_name, place);
  create function backup.keep() returns trigger language plpgsql security definer as $$
  begin
    insert into backup.displaced values (tg_table_name, old.ctid, old.xmin, old::text);
    return null;
  end $$`;

/** Also clears what a backup that was cut short left behind. */
export async function stopWatching(engine: Engine): Promise<void> {
  await runAlone(engine)('drop schema if exists backup cascade', null);
}

/**
 * The embedded database has one connection, which a long transaction would keep from the tills. So it is read in
 * slices: a row written since the moment is passed over, and one changed or deleted since is taken from the copy that
 * a trigger kept of it. A row that nobody changes never moves, so each is read once.
 */
export const withEmbeddedSnapshot: WithSnapshot = async (engine, work) => {
  const run = runAlone(engine);
  await stopWatching(engine);
  try {
    await run(WATCH, null);
    for (const { name } of await tableShapes(run)) {
      const events = `after update or delete on ${quoted(name)}`;
      await run(`create trigger keep_for_backup ${events} for each row execute function backup.keep()`, null);
    }
    const { moment, ...described } = await inTransaction(engine, async (run) => {
      const { rows } = await run('select pg_current_xact_id()::xid::text as id', []);
      await run('delete from backup.displaced', null);
      return { moment: String(rows[0]?.id), ...(await describe(run)) };
    });
    const isOlder = (writer: string): string => `age(${writer}) > age('${moment}'::xid)`;
    return await work({
      ...described,
      read: (table, from, to) =>
        linesOf(
          run,
          table,
          `select * from ${quoted(table.name)} where ${within('ctid', from, to)} and ${isOlder('xmin')}
           union all select (image::public.${quoted(table.name)}).* from backup.displaced
           where table_name = '${table.name}' and ${within('place', from, to)} and ${isOlder('writer')}`,
        ),
    });
  } finally {
    await stopWatching(engine);
  }
};
