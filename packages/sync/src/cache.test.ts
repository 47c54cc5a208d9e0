import { SOCKET_ACCESS_ENDED } from '@pos/core';
import { expect, test, vi } from 'vitest';
import { findByBarcode, findByCode, readReplica, searchCustomers, searchProducts } from './index';
import { settle } from './testing/fake-clock';
import { ANA, aProduct, BUSINESS, CEMENT, cart, MARIA, newId, WAREHOUSE } from './testing/records';
import { bagsLeft, down, openTill, World, working } from './testing/world';

test('a new price arrives by the socket, with one pull, and leaves the rest untouched', async () => {
  const world = new World();
  const shop = await world.openTab({ openSocket: world.openSocket });
  const before = shop.getSnapshot();
  world.server.save('products', { ...CEMENT, price: '120.00' });
  await settle();
  expect(shop.getSnapshot().products.get(CEMENT.id).price).toBe('120.00');
  expect(before.products.get(CEMENT.id).price).toBe('100.00');
  expect(shop.getSnapshot().customers).toBe(before.customers);
  expect(world.server.pullCount).toBe(2);
});

test('a dropped socket is reopened, unless access has ended', async () => {
  const world = new World();
  const shop = await world.openTab({ openSocket: world.openSocket });
  [...world.sockets][0].onClose(1006);
  await world.clock.advance(1000);
  expect(world.sockets.size).toBe(2);
  world.server.isMember = false;
  [...world.sockets][1].onClose(SOCKET_ACCESS_ENDED);
  await world.clock.advance(120_000);
  expect([world.sockets.size, shop.getSnapshot().status.access]).toEqual([2, 'ended']);
});

test('among 50,000 products, a sale copies and stores one small block, and a start parses few rows', async () => {
  const { world, shop, server } = await openTill();
  server.pageSize = 40_000;
  for (let index = 0; index < 50_000; index++) {
    const { id } = server.save('products', aProduct({ name: `Tornillo ${index}` }));
    server.save('stock', { productId: id, warehouseId: WAREHOUSE.id, qty: '5' });
  }
  await shop.pull();
  const before = shop.getSnapshot();
  const write = vi.spyOn(world.store, 'write');
  await shop.sell(cart());
  await shop.pull();
  const { products, stock } = shop.getSnapshot();
  expect(products === before.products).toBe(true);
  expect(stock.blocks.filter((block, index) => block !== before.stock.blocks[index])).toHaveLength(1);
  expect(JSON.stringify(write.mock.calls.map(([changes]) => changes)).length).toBeLessThan(80_000);
  const parse = vi.spyOn(JSON, 'parse');
  const stored = (await world.openTab()).getSnapshot().products;
  expect(searchProducts(stored, 'tor 4999', { limit: 2 })).toMatchObject([
    { name: 'Tornillo 14999' },
    { name: 'Tornillo 24999' },
  ]);
  expect(stored.size).toBe(50_001);
  expect(parse.mock.calls.reduce((length, [text]) => length + text.length, 0)).toBeLessThan(2_000_000);
  parse.mockRestore();
});

test('a first pull that is cut short shows nothing, then resumes where it was', async () => {
  const world = new World();
  world.server.pageSize = 2;
  world.network = (deliver, url) => (world.server.pullCount < 2 ? working : down)(deliver, url);
  const shop = await world.openTab();
  expect(shop.getSnapshot()).toMatchObject({ business: undefined, status: { ready: false } });
  world.network = working;
  await shop.pull();
  expect([world.server.pullCount, bagsLeft(shop)]).toEqual([3, 10]);
});

test('a reset empties the cache in every tab, and leaves the queue', async () => {
  const listeners = new Set<() => void>();
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const tabs = { subscribe, notify: () => [...listeners].map((listener) => listener()) };
  const { world, shop, server } = await openTill({ tabs });
  const other = await world.openTab({ tabs });
  const sale = cart();
  server.failing.add(sale.id);
  await shop.sell(sale);
  server.forget('customers', MARIA.id);
  Object.assign(server, { scope: 'second', role: 'admin' });
  await shop.pull();
  await settle();
  for (const tab of [shop, other]) {
    expect(tab.getSnapshot()).toMatchObject({ role: 'admin', customers: { size: 0 }, status: { unsentCount: 1 } });
  }
  expect([...world.store.records.values()].join()).not.toContain(MARIA.name);
});

test('a cache read ahead is brought up to date from the store, and is never shown to another person', async () => {
  const { world, shop, server } = await openTill();
  const alreadyRead = await readReplica(world.store, { businessId: BUSINESS.id, userId: ANA.id });
  server.save('products', { ...CEMENT, price: '120.00' });
  await shop.pull();
  world.network = down;
  const { products, customers } = (await world.openTab({ alreadyRead })).getSnapshot();
  expect(products.get(CEMENT.id).price).toBe('120.00');
  expect(customers).toBe(alreadyRead.cache.tables.customers);
  const other = await world.openTab({ alreadyRead, user: { id: newId(), name: 'Luis' } });
  expect(other.getSnapshot().status.ready).toBe(false);
});

