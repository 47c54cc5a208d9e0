import { buyerOf } from '../purchases';
import { ADMIN, NOBODY, OFFICE } from './roles';

export const routes = {
  'GET suppliers': OFFICE,
  'GET suppliers/:id': OFFICE,
  'PUT suppliers/:id': OFFICE,
  'GET purchases': OFFICE,
  'GET purchases/:id': OFFICE,
  'PUT purchases/:id': OFFICE,
  'POST purchases/:id/correct': OFFICE,
  'POST purchases/:id/void': OFFICE,
  'PUT supplier-notes/:id': OFFICE,
  'POST supplier-notes/:id/correct': OFFICE,
};

export const tables = {
  purchases: [OFFICE, OFFICE, OFFICE],
  purchase_revisions: [OFFICE, ADMIN, NOBODY],
  cost_layers: [OFFICE, OFFICE, OFFICE],
};

export async function fill(shop, { product, server }) {
  // The rule for parties is tried on the one that changed least recently, and is a customer's.
  await shop.addCustomer({ name: 'Cliente' });
  const buyer = await buyerOf({ ...shop, accountant: shop.admin }, server);
  await buyer.buy({ lines: [{ productId: product.id, qty: '1', unitCost: '300' }] });
}
