import {
  type Customer,
  checkTaxId,
  type customerInput,
  customerSearchKey,
  fieldRefusal,
  type PartyKind,
  Refused,
  toCents,
} from '@pos/core';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Tx } from '../../db/database';
import type { SqlFault } from '../../db/engine';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import { demand } from '../../requests/actor';
import { type CommandContext, found } from '../../requests/handlers';
import { selectParties, toCustomer } from './records';

type Contact = Pick<Customer, 'name' | 'taxId' | 'phone' | 'email'>;
type Author = Pick<CommandContext, 'actor' | 'at'>;
type Confirmation = Pick<Row<'parties'>, 'tax_id_confirmed_by' | 'tax_id_confirmation'>;

const DENIED = '42501';

export const refuseSameTaxId = refuseViolations({ parties_tax_id: fieldRefusal('taxId', 'duplicate') });

export function contactValues(
  kind: PartyKind,
  contact: Contact,
): Pick<Row<'parties'>, 'kind' | 'name' | 'tax_id' | 'phone' | 'email' | 'search_key'> {
  const { name, taxId, phone, email } = contact;
  return { kind, name, tax_id: taxId, phone, email, search_key: customerSearchKey(contact) };
}

/** Who vouches for an id that fails the check digit. Once confirmed, anyone may save the party with it. */
export function confirmationValues(
  taxId: string | null,
  stored: (Confirmation & Pick<Row<'parties'>, 'tax_id'>) | undefined,
  { actor, at }: Author,
): Confirmation {
  if (!taxId || !checkTaxId(taxId).problem) return { tax_id_confirmed_by: null, tax_id_confirmation: null };
  if (stored?.tax_id === taxId && stored.tax_id_confirmed_by) {
    return { tax_id_confirmed_by: stored.tax_id_confirmed_by, tax_id_confirmation: stored.tax_id_confirmation };
  }
  demand(actor, 'taxIds.confirm');
  return { tax_id_confirmed_by: actor.userId, tax_id_confirmation: { byName: actor.name, at: at.toISOString() } };
}

async function replaceAgreedPrices(tx: Tx, partyId: string, prices: Customer['agreedPrices']): Promise<void> {
  const ids = prices.map(({ productId }) => productId);
  await sql`
    with dropped as (
      update agreed_prices set price_cents = null
      where party_id = ${partyId} and price_cents is not null and product_id <> all(${ids}::uuid[])
    )
    insert into agreed_prices (party_id, product_id, price_cents)
    select ${partyId}::uuid, * from unnest(${ids}::uuid[], ${prices.map(({ price }) => toCents(price))}::bigint[])
    on conflict (business_id, party_id, product_id) do update set price_cents = excluded.price_cents`
    .execute(tx)
    .catch(refuseViolations({ agreed_prices_product: fieldRefusal('agreedPrices', 'not_found') }));
}

/** Creates or replaces a customer or a supplier. One never turns into the other. */
export async function saveParty(
  kind: PartyKind,
  input: z.output<typeof customerInput>,
  context: CommandContext,
): Promise<Customer> {
  const { tx } = context;
  const stored = await tx.selectFrom('parties').selectAll().where('id', '=', input.id).executeTakeFirst();
  const values = {
    ...contactValues(kind, input),
    ...confirmationValues(input.taxId, stored, context),
    credit_limit_cents: input.creditLimit === null ? null : toCents(input.creditLimit),
    foreign_id: input.foreignId,
    ecf_type: input.ecfType,
    active: input.active,
  };
  const saved = await tx
    .insertInto('parties')
    .values({ id: input.id, ...values })
    .onConflict((conflict) =>
      conflict.columns(['business_id', 'id']).doUpdateSet(values).where('parties.kind', '=', kind),
    )
    .returning('id')
    .executeTakeFirst()
    // The id is that of a party which this person may not see.
    .catch((error: SqlFault) => (error.code === DENIED ? undefined : refuseSameTaxId(error)));
  if (!saved) throw new Refused({ code: 'id_reused' });
  await replaceAgreedPrices(tx, input.id, input.agreedPrices);
  return toCustomer(found(await selectParties(tx, kind).where('id', '=', input.id).executeTakeFirst()));
}
