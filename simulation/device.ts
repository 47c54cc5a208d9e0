import { createApi, openShop } from '@pos/sync';
import { MemoryStore } from '@pos/sync/testing';
import { memoryVault } from '../apps/server/src/testing/signing';
import { createLine } from './network';

export const DIED = Symbol('the app was killed');
const never = () => new Promise(() => {});

/** A phone with the real queue and cache. Only its store outlives a restart. */
export async function createDevice(day, person) {
  const { dice, timeline } = day;
  const [id, store, line] = [dice.id(), new MemoryStore(), createLine(day)];
  const vault = memoryVault();
  let { token } = await person.onPhone(id);
  let kill = () => {};
  let death = never();
  const clockWhile = (isAlive) => ({
    now: () => timeline.now() + device.skewMs,
    // The timeline must not wait for what a timer starts, since that needs time to pass.
    after: (delayMs, run) => timeline.after(delayMs, () => void (isAlive() && run())),
  });

  const device = {
    ...{ id, store, line, person },
    signs: false,
    isLost: false,
    skewMs: 0,
    shop: undefined,
    async start() {
      kill();
      let alive = true;
      death = new Promise((resolve) => {
        kill = () => {
          alive = false;
          resolve(DIED);
        };
      });
      const whileAlive = async (work) => {
        const result = alive ? await work() : undefined;
        return alive ? result : never();
      };
      const onDisk = (work) => timeline.sleep(dice.below(20)).then(() => whileAlive(work));
      const clock = clockWhile(() => alive);
      const fetch = (url, request) => whileAlive(() => line.fetch(url, request));
      device.shop = await device.unlessKilled(
        openShop({
          ...{
            businessId: day.shop.id,
            user: { id: person.userId, name: person.name },
            clock,
            newId: dice.id,
            random: dice.next,
            vault,
          },
          api: createApi({ baseUrl: day.server.url, fetch, clock, token: () => token }),
          store: {
            read: (prefixes) => onDisk(() => store.read(prefixes)),
            write: (changes, expected) => onDisk(() => store.write(changes, expected)),
          },
          onError: (error) => day.errors.push(error),
        }),
      );
      if (device.shop === DIED) await device.start();
    },
    /** The administrator, signed in at this device in a tab of their own. */
    async withAdministrator(work) {
      const { admin, id: businessId } = day.shop;
      const session = await day.act(() => admin.onPhone(id));
      const clock = clockWhile(() => true);
      const shop = await openShop({
        ...{ businessId, user: { id: admin.userId, name: admin.name }, clock, newId: dice.id, random: dice.next },
        ...{ store, vault, onError: (error) => day.errors.push(error) },
        api: createApi({ baseUrl: day.server.url, fetch: line.fetch, clock, token: () => session.token }),
      });
      return work(shop).finally(() => shop.stop());
    },
    kill: () => kill(),
    /** The work's result, or DIED if the power goes first. */
    unlessKilled: (work) => Promise.race([death, work]),
    async signInAgain() {
      ({ token } = await day.act(() => person.onPhone(id)));
      await device.start();
    },
  };
  return device;
}
