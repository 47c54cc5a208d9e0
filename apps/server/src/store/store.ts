import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { stopWatching } from '../backup/snapshot';
import { backUpBeforeUpgrade } from '../backup/upgrade';
import { createDatabase, type Database } from '../db/database';
import { openEmbeddedEngine } from '../db/embedded-engine';
import type { Engine } from '../db/engine';
import { isDiskFull } from '../db/faults';
import { migrate } from '../db/migrate';
import { openPostgresEngine } from '../db/postgres-engine';
import { lockFolder } from './folder-lock';
import { OperatorError } from './operator-error';
import { SecretKey } from './secret-key';

export interface StoreOptions {
  dataDir: string;
  /** Without it, the embedded database in `dataDir` is used. */
  databaseUrl?: string | undefined;
  /** Without it, the key is kept in `dataDir`. */
  secretKey?: string | undefined;
}

/** Everything that outlives the process: the database, migrated, and the secret key. */
export interface Store {
  db: Database;
  key: SecretKey;
  embedded: boolean;
  close(): Promise<void>;
}

/** Opens the database as it is. If `work` fails, closes it; otherwise that is for `work` to do. */
export async function withEngine<Result>(
  { dataDir, databaseUrl }: StoreOptions,
  onError: (error: Error) => void,
  work: (engine: Engine, close: () => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const unlock = databaseUrl ? undefined : await lockFolder(dataDir);
  let engine: Engine | undefined;
  const close = async (): Promise<void> => {
    await engine?.close();
    unlock?.();
  };
  try {
    engine = databaseUrl
      ? openPostgresEngine(databaseUrl, onError)
      : await openEmbeddedEngine(join(dataDir, 'database'));
    if (!databaseUrl) await stopWatching(engine);
    return await work(engine, close);
  } catch (error) {
    await close();
    throw isDiskFull(error)
      ? new OperatorError(`The disk that holds the data is full. Free some space and try again.`)
      : error;
  }
}

export async function openStore(options: StoreOptions, onError: (error: Error) => void): Promise<Store> {
  const { dataDir, databaseUrl, secretKey } = options;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return withEngine(options, onError, async (engine, close) => {
    const key = secretKey ? new SecretKey(secretKey) : SecretKey.inFolder(dataDir);
    await backUpBeforeUpgrade({ engine, embedded: !databaseUrl }, dataDir);
    await migrate(engine);
    return { db: createDatabase(engine), key, embedded: !databaseUrl, close };
  });
}
