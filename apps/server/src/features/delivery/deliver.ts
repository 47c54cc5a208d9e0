import { goesAsSummary, saysNumberUsed, toCents } from '@pos/core';
import { signSummary } from '@pos/dgii';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import { beforeCommit, type Tx } from '../../db/database';
import { anyId } from '../../db/statements';
import type { Row } from '../../db/tables';
import { type DgiiAnswer, DgiiFailure, type DgiiIssuer, type ServerSigner } from '../../dgii';
import type { Services } from '../../services';
import { loadBusiness } from '../business';
import { loadDocuments } from '../documents';
import { certificateBlock, issuerOf, PRODUCTION } from '../fiscal';
import { exchange, type Parcel } from './exchange';
import { type Answered, POLLS_UNTIL_LOST, recordAnswers, recordFailure, recordReach } from './record';

const BATCH_SIZE = 20;
/** A slow DGII ends the batch early, so that the verdicts so far reach the tills. */
const BATCH_TIME_MS = 2000;

type Entry = Row<'outbox'> &
  Pick<Row<'ecfs'>, 'encf' | 'security_code' | 'xml' | 'summary_xml'> & {
    earlier_verdicts: Parcel['earlierVerdicts'] | null;
  };

interface Batch {
  issuer: DgiiIssuer<ServerSigner> | DgiiFailure;
  items: { entry: Entry; parcel: Parcel }[];
}

/** In issue order. When anything is due, the entries that an outage holds go first, due or not. */
async function dueEntries(tx: Tx, businessId: string, now: Date): Promise<Entry[]> {
  const queued = sql`o.business_id = ${businessId} and o.environment = ${PRODUCTION} and task = 'deliver'`;
  const { rows } = await sql<Entry>`
    select o.*, e.*, (
      select json_agg(verdict) from ecfs
      where business_id = o.business_id and document_id = o.document_id and ending is not null and encf = e.encf
    ) as earlier_verdicts from (
      select * from outbox o
      where ${queued} and (due_at <= ${now}
        or held_by_outage and exists (select from outbox o where ${queued} and due_at <= ${now}))
      order by id limit ${sql.lit(BATCH_SIZE)}
    ) as o, lateral (
      select encf, security_code, xml, summary_xml from ecfs
      where business_id = o.business_id and document_id = o.document_id and ending is null limit 1
    ) as e
    order by o.id`.execute(tx);
  return rows;
}

export async function issuerOrFailure(tx: Tx, services: Services, businessId: string): Promise<Batch['issuer']> {
  const business = await loadBusiness(tx, businessId);
  return certificateBlock(business, services.now())
    ? new DgiiFailure('sign_in_refused', 'El certificado digital está vencido')
    : issuerOf(tx, services, business, PRODUCTION);
}

/** Signs the summaries that are missing, and stores them and the intent to send before anything is sent. */
async function prepareBatch(services: Services, businessId: string): Promise<Batch | undefined> {
  const { db } = services;
  const loaded = await db.transaction(async (tx) => {
    const entries = await dueEntries(tx, businessId, services.now());
    if (entries.length === 0) return undefined;
    const ids = entries.map((entry) => entry.document_id);
    const [documents, issuer] = await Promise.all([
      loadDocuments(tx, services, businessId, ids),
      issuerOrFailure(tx, services, businessId),
    ]);
    return { entries, documents, issuer };
  }, 'background');
  if (!loaded) return undefined;

  const { entries, documents, issuer } = loaded;
  const items: Batch['items'] = [];
  const summaries: { document_id: string; xml: string }[] = [];
  for (const entry of entries) {
    const document = documents.find(({ id }) => id === entry.document_id);
    if (!document) throw new Error(`Document ${entry.document_id} is queued but missing`);
    const identity = { encf: entry.encf, securityCode: entry.security_code };
    const isSummary = goesAsSummary(document.ecfType, toCents(document.total));
    let xml = entry.summary_xml ?? entry.xml;
    if (isSummary && !entry.summary_xml && !(issuer instanceof DgiiFailure)) {
      xml = await signSummary(document, identity, issuer.signer.inBackground);
      summaries.push({ document_id: document.id, xml });
    }
    const { trackId, buyer, fiscalStatus, fiscalMessages } = document;
    const parcel = {
      ...identity,
      xml,
      isSummary,
      trackId,
      buyerTaxId: buyer?.taxId ?? null,
      maybeSent: entry.maybe_sent,
      earlierVerdicts: entry.earlier_verdicts ?? [],
      dispute: fiscalStatus === 'sent' && saysNumberUsed(fiscalMessages) ? fiscalMessages : null,
      isOverdue: entry.polls >= POLLS_UNTIL_LOST,
    };
    items.push({ entry, parcel });
  }
  if (summaries.length > 0 || entries.some((entry) => !entry.maybe_sent)) {
    await db.transaction(async (tx) => {
      beforeCommit(tx, lockBusiness(tx, businessId, '', { quiet: true }));
      await sql`
        with marked as (
          update outbox set maybe_sent = true
          where business_id = ${businessId} and id = any(${entries.map(({ id }) => id)}::bigint[])
        )
        update ecfs set summary_xml = given.xml
        from json_to_recordset(${JSON.stringify(summaries)}) as given (document_id uuid, xml text)
        where business_id = ${businessId} and ecfs.document_id = given.document_id and ending is null
          and ecfs.document_id = ${anyId(summaries.map((summary) => summary.document_id))}`.execute(tx);
    }, 'background');
  }
  return { issuer, items };
}

async function outcomeOf(
  services: Services,
  issuer: Batch['issuer'],
  parcel: Parcel,
): Promise<DgiiAnswer | DgiiFailure> {
  if (issuer instanceof DgiiFailure) return issuer;
  try {
    return await exchange(services.dgii, issuer, parcel);
  } catch (error) {
    if (error instanceof DgiiFailure) return error;
    throw error;
  }
}

/** Sends a business's next few documents. True if there may be more. `mayGoOn` turns false when the server stops. */
export async function deliverBatch(services: Services, businessId: string, mayGoOn: () => boolean): Promise<boolean> {
  const batch = await prepareBatch(services, businessId);
  if (!batch) return false;
  const started = performance.now();
  const answers: Answered[] = [];
  const failures: [Entry, DgiiFailure][] = [];
  let outage = false;
  for (const { entry, parcel } of batch.items) {
    if (outage || !mayGoOn()) break;
    const outcome = await outcomeOf(services, batch.issuer, parcel);
    if (outcome instanceof DgiiFailure) {
      // A request cut off by our own stop is no failure of DGII's.
      if (!mayGoOn()) break;
      failures.push([entry, outcome]);
      outage = outcome.kind !== 'unexpected';
    } else answers.push({ entry, answer: outcome });
    if (performance.now() - started > BATCH_TIME_MS) break;
  }
  const tried = answers.length + failures.length;
  if (tried === 0) return false;

  const freedNotes = await services.db.transaction(async (tx) => {
    const now = services.now();
    const [, freed] = await Promise.all([
      lockBusiness(tx, businessId),
      recordAnswers(tx, businessId, answers, now),
      ...failures.map(([entry, failure]) => recordFailure(tx, entry, failure, now)),
      recordReach(tx, businessId, outage, now),
    ]);
    return freed;
  }, 'background');
  return !outage && (freedNotes || tried === BATCH_SIZE || tried < batch.items.length);
}
