import { queries } from '@pos/core';
import { ADMIN, ALL, OFFICE } from './roles';

export const routes = {
  'POST imports/products': ADMIN,
  'POST imports/customers': ADMIN,
  'POST imports/suppliers': ADMIN,
  'GET imports/progress': ADMIN,
  'GET exports/products': ALL,
  'GET exports/customers': ALL,
  'GET exports/suppliers': OFFICE,
};

export const tables = { imports: [ADMIN, ADMIN, ADMIN] };

export async function fill(shop) {
  await shop.admin.call(queries.importCustomers, { file: Buffer.from('Nombre\nAna Reyes') });
}
