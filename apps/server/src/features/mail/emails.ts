import { dayOf, type Email, Refused } from '@pos/core';
import { sql } from 'kysely';
import { CHANGES_CHANNEL, lockBusiness } from '../../db/business-lock';
import { MAIL_QUEUED } from '../../db/change-feed';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { Enclosure } from '../../db/tables/payments';
import { type CommandContext, type CommandHandler, found, type QueryHandler } from '../../requests/handlers';

/** Far more than a receipt needs; it keeps a till from being used to flood a mailbox. */
const MAX_PER_DOCUMENT = 20;

type EmailRow = Pick<Row<'emails'>, 'id' | 'address' | 'status' | 'requested_at'>;

const toEmail = (row: EmailRow): Email => ({
  id: row.id,
  to: row.address,
  status: row.status,
  requestedAt: row.requested_at.toISOString(),
});

type Subject = 'document_id' | 'record_id';

const emailsOf = (tx: Tx, subject: Subject, id: string): Promise<EmailRow[]> =>
  tx
    .selectFrom('emails')
    .select(['id', 'address', 'status', 'requested_at'])
    .where(subject, '=', id)
    .orderBy('requested_at', 'desc')
    .limit(MAX_PER_DOCUMENT)
    .execute();

async function enqueue(
  { tx, at }: CommandContext,
  email: Pick<Row<'emails'>, 'id' | 'address'> & Partial<Pick<Row<'emails'>, Subject | 'enclosure'>>,
): Promise<Email> {
  const row = { ...email, status: 'queued' as const, requested_at: at, due_at: at };
  await tx.insertInto('emails').values(row).execute();
  await sql`select pg_notify(${CHANGES_CHANNEL}, ${MAIL_QUEUED})::text`.execute(tx);
  return toEmail(row);
}

export const emailDocument: CommandHandler<'emailDocument'> = {
  async handle({ id, documentId, to }, context) {
    const { tx } = context;
    found(await tx.selectFrom('documents').select('id').where('id', '=', documentId).executeTakeFirst());
    const earlier = await emailsOf(tx, 'document_id', documentId);
    if (earlier.length >= MAX_PER_DOCUMENT) throw new Refused({ code: 'too_many_emails' });
    return enqueue(context, { id, address: to, document_id: documentId });
  },
};

/** A party's statement is sent again and again, so here the limit is for a day. */
export async function emailEnclosure(
  context: CommandContext,
  { id, to }: { id: string; to: string },
  enclosure: Enclosure,
): Promise<Email> {
  const recordId = 'payment' in enclosure ? enclosure.payment.id : enclosure.statement.party.id;
  const oldest = (await emailsOf(context.tx, 'record_id', recordId))[MAX_PER_DOCUMENT - 1];
  if (oldest && dayOf(oldest.requested_at) === dayOf(context.at)) throw new Refused({ code: 'too_many_emails' });
  return enqueue(context, { id, address: to, record_id: recordId, enclosure });
}

export const listEmails: QueryHandler<'listEmails'> = async ({ id }, { tx }) => ({
  items: (await emailsOf(tx, 'document_id', id)).map(toEmail),
});

export const listAccountEmails: QueryHandler<'listAccountEmails'> = async ({ id }, { tx }) => ({
  items: (await emailsOf(tx, 'record_id', id)).map(toEmail),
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
