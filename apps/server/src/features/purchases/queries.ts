import {
  dayOf,
  field,
  fromCents,
  mapFigures,
  type Purchase,
  type PurchaseStatus,
  type PurchaseSummary,
  type PurchaseWithLines,
  toPurchaseLine,
} from '@pos/core';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import type { Row, Tables } from '../../db/tables';
import { found, type QueryHandler } from '../../requests/handlers';
import { matchesInHistory } from '../search';
import { ecfOf } from './issuing';
import { ownPaymentOf } from './paying';
import { figuresOf, labelOf } from './rows';

type ListedRow = Row<'purchases'> & {
  open_cents: number;
  modified: Pick<Row<'purchases'>, 'id' | 'ncf' | 'number'> | null;
};

const ofEntry = <Value>(value: string): RawBuilder<Value> => sql`(
  select ${sql.raw(value)} from account_entries e where e.business_id = purchases.business_id and e.id = purchases.id)`;
const MODIFIED = sql<ListedRow['modified']>`(
  select json_build_object('id', m.id, 'ncf', m.ncf, 'number', m.number) from purchases m
  where m.business_id = purchases.business_id and m.id = purchases.modifies_id)`;

const selectPurchases = (tx: Tx): SelectQueryBuilder<Tables, 'purchases', ListedRow> =>
  tx
    .selectFrom('purchases')
    .selectAll()
    .select([ofEntry<number>('open_cents').as('open_cents'), MODIFIED.as('modified')]);

const toSummary = (row: ListedRow): PurchaseSummary => ({
  id: row.id,
  kind: row.kind,
  label: labelOf(row),
  ncf: row.ncf,
  modifies: row.modified && { id: row.modified.id, label: labelOf(row.modified), ncf: row.modified.ncf },
  supplier: { id: row.supplier_id, name: row.supplier_name, taxId: row.supplier_tax_id },
  day: row.day,
  dueOn: row.due_on,
  expenseCode: row.expense_code,
  description: row.description,
  reported: row.reported && !row.voided,
  ...mapFigures(figuresOf(row), fromCents),
  balance: fromCents(Math.abs(row.open_cents)),
  voided: row.voided,
  revision: row.revision,
});

const withLines = (row: ListedRow): PurchaseWithLines => ({ ...toSummary(row), lines: row.lines.map(toPurchaseLine) });

export async function loadPurchase(tx: Tx, id: string): Promise<Purchase> {
  const row = found(await selectPurchases(tx).where('id', '=', id).executeTakeFirst());
  const notes = selectPurchases(tx).where('modifies_id', '=', id).where('voided', '=', false).orderBy('number');
  const revisions = tx
    .selectFrom('purchase_revisions')
    .select(['revision', 'action', 'author_name', 'made_at', 'total_cents', 'reason'])
    .where('purchase_id', '=', id)
    .orderBy('revision');
  return {
    ...withLines(row),
    warehouseId: row.warehouse_id,
    costsIncludeTax: row.costs_include_tax,
    ecf: await ecfOf(tx, row),
    notes: (await notes.execute()).map(withLines),
    payment: await ownPaymentOf(tx, row),
    history: (await revisions.execute()).map(({ author_name, made_at, total_cents, ...revision }) => ({
      ...revision,
      authorName: author_name,
      at: made_at.toISOString(),
      total: fromCents(total_cents),
    })),
  };
}

export const getPurchase: QueryHandler<'getPurchase'> = ({ id }, { tx }) => loadPurchase(tx, id);

/** Starts from the ledger's index of open entries, which stays small however long the history grows. */
const UNPAID = sql<boolean>`id = any(array(
  select id from account_entries where party_kind = 'supplier' and open_cents <> 0 and kind = 'purchase'))`;

export const listPurchases: QueryHandler<'listPurchases'> = async (input, context) => {
  const { tx, services } = context;
  const { search, after, kind, status, supplierId, from, to } = input;
  const conditions: Record<PurchaseStatus, RawBuilder<boolean>> = {
    unpaid: UNPAID,
    overdue: sql`${UNPAID} and coalesce(due_on, day) < ${dayOf(services.now())}`,
    // Compared outside the subquery, the planner would expect few to be paid, and read them all to sort them.
    paid: sql`not voided and kind <> 'credit_note' and ${ofEntry('open_cents = 0')}`,
    void: sql`voided`,
  };
  let query = selectPurchases(tx)
    .where(await matchesInHistory(context, 'purchases', search))
    .where(status ? conditions[status] : sql<boolean>`not voided`);
  if (kind) query = query.where('kind', '=', kind);
  if (supplierId) query = query.where('supplier_id', '=', supplierId);
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  if (after) {
    const [day, number] = readCursor(after, z.tuple([field.day, z.int()]));
    query = query.where(sql<boolean>`(day, number) < (${day}, ${number})`);
  }
  const rows = await query.orderBy('day', 'desc').orderBy('number', 'desc').limit(PAGE_LIMIT).execute();
  return toPage(rows, (row) => [row.day, row.number], toSummary);
};
