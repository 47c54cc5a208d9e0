import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { commands, push, queries, SOCKET_ACCESS_ENDED, socketPath } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import WebSocket from 'ws';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const HOUR_MS = 3_600_000;

/** Runs SQL as a write of the business, for what no command does. */
const alter = (shop, statement) =>
  server.sql(`do $$ declare v bigint; begin
    update business_counters set version = version + 1 where business_id = '${shop.id}' returning version into v;
    perform set_config('app.version', v::text, true), set_config('app.business', '${shop.id}', true),
      pg_notify('business_changes', '${shop.id}:' || v);
    ${statement}; end $$`);

async function offlineTill(profile = {}) {
  const shop = await createTestShop(server, profile);
  const product = await shop.addProduct({ price: '100', tax: 'exempt', stock: 1 });
  const phone = await shop.cashier.onPhone();
  const shiftId = randomUUID();
  const done = (name, input, id = input.id) => ({ id, name, input, completedOfflineAt: server.now().toISOString() });
  return {
    ...shop,
    product,
    phone,
    shiftId,
    done,
    opening: () => done('openShift', { id: shiftId, registerId: shop.register.id, openingCash: '1000' }),
    closing: () =>
      done('closeShift', { id: shiftId, counted: { cash: '1200', card: '0', transfer: '0' } }, randomUUID()),
    sale: (changes = {}) =>
      done('issueInvoice', {
        ...{ id: randomUUID(), shiftId, lines: [{ productId: product.id, qty: '1', unitPrice: '100' }] },
        ...{ payments: [{ method: 'cash', amount: '100' }], ...changes },
      }),
    push: async (...envelopes) => (await phone.call(push, { commands: envelopes })).results,
    flags: async () =>
      (await server.sql('select * from review_flags where business_id = $1 order by version', [shop.id])).map(
        (flag) => [flag.command_id, flag.parked, ...flag.problems.map(({ code }) => code)],
      ),
  };
}

