import { expectedInShift } from '@pos/core';
import { expect, test } from 'vitest';
import { StoreFailed, Unreachable } from './index';
import { settle } from './testing/fake-clock';
import { ANA, CEMENT, cart, creditCart, MARIA, newId } from './testing/records';
import { bagsLeft, down, losingReplies, onPush, opening, openTill, silent, World, working } from './testing/world';

test('a sale online comes back numbered, and lowers the stock once', async () => {
  const { shop, server } = await openTill();
  const sale = cart(2);
  expect(await shop.sell(sale)).toMatchObject({ outcome: 'done', document: { number: 1, total: '200.00' } });
  expect(bagsLeft(shop)).toBe(8);
  await shop.pull();
  expect(bagsLeft(shop)).toBe(8);
  expect(server.pushes.at(-1)[0].completedOfflineAt).toBeUndefined();
  expect(await shop.sell(sale)).toMatchObject({ outcome: 'done', document: { number: 1 } });
});

test('a double tap, or two tabs, charge a cart once', async () => {
  const { world, shop, server } = await openTill();
  const other = await world.openTab();
  const sale = cart(2);
  const outcomes = await Promise.all([shop.sell(sale), shop.sell(sale), other.sell(sale)]);
  expect(outcomes).toMatchObject(Array(3).fill({ outcome: 'done', document: { number: 1 } }));
  expect(server.stock(CEMENT.id)).toBe(800);
});

test('a refusal leaves nothing behind, and the cart can be charged again', async () => {
  const { shop, server } = await openTill();
  server.save('products', { ...CEMENT, price: '90.00' });
  const sale = cart();
  expect(await shop.sell(sale)).toMatchObject({ outcome: 'refused', problem: { code: 'price_changed' } });
  expect(await shop.localDocument(sale.id)).toBeUndefined();
  await shop.pull();
  expect(await shop.sell(sale)).toMatchObject({ outcome: 'done', document: { total: '90.00' } });
});

test('bad input and a missing shift are refused on the device', async () => {
  const world = new World();
  const shop = await world.openTab();
  expect(await shop.sell(cart(0))).toMatchObject({ problem: { code: 'invalid_input' } });
  expect(await shop.sell(cart())).toMatchObject({ problem: { code: 'shift_required' } });
  expect(world.server.pushes).toEqual([]);
});

test('after 3 s the sale is completed, and a late refusal is ignored', async () => {
  const { world, shop, server, clock } = await openTill();
  server.save('products', { ...CEMENT, price: '90.00' });
  world.network = onPush(async (deliver) => {
    const reply = deliver();
    await clock.sleep(4000);
    return reply;
  });
  const sale = cart();
  let outcome = null;
  shop.sell(sale).then((decided) => {
    outcome = decided;
  });
  await clock.advance(2999);
  expect(outcome).toBeNull();
  await clock.advance(1);
  expect(outcome).toMatchObject({ outcome: 'completed_offline', document: { number: null } });
  await clock.advance(10_000);
  expect(await shop.localDocument(sale.id)).toMatchObject({ number: 1, total: '100.00' });
});

test('once the server is known to be away, the cashier does not wait for it', async () => {
  const { world, shop, clock } = await openTill();
  world.network = silent;
  shop.sell(cart());
  await clock.advance(3000);
  expect(await shop.sell(cart())).toMatchObject({ outcome: 'completed_offline' });
  expect(shop.getSnapshot().status).toMatchObject({ online: false, unsentSalesCount: 2 });
});

test('a shift opened, sold in and closed offline expects 1,200, and the PIN is never stored', async () => {
  const world = new World();
  const shop = await world.openTab();
  world.network = down;
  const shift = opening('918273');
  await shop.openShift(shift);
  await shop.sell(cart());
  await shop.sell(cart());
  const closed = await shop.closeShift({ id: shift.id, counted: { cash: '1190', card: '0', transfer: '0' } });
  expect(closed).toMatchObject({ outcome: 'completed_offline', shift: { status: 'closed', difference: '-10.00' } });
  expect(shop.getSnapshot().openShift).toBeUndefined();
  expect([...world.store.records.values()].join()).not.toContain('918273');
  world.network = working;
  await shop.pull();
  expect(expectedInShift(world.server.row('shifts', shift.id)).cash).toBe(120_000);
  expect(shop.getSnapshot().shifts.get(shift.id)).toMatchObject({ status: 'closed', totals: { salesCount: 2 } });
});

