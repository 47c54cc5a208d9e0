import { ADMIN, NOBODY } from './roles';

export const routes = { 'GET test-receptions': ADMIN };

export const tables = { test_receptions: [ADMIN, NOBODY, NOBODY] };

export async function fill(shop, { server }) {
  await server.sql(
    "insert into test_receptions (business_id, environment, kind, received_at) values ($1, 'certecf', 'sign_in', now())",
    [shop.id],
  );
}
