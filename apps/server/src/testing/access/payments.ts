import { randomUUID } from 'node:crypto';
import { commands } from '@pos/core';
import { ADMIN, ALL, NOBODY, OFFICE } from './roles';

const COLLECTING = 'admin cashier accountant';

export const routes = {
  'PUT payments/:id': COLLECTING,
  'GET payments/:id': COLLECTING,
  'GET payments': OFFICE,
  'PUT payment-reversals/:id': OFFICE,
  'PUT credit-refunds/:id': OFFICE,
  'PUT credit-applications/:id': OFFICE,
  'GET accounts': OFFICE,
  'GET account-totals': OFFICE,
  'GET accounts/:id': ALL,
  'GET accounts/:id/moves': ALL,
  'GET accounts/:id/statement': ALL,
  'GET payments/:id/pdf': COLLECTING,
  'PUT payment-emails/:id': COLLECTING,
  'GET accounts/:id/statement/pdf': ALL,
  'PUT statement-emails/:id': ALL,
  'GET account-emails/:id': ALL,
  'GET settlements/:id': ALL,
};

export const tables = {
  party_payments: [COLLECTING, ADMIN, NOBODY],
  party_payment_parts: [COLLECTING, ADMIN, NOBODY],
};

export async function fill(shop, { customer }) {
  await shop.admin.call(commands.recordPayment, {
    id: randomUUID(),
    partyId: customer.id,
    method: 'transfer',
    amount: '1',
  });
}
