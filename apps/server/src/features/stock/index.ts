export { countStock, moveStock, toStockLevel } from './stock';

export const stockHandlers = { commands: {}, queries: {} };