test('a wrong PIN opens no shift, online or offline', async () => {
  const world = new World();
  const shop = await world.openTab({ checkPinOffline: async () => ({ code: 'wrong_pin', triesLeft: 1 }) });
  expect(await shop.openShift(opening('0000'))).toMatchObject({ problem: { triesLeft: 4 } });
  world.network = down;
  expect(await shop.openShift(opening('0000'))).toMatchObject({ problem: { triesLeft: 1 } });
  expect(shop.getSnapshot()).toMatchObject({ openShift: undefined, status: { unsentCount: 0 } });
});

test('offline credit sales count against the limit', async () => {
  const { world, shop, server } = await openTill();
  server.save('customers', { ...MARIA, creditLimit: '250.00' });
  await shop.pull();
  world.network = down;
  await shop.sell(creditCart(2));
  expect(shop.assess(creditCart()).objections).toEqual([{ code: 'credit_limit_exceeded', available: '50.00' }]);
  expect(await shop.sell(creditCart())).toMatchObject({ outcome: 'refused' });
});

test('credit in favour is spent offline only once, and leaves the drawer alone', async () => {
  const { world, shop, server } = await openTill();
  server.save('customers', { ...MARIA, balance: '-250.00' });
  await shop.pull();
  world.network = down;
  const spending = (qty) => cart(qty, 'storeCredit', { customerId: MARIA.id });
  expect((await shop.sell(spending(2))).document.balance).toBe('0.00');
  expect(shop.getSnapshot().openShift.totals).toMatchObject({ cash: '0.00', credit: '0.00', storeCredit: '200.00' });
  expect(await shop.sell(spending(1))).toMatchObject({ problem: { code: 'not_enough_credit', available: '50.00' } });
});

test('killed as the receipt appears, the app restarts with no network and has everything', async () => {
  const { world, shop } = await openTill();
  world.network = down;
  const customer = { id: newId(), name: 'Pedro' };
  await shop.addCustomer(customer);
  const { document } = await shop.sell(cart(2, 'cash', { customerId: customer.id }));
  shop.kill();
  const restarted = await world.openTab();
  expect(restarted.unsentSales()).toEqual([document]);
  expect(restarted.getSnapshot()).toMatchObject({ status: { ready: true }, openShift: { totals: { cash: '200.00' } } });
  expect(restarted.getSnapshot().customers.get(customer.id)).toMatchObject({ name: 'Pedro', creditLimit: '0.00' });
  expect(bagsLeft(restarted)).toBe(8);
});

test('a full disk is an error, and nothing is sent or shown as sold', async () => {
  const { world, shop, server } = await openTill();
  world.store.full = true;
  await expect(shop.sell(cart())).rejects.toBeInstanceOf(StoreFailed);
  expect([server.documents.size, bagsLeft(shop), shop.getSnapshot().status.storeFailed]).toEqual([0, 10, true]);
  world.store.full = false;
  expect(await shop.sell(cart())).toMatchObject({ outcome: 'done' });
});

async function landedUnseen() {
  const till = await openTill();
  const sale = cart(1);
  let landLate: () => Response;
  till.server.forbidden.add(sale.id);
  till.world.network = onPush(async (deliver) => {
    landLate = deliver;
    return deliver();
  });
  expect(await till.shop.sell(sale)).toMatchObject({ outcome: 'refused' });
  till.server.forbidden.clear();
  landLate();
  till.world.network = working;
  return { ...till, changedCart: { ...cart(3), id: sale.id } };
}

test('a changed cart whose first push landed late shows the sale that landed', async () => {
  const { shop, server, changedCart } = await landedUnseen();
  expect(await shop.sell(changedCart)).toMatchObject({ outcome: 'done', document: { total: '100.00' } });
  await shop.pull();
  expect([server.documents.size, bagsLeft(shop), shop.getSnapshot().troubled]).toEqual([1, 9, []]);
});

test('a sale completed offline whose id landed with other content stays in view until dismissed', async () => {
  const { world, shop, server, clock, changedCart } = await landedUnseen();
  world.network = down;
  await shop.sell(changedCart);
  world.network = working;
  await shop.pull();
  const pushCount = server.pushes.length;
  await clock.advance(120_000);
  expect(server.pushes).toHaveLength(pushCount);
  expect(shop.getSnapshot().troubled).toMatchObject([
    { kind: 'conflict', document: { total: '300.00' }, landed: { total: '100.00' } },
  ]);
  await shop.dismissTroubled(changedCart.id);
  expect(shop.getSnapshot().troubled).toEqual([]);
});