describe('what a till completed offline', () => {
  test('a whole shift lands in order, once, however often it is pushed', async () => {
    const till = await offlineTill();
    const batch = [till.opening(), till.sale(), till.sale(), till.closing()];
    const first = await till.push(...batch);
    expect(first.at(-1).result).toMatchObject({ totals: { cash: '200.00' }, difference: '0.00' });
    expect(await till.push(...batch)).toEqual(first);
    expect(await till.stockOf(till.product)).toBe('-1');
    expect(await till.flags()).toEqual([]);
  });

  test('is stored as charged, and flagged with what would have been refused', async () => {
    const till = await offlineTill({ allowNegativeStock: false });
    const customer = await till.addCustomer({ creditLimit: '0' });
    await till.addProduct({ id: till.product.id, price: '120', tax: 'exempt', tracksStock: true });
    const sales = [
      till.sale(),
      till.sale({ customerId: customer.id, payments: [{ method: 'credit', amount: '100' }] }),
    ];
    const late = till.sale();
    const results = await till.push(till.opening(), ...sales, till.closing(), late);
    expect(results.map(({ outcome }) => outcome)).toEqual(Array(5).fill('done'));
    expect(results[4].result).toMatchObject({ total: '100.00', shiftId: till.shiftId });
    expect(await till.flags()).toEqual([
      [sales[0].id, false, 'price_changed'],
      [sales[1].id, false, 'price_changed', 'insufficient_stock', 'credit_limit_exceeded'],
      [late.id, false, 'shift_closed', 'price_changed', 'insufficient_stock'],
    ]);
    expect(await till.phone.call(queries.getShift, { id: till.shiftId })).toMatchObject({
      totals: { salesCount: 3 },
      difference: '0.00',
    });
  });

  test('of three queued sales the first oversells: all three are stored, and the first is flagged', async () => {
    const till = await offlineTill({ allowNegativeStock: false });
    const { id: productId } = await till.addProduct({ price: '100', tax: 'exempt', stock: 5 });
    const tooMany = till.sale({
      lines: [{ productId: till.product.id, qty: '2' }],
      payments: [{ method: 'card', amount: '200' }],
    });
    const inStock = () => till.sale({ lines: [{ productId, qty: '1' }] });
    await till.push(till.opening(), tooMany, inStock(), inStock());
    expect((await till.admin.call(queries.listDocuments)).items).toHaveLength(3);
    expect(await till.flags()).toEqual([[tooMany.id, false, 'insufficient_stock']]);
  });

  test('a refused customer is kept for review, and its sale goes to the customer with that RNC', async () => {
    const till = await offlineTill();
    const existing = await till.addCustomer({ taxId: '101000007' });
    const buyer = { name: 'Repetido', taxId: '101000007' };
    const twin = till.done('addCustomer', { id: randomUUID(), ...buyer });
    const batch = [
      till.opening(),
      twin,
      till.sale({ customerId: twin.id, buyer }),
      { id: randomUUID(), name: 'constructor', input: {} },
    ];
    await till.push(...batch);
    expect(await till.push(...batch)).toMatchObject([
      { outcome: 'done' },
      { outcome: 'parked', problem: { errors: [{ field: 'taxId', code: 'duplicate' }] } },
      { outcome: 'done', result: { customerId: existing.id, buyer } },
      { outcome: 'refused' },
    ]);
    expect(await till.flags()).toEqual([[twin.id, true, 'invalid_input']]);
  });

  test.each([
    ['shifts', ['failed', 'done', 'failed', 'failed', 'failed', 'failed']],
    ['parties', ['done', 'failed', 'failed', 'done', 'done', 'done']],
  ])('a failure to write %s holds up only the commands that need the row', async (table, outcomes) => {
    const till = await offlineTill();
    const { shiftId } = till;
    const customer = till.done('addCustomer', { id: randomUUID(), name: 'Taller Peña' });
    const cashIn = { id: randomUUID(), shiftId, kind: 'cashIn', amount: '50', description: 'Menudo' };
    const batch = [
      ...[till.opening(), customer, till.sale({ customerId: customer.id }), till.sale()],
      ...[till.done('recordShiftEvent', cashIn), till.closing()],
    ];
    await server.sql(`alter table ${table} add constraint outage check (business_id <> '${till.id}') not valid`);
    const first = await till.push(...batch).finally(() => server.sql(`alter table ${table} drop constraint outage`));
    expect(first.map(({ outcome }) => outcome)).toEqual(outcomes);
    expect(server.errors.splice(0)).toHaveLength(1);

    expect((await till.push(...batch))[2].result).toMatchObject({ shiftId, customerId: customer.id });
    expect(await till.phone.call(queries.getShift, { id: shiftId })).toMatchObject({
      totals: { salesCount: 2, cash: '200.00' },
      difference: '-50.00',
    });
  });

  test('a shift opened on a register in use is kept beside the other', async () => {
    const till = await offlineTill();
    await till.openShift(till.admin);
    expect(await till.push(till.opening(), till.sale())).toMatchObject([
      { outcome: 'done' },
      { result: { shiftId: till.shiftId } },
    ]);
    expect(await till.flags()).toEqual([[till.shiftId, false, 'register_in_use']]);
  });

  test("the mark means nothing from a program, and widens nobody's permissions", async () => {
    const till = await offlineTill();
    expect((await till.cashier.call(push, { commands: [till.opening()] })).results).toMatchObject([
      { outcome: 'refused', problem: { code: 'pin_not_set' } },
    ]);
    const product = till.done('saveProduct', { id: randomUUID(), name: 'X', price: '1', tax: '18' });
    expect(await till.push(till.done('issueInvoice', freeTextSale()), product)).toMatchObject([
      { outcome: 'parked', problem: { code: 'forbidden' } },
      { outcome: 'refused', problem: { code: 'forbidden' } },
    ]);
    expect((await till.admin.call(queries.listDocuments)).items).toEqual([]);
  });

  test('keeps its time only between the last sync and its arrival, and is non-fiscal if before authorisation', async () => {
    const till = await offlineTill();
    server.advance(HOUR_MS);
    const { serverTime: synced } = await till.phone.call(queries.pull, { queue: 'empty' });
    server.advance(HOUR_MS);
    const honest = till.sale();
    server.advance(HOUR_MS);
    await till.phone.call(queries.pull);
    await till.authorize();
    const at = (completedOfflineAt) => ({ ...till.sale(), completedOfflineAt });
    const [, past, kept, future] = await till.push(
      till.opening(),
      at('2001-01-01T00:00:00Z'),
      honest,
      at('2099-01-01T00:00:00Z'),
    );
    expect(past.result).toMatchObject({ issuedAt: synced, fiscalStatus: 'not_fiscal' });
    expect(kept.result).toMatchObject({ issuedAt: honest.completedOfflineAt, fiscalStatus: 'not_fiscal' });
    expect(future.result.encf).toBe('E320000000001');
    expect(Date.parse(future.result.issuedAt)).toBeLessThanOrEqual(server.now().getTime());
  });

  test('with no number left it waits as queued, and is numbered in order once there is a range', async () => {
    const till = await offlineTill();
    await till.authorize([{ next: 1, end: 1 }]);
    const sales = [till.sale(), till.sale(), till.sale()];
    await till.push(till.opening(), ...sales);
    const states = async () => {
      await server.running.outbox.flush();
      const documents = await Promise.all(sales.map(({ id }) => till.phone.call(queries.getDocument, { id })));
      return documents.map(({ encf, fiscalStatus }) => `${encf} ${fiscalStatus}`);
    };
    expect(await states()).toEqual(['E320000000001 accepted', 'null queued', 'null queued']);
    await till.addRange({ next: 11, end: 20 });
    expect(await states()).toEqual(['E320000000001 accepted', 'E320000000011 accepted', 'E320000000012 accepted']);
  });
});

