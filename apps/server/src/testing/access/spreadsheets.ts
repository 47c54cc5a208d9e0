import { queries } from '@pos/core';
import { ADMIN, ALL, OFFICE } from './roles';

const BROWSERS = 'admin seller accountant';

export const routes = {
  'POST imports/products': ADMIN,
  'POST imports/customers': ADMIN,
  'POST imports/suppliers': ADMIN,
  'GET imports/progress': ADMIN,
  'GET exports/products': ALL,
  'GET exports/customers': ALL,
  'GET exports/suppliers': OFFICE,
  'GET exports/documents': BROWSERS,
  'GET exports/purchases': OFFICE,
  'GET exports/balances': OFFICE,
  'GET exports/account-moves/:id': ALL,
  'GET exports/payments': OFFICE,
  'GET exports/stock': BROWSERS,
  'GET exports/stock-moves/:id': BROWSERS,
  'GET exports/stock-entries': BROWSERS,
  'GET exports/shifts': OFFICE,
};

export const tables = { imports: [ADMIN, ADMIN, ADMIN] };

export async function fill(shop) {
  await shop.admin.call(queries.importCustomers, { file: Buffer.from('Nombre\nAna Reyes') });
}
