import {
  asMetByCredit,
  type Cents,
  type Day,
  dayOf,
  fromCents,
  moneyOnly,
  oldestFirst,
  planPayment,
  Refused,
  sumOf,
  toCents,
} from '@pos/core';
import type { Tx } from '../../db/database';
import type { CommandHandler } from '../../requests/handlers';
import { type Settlement, settle } from '../ledger';
import { book, dayOfPayment, partyOf } from './book';
import { openItemsOf } from './entries';
import { loadPayment } from './records';

type Credit = { id: string; open: string };

const totalOf = (credits: readonly Credit[]): Cents => sumOf(credits, ({ open }) => -toCents(open));

function demandCredit(credits: readonly Credit[], cents: Cents): void {
  const available = totalOf(credits);
  if (cents > available) throw new Refused({ code: 'not_enough_credit', available: fromCents(available) });
}

/** Pays each charge its cents out of the credits, the oldest first, for as long as they last. */
async function spend(
  tx: Tx,
  credits: readonly Credit[],
  charges: readonly { id: string; cents: Cents }[],
  day: Day,
): Promise<void> {
  const unspent = credits.map(({ id, open }) => ({ id, cents: -toCents(open) }));
  const settlements: Settlement[] = [];
  for (const charge of charges) {
    let owed = charge.cents;
    for (const credit of unspent) {
      const cents = Math.min(owed, credit.cents);
      if (cents > 0) settlements.push({ chargeId: charge.id, creditId: credit.id, cents });
      credit.cents -= cents;
      owed -= cents;
    }
  }
  await settle(tx, settlements, day);
}

export const applyCredit: CommandHandler<'applyCredit'> = {
  async handle(input, { tx, at }) {
    const party = await partyOf(tx, input.partyId);
    const { charges: open, credits } = await openItemsOf(tx, party);
    const charges = asMetByCredit(open);
    const allocations =
      input.allocations?.map(({ entryId, amount }) => moneyOnly(entryId, toCents(amount))) ??
      oldestFirst(charges, totalOf(credits));
    const cents = sumOf(allocations, ({ amount }) => toCents(amount));
    if (cents === 0) throw new Refused({ code: 'nothing_to_apply' });
    const day = dayOf(at);
    const { errors } = planPayment({ amount: fromCents(cents), allocations, day, partyKind: party.kind }, charges);
    if (errors.length > 0) throw new Refused({ code: 'invalid_input', errors });
    demandCredit(credits, cents);
    const parts = allocations.map(({ entryId, amount }) => ({ id: entryId, cents: toCents(amount) }));
    await spend(tx, credits, parts, day);
    return { applied: fromCents(cents) };
  },
};

export const refundCredit: CommandHandler<'refundCredit'> = {
  async handle(input, context) {
    const { tx } = context;
    const party = await partyOf(tx, input.partyId);
    const day = dayOfPayment(input.day, context);
    const cents = toCents(input.amount);
    const { credits } = await openItemsOf(tx, party);
    demandCredit(credits, cents);
    await book(context, { ...input, kind: 'refund', effect: 'raises', party, day, cents, withheld: 0 });
    await spend(tx, credits, [{ id: input.id, cents }], day);
    return loadPayment(tx, input.id);
  },
};
