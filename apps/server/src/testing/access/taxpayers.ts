import { commands } from '@pos/core';
import { testPng } from '../taxpayers';
import { ADMIN, ALL, NOBODY, OFFICE } from './roles';

export const routes = {
  'GET logo': ALL,
  'PUT logo': ADMIN,
  'POST logo/remove': ADMIN,
  'GET taxpayer-lookup': ALL,
  'PUT customers/:id/confirmed-tax-id': OFFICE,
};

export const tables = {
  logos: [ALL, ADMIN, ADMIN],
  taxpayers: [NOBODY, NOBODY, NOBODY],
};

export async function fill(shop) {
  await shop.admin.call(commands.saveLogo, { file: testPng().toString('base64') });
}
