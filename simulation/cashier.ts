import { Unreachable } from '@pos/sync';
import { PIN } from '../apps/server/src/testing';
import { DIED } from './device';
import { pesos, totalOf } from './tally';

const SECOND = 1000;
const SALES_PER_SHIFT = 4;
const SHIFTS = 2;

/** A person at a register, who notes in `day.book` what customers paid. They know only what their screen shows. */
export async function workTheDay(day, device, registerId) {
  const { dice, timeline, book, count } = day;
  const seen = () => device.shop.getSnapshot();
  const known = [...day.customerIds];

  /** One try at the screen. Anything but a completed command is followed by what a cashier would do about it. */
  async function attempt(command) {
    if (day.isStormy && dice.chance(0.08))
      timeline.after(dice.below(600), () => count('device restarts') && device.kill());
    const result = await device.unlessKilled(command(device.shop));
    if (result === DIED) await device.start();
    else if (result.outcome === 'refused') {
      count('refusals');
      if (result.problem.code === 'unauthenticated') await device.signInAgain();
      await timeline.sleep(5 * SECOND);
      if ((await device.unlessKilled(device.shop.pull())) === DIED) await device.start();
    }
    return result;
  }
  const isCompleted = (result) => result !== DIED && result.outcome !== 'refused';

  async function shiftId() {
    while (!seen().openShift)
      await attempt((shop) => shop.openShift({ id: dice.id(), registerId, openingCash: '1000', pin: PIN }));
    return seen().openShift.id;
  }

  /** After a restart: the sale as the till now shows it, or undefined if it must be charged again. */
  async function settleInterrupted(id) {
    await timeline.sleep(7 * SECOND);
    const settling = async ({ shop } = device) => {
      await shop.pull();
      if (shop.getSnapshot().interrupted.some((sale) => sale.id === id)) {
        count('interrupted sales');
        const verdict =
          dice.chance(0.5) &&
          (await shop
            .discardInterrupted(id)
            .catch((error) => (error instanceof Unreachable || error.problem ? null : Promise.reject(error))));
        if (verdict !== 'discarded') await shop.keepInterrupted(id);
      }
      return shop.localDocument(id);
    };
    const document = await device.unlessKilled(settling());
    return document === DIED ? device.start().then(() => settleInterrupted(id)) : document;
  }

  function paymentsFor(total, mayUseCredit) {
    const part = 1 + dice.below(total - 1);
    const method = dice.pick(['card', 'transfer', 'cash', ...(mayUseCredit ? ['credit', 'credit', 'credit'] : [])]);
    return method === 'cash'
      ? [['cash', total + dice.below(5000)]]
      : [
          [method, part],
          ['cash', total - part + dice.below(5000)],
        ];
  }

  async function sell() {
    const id = dice.id();
    const customerId = dice.chance(0.5) ? dice.pick(known) : null;
    const ecfType = day.customerIds.includes(customerId) && dice.chance(0.5) ? 'E31' : 'E32';
    const wanted = Array.from({ length: 1 + dice.below(3) }, () => ({
      productId: dice.pick(day.productIds),
      qty: 1 + dice.below(3),
    }));
    const attempts = [];
    for (let mayUseCredit = day.customerIds.includes(customerId); ; mayUseCredit = false) {
      const shift = await shiftId();
      const lines = wanted.map((line) => ({ ...line, ...seen().products.get(line.productId) }));
      const charge = {
        shiftId: shift,
        customerId,
        lines,
        total: totalOf(lines),
        payments: paymentsFor(totalOf(lines), mayUseCredit),
      };
      attempts.push(charge);
      const result = await attempt((shop) =>
        shop.sell({
          ...{ id, ecfType, customerId, shiftId: shift },
          lines: lines.map(({ productId, qty, price }) => ({ productId, qty: String(qty), unitPrice: price })),
          payments: charge.payments.map(([method, cents]) => ({ method, amount: pesos(cents) })),
        }),
      );
      const receipt = result === DIED ? await settleInterrupted(id) : result.document;
      if (!receipt) continue;
      if (receipt.number === null) count('sales completed offline');
      if (device.signs && !receipt.encf && receipt.number === null) count('slips from a signing register');
      count('sales');
      return book.sales.set(id, { attempts, receipt });
    }
  }

  async function addCustomer() {
    const id = dice.id();
    while (!isCompleted(await attempt((shop) => shop.addCustomer({ id, name: `Cliente ${id.slice(0, 4)}` }))));
    known.push(id);
  }

  async function addCash() {
    const [id, shift, cents] = [dice.id(), await shiftId(), 100 + dice.below(50_000)];
    const event = { id, shiftId: shift, kind: 'cashIn', amount: pesos(cents), description: 'Menudo' };
    const result = await attempt((shop) => shop.recordShiftEvent(event));
    book.cashIn.set(id, { shiftId: shift, cents, isCertain: isCompleted(result) });
  }

  for (let shift = 0; shift < SHIFTS; shift++) {
    for (let sale = 0; sale < SALES_PER_SHIFT; sale++) {
      await timeline.sleep(dice.below(25 * SECOND));
      if (device.isLost) return device.kill();
      if (dice.chance(0.12)) await addCustomer();
      if (dice.chance(0.1)) await addCash();
      await sell();
    }
    const id = await shiftId();
    const counted = { cash: '1000', card: '0', transfer: '0' };
    while (seen().shifts.get(id)?.status === 'open') await attempt((shop) => shop.closeShift({ id, counted }));
    book.closedShifts.add(id);
  }
}
