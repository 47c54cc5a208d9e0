import { goesAsSummary, saysNumberUsed, toCents } from '@pos/core';
import { signSummary } from '@pos/dgii';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { type DgiiAnswer, DgiiFailure, type DgiiIssuer } from '../../dgii';
import type { Services } from '../../services';
import { loadBusiness } from '../business';
import { loadDocuments } from '../documents';
import { certificateBlock, issuerOf, PRODUCTION } from '../fiscal';
import { exchange, type Parcel } from './exchange';
import { POLLS_UNTIL_LOST, recordAnswer, recordFailure } from './record';

const BATCH_SIZE = 20;
/** A slow DGII ends the batch early, so that the verdicts so far reach the tills. */
const BATCH_TIME_MS = 2000;

type Entry = Row<'outbox'> &
  Pick<Row<'ecfs'>, 'encf' | 'security_code' | 'xml' | 'summary_xml'> & {
    earlier_verdicts: Parcel['earlierVerdicts'] | null;
  };

interface Batch {
  issuer: DgiiIssuer | DgiiFailure;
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
    const documents = await loadDocuments(
      tx,
      services,
      businessId,
      entries.map((entry) => entry.document_id),
    );
    return { entries, documents, issuer: await issuerOrFailure(tx, services, businessId) };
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
      xml = await signSummary(document, identity, issuer.signer);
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
      await lockBusiness(tx, businessId);
      await sql`
        with marked as (
          update outbox set maybe_sent = true
          where business_id = ${businessId} and id = any(${entries.map(({ id }) => id)}::bigint[])
        )
        update ecfs set summary_xml = given.xml
        from json_to_recordset(${JSON.stringify(summaries)}) as given (document_id uuid, xml text)
        where business_id = ${businessId} and ecfs.document_id = given.document_id and ending is null`.execute(tx);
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
  const outcomes: { entry: Entry; outcome: DgiiAnswer | DgiiFailure }[] = [];
  let outage = false;
  for (const { entry, parcel } of batch.items) {
    if (outage || !mayGoOn()) break;
    const outcome = await outcomeOf(services, batch.issuer, parcel);
    // A request cut off by our own stop is no failure of DGII's.
    if (outcome instanceof DgiiFailure && !mayGoOn()) break;
    outcomes.push({ entry, outcome });
    outage = outcome instanceof DgiiFailure && outcome.kind !== 'unexpected';
    if (performance.now() - started > BATCH_TIME_MS) break;
  }
  if (outcomes.length === 0) return false;

  await services.db.transaction(async (tx) => {
    await lockBusiness(tx, businessId);
    const now = services.now();
    for (const { entry, outcome } of outcomes) {
      if (outcome instanceof DgiiFailure) await recordFailure(tx, entry, outcome, now);
      else await recordAnswer(tx, entry, outcome, now);
    }
    await sql`
      with released as (
        update outbox set held_by_outage = false, due_at = least(due_at, ${now})
        where business_id = ${businessId} and held_by_outage and not ${outage}
      )
      update businesses set dgii_unreachable = ${outage}
      where id = ${businessId} and dgii_unreachable <> ${outage}`.execute(tx);
  }, 'background');
  return !outage;
}
