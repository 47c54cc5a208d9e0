import { randomUUID } from 'node:crypto';
import { commands, push, queries, ROLES } from '@pos/core';
import { decodeJwt } from 'jose';
import { CompiledQuery } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { lockBusiness } from '../db/business-lock';
import { postEntries, settle } from '../features/ledger';
import { createTestShop, freeTextSale, PIN, startTestServer } from '../testing';
import * as backups from '../testing/access/backups';
import * as certification from '../testing/access/certification';
import * as filings from '../testing/access/filings';
import * as issuing from '../testing/access/issuing';
import * as payments from '../testing/access/payments';
import * as purchases from '../testing/access/purchases';
import * as receiving from '../testing/access/receiving';
import * as reports from '../testing/access/reports';
import { ADMIN, ALL, NOBODY, OFFICE, SELLING, TILL } from '../testing/access/roles';
import * as signing from '../testing/access/signing';
import * as spreadsheets from '../testing/access/spreadsheets';
import * as stock from '../testing/access/stock';
import * as taxpayers from '../testing/access/taxpayers';
import * as team from '../testing/access/team';
import { enterBusiness } from './actor';

// The rules here are written out by hand, apart from the permission table, so that a change to either shows.
const AREAS = [
  stock,
  purchases,
  payments,
  spreadsheets,
  taxpayers,
  issuing,
  certification,
  receiving,
  filings,
  reports,
  team,
  signing,
  backups,
];
const ofAreas = (part) => Object.assign({}, ...AREAS.map((area) => area[part]));

const OPEN_ROUTES = [
  'GET /healthz',
  'GET /api/openapi.json',
  'GET /api/setup',
  'POST /api/setup',
  'POST /api/setup/taxpayer-lookup',
  'POST /api/auth/password',
  'POST /api/auth/code',
  'POST /api/auth/code/verify',
];
/** Their own tests check that the link, or the message's signed id, is needed. */
const CAPABILITY_ROUTES = ['GET /r/:businessId/:token', 'GET /r/:businessId/:token/pdf', 'POST /mail/bounces'];
const SESSION_ROUTES = [
  'GET /api/session',
  'DELETE /api/session',
  'PUT /api/account/name',
  'PUT /api/account/password',
  'POST /api/account/invitation-answers',
  'GET /api/account/devices',
  'POST /api/account/device-sign-outs',
];
/** Its refusal is a close code, which the sync tests check. */
const SOCKET_ROUTE = 'GET /api/businesses/:businessId/sync/socket';

const BUSINESS_ROUTES = {
  'GET profile': ALL,
  'PUT profile': ADMIN,
  'PUT pin': TILL,
  'PUT categories/:id': ADMIN,
  'GET products': ALL,
  'PUT products/:id': ADMIN,
  'GET customers': ALL,
  'PUT customers/:id': 'admin seller',
  'PUT quick-customers/:id': SELLING,
  'GET certificate': ADMIN,
  'PUT certificate': ADMIN,
  'GET sequences': ALL,
  'PUT sequences/:id': ADMIN,
  'POST authorization': ADMIN,
  'GET shifts/:id': ALL,
  'PUT shifts/:id': TILL,
  'POST shifts/:id/close': TILL,
  'GET shifts': OFFICE,
  'GET shifts/:id/events': ALL,
  'PUT shift-events/:id': TILL,
  'POST pin/check': TILL,
  'GET discount-approvers': SELLING,
  'PUT discount-approvals/:id': SELLING,
  'GET review': ADMIN,
  'POST review/:id/resolve': ADMIN,
  'PUT invoices/:id': SELLING,
  'GET documents': 'admin seller accountant',
  'GET documents/:id': ALL,
  'PUT documents/:id': 'admin seller',
  'POST documents/:id/delete': 'admin seller',
  'POST documents/:id/void': 'admin seller',
  'GET document-proposal': 'admin seller',
  'PUT credit-notes/:id': 'admin cashier accountant',
  'PUT debit-notes/:id': OFFICE,
  'POST documents/:id/reissue': OFFICE,
  'POST documents/:id/upgrade': ALL,
  'GET invoice-lookup': ALL,
  'GET documents/:id/xml': ALL,
  'GET documents/:id/pdf': ALL,
  'GET documents/:id/emails': ALL,
  'PUT emails/:id': ALL,
  'GET sync/changes': ALL,
  'POST sync/commands': ALL,
  'GET drawers': ALL,
  ...ofAreas('routes'),
};

