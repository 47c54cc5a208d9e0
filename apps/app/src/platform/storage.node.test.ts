import 'fake-indexeddb/auto';
import { MemoryStore } from '@pos/sync/testing';
import initSqlJs from 'sql.js';
import { describe, expect, test, vi } from 'vitest';
import { openStore as openOnPhone } from './storage';
import { openStore as openInBrowser } from './storage.web';

const { Database } = await initSqlJs();
const files = new Map();
const fileNamed = (name, create) => files.get(name) ?? files.set(name, create()).get(name);

/** The calls that the store makes, on a real SQLite. */
function sqliteDatabase(name) {
  const database = fileNamed(name, () => new Database());
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, ...values) => database.run(sql, values),
    getAllAsync: async (sql, ...values) =>
      database
        .exec(sql, values)
        .flatMap(({ columns, values: rows }) =>
          rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
        ),
    async withTransactionAsync(work) {
      database.run('BEGIN');
      try {
        await work();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
vi.mock('expo-sqlite', () => ({ openDatabaseAsync: async (name) => sqliteDatabase(name) }));

let storeCount = 0;
const newName = () => `store-${++storeCount}`;
const contents = async (store, prefixes = ['']) => Object.fromEntries(await store.read(prefixes));

describe.each([
  ['SQLite', openOnPhone],
  ['IndexedDB', openInBrowser],
  ['memory', async (name) => fileNamed(name, () => new MemoryStore())],
])('the store in %s', (_, open) => {
  test('keeps text as it was written, through a restart', async () => {
    const name = newName();
    const records = { a: `Piña "fría" 🍍 '); --`, b: '', c: '007' };
    await (await open(name)).write(records);
    expect(await contents(await open(name))).toEqual(records);
  });

  test('reads by prefix, with no wildcards', async () => {
    const store = await open(newName());
    await store.write({ 'q/1': 'a', 'q/2': 'b', q0: 'c', 'Q/3': 'd', 'r/1': 'e' });
    expect(await contents(store, ['q/', 'r/1', '%', '_'])).toEqual({ 'q/1': 'a', 'q/2': 'b', 'r/1': 'e' });
    expect(await contents(store, [])).toEqual({});
  });

  test('replaces and deletes only when every expectation holds', async () => {
    const store = await open(newName());
    await store.write({ a: '1', b: '2' });
    for (const expected of [{ a: '1', b: '3' }, { a: null }, { c: '' }]) {
      expect(await store.write({ a: '9', b: null }, expected)).toBe(false);
    }
    expect(await contents(store)).toEqual({ a: '1', b: '2' });
    expect(await store.write({ a: '9', b: null }, { a: '1', c: null })).toBe(true);
    expect(await contents(store)).toEqual({ a: '9' });
  });

  test('lets one of two racing writers win, and never shows half a write', async () => {
    const store = await open(newName());
    const claim = (who) => store.write({ a: who, b: who }, { a: null });
    const [first, seen, second] = await Promise.all([claim('first'), contents(store), claim('second')]);
    expect([first, second]).toEqual([true, false]);
    expect(seen).toEqual({ a: 'first', b: 'first' });
  });
});

test('a full phone refuses the whole write, and the store goes on working', async () => {
  const name = newName();
  const store = await openOnPhone(name);
  files.get(`${name}.db`).exec('PRAGMA max_page_count = 5');
  await expect(store.write({ a: '1', b: 'x'.repeat(100_000) })).rejects.toThrow();
  await store.write({ c: '3' });
  expect(await contents(store)).toEqual({ c: '3' });
});

test('a write that the browser aborts is an error, and leaves nothing', async () => {
  const store = await openInBrowser(newName());
  vi.spyOn(IDBObjectStore.prototype, 'delete').mockImplementationOnce(function () {
    const request = this.get('b');
    request.addEventListener('success', () => this.transaction.abort());
    return request;
  });
  await expect(store.write({ a: '1', b: null })).rejects.toThrow();
  expect(await contents(store)).toEqual({});
});
