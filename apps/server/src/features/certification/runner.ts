import { setTimeout as sleep } from 'node:timers/promises';
import type { ChangeFeed } from '../../db/change-feed';
import { startRounds } from '../../rounds';
import type { Services } from '../../services';
import { type SetKey, sendNext } from './send-next';

/** Picks up retries, and the work of a process that died. */
const SWEEP_MS = 5000;

/**
 * Sends test sets, each on its own, until the returned function is called. Stopping waits for the replies in hand:
 * one that is lost cannot be asked for again.
 */
export async function startTestRunner(
  services: Services,
  feed: ChangeFeed,
  { soleProcess }: { soleProcess: boolean },
): Promise<() => Promise<void>> {
  const { db, logError } = services;
  const running = new Map<string, Promise<void>>();

  async function run(set: SetKey, stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const waitMs = await sendNext(services, set);
      if (waitMs === undefined || waitMs >= SWEEP_MS) return;
      // A timer may fire a moment early, before the set is due.
      if (waitMs > 0) await sleep(waitMs + 5);
    }
  }

  async function startDue(stopping: AbortSignal): Promise<void> {
    const due = await db.transaction(
      (tx) =>
        tx
          .selectFrom('test_sets')
          .select(['business_id', 'id'])
          .where('status', '=', 'sending')
          .where('due_at', '<=', services.now())
          .execute(),
      'background',
    );
    for (const set of due.filter(({ id }) => !running.has(id))) {
      const ended = run(set, stopping).catch((error: unknown) => logError(error, `sending the test set ${set.id}`));
      running.set(
        set.id,
        ended.finally(() => running.delete(set.id)),
      );
    }
  }

  // With no other process, any claim is a dead one's.
  if (soleProcess) {
    await db.transaction((tx) =>
      tx.updateTable('test_sets').set({ due_at: services.now() }).where('status', '<>', 'replaced').execute(),
    );
  }
  const { wake, stop } = startRounds(startDue, SWEEP_MS, (error) => logError(error, 'looking for test sets'));
  feed.on('tests', wake);
  wake();
  return async () => {
    await stop();
    await Promise.all(running.values());
  };
}
