import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { DgiiAnswer, DgiiFailure } from '../../dgii';

/** The waits after each failure. The eighth failure comes over an hour after the first; then the last wait repeats. */
const RETRY_DELAYS_S = [15, 30, 60, 180, 480, 1200, 1800, 900];
const FAILURES_UNTIL_UNDELIVERED = RETRY_DELAYS_S.length;
const FIRST_POLL_MS = 250;
const LAST_POLL_MS = 300_000;
/** About a quarter of an hour. A track id still unknown by then is given up, and the number looked for instead. */
export const POLLS_UNTIL_LOST = 12;

export const retryDelayMs = (earlierFailures: number): number =>
  (RETRY_DELAYS_S[Math.min(earlierFailures, FAILURES_UNTIL_UNDELIVERED - 1)] ?? 0) * 1000;

type Entry = Pick<Row<'outbox'>, 'business_id' | 'id' | 'document_id' | 'polls'>;

/** The notes that follow a document go once it is valid: behind a rejected one they wait for its reissue. */
export async function recordAnswer(tx: Tx, entry: Entry, answer: DgiiAnswer, now: Date): Promise<void> {
  const { state } = answer;
  const pending = state === 'processing' || state === 'not_found';
  const lost = state === 'not_found' && entry.polls >= POLLS_UNTIL_LOST;
  const due = new Date(now.getTime() + Math.min(FIRST_POLL_MS * 2 ** entry.polls, LAST_POLL_MS));
  const thisEntry = sql`business_id = ${entry.business_id} and id = ${entry.id}`;
  // The history that a restore lost may have heard this rejection too, and used the freed number for a correction.
  const predatesRestore = sql`exists (select from ecfs e, installation where e.business_id = ${entry.business_id}
    and document_id = ${entry.document_id} and ending is null and signed_at < restored_at)`;
  await sql`
    with entry as (${
      pending
        ? sql`update outbox set polls = polls + 1, failures = 0, held_by_outage = false, due_at = ${due} where ${thisEntry}`
        : sql`delete from outbox where ${thisEntry}`
    }), followers as (
      update outbox set task = 'deliver', follows_id = null
      where business_id = ${entry.business_id} and follows_id = ${entry.document_id}
        and ${!pending && state !== 'rejected'}
    )
    update documents
    set fiscal_status = ${pending ? 'sent' : state}, track_id = ${lost ? null : answer.trackId},
        fiscal_messages = ${JSON.stringify(answer.messages)}, contingency = false, undelivered = false,
        number_spent = ${state !== 'rejected' || answer.numberSpent} or ${predatesRestore}
    where business_id = ${entry.business_id} and id = ${entry.document_id}`.execute(tx);
}

/**
 * Counts a failure against one entry or, in an outage, all the business's. Only entries that were due count it, so
 * that a run of sales cannot use up the eight tries in a minute. A document that DGII already holds stays `sent`.
 */
export async function recordFailure(tx: Tx, entry: Entry, failure: DgiiFailure, now: Date): Promise<void> {
  const outage = failure.kind !== 'unexpected';
  await sql`
    with failed as (
      update outbox
      set failures = failures + (due_at <= ${now})::int,
          due_at = case when due_at > ${now} then due_at else ${now}::timestamptz
            + (${RETRY_DELAYS_S}::int[])[least(failures + 1, ${FAILURES_UNTIL_UNDELIVERED})] * interval '1 second' end,
          held_by_outage = ${outage}
      where business_id = ${entry.business_id} and task = 'deliver'
        and (id = ${entry.id} or ${outage} and due_at <= ${now})
      returning document_id, failures >= ${FAILURES_UNTIL_UNDELIVERED} as exhausted
    )
    update documents
    set fiscal_messages = ${JSON.stringify([{ code: null, text: failure.message }])},
        contingency = fiscal_status <> 'sent',
        undelivered = fiscal_status <> 'sent' and exhausted,
        fiscal_status = case when fiscal_status <> 'sent' and exhausted then 'rejected' else fiscal_status end
    from failed where business_id = ${entry.business_id} and id = failed.document_id`.execute(tx);
}
