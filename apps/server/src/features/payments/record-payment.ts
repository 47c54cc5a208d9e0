import {
  commands,
  type InputOf,
  type PartyPayment,
  type PaymentInput,
  planPayment,
  refuseFields,
  toCents,
  withheldOf,
} from '@pos/core';
import { insertRows } from '../../db/statements';
import { demand } from '../../requests/actor';
import { type CommandContext, parseInput } from '../../requests/handlers';
import { settle } from '../ledger';
import { book, dayOfPayment, partyOf } from './book';
import { openItemsOf } from './entries';
import { loadPayment } from './records';

export async function handlePayment(input: PaymentInput, context: CommandContext): Promise<PartyPayment> {
  const { tx, actor } = context;
  const { id } = input;
  const party = await partyOf(tx, input.partyId);
  if (party.kind === 'supplier' || input.allocations?.some((part) => withheldOf(part) > 0)) {
    demand(actor, 'accounts.manage');
  }
  const day = dayOfPayment(input.day, context);
  const { charges } = await openItemsOf(tx, party);
  const { parts, withheld, errors } = planPayment({ ...input, day, partyKind: party.kind }, charges);
  refuseFields(errors);

  const cents = toCents(input.amount);
  const booking = { ...input, kind: 'payment', effect: 'lowers', party, day, cents, withheld } as const;
  const { withholdingId } = await book(context, booking);
  // Withholding goes first, so that if the document is later corrected downwards it is money that comes free.
  const settlements = parts.flatMap((part) => [
    ...(withholdingId ? [{ chargeId: part.entryId, creditId: withholdingId, cents: withheldOf(part) }] : []),
    { chargeId: part.entryId, creditId: id, cents: toCents(part.amount) },
  ]);
  await settle(tx, settlements, day);
  const rows = parts.map((part, position) => ({
    payment_id: id,
    position,
    entry_id: part.entryId,
    kind: part.kind,
    label: part.label,
    day: part.day,
    amount_cents: toCents(part.amount),
    itbis_withheld_cents: toCents(part.itbisWithheld),
    isr_withheld_cents: toCents(part.isrWithheld),
    isr_type: part.isrType,
    left_cents: toCents(part.left),
  }));
  await insertRows('party_payment_parts', rows).execute(tx);
  return loadPayment(tx, id);
}

/** For another command that pays in its own transaction. It takes what the route takes, and refuses what that would. */
export const recordPayment = (
  context: CommandContext,
  input: InputOf<typeof commands.recordPayment>,
): Promise<PartyPayment> => handlePayment(parseInput(commands.recordPayment, input), context);
