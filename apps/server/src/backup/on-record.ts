import type { Database } from '../db/database';
import { isDiskFull } from '../db/faults';
import { OperatorError } from '../store/operator-error';
import { type Backup, writeBackup } from './write-backup';

type Outcome = { size_bytes: number } | { failure: 'disk_full' | 'other' };

/** Makes a backup, and notes for Settings how it went. */
export async function backUpOnRecord(
  { db, embedded }: { db: Database; embedded: boolean },
  path: string,
  now: Date,
  signal?: AbortSignal,
): Promise<Backup> {
  const note = (outcome: Outcome): Promise<unknown> =>
    db.transaction(
      (tx) =>
        tx
          .insertInto('backup_runs')
          .values({ started_at: now, ...outcome })
          .execute(),
      'background',
    );
  const backup = await writeBackup({ engine: db.engine, embedded }, path, now, signal).catch(async (error: Error) => {
    // What stopped the backup may stop this too, and is the error to report.
    if (!signal?.aborted) await note({ failure: isDiskFull(error) ? 'disk_full' : 'other' }).catch(() => {});
    throw new OperatorError(`No backup was made at ${path}: ${error.message}`, { cause: error });
  });
  await note({ size_bytes: backup.sizeBytes });
  return backup;
}
