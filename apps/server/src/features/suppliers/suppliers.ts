import type { SupplierSummary } from '@pos/core';
import type { Tx } from '../../db/database';
import { afterName, matchesSearch, nameKeyOf, PAGE_FETCH, toPage } from '../../db/paging';
import type { Row } from '../../db/tables';
import { type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { saveParty, selectParties, toCustomer } from '../customers';

const suppliersOf = (tx: Tx) => tx.selectFrom('parties').selectAll().where('kind', '=', 'supplier');

export const findSupplierRow = (tx: Tx, id: string): Promise<Row<'parties'> | undefined> =>
  suppliersOf(tx).where('id', '=', id).executeTakeFirst();

export const saveSupplier: CommandHandler<'saveSupplier'> = {
  handle: (input, context) => saveParty('supplier', input, context),
};

export const getSupplier: QueryHandler<'getSupplier'> = async ({ id }, { tx }) =>
  toCustomer(found(await selectParties(tx, 'supplier').where('id', '=', id).executeTakeFirst()));

function toSummary(row: Row<'parties'>): SupplierSummary {
  const { agreedPrices: _, ...summary } = toCustomer({ ...row, agreed: null });
  return summary;
}

export const listSuppliers: QueryHandler<'listSuppliers'> = async ({ search, after, only }, { tx }) => {
  let query = suppliersOf(tx).where(matchesSearch(search)).where(afterName(after));
  if (only) query = query.where('active', '=', true);
  return toPage(await query.orderBy('search_key').orderBy('id').limit(PAGE_FETCH).execute(), nameKeyOf, toSummary);
};
