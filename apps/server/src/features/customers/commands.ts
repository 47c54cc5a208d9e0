import { type Customer, checkTaxId, customerSearchKey, fieldRefusal, toCents } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import { type Actor, demand } from '../../requests/actor';
import { type CommandHandler, found } from '../../requests/handlers';
import { findCustomer } from './records';

type Contact = Pick<Customer, 'name' | 'taxId' | 'phone' | 'email'>;

const refuseSameTaxId = refuseViolations({ parties_tax_id: fieldRefusal('taxId', 'duplicate') });

function contactValues(
  contact: Contact,
): Pick<Row<'parties'>, 'kind' | 'name' | 'tax_id' | 'phone' | 'email' | 'search_key'> {
  const { name, taxId, phone, email } = contact;
  return { kind: 'customer', name, tax_id: taxId, phone, email, search_key: customerSearchKey(contact) };
}

/** Who vouches for an id that fails the check digit. Once confirmed, anyone may save the customer with it. */
async function confirmerOf(tx: Tx, actor: Actor, id: string, taxId: string | null): Promise<string | null> {
  if (!taxId || !checkTaxId(taxId).problem) return null;
  const earlier = await tx
    .selectFrom('parties')
    .select('tax_id_confirmed_by')
    .where('id', '=', id)
    .where('tax_id', '=', taxId)
    .executeTakeFirst();
  if (earlier?.tax_id_confirmed_by) return earlier.tax_id_confirmed_by;
  demand(actor, 'taxIds.confirm');
  return actor.userId;
}

async function replaceAgreedPrices(tx: Tx, customerId: string, prices: Customer['agreedPrices']): Promise<void> {
  const ids = prices.map(({ productId }) => productId);
  await sql`
    with dropped as (
      update agreed_prices set price_cents = null
      where party_id = ${customerId} and price_cents is not null and product_id <> all(${ids}::uuid[])
    )
    insert into agreed_prices (party_id, product_id, price_cents)
    select ${customerId}::uuid, * from unnest(${ids}::uuid[], ${prices.map(({ price }) => toCents(price))}::bigint[])
    on conflict (business_id, party_id, product_id) do update set price_cents = excluded.price_cents`
    .execute(tx)
    .catch(refuseViolations({ agreed_prices_product: fieldRefusal('agreedPrices', 'not_found') }));
}

export const saveCustomer: CommandHandler<'saveCustomer'> = {
  async handle(input, { tx, actor }) {
    const values = {
      ...contactValues(input),
      tax_id_confirmed_by: await confirmerOf(tx, actor, input.id, input.taxId),
      credit_limit_cents: input.creditLimit === null ? null : toCents(input.creditLimit),
      active: input.active,
    };
    await tx
      .insertInto('parties')
      .values({ id: input.id, ...values })
      .onConflict((conflict) => conflict.columns(['business_id', 'id']).doUpdateSet(values))
      .execute()
      .catch(refuseSameTaxId);
    await replaceAgreedPrices(tx, input.id, input.agreedPrices);
    return found(await findCustomer(tx, 'id', input.id));
  },
};

export const addCustomer: CommandHandler<'addCustomer'> = {
  async handle(input, { tx }) {
    await tx
      .insertInto('parties')
      .values({ id: input.id, ...contactValues(input), credit_limit_cents: 0, active: true })
      .execute()
      .catch(refuseSameTaxId);
    return found(await findCustomer(tx, 'id', input.id));
  },
};
