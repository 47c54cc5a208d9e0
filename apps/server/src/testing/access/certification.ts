import { commands } from '@pos/core';
import { ADMIN } from './roles';

export const routes = {
  'GET certification': ADMIN,
  'PUT certification/steps': ADMIN,
  'POST certification/signature': ADMIN,
  'POST certification/simulation': ADMIN,
  'POST certification/sets': ADMIN,
  'POST certification/sets/:id/send': ADMIN,
  'POST certification/sets/:id/pause': ADMIN,
  'POST certification/sets/:id/resume': ADMIN,
  'GET certification/sets/:id/archive': ADMIN,
  'GET certification/documents/:id/xml': ADMIN,
  'GET certification/documents/:id/pdf': ADMIN,
};

export const tables = {
  certification_steps: [ADMIN, ADMIN, ADMIN],
  test_sets: [ADMIN, ADMIN, ADMIN],
  test_documents: [ADMIN, ADMIN, ADMIN],
};

export async function fill(shop) {
  await shop.admin.call(commands.markCertificationStep, { step: 'requirements', done: true });
  await shop.addCustomer({ name: 'Cliente de la simulación', taxId: '131880681' });
  await shop.admin.call(commands.prepareSimulation);
}
