import { randomUUID } from 'node:crypto';
import { addMoveToShift, can, type DrawerMove, eventObjections, fromCents, Refused, toCents } from '@pos/core';
import type { CommandContext, QueryHandler } from '../../requests/handlers';
import { findSellingShift } from './records';

/**
 * Counts money that moved outside a sale in a shift, and returns that shift's id. Cash always needs one: the one
 * given, or else the person's own. So does anything that a cashier takes or gives.
 */
export async function moveInDrawer(
  { tx, actor, at }: CommandContext,
  move: DrawerMove & { shiftId: string | null; description: string },
): Promise<string | null> {
  const { kind, method, amount } = move;
  const usesAny = can(actor.role, 'drawers.use');
  if (!move.shiftId && method !== 'cash' && usesAny) return null;
  const shift = await findSellingShift(tx, move.shiftId);
  const isOwn = shift?.cashier_id === actor.userId;
  if (!shift || !(isOwn || usesAny)) throw new Refused({ code: 'shift_required' });
  if (shift.closed_at) throw new Refused({ code: 'shift_closed' });
  if (method === 'cash' && kind !== 'collection') {
    const figures = { openingCash: fromCents(shift.opening_cash_cents), totals: shift.totals };
    const [shortage] = eventObjections(figures, { kind: 'cashOut', amount });
    if (shortage) throw new Refused(shortage);
  }
  await tx
    .updateTable('shifts')
    .set({ totals: addMoveToShift(shift.totals, move) })
    .where('id', '=', shift.id)
    .execute();
  await tx
    .insertInto('shift_events')
    .values({
      id: randomUUID(),
      shift_id: shift.id,
      kind,
      method,
      amount_cents: toCents(amount),
      description: isOwn ? move.description : `${move.description} (${actor.name})`,
      happened_at: at,
    })
    .execute();
  return shift.id;
}

export const listDrawers: QueryHandler<'listDrawers'> = async (_input, { tx }) => ({
  items: await tx
    .selectFrom('shifts')
    .select(['id', 'register_id as registerId', 'cashier_id as cashierId', 'cashier_name as cashierName'])
    .where('closed_at', 'is', null)
    .orderBy('opened_at')
    .execute(),
});