test('a damaged cache is pulled afresh', async () => {
  const { world, shop } = await openTill();
  shop.kill();
  const block = [...world.store.records.keys()].find((key) => key.includes('/products/'));
  world.store.records.set(block, '[{"id":');
  expect((await world.openTab()).getSnapshot().products.values()).toEqual([CEMENT]);
});

test('products and customers are found as people type them', async () => {
  const { world, shop, server } = await openTill();
  const coffee = server.save('products', aProduct({ name: 'Café molido', sku: 'CF-1', barcode: '012345678905' }));
  const sugar = server.save('products', aProduct({ name: 'azúcar', categoryId: 'food' }));
  const retired = server.save('products', aProduct({ name: 'Café viejo', barcode: '777', active: false }));
  await shop.pull();
  const { products, customers } = (await world.openTab()).getSnapshot();
  expect(searchProducts(products, '')).toEqual([sugar, coffee, CEMENT]);
  expect(searchProducts(products, '', { limit: 1 })).toEqual([sugar]);
  expect(searchProducts(products, '', { categoryId: 'food' })).toEqual([sugar]);
  for (const query of ['MOLIDO cafe', 'cf-1', '5678905']) expect(searchProducts(products, query)).toEqual([coffee]);
  expect(searchProducts(products, 'cafe', { includeInactive: true })).toEqual([coffee, retired]);
  expect([findByBarcode(products, '0012345678905'), findByBarcode(products, '777')]).toEqual([coffee, undefined]);
  expect(['cf-1', 'CF', '5678905', ''].map((code) => findByCode(products, code))).toEqual([coffee, ...new Array(3)]);
  for (const query of ['pena', '1-01-00000-7', '(809) 555-0123', '8095550123']) {
    expect(searchCustomers(customers, query)).toEqual([MARIA]);
  }
});

test('a row that is found damaged later is pulled afresh, and its block is never stored without it', async () => {
  const { world, shop, server } = await openTill();
  const [food, tools] = ['Comida', 'Herramientas'].map((name) =>
    server.save('categories', { id: newId(), name, active: true }),
  );
  await shop.pull();
  shop.kill();
  const [key, text] = [...world.store.records].find(([name]) => name.includes('/categories/'));
  world.store.records.set(key, text.slice(0, -9));
  const renamed = server.save('categories', { ...food, name: 'Víveres' });
  (await world.openTab()).kill();
  world.network = down;
  const { categories } = (await world.openTab()).getSnapshot();
  expect([categories.get(food.id), categories.get(tools.id)]).toEqual([renamed, tools]);
});

/** A device that is offline after an update, whose earlier version did not know this field. */
async function updatedWithField(field) {
  const { world, shop, server } = await openTill();
  // With every optional field, so that the row is stored without their names.
  server.save('business', { ...BUSINESS, numberingHeld: true, createdAt: '2026-03-01T12:00:00.000Z' });
  await shop.pull();
  shop.kill();
  const [key, head] = [...world.store.records].find(([name]) => name.endsWith('/head/'));
  world.store.records.set(key, head.replace(`,${field},`, ',dropped,'));
  world.network = down;
  return { world, shop: await world.openTab() };
}

test('after an update that adds an optional field a till sells offline, and then pulls its rows afresh', async () => {
  const { world, shop } = await updatedWithField('createdAt');
  expect(shop.getSnapshot().business).toEqual({ ...BUSINESS, numberingHeld: true });
  expect(await shop.sell(cart())).toMatchObject({ outcome: 'completed_offline' });
  world.network = working;
  await shop.pull();
  expect(shop.getSnapshot().business.createdAt).toBe('2026-03-01T12:00:00.000Z');
});

test('a cache whose rows lack a field that is now required is not read', async () => {
  expect((await updatedWithField('price')).shop.getSnapshot().status.ready).toBe(false);
});

test('a limited search gives the start of the whole list', async () => {
  const { shop, server } = await openTill();
  for (let n = 0; n < 1000; n++) server.save('products', aProduct({ name: `Tubo ${(n * 37) % 400}`, sku: null }));
  await shop.pull();
  const { products } = shop.getSnapshot();
  const names = (rows) => rows.map(({ name }) => name);
  expect(names(searchProducts(products, ''))).toEqual(names(products.values()).sort());
  for (const query of ['', 'tubo 1', '399']) {
    for (const limit of [1, 7, 120, 2000]) {
      expect(searchProducts(products, query, { limit })).toEqual(searchProducts(products, query).slice(0, limit));
    }
  }
});
