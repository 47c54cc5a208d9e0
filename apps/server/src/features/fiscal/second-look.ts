import { Refused, saysNumberUsed } from '@pos/core';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Row } from '../../db/tables';
import { DgiiFailure } from '../../dgii';
import type { RequestContext } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { certificateBlock, issuerOf, PRODUCTION } from './certificates';

type Rejection = Pick<Row<'documents'>, 'fiscal_messages' | 'buyer_tax_id'> & Pick<Row<'ecfs'>, 'security_code'>;

/**
 * Before a number that is "already used" is given up, asks DGII once more whether this very e-CF is what used it.
 * Without DGII's word that it is not, the document is not reissued: the sale could end with two valid e-CF.
 */
export async function confirmRejection(
  { id, encf }: { id: string; encf: string },
  { services, actor: { businessId } }: RequestContext,
): Promise<undefined> {
  const { db } = services;
  const isRejected = sql`d.business_id = ${businessId} and d.id = ${id} and d.encf = ${encf}
    and fiscal_status = 'rejected' and not undelivered`;
  const doubt = await db.transaction(async (tx) => {
    const { rows } = await sql<Rejection>`
      select fiscal_messages, buyer_tax_id, security_code from documents d
      join ecfs e on e.business_id = d.business_id and e.document_id = d.id and e.ending is null
      where ${isRejected}`.execute(tx);
    const [rejection] = rows;
    if (!rejection || !saysNumberUsed(rejection.fiscal_messages)) return undefined;
    const business = await loadBusiness(tx, businessId);
    const block = certificateBlock(business, services.now());
    if (block) throw new Refused(block);
    return { ...rejection, issuer: await issuerOf(tx, services, business, PRODUCTION) };
  });
  if (!doubt) return;

  const ours = { encf, securityCode: doubt.security_code, buyerTaxId: doubt.buyer_tax_id };
  const { state, messages } = await services.dgii.isOurs(doubt.issuer, ours).catch((error: unknown) => {
    throw error instanceof DgiiFailure ? new Refused({ code: 'dgii_unreachable', reason: error.message }) : error;
  });
  if (state === 'not_found' || state === 'rejected') return;
  if (state === 'processing') throw new Refused({ code: 'number_in_doubt' });
  await db.transaction(async (tx) => {
    await lockBusiness(tx, businessId);
    await sql`
      with followers as (
        update outbox set task = 'deliver', follows_id = null where business_id = ${businessId} and follows_id = ${id}
      )
      update documents d set fiscal_status = ${state}, fiscal_messages = ${JSON.stringify(messages)}, track_id = null
      where ${isRejected}`.execute(tx);
  });
  throw new Refused({ code: 'valid_after_all' });
}
