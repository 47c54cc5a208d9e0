import { type DgiiMessage, Refused } from '@pos/core';
import type { Updateable } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { Row, Tables } from '../../db/tables';
import { type DgiiAnswer, type DgiiClient, DgiiFailure, type DgiiIssuer, pollDelayMs, sendApproval } from '../../dgii';
import type { Services } from '../../services';
import { testIssuer } from './issuer';

/** Longer than a sign-in and a send can take together. */
const CLAIM_MS = 4 * 60_000;
const RETRY_MS = 15_000;

export type SetKey = Pick<Row<'test_sets'>, 'business_id' | 'id'>;
type Stored = Row<'test_documents'>;

interface Outcome {
  document?: Updateable<Tables['test_documents']>;
  status?: Row<'test_sets'>['status'];
  trouble?: string;
  waitMs?: number;
}

/** `certecf` cannot look an e-CF up, and a second copy would be rejected and restart the set. Only the portal knows. */
const UNCONFIRMED: Outcome = { status: 'unconfirmed' };

const updateSet = (tx: Tx, { business_id, id }: SetKey) =>
  tx.updateTable('test_sets').where('business_id', '=', business_id).where('id', '=', id);

const updateDocument = (tx: Tx, { business_id, id }: Stored) =>
  tx.updateTable('test_documents').where('business_id', '=', business_id).where('id', '=', id);

/** Undefined when the set is not due, or another process has it. No document means that all have passed. */
async function claim(tx: Tx, set: SetKey, now: Date): Promise<{ document: Stored | undefined } | undefined> {
  const claimed = await updateSet(tx, set)
    .where('status', '=', 'sending')
    .where('due_at', '<=', now)
    .set({ due_at: new Date(now.getTime() + CLAIM_MS) })
    .returning('id')
    .executeTakeFirst();
  if (!claimed) return undefined;
  const document = await tx
    .selectFrom('test_documents')
    .selectAll()
    .where('business_id', '=', set.business_id)
    .where('set_id', '=', set.id)
    .where('status', 'in', ['waiting', 'sending', 'sent'])
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  return { document };
}

function decided(
  status: 'accepted' | 'conditional' | 'rejected',
  messages: DgiiMessage[],
  trackId: string | null = null,
): Outcome {
  const document = { status, track_id: trackId, messages: JSON.stringify(messages) };
  return status === 'rejected' ? { document, status } : { document };
}

function outcomeOf(answer: DgiiAnswer, { track_id, polls }: Stored): Outcome {
  const { state, messages } = answer;
  const trackId = answer.trackId ?? track_id;
  if (state === 'processing' || state === 'not_found') {
    return {
      document: { status: 'sent', track_id: trackId, polls: polls + 1 },
      waitMs: polls === 0 ? 0 : pollDelayMs(polls),
    };
  }
  return decided(state, messages, trackId);
}

async function send({ db, dgii }: Services, issuer: DgiiIssuer, document: Stored): Promise<Outcome> {
  // First, so that an outage or a refused certificate leaves no doubt that nothing was sent.
  await dgii.signIn(issuer);
  await db.transaction((tx) => updateDocument(tx, document).set({ status: 'sending' }).execute(), 'background');
  return deliver(dgii, issuer, document).catch((error: unknown) => {
    if (!(error instanceof DgiiFailure) || document.summary_xml) throw error;
    return { ...UNCONFIRMED, trouble: error.message };
  });
}

async function deliver(dgii: DgiiClient, issuer: DgiiIssuer, document: Stored): Promise<Outcome> {
  const { encf, format, summary_xml } = document;
  const parcel = { encf, xml: summary_xml ?? document.xml ?? '' };
  if (format === 'approval') {
    const { taken, messages } = await sendApproval(dgii, issuer, parcel);
    return decided(taken ? 'accepted' : 'rejected', messages);
  }
  return outcomeOf(await (summary_xml ? dgii.sendSummary(issuer, parcel) : dgii.sendEcf(issuer, parcel)), document);
}

async function advance(services: Services, issuer: DgiiIssuer, document: Stored): Promise<Outcome> {
  const { status, encf, track_id, summary_xml, security_code } = document;
  if (status === 'waiting') return send(services, issuer, document);
  if (track_id) return outcomeOf(await services.dgii.getVerdict(issuer, track_id), document);
  if (!summary_xml) return UNCONFIRMED;
  const answer = await services.dgii.findSummary(issuer, { encf, securityCode: security_code ?? '' });
  const neverArrived = answer.state === 'not_found' && status === 'sending';
  return neverArrived ? { document: { status: 'waiting' } } : outcomeOf(answer, document);
}

async function attempt(services: Services, document: Stored): Promise<Outcome> {
  try {
    const issuer = await services.db.transaction((tx) => testIssuer(tx, services, document.business_id), 'background');
    return await advance(services, issuer, document);
  } catch (error) {
    if (error instanceof Refused) return { status: 'paused', trouble: 'El certificado digital falta o está vencido' };
    if (!(error instanceof DgiiFailure)) throw error;
    const trouble = error.message;
    return error.kind === 'sign_in_refused' ? { status: 'paused', trouble } : { trouble, waitMs: RETRY_MS };
  }
}

/** One exchange with DGII about a set's first undecided document. Gives the wait before the next, if it ran. */
export async function sendNext(services: Services, set: SetKey): Promise<number | undefined> {
  const { db } = services;
  const claimed = await db.transaction((tx) => claim(tx, set, services.now()), 'background');
  if (!claimed) return undefined;
  const { document } = claimed;
  const outcome: Outcome = document ? await attempt(services, document) : { status: 'accepted' };
  const { status, trouble, waitMs = 0 } = outcome;

  await db.transaction(async (tx) => {
    await lockBusiness(tx, set.business_id);
    if (document && outcome.document) await updateDocument(tx, document).set(outcome.document).execute();
    await updateSet(tx, set)
      .where('status', '<>', 'replaced')
      .set({
        due_at: new Date(services.now().getTime() + waitMs),
        ...(status && { status }),
        trouble: trouble ?? null,
      })
      .execute();
  }, 'background');
  return waitMs;
}
