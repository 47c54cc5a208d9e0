import type { Store } from '@pos/sync';
import { type DBSchema, openDB } from 'idb';

interface Schema extends DBSchema {
  records: { key: string; value: { key: string; value: string } };
}

/** Open it once and share it. */
export async function openStore(name = 'pos'): Promise<Store> {
  const database = await openDB<Schema>(name, 1, {
    upgrade: (created) => void created.createObjectStore('records', { keyPath: 'key' }),
  });

  return {
    async read(prefixes) {
      const { store, done } = database.transaction('records');
      const ranges = prefixes.map((prefix) => store.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`)));
      const [found] = await Promise.all([Promise.all(ranges), done]);
      return new Map(found.flat().map(({ key, value }) => [key, value]));
    },
    async write(changes, expected = {}) {
      // Without strict durability the browser reports a commit before it reaches the disk.
      const { store, done } = database.transaction('records', 'readwrite', { durability: 'strict' });
      const writeIfExpected = async (): Promise<boolean> => {
        const matches = await Promise.all(
          Object.entries(expected).map(async ([key, value]) => ((await store.get(key))?.value ?? null) === value),
        );
        if (matches.includes(false)) return false;
        await Promise.all(
          Object.entries(changes).map(([key, value]) =>
            value === null ? store.delete(key) : store.put({ key, value }),
          ),
        );
        return true;
      };
      const [written] = await Promise.all([writeIfExpected(), done]);
      return written;
    },
  };
}
