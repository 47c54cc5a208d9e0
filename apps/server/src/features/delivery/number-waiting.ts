import { type EcfType, Refused } from '@pos/core';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import { together } from '../../db/statements';
import type { Services } from '../../services';
import { loadBusiness } from '../business';
import { documentSearchKey, loadDocuments } from '../documents';
import { numberAndSign } from '../fiscal';

interface Waiting {
  id: number;
  document_id: string;
  ecf_type: EcfType;
}

async function numberOne(tx: Tx, services: Services, businessId: string, waiting: Waiting): Promise<void> {
  await lockBusiness(tx, businessId);
  await sql`delete from outbox where business_id = ${businessId} and id = ${waiting.id}`.execute(tx);
  const [document] = await loadDocuments(tx, services, businessId, [waiting.document_id]);
  if (!document || document.encf) return;
  const business = await loadBusiness(tx, businessId);
  const signed = await numberAndSign(tx, services, business, document);
  if ('blocked' in signed) throw new Refused(signed.blocked);
  const { encf } = signed;
  const numbered = sql`
    update documents
    set encf = ${encf}, search_key = ${documentSearchKey({ ...document, encf })}, contingency = ${business.dgii_unreachable}
    where business_id = ${businessId} and id = ${document.id}`;
  await together(numbered, ...signed.writes).execute(tx);
}

/** Numbers, oldest first, the sales that were completed offline while no range or certificate could serve them. */
export async function numberWaitingSales(
  services: Services,
  businessId: string,
  mayGoOn: () => boolean,
): Promise<void> {
  const { db } = services;
  const blockedTypes: EcfType[] = [];
  while (mayGoOn()) {
    const { rows } = await db.statement(
      sql<Waiting>`
          select o.id, document_id, ecf_type
          from outbox o join documents d on d.business_id = o.business_id and d.id = o.document_id
          where o.business_id = ${businessId} and task = 'number' and ecf_type <> all(${blockedTypes}::text[])
          order by o.id limit 1`,
      'background',
    );
    const [waiting] = rows;
    if (!waiting) return;
    await db
      .transaction((tx) => numberOne(tx, services, businessId, waiting), 'background')
      .catch((error: unknown) => {
        if (!(error instanceof Refused)) throw error;
        blockedTypes.push(waiting.ecf_type);
      });
  }
}
