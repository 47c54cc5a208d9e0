import { randomUUID } from 'node:crypto';
import { commands, push, queries } from '@pos/core';
import { createApi, openShop, unsentOnDevice } from '@pos/sync';
import { MemoryStore } from '@pos/sync/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const offline = (input, at = server.now()) => ({
  id: input.id,
  name: 'issueInvoice',
  input,
  completedOfflineAt: at.toISOString(),
});
const flagsOf = (shop, status = 'open') => shop.admin.call(queries.listReviewFlags, { status });

test('a wrong clock is flagged, and the administrator takes the flag off the list with a note', async () => {
  const shop = await createTestShop(server);
  const phone = await shop.seller.onPhone();
  const sale = freeTextSale();
  await phone.call(push, { commands: [offline(sale, new Date('2020-01-01')), offline(freeTextSale())] });
  const { items, openCount } = await flagsOf(shop);
  expect([openCount, items]).toMatchObject([
    1,
    [{ authorName: shop.seller.name, problems: [{ code: 'wrong_clock' }], document: { id: sale.id } }],
  ]);
  await shop.admin.call(commands.resolveFlag, { id: items[0].id, note: 'Hora corregida' });
  expect(await flagsOf(shop)).toMatchObject({ items: [], openCount: 0 });
  expect((await flagsOf(shop, 'resolved')).items).toMatchObject([
    { resolution: { byName: shop.admin.name, note: 'Hora corregida' } },
  ]);
});

test('an E31 with no valid buyer waits unnumbered until the administrator gives it one', async () => {
  const shop = await (await createTestShop(server)).authorize();
  const sale = freeTextSale({ ecfType: 'E31' });
  await (await shop.seller.onPhone()).call(push, { commands: [offline(sale)] });
  const [{ id, needsBuyer, document }] = (await flagsOf(shop)).items;
  expect([needsBuyer, document.encf, document.fiscalStatus]).toEqual([true, null, 'queued']);
  expect(await shop.admin.refusal(commands.resolveFlag, { id })).toMatchObject({ errors: [{ field: 'buyer' }] });
  const buyer = { taxId: '101000007', name: 'Constructora' };
  expect(await shop.admin.refusal(commands.resolveFlag, { id, buyer: { ...buyer, taxId: '101000001' } })).toMatchObject(
    { errors: [{ field: 'buyer.taxId' }] },
  );
  await shop.admin.call(commands.resolveFlag, { id, buyer });
  await server.running.outbox.flush();
  expect(await shop.admin.call(queries.getDocument, { id: sale.id })).toMatchObject({
    buyer,
    encf: 'E310000000001',
    fiscalStatus: 'sent',
  });
});

test('a parked sale is recorded once by the administrator, also when its id landed with other content', async () => {
  const shop = await createTestShop(server);
  const [forbidden, landed] = [freeTextSale(), freeTextSale()];
  await (await shop.cashier.onPhone()).call(push, { commands: [offline(forbidden)] });
  const other = { ...landed, payments: [{ method: 'card', amount: '1062' }] };
  await (await shop.seller.onPhone()).call(push, { commands: [offline(landed), offline(other)] });
  const { items } = await flagsOf(shop);
  expect(items).toMatchObject([
    { parked: true, document: { id: landed.id } },
    { parked: true, document: null },
  ]);
  expect(await shop.admin.refusal(commands.resolveFlag, { id: items[0].id, recordSale: true })).toMatchObject({
    code: 'id_reused',
  });
  // The same second sale, spelt another way.
  const respelt = { ...other, payments: [{ method: 'card', amount: '1062.00' }] };
  await (await shop.seller.onPhone()).call(push, { commands: [offline(respelt)] });
  for (const { id } of [...items, ...(await flagsOf(shop)).items]) {
    await shop.admin.call(commands.resolveFlag, { id, recordSale: true, secondSale: true });
  }
  expect((await shop.admin.call(queries.listDocuments)).items.map(({ id }) => id)).toEqual([
    forbidden.id,
    items[0].id,
    landed.id,
  ]);
});

test('a parked sale whose retry has landed is shown as landed, and is not recorded again', async () => {
  const shop = await createTestShop(server);
  const sale = freeTextSale({ discount: '10', payments: [{ method: 'card', amount: '1050.20' }] });
  const phone = await shop.cashier.onPhone();
  await phone.call(push, { commands: [offline(sale)] });
  await server.sql(
    `update memberships set role = 'seller' where user_id = $1 and set_config('app.version', '1', true) = '1'`,
    [shop.cashier.userId],
  );
  expect((await phone.call(push, { commands: [offline(sale)] })).results).toMatchObject([{ outcome: 'done' }]);
  const { items } = await flagsOf(shop);
  expect(items).toMatchObject([{ parked: true, landed: true, document: { id: sale.id, total: '1050.20' } }]);
  await shop.admin.call(commands.resolveFlag, { id: items[0].id, recordSale: true, secondSale: true });
  expect((await shop.admin.call(queries.listDocuments)).items).toHaveLength(1);
  expect((await flagsOf(shop)).openCount).toBe(0);
});

