import type { Cents, Day, EntryKind, PartyKind } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { insertRows } from '../../db/statements';
import type { Row } from '../../db/tables';
import { releaseSettlements } from './settlements';

export interface Entry {
  /** That of the record that caused it. */
  id: string;
  partyId: string | null;
  partyKind: PartyKind;
  kind: EntryKind;
  /** The number by which the party knows it. */
  label: string;
  day: Day;
  dueOn: Day | null;
  /** Positive raises the debt. */
  cents: Cents;
}

type Terms = Pick<Row<'account_entries'>, 'party_id' | 'label' | 'day' | 'due_on' | 'amount_cents'>;

const termsOf = ({ partyId, label, day, dueOn, cents }: Entry): Terms => ({
  party_id: partyId,
  label,
  day,
  due_on: dueOn,
  amount_cents: cents,
});

/** The only way to change a party's balance. */
export async function postEntries(tx: Tx, entries: readonly Entry[]): Promise<void> {
  const rows = entries
    .filter(({ cents }) => cents !== 0)
    .map((entry) => ({
      ...termsOf(entry),
      id: entry.id,
      party_kind: entry.partyKind,
      kind: entry.kind,
      open_cents: entry.cents,
    }));
  if (rows.length > 0) await insertRows('account_entries', rows).execute(tx);
}

/**
 * Posts or corrects a purchase, a supplier's note or an opening balance. What was settled beyond the new amount, or
 * with another party, is released, and stays as that party's credit or debt.
 */
export async function restateEntry(tx: Tx, entry: Entry, today: Day): Promise<void> {
  const old = await tx.selectFrom('account_entries').selectAll().where('id', '=', entry.id).executeTakeFirst();
  if (!old) return postEntries(tx, [entry]);
  if (old.kind !== entry.kind) throw new Error(`Entry ${entry.id} is of kind ${old.kind}, not ${entry.kind}`);
  const keepsSettlements = old.party_id === entry.partyId && Math.sign(old.amount_cents) === Math.sign(entry.cents);
  const excess = Math.abs(old.amount_cents - old.open_cents) - (keepsSettlements ? Math.abs(entry.cents) : 0);
  if (excess > 0) await releaseSettlements(tx, entry.id, today, excess);
  await tx.updateTable('account_entries').set(termsOf(entry)).where('id', '=', entry.id).execute();
}

/** A party has one opening balance, so setting it again replaces it. Each party is given once. */
export async function setOpeningBalances(
  tx: Tx,
  partyKind: PartyKind,
  balances: readonly { partyId: string; cents: Cents }[],
  today: Day,
): Promise<void> {
  const { rows } = await sql<Pick<Row<'account_entries'>, 'id' | 'day' | 'amount_cents'>>`
    select id, day, amount_cents from account_entries
    where id = any(${balances.map(({ partyId }) => partyId)}::uuid[])`.execute(tx);
  const earlier = new Map(rows.map((row) => [row.id, row]));
  const fresh: Entry[] = [];
  for (const { partyId, cents } of balances) {
    const old = earlier.get(partyId);
    const day = old?.day ?? today;
    const entry: Entry = { id: partyId, partyId, partyKind, kind: 'opening', label: '', day, dueOn: day, cents };
    if (!old) fresh.push(entry);
    else if (old.amount_cents !== cents) await restateEntry(tx, entry, today);
  }
  await postEntries(tx, fresh);
}

/** A party's unpaid charges and unspent credits, oldest first. */
export function openEntries(tx: Tx, partyId: string): Promise<Row<'account_entries'>[]> {
  return tx
    .selectFrom('account_entries')
    .selectAll()
    .where('party_id', '=', partyId)
    .where(sql<boolean>`open_cents <> 0`)
    .orderBy('day')
    .orderBy('position')
    .execute();
}
