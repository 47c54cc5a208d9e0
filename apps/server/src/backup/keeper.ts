import { join } from 'node:path';
import { HOUR_MS } from '@pos/core';
import type { Database } from '../db/database';
import { answerErrands } from './errand';
import { backupFolder, backupName, removeFiles } from './folder';
import { backUpOnRecord } from './on-record';
import { type Backup, DRAFT_SUFFIX } from './write-backup';

export const DEFAULT_DAILY_KEPT = 14;
/** Under a day, so that a shop which opens at the same hour gets one each morning. */
const DUE_AFTER_MS = 23 * HOUR_MS;
/** Also the wait after starting. */
const LOOK_EVERY_MS = 5 * 60_000;

export interface BackupSettings {
  /** By default, `backups` in the data folder. */
  folder?: string | undefined;
  /** How many daily ones. With 0, none is made. */
  kept?: number | undefined;
}

interface BackupKeeper {
  /** Makes the day's backup, if it is due. */
  look(): Promise<void>;
  /** Gives up a backup in progress. */
  stop(): Promise<void>;
}

/** Backs up the embedded database, one backup at a time: daily, and when the command line asks. */
export function startBackupKeeper(
  db: Database,
  options: BackupSettings & { dataDir: string; now(): Date; onError(error: unknown): void },
): BackupKeeper {
  const { dataDir, now, onError, folder = backupFolder(dataDir), kept = DEFAULT_DAILY_KEPT } = options;
  const stopping = new AbortController();
  let turn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }
  const backUp = (path: string): Promise<Backup> =>
    backUpOnRecord({ db, embedded: true }, path, now(), stopping.signal);

  /** Counted from the last one, at whatever hour, since a shop's computer is off at night. */
  async function isDue(at: Date): Promise<boolean> {
    // A new server that awaits a restore must not crowd the old one's backups out of their folder.
    const anyBusiness = await db.transaction(
      (tx) => tx.selectFrom('businesses').select('id').limit(1).executeTakeFirst(),
      'background',
    );
    if (!anyBusiness) return false;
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
    return !latest || at.getTime() - latest.started_at.getTime() >= (latest.failure ? HOUR_MS : DUE_AFTER_MS);
  }

  async function backUpIfDue(): Promise<void> {
    if (kept === 0 || !(await isDue(now()))) return;
    removeFiles(folder, (names) => names.filter((name) => name.includes('.backup.gz.') && name.endsWith(DRAFT_SUFFIX)));
    const made = backupName('daily', now());
    await backUp(join(folder, made));
    // The new one stays even if a wrong clock makes it sort first.
    const isOlder = (name: string): boolean => /^daily-.*\.backup\.gz$/.test(name) && name !== made;
    removeFiles(folder, (names) =>
      names
        .filter(isOlder)
        .reverse()
        .slice(kept - 1),
    );
  }

  const look = (): Promise<void> =>
    inTurn(backUpIfDue).catch((error: unknown) => void (stopping.signal.aborted || onError(error)));
  const timer = setInterval(look, LOOK_EVERY_MS).unref();
  const stopErrands = answerErrands(dataDir, (path) => inTurn(() => backUp(path)), onError);
  return {
    look,
    async stop() {
      clearInterval(timer);
      stopErrands();
      stopping.abort();
      await turn;
    },
  };
}