test("a recorded parked sale is its seller's, and is flagged with what would have been refused", async () => {
  const shop = await createTestShop(server, { allowNegativeStock: false, cashierDiscountCap: '10' });
  const product = await shop.addProduct({ price: '150', tax: 'exempt', stock: 1 });
  const shift = await shop.openShift();
  const lines = [...freeTextSale().lines, { productId: product.id, qty: '2', unitPrice: '100' }];
  const sale = freeTextSale({ lines, payments: [{ method: 'cash', amount: '1262' }] });
  const phone = await shop.cashier.onPhone();
  await phone.call(push, { commands: [offline(sale)] });
  await shop.admin.call(commands.resolveFlag, { id: (await flagsOf(shop)).items[0].id, recordSale: true });

  const recorded = { id: sale.id, sellerName: shop.cashier.name, shiftId: shift.id, total: '1262.00' };
  expect(await phone.call(queries.getDocument, { id: sale.id })).toMatchObject(recorded);
  expect((await phone.call(push, { commands: [offline(sale)] })).results).toMatchObject([{ result: recorded }]);
  expect((await flagsOf(shop)).items).toMatchObject([
    {
      parked: false,
      authorName: shop.cashier.name,
      problems: [
        { code: 'price_changed' },
        { code: 'discount_over_cap', discount: '100.00' },
        { code: 'insufficient_stock' },
      ],
    },
  ]);
  expect((await flagsOf(shop, 'resolved')).items).toMatchObject([{ resolution: { byName: shop.admin.name } }]);
});

test("an administrator at the device sends a deactivated cashier's queue, as that cashier", async () => {
  const shop = await createTestShop(server);
  const product = await shop.addProduct({ stock: 10 });
  const shift = await shop.openShift();
  const [store, deviceId] = [new MemoryStore(), randomUUID()];
  let connected = true;
  async function openAs(person, device = deviceId) {
    const { token } = await person.onPhone(device);
    const api = createApi({
      baseUrl: server.url,
      token: () => token,
      fetch: (...request) => (connected ? fetch(...request) : Promise.reject(new TypeError())),
    });
    const opened = await openShop({
      businessId: shop.id,
      user: { id: person.userId, name: person.name },
      api,
      store,
      newId: randomUUID,
    });
    onTestFinished(opened.stop);
    await opened.pull();
    return opened;
  }
  const till = await openAs(shop.cashier);
  connected = false;
  const { document } = await till.sell({
    id: randomUUID(),
    discount: '50',
    lines: [{ productId: product.id, qty: '1' }],
    payments: [{ method: 'cash', amount: '500' }],
  });
  await till.recordShiftEvent({
    id: randomUUID(),
    shiftId: shift.id,
    kind: 'cashOut',
    amount: '100',
    description: 'Hielo',
  });
  const { totals } = till.getSnapshot().openShift;
  await till.pull();
  till.stop();
  connected = true;
  await server.sql(
    `update memberships set status = 'disabled' where user_id = $1 and set_config('app.version', '1', true) = '1'`,
    [shop.cashier.userId],
  );
  const { userId } = shop.cashier;
  expect(await unsentOnDevice(store)).toEqual([
    { businessId: shop.id, userId, count: 2, authorName: shop.cashier.name },
  ]);

  await expect((await openAs(shop.seller)).sendQueueOf(userId)).rejects.toMatchObject({
    problem: { permission: 'sales.review' },
  });
  await expect((await openAs(shop.admin, randomUUID())).sendQueueOf(userId)).rejects.toMatchObject({
    problem: { code: 'author_not_on_device' },
  });
  expect(await (await openAs(shop.admin)).sendQueueOf(userId)).toEqual({ left: 0 });
  expect(await shop.admin.call(queries.getDocument, { id: document.id })).toMatchObject({
    ...{ sellerName: shop.cashier.name, shiftId: shift.id, total: '472.00', publicPath: document.publicPath },
  });
  expect((await shop.admin.call(queries.getShift, { id: shift.id })).totals).toEqual(totals);

  const adminsPhone = await shop.admin.onPhone(deviceId);
  const live = { id: randomUUID(), name: 'setPin', input: { pin: '1111' } };
  const { results } = await adminsPhone.call(push, { authorId: userId, commands: [live, offline(freeTextSale())] });
  expect(results).toMatchObject([{ outcome: 'refused' }, { outcome: 'parked', problem: { code: 'forbidden' } }]);
});
