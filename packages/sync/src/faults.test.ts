import { expect, test } from 'vitest';
import { CEMENT, cart, creditCart, MARIA } from './testing/records';
import { bagsLeft, down, losingReplies, type Network, openTill, silent, working } from './testing/world';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

const buyer = { name: MARIA.name, taxId: MARIA.taxId };

function seeded(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  return (below: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

test.each(SEEDS)('two tabs on a bad network lose and double nothing (seed %i)', async (seed) => {
  const roll = seeded(seed);
  const { world, shop, server, clock } = await openTill();
  shop.kill();
  server.pageSize = 1 + roll(4);
  const slow: Network = async (deliver) => {
    await clock.sleep(roll(2500));
    const reply = deliver();
    await clock.sleep(roll(2500));
    return reply;
  };
  const repeatedLater: Network = async (deliver) => {
    clock.after(roll(20_000), deliver);
    return deliver();
  };
  const networks = [down, losingReplies, slow, slow, slow, repeatedLater, ...Array(12).fill(working)];
  world.network = (deliver, url) => (roll(60) === 0 ? silent : networks[roll(networks.length)])(deliver, url);
  world.storeDelay = async () => (roll(4) === 0 ? clock.sleep(roll(30)) : undefined);

  // Each sale takes a different power of two, so the stock on screen says exactly which sales it counts.
  const started = [];
  const paid = new Set<string>();
  const faults = [];
  const tabs = [];
  const open = async (slot: number) => {
    tabs[slot]?.kill();
    tabs[slot] = undefined;
    const tab = await world.openTab({ openSocket: world.openSocket });
    let counted = 0;
    tab.subscribe(() => {
      const sold = 10 - bagsLeft(tab);
      const { openShift, customers } = tab.getSnapshot();
      const among = started.filter(({ bags }) => sold & bags);
      const owed = among.reduce((sum, { bags, input }) => sum + (input.customerId ? bags * 100 : 0), 0);
      if ((sold & counted) !== counted) faults.push(`stock went from ${counted} to ${sold}`);
      if (openShift.totals.salesCount !== among.length) faults.push(`a sale is counted twice in ${sold}`);
      if (Number(customers.get(MARIA.id).balance) !== owed) faults.push(`the debt is not ${owed}`);
      counted = sold;
    });
    tabs[slot]?.kill();
    tabs[slot] = tab;
  };
  open(0);
  open(1);

  while (started.length < 18) {
    await clock.advance(roll(3) === 0 ? roll(20) : roll(9000));
    const slot = roll(2);
    if (roll(4) === 0) open(slot);
    if (!tabs[slot]) continue;
    const bags = 2 ** started.length;
    const input = roll(3) === 0 ? creditCart(bags) : cart(bags, 'cash', { buyer });
    started.push({ bags, input });
    tabs[slot].sell(input).then(({ outcome }) => (outcome === 'refused' ? faults.push('refused') : paid.add(input.id)));
  }

  world.network = working;
  await clock.advance(120_000);
  for (const { id } of tabs[0].getSnapshot().interrupted) {
    paid.add(id);
    tabs[0].keepInterrupted(id);
  }
  await clock.advance(120_000);

  expect([...faults, ...world.errors]).toEqual([]);
  expect([...paid].filter((id) => !server.documents.has(id))).toEqual([]);
  const sold = started.reduce((sum, { bags, input }) => sum + (server.documents.has(input.id) ? bags : 0), 0);
  expect(server.stock(CEMENT.id)).toBe((10 - sold) * 100);
  for (const tab of tabs) expect(bagsLeft(tab)).toBe(10 - sold);
  expect([...world.store.records.keys()].filter((key) => key.startsWith('queue/'))).toEqual([]);
});