/** Who may read, insert and update rows that the administrator made. Nobody may delete. */
const TABLES = {
  migrations: [NOBODY, NOBODY, NOBODY],
  installation: [NOBODY, NOBODY, NOBODY],
  users: [NOBODY, NOBODY, NOBODY],
  devices: [NOBODY, NOBODY, NOBODY],
  sessions: [NOBODY, NOBODY, NOBODY],
  failed_attempts: [NOBODY, NOBODY, NOBODY],
  outbox_leases: [NOBODY, NOBODY, NOBODY],
  businesses: [ALL, NOBODY, ADMIN],
  business_counters: [ALL, NOBODY, ALL],
  memberships: [ADMIN, NOBODY, ADMIN],
  device_syncs: [ADMIN, ADMIN, ADMIN],
  command_receipts: [ADMIN, ADMIN, NOBODY],
  warehouses: [ALL, ADMIN, ADMIN],
  registers: [ALL, ADMIN, ADMIN],
  categories: [ALL, ADMIN, ADMIN],
  products: [ALL, ADMIN, ADMIN],
  product_costs: [OFFICE, OFFICE, OFFICE],
  stock_levels: [ALL, ALL, ALL],
  stock_moves: ['admin seller accountant', ADMIN, NOBODY],
  parties: [ALL, 'admin seller', 'admin seller accountant'],
  agreed_prices: [ALL, 'admin seller', 'admin seller'],
  shifts: ['admin seller accountant', ADMIN, 'admin seller accountant'],
  documents: [OFFICE, ADMIN, NOBODY],
  document_lines: [OFFICE, ALL, NOBODY],
  payments: [OFFICE, ALL, NOBODY],
  shift_events: [OFFICE, ADMIN, NOBODY],
  discount_approvals: [ADMIN, ADMIN, NOBODY],
  review_flags: [ADMIN, ADMIN, ADMIN],
  certificates: [ALL, ADMIN, NOBODY],
  sequences: [ALL, ADMIN, ALL],
  ecfs: [OFFICE, ALL, NOBODY],
  emails: [OFFICE, ADMIN, NOBODY],
  outbox: [NOBODY, ALL, NOBODY],
  account_entries: [ALL, NOBODY, NOBODY],
  settlements: [ALL, ALL, NOBODY],
  ...ofAreas('tables'),
};

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

/** A business in which the administrator has put a row in every table. */
async function busyShop() {
  const shop = await (await createTestShop(server)).authorize();
  await shop.admin.call(commands.saveCategory, { id: randomUUID(), name: 'Cemento' });
  const product = await shop.addProduct({ cost: '300', stock: 5 });
  const customer = await shop.addCustomer({ agreedPrices: [{ productId: product.id, price: '420' }] });
  const shift = await shop.openShift(shop.admin);
  await shop.admin.call(commands.recordShiftEvent, {
    id: randomUUID(),
    shiftId: shift.id,
    kind: 'cashIn',
    amount: '5',
    description: 'Menudo',
  });
  await shop.admin.call(commands.approveDiscount, {
    id: randomUUID(),
    approverId: shop.admin.userId,
    pin: PIN,
    discount: '1',
  });
  const phone = await shop.admin.onPhone();
  server.advance(120_000);
  await phone.call(queries.pull, { queue: 'empty' });
  const input = freeTextSale({ customerId: randomUUID() });
  const completedOfflineAt = server.now().toISOString();
  await phone.call(push, { commands: [{ id: input.id, name: 'issueInvoice', input, completedOfflineAt }] });
  await shop.admin.call(commands.emailDocument, { id: randomUUID(), documentId: input.id, to: 'cliente@example.com' });
  await server.running.services.db.transaction(async (tx) => {
    await lockBusiness(tx, shop.id);
    const entry = { partyId: customer.id, partyKind: 'customer', label: '', day: '2027-01-01', dueOn: null };
    const [chargeId, creditId] = [randomUUID(), randomUUID()];
    await postEntries(tx, [
      { ...entry, id: chargeId, kind: 'reversal', cents: 500 },
      { ...entry, id: creditId, kind: 'withholding', cents: -500 },
    ]);
    await settle(tx, [{ chargeId, creditId, cents: 100 }], entry.day);
  });
  for (const area of AREAS) await area.fill(shop, { product, customer, shift, server });
  return { ...shop, shift, documentId: input.id };
}
const [shop, other] = [await busyShop(), await busyShop()];

