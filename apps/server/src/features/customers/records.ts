import { type Cents, type Customer, fromCents, type PartyKind } from '@pos/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import { afterName, matchesSearch, nameKeyOf, PAGE_FETCH, toPage } from '../../db/paging';
import type { Row, Tables } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';

type CustomerRow = Row<'parties'> & { agreed: [productId: string, cents: Cents][] | null };

const AGREED_COLUMN = sql<CustomerRow['agreed']>`(
  select json_agg(json_build_array(product_id, price_cents) order by product_id) from agreed_prices a
  where a.business_id = parties.business_id and a.party_id = parties.id and price_cents is not null
)`.as('agreed');

type Selection = SelectQueryBuilder<Tables, 'parties', CustomerRow>;

export const selectParties = (tx: Tx, kind: PartyKind): Selection =>
  tx.selectFrom('parties').selectAll().select(AGREED_COLUMN).where('kind', '=', kind);
export const selectCustomers = (tx: Tx): Selection => selectParties(tx, 'customer');

export function toCustomer(row: CustomerRow): Customer {
  return {
    id: row.id,
    name: row.name,
    taxId: row.tax_id,
    taxIdConfirmed: row.tax_id_confirmed_by !== null,
    foreignId: row.foreign_id,
    ecfType: row.ecf_type,
    taxIdConfirmation: row.tax_id_confirmed_by ? row.tax_id_confirmation : null,
    phone: row.phone,
    email: row.email,
    emailInvalid: row.email !== null && row.email === row.bounced_email,
    creditLimit: row.credit_limit_cents === null ? null : fromCents(row.credit_limit_cents),
    balance: fromCents(row.balance_cents),
    agreedPrices: (row.agreed ?? []).map(([productId, cents]) => ({ productId, price: fromCents(cents) })),
    active: row.active,
  };
}

export async function findCustomer(tx: Tx, by: 'id' | 'tax_id', value: string): Promise<Customer | undefined> {
  const row = await selectCustomers(tx).where(by, '=', value).executeTakeFirst();
  return row && toCustomer(row);
}

export const listCustomers: QueryHandler<'listCustomers'> = async ({ search, after }, { tx }) => {
  const rows = await selectCustomers(tx)
    .where(matchesSearch(search))
    .where(afterName(after))
    .orderBy('search_key')
    .orderBy('id')
    .limit(PAGE_FETCH)
    .execute();
  return toPage(rows, nameKeyOf, toCustomer);
};
