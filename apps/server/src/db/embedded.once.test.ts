import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestStore } from '../testing';
import { createDatabase } from './database';
import { openDurablePglite } from './durable-pglite';
import { openEmbeddedEngine } from './embedded-engine';
import { maintainEmbedded } from './maintenance';
import { migrate } from './migrate';

async function newFolder() {
  const store = await createTestStore('embedded');
  onTestFinished(store.remove);
  return join(store.options.dataDir, 'database');
}

test('every commit is synced to the disk', async () => {
  const db = await openDurablePglite(await newFolder());
  await db.exec('create table t (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  for (let count = 0; count < 20; count++) await db.exec('insert into t values (1)');
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
  await db.close();
});

test('a sale goes before background work that was waiting, which is not starved', async () => {
  const engine = await openEmbeddedEngine(await newFolder());
  const order = [];
  const held = await engine.acquire('foreground');
  const queue = (priority) =>
    engine.acquire(priority).then((connection) => {
      order.push(priority);
      connection.release();
    });
  const all = [queue('background'), ...Array.from({ length: 30 }, () => queue('foreground'))];
  held.release();
  await Promise.all(all);
  expect(order.indexOf('background')).toBe(20);
  await engine.close();
});

test('maintenance gives the planner the size of a table that has grown, and of a large one when the shop is quiet', async () => {
  const engine = await openEmbeddedEngine(await newFolder());
  await migrate(engine);
  const { run, release } = await engine.acquire('foreground');
  await run('create table grown as select generate_series(1, 20000)', null);
  release();
  await maintainEmbedded(createDatabase(engine));
  expect((await run("select reltuples from pg_class where relname = 'grown'", [])).rows).toEqual([
    { reltuples: 20_000 },
  ]);

  const addPages = (count) => run(`insert into large select repeat('x', 500) from generate_series(1, ${count})`, null);
  const knownSize = async (spell) => {
    await maintainEmbedded(createDatabase(engine), spell);
    return (await run("select reltuples from pg_class where relname = 'large'", [])).rows[0].reltuples;
  };
  await run('create table large (filler text) with (fillfactor = 10)', null);
  await addPages(2100);
  expect(await knownSize({ isQuiet: false })).toBe(2100);
  await addPages(400);
  expect([await knownSize({ isQuiet: false }), await knownSize({ isQuiet: true })]).toEqual([2100, 2500]);
  await engine.close();
});
