export { countStock, moveStock, toStockLevel } from './stock';
