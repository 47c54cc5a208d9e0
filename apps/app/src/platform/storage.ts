import type { Store } from '@pos/sync';
import { openDatabaseAsync } from 'expo-sqlite';

/** Every write is on disk before it resolves: FULL syncs the log at each commit. */
const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;

const READ_BY_PREFIXES = `
  SELECT records.key, records.value FROM json_each(?) AS prefix
  CROSS JOIN records ON records.key >= prefix.value AND records.key < prefix.value || char(65535)`;

const FIND_UNEXPECTED = `
  SELECT 1 FROM json_each(?) AS expected LEFT JOIN records ON records.key = expected.key
  WHERE records.value IS NOT expected.value`;

/** Open it once and share it. */
export async function openStore(name = 'pos'): Promise<Store> {
  const database = await openDatabaseAsync(`${name}.db`);
  await database.execAsync(SET_UP);

  // Calls take turns on this connection. The library's exclusive transaction would open another, without the pragmas.
  let turn: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = turn.then(work);
    turn = result.catch(() => undefined);
    return result;
  }

  return {
    read: (prefixes) =>
      inTurn(async () => {
        const rows = await database.getAllAsync<{ key: string; value: string }>(
          READ_BY_PREFIXES,
          JSON.stringify(prefixes),
        );
        return new Map(rows.map(({ key, value }) => [key, value]));
      }),
    write: (changes, expected = {}) =>
      inTurn(async () => {
        let asExpected = false;
        await database.withTransactionAsync(async () => {
          asExpected = (await database.getAllAsync(FIND_UNEXPECTED, JSON.stringify(expected))).length === 0;
          if (!asExpected) return;
          for (const [key, value] of Object.entries(changes)) {
            if (value === null) await database.runAsync('DELETE FROM records WHERE key = ?', key);
            else await database.runAsync('INSERT OR REPLACE INTO records (key, value) VALUES (?, ?)', key, value);
          }
        });
        return asExpected;
      }),
  };
}
