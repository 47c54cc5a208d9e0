import {
  addDays,
  addSaleToShift,
  can,
  field,
  fromCents,
  type InvoiceBody,
  reconcileShift,
  type Shift,
  startOfDay,
} from '@pos/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import { found, type QueryHandler } from '../../requests/handlers';

export function toShift(row: Row<'shifts'>): Shift {
  const figures = { openingCash: fromCents(row.opening_cash_cents), totals: row.totals };
  return {
    id: row.id,
    registerId: row.register_id,
    cashierId: row.cashier_id,
    cashierName: row.cashier_name,
    status: row.closed_at ? 'closed' : 'open',
    openedAt: row.opened_at.toISOString(),
    closedAt: row.closed_at?.toISOString() ?? null,
    closedByName: row.closed_by_name,
    ...figures,
    counted: row.counted,
    difference: row.counted && fromCents(reconcileShift(figures, row.counted).difference),
    note: row.note,
  };
}

export type SellingShift = Pick<Row<'shifts'>, 'id' | 'cashier_id' | 'closed_at' | 'opening_cash_cents' | 'totals'> & {
  warehouse_id: string;
};

/** The shift with this id or, given none, the person's own open one. */
export async function findSellingShift(tx: Tx, id: string | null): Promise<SellingShift | undefined> {
  const { rows } = await sql<SellingShift>`
    select s.id, cashier_id, closed_at, opening_cash_cents, totals, warehouse_id
    from shifts s join registers r on r.id = s.register_id
    where ${id ? sql`s.id = ${id}` : sql`cashier_id = app_user() and closed_at is null`}
    order by opened_at desc limit 1`.execute(tx);
  return rows[0];
}

export async function addToShift(tx: Tx, shift: SellingShift, sale: InvoiceBody): Promise<void> {
  await sql`update shifts set totals = ${addSaleToShift(shift.totals, sale)} where id = ${shift.id}`.execute(tx);
}

export const getShift: QueryHandler<'getShift'> = async ({ id }, { tx, actor }) => {
  const row = await tx.selectFrom('shifts').selectAll().where('id', '=', id).executeTakeFirst();
  const visible = row?.cashier_id === actor.userId || can(actor.role, 'shifts.readAll');
  return toShift(found(visible ? row : undefined));
};

export const listShifts: QueryHandler<'listShifts'> = async ({ status, from, to, after }, { tx }) => {
  let query = tx.selectFrom('shifts').selectAll();
  if (status) query = query.where('closed_at', status === 'open' ? 'is' : 'is not', null);
  if (from) query = query.where('opened_at', '>=', startOfDay(from));
  if (to) query = query.where('opened_at', '<', startOfDay(addDays(to, 1)));
  if (after) {
    const [openedAt, id] = readCursor(after, z.tuple([field.instant, field.id]));
    query = query.where(sql<boolean>`(opened_at, id) < (${openedAt}, ${id})`);
  }
  const rows = await query.orderBy('opened_at', 'desc').orderBy('id', 'desc').limit(PAGE_FETCH).execute();
  return toPage(rows, (row) => [row.opened_at, row.id], toShift);
};