describe('routes', () => {
  const statusOf = async (method, path, token?) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(method !== 'GET' && { 'content-type': 'application/json' }),
    };
    return (await fetch(server.url + path, { method, headers, body: method === 'GET' ? undefined : '{}' })).status;
  };

  test('every one has a rule here, and is described in OpenAPI', async () => {
    const business = Object.keys(BUSINESS_ROUTES).map((route) => route.replace(' ', ' /api/businesses/:businessId/'));
    const api = [...OPEN_ROUTES.slice(2), ...SESSION_ROUTES, ...business];
    expect([...server.running.routes].sort()).toEqual(
      [...api, ...OPEN_ROUTES.slice(0, 2), ...CAPABILITY_ROUTES, ...receiving.publicRoutes, SOCKET_ROUTE].sort(),
    );
    const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
    );
    expect(described.sort()).toEqual(api.sort());
  });

  test.each(SESSION_ROUTES)('%s needs a session', async (route) => {
    expect(await statusOf(...route.split(' '))).toBe(401);
  });

  test.each(Object.entries(BUSINESS_ROUTES))('%s is for: %s', async (route, roles) => {
    const [method, rest] = route.split(' ');
    const path = `/api/businesses/${shop.id}/${rest.replace(':id', randomUUID())}`;
    const admitted = [];
    for (const role of ROLES) {
      const status = await statusOf(method, path, shop[role].token);
      expect([200, 403, 404, 422]).toContain(status);
      if (status !== 403) admitted.push(role);
    }
    expect(admitted.join(' ')).toBe(roles);
    expect(await statusOf(method, path, other.admin.token)).toBe(403);
    expect(await statusOf(method, path)).toBe(401);
  });

  test.each(Object.entries(commands))('a pushed %s has the rule of its route', async (name, { method, path }) => {
    const admitted = [];
    for (const role of ROLES) {
      const { results } = await shop[role].call(push, { commands: [{ id: randomUUID(), name, input: {} }] });
      if (results[0].problem?.code !== 'forbidden') admitted.push(role);
    }
    expect(admitted.join(' ')).toBe(BUSINESS_ROUTES[`${method} ${path}`]);
  });

  test("another business's records are not found through one's own", async () => {
    expect(await other.admin.refusal(queries.getDocumentXml, { id: shop.documentId })).toMatchObject({
      code: 'not_found',
    });
    expect(await other.admin.refusal(queries.getShift, { id: shop.shift.id })).toMatchObject({ code: 'not_found' });
  });
});

describe('tables', () => {
  const DENIED = '42501';
  const DUPLICATE = '23505';

  /** Runs a statement as the person would, and undoes it. Gives the rows it reached, or the error's code. */
  function attempt(person, business, statement, params = []) {
    const caller = { sessionId: decodeJwt(person.token).jti, businessId: business.id };
    return server.running.services.db
      .transaction(async (tx) => {
        await enterBusiness(tx, caller, 'member', server.now());
        await lockBusiness(tx, business.id);
        const { rows, numAffectedRows } = await tx.executeQuery(CompiledQuery.raw(statement, params));
        throw { code: Math.max(rows.length, Number(numAffectedRows)) };
      })
      .catch(({ code }) => code);
  }

  test('every one has a rule here, and row-level security', async () => {
    const tables = await server.sql(
      "select relname, relrowsecurity from pg_class where relkind in ('r', 'p', 'v', 'm') and relnamespace = 'public'::regnamespace",
    );
    expect(tables.map(({ relname }) => relname).sort()).toEqual(Object.keys(TABLES).sort());
    expect(tables.filter(({ relrowsecurity }) => !relrowsecurity)).toEqual([]);
  });

  test.each(Object.entries(TABLES))('%s: %j', async (table, rule) => {
    const columns = (
      await server.sql(
        'select column_name from information_schema.columns where table_schema = current_schema and table_name = $1 order by ordinal_position',
        [table],
      )
    ).map(({ column_name }) => column_name);
    const owner = table === 'businesses' ? 'id' : 'business_id';
    const ours = rule.some(Boolean)
      ? `${owner} = '${shop.id}'${columns.includes('user_id') ? ` and user_id = '${shop.admin.userId}'` : ''}`
      : 'true';
    const [row = {}] = await server.sql(
      `select * from ${table} where ${ours} ${columns.includes('version') ? 'order by version' : ''} limit 1`,
    );
    if (rule.some(Boolean)) expect(row).not.toEqual({});
    const column = table === 'memberships' ? 'pin_hash' : columns.at(-1);
    const actions = [
      [`select 1 from ${table} where ${ours}`],
      [`insert into ${table} select * from json_populate_record(null::${table}, $1)`, [JSON.stringify(row)]],
      [`update ${table} set ${column} = ${column} where ${ours}`],
      [`delete from ${table} where ${ours}`],
    ];
    const admitted = [];
    for (const action of actions) {
      const roles = [];
      for (const role of ROLES) {
        const result = await attempt(shop[role], shop, ...action);
        // A copy of an existing row that gets as far as its key has passed the policy.
        if (result === DUPLICATE || (typeof result === 'number' && result > 0)) roles.push(role);
        else expect([0, DENIED]).toContain(result);
      }
      admitted.push(roles.join(' '));
      expect([0, DENIED]).toContain(await attempt(other.admin, other, ...action));
    }
    expect(admitted).toEqual([...rule, NOBODY]);
  });
});
