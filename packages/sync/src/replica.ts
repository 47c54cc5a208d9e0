import type { Pull } from '@pos/core';
import { applyPages, type Cache, cacheHead, EMPTY_CACHE, isIncomplete, loadBlocks, staleBlocks } from './cache';
import { type Entry, entry, inOrder } from './entry';
import { findRetired, retire } from './history';
import { parseJson } from './json';
import { type Keys, keysOf, type Owner } from './keys';
import type { Store } from './ports';

/** Beyond this many, one range read of all blocks is quicker than a read of each. */
const MAX_SINGLE_BLOCK_READS = 16;

/** The next form of a queued command: the same object to leave it, undefined to remove it. */
export type Revise = (current: Entry | undefined) => Entry | undefined;

/**
 * One person's cache and queue, in the store and in memory. Memory changes only after the store has, and each write
 * names the values that it expects to replace, so tabs that share a store need no lock.
 */
export class Replica {
  cache: Cache = EMPTY_CACHE;
  queue: readonly Entry[] = [];
  /** Queued records that this version of the app cannot read. They are left as they are. */
  unreadableCount = 0;
  private headText: string | undefined;
  private records = new Map<string, { text: string; entry: Entry | undefined }>();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly keys: Keys,
    private readonly onChange: (origin: 'here' | 'store') => void,
  ) {}

  queued(id: string): Entry | undefined {
    return this.records.get(this.keys.queue + id)?.entry;
  }

  async find(id: string): Promise<Entry | undefined> {
    return this.queued(id) ?? findRetired(this.store, this.keys, id);
  }

  /** Starts from another's reading of the same person's cache, so that a refresh reads only what has changed since. */
  adopt(other: Replica): void {
    if (other.keys.head !== this.keys.head) return;
    this.cache = other.cache;
    this.headText = other.headText;
  }

  /** Takes in what other tabs wrote. */
  refresh(): Promise<void> {
    return this.inTurn(() => this.load());
  }

  /** Changes queued commands in one transaction. A revision runs again if another tab wrote first. */
  revise(revisions: readonly (readonly [id: string, revise: Revise])[]): Promise<void> {
    return this.inTurn(async () => {
      while (!(await this.tryRevisions(revisions))) await this.load();
    });
  }

  /**
   * Stores pulled rows with their cursor, and retires the commands that they reflect, in one transaction.
   * False if the cache is no longer `base`, or is incomplete and the pages do not replace it.
   */
  applyPull(base: Cache, pages: readonly Pull[], reflects: (entry: Entry) => boolean, now: number): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.cache !== base) return false;
      const { keys } = this;
      const { cache, blocks } = applyPages(base, pages, now);
      if (isIncomplete(base) && !pages.some(({ reset }) => reset)) return false;
      const headText = JSON.stringify(cache.head);
      const reflected = this.queue.filter(reflects);
      if (headText === this.headText && reflected.length === 0) return true;

      const changes: Record<string, string | null> = { [keys.head]: headText };
      for (const [name, text] of blocks) changes[keys.blocks + name] = text;
      for (const retired of reflected) Object.assign(changes, retire(keys, retired, now));
      if (!(await this.store.write(changes, { [keys.head]: this.headText ?? null }))) {
        await this.load();
        return false;
      }
      this.cache = cache;
      this.headText = headText;
      for (const { id } of reflected) this.records.delete(keys.queue + id);
      this.announce('here');
      return true;
    });
  }

  /** Retires a command that the server will never apply, once a person has seen it. */
  dismiss(id: string, now: number): Promise<void> {
    return this.inTurn(async () => {
      const seen = this.queued(id);
      if (seen?.state !== 'parked' && seen?.state !== 'conflict') return;
      await this.store.write(retire(this.keys, seen, now));
      this.records.delete(this.keys.queue + id);
      this.announce('here');
    });
  }

  private async tryRevisions(revisions: Parameters<Replica['revise']>[0]): Promise<boolean> {
    const changed = revisions.flatMap(([id, revise]) => {
      const current = this.queued(id);
      const next = revise(current);
      return next === current ? [] : [{ key: this.keys.queue + id, next, text: next ? JSON.stringify(next) : null }];
    });
    if (changed.length === 0) return true;
    const written = await this.store.write(
      Object.fromEntries(changed.map(({ key, text }) => [key, text])),
      Object.fromEntries(changed.map(({ key }) => [key, this.records.get(key)?.text ?? null])),
    );
    if (!written) return false;
    for (const { key, next, text } of changed) {
      if (text) this.records.set(key, { text, entry: next });
      else this.records.delete(key);
    }
    this.announce('here');
    return true;
  }

  /** The head, its blocks and the queue come from one read, or a sale could be in both or in neither. */
  private async load(blockPrefixes = this.headText ? [] : [this.keys.blocks]): Promise<void> {
    const { keys } = this;
    const stored = await this.store.read([keys.head, keys.queue, ...blockPrefixes]);
    const headText = stored.get(keys.head);
    let changed = headText !== this.headText;
    if (changed) {
      const head = parseJson(cacheHead, headText);
      const stale = head ? staleBlocks(this.cache, head).map((name) => keys.blocks + name) : [];
      if (!blockPrefixes.includes(keys.blocks) && stale.some((key) => !blockPrefixes.includes(key))) {
        return this.load(stale.length > MAX_SINGLE_BLOCK_READS ? [keys.blocks] : stale);
      }
      this.cache = head ? loadBlocks(this.cache, head, (name) => stored.get(keys.blocks + name)) : EMPTY_CACHE;
      this.headText = headText;
    }
    const before = this.records;
    this.records = new Map();
    for (const [key, text] of stored) {
      if (!key.startsWith(keys.queue)) continue;
      const known = before.get(key);
      changed ||= known?.text !== text;
      this.records.set(key, known?.text === text ? known : { text, entry: parseJson(entry, text) });
    }
    if (changed || before.size !== this.records.size) this.announce('store');
  }

  private announce(origin: 'here' | 'store'): void {
    this.queue = [...this.records.values()].flatMap((record) => record.entry ?? []).sort(inOrder);
    this.unreadableCount = this.records.size - this.queue.length;
    this.onChange(origin);
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }
}

/** What the store has of a person whose shop is not open. */
export async function readReplica(store: Store, owner: Owner): Promise<Replica> {
  const replica = new Replica(store, keysOf(owner), () => {});
  await replica.refresh();
  return replica;
}
