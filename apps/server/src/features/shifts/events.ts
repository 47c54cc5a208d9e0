import { addEventToShift, eventObjections, fromCents, Refused, type ShiftEvent, toCents } from '@pos/core';
import { z } from 'zod';
import { PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { findSellingShift } from './records';

const toShiftEvent = (row: Row<'shift_events'>): ShiftEvent => ({
  id: row.id,
  shiftId: row.shift_id,
  kind: row.kind,
  amount: fromCents(row.amount_cents),
  description: row.description,
  at: row.happened_at.toISOString(),
});

export const recordShiftEvent: CommandHandler<'recordShiftEvent'> = {
  async handle(input, { tx, actor, at, object }) {
    const { id, kind, description } = input;
    const shift = await findSellingShift(tx, input.shiftId);
    if (shift?.cashier_id !== actor.userId) throw new Refused({ code: 'shift_required' });
    if (shift.closed_at) object({ code: 'shift_closed' });
    const { totals } = shift;
    for (const objection of eventObjections({ openingCash: fromCents(shift.opening_cash_cents), totals }, input))
      object(objection);
    await tx
      .updateTable('shifts')
      .set({ totals: addEventToShift(totals, input) })
      .where('id', '=', shift.id)
      .execute();
    const row = await tx
      .insertInto('shift_events')
      .values({ id, shift_id: shift.id, kind, amount_cents: toCents(input.amount), description, happened_at: at })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toShiftEvent(row);
  },
};

export const listShiftEvents: QueryHandler<'listShiftEvents'> = async ({ id, after }, { tx }) => {
  const rows = await tx
    .selectFrom('shift_events')
    .selectAll()
    .where('shift_id', '=', id)
    .where('version', '>', after ? readCursor(after, z.int()) : 0)
    .orderBy('version')
    .limit(PAGE_FETCH)
    .execute();
  return toPage(rows, (row) => row.version, toShiftEvent);
};
