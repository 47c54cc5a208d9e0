import { dayOf, Refused, socketPath } from '@pos/core';
import { z } from 'zod';
import { type Api, Unreachable } from './api';
import { ABANDONED_MS, CatchUp } from './catch-up';
import { ChangeFeed } from './change-feed';
import { Counter } from './counter';
import { dropExpired } from './history';
import { parseJson } from './json';
import { type Keys, keysOf } from './keys';
import { Link } from './link';
import { type Clock, type OpenSocket, type Store, StoreFailed, type TabNotifier } from './ports';
import { Replayer } from './replay';
import { Replica } from './replica';
import { backoffMs, type RoundResult, Scheduler } from './scheduler';
import { type SigningOptions, SigningRegister } from './signing/register';
import { type ShopSnapshot, snapshotBuilder } from './snapshot';

/** A socket can die without closing, so an idle device still pulls this often. */
const HEARTBEAT_MS = 30_000;

const contact = z.object({ lastContactAt: z.number().nullable(), clockOffsetMs: z.number() });

export interface EngineOptions extends SigningOptions {
  businessId: string;
  user: { id: string };
  api: Api;
  store: Store;
  clock: Clock;
  random: () => number;
  /** Without it, changes arrive with the heartbeat. */
  openSocket?: OpenSocket;
  tabs?: TabNotifier;
  /** From `readReplica`, at any earlier time. Another person's is ignored. */
  alreadyRead?: Replica;
  /** Told of unexpected errors in background work, which is then retried. */
  onError?: (error: unknown) => void;
}

/** Keeps one person's replica in step with the server, and publishes it as snapshots. */
export class Engine {
  readonly link: Link;
  readonly replica: Replica;
  readonly replayer: Replayer;
  readonly counter: Counter;
  readonly scheduler: Scheduler;
  readonly signing: SigningRegister;
  readonly listeners = new Set<() => void>();
  snapshot: ShopSnapshot;
  private readonly keys: Keys;
  private readonly store: Store;
  private readonly catchUp: CatchUp;
  private readonly buildSnapshot = snapshotBuilder();
  private feed: ChangeFeed | undefined;
  private leaveTabs: (() => void) | undefined;
  private failures = 0;
  private prunedOn: string | undefined;

  constructor(private readonly options: EngineOptions) {
    const { businessId, user, api, clock, tabs } = options;
    const owner = { businessId, userId: user.id };
    this.keys = keysOf(owner);
    this.link = new Link(api, owner, clock, () => this.publish());
    this.store = reportingFailures(options.store, this.link);
    this.replica = new Replica(this.store, this.keys, (origin) => {
      this.publish();
      if (origin === 'here') tabs?.notify();
    });
    this.replayer = new Replayer(this.store, this.link, owner, () => this.replica.cache.tables.sequences.values());
    this.scheduler = new Scheduler(clock, () => this.round());
    this.counter = new Counter(this, clock, () => this.scheduler.request());
    this.catchUp = new CatchUp(this, this.counter, clock);
    this.signing = new SigningRegister({
      ...{ ...options, owner, store: this.store, link: this.link, replica: this.replica },
      onChange: (origin) => {
        for (const listener of [...this.listeners]) listener();
        if (origin === 'here') tabs?.notify();
      },
    });
    this.snapshot = this.buildSnapshot(this.replica, this.link.status);
  }

  /** Resolves once the store is read. The network is not waited for. */
  async start(): Promise<void> {
    const { keys, replica, scheduler } = this;
    const { businessId, openSocket, tabs, clock, random } = this.options;
    this.link.report(parseJson(contact, (await this.store.read([keys.contact])).get(keys.contact)) ?? {});
    await this.replayer.load();
    if (this.options.alreadyRead) replica.adopt(this.options.alreadyRead);
    await replica.refresh();
    this.publish();
    await this.catchUp.markAbandoned().catch((error) => this.absorb(error));
    await this.signing.file.read();
    this.leaveTabs = tabs?.subscribe(() =>
      Promise.all([replica.refresh(), this.signing.file.read()]).catch((error) => this.absorb(error)),
    );
    const onVersion = (version: number): void => {
      if (version !== replica.cache.head?.version || !this.link.status.online) scheduler.request();
    };
    const onLost = (): void => void scheduler.request();
    this.feed =
      openSocket && new ChangeFeed({ path: socketPath(businessId), openSocket, clock, random, onVersion, onLost });
    scheduler.request();
  }

  stop(): void {
    this.scheduler.stop();
    this.feed?.close();
    this.feed = undefined;
    this.leaveTabs?.();
  }

  private async round(): Promise<RoundResult> {
    let caughtUp = false;
    try {
      // Losing a race to another tab is settled by going again at once.
      caughtUp = (await this.catchUp.run()) || (await this.catchUp.run());
      await this.tidy();
      this.feed?.open();
      await this.signing.renew();
    } catch (error) {
      this.absorb(error);
    }
    if (this.link.status.access !== 'ok') {
      this.feed?.close();
      return { caughtUp };
    }
    const states = new Set(this.replica.queue.map(({ state }) => state));
    const finished = caughtUp && !states.has('unsent') && !states.has('done');
    if (finished) this.failures = 0;
    const delayMs = finished ? HEARTBEAT_MS : backoffMs(this.failures++, this.options.random);
    return { caughtUp, againInMs: states.has('deciding') ? Math.min(delayMs, ABANDONED_MS) : delayMs };
  }

  private async tidy(): Promise<void> {
    const { store, keys, link } = this;
    await store.write({ [keys.contact]: JSON.stringify(contact.parse(link.status)) });
    const today = dayOf(link.serverNow());
    if (this.prunedOn !== today) await dropExpired(store, keys, link.serverNow());
    this.prunedOn = today;
  }

  /** The status already shows the expected failures. */
  private absorb(error: unknown): void {
    const expected = error instanceof Unreachable || error instanceof Refused || error instanceof StoreFailed;
    if (!expected) this.options.onError?.(error);
  }

  private publish(): void {
    const snapshot = this.buildSnapshot(this.replica, this.link.status);
    if (snapshot === this.snapshot) return;
    this.snapshot = snapshot;
    for (const listener of [...this.listeners]) listener();
  }
}

function reportingFailures(store: Store, link: Link): Store {
  const fail = (cause: unknown): never => {
    link.report({ storeFailed: true });
    throw new StoreFailed(cause);
  };
  return {
    read: (prefixes) => store.read(prefixes).catch(fail),
    async write(changes, expected) {
      const written = await store.write(changes, expected).catch(fail);
      link.report({ storeFailed: false });
      return written;
    },
  };
}
