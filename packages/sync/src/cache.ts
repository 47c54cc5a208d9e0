import { type Changes, changes, type Pull, ROLES } from '@pos/core';
import { z } from 'zod';
import type { Layout } from './block';
import { customerSearchKey, productSearchKey } from './search';
import { Table } from './table';

/** Raise it when a key, a search key or a block count changes. A cache in another format is pulled afresh. */
const CACHE_FORMAT = 2;

export type Tables = { readonly [Name in keyof Changes]: Table<Changes[Name][number]> };
type AnyTables = Record<keyof Changes, Table<unknown>>;

export const stockKey = (row: { productId: string; warehouseId: string }): string =>
  `${row.productId}/${row.warehouseId}`;

const byId = { keyOf: (row: { id: string }): string => row.id };
const fieldsOf = (name: keyof Changes): string[] => Object.keys(changes.shape[name].element.shape);

function empty<Name extends keyof Changes, Row = Changes[Name][number]>(
  name: Name,
  blockCount: number,
  keys: NoInfer<Pick<Layout<Row>, 'keyOf' | 'searchKeyOf'>>,
): Table<Row> {
  const schema: z.ZodType = changes.shape[name].element;
  return Table.empty({ ...keys, schema: schema as z.ZodType<Row>, fields: fieldsOf(name) }, blockCount);
}

const EMPTY_TABLES: Tables = {
  business: empty('business', 1, byId),
  warehouses: empty('warehouses', 1, byId),
  registers: empty('registers', 1, byId),
  sequences: empty('sequences', 1, byId),
  categories: empty('categories', 1, byId),
  products: empty('products', 128, { ...byId, searchKeyOf: productSearchKey }),
  stock: empty('stock', 256, { keyOf: stockKey }),
  customers: empty('customers', 64, { ...byId, searchKeyOf: customerSearchKey }),
  shifts: empty('shifts', 16, byId),
};
const NAMES = Object.keys(EMPTY_TABLES) as (keyof Changes)[];
const FIELDS = Object.fromEntries(NAMES.map((name) => [name, fieldsOf(name).join()]));

export const cacheHead = z.object({
  format: z.literal(CACHE_FORMAT),
  /** Of each table, since stored rows do not name them. */
  fields: z.record(z.string(), z.string()),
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
      blocks.set(blockName(name, index), block.toText());
      stamps[blockName(name, index)] = stamp;
    });
  }
  const { scope, version, role } = last;
  const head: CacheHead = {
    format: CACHE_FORMAT,
    fields: FIELDS,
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

const otherFieldsOf = ({ fields }: CacheHead, name: keyof Changes): string[] | undefined =>
  fields[name] === FIELDS[name] ? undefined : (fields[name]?.split(',') ?? []);

/** It lacks rows that could not be read, or fields that an update has added, and its cursor would never bring them. */
export const isIncomplete = ({ head, tables }: Cache): boolean =>
  NAMES.some((name) => (head && otherFieldsOf(head, name)) || tables[name].blocks.some((block) => block.isDamaged));

/** Empty if a block is missing or a table's first row is unreadable. Other damage shows when its row is read. */
export function loadBlocks(cache: Cache, head: CacheHead, textOf: (block: string) => string | undefined): Cache {
  const stale = staleBlocks(cache, head);
  const tables = { ...baseFor(cache, head).tables } as AnyTables;
  for (const name of NAMES) {
    const stored = new Map<number, string>();
    for (const block of stale.filter((one) => one.startsWith(`${name}/`))) {
      const text = textOf(block);
      if (!text) return EMPTY_CACHE;
      stored.set(Number(block.split('/')[1]), text);
    }
    tables[name] = tables[name].withBlocks(stored, otherFieldsOf(head, name));
    const [first] = stored.keys();
    if (first !== undefined && !tables[name].blocks[first]?.at(0)) return EMPTY_CACHE;
  }
  return { head, tables: tables as Tables };
}
