import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { verifyArchive } from '../backup/archive';
import { askServerForBackup } from '../backup/errand';
import { backupFolder, backupName } from '../backup/folder';
import type { BackupSettings } from '../backup/keeper';
import { backUpOnRecord } from '../backup/on-record';
import { holdsKey, restoreBackup } from '../backup/restore';
import { type Backup, writeBackup } from '../backup/write-backup';
import { createDatabase } from '../db/database';
import { runAlone } from '../db/engine';
import { isDatabaseLost, isDiskFull } from '../db/faults';
import { appliedMigrations, pendingMigrations } from '../db/migrate';
import { FolderInUse } from '../store/folder-lock';
import { acceptNewKey } from '../store/installation';
import { OperatorError } from '../store/operator-error';
import { openStore, type StoreOptions, withEngine } from '../store/store';
import { logError } from './log';
import { operatorPath, storeOptions } from './settings';

const onError = (error: Error): void => logError(error, 'a database connection');

export function backupSettings(): BackupSettings {
  const { POS_BACKUP_DIR: folder, POS_BACKUPS_KEPT: kept } = process.env;
  if (kept && !/^\d{1,4}$/.test(kept)) throw new OperatorError('POS_BACKUPS_KEPT must be a whole number, like 14.');
  return { folder: folder ? operatorPath(folder) : undefined, kept: kept ? Number(kept) : undefined };
}

function destination(to: string | undefined, dataDir: string): string {
  const name = backupName('manual', new Date());
  if (!to) return join(backupSettings().folder ?? backupFolder(dataDir), name);
  const path = operatorPath(to);
  const existing = statSync(path, { throwIfNoEntry: false });
  if (existing && !existing.isDirectory()) throw new OperatorError(`${path} already exists. Choose another name.`);
  return existing || /[/\\]$/.test(to) ? join(path, name) : path;
}

/** Migrates nothing and makes no key: an older version may still be serving the data, from another folder. */
async function backUpStore(options: StoreOptions, path: string): Promise<Backup> {
  if (!options.databaseUrl && !existsSync(join(options.dataDir, 'database'))) {
    throw new OperatorError(`There is no database in ${options.dataDir}. Name the data folder with --data.`);
  }
  const [embedded, now] = [!options.databaseUrl, new Date()];
  return withEngine(options, onError, async (engine, close) => {
    const applied = await appliedMigrations(runAlone(engine));
    if (applied.length === 0) throw new OperatorError('The database is empty. Check DATABASE_URL and --data.');
    const made =
      pendingMigrations(applied).length > 0
        ? await writeBackup({ engine, embedded }, path, now)
        : await backUpOnRecord({ db: createDatabase(engine), embedded }, path, now);
    await close();
    return made;
  }).catch((error) =>
    error instanceof FolderInUse ? askServerForBackup(options.dataDir, path) : Promise.reject(error),
  );
}

export async function backup(flags: { data?: string; to?: string }): Promise<void> {
  const options = storeOptions(flags);
  const made = await backUpStore(options, destination(flags.to, options.dataDir));
  const { path, rows, sizeBytes } = made;
  const key = options.secretKey ? 'POS_SECRET_KEY' : join(options.dataDir, 'secret.key');
  console.log(`Saved and verified ${path} (${rows} rows, ${Math.ceil(sizeBytes / 1024)} KB).`);
  const advice = holdsKey(options, made)
    ? `Keep a copy of ${key} apart from it.`
    : `That key is NOT in ${key}: find the one that the server runs with, and keep a copy apart.`;
  console.log(`It does not hold the secret key, which a restore needs. ${advice}`);
}

export async function verifyBackup(file: string): Promise<void> {
  const { madeAt, rows, migrations } = await verifyArchive(operatorPath(file));
  pendingMigrations(migrations);
  console.log(`The backup is whole: ${rows} rows as of ${madeAt}. This version can restore it.`);
}

function explain(error: Error): never {
  if (isDiskFull(error)) throw new OperatorError('Nothing was restored: the disk is full.');
  throw isDatabaseLost(error) ? new OperatorError(`Nothing was restored: ${error.message}`) : error;
}

export async function restore(
  file: string,
  flags: { data?: string; replace?: boolean; withoutKey?: boolean },
): Promise<void> {
  const options = storeOptions(flags);
  const now = new Date();
  console.log('Checking and restoring the backup…');
  const restored = await restoreBackup(operatorPath(file), { ...flags, ...options, now }).catch(explain);
  if (!restored.hasKey) {
    const store = await openStore(options, onError);
    await store.db.transaction((tx) => acceptNewKey(tx, store.key, now)).finally(store.close);
  }
  const notes = [
    `Restored ${restored.rows} rows as of ${restored.madeAt}.`,
    restored.setAside && `The database that was here is now ${restored.setAside}.`,
    !restored.hasKey && 'A new secret key is in use: each business must upload its certificate again.',
    'Never start the server that made this backup again. Start this one at the same address, and then:',
    '  1. Sign in on every till, which gives back the sales made since.',
    '  2. As an administrator, confirm in Settings > Backups where each range resumes. No e-CF is issued until then.',
    '  3. Do again what was done away from the tills. Anyone deactivated since can sign in, and old passwords are back.',
  ];
  console.log(notes.filter(Boolean).join('\n'));
}
