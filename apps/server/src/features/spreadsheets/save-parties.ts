import { randomUUID } from 'node:crypto';
import { type Customer, dayOf, type PartyKind, toCents } from '@pos/core';
import type { Change } from '@pos/sheets';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Actor } from '../../requests/actor';
import { confirmationValues, contactValues } from '../customers';
import { setOpeningBalances } from '../ledger';
import { upsertRows } from './upsert';

type Contact = Pick<Customer, 'name' | 'taxId' | 'phone' | 'email' | 'active'>;

/** Applies the changes to the parties as they are now, so that an edit made since the file was read is kept. */
export async function saveParties(tx: Tx, kind: PartyKind, changes: Change[], actor: Actor, at: Date): Promise<void> {
  const current = await tx
    .selectFrom('parties')
    .selectAll()
    .where(sql<boolean>`id = any(${changes.flatMap(({ id }) => id ?? [])}::uuid[])`)
    .execute();
  const rowsById = new Map(current.map((row) => [row.id, row]));
  const saved = changes.map(({ id, values }) => ({ id: id ?? randomUUID(), values, old: rowsById.get(id ?? '') }));

  const parties = saved.map(({ id, values, old }) => {
    const { name, active, tax_id: taxId = null, phone = null, email = null } = old ?? {};
    const contact = { name, taxId, phone, email, active, ...values } as Contact;
    return {
      id,
      ...contactValues(kind, contact),
      ...confirmationValues(contact.taxId, old, { actor, at }),
      credit_limit_cents: values.creditLimit ? toCents(String(values.creditLimit)) : (old?.credit_limit_cents ?? null),
      active: contact.active,
    };
  });
  const balances = saved.flatMap(({ id, values }) =>
    values.openingBalance ? [{ partyId: id, cents: toCents(String(values.openingBalance)) }] : [],
  );
  await upsertRows(tx, 'parties', 'id', parties);
  await setOpeningBalances(tx, kind, balances, dayOf(at));
}
