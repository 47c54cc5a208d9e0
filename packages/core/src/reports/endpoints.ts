import { z } from 'zod';
import { type BusinessEndpoint, XLSX } from '../api/endpoint';
import * as field from '../api/fields';
import { periodInput, toPeriod } from '../api/period';
import {
  breakdownFields,
  comparedFields,
  SALES_VIEWS,
  salesBreakdown,
  salesByMethod,
  salesReport,
  salesTrend,
} from './sales';
import { stockValue, stockValueInput } from './stock-value';

export const reportsQueries = {
  getSalesReport: {
    method: 'GET',
    path: 'reports/sales',
    permission: 'reports.read',
    summary: 'Sales by day',
    input: periodInput,
    output: salesReport,
  },
  getSalesTrend: {
    method: 'GET',
    path: 'reports/sales-trend',
    permission: 'reports.read',
    summary: 'Sales and margin by day, beside an earlier period',
    input: comparedFields.transform(toPeriod),
    output: salesTrend,
  },
  getSalesBreakdown: {
    method: 'GET',
    path: 'reports/sales-breakdown',
    permission: 'reports.read',
    summary: 'Sales and margin by product, customer or seller, largest first',
    input: breakdownFields.transform(toPeriod),
    output: salesBreakdown,
  },
  getSalesByMethod: {
    method: 'GET',
    path: 'reports/payment-methods',
    permission: 'reports.read',
    summary: 'Sales by the way in which they were paid',
    input: comparedFields.transform(toPeriod),
    output: salesByMethod,
  },
  getStockValue: {
    method: 'GET',
    path: 'reports/stock-value',
    permission: 'costs.read',
    summary: 'The stock at average cost, largest first',
    input: stockValueInput,
    output: stockValue,
  },
  getOwnSales: {
    method: 'GET',
    path: 'own-sales',
    permission: 'invoices.compose',
    summary: "One's own sales by day, net of the notes made against them",
    input: periodInput,
    output: salesReport,
  },
  exportSales: {
    method: 'GET',
    path: 'exports/sales',
    permission: 'reports.read',
    summary: 'A sales report as .xlsx',
    input: comparedFields
      .extend({ by: z.enum(SALES_VIEWS).default('day'), language: field.language })
      .transform(toPeriod),
    output: XLSX,
  },
  exportStockValue: {
    method: 'GET',
    path: 'exports/stock-value',
    permission: 'costs.read',
    summary: "The stock's value as .xlsx",
    input: stockValueInput.extend({ language: field.language }),
    output: XLSX,
  },
} as const satisfies Record<string, BusinessEndpoint>;
