import {
  addToTally,
  CHECK_NAMES,
  CHECKS,
  dayOf,
  emptyTally,
  FINDING_NAMES,
  type FilingRecord,
  type FindingName,
  type ItbisReport,
  itbisReportOf,
  LOOSE_ENDS,
  type MonthFigures,
  monthOf,
  monthRange,
  type Period,
  SEVERITIES,
  severityOf,
  sumOf,
  type Tally,
  voidedCountOf,
} from '@pos/core';
import type { Tx } from '../../db/database';
import type { QueryHandler, Slice } from '../../requests/handlers';
import { closingInForce, closingsOf, toClosing } from './closings';
import { cardWithheldIn, changedCreditOf, creditsOf } from './credits';
import { countLooseEnds } from './loose-ends';
import { voidedPapersOf } from './voided-papers';
import { walk } from './walk';

type Counts = Partial<Record<FindingName, number>>;
type Visit = (record: FilingRecord) => void;

export const taxIdOf = async (tx: Tx): Promise<string> =>
  (await tx.selectFrom('businesses').select('rnc').executeTakeFirstOrThrow()).rnc;

async function tallyOf(slice: Slice, period: Period, visit?: Visit): Promise<Tally> {
  const tally = emptyTally();
  for await (const batch of walk(slice, period)) {
    for (const { record } of batch) {
      addToTally(tally, record);
      visit?.(record);
    }
  }
  return tally;
}

const findingsOf = (counts: Counts): MonthFigures['findings'] =>
  FINDING_NAMES.map((name) => ({ name, severity: severityOf(name), count: counts[name] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity));

async function looseEndsOf(slice: Slice, month: string, isClosed: boolean): Promise<Counts> {
  const counts: Counts = {};
  for (const name of LOOSE_ENDS.filter((name) => isClosed || name !== 'changedSinceClosing')) {
    counts[name] = await slice((tx) => countLooseEnds(tx, name, monthRange(month)));
  }
  return counts;
}

/** As the month stands now, closed or not, in one pass over its records. */
export async function readMonth(slice: Slice, month: string, visit?: Visit): Promise<MonthFigures> {
  const period = monthRange(month);
  const counts: Counts = {};
  const tally = await tallyOf(slice, period, (record) => {
    for (const name of CHECK_NAMES) if (CHECKS[name](record)) counts[name] = (counts[name] ?? 0) + 1;
    visit?.(record);
  });
  Object.assign(counts, await looseEndsOf(slice, month, false));
  return slice(async (tx) => {
    const { previousCreditFrom, ...credits } = await creditsOf(tx, month);
    return {
      taxId: await taxIdOf(tx),
      records: {
        606: tally.lines606.count,
        607: tally.lines607.count,
        '607-summary': tally.lines607Summary.count,
        608: sumOf(await voidedPapersOf(tx, month), voidedCountOf),
      },
      findings: findingsOf(counts),
      itbis: itbisReportOf(period, tally, credits),
      previousCreditFrom,
    };
  });
}

export const getMonthStanding: QueryHandler<'getMonthStanding'> = async ({ month }, { tx, services }) => {
  const rows = await closingsOf(tx, month);
  const closings = rows.map(toClosing);
  const kept = rows.find(({ reopened }) => !reopened)?.figures;
  if (!kept) {
    const status = monthRange(month).to < dayOf(services.now()) ? 'open' : 'running';
    return async (slice) => ({ month, status, closings, previousCreditNow: null, ...(await readMonth(slice, month)) });
  }
  const previousCreditNow = await changedCreditOf(tx, month, kept);
  return async (slice) => {
    const atClosing = Object.fromEntries(kept.findings.map(({ name, count }) => [name, count]));
    const now = await looseEndsOf(slice, month, true);
    const status = now.changedSinceClosing || previousCreditNow !== null ? 'flagged' : 'closed';
    return { month, status, closings, previousCreditNow, ...kept, findings: findingsOf({ ...atClosing, ...now }) };
  };
};

/** Sales and verdicts come days late, not months. */
const WATCHED_MONTHS = 3;

export const listFlaggedMonths: QueryHandler<'listFlaggedMonths'> = async (_input, { tx }) => {
  const closed = await tx
    .selectFrom('month_closings')
    .select(['month', 'figures'])
    .where('reopened', 'is', null)
    .orderBy('month', 'desc')
    .limit(WATCHED_MONTHS)
    .execute();
  return async (slice) => {
    const months: string[] = [];
    for (const { month, figures } of closed) {
      const isFlagged = await slice(
        async (tx) =>
          (await changedCreditOf(tx, month, figures)) !== null ||
          (await countLooseEnds(tx, 'changedSinceClosing', monthRange(month))) > 0,
      );
      if (isFlagged) months.push(month);
    }
    return { months };
  };
};

/** A closed month's is the one that was kept. */
export async function itbisOf(slice: Slice, period: Period): Promise<ItbisReport> {
  const month = monthOf(period.from);
  const { from, to } = monthRange(month);
  if (period.from !== from || period.to !== to) {
    const cardWithheld = await slice((tx) => cardWithheldIn(tx, period));
    return { ...itbisReportOf(period, await tallyOf(slice, period), { cardWithheld, previousCredit: 0 }), form: null };
  }
  const closing = await slice((tx) => closingInForce(tx, month));
  if (closing) return closing.figures.itbis;
  return itbisReportOf(period, await tallyOf(slice, period), await slice((tx) => creditsOf(tx, month)));
}

export const getItbisReport: QueryHandler<'getItbisReport'> = async (period) => (slice) => itbisOf(slice, period);