describe('a pull', () => {
  test('brings only what changed, and starts afresh after a change of role', async () => {
    const shop = await createTestShop(server);
    const [product] = [await shop.addProduct({ cost: '1' }), await shop.addProduct()];
    const { scope, version } = await shop.accountant.call(queries.pull);
    await shop.addProduct({ id: product.id, price: '460', cost: '1' });
    const next = await shop.accountant.call(queries.pull, { scope, since: version });
    expect(next.reset).toBe(false);
    expect(Object.values(next.changes).flat()).toEqual([{ ...product, price: '460.00' }]);

    await alter(shop, `update memberships set role = 'seller' where user_id = '${shop.accountant.userId}'`);
    const demoted = await shop.accountant.call(queries.pull, { scope, since: next.version });
    expect(demoted).toMatchObject({
      reset: true,
      role: 'seller',
      changes: { products: [{ cost: null }, { cost: null }] },
    });
  });

  test('comes in pages that together hold every row once', async () => {
    const shop = await createTestShop(server);
    for (let batch = 0; batch < 5; batch++) {
      await alter(
        shop,
        `insert into products (id, name, search_key, kind, unit, price_cents, tax, tracks_stock, active)
         select gen_random_uuid(), 'P', 'p', 'goods', 'unit', 1, '18', false, true from generate_series(1, 700)`,
      );
    }
    const first = await shop.cashier.call(queries.pull);
    const second = await shop.cashier.call(queries.pull, { scope: first.scope, since: first.version });
    expect([first, second].map(({ more, changes }) => [more, changes.products.length])).toEqual([
      [true, 2100],
      [false, 1400],
    ]);
  });

  test('misses no write that commits while it runs', async () => {
    const shop = await createTestShop(server);
    const seen = new Set();
    let cursor = {};
    const catchUp = async () => {
      const { scope, version, changes } = await shop.cashier.call(queries.pull, cursor);
      for (const { id } of changes.products) seen.add(id);
      cursor = { scope, since: version };
    };
    let writing = true;
    const writers = Array.from({ length: 4 }, async () => {
      for (let count = 0; count < 15; count++) await shop.addProduct();
    });
    const written = Promise.all(writers).finally(() => {
      writing = false;
    });
    while (writing) await catchUp();
    await written;
    await catchUp();
    expect(seen.size).toBe(60);
  });
});

describe('the socket', () => {
  const connect = (shop, { token }) =>
    new WebSocket(server.url.replace('http', 'ws') + socketPath(shop.id), {
      headers: { authorization: `Bearer ${token}` },
    });
  const nextMessage = async (socket) => JSON.parse((await once(socket, 'message'))[0]);

  test('says only that there is a new version, and closes on the member who is deactivated', async () => {
    const shop = await createTestShop(server);
    const socket = connect(shop, shop.cashier);
    const { version } = await nextMessage(socket);
    const [message] = await Promise.all([nextMessage(socket), shop.addProduct()]);
    expect(message).toEqual({ version: version + 1 });
    const [[code]] = await Promise.all([
      once(socket, 'close'),
      alter(shop, `update memberships set status = 'disabled' where user_id = '${shop.cashier.userId}'`),
    ]);
    expect(code).toBe(SOCKET_ACCESS_ENDED);
    expect(await shop.cashier.refusal(commands.addCustomer, { id: randomUUID(), name: 'X' })).toMatchObject({
      permission: 'member',
    });
  });

  test('tells a stranger and a member of another business nothing', async () => {
    const [shop, other] = [await createTestShop(server), await createTestShop(server)];
    for (const person of [{ token: 'none' }, other.admin]) {
      const messages = [];
      const [code] = await once(
        connect(shop, person).on('message', (message) => messages.push(message)),
        'close',
      );
      expect([code, messages]).toEqual([SOCKET_ACCESS_ENDED, []]);
    }
  });
});
