import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { verifyArchive } from '../backup/archive';
import { askServerForBackup } from '../backup/errand';
import { backupFolder, backupName } from '../backup/folder';
import type { BackupSettings } from '../backup/keeper';
import { backUpOnRecord } from '../backup/on-record';
import { restoreBackup } from '../backup/restore';
import type { Backup } from '../backup/write-backup';
import { isDatabaseLost, isDiskFull } from '../db/faults';
import { pendingMigrations } from '../db/migrate';
import { FolderInUse } from '../store/folder-lock';
import { acceptNewKey } from '../store/installation';
import { OperatorError } from '../store/operator-error';
import { openStore, type Store, type StoreOptions } from '../store/store';
import { logError } from './log';
import { operatorPath, storeOptions } from './settings';

const open = (options: StoreOptions): Promise<Store> =>
  openStore(options, (error) => logError(error, 'a database connection'));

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

async function backUpStore(options: StoreOptions, path: string): Promise<Backup> {
  if (!options.databaseUrl && !existsSync(join(options.dataDir, 'database'))) {
    throw new OperatorError(`There is no database in ${options.dataDir}. Name the data folder with --data.`);
  }
  const store = await open(options).catch((error) => (error instanceof FolderInUse ? null : Promise.reject(error)));
  return store
    ? backUpOnRecord(store, path, new Date()).finally(store.close)
    : askServerForBackup(options.dataDir, path);
}

export async function backup(flags: { data?: string; to?: string }): Promise<void> {
  const options = storeOptions(flags);
  const { path, rows, sizeBytes } = await backUpStore(options, destination(flags.to, options.dataDir));
  const key = options.secretKey ? 'POS_SECRET_KEY' : join(options.dataDir, 'secret.key');
  console.log(`Saved and verified ${path} (${rows} rows, ${Math.ceil(sizeBytes / 1024)} KB).`);
  console.log(`It does not hold the secret key, which a restore needs. Keep a copy of ${key} apart from it.`);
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
    const store = await open(options);
    await store.db.transaction((tx) => acceptNewKey(tx, store.key, now)).finally(store.close);
  }
  const notes = [
    `Restored ${restored.rows} rows as of ${restored.madeAt}.`,
    restored.setAside && `The database that was here is now ${restored.setAside}.`,
    !restored.hasKey && 'A new secret key is in use: each business must upload its certificate again.',
    'Never start the server that made this backup again. Start this one, and then:',
    '  1. Sign in on every till, which gives back the sales made since.',
    '  2. As an administrator, confirm in Settings > Backups where each range resumes. No e-CF is issued until then.',
  ];
  console.log(notes.filter(Boolean).join('\n'));
}
