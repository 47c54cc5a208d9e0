import { getSupplier, listSuppliers, saveSupplier } from '../suppliers';
import { getPurchase, listPurchases } from './queries';
import { correctSupplierNote, recordSupplierNote } from './save-note';
import { correctPurchase, recordPurchase, voidPurchase } from './save-purchase';

export { IS_DROPPED } from './dropped';
export { reissueWithPurchase } from './issued';

export const purchasesHandlers = {
  commands: { saveSupplier, recordPurchase, correctPurchase, voidPurchase, recordSupplierNote, correctSupplierNote },
  queries: { listSuppliers, getSupplier, listPurchases, getPurchase },
};
