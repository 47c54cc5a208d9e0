import {
  type AssessedSale,
  assessSale,
  type Cents,
  type Command,
  type Customer,
  commands,
  type Document,
  fieldErrorsOf,
  type InputOf,
  type ParsedInputOf,
  type Problem,
  type Refusal,
  Refused,
  type SaleContext,
  type Shift,
  type ShiftEvent,
  toCents,
} from '@pos/core';
import type { Draft } from './counter';
import {
  draftCloseShift,
  draftCustomer,
  draftOpenShift,
  draftSale,
  draftShiftEvent,
  type Scene,
  saleContextOf,
} from './drafts';
import { Engine, type EngineOptions } from './engine';
import { chargedDocument, type Entry, landedDocument } from './entry';
import { type Claim, claimKey, recentlyRetired } from './history';
import { discardInterrupted, interruptedOfOthers, keepInterrupted } from './interrupted';
import { keysOf } from './keys';
import { systemClock } from './ports';
import { readReplica } from './replica';
import { type Channel, sendQueue } from './send';
import type { Signing } from './signing/register';
import type { InterruptedSale, ShopSnapshot } from './snapshot';

export interface ShopOptions
  extends Omit<EngineOptions, 'clock' | 'random'>,
    Partial<Pick<EngineOptions, 'clock' | 'random'>> {
  user: { id: string; name: string };
  /** Judges the PIN when a shift has to open without the server. Without it, such a shift opens unchecked. */
  checkPinOffline?: (pin: string | undefined) => Promise<Refusal | null>;
}

export type Outcome<Made> =
  ({ outcome: 'done' } & Made) | ({ outcome: 'completed_offline' } & Made) | { outcome: 'refused'; problem: Problem };

export type SaleInput = InputOf<typeof commands.issueInvoice>;

/** One person's view of one business on this device. Commands reject only with `StoreFailed`. */
export interface Shop {
  getSnapshot(): ShopSnapshot;
  subscribe(listener: () => void): () => void;
  /**
   * Keep one id for a cart through every attempt: an id that was already charged gives that sale. Give the prices that
   * the customer saw, since a pull may change the cache's at any moment.
   */
  sell(input: SaleInput): Promise<Outcome<{ document: Document }>>;
  openShift(input: InputOf<typeof commands.openShift>): Promise<Outcome<{ shift: Shift }>>;
  closeShift(input: InputOf<typeof commands.closeShift>): Promise<Outcome<{ shift: Shift }>>;
  addCustomer(input: InputOf<typeof commands.addCustomer>): Promise<Outcome<{ customer: Customer }>>;
  recordShiftEvent(input: InputOf<typeof commands.recordShiftEvent>): Promise<Outcome<object>>;
  /** Oldest first. */
  unsentShiftEvents(): ShiftEvent[];
  /** Needs the server: throws `Refused` or `Unreachable`. */
  approveDiscount(input: InputOf<typeof commands.approveDiscount>): Promise<void>;
  /** For an administrator: sends what another person completed on this device. Throws `Refused` or `Unreachable`. */
  sendQueueOf(authorId: string): Promise<{ left: number }>;
  /** For an administrator: the sales that other people left undecided on this device. */
  interruptedOfOthers(): Promise<InterruptedSale[]>;
  saleContext(sale?: { id?: string; customerId?: string | null; shiftId?: string | null }): SaleContext;
  /** Totals and objections from the cache. Throws `Refused` as `assessSale` does. */
  assess(input: SaleInput): AssessedSale;
  /** A sale made here in the last 30 days: provisional, then as the server acknowledged it. */
  localDocument(id: string): Promise<Document | undefined>;
  /** Oldest first. */
  unsentSales(): Document[];
  /** The last days' sales made here, newest first, as the server acknowledged them. */
  acknowledgedSales(): Promise<Document[]>;
  /** True only once, across tabs and restarts, and only for a sale made here. */
  claim(saleId: string, claim: Claim): Promise<boolean>;
  /** Gives back a claim that is known to have come to nothing. */
  release(saleId: string, claim: Claim): Promise<void>;
  /**
   * The customer paid for an interrupted sale, or the cashier has seen that it landed. Another person's is then sent
   * as by `sendQueueOf`.
   */
  keepInterrupted(id: string, authorId?: string): Promise<void>;
  /** Forgets an interrupted sale if the server confirms not having it. Throws `Unreachable` if it cannot be asked. */
  discardInterrupted(id: string, authorId?: string): Promise<'discarded' | 'landed'>;
  /** Takes a parked or conflicting command off `troubled`. It stays in the device's history. */
  dismissTroubled(id: string): Promise<void>;
  signing: Signing;
  /** Sends the queue and pulls. Never rejects: false means that it did not get through, and the status says why. */
  pull(): Promise<boolean>;
  /** The time by the server's clock, as far as the device knows it. */
  now(): Date;
  /** Ends timers and the socket. The queue and the cache stay in the store. */
  stop(): void;
}

