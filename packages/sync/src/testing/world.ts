import { createApi, type Fetch, type OpenSocket, openShop, type Shop, type ShopOptions, stockOf } from '../index';
import { FakeClock, settle } from './fake-clock';
import { FakeServer } from './fake-server';
import { MemoryStore } from './memory-store';
import { ANA, BUSINESS, CEMENT, newId, REGISTER } from './records';

/** Carries one request. `deliver` hands it to the server, and may be called late, twice or never. */
export type Network = (deliver: () => Response, url: string) => Promise<Response>;

export const working: Network = async (deliver) => deliver();
export const down: Network = async () => {
  throw new TypeError('Network request failed');
};
export const silent: Network = () => new Promise(() => undefined);
export const onPush =
  (network: Network): Network =>
  (deliver, url) =>
    (url.endsWith('/sync/commands') ? network : working)(deliver, url);
export const losingReplies: Network = (deliver, url) => {
  deliver();
  return down(deliver, url);
};

export const bagsLeft = (shop: Shop) => stockOf(shop.getSnapshot(), CEMENT.id) / 100;
export const opening = (pin = '1234') => ({ id: newId(), registerId: REGISTER.id, openingCash: '1000', pin });

/** A server and one device, on which tabs can be opened and killed. */
export class World {
  readonly clock = new FakeClock();
  readonly server = new FakeServer(this.clock);
  readonly store = new MemoryStore();
  readonly errors: unknown[] = [];
  network = working;
  /** How far the device's clock is ahead. */
  skewMs = 0;
  storeDelay: () => Promise<void> = async () => undefined;
  readonly sockets = new Set<Parameters<OpenSocket>[1]>();

  async openTab(options: Partial<ShopOptions> = {}) {
    let alive = true;
    const whileAlive = async <T>(work: () => Promise<T>): Promise<T> => {
      const hang = () => new Promise<never>(() => undefined);
      if (!alive) return hang();
      const result = await work();
      return alive ? result : hang();
    };
    const onDisk = async <T>(work: () => Promise<T>) => {
      await this.storeDelay();
      return whileAlive(work);
    };
    const clock = {
      now: () => this.clock.now() + this.skewMs,
      after: (delayMs, run) => this.clock.after(delayMs, () => alive && run()),
    };
    const fetch: Fetch = (url, { body, headers }) =>
      whileAlive(() => this.network(() => this.server.respond(url, body, headers['x-expected-user']), url));
    const shop = await openShop({
      ...{ businessId: BUSINESS.id, user: ANA, newId, clock, random: () => 0.5 },
      api: createApi({ baseUrl: 'http://shop.test', fetch, clock }),
      store: {
        read: (prefixes) => onDisk(() => this.store.read(prefixes)),
        write: (changes, expected) => onDisk(() => this.store.write(changes, expected)),
      },
      onError: (error) => this.errors.push(error),
      ...options,
    });
    const kill = () => {
      alive = false;
    };
    await settle();
    return { ...shop, kill };
  }

  readonly openSocket: OpenSocket = (_path, listener) => {
    const watcher = (version: number) => listener.onMessage(JSON.stringify({ version }));
    this.server.watchers.add(watcher);
    this.sockets.add(listener);
    queueMicrotask(() => watcher(this.server.version));
    return { close: () => void this.server.watchers.delete(watcher) };
  };
}

/** A till with an open shift of RD$1,000 and ten bags of cement. */
export async function openTill(options: Partial<ShopOptions> = {}) {
  const world = new World();
  const shop = await world.openTab(options);
  await shop.openShift(opening());
  await shop.pull();
  return { world, shop, server: world.server, clock: world.clock };
}
