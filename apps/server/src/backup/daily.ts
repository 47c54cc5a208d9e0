import { join } from 'node:path';
import type { Database } from '../db/database';
import { isDiskFull } from '../db/faults';
import { backupName, removeFiles } from './folder';
import { type Backup, DRAFT_SUFFIX, writeBackup } from './write-backup';

export const DEFAULT_DAILY_KEPT = 14;
const DAY_MS = 86_400_000;
const RETRY_MS = 3_600_000;
/** Also the wait after starting, which leaves the first sales of the day alone. */
const LOOK_EVERY_MS = 5 * 60_000;

/** Makes a backup, and notes for Settings how it went. */
export async function backUpOnRecord(
  { db, embedded }: { db: Database; embedded: boolean },
  path: string,
  now: Date,
  signal?: AbortSignal,
): Promise<Backup> {
  const note = (outcome: { size_bytes: number } | { failure: 'disk_full' | 'other' }): Promise<unknown> =>
    db.transaction(
      (tx) =>
        tx
          .insertInto('backup_runs')
          .values({ started_at: now, ...outcome })
          .execute(),
      'background',
    );
  const backup = await writeBackup({ engine: db.engine, embedded }, path, now, signal).catch(async (error: unknown) => {
    // What stopped the backup may stop this too, and is the error to report.
    if (!signal?.aborted) await note({ failure: isDiskFull(error) ? 'disk_full' : 'other' }).catch(() => {});
    throw error;
  });
  await note({ size_bytes: backup.sizeBytes });
  return backup;
}

export interface DailyOptions {
  folder: string;
  kept: number;
  now(): Date;
  onError(error: unknown): void;
}

export interface DailyBackups {
  /** Makes the day's backup, if it is due. */
  look(): Promise<void>;
  /** Gives up a backup in progress. */
  stop(): Promise<void>;
}

/** For the embedded database. Due a day after the last, at whatever hour, since a shop's computer is off at night. */
export function startDailyBackups(db: Database, { folder, kept, now, onError }: DailyOptions): DailyBackups {
  const stopping = new AbortController();
  let round = Promise.resolve();

  async function backUpIfDue(): Promise<void> {
    const at = now();
    const latest = await db.transaction(
      (tx) =>
        tx
          .selectFrom('backup_runs')
          .selectAll()
          .where('started_at', '<=', at)
          .orderBy('started_at', 'desc')
          .limit(1)
          .executeTakeFirst(),
      'background',
    );
    if (latest && at.getTime() - latest.started_at.getTime() < (latest.failure ? RETRY_MS : DAY_MS - RETRY_MS)) return;
    removeFiles(folder, (names) => names.filter((name) => name.endsWith(DRAFT_SUFFIX)));
    const made = backupName('daily', at);
    await backUpOnRecord({ db, embedded: true }, join(folder, made), at, stopping.signal);
    // The new one stays even if a wrong clock makes it sort first.
    removeFiles(folder, (names) =>
      names
        .filter((name) => /^daily-.*\.backup\.gz$/.test(name) && name !== made)
        .reverse()
        .slice(kept - 1),
    );
  }

  function look(): Promise<void> {
    round = round.then(backUpIfDue).catch((error: unknown) => void (stopping.signal.aborted || onError(error)));
    return round;
  }
  const timer = setInterval(look, LOOK_EVERY_MS).unref();
  return {
    look,
    stop() {
      clearInterval(timer);
      stopping.abort();
      return round;
    },
  };
}