function parseInput<C extends Command>(command: C, input: InputOf<C>): ParsedInputOf<C> {
  const parsed = command.input.safeParse(input);
  if (!parsed.success) throw new Refused({ code: 'invalid_input', errors: fieldErrorsOf(parsed.error) });
  return parsed.data as ParsedInputOf<C>;
}

async function outcomeOf<Made>(decide: () => Promise<[Entry, Made]>): Promise<Outcome<Made>> {
  try {
    const [{ result }, made] = await decide();
    return result === undefined ? { outcome: 'completed_offline', ...made } : { outcome: 'done', ...made };
  } catch (error) {
    if (error instanceof Refused) return { outcome: 'refused', problem: error.problem };
    throw error;
  }
}

/** Missing only when the id belongs to a command of another kind. */
function present<T>(record: T | undefined): T {
  if (record === undefined) throw new Refused({ code: 'id_reused' });
  return record;
}

const documentOf = (entry: Entry): Document | undefined => landedDocument(entry) ?? chargedDocument(entry);

/** Reads the store and starts syncing in the background. Rejects with `StoreFailed` if the store cannot be read. */
export async function openShop(options: ShopOptions): Promise<Shop> {
  const { businessId, store, user, newId, checkPinOffline, clock = systemClock, random = Math.random } = options;
  const engine = new Engine({ ...options, clock, random });
  const { counter, link, replica, scheduler, signing } = engine;
  const keys = keysOf({ businessId, userId: user.id });
  const now = (): Date => new Date(link.serverNow());
  const approvals = new Map<string, Cents>();
  const scene = (): Scene => ({ shop: engine.snapshot, user, at: now(), approvals });
  const shiftOf = ({ result }: Entry, id: string): Shift =>
    present(commands.openShift.output.safeParse(result).data ?? engine.snapshot.shifts.get(id));
  async function channelOf(authorId: string | undefined): Promise<Channel> {
    if (!authorId) return engine;
    const theirs = await readReplica(store, { businessId, userId: authorId });
    return { link, replica: theirs, replayer: engine.replayer, authorId };
  }
  await engine.start();

  return {
    getSnapshot: () => engine.snapshot,
    subscribe(listener) {
      engine.listeners.add(listener);
      return () => void engine.listeners.delete(listener);
    },
    sell: (given) =>
      outcomeOf(async () => {
        const input = parseInput(commands.issueInvoice, given);
        const draft = (): Draft => ({
          ...draftSale({ ...scene(), at: signing.now() }, input, newId),
          sign: (sale) => signing.sign(sale),
        });
        const entry = await counter.submit(input.id, 'issueInvoice', draft);
        return [entry, { document: present(documentOf(entry)) }];
      }),
    openShift: (given) =>
      outcomeOf(async () => {
        const input = parseInput(commands.openShift, given);
        const checkOffline = async (): Promise<void> => {
          const refusal = await checkPinOffline?.(input.pin);
          if (refusal) throw new Refused(refusal);
        };
        const draft = (): Draft => ({ ...draftOpenShift(scene(), input), checkOffline });
        const entry = await counter.submit(input.id, 'openShift', draft);
        return [entry, { shift: shiftOf(entry, input.id) }];
      }),
    closeShift: (given) =>
      outcomeOf(async () => {
        const input = parseInput(commands.closeShift, given);
        const entry = await counter.submit(newId(), 'closeShift', () => draftCloseShift(scene(), input));
        return [entry, { shift: shiftOf(entry, input.id) }];
      }),
    addCustomer: (given) =>
      outcomeOf(async () => {
        const input = parseInput(commands.addCustomer, given);
        const entry = await counter.submit(input.id, 'addCustomer', () => draftCustomer(scene(), input));
        const stored = commands.addCustomer.output.safeParse(entry.result).data;
        return [entry, { customer: present(stored ?? engine.snapshot.customers.get(input.id)) }];
      }),
    recordShiftEvent: (given) =>
      outcomeOf(async () => {
        const input = parseInput(commands.recordShiftEvent, given);
        return [await counter.submit(input.id, 'recordShiftEvent', () => draftShiftEvent(scene(), input)), {}];
      }),
    unsentShiftEvents: () =>
      replica.queue.flatMap(({ state, effect }) =>
        state === 'unsent' && effect?.type === 'shiftEvent' ? effect.event : [],
      ),
    async approveDiscount(given) {
      const input = parseInput(commands.approveDiscount, given);
      await link.call(commands.approveDiscount, input);
      approvals.set(input.id, toCents(input.discount));
    },
    async sendQueueOf(authorId) {
      const theirs = await channelOf(authorId);
      await sendQueue(theirs);
      void scheduler.request();
      return { left: theirs.replica.queue.filter(({ state }) => state === 'unsent').length };
    },
    interruptedOfOthers: () => interruptedOfOthers(store, { businessId, userId: user.id }, clock.now()),
    saleContext: (sale = {}) => saleContextOf(scene(), sale),
    assess(given) {
      const input = parseInput(commands.issueInvoice, given);
      return assessSale(input, saleContextOf(scene(), input));
    },
    async localDocument(id) {
      const entry = await replica.find(id);
      return entry && entry.state !== 'deciding' ? documentOf(entry) : undefined;
    },
    unsentSales: () => replica.queue.flatMap((entry) => (entry.state === 'unsent' && chargedDocument(entry)) || []),
    async acknowledgedSales() {
      // The queue is read first, so that a sale retired meanwhile is in both rather than in neither.
      const entries = [...replica.queue, ...(await recentlyRetired(store, keys))];
      const sales = [...new Map(entries.map((entry) => [entry.id, entry])).values()].flatMap(
        (entry) => landedDocument(entry) ?? [],
      );
      return sales.sort((a, b) => (b.number ?? 0) - (a.number ?? 0));
    },
    async claim(saleId, claim) {
      const key = claimKey(keys, saleId, claim);
      return (await replica.find(saleId)) !== undefined && store.write({ [key]: 'taken' }, { [key]: null });
    },
    async release(saleId, claim) {
      await store.write({ [claimKey(keys, saleId, claim)]: null });
    },
    async keepInterrupted(id, authorId) {
      const channel = await channelOf(authorId);
      await keepInterrupted(channel, id, now());
      if (authorId) await sendQueue(channel);
      scheduler.request();
    },
    discardInterrupted: async (id, authorId) => discardInterrupted(await channelOf(authorId), id),
    dismissTroubled: (id) => replica.dismiss(id, link.serverNow()),
    signing,
    pull: () => scheduler.request(),
    now,
    stop: () => engine.stop(),
  };
}
