import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { anyId } from '../../db/statements';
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

export interface Answered {
  entry: Entry;
  answer: DgiiAnswer;
}

function changesAfter({ entry, answer }: Answered, now: Date) {
  const { state } = answer;
  const pending = state === 'processing' || state === 'not_found';
  const lost = state === 'not_found' && entry.polls >= POLLS_UNTIL_LOST;
  return {
    entry: entry.id,
    poll_at: pending ? new Date(now.getTime() + Math.min(FIRST_POLL_MS * 2 ** entry.polls, LAST_POLL_MS)) : null,
    document: entry.document_id,
    status: pending ? 'sent' : state,
    track: lost ? null : answer.trackId,
    // As text, which is stored as it is, whatever escapes it holds.
    messages: JSON.stringify(answer.messages),
    spent: state !== 'rejected' || answer.numberSpent,
  };
}

/**
 * The notes that follow a document go once it is valid: behind a rejected one they wait for its reissue. True if any
 * may now go. The history that a restore lost may have heard a rejection too, and used the freed number for a
 * correction, so a number signed before a restore counts as spent.
 */
export async function recordAnswers(tx: Tx, businessId: string, answered: Answered[], now: Date): Promise<boolean> {
  if (answered.length === 0) return false;
  const { rows } = await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(answered.map((each) => changesAfter(each, now)))}) as given (
        entry bigint, poll_at timestamptz, document uuid, status text, track text, messages text, spent boolean)
    ), polled as (
      update outbox set polls = polls + 1, failures = 0, held_by_outage = false, due_at = poll_at
      from given where business_id = ${businessId} and id = entry and poll_at is not null
    ), ended as (
      delete from outbox using given where business_id = ${businessId} and id = entry and poll_at is null
    ), verdicts as (
      update documents d
      set fiscal_status = given.status, track_id = track, fiscal_messages = messages::json,
          contingency = false, undelivered = false,
          number_spent = spent or (
            select signed_at < restored_at from ecfs e, installation
            where e.business_id = d.business_id and document_id = d.id and ending is null) is true
      from given
      where business_id = ${businessId} and id = document and id = ${anyId(answered.map(({ entry }) => entry.document_id))}
    )
    update outbox set task = 'deliver', follows_id = null
    from given where business_id = ${businessId} and follows_id = document and status in ('accepted', 'conditional')
    returning id`.execute(tx);
  return rows.length > 0;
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

/** Whether DGII is down. Once it is not, the entries that its outage held are due. */
export async function recordReach(tx: Tx, businessId: string, outage: boolean, now: Date): Promise<void> {
  await sql`
    with released as (
      update outbox set held_by_outage = false, due_at = least(due_at, ${now})
      where business_id = ${businessId} and held_by_outage and not ${outage}
    )
    update businesses set dgii_unreachable = ${outage}
    where id = ${businessId} and dgii_unreachable <> ${outage}`.execute(tx);
}
