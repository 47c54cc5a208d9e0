import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { describeImportProblem, type ImportKind, type ImportOptions, type ImportReport, Refused } from '@pos/core';
import type { Change } from '@pos/sheets';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';
import type { SqlFault } from '../../db/engine';
import type { QueryContext, QueryHandler, RequestContext, Slice } from '../../requests/handlers';
import { PARTY_OF, readShop, recordPages } from './records';
import { runJob } from './run-job';
import { saveParties } from './save-parties';
import { saveProducts } from './save-products';
import { upsertRows } from './upsert';

const PROBLEMS_WORDED = 10;
const ANALYZE_AT_PAGES = [3, 15];
/** A sale waits for the slice in progress, so once anyone else has written, slices are short for a while, with pauses. */
const WHILE_SELLING = { rows: 8, pauseMs: 4, lastsMs: 60_000 };
/** The class of SQL errors for a broken constraint. */
const VIOLATION = '23';

type ImportHandler = (
  input: ImportOptions & { file: Uint8Array },
  context: QueryContext,
) => Promise<(slice: Slice) => Promise<ImportReport>>;

interface Run extends RequestContext {
  id: string;
  kind: ImportKind;
  slice: Slice;
}

/** Differs whenever an import of the list has saved something. */
async function progressMark(tx: Tx, kind: ImportKind): Promise<string> {
  const row = await tx.selectFrom('imports').select(['run_id', 'done']).where('kind', '=', kind).executeTakeFirst();
  return `${row?.run_id} ${row?.done}`;
}

/**
 * Stops any earlier import of the list at its next slice, so that two at once cannot create a record twice. Gives the
 * mark at which it stopped.
 */
const takeOver = ({ id, kind, slice, actor }: Run): Promise<string> =>
  slice(async (tx) => {
    await lockBusiness(tx, actor.businessId);
    const mark = await progressMark(tx, kind);
    await upsertRows(tx, 'imports', 'kind', [{ kind, run_id: id, total: 0, done: 0 }]);
    return mark;
  });

/** False if another import has taken over. */
async function advance(tx: Tx, { id, kind }: Run, progress: { done: number; total: number }): Promise<boolean> {
  const update = tx.updateTable('imports').set(progress).where('kind', '=', kind).where('run_id', '=', id);
  return (await update.executeTakeFirstOrThrow()).numUpdatedRows > 0;
}

/** Plans made while a table was empty scan all of it for each row, so the planner is told early that it has grown. */
async function refreshStatistics({ kind, services }: Run): Promise<void> {
  const tables = kind === 'products' ? ['products', 'product_costs', 'stock_levels'] : ['parties', 'account_entries'];
  for (const table of tables) {
    await services.db.transaction((tx) => sql`analyze (skip_locked) ${sql.table(table)}`.execute(tx), 'background');
  }
}

async function savePages(run: Run, pages: string[], total: number): Promise<void> {
  const { kind, slice, actor, services } = run;
  let done = 0;
  const interrupted = (): Refused => new Refused({ code: 'import_interrupted', done, total });
  let lastVersion = Number.POSITIVE_INFINITY;
  let sellingUntil = 0;

  async function save(changes: Change[]): Promise<void> {
    await slice(async (tx) => {
      const version = await lockBusiness(tx, actor.businessId, 'import');
      if (version > lastVersion + 1) sellingUntil = performance.now() + WHILE_SELLING.lastsMs;
      lastVersion = version;
      if (!(await advance(tx, run, { done: done + changes.length, total }))) throw interrupted();
      if (kind === 'products') await saveProducts(tx, changes, services.now());
      else await saveParties(tx, PARTY_OF[kind], changes, actor, services.now());
    }).catch((error: SqlFault) => {
      throw error.code?.startsWith(VIOLATION) ? interrupted() : error;
    });
    done += changes.length;
  }

  for (const [index, page] of pages.entries()) {
    const changes = JSON.parse(page) as Change[];
    if (ANALYZE_AT_PAGES.includes(index) && changes.some(({ id }) => id === null)) await refreshStatistics(run);
    while (changes.length > 0 && performance.now() < sellingUntil) {
      await save(changes.splice(0, WHILE_SELLING.rows));
      await sleep(WHILE_SELLING.pauseMs);
    }
    if (changes.length > 0) await save(changes);
  }
}

function problemsRefusal(report: ImportReport): Refused {
  const worded = report.problems.slice(0, PROBLEMS_WORDED).map(describeImportProblem).join('. ');
  const advice = report.blocked ? '' : `. Rows with problems: ${report.skipped}; skip=true saves the others`;
  return new Refused({ code: 'import_problems', report, summary: worded + advice });
}

export const importHandler =
  (kind: ImportKind): ImportHandler =>
  async ({ file, ...options }, { tx, actor, services }) => {
    const shop = await readShop(tx);
    const mark = await progressMark(tx, kind);
    async function plan(slice: Slice): Promise<{ report: ImportReport; pages: string[] }> {
      const known: string[] = [];
      for await (const page of recordPages(slice, kind)) known.push(JSON.stringify(page));
      const { report, pages } = await runJob('plan', { kind, bytes: file, options, shop, pages: known });
      const isRefused = report.blocked || (report.skipped > 0 && !options.skip);
      if (isRefused && !options.preview) throw problemsRefusal(report);
      return { report, pages };
    }
    return async (slice) => {
      const first = await plan(slice);
      if (options.preview) return first.report;
      // Only now, so that a refused file stops nobody's import. One that saved meanwhile has outdated the plan.
      const run: Run = { id: randomUUID(), kind, slice, actor, services };
      const { report, pages } = (await takeOver(run)) === mark ? first : await plan(slice);
      await savePages(run, pages, report.created + report.updated);
      return { ...report, saved: true };
    };
  };

export const getImportProgress: QueryHandler<'getImportProgress'> = async ({ kind }, { tx }) => {
  const progress = await tx.selectFrom('imports').select(['done', 'total']).where('kind', '=', kind).executeTakeFirst();
  return progress ?? { done: 0, total: 0 };
};
