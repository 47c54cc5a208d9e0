import { can, EMPTY_SHIFT_TOTALS, fieldRefusal, Refused, toCents } from '@pos/core';
import { sql } from 'kysely';
import { refuseViolations } from '../../db/statements';
import { type CommandHandler, found } from '../../requests/handlers';
import { verifyPin } from '../accounts';
import { findSellingShift, toShift } from './records';

export const openShift: CommandHandler<'openShift', void> = {
  async prepare({ pin }, context) {
    if (!context.offline) await verifyPin(context, pin);
  },
  async handle(input, { tx, actor, at, object }) {
    const own = await findSellingShift(tx, null);
    const { rows } = await sql<{ holder: string | null; active: boolean }>`
      select register_holder(id) as holder, active from registers where id = ${input.registerId}`.execute(tx);
    const holder = rows[0]?.holder;
    if (rows[0]?.active === false) object(fieldRefusal('registerId', 'not_found'));
    if (own) object({ code: 'shift_already_open' });
    else if (holder) object({ code: 'register_in_use', cashierName: holder });
    const row = await tx
      .insertInto('shifts')
      .values({
        id: input.id,
        register_id: input.registerId,
        cashier_name: actor.name,
        opened_at: at,
        opening_cash_cents: toCents(input.openingCash),
        totals: EMPTY_SHIFT_TOTALS,
        overlapping: Boolean(own || holder),
      })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(refuseViolations({ shifts_register: fieldRefusal('registerId', 'not_found') }));
    return toShift(row);
  },
};

export const closeShift: CommandHandler<'closeShift'> = {
  async handle({ id, counted, note }, { tx, actor, at }) {
    const shift = await findSellingShift(tx, id);
    const isOwn = shift?.cashier_id === actor.userId;
    if (found(isOwn || can(actor.role, 'shifts.closeAny') ? shift : undefined).closed_at) {
      throw new Refused({ code: 'shift_closed' });
    }
    const row = await tx
      .updateTable('shifts')
      .set({ closed_at: sql`greatest(opened_at, ${at})`, closed_by_name: isOwn ? null : actor.name, counted, note })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return toShift(row);
  },
};
