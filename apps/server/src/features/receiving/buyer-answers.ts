import { MAX_BUYER_APPROVALS, Refused, toCents } from '@pos/core';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import { found, type QueryHandler } from '../../requests/handlers';
import type { Services } from '../../services';
import { PRODUCTION } from '../fiscal';
import { toExchange } from './exchanges';
import { type Approval, readApproval, type Verified } from './reading';
import type { Receiver } from './receiver';
import { isTest, logTestCall } from './test-receptions';

const MAX_APPROVAL_BYTES = 64 * 1024;

/** False unless it repeats the number, buyer, date and total of one of the business's e-CF. */
async function keep(tx: Tx, businessId: string, { content, ...file }: Verified<Approval>, now: Date): Promise<boolean> {
  const { rows } = await sql<{ id: string }>`
    select d.id from ecfs e join documents d on d.business_id = e.business_id and d.id = e.document_id
    where e.business_id = ${businessId} and e.environment = ${PRODUCTION} and e.encf = ${content.encf}
      and e.ending is distinct from 'freed' and d.encf = e.encf and d.buyer_tax_id = ${content.buyerTaxId}
      and coalesce(d.ecf_issued_on, d.day) = ${content.issuedOn} and d.total_cents = ${toCents(content.total)}`.execute(
    tx,
  );
  const documentId = rows[0]?.id;
  if (!documentId) return false;
  await lockBusiness(tx, businessId);
  await tx
    .insertInto('buyer_approvals')
    .values({
      document_id: documentId,
      encf: content.encf,
      fingerprint: file.fingerprint,
      approved: content.state === '1',
      reason: content.reason,
      signer_name: file.signerName,
      xml: file.xml,
      received_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const ofDocument = sql`business_id = ${businessId} and document_id = ${documentId}`;
  await sql`
    delete from buyer_approvals where ${ofDocument} and version in (
      select version from buyer_approvals where ${ofDocument} order by version desc offset ${MAX_BUYER_APPROVALS})`.execute(
    tx,
  );
  return true;
}

/** Keeps a buyer's ACECF. It changes nothing else, since anyone who has seen the invoice could sign one. */
export async function receiveApproval(services: Services, receiver: Receiver, bytes: Uint8Array): Promise<void> {
  if (bytes.length > MAX_APPROVAL_BYTES) throw new Refused({ code: 'too_large' });
  const reading = await readApproval(bytes);
  const content = 'content' in reading ? reading.content : undefined;
  let isTaken = content?.issuerTaxId === receiver.rnc;
  if (isTest(receiver)) {
    // DGII does not say on which side its test approvals put the business.
    isTaken ||= content?.buyerTaxId === receiver.rnc;
    const fault = 'fault' in reading ? reading.fault : isTaken ? null : 'specification';
    const about = { issuer_tax_id: content?.issuerTaxId ?? null, encf: content?.encf ?? null };
    await logTestCall(services, receiver, { ...about, kind: 'approval', fault });
  } else if (isTaken && 'content' in reading) {
    isTaken = await services.db.transaction((tx) => keep(tx, receiver.key, reading, services.now()), 'background');
  }
  if (isTaken) return;
  const reason = content ? 'The ACECF matches no e-CF of this issuer' : 'The file is not a signed ACECF';
  throw new Refused({ code: 'malformed_request', reason });
}

export const getBuyerExchange: QueryHandler<'getBuyerExchange'> = async ({ id }, { tx }) => {
  const { encf } = found(await tx.selectFrom('documents').select('encf').where('id', '=', id).executeTakeFirst());
  const inForce = sql<boolean>`document_id = ${id} and encf = ${encf}`;
  const delivery = await tx.selectFrom('exchanges').selectAll().where(inForce).executeTakeFirst();
  const approvals = await tx
    .selectFrom('buyer_approvals')
    .selectAll()
    .where(inForce)
    .orderBy('version', 'desc')
    .execute();
  return {
    delivery: delivery ? toExchange(delivery) : null,
    approvals: approvals.map(({ approved, reason, xml, ...row }) => ({
      approved,
      reason,
      xml,
      signerName: row.signer_name,
      receivedAt: row.received_at.toISOString(),
    })),
  };
};
