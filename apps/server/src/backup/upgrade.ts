import { join } from 'node:path';
import { runAlone } from '../db/engine';
import { appliedMigrations, pendingMigrations } from '../db/migrate';
import { OperatorError } from '../store/operator-error';
import { backupFolder, backupName } from './folder';
import { type Source, writeBackup } from './write-backup';

/** Data is never migrated without a backup that the version which wrote it can restore. */
export async function backUpBeforeUpgrade(source: Source, dataDir: string): Promise<void> {
  const applied = await appliedMigrations(runAlone(source.engine));
  if (applied.length === 0 || pendingMigrations(applied).length === 0) return;
  const now = new Date();
  const path = join(backupFolder(dataDir), backupName('before-upgrade', now));
  await writeBackup(source, path, now).catch((error: Error) => {
    throw new OperatorError(`The data was not upgraded, because its backup to ${path} failed: ${error.message}`);
  });
}
