import { z } from 'zod';
import { documentListInput } from '../api/composing';
import { XLSX } from '../api/endpoint';
import * as field from '../api/fields';
import { shiftListInput } from '../api/shifts';
import { paymentsQueries } from '../payments/endpoints';
import type { Permission } from '../permissions';
import { purchaseListInput } from '../purchases/records';
import { stockQueries } from '../stock/endpoints';

/** Takes the filters of the list's own query, and gives all of its pages. */
function exportOf<Shape extends z.ZodRawShape>(path: string, permission: Permission, list: z.ZodObject<Shape>) {
  const { after: _, ...filters } = list.shape;
  return {
    method: 'GET',
    path: `exports/${path}`,
    permission,
    summary: `The list of ${path.replace('/:id', '').replace('-', ' ')} as .xlsx`,
    input: z.strictObject({ ...filters, language: field.language }),
    output: XLSX,
  } as const;
}

const exportLike = <Shape extends z.ZodRawShape>(
  path: string,
  { permission, input }: { permission: Permission; input: z.ZodObject<Shape> },
) => exportOf(path, permission, input);

export const exportQueries = {
  exportProducts: exportOf('products', 'products.read', field.nothing),
  exportCustomers: exportOf('customers', 'customers.read', field.nothing),
  exportSuppliers: exportOf('suppliers', 'purchases.write', field.nothing),
  exportDocuments: exportOf('documents', 'documents.browse', documentListInput),
  exportPurchases: exportOf('purchases', 'purchases.write', purchaseListInput),
  exportBalances: exportLike('balances', paymentsQueries.listBalances),
  exportAccountMoves: exportLike('account-moves/:id', paymentsQueries.listAccountMoves),
  exportPayments: exportLike('payments', paymentsQueries.listPayments),
  exportStock: exportLike('stock', stockQueries.listStock),
  exportStockMoves: exportLike('stock-moves/:id', stockQueries.listStockMoves),
  exportStockEntries: exportLike('stock-entries', stockQueries.listStockEntries),
  exportShifts: exportOf('shifts', 'shifts.readAll', shiftListInput),
};
