import { randomUUID } from 'node:crypto';
import { receptionUrls } from '@pos/core';
import { ADMIN, ALL, NOBODY, OFFICE } from './roles';

const { reception, approval, seed, token } = receptionUrls('', ':businessId', ':environment');
/** Open to anyone, as DGII requires. */
export const publicRoutes = [`POST ${reception}`, `POST ${approval}`, `GET ${seed}`, `POST ${token}`];

export const routes = {
  'GET test-receptions': ADMIN,
  'GET inbox': OFFICE,
  'POST inbox': OFFICE,
  'GET inbox-count': OFFICE,
  'GET inbox/:id': OFFICE,
  'GET inbox/:id/xml': OFFICE,
  'POST inbox/:id/record': OFFICE,
  'POST inbox/:id/approve': OFFICE,
  'POST inbox/:id/refuse': OFFICE,
  'POST inbox/:id/file': OFFICE,
  'POST exchanges/:id/retry': OFFICE,
  'GET documents/:id/buyer': ALL,
};

export const tables = {
  test_receptions: [ADMIN, NOBODY, NOBODY],
  inbox: [OFFICE, OFFICE, OFFICE],
  supplier_items: [OFFICE, OFFICE, OFFICE],
  exchanges: [OFFICE, OFFICE, OFFICE],
  buyer_approvals: [OFFICE, NOBODY, NOBODY],
};

export async function fill(shop, { server, customer }) {
  await server.sql(
    `with logged as (
       insert into test_receptions (business_id, environment, kind, received_at) values ($1, 'certecf', 'sign_in', now())
     ), item as (
       insert into inbox (business_id, id, issuer_tax_id, encf, fingerprint, security_code, signer_name, xml, content,
         uploaded, received_at, search_key, version)
       values ($1, $2, '', '', '', '', '', '', '{}', true, now(), '', 0)
     ), queued as (
       insert into exchanges (business_id, kind, inbox_id, encf, party_tax_id, due_at, version)
       values ($1, 'check', $2, '', '', now(), 0)
     ), matched as (
       insert into supplier_items values ($1, $3, '', null, 100, 0)
     )
     insert into buyer_approvals
     select business_id, id, '', '', true, null, '', '', now(), 0 from documents where business_id = $1 limit 1`,
    [shop.id, randomUUID(), customer.id],
  );
}
