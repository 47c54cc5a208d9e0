import { MAX_BODY_BYTES } from '@pos/core';
import { expect, test } from 'vitest';
import { toBatches } from './batches';
import { unsentOnDevice } from './index';
import { backoffMs } from './scheduler';
import { ANA, BUSINESS, cart, MARIA, newId } from './testing/records';
import { bagsLeft, down, losingReplies, onPush, opening, openTill, World, working } from './testing/world';

async function withUnsent(count: number) {
  const till = await openTill();
  till.world.network = down;
  const sales = Array.from({ length: count }, () => cart());
  for (const sale of sales) await till.shop.sell(sale);
  await till.shop.pull();
  till.world.network = working;
  const ids = sales.map(({ id }) => id);
  const key = (id) => `queue/${BUSINESS.id}/${ANA.id}/${id}`;
  const rewrite = (id, fields) =>
    till.world.store.records.set(
      key(id),
      JSON.stringify({ ...JSON.parse(till.world.store.records.get(key(id))), ...fields }),
    );
  return { ...till, ids, rewrite };
}

test('a long queue goes out by itself, in order, and resumes after a second cut', async () => {
  const { world, shop, server, clock, ids } = await withUnsent(130);
  world.network = onPush((deliver, url) => (server.documents.size < 100 ? working : down)(deliver, url));
  await clock.advance(30_000);
  expect(shop.getSnapshot().status.unsentSalesCount).toBe(30);
  world.network = working;
  await clock.advance(30_000);
  expect([...server.documents.keys()]).toEqual(ids);
  expect(shop.getSnapshot().status).toMatchObject({ online: true, unsentCount: 0 });
});

test('a sale whose reply was lost is not counted twice by a pull', async () => {
  const { world, shop } = await openTill();
  const seen = new Set();
  shop.subscribe(() => seen.add(bagsLeft(shop)));
  world.network = onPush(losingReplies);
  await shop.sell(cart(2));
  await shop.pull();
  world.network = working;
  await shop.pull();
  expect([...seen]).toEqual([10, 8]);
});

test('commands that fail or are refused hold up nothing, and go through when they can', async () => {
  const { shop, server, clock, ids } = await withUnsent(3);
  server.failing.add(ids[0]);
  server.forbidden.add(ids[1]);
  expect(await shop.pull()).toBe(true);
  expect(await shop.sell(cart())).toMatchObject({ outcome: 'done' });
  expect([server.documents.size, bagsLeft(shop)]).toEqual([2, 6]);
  expect(shop.getSnapshot().troubled).toMatchObject([{ id: ids[1], kind: 'refused', problem: { code: 'forbidden' } }]);
  server.failing.clear();
  server.forbidden.clear();
  await clock.advance(30_000);
  expect([server.documents.size, bagsLeft(shop), shop.getSnapshot().troubled]).toEqual([4, 6, []]);
});

test('a command that spoils the whole request is singled out and kept', async () => {
  const { shop, server, ids, rewrite } = await withUnsent(4);
  rewrite(ids[1], { completedOfflineAt: 'yesterday' });
  await shop.pull();
  expect([...server.documents.keys()]).toEqual([ids[0], ids[2], ids[3]]);
  expect(shop.getSnapshot()).toMatchObject({ status: { unsentCount: 1 }, troubled: [{ id: ids[1] }] });
});

test('the till sells while the server keeps failing on the opening of its shift', async () => {
  const world = new World();
  const shop = await world.openTab();
  const shift = opening();
  world.server.failing.add(shift.id);
  await shop.openShift(shift);
  expect(await shop.sell(cart())).toMatchObject({ outcome: 'completed_offline' });
});

test('a duplicate customer is parked, and the sale to them still arrives', async () => {
  const { world, shop, server } = await withUnsent(0);
  world.network = down;
  const twin = { id: newId(), name: 'María P.', taxId: MARIA.taxId };
  await shop.addCustomer(twin);
  await shop.sell(cart(1, 'cash', { customerId: twin.id }));
  world.network = working;
  await shop.pull();
  expect([...server.documents.values()]).toMatchObject([{ buyer: { name: 'María P.' } }]);
  expect(shop.getSnapshot()).toMatchObject({ status: { unsentCount: 0 }, troubled: [{ kind: 'parked' }] });
});

