import { hash } from 'node:crypto';
import type { Changes } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { QueryContext, QueryHandler } from '../../requests/handlers';
import { isSyncRecordStale, recordSync } from '../../requests/offline';
import { toBusiness, toRegister, toWarehouse } from '../business';
import { selectCustomers, toCustomer } from '../customers';
import { PRODUCTION, toSequence } from '../fiscal';
import { COST_COLUMN, toCategory, toProduct } from '../products';
import { toShift } from '../shifts';
import { toStockLevel } from '../stock';

const PAGE_ROWS = 2000;
const LARGE_TABLES = ['products', 'stock_levels', 'parties'] as const;

/** The version at which the first large table fills a page. One version is never split between pages. */
async function pageEnd(tx: Tx, since: number, latest: number): Promise<number> {
  if (since === latest) return latest;
  const ends = LARGE_TABLES.map(
    (table) => sql`(select version from ${sql.table(table)} where version > ${since}
                    order by version offset ${sql.lit(PAGE_ROWS - 1)} limit 1)`,
  );
  const { rows } = await sql<{
    version: number;
  }>`select least(${latest}::bigint, ${sql.join(ends)}) as version`.execute(tx);
  return rows[0]?.version ?? latest;
}

/** Row-level security leaves out what the role may not see. */
async function changesBetween(since: number, until: number, { tx, actor, services }: QueryContext): Promise<Changes> {
  const changed: RawBuilder<boolean> = sql`version > ${since} and version <= ${until}`;
  const all = <Table extends 'businesses' | 'warehouses' | 'registers' | 'categories' | 'stock_levels'>(table: Table) =>
    sql<Row<Table>>`select * from ${sql.table(table)} where ${changed}`.execute(tx).then(({ rows }) => rows);
  const ownShifts = tx.selectFrom('shifts').selectAll().where(changed).where('cashier_id', '=', actor.userId);
  const sequences = tx.selectFrom('sequences').selectAll().where(changed).where('environment', '=', PRODUCTION);
  return {
    business: (await all('businesses')).map((row) => toBusiness(row, services)),
    warehouses: (await all('warehouses')).map(toWarehouse),
    registers: (await all('registers')).map(toRegister),
    sequences: (await sequences.execute()).map(toSequence),
    categories: (await all('categories')).map(toCategory),
    products: (await tx.selectFrom('products').selectAll().select(COST_COLUMN).where(changed).execute()).map(toProduct),
    stock: (await all('stock_levels')).map(toStockLevel),
    customers: (await selectCustomers(tx).where(changed).execute()).map(toCustomer),
    shifts: (await (since === 0 ? ownShifts.where('closed_at', 'is', null) : ownShifts).execute()).map(toShift),
  };
}

export const pull: QueryHandler<'pull'> = async (input, context) => {
  const { tx, actor, services } = context;
  const now = services.now();
  // The business's record carries these two, and its version does not move when the operator changes them.
  const settings = hash('sha1', `${services.simulated} ${services.publicUrl}`).slice(0, 8);
  const scope = `${services.historyId}:${actor.role}:${settings}`;
  const counter = await tx.selectFrom('business_counters').select('version').executeTakeFirstOrThrow();
  const reset = input.scope !== scope || input.since > counter.version;
  const since = reset ? 0 : input.since;
  const version = await pageEnd(tx, since, counter.version);
  const changes = await changesBetween(since, version, context);
  const more = version < counter.version;
  const { restoreId } = services;
  const page = { scope, restoreId, version, reset, more, role: actor.role, serverTime: now.toISOString(), changes };
  if (input.queue !== 'empty' || !(await isSyncRecordStale(tx, actor, now))) return page;
  return (slice) => slice((later) => recordSync(later, actor, now)).then(() => page);
};
