import { lockBusiness } from '../apps/server/src/db/business-lock';
import { createTestShop, startTestServer } from '../apps/server/src/testing';
import { workTheDay } from './cashier';
import { createDevice, DIED } from './device';
import { loseTheServer } from './restore';
import { befall, enrol } from './signing';
import { checkTheBooks, FIRST_RANGE_END, OPENING_STOCK, pesos, SECOND_RANGE_START } from './tally';
import { createDice, createTimeline } from './world';

const [SECOND, MINUTE, HOUR] = [1000, 60_000, 3_600_000];
const FIRST_DAY = Date.parse('2027-01-15T14:00:00Z');
export const restoresOn = (seed) => seed % 3 === 0;
const TAXES = ['18', '18', '16', 'exempt'];

/** Each mishap happens at most a few times a day, at a moment of the seed's choosing. */
function scheduleMishaps(day, devices) {
  const { dice, timeline, server, count } = day;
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
  const deliver = () => server.running.outbox.flush().then(() => timeline.after(20 * SECOND, deliver));
  timeline.after(0, deliver);
}

/** The first range runs out before this, and the day does not end without it. */
async function enterSecondRange(day) {
  const { dice, timeline, shop } = day;
  await timeline.sleep(30 * SECOND + dice.below(2 * MINUTE));
  await day.act(() => {
    day.secondRange = { id: dice.id(), next: SECOND_RANGE_START, end: 1000 };
    return shop.addRange(day.secondRange);
  });
}

/** Ends the faults, and waits until nothing is on its way. */
async function calmDown(day, devices, inFlight) {
  day.isStormy = false;
  await day.timeline.sleep(SECOND);
  while (inFlight() > 0) await day.timeline.sleep(5 * SECOND);
  // After a restore, a lost device has the only copy of sales that DGII holds.
  for (const device of devices) device.isGone = device.isLost && !day.beforeRestore && day.dice.chance(0.5);
  const present = devices.filter(({ isGone }) => !isGone);
  for (const device of present) device.line.mend();
  for (const device of [...present, ...present, ...present]) {
    for (;;) {
      const pulled = await device.unlessKilled(device.shop.pull());
      if (pulled === DIED) await device.start();
      else if (device.shop.getSnapshot().status.access !== 'ok') await device.signInAgain();
      else if (pulled && device.shop.getSnapshot().status.unsentCount === 0) break;
    }
  }
  for (const device of devices) device.kill();
}

/** One real server and simulator, on which any number of seeds each live one day of a new business. */
export async function openTown(engine) {
  let timeline = createTimeline(FIRST_DAY);
  const server = await startTestServer({ engine, manualOutbox: true, clock: () => new Date(timeline.now()) });

  /** In leaps, since an e-CF signed by a fast clock waits days for its time. */
  async function deliverTheRest(businessId) {
    server.simulator.setFaults({});
    const owed = `select min(due_at) as due from (
      select business_id, due_at from outbox union all select business_id, due_at from voidings) as work
      where business_id = $1`;
    for (let leaps = 0; leaps < 200; leaps++) {
      const [{ due }] = await server.sql(owed, [businessId]);
      if (!due) return;
      timeline = createTimeline(Math.max(timeline.now(), due.getTime()) + SECOND);
      await server.running.outbox.flush();
    }
    throw new Error('Something never reached DGII');
  }

  async function liveDay(seed, { breaksIdempotency = false, restores = restoresOn(seed) } = {}) {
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
      book: { sales: new Map(), lostSales: new Map(), cashIn: new Map(), closedShifts: new Set() },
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
      const signers = devices.slice(0, dice.pick([0, 1, 1, 2, 2]));
      for (const [index, device] of signers.entries()) await enrol(day, device, registerIds[index]);
      for (const device of devices) await device.start().then(() => device.shop.pull());
      day.isStormy = true;
      scheduleMishaps(day, devices);
      const ranged = enterSecondRange(day);
      const shifts = devices.map((device, index) => workTheDay(day, device, registerIds[index]));
      await Promise.all([
        ranged,
        ...shifts,
        ...signers.map((device) => befall(day, device)),
        restores && loseTheServer(day),
      ]);
      await calmDown(day, devices, () => travelling);
    }
    await timeline.run(openToClose(), 3 * HOUR);
    await deliverTheRest(shop.id);
    await checkTheBooks(day, devices);
    return counts;
  }

  return { liveDay, close: server.close };
}
