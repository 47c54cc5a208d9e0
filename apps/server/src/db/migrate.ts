import { OperatorError } from '../store/operator-error';
import { type Engine, inTransaction, type Run } from './engine';
import { MIGRATIONS } from './migrations';

/** Any constant: it only keeps two starting servers from migrating at once, or one from doing so during a backup. */
export const MIGRATION_LOCK = 7_310_032;

export async function appliedMigrations(run: Run): Promise<string[]> {
  const { rows } = await run("select from pg_tables where schemaname = 'public' and tablename = 'migrations'", []);
  if (rows.length === 0) return [];
  return (await run('select name from migrations order by name', [])).rows.map((row) => String(row.name));
}

/** What this version has to add to data that has had `applied`. Throws if the data is newer. */
export function pendingMigrations(applied: string[]): string[] {
  const unknown = applied.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw new OperatorError(`The data was written by a newer version (migration ${unknown}). Install that version.`);
  }
  return Object.keys(MIGRATIONS).filter((name) => !applied.includes(name));
}

/** Within a transaction, applies what the database has not had: all of it, or `only` these. */
export async function applyMigrations(run: Run, only?: string[]): Promise<void> {
  await run(
    `select pg_advisory_xact_lock(${MIGRATION_LOCK});
     create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`,
    null,
  );
  for (const name of pendingMigrations(await appliedMigrations(run))) {
    if (only && !only.includes(name)) continue;
    await run(MIGRATIONS[name] as string, null);
    await run('insert into migrations (name) values ($1)', [name]);
  }
}

export const migrate = (engine: Engine): Promise<void> => inTransaction(engine, applyMigrations);
