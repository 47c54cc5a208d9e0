export { getSalesReport } from './sales-by-day';