test.each([
  ['the session has expired', { signedIn: null }, 'needs_sign_in'],
  ['someone else is signed in', { signedIn: newId() }, 'needs_sign_in'],
  ['access has ended', { isMember: false }, 'ended'],
])('the queue waits while %s', async (_, change, access) => {
  const { world, shop, server } = await withUnsent(2);
  Object.assign(server, change);
  expect(await shop.pull()).toBe(false);
  expect(shop.getSnapshot().status).toMatchObject({ access, unsentCount: 2 });
  expect(await shop.sell(cart())).toMatchObject({ outcome: 'refused' });
  shop.stop();
  expect(await unsentOnDevice(world.store)).toEqual([
    { businessId: BUSINESS.id, userId: ANA.id, count: 2, authorName: ANA.name },
  ]);
  expect(server.documents.size).toBe(0);
  Object.assign(server, { signedIn: ANA.id, isMember: true });
  await world.openTab();
  expect(server.documents.size).toBe(2);
});

test("another person on the device sees none of the author's cache or queue", async () => {
  const { world } = await withUnsent(1);
  world.network = down;
  const other = await world.openTab({ user: { id: newId(), name: 'Luis' } });
  expect(other.getSnapshot().status).toMatchObject({ ready: false, unsentCount: 0 });
});

test('after an update, a sale with an old receipt is still sent, and an unreadable record is kept', async () => {
  const { world, shop, server, ids, rewrite } = await withUnsent(2);
  shop.kill();
  rewrite(ids[0], { effect: { type: 'sale', document: {} } });
  rewrite(ids[1], { format: 99 });
  const updated = await world.openTab();
  expect([...server.documents.keys()]).toEqual([ids[0]]);
  expect(updated.getSnapshot().status.unreadableCount).toBe(1);
});

test('an acknowledged sale is kept for 30 days, and an unsent one for good', async () => {
  const { world, shop, server, clock, ids } = await withUnsent(2);
  server.failing.add(ids[1]);
  await shop.pull();
  shop.kill();
  const openAfterDays = async (days) => {
    await clock.advance(days * 86_400_000);
    const tab = await world.openTab();
    const documents = await Promise.all(ids.map(tab.localDocument));
    tab.kill();
    return documents.map((document) => document?.number);
  };
  expect(await openAfterDays(30)).toEqual([1, null]);
  expect(await openAfterDays(1)).toEqual([undefined, null]);
});

test('batches stay under the size limit in bytes', () => {
  const envelopes = Array.from({ length: 30 }, () => ({ id: newId(), name: 'x', input: { text: '€'.repeat(50_000) } }));
  const batches = toBatches(envelopes);
  expect(batches.flat()).toEqual(envelopes);
  expect(batches).toHaveLength(3);
  for (const commands of batches) expect(Buffer.byteLength(JSON.stringify({ commands }))).toBeLessThan(MAX_BODY_BYTES);
});

test('retries slow down to 30 s, with jitter', () => {
  expect([0, 1, 2, 2000].map((failures) => backoffMs(failures, () => 1))).toEqual([1000, 2000, 4000, 30_000]);
  expect(backoffMs(2000, () => 0)).toBe(15_000);
});

test('a pull says that the queue is empty only when it is', async () => {
  const { world, shop, server, ids } = await withUnsent(1);
  const claims = [];
  world.network = (deliver, url) => {
    if (url.includes('/sync/changes')) claims.push(url.includes('queue=empty'));
    return working(deliver, url);
  };
  server.failing.add(ids[0]);
  await shop.pull();
  server.failing.clear();
  await shop.pull();
  expect(claims).toEqual([false, true]);
});

test('with five waiting, a connection that drops again after two shows three waiting, and ends with five', async () => {
  const { world, shop, server, clock, ids } = await withUnsent(5);
  for (const id of ids.slice(2)) server.failing.add(id);
  world.network = (deliver, url) => (server.documents.size < 2 ? working : down)(deliver, url);
  await clock.advance(30_000);
  expect([server.documents.size, shop.getSnapshot().status]).toMatchObject([2, { unsentSalesCount: 3, online: false }]);
  server.failing.clear();
  world.network = working;
  await clock.advance(60_000);
  expect([[...server.documents.keys()], shop.getSnapshot().status.unsentSalesCount]).toEqual([ids, 0]);
});
