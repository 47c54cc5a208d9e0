import { randomUUID } from 'node:crypto';
import { commands } from '@pos/core';
import { ADMIN, NOBODY } from './roles';

const READERS = 'admin seller accountant';

export const routes = {
  'PUT warehouses/:id': ADMIN,
  'PUT registers/:id': ADMIN,
  'PUT stock-adjustments/:id': ADMIN,
  'PUT stock-transfers/:id': ADMIN,
  'PUT stock-counts/:id': ADMIN,
  'POST stock-count-preview': ADMIN,
  'GET stock': READERS,
  'GET stock-entries': READERS,
  'GET stock-entries/:id': READERS,
  'GET products/:id/moves': READERS,
  'PUT repricings/:id': ADMIN,
  'GET repricings': ADMIN,
};

export const tables = {
  stock_entries: [READERS, ADMIN, NOBODY],
  stock_entry_lines: [READERS, ADMIN, NOBODY],
  repricings: [ADMIN, ADMIN, ADMIN],
};

export async function fill({ admin, register }, { product }) {
  const lines = [{ productId: product.id, qty: '1' }];
  const adjustment = { warehouseId: register.warehouseId, direction: 'in', reason: 'found', lines };
  await admin.call(commands.adjustStock, { id: randomUUID(), ...adjustment });
  const { id: categoryId } = await admin.call(commands.saveCategory, { id: randomUUID(), name: 'Pinturas' });
  await admin.call(commands.repriceCategory, { id: randomUUID(), categoryId, direction: 'up', percent: '5' });
}
