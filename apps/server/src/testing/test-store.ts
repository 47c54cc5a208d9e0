import { createHash, randomBytes } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openEmbeddedEngine } from '../db/embedded-engine';
import { migrate } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations';

const MODULES = join(import.meta.dirname, '../../../../node_modules');
const CACHE = join(MODULES, '.cache');

/** While this is held, V8 gives every embedded database in the process the same machine code, and compiles it once. */
export const compiledPglite = WebAssembly.compile(readFileSync(join(MODULES, '@electric-sql/pglite/dist/pglite.wasm')));

/** Making and migrating an embedded database takes seconds, so tests copy an empty one. */
async function emptyDatabase({ migrated = true } = {}) {
  const version = createHash('sha256')
    .update(JSON.stringify(migrated && MIGRATIONS))
    .digest('hex')
    .slice(0, 16);
  const template = join(CACHE, `empty-database-${version}`);
  if (existsSync(template)) return template;
  mkdirSync(CACHE, { recursive: true });
  const draft = mkdtempSync(`${template}-`);
  const engine = await openEmbeddedEngine(join(draft, 'database'));
  if (migrated) await migrate(engine);
  await engine.close();
  try {
    renameSync(join(draft, 'database'), template);
  } catch (error) {
    if (!existsSync(template)) throw error;
  }
  rmSync(draft, { recursive: true });
  return template;
}

async function administer(statement, url = process.env.TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function removeStore({ dataDir, databaseUrl }) {
  rmSync(dataDir, { recursive: true, force: true });
  if (databaseUrl) await administer(`drop database ${new URL(databaseUrl).pathname.slice(1)}`);
}

async function createDatabase() {
  if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL, or run under .ci/postgres');
  const name = `pos_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** A new, empty store on the engine under test. */
export async function createTestStore(engine = process.env.TEST_ENGINE) {
  const dataDir = mkdtempSync(join(tmpdir(), 'pos-test-'));
  const options = { dataDir, databaseUrl: engine === 'postgres' ? await createDatabase() : undefined };
  if (engine !== 'postgres') cpSync(await emptyDatabase(), join(dataDir, 'database'), { recursive: true });
  return { options, remove: () => removeStore(options) };
}

/** Leaves the secret key, and a database with nothing in it. */
export async function wipeStore({ dataDir, databaseUrl }) {
  if (databaseUrl) return administer('drop schema public cascade; create schema public', databaseUrl);
  rmSync(join(dataDir, 'database'), { recursive: true, force: true });
  cpSync(await emptyDatabase({ migrated: false }), join(dataDir, 'database'), { recursive: true });
}
