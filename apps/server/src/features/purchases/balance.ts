import type { Day } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { type Entry, postEntries, restateEntry, settle } from '../ledger';
import { isCreditNote, labelOf, type Stored } from './rows';

function entryOf(record: Stored): Entry {
  const isNote = isCreditNote(record);
  return {
    id: record.id,
    partyId: record.supplier_id,
    partyKind: 'supplier',
    kind: isNote ? 'supplier_note' : 'purchase',
    label: labelOf(record),
    day: record.day,
    dueOn: record.due_on,
    cents: record.voided ? 0 : isNote ? -record.total_cents : record.total_cents,
  };
}

export async function openAmountOf(tx: Tx, id: string): Promise<number> {
  const entry = await tx.selectFrom('account_entries').select('open_cents').where('id', '=', id).executeTakeFirst();
  return entry?.open_cents ?? 0;
}

/** What a purchase has open is met by its own credit notes, and by what an earlier correction of it set free. */
export async function spendOwnCredits(tx: Tx, purchase: Stored, day: Day): Promise<void> {
  let owed = await openAmountOf(tx, purchase.id);
  if (owed === 0) return;
  const { rows } = await sql<{ id: string; open_cents: number }>`
    select id, open_cents from account_entries
    where party_kind = 'supplier' and party_id = ${purchase.supplier_id} and open_cents <> 0 and amount_cents < 0
      and id in (select id from purchases where modifies_id = ${purchase.id}
                 union all select credit_id from settlements where charge_id = ${purchase.id})
    order by kind <> 'supplier_note', position`.execute(tx);
  const settlements = rows.map(({ id, open_cents }) => {
    const cents = Math.min(owed, -open_cents);
    owed -= cents;
    return { chargeId: purchase.id, creditId: id, cents };
  });
  await settle(tx, settlements, day);
}

/** What was paid beyond a lowered total, or to a supplier that is no longer its own, stays as credit with them. */
export function followBalance(tx: Tx, isNew: boolean, record: Stored, today: Day): Promise<void> {
  return isNew ? postEntries(tx, [entryOf(record)]) : restateEntry(tx, entryOf(record), today);
}
