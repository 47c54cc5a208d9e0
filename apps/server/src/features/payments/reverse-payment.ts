import { dayOf, fieldRefusal, Refused } from '@pos/core';
import type { Tx } from '../../db/database';
import type { CommandHandler } from '../../requests/handlers';
import { refuseClosedMonths } from '../closed-months';
import { releaseSettlements, settle } from '../ledger';
import { findSellingShift } from '../shifts';
import { book, partyOf } from './book';
import { findPayment, loadPayment, type PaymentRow } from './records';

/** A shift that counted the payment and is still open takes it back out, so that it balances. */
async function openShiftOf(tx: Tx, { shift_id }: PaymentRow): Promise<string | null> {
  const shift = shift_id ? await findSellingShift(tx, shift_id) : undefined;
  return shift && !shift.closed_at ? shift.id : null;
}

export const reversePayment: CommandHandler<'reversePayment'> = {
  async handle({ id, paymentId, reason, shiftId }, context) {
    const { tx, at } = context;
    const wrong = await findPayment(tx, paymentId);
    if (!wrong) throw new Refused(fieldRefusal('paymentId', 'not_found'));
    if (wrong.kind === 'reversal') throw new Refused({ code: 'reversal_is_final' });
    if (wrong.reversed_by) throw new Refused({ code: 'already_reversed', number: wrong.reversed_by.number });
    // What it withheld was declared with its month. Money alone can always be taken back: a cheque bounces.
    if (wrong.withheld_cents > 0) await refuseClosedMonths(context, [wrong.day]);

    const day = dayOf(at);
    const wasPayment = wrong.kind === 'payment';
    await book(context, {
      id,
      kind: 'reversal',
      party: await partyOf(tx, wrong.party_id),
      effect: wasPayment ? 'raises' : 'lowers',
      day,
      method: wrong.method,
      cents: wrong.amount_cents,
      withheld: wrong.withheld_cents,
      reference: wrong.reference,
      note: reason,
      shiftId: shiftId ?? (await openShiftOf(tx, wrong)),
      reversesId: wrong.id,
    });

    // Whatever it paid reopens, also what its advance has paid since; then the two records cancel each other.
    const entries: [string | null, number][] = [
      [wrong.id, wrong.amount_cents],
      [wrong.withholding_id, wrong.withheld_cents],
    ];
    for (const [entryId, cents] of entries) {
      if (!entryId) continue;
      await releaseSettlements(tx, entryId, day);
      const [chargeId, creditId] = wasPayment ? [id, entryId] : [entryId, id];
      await settle(tx, [{ chargeId, creditId, cents }], day);
    }
    return loadPayment(tx, id);
  },
};
