import { type Email, Refused } from '@pos/core';
import { sql } from 'kysely';
import { CHANGES_CHANNEL, lockBusiness } from '../../db/business-lock';
import { MAIL_QUEUED } from '../../db/change-feed';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { type CommandHandler, found, type QueryHandler } from '../../requests/handlers';

/** Far more than a receipt needs; it keeps a till from being used to flood a mailbox. */
const MAX_PER_DOCUMENT = 20;

const toEmail = (row: Row<'emails'>): Email => ({
  id: row.id,
  to: row.address,
  status: row.status,
  requestedAt: row.requested_at.toISOString(),
});

const emailsOf = (tx: Tx, documentId: string): Promise<Row<'emails'>[]> =>
  tx.selectFrom('emails').selectAll().where('document_id', '=', documentId).orderBy('requested_at', 'desc').execute();

export const emailDocument: CommandHandler<'emailDocument'> = {
  async handle({ id, documentId, to }, { tx, at }) {
    found(await tx.selectFrom('documents').select('id').where('id', '=', documentId).executeTakeFirst());
    if ((await emailsOf(tx, documentId)).length >= MAX_PER_DOCUMENT) throw new Refused({ code: 'too_many_emails' });
    const values = {
      id,
      document_id: documentId,
      address: to,
      status: 'queued' as const,
      requested_at: at,
      due_at: at,
    };
    const row = await tx.insertInto('emails').values(values).returningAll().executeTakeFirstOrThrow();
    await sql`select pg_notify(${CHANGES_CHANNEL}, ${MAIL_QUEUED})::text`.execute(tx);
    return toEmail(row);
  },
};

export const listEmails: QueryHandler<'listEmails'> = async ({ id }, { tx }) => ({
  items: (await emailsOf(tx, id)).map(toEmail),
});

/** An undeliverable address is marked on whichever of the business's parties has it. */
export async function recordStatus(tx: Tx, businessId: string, id: string, status: Email['status']): Promise<void> {
  await lockBusiness(tx, businessId);
  const email = await tx
    .updateTable('emails')
    .set({ status })
    .where('business_id', '=', businessId)
    .where('id', '=', id)
    // A bounce can arrive before the send is recorded.
    .where('status', '<>', 'undeliverable')
    .returning('address')
    .executeTakeFirst();
  if (!email || status !== 'undeliverable') return;
  await tx
    .updateTable('parties')
    .set({ bounced_email: email.address })
    .where('business_id', '=', businessId)
    .where('email', '=', email.address)
    .execute();
}
