import {
  asMetByCredit,
  type Cents,
  dayOf,
  fromCents,
  moneyOnly,
  type OpenItem,
  oldestFirst,
  planPayment,
  Refused,
  refuseFields,
  sumOf,
  toCents,
} from '@pos/core';
import type { CommandHandler } from '../../requests/handlers';
import { spendCredit } from '../ledger';
import { book, dayOfPayment, partyOf } from './book';
import { openItemsOf } from './entries';
import { loadPayment } from './records';

const totalOf = (credits: readonly OpenItem[]): Cents => sumOf(credits, ({ open }) => -toCents(open));

function demandCredit(credits: readonly OpenItem[], cents: Cents): void {
  const available = totalOf(credits);
  if (cents > available) throw new Refused({ code: 'not_enough_credit', available: fromCents(available) });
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
    refuseFields(errors);
    demandCredit(credits, cents);
    const parts = allocations.map(({ entryId, amount }) => ({ id: entryId, cents: toCents(amount) }));
    await spendCredit(tx, party.id, parts, day);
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
    await spendCredit(tx, party.id, [{ id: input.id, cents }], day);
    return loadPayment(tx, input.id);
  },
};
