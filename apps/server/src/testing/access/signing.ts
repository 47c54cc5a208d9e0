import { randomUUID } from 'node:crypto';
import { commands } from '@pos/core';
import { enrolByApi } from '../signing';
import { ADMIN, SELLING } from './roles';

export const routes = {
  'PUT signing-registers/:id': ADMIN,
  'POST signing-registers/:id/retire': ADMIN,
  'POST signing-registers/:id/revoke': ADMIN,
  'GET signing-registers': ADMIN,
  'GET signing-seed': ADMIN,
  'GET signing-registers/:id/terms': SELLING,
  'POST signing-registers/:id/report': SELLING,
  'PUT number-blocks/:id': SELLING,
};

export const tables = {
  signing_registers: [SELLING, SELLING, SELLING],
  number_blocks: [SELLING, SELLING, SELLING],
  provisional_slips: [SELLING, SELLING, SELLING],
};

export async function fill({ admin, register }) {
  const [phone, id] = [await admin.onPhone(), randomUUID()];
  await enrolByApi(phone, { id, registerId: register.id });
  await phone.call(commands.leaseBlock, { id: randomUUID(), signingRegisterId: id, ecfType: 'E31', held: 0 });
}
