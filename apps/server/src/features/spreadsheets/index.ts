import { exportParties, exportProducts } from './export-list';
import { listExports } from './list-exports';
import { getImportProgress, importHandler } from './run-import';

export { exportList } from './export-list';
export { runJob } from './run-job';

export const spreadsheetsHandlers = {
  commands: {},
  queries: {
    importProducts: importHandler('products'),
    importCustomers: importHandler('customers'),
    importSuppliers: importHandler('suppliers'),
    getImportProgress,
    exportProducts,
    exportCustomers: exportParties('customer'),
    exportSuppliers: exportParties('supplier'),
    ...listExports,
  },
};
