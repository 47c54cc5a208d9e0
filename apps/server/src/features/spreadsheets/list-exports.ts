import { dayOf, type OutputOf, type ParsedInputOf, type QueryName, type queries } from '@pos/core';
import {
  accountMoveList,
  balanceList,
  documentList,
  type ListFormat,
  paymentList,
  purchaseList,
  type Shop,
  shiftList,
  stockEntryList,
  stockList,
  stockMoveList,
} from '@pos/sheets';
import type { QueryContext, QueryHandler, Slice } from '../../requests/handlers';
import { listDocuments } from '../documents';
import { paymentsHandlers } from '../payments';
import { purchasesHandlers } from '../purchases';
import { listShifts } from '../shifts';
import { stockHandlers } from '../stock';
import { type ExportHandler, exportList } from './export-list';
import { readShop } from './records';

type Answer<Name extends QueryName> = OutputOf<(typeof queries)[Name]>;
type Input<Name extends QueryName> = ParsedInputOf<(typeof queries)[Name]>;
type Filters<Name extends QueryName> = Omit<Input<Name>, 'after'>;
type ItemOf<Name extends QueryName> = Answer<Name> extends { items: (infer Item)[] } ? Item : never;

/** Runs another feature's query as the same person, after any sales that are waiting. */
async function ask<Name extends QueryName>(
  handler: QueryHandler<Name>,
  input: Input<Name>,
  context: QueryContext,
  slice: Slice,
): Promise<unknown> {
  const answer: unknown = await slice((tx) => handler(input, { ...context, tx }));
  return typeof answer === 'function' ? answer(slice) : answer;
}

/** An export walks the pages of the list's own query, so it holds just what the person's list does. */
function exportOf<Name extends QueryName>(
  handler: QueryHandler<Name>,
  formatOf: (
    filters: Filters<Name>,
    context: QueryContext,
  ) => ListFormat<ItemOf<Name>> | Promise<ListFormat<ItemOf<Name>>>,
): ExportHandler<Filters<Name>> {
  return async (input, context) => {
    const format = await formatOf(input, context);
    async function* pages(slice: Slice): AsyncGenerator<ItemOf<Name>[]> {
      let after: string | null = null;
      do {
        const page = await ask(handler, { ...input, after } as never, context, slice);
        const { items, next } = page as { items: ItemOf<Name>[]; next: string | null };
        yield items;
        after = next;
      } while (after);
    }
    return (slice) => exportList(format, pages(slice), input.language, context.services.now());
  };
}

/** History names warehouses that have since been closed. */
const everyWarehouse = ({ tx }: QueryContext): Promise<Shop['warehouses']> =>
  tx.selectFrom('warehouses').select(['id', 'name']).execute();

const { listBalances, listAccountMoves, listPayments } = paymentsHandlers.queries;
const { listStock, listStockMoves, listStockEntries } = stockHandlers.queries;

export const listExports = {
  exportDocuments: exportOf(listDocuments, () => documentList),
  exportPurchases: exportOf(purchasesHandlers.queries.listPurchases, (_, { services }) =>
    purchaseList(dayOf(services.now())),
  ),
  exportBalances: exportOf(listBalances, ({ partyKind }) => balanceList(partyKind)),
  exportAccountMoves: exportOf(listAccountMoves, () => accountMoveList),
  exportPayments: exportOf(listPayments, () => paymentList),
  exportStock: exportOf(listStock, async ({ warehouseId }, { tx }) =>
    stockList((await readShop(tx)).warehouses.filter(({ id }) => id === (warehouseId ?? id))),
  ),
  exportStockMoves: exportOf(listStockMoves, async (_, context) => stockMoveList(await everyWarehouse(context))),
  exportStockEntries: exportOf(listStockEntries, async (_, context) => stockEntryList(await everyWarehouse(context))),
  exportShifts: exportOf(listShifts, () => shiftList),
};
