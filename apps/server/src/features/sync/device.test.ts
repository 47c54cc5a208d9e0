import { randomUUID } from 'node:crypto';
import { accountEndpoints, commands, expectedInShift, queries } from '@pos/core';
import { createApi, openShop, stockOf } from '@pos/sync';
import { MemoryStore } from '@pos/sync/testing';
import { expect, onTestFinished, test } from 'vitest';
import { createTestShop, startTestServer } from '../../testing';

test('a till that loses replies, then its connection, and restarts ends up agreeing with the server', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { admin } = await createTestShop(server, { pricesIncludeTax: true });
  const phone = await admin.onPhone();
  let network = 'working';
  const unreliable = async (url, request) => {
    if (network === 'down') throw new TypeError('No network');
    const reply = await fetch(url, request);
    if (network === 'losing replies') throw new TypeError('Connection reset');
    return reply;
  };
  const api = createApi({ baseUrl: server.url, token: () => phone.token, fetch: unreliable });
  const { user, businesses } = await api.call(accountEndpoints.getSession, {});
  const businessId = businesses[0].id;
  const device = { businessId, user, api, store: new MemoryStore(), newId: randomUUID };
  const shop = await openShop(device);
  expect(await shop.pull()).toBe(true);

  const [register] = shop.getSnapshot().registers.values();
  const cement = { id: randomUUID(), name: 'Cemento', price: '100', tax: '18', tracksStock: true };
  const countedStock = [{ warehouseId: register.warehouseId, qty: '10' }];
  await api.call(commands.saveProduct, { ...cement, countedStock }, { businessId });
  await api.call(commands.setPin, { pin: '4821' }, { businessId });
  await shop.pull();
  const shift = { id: randomUUID(), registerId: register.id, openingCash: '1000', pin: '4821' };
  expect(await shop.openShift(shift)).toMatchObject({ outcome: 'done' });
  const sell = (customerId = null) =>
    shop.sell({
      ...{ id: randomUUID(), customerId },
      lines: [{ productId: cement.id, qty: '1' }],
      payments: [{ method: 'cash', amount: '500' }],
    });

  expect(await sell()).toMatchObject({ outcome: 'done', document: { number: 1, change: '400.00' } });
  network = 'losing replies';
  expect(await sell()).toMatchObject({ outcome: 'completed_offline' });
  network = 'down';
  const { customer } = await shop.addCustomer({ id: randomUUID(), name: 'Pedro' });
  const last = await sell(customer.id);
  await shop.closeShift({ id: shift.id, counted: { cash: '1300', card: '0', transfer: '0' } });
  shop.stop();
  await shop.pull();

  network = 'working';
  const restarted = await openShop(device);
  expect(await restarted.pull()).toBe(true);
  restarted.stop();
  const snapshot = restarted.getSnapshot();
  expect(snapshot).toMatchObject({ status: { unsentCount: 0 }, troubled: [], openShift: undefined });
  expect(stockOf(snapshot, cement.id)).toBe(700);
  expect(await restarted.localDocument(last.document.id)).toMatchObject({ number: 3, customerId: customer.id });
  const closed = await api.call(queries.getShift, { id: shift.id }, { businessId });
  expect([expectedInShift(closed).cash, closed.difference]).toEqual([130_000, '0.00']);
});
