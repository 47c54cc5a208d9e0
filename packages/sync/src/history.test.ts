import { expect, test } from 'vitest';
import { cart, newId } from './testing/records';
import { down, openTill } from './testing/world';

test('acknowledged sales are listed after a restart with no network', async () => {
  const { world, shop } = await openTill();
  await shop.sell(cart());
  await shop.pull();
  await shop.sell(cart());
  world.network = down;
  await shop.sell(cart());
  shop.kill();
  const restarted = await world.openTab();
  expect((await restarted.acknowledgedSales()).map(({ number }) => number)).toEqual([2, 1]);
  expect(restarted.unsentSales()).toHaveLength(1);
});

test("a sale's original is claimed once across tabs and restarts, unless it is given back", async () => {
  const { world, shop } = await openTill();
  const other = await world.openTab();
  const { id } = (await shop.sell(cart())).document;
  await shop.pull();
  expect((await Promise.all([shop.claim(id, 'original'), other.claim(id, 'original')])).sort()).toEqual([false, true]);
  const restarted = await world.openTab();
  expect([await restarted.claim(id, 'original'), await restarted.claim(id, 'drawer')]).toEqual([false, true]);
  await restarted.release(id, 'original');
  expect([await shop.claim(id, 'original'), await shop.claim(newId(), 'original')]).toEqual([true, false]);
});
