import { lockBusiness } from '../apps/server/src/db/business-lock';
import { createTestShop, startTestServer } from '../apps/server/src/testing';
import { workTheDay } from './cashier';
import { createDevice, DIED } from './device';
import { loseTheServer } from './restore';
import { checkTheBooks, FIRST_RANGE_END, OPENING_STOCK, pesos, SECOND_RANGE_START } from './tally';
import { createDice, createTimeline } from './world';

const [SECOND, MINUTE, HOUR] = [1000, 60_000, 3_600_000];
const FIRST_DAY = Date.parse('2027-01-15T14:00:00Z');
const SEEDS_PER_RESTORE = 3;
const TAXES = ['18', '18', '16', 'exempt'];

/** Each mishap happens at most a few times a day, at a moment of the seed's choosing. */
function scheduleMishaps(day, devices) {
  const { dice, timeline, shop, server, count } = day;
  const sometime = (name, times, happen) => {
    for (let index = dice.below(times + 1); index > 0; index--)
      timeline.after(dice.below(4 * MINUTE), () => day.isStormy && count(name) && happen());
  };
  sometime('network cuts', 5, () => dice.pick(devices).line.cut(dice.below(2 * MINUTE)));
  sometime('server restarts', 1, day.restartServer);
  sometime('expired sessions', 2, () =>
    server.sql('delete from sessions where user_id = $1', [dice.pick(devices).person.userId]),
  );
  sometime('wrong clocks', 2, () => {
    dice.pick(devices).skewMs = (dice.below(97) - 48) * HOUR;
  });
  sometime('price changes', 3, () => day.saveProduct(dice.below(TAXES.length)));
  sometime('DGII outages', 2, () => {
    server.simulator.setFaults(
      dice.pick([{ down: 'drop' }, { down: '503' }, { loseReply: true, services: ['reception', 'summary'] }]),
    );
    timeline.after(dice.below(90 * SECOND), () => server.simulator.setFaults({}));
  });
  timeline.after(30 * SECOND + dice.below(2 * MINUTE), () => {
    day.secondRange = { id: dice.id(), next: SECOND_RANGE_START, end: 1000 };
    return shop.addRange(day.secondRange);
  });
  const deliver = () => server.running.outbox.flush().then(() => timeline.after(20 * SECOND, deliver));
  timeline.after(0, deliver);
}

/** Ends the faults, and waits until nothing is on its way. */
async function calmDown(day, devices, inFlight) {
  day.isStormy = false;
  await day.timeline.sleep(SECOND);
  while (inFlight() > 0) await day.timeline.sleep(5 * SECOND);
  for (const device of [...devices, ...devices]) {
    for (;;) {
      const pulled = await device.unlessKilled(device.shop.pull());
      if (pulled === DIED) await device.start();
      else if (device.shop.getSnapshot().status.access !== 'ok') await device.signInAgain();
      else if (pulled && device.shop.getSnapshot().status.unsentCount === 0) break;
    }
  }
  for (const device of devices) device.kill();
  const owedToDgii = () => day.act(() => day.server.sql('select from outbox where business_id = $1', [day.shop.id]));
  while ((await owedToDgii()).length > 0) await day.timeline.sleep(20 * SECOND);
}

/** One real server and simulator, on which any number of seeds each live one day of a new business. */
export async function openTown(engine) {
  let timeline = createTimeline(FIRST_DAY);
  const server = await startTestServer({ engine, manualOutbox: true, clock: () => new Date(timeline.now()) });

  async function liveDay(seed, { breaksIdempotency = false, restores = seed % SEEDS_PER_RESTORE === 0 } = {}) {
    timeline = createTimeline(timeline.now() + HOUR);
    server.simulator.setFaults({});
    const [dice, counts] = [createDice(seed), {}];
    const shop = await (await createTestShop(server)).authorize([{ ecfType: 'E31' }, { end: FIRST_RANGE_END }]);
    const productIds = TAXES.map(dice.id);
    let travelling = 0;
    const day = {
      ...{
        dice,
        timeline,
        server,
        shop,
        productIds,
        breaksIdempotency,
        isStormy: false,
        errors: [],
        customerIds: [dice.id(), dice.id()],
      },
      book: { sales: new Map(), cashIn: new Map(), closedShifts: new Set() },
      count(name) {
        counts[name] = (counts[name] ?? 0) + 1;
        return true;
      },
      inFlight(delayMs, arrive) {
        travelling++;
        timeline.after(delayMs, () => arrive().finally(() => travelling--));
      },
      /** Real I/O from a person's own turn, as an event, so that nothing else runs meanwhile. */
      act: (work) => new Promise((resolve, reject) => timeline.after(0, () => work().then(resolve, reject))),
      restartServer: () => server.stop().then(server.start),
      saveProduct: (index, changes = {}) =>
        shop.addProduct({
          id: productIds[index],
          name: `Producto ${index}`,
          tax: TAXES[index],
          price: pesos(100 + dice.below(90_000)),
          tracksStock: true,
          ...changes,
        }),
    };
    for (const index of TAXES.keys()) await day.saveProduct(index, { stock: OPENING_STOCK });
    await shop.addCustomer({ id: day.customerIds[0], taxId: '101000007' });
    await shop.addCustomer({ id: day.customerIds[1], taxId: '199999071', creditLimit: '1500' });

    const registerIds = [shop.register.id, dice.id(), dice.id()];
    await server.running.services.db.transaction(async (tx) => {
      await lockBusiness(tx, shop.id);
      const added = registerIds
        .slice(1)
        .map((id) => ({ id, name: `Caja ${id}`, warehouse_id: shop.register.warehouseId }));
      await tx.insertInto('registers').values(added).execute();
    });
    const devices = [];
    for (const person of [shop.cashier, await shop.addMember('cashier'), await shop.addMember('cashier')]) {
      await shop.setPin(person);
      devices.push(await createDevice(day, person));
    }

    async function openToClose() {
      for (const device of devices) await device.start().then(() => device.shop.pull());
      day.isStormy = true;
      scheduleMishaps(day, devices);
      const shifts = devices.map((device, index) => workTheDay(day, device, registerIds[index]));
      await Promise.all([...shifts, restores && loseTheServer(day)]);
      await calmDown(day, devices, () => travelling);
    }
    await timeline.run(openToClose(), 3 * HOUR);
    await checkTheBooks(day, devices);
    return counts;
  }

  return { liveDay, close: server.close };
}
