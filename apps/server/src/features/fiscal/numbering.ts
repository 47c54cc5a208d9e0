import {
  type Day,
  dayOf,
  type EcfBody,
  formatEncf,
  type Issuer,
  pickSequence,
  type Refusal,
  type Sequence,
  sequenceExpires,
} from '@pos/core';
import { type Numbering, type SignedInvoice, signInvoice } from '@pos/dgii';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';
import { certificateBlock, issuerOf, PRODUCTION } from './certificates';
import { loadSequences, toSequence } from './sequences';

export interface SignedEcf {
  encf: string;
  securityCode: string;
  signedAt: Date;
  sequenceExpiresOn: Day | null;
  /** They spend the number, keep the signed bytes and queue them for DGII. Run them in the same transaction. */
  writes: RawBuilder<unknown>[];
}

export interface SigningTerms {
  /** A document still on its way to DGII, which must get there first. */
  followsId?: string | undefined;
  /** A number that DGII freed in rejecting it. It is used again while its range is in force. */
  freedEncf?: string | undefined;
  /** The body's issuer is not the one stored with the document. */
  hasNewIssuer?: boolean;
  /** The business's ranges, if they have been read already under its lock. */
  ranges?: Row<'sequences'>[];
}

/** The range, if it is still in force, that issued a number. */
export function rangeHolding(sequences: Sequence[], encf: string, today: Day): Sequence | undefined {
  const number = Number(encf.slice(3));
  return sequences.find(
    ({ ecfType, start, next, expiresOn }) =>
      encf.startsWith(ecfType) && start <= number && number < next && (expiresOn ?? today) >= today,
  );
}

/** Takes the next number and signs. The business's lock keeps anyone else from taking the same one. */
export async function numberAndSign(
  tx: Tx,
  services: Services,
  business: Row<'businesses'>,
  body: EcfBody,
  { followsId, freedEncf, hasNewIssuer, ranges }: SigningTerms = {},
): Promise<SignedEcf | { blocked: Refusal }> {
  const signedAt = services.now();
  if (business.numbering_held) return { blocked: { code: 'numbering_held' } };
  const blocked = certificateBlock(business, signedAt);
  if (blocked) return { blocked };
  const sequences = (ranges ?? (await loadSequences(tx, business.id))).map(toSequence);
  const earlier = freedEncf?.startsWith(body.ecfType) ? rangeHolding(sequences, freedEncf, dayOf(signedAt)) : undefined;
  const picked = earlier ? { range: earlier } : pickSequence(sequences, body.ecfType, dayOf(signedAt));
  if ('blocked' in picked) return picked;

  const { range } = picked;
  const numbering = {
    encf: (earlier && freedEncf) ?? formatEncf(body.ecfType, range.next),
    sequenceExpiresOn: sequenceExpires(body.ecfType) ? range.expiresOn : null,
    signedAt,
  };
  const { signer } = await issuerOf(tx, services, business, PRODUCTION);
  const { xml, securityCode } = await signInvoice(body, numbering, signer);
  const spend = sql`update sequences set last_used = next_number, next_number = next_number + 1
                    where business_id = ${business.id} and id = ${range.id}`;
  const writes = [
    ...(earlier ? [] : [spend]),
    insertEcf(body.id, { ...numbering, xml, securityCode }, hasNewIssuer ? body.issuer : null),
    enqueue(followsId ? 'follow' : 'deliver', body.id, signedAt, followsId),
  ];
  return { ...numbering, securityCode, writes };
}

export const insertEcf = (
  documentId: string,
  ecf: Numbering & SignedInvoice,
  issuer: Issuer | null,
): RawBuilder<unknown> =>
  sql`insert into ecfs (environment, encf, document_id, xml, security_code, signed_at, sequence_expires_on, issuer)
      values (${PRODUCTION}, ${ecf.encf}, ${documentId}, ${ecf.xml}, ${ecf.securityCode}, ${ecf.signedAt},
              ${ecf.sequenceExpiresOn}, ${issuer})`;

export const enqueue = (
  task: Row<'outbox'>['task'],
  documentId: string,
  now: Date,
  followsId: string | null = null,
): RawBuilder<unknown> =>
  sql`insert into outbox (document_id, environment, task, follows_id, due_at)
      values (${documentId}, ${PRODUCTION}, ${task}, ${followsId}, ${now})`;
