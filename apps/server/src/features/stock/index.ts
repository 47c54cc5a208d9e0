export { countStock, moveStock, type StockMove, toStockLevel } from './stock';

export const stockHandlers = { commands: {}, queries: {} };
