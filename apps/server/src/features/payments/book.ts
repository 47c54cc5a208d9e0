import { randomUUID } from 'node:crypto';
import {
  type Cents,
  type CountedMethod,
  type Day,
  type DrawerMoveKind,
  dayOf,
  type EntryKind,
  fieldRefusal,
  formatPaymentNumber,
  fromCents,
  type PartyPaymentKind,
  paymentSeries,
  Refused,
  searchKey,
} from '@pos/core';
import type { Tx } from '../../db/database';
import { nextNumber } from '../../db/series';
import type { Row } from '../../db/tables';
import { demand } from '../../requests/actor';
import type { CommandContext } from '../../requests/handlers';
import { refuseClosedMonths } from '../closed-months';
import { type Entry, postEntries } from '../ledger';
import { moveInDrawer } from '../shifts';
import { loadIssuer } from './accounts';
import { findParty } from './entries';

export async function partyOf(tx: Tx, partyId: string): Promise<Row<'parties'>> {
  const party = await findParty(tx, partyId);
  if (!party) throw new Refused(fieldRefusal('partyId', 'not_found'));
  return party;
}

/** A cashier's payments are all of today. */
export function dayOfPayment(given: Day | null, { actor, at }: CommandContext): Day {
  const today = dayOf(at);
  if (!given || given === today) return today;
  demand(actor, 'accounts.manage');
  if (given > today) throw new Refused(fieldRefusal('day', 'after_today'));
  return given;
}

interface Booking {
  id: string;
  kind: PartyPaymentKind;
  party: Row<'parties'>;
  /** What it does to the party's balance. */
  effect: 'lowers' | 'raises';
  day: Day;
  method: CountedMethod;
  cents: Cents;
  withheld: Cents;
  reference: string | null;
  note: string | null;
  shiftId: string | null;
  reversesId?: string;
}

function drawerMoveOf({ party, effect }: Booking): DrawerMoveKind {
  if (party.kind === 'customer') return effect === 'lowers' ? 'collection' : 'refund';
  return effect === 'lowers' ? 'payout' : 'collection';
}

/**
 * Numbers and stores the record, moves its money in a drawer and posts it to the ledger, where it is left unsettled.
 * A payment's withholding gets an entry of its own, whose id is returned; a reversal undoes both in one.
 */
export async function book(context: CommandContext, booking: Booking): Promise<{ withholdingId: string | null }> {
  const { tx, actor, at } = context;
  const { id, kind, party, day, method, cents, withheld, reference } = booking;
  await refuseClosedMonths(context, [day]);
  const series = paymentSeries(kind, party.kind);
  const number = formatPaymentNumber(series, await nextNumber(tx, series));
  const move = { kind: drawerMoveOf(booking), method, amount: fromCents(cents), shiftId: booking.shiftId };
  const shiftId = cents > 0 ? await moveInDrawer(context, { ...move, description: `${number} ${party.name}` }) : null;
  const sign = booking.effect === 'lowers' ? -1 : 1;
  const withholdingId = kind === 'payment' && withheld > 0 ? randomUUID() : null;
  await tx
    .insertInto('party_payments')
    .values({
      id,
      kind,
      number,
      issuer: await loadIssuer(context),
      party_id: party.id,
      party_kind: party.kind,
      party_name: party.name,
      party_tax_id: party.tax_id,
      day,
      method,
      amount_cents: cents,
      withheld_cents: withheld,
      withholding_id: withholdingId,
      balance_after_cents: party.balance_cents + sign * (cents + withheld),
      reference,
      note: booking.note,
      shift_id: shiftId,
      reverses_id: booking.reversesId ?? null,
      author_name: actor.name,
      recorded_at: at,
      search_key: searchKey(number, party.name, party.tax_id, reference),
    })
    .execute();
  const entry = (entryId: string, entryKind: EntryKind, amount: Cents): Entry => ({
    id: entryId,
    partyId: party.id,
    partyKind: party.kind,
    kind: entryKind,
    label: number,
    day,
    dueOn: null,
    cents: sign * amount,
  });
  await postEntries(
    tx,
    withholdingId
      ? [entry(id, kind, cents), entry(withholdingId, 'withholding', withheld)]
      : [entry(id, kind, cents + withheld)],
  );
  return { withholdingId };
}
