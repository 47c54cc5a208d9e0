import { lockBusiness } from '../../db/business-lock';
import type { ChangeFeed } from '../../db/change-feed';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { startRounds } from '../../rounds';
import type { Services } from '../../services';
import { mailNextInvitation } from '../accounts';
import { recordStatus } from './emails';
import type { Mailer } from './mailer';
import { composeMessage } from './messages';

/** A message whose sender died is taken up again after this long. */
const CLAIM_MS = 5 * 60_000;
const SWEEP_MS = 60_000;

/** The next message that is due, which no other process will take meanwhile. Null if another just has. */
async function claimNext(tx: Tx, now: Date): Promise<Row<'emails'> | null | undefined> {
  const due = tx.selectFrom('emails').selectAll().where('status', '=', 'queued').where('due_at', '<=', now);
  const next = await due.orderBy('due_at').limit(1).executeTakeFirst();
  if (!next) return undefined;
  await lockBusiness(tx, next.business_id);
  const claimed = await tx
    .updateTable('emails')
    .set({ due_at: new Date(now.getTime() + CLAIM_MS) })
    .where('business_id', '=', next.business_id)
    .where('id', '=', next.id)
    .where('due_at', '<=', now)
    .returningAll()
    .executeTakeFirst();
  return claimed ?? null;
}

/** Sends queued e-mails until the returned function is called. A failure is shown to the person, who may send again. */
export function startPostman(services: Services, mailer: Mailer, feed: ChangeFeed): () => Promise<void> {
  const { db } = services;

  async function deliver(email: Row<'emails'>): Promise<void> {
    const status = await composeMessage(services, email)
      .then((message) => mailer.send(message))
      .catch((error: unknown) => {
        services.logError(error, 'sending an e-mail');
        return 'failed' as const;
      });
    await db.transaction((tx) => recordStatus(tx, email.business_id, email.id, status), 'background');
  }

  async function deliverDue(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      if (await mailNextInvitation(services)) continue;
      const email = await db.transaction((tx) => claimNext(tx, services.now()), 'background');
      if (email === undefined) return;
      if (email) await deliver(email);
    }
  }

  const { wake, stop } = startRounds(deliverDue, SWEEP_MS, (error) => services.logError(error, 'the queue of e-mails'));
  feed.on('mail', wake).on('gap', wake);
  wake();
  return stop;
}