async function crashWhileCharging(network) {
  const { world, shop, clock } = await openTill();
  const sale = cart(2);
  world.network = onPush((deliver, url) => {
    shop.kill();
    return network(deliver, url).catch(() => silent(deliver, url));
  });
  shop.sell(sale);
  await settle();
  world.network = down;
  const restarted = await world.openTab();
  await clock.advance(10_000);
  expect(restarted.getSnapshot().interrupted).toMatchObject([{ id: sale.id, landed: false }]);
  return { world, shop: restarted, id: sale.id };
}

test('a sale cut short by a crash is shown, and sent only if the cashier keeps it', async () => {
  const { world, shop, id } = await crashWhileCharging(down);
  world.network = working;
  await shop.pull();
  expect(world.server.documents.size).toBe(0);
  await shop.keepInterrupted(id);
  await shop.pull();
  expect([world.server.documents.size, bagsLeft(shop), shop.getSnapshot().interrupted]).toEqual([1, 8, []]);
});

test('an interrupted sale is discarded only on the word of the server', async () => {
  const { world, shop, id } = await crashWhileCharging(down);
  await expect(shop.discardInterrupted(id)).rejects.toBeInstanceOf(Unreachable);
  world.network = working;
  expect(await shop.discardInterrupted(id)).toBe('discarded');
  expect(shop.getSnapshot().interrupted).toEqual([]);
});

test.each([
  ['online', working],
  ['offline', down],
])('another cart with the id of an interrupted sale does not replace it, %s', async (_, network) => {
  const { world, shop, id } = await crashWhileCharging(down);
  world.network = network;
  await shop.pull();
  expect(await shop.sell({ ...cart(5), id })).toMatchObject({ outcome: 'refused' });
  expect(shop.getSnapshot().interrupted).toMatchObject([{ id, document: { total: '200.00' } }]);
  expect(world.server.documents.size).toBe(0);
});

test('a sale being charged in one tab is listed in another, which cannot replace it', async () => {
  const { world, shop, clock } = await openTill();
  const other = await world.openTab();
  world.network = onPush(silent);
  const sale = cart(2);
  shop.sell(sale);
  await settle();
  expect(await other.sell({ ...cart(5), id: sale.id })).toMatchObject({ outcome: 'refused' });
  expect(other.getSnapshot().deciding).toEqual([sale.id]);
  await clock.advance(3000);
  expect([shop.getSnapshot().deciding, shop.unsentSales()]).toMatchObject([[], [{ total: '200.00' }]]);
});

test("someone else at the device settles the sales that a cashier's crash left undecided", async () => {
  const { world, shop, server, clock } = await openTill();
  const [paid, unpaid] = [cart(2), cart(1)];
  world.network = onPush(silent);
  shop.sell(paid);
  shop.sell(unpaid);
  await settle();
  shop.kill();
  world.network = working;
  const user = { id: newId(), name: 'Luis' };
  server.signedIn = user.id;
  const admin = await world.openTab({ user });
  expect(await admin.interruptedOfOthers()).toEqual([]);
  await clock.advance(5000);
  expect(await admin.interruptedOfOthers()).toMatchObject([paid, unpaid].map(({ id }) => ({ id, authorId: ANA.id })));
  expect(await admin.discardInterrupted(unpaid.id, ANA.id)).toBe('discarded');
  await admin.keepInterrupted(paid.id, ANA.id);
  expect([[...server.documents.keys()], await admin.interruptedOfOthers()]).toEqual([[paid.id], []]);
});

test('an interrupted sale that did land is shown as such, and counted once', async () => {
  const { world, shop, id } = await crashWhileCharging(losingReplies);
  world.network = working;
  expect(await shop.discardInterrupted(id)).toBe('landed');
  await shop.pull();
  expect(shop.getSnapshot().interrupted).toMatchObject([{ landed: true, document: { number: 1 } }]);
  await shop.keepInterrupted(id);
  expect(bagsLeft(shop)).toBe(8);
});

test("an offline sale bears the server's time though the device's clock is a day ahead", async () => {
  const { world, shop, clock } = await openTill();
  world.skewMs = 86_400_000;
  await shop.pull();
  shop.kill();
  world.network = down;
  const restarted = await world.openTab();
  const { document } = await restarted.sell(cart());
  expect(Date.parse(document.issuedAt)).toBe(clock.now());
  expect(restarted.getSnapshot().status.clockOffsetMs).toBe(-86_400_000);
});
