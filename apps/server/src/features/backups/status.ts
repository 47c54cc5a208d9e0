import type { QueryHandler } from '../../requests/handlers';

/** A backup is of the whole installation, so this says nothing of where it is or what it holds. */
export const getBackupStatus: QueryHandler<'getBackupStatus'> =
  async (_input, { services }) =>
  () =>
    services.db.snapshot(async (tx) => {
      const runs = tx.selectFrom('backup_runs').selectAll().orderBy('started_at', 'desc').limit(1);
      const latest = await runs.executeTakeFirst();
      const last = await runs.where('failure', 'is', null).executeTakeFirst();
      return {
        dailyKept: services.dailyBackupsKept,
        last: last ? { madeAt: last.started_at.toISOString(), sizeBytes: last.size_bytes ?? 0 } : null,
        failure: latest?.failure ? { at: latest.started_at.toISOString(), reason: latest.failure } : null,
      };
    });
