import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startSimulator } from '@pos/dgii-simulator';
import { CompiledQuery } from 'kysely';
import { dgiiReferenceDir } from '../../../../testing/prerequisites';
import { startServer } from '../server';
import { createTestStore } from './test-store';

/**
 * The real server on a new store, with its own simulator. They share a clock that tests can move.
 * `errors` collects what the server logs; `close` throws if a test has left any there.
 */
export async function startTestServer({ engine, demo, clock, ...options }: Record<string, unknown> = {}) {
  let offsetMs = 0;
  const now = clock ?? (() => new Date(Date.now() + offsetMs));
  const schemaDir = join(dgiiReferenceDir, 'xsd');
  const simulator = await startSimulator({ now, schemaDir: existsSync(schemaDir) ? schemaDir : undefined });
  const store = await createTestStore(engine);
  const errors = [];
  const settings = {
    ...store.options,
    host: '127.0.0.1',
    port: 0,
    target: { simulator: simulator.hosts, demo },
    now,
    logError: (error, during) => errors.push(`${during}: ${error.stack}`),
    ...options,
  };
  let running = await startServer(settings);
  const { url } = running;
  return {
    url,
    simulator,
    settings,
    errors,
    now,
    get running() {
      return running;
    },
    advance(ms) {
      offsetMs += ms;
    },
    setClock(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    /** As the owner of the tables. */
    async sql(text, params = []) {
      return (await running.services.db.transaction((tx) => tx.executeQuery(CompiledQuery.raw(text, params)))).rows;
    },
    stop: () => running.close(),
    /** Again, on the same store and port. */
    async start() {
      running = await startServer({ ...settings, port: Number(new URL(url).port) });
    },
    async close() {
      await running.close();
      await simulator.close();
      await store.remove();
      if (errors.length > 0) throw new Error(`The server logged errors:\n${errors.join('\n')}`);
    },
  };
}
