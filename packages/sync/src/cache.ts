import { type Changes, changes, type Pull, ROLES } from '@pos/core';
import { z } from 'zod';
import { parseJson } from './json';
import { Table } from './table';

/** Raise it when a key or a block count below changes. A cache in another format is pulled afresh. */
const CACHE_FORMAT = 1;

export type Tables = { readonly [Name in keyof Changes]: Table<Changes[Name][number]> };
type AnyTables = Record<keyof Changes, Table<unknown>>;

export const stockKey = (row: { productId: string; warehouseId: string }): string =>
  `${row.productId}/${row.warehouseId}`;

const byId = (row: { id: string }): string => row.id;
const empty = <Row>(keyOf: (row: Row) => string, blockCount: number): Table<Row> =>
  new Table(keyOf, new Array(blockCount).fill(new Map()));

const EMPTY_TABLES: Tables = {
  business: empty<Changes['business'][number]>(byId, 1),
  warehouses: empty<Changes['warehouses'][number]>(byId, 1),
  registers: empty<Changes['registers'][number]>(byId, 1),
  sequences: empty<Changes['sequences'][number]>(byId, 1),
  categories: empty<Changes['categories'][number]>(byId, 1),
  products: empty<Changes['products'][number]>(byId, 128),
  stock: empty<Changes['stock'][number]>(stockKey, 256),
  customers: empty<Changes['customers'][number]>(byId, 64),
  shifts: empty<Changes['shifts'][number]>(byId, 16),
};
const NAMES = Object.keys(EMPTY_TABLES) as (keyof Changes)[];

export const cacheHead = z.object({
  format: z.literal(CACHE_FORMAT),
  scope: z.string(),
  version: z.number(),
  role: z.enum(ROLES),
  /** When the cache last started from nothing. */
  startedAt: z.number(),
  /** When each stored block was written, so that another tab reads only those that changed. */
  stamps: z.record(z.string(), z.number()),
});
export type CacheHead = z.output<typeof cacheHead>;

/** The server's rows as of `head.version`. It has no head before the first pull. */
export interface Cache {
  head: CacheHead | undefined;
  tables: Tables;
}
export const EMPTY_CACHE: Cache = { head: undefined, tables: EMPTY_TABLES };

const blockName = (name: string, index: number): string => `${name}/${index}/`;

/** The cache after consecutive pages of a pull, with the blocks to store or, where null, to delete. */
export function applyPages(
  cache: Cache,
  pages: readonly Pull[],
  now: number,
): { cache: Cache; blocks: Map<string, string | null> } {
  const blocks = new Map<string, string | null>();
  const last = pages[pages.length - 1];
  if (!last) return { cache, blocks };
  const resetAt = pages.map((page) => page.reset).lastIndexOf(true);
  const kept = pages.slice(Math.max(0, resetAt));
  const base = resetAt < 0 ? cache : EMPTY_CACHE;
  if (resetAt >= 0) for (const name of Object.keys(cache.head?.stamps ?? {})) blocks.set(name, null);

  const stamp = Math.max(now, ...Object.values(cache.head?.stamps ?? {})) + 1;
  const stamps = { ...base.head?.stamps };
  const tables = { ...base.tables } as AnyTables;
  for (const name of NAMES) {
    const before = tables[name];
    tables[name] = before.with(kept.flatMap((page): unknown[] => page.changes[name]));
    tables[name].blocks.forEach((block, index) => {
      if (block === before.blocks[index]) return;
      blocks.set(blockName(name, index), JSON.stringify([...block.values()]));
      stamps[blockName(name, index)] = stamp;
    });
  }
  const { scope, version, role } = last;
  const head: CacheHead = {
    format: CACHE_FORMAT,
    scope,
    version,
    role,
    startedAt: base.head?.startedAt ?? stamp,
    stamps,
  };
  return { cache: { head, tables: tables as Tables }, blocks };
}

/** Rows leave the cache only with a reset, so until one comes newer blocks can be laid over older ones. */
const baseFor = (cache: Cache, head: CacheHead): Cache =>
  cache.head?.startedAt === head.startedAt ? cache : EMPTY_CACHE;

/** The stored blocks that `cache` lacks to become the one that `head` describes. */
export function staleBlocks(cache: Cache, head: CacheHead): string[] {
  const held = baseFor(cache, head).head?.stamps;
  return Object.keys(head.stamps).filter((name) => held?.[name] !== head.stamps[name]);
}

/**
 * Checking every row would double a large shop's start. Damage breaks a block's JSON, and rows of another version
 * have other fields, so it checks one row for each number of fields.
 */
const blockOf = (name: keyof Changes): z.ZodType<unknown[]> =>
  z.custom<object[]>(Array.isArray).refine((rows) => {
    const samples = new Map<number, object>();
    for (const row of rows) samples.set(Object.keys(row).length, row);
    return changes.shape[name].safeParse([...samples.values()]).success;
  });

/** One damaged block empties the whole cache, since the cursor would never bring its rows back. */
export function loadBlocks(cache: Cache, head: CacheHead, textOf: (block: string) => string | undefined): Cache {
  const stale = staleBlocks(cache, head);
  const tables = { ...baseFor(cache, head).tables } as AnyTables;
  for (const name of NAMES) {
    const stored = new Map<number, unknown[]>();
    for (const block of stale) {
      const [table, index] = block.split('/');
      if (table !== name) continue;
      const rows = parseJson(blockOf(name), textOf(block));
      if (!rows) return EMPTY_CACHE;
      stored.set(Number(index), rows);
    }
    tables[name] = tables[name].withBlocks(stored);
  }
  return { head, tables: tables as Tables };
}
