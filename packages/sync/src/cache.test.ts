import { SOCKET_ACCESS_ENDED } from '@pos/core';
import { expect, test, vi } from 'vitest';
import { findByBarcode, searchCustomers, searchProducts } from './index';
import { settle } from './testing/fake-clock';
import { aProduct, CEMENT, cart, MARIA, WAREHOUSE } from './testing/records';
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

test('among 50,000 products, a sale copies and stores one small block', async () => {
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
  expect((await world.openTab()).getSnapshot().products.size).toBe(50_001);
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

test('a damaged cache is pulled afresh', async () => {
  const { world, shop } = await openTill();
  shop.kill();
  const block = [...world.store.records.keys()].find((key) => key.includes('/products/'));
  world.store.records.set(block, '[{"id":');
  expect((await world.openTab()).getSnapshot().products.values()).toEqual([CEMENT]);
});

test('products and customers are found as people type them', async () => {
  const { shop, server } = await openTill();
  const coffee = server.save('products', aProduct({ name: 'Café molido', sku: 'CF-1', barcode: '012345678905' }));
  const sugar = server.save('products', aProduct({ name: 'azúcar', categoryId: 'food' }));
  const retired = server.save('products', aProduct({ name: 'Café viejo', barcode: '777', active: false }));
  await shop.pull();
  const { products, customers } = shop.getSnapshot();
  expect(searchProducts(products, '')).toEqual([sugar, coffee, CEMENT]);
  expect(searchProducts(products, '', { limit: 1 })).toEqual([sugar]);
  expect(searchProducts(products, '', { categoryId: 'food' })).toEqual([sugar]);
  for (const query of ['MOLIDO cafe', 'cf-1', '5678905']) expect(searchProducts(products, query)).toEqual([coffee]);
  expect(searchProducts(products, 'cafe', { includeInactive: true })).toEqual([coffee, retired]);
  expect([findByBarcode(products, '0012345678905'), findByBarcode(products, '777')]).toEqual([coffee, undefined]);
  for (const query of ['pena', '1-01-00000-7', '(809) 555-0123', '8095550123']) {
    expect(searchCustomers(customers, query)).toEqual([MARIA]);
  }
});

test('a block with rows of two versions is pulled afresh', async () => {
  const { world, shop } = await openTill();
  shop.kill();
  const block = [...world.store.records.keys()].find((key) => key.includes('/products/'));
  const { minStock: _, ...older } = aProduct({ name: 'Pala' });
  world.store.records.set(block, JSON.stringify([CEMENT, older, CEMENT]));
  expect((await world.openTab()).getSnapshot().products.values()).toEqual([CEMENT]);
});

test('a limited search gives the start of the whole list', async () => {
  const { shop, server } = await openTill();
  for (let n = 0; n < 1000; n++) server.save('products', aProduct({ name: `Tubo ${(n * 37) % 400}`, sku: null }));
  await shop.pull();
  const { products } = shop.getSnapshot();
  for (const query of ['', 'tubo 1', '399']) {
    for (const limit of [1, 7, 120, 2000]) {
      expect(searchProducts(products, query, { limit })).toEqual(searchProducts(products, query).slice(0, limit));
    }
  }
});
