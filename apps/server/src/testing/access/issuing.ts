import { randomUUID } from 'node:crypto';
import { commands } from '@pos/core';
import { ADMIN, ALL, NOBODY, OFFICE } from './roles';

export const routes = {
  'POST documents/:id/resend': OFFICE,
  'PUT voidings/:id': ADMIN,
  'PUT repeated-voidings/:id': ADMIN,
  'GET fiscal/overview': OFFICE,
  'GET fiscal/documents': OFFICE,
  'GET fiscal/documents/:id': OFFICE,
  'GET fiscal/documents/:id/earlier-xml': OFFICE,
  'GET fiscal/months': OFFICE,
  'GET fiscal/archive': OFFICE,
  'GET voidings': OFFICE,
  'GET freed-numbers': OFFICE,
  'GET voidings/:id/xml': OFFICE,
};

export const tables = {
  outbox: [OFFICE, ALL, NOBODY],
  fiscal_tallies: [OFFICE, NOBODY, NOBODY],
  voidings: [OFFICE, ADMIN, NOBODY],
};

export async function fill({ id, admin }, { server }) {
  await admin.call(commands.voidNumbers, { id: randomUUID(), spans: [{ ecfType: 'E32', from: 90_000, to: 100_000 }] });
  await server.sql("insert into fiscal_tallies values ($1, '2020-01-01', 'accepted', 0)", [id]);
}
