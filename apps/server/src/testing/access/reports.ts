import { commands } from '@pos/core';
import { freeTextSale } from '../test-shop';
import { NOBODY, OFFICE } from './roles';

export const routes = {
  'GET reports/sales': OFFICE,
  'GET reports/sales-trend': OFFICE,
  'GET reports/sales-breakdown': OFFICE,
  'GET reports/payment-methods': OFFICE,
  'GET reports/stock-value': OFFICE,
  'GET exports/sales': OFFICE,
  'GET exports/stock-value': OFFICE,
  'GET own-sales': 'admin seller',
};

export const tables = { sale_costs: [OFFICE, NOBODY, NOBODY] };

export async function fill({ admin }, { product }) {
  await admin.call(commands.issueInvoice, freeTextSale({ lines: [{ productId: product.id, qty: '2' }] }));
}
