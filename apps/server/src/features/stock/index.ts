import { saveRegister, saveWarehouse } from '../business';
import { adjustStock, transferStock } from './adjust-and-transfer';
import { applyCount, previewCount } from './counts';
import { getStockEntry, listStockEntries } from './entries';
import { listStockMoves } from './history';
import { listStock } from './levels';
import { listRepricings, repriceCategory } from './repricing';

export { countStock, moveStock, type StockMove, toStockLevel } from './stock';

export const stockHandlers = {
  commands: { saveWarehouse, saveRegister, adjustStock, transferStock, applyCount, repriceCategory },
  queries: { listStock, listStockMoves, listStockEntries, getStockEntry, previewCount, listRepricings },
};
