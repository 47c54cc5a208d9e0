import fs from 'node:fs';
import { join } from 'node:path';
import { openEmbeddedEngine } from '../db/embedded-engine';
import { type Engine, inTransaction } from '../db/engine';
import { appliedMigrations, applyMigrations, pendingMigrations } from '../db/migrate';
import { openPostgresEngine } from '../db/postgres-engine';
import { lockFolder } from '../store/folder-lock';
import { fingerprintOf } from '../store/installation';
import { OperatorError } from '../store/operator-error';
import { SecretKey } from '../store/secret-key';
import type { StoreOptions } from '../store/store';
import { syncPath } from '../store/sync-path';
import { startNewHistory } from './aftermath';
import { type Contents, readArchive, verifyArchive } from './archive';
import { loadTables } from './load';

interface RestoreOptions extends StoreOptions {
  /** Sets aside the embedded database that the folder already holds. */
  replace?: boolean | undefined;
  /** Goes on although the key is not the backup's, which leaves its certificates unreadable. */
  withoutKey?: boolean | undefined;
  now: Date;
}

interface Restored extends Contents {
  hasKey: boolean;
  /** Where the database that was replaced now is. */
  setAside?: string | undefined;
}

export function holdsKey({ dataDir, secretKey }: StoreOptions, { keyFingerprint }: Contents): boolean {
  if (keyFingerprint === null) return true;
  if (!secretKey && !fs.existsSync(join(dataDir, 'secret.key'))) return false;
  return fingerprintOf(secretKey ? new SecretKey(secretKey) : SecretKey.inFolder(dataDir)) === keyFingerprint;
}

/** In one transaction: the tables as the backup's version made them, its rows, and the later migrations. Closes `engine`. */
export async function fillDatabase(
  engine: Engine,
  path: string,
  contents: Contents,
  options: RestoreOptions,
): Promise<void> {
  await inTransaction(engine, async (run) => {
    await applyMigrations(run, []);
    if ((await appliedMigrations(run)).length > 0) {
      throw new OperatorError('The database is not empty. Make a new one, and point DATABASE_URL at it.');
    }
    await applyMigrations(run, contents.migrations);
    await loadTables(run, readArchive(path), !options.databaseUrl);
    await applyMigrations(run);
    await startNewHistory(run, { ...contents, sizeBytes: fs.statSync(path).size }, options.now);
  }).finally(() => engine.close());
}

/** Built aside and renamed into place, so that the old database, even one that no longer opens, is never harmed. */
async function restoreEmbedded(path: string, contents: Contents, options: RestoreOptions): Promise<string | undefined> {
  const { dataDir, now } = options;
  const [target, draft] = [join(dataDir, 'database'), join(dataDir, 'database.restoring')];
  const unlock = await lockFolder(dataDir);
  const discardDraft = (): void => fs.rmSync(draft, { recursive: true, force: true });
  try {
    const setAside = fs.existsSync(target) ? `${target}.before-restore-${now.getTime()}` : undefined;
    if (setAside && !options.replace) {
      throw new OperatorError(`${dataDir} already holds a database. Add --replace to set that one aside.`);
    }
    discardDraft();
    await fillDatabase(await openEmbeddedEngine(draft), path, contents, options);
    if (setAside) fs.renameSync(target, setAside);
    fs.renameSync(draft, target);
    syncPath(dataDir);
    return setAside;
  } finally {
    discardDraft();
    unlock();
  }
}

/** All or nothing. The file is read through and checked before anything is written. */
export async function restoreBackup(path: string, options: RestoreOptions): Promise<Restored> {
  const contents = await verifyArchive(path);
  pendingMigrations(contents.migrations);
  const hasKey = holdsKey(options, contents);
  if (!hasKey && !options.withoutKey) {
    throw new OperatorError(
      `The backup needs the secret key of the server that made it. Put that secret.key in ${options.dataDir}, or set ` +
        'POS_SECRET_KEY. If it is lost, add --without-key: each certificate must then be uploaded again.',
    );
  }
  fs.mkdirSync(options.dataDir, { recursive: true, mode: 0o700 });
  if (!options.databaseUrl) return { ...contents, hasKey, setAside: await restoreEmbedded(path, contents, options) };
  // A connection that is lost fails the statement that is using it.
  const engine = openPostgresEngine(options.databaseUrl, () => {});
  await fillDatabase(engine, path, contents, options);
  return { ...contents, hasKey };
}
