import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { commands, queries, suggestedNext } from '@pos/core';
import { verifyArchive } from '../backup/archive';
import { fillDatabase } from '../backup/restore';
import { writeBackup } from '../backup/write-backup';
import { openEmbeddedEngine } from '../db/embedded-engine';
import { openPostgresEngine } from '../db/postgres-engine';
import { wipeStore } from './test-store';

/** Of the running server. Gives the file's path. */
export async function backUp({ running, settings, now }) {
  const source = { engine: running.services.db.engine, embedded: !settings.databaseUrl };
  return (await writeBackup(source, join(settings.dataDir, `${randomUUID()}.backup.gz`), now())).path;
}

/** As `restoreBackup`, without the seconds that making an embedded database takes. */
export async function restoreStore(store, path, now) {
  await wipeStore(store);
  const engine = store.databaseUrl
    ? openPostgresEngine(store.databaseUrl, () => {})
    : await openEmbeddedEngine(join(store.dataDir, 'database'));
  await fillDatabase(engine, path, await verifyArchive(path), { ...store, now });
}

/** Stops the server, wipes its database, restores the file and starts it again. The `people` sign in anew. */
export async function wipeAndRestore(server, path, people = []) {
  await server.stop();
  await restoreStore(server.settings, path, server.now());
  await server.start();
  for (const person of people) Object.assign(person, await person.onPhone());
}

/** Does what the screen suggests, whether or not DGII answers. */
export async function resumeAsSuggested(admin) {
  await admin.send(commands.askDgiiAboutRanges);
  const { restore } = await admin.call(queries.getRestore);
  const ranges = restore.ranges.map((range) => ({ id: range.id, next: suggestedNext(range, restore) }));
  return admin.call(commands.resumeNumbering, { ranges, withoutDgii: true });
}
