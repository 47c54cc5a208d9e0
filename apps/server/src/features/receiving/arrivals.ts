import { randomUUID } from 'node:crypto';
import { formatFiscalTime, formatTaxId, type ReceivedEcf, type ReceptionFault, Refused, searchKey } from '@pos/core';
import { signAcknowledgement } from '@pos/dgii';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { QueryHandler } from '../../requests/handlers';
import type { Services } from '../../services';
import { loadBusiness } from '../business';
import { queueExchanges } from './exchanges';
import { loadItem } from './inbox';
import { readEcf, type Verified } from './reading';
import type { Receiver } from './receiver';
import { isTest, logTestCall } from './test-receptions';

/** Of what strangers send: how many may await DGII's word, and how many that DGII disowns are kept. */
export const MAX_UNCONFIRMED = 200;

/**
 * The row that makes this e-CF a repeat. Holding a number is not enough, or a forgery would shut the real one out:
 * it must be the same file, or DGII must have confirmed the number under another security code.
 */
function findEarlier(tx: Tx, businessId: string, { content, fingerprint, securityCode }: Verified<ReceivedEcf>) {
  return tx
    .selectFrom('inbox')
    .select((row) => ['id', row('fingerprint', '=', fingerprint).as('is_same')])
    .where('business_id', '=', businessId)
    .where('issuer_tax_id', '=', content.issuerTaxId)
    .where('encf', '=', content.encf)
    .where((row) =>
      row('fingerprint', '=', fingerprint).or(row('standing', '=', 'valid').and('security_code', '<>', securityCode)),
    )
    .orderBy('is_same', 'desc')
    .executeTakeFirst();
}

async function addToInbox(tx: Tx, ecf: Verified<ReceivedEcf>, uploaded: boolean, now: Date): Promise<string> {
  const { issuerTaxId, issuerName, encf } = ecf.content;
  const item = { id: randomUUID(), issuer_tax_id: issuerTaxId, encf };
  await tx
    .insertInto('inbox')
    .values({
      ...item,
      fingerprint: ecf.fingerprint,
      security_code: ecf.securityCode,
      signer_name: ecf.signerName,
      xml: ecf.xml,
      content: JSON.stringify(ecf.content),
      uploaded,
      received_at: now,
      search_key: searchKey(issuerName, issuerTaxId, formatTaxId(issuerTaxId), encf),
    })
    .execute();
  await queueExchanges(tx, item, ['check'], now);
  return item.id;
}

/** Bounds what strangers can store. A sender that is told to wait has no acknowledgement, so it sends again. */
async function makeRoom(tx: Tx, businessId: string): Promise<void> {
  const unconfirmed = tx
    .selectFrom('inbox')
    .select('id')
    .where('business_id', '=', businessId)
    .where('standing', '<>', 'valid')
    .where('uploaded', '=', false)
    .where('filed', '=', false)
    .orderBy('position', 'desc')
    .offset(MAX_UNCONFIRMED - 1);
  if (await unconfirmed.where('standing', '=', 'pending').executeTakeFirst())
    throw new Refused({ code: 'receiver_busy' });
  const oldest = unconfirmed.where('standing', '<>', 'pending');
  await tx.deleteFrom('inbox').where('business_id', '=', businessId).where('id', 'in', oldest).execute();
}

function admit(services: Services, businessId: string, ecf: Verified<ReceivedEcf>): Promise<ReceptionFault | null> {
  return services.db.transaction(async (tx) => {
    await lockBusiness(tx, businessId);
    if (await findEarlier(tx, businessId, ecf)) return 'duplicate';
    await makeRoom(tx, businessId);
    await addToInbox(tx, ecf, false, services.now());
    return null;
  }, 'background');
}

/** What a refused file says that it is, or else its name does. It serves only to address the answer. */
function claimedIdentity({ name, bytes }: Upload): Pick<ReceivedEcf, 'issuerTaxId' | 'encf'> | undefined {
  const head = bytes.toString('latin1', 0, 16_384);
  const issuerTaxId = (/<RNCEmisor>(\d{9}|\d{11})</.exec(head) ?? /^(\d{9}|\d{11})E/.exec(name))?.[1];
  const encf = (/<eNCF>(E\d{12})</.exec(head) ?? /(E\d{12})/.exec(name))?.[1];
  return issuerTaxId && encf ? { issuerTaxId, encf } : undefined;
}

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** Answers with the signed ARECF, once what it says was received is stored. */
export async function receiveEcf(services: Services, receiver: Receiver, upload: Upload): Promise<string> {
  const reading = await readEcf(upload.bytes, receiver.rnc);
  const ecf = 'content' in reading ? reading : undefined;
  const identity = ecf?.content ?? claimedIdentity(upload);
  let fault = 'fault' in reading ? reading.fault : null;
  if (isTest(receiver)) {
    const call = { issuer_tax_id: identity?.issuerTaxId ?? null, encf: identity?.encf ?? null, fault };
    fault = await logTestCall(services, receiver, { ...call, kind: 'ecf', fingerprint: ecf?.fingerprint ?? null });
  } else if (ecf) fault = await admit(services, receiver.key, ecf);
  if (!identity) throw new Refused({ code: 'malformed_request', reason: 'The file is not an e-CF' });
  const fields = {
    RNCEmisor: identity.issuerTaxId,
    RNCComprador: receiver.rnc,
    eNCF: identity.encf,
    FechaHoraAcuseRecibo: formatFiscalTime(services.now()),
  };
  return signAcknowledgement(fields, fault, receiver.signer);
}

export const uploadReceived: QueryHandler<'uploadReceived'> = async ({ file }, { tx, actor, services }) => {
  const { businessId } = actor;
  const { rnc, certificate_id } = await loadBusiness(tx, businessId);
  // DGII answers only those who sign in, so it could never be checked.
  if (!certificate_id) throw new Refused({ code: 'certificate_missing' });
  return async (slice) => {
    const ecf = await readEcf(file, rnc);
    if ('fault' in ecf) throw new Refused({ code: 'ecf_not_received', fault: ecf.fault });
    return slice(async (writing) => {
      await lockBusiness(writing, businessId);
      const earlier = await findEarlier(writing, businessId, ecf);
      if (earlier && !earlier.is_same) throw new Refused({ code: 'ecf_not_received', fault: 'duplicate' });
      return loadItem(writing, earlier?.id ?? (await addToInbox(writing, ecf, true, services.now())));
    });
  };
};
