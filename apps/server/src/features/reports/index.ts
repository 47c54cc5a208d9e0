import { getSalesBreakdown } from './breakdowns';
import { getOwnSales, getSalesReport, getSalesTrend } from './days';
import { exportSales, exportStockValue } from './exports';
import { getSalesByMethod } from './methods';
import { getStockValue } from './stock-value';

export const reportQueries = {
  getSalesReport,
  getSalesTrend,
  getSalesBreakdown,
  getSalesByMethod,
  getStockValue,
  getOwnSales,
  exportSales,
  exportStockValue,
};
