import { OperatorError } from '../store/operator-error';
import type { Engine } from './engine';
import { MIGRATIONS } from './migrations';

/** Any constant: it only keeps two starting servers from migrating at once. */
const MIGRATION_LOCK = 7_310_032;

/** Applies, in one transaction, the migrations that the database has not had. */
export async function migrate(engine: Engine): Promise<void> {
  const { run, release } = await engine.acquire('foreground');
  try {
    await run(
      `begin;
       select pg_advisory_xact_lock(${MIGRATION_LOCK});
       create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`,
      null,
    );
    const applied = (await run('select name from migrations', [])).rows.map((row) => String(row.name));
    const unknown = applied.find((name) => !(name in MIGRATIONS));
    if (unknown) {
      throw new OperatorError(`The data was written by a newer version (migration ${unknown}). Install that version.`);
    }
    for (const [name, statements] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await run(statements, null);
      await run('insert into migrations (name) values ($1)', [name]);
    }
    await run('commit', null);
  } catch (error) {
    await run('rollback', null);
    throw error;
  } finally {
    release();
  }
}
