import { randomUUID } from 'node:crypto';
import { commands, dayOf, queries, toProblem } from '@pos/core';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { runAlone } from '../db/engine';
import { refusalOf } from '../http/problems';
import { freeTextSale, startTestServer } from '../testing';
import { backUp, booksOf, resumeAsSuggested, tradingShop, wipeAndRestore } from '../testing/backups';
import { readArchive } from './archive';
import { restoreBackup } from './restore';
import { withEmbeddedSnapshot, withServerSnapshot } from './snapshot';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const isEmbedded = !server.settings.databaseUrl;
const shop = await tradingShop(server);
const month = dayOf(server.now()).slice(0, 7);

async function tablesIn(path) {
  const tables = {};
  let rows = [];
  for await (const part of readArchive(path)) {
    if (part.heading) rows = tables[part.heading.table] = [];
    if (part.rows) rows.push(...part.rows);
  }
  return Object.fromEntries(Object.entries(tables).map(([name, lines]) => [name, lines.sort()]));
}

test('a backup is of one moment, whatever is sold, changed, deleted or vacuumed while it is read', async () => {
  const quote = { id: randomUUID(), type: 'quote', lines: freeTextSale().lines };
  await shop.admin.call(commands.saveDocument, quote);
  const expected = await tablesIn(await backUp(server));
  const { engine } = server.running.services.db;
  const read = await (isEmbedded ? withEmbeddedSnapshot : withServerSnapshot)(engine, async (snapshot) => {
    await shop.admin.call(commands.deleteDocument, { id: quote.id, revision: 1 });
    const tables = {};
    for (const [index, table] of snapshot.tables.entries()) {
      if (index % 16 === 0) {
        await shop.addProduct({ id: shop.product.id, price: String(500 + index), stock: index });
        await shop.admin.call(commands.issueInvoice, freeTextSale());
        await server.running.outbox.flush();
        await runAlone(engine)('vacuum documents, document_lines, products, stock_levels, business_counters', null);
      }
      tables[table.name] = (await snapshot.read(table, 0, table.blocks)).sort();
    }
    return tables;
  });
  expect(read).toEqual(expected);
  expect(await server.sql("select from pg_trigger where tgname = 'keep_for_backup'")).toEqual([]);
});

test('backup, wipe and restore gives the same reports, XML and rows, and the same rules', async () => {
  const rules = () =>
    server.sql(`select conname || pg_get_constraintdef(oid) as rule from pg_constraint where connamespace = 'public'::regnamespace
      union all select tgrelid::regclass || tgname || tgenabled::text from pg_trigger where not tgisinternal order by 1`);
  const [books, rulesBefore] = [await booksOf(shop, month), await rules()];
  expect(Object.keys(books)).toEqual(expect.arrayContaining(['getSalesReport', 'E310000000001', 'E340000000001']));
  const path = await backUp(server);
  await wipeAndRestore(server, path);

  const [before, after] = [await tablesIn(path), await tablesIn(await backUp(server))];
  expect(Object.keys(before).filter((name) => String(before[name]) !== String(after[name]))).toEqual([
    ...['backup_runs', 'business_counters', 'businesses', 'installation', 'restored_ranges', 'restores', 'sessions'],
  ]);
  expect(await shop.admin.refusal(queries.pull)).toMatchObject({ code: 'unauthenticated' });
  Object.assign(shop.admin, await shop.admin.onPhone());
  expect(await booksOf(shop, month)).toEqual(books);
  expect(await rules()).toEqual(rulesBefore);

  await resumeAsSuggested(shop.admin);
  const lines = [{ productId: shop.product.id, qty: '1', unitPrice: '900' }];
  const sale = await shop.admin.call(commands.issueInvoice, freeTextSale({ lines }));
  await server.running.outbox.flush();
  expect(await shop.admin.call(queries.getDocument, { id: sale.id })).toMatchObject({ fiscalStatus: 'accepted' });
});

test('what the backup shows as still to be sent is not sent a second time', async () => {
  const sale = await shop.admin.call(commands.issueInvoice, freeTextSale());
  const email = await shop.admin.call(commands.emailDocument, {
    id: randomUUID(),
    documentId: sale.id,
    to: 'a@example.com',
  });
  const status = async () => (await server.sql('select status from emails where id = $1', [email.id]))[0].status;
  await expect.poll(status, { timeout: 20_000 }).toBe('saved');
  await server.sql(`do $$ begin perform set_config('app.version', '1', true);
    update emails set status = 'queued', due_at = now() + interval '1 hour'; end $$`);
  const path = await backUp(server);
  await server.running.outbox.flush();
  await wipeAndRestore(server, path, [shop.admin]);
  await server.running.outbox.flush();

  expect(await status()).toBe('failed');
  expect(await shop.admin.call(queries.getDocument, { id: sale.id })).toMatchObject({ fiscalStatus: 'accepted' });
  expect(server.simulator.received().filter(({ encf }) => encf === sale.encf)).toHaveLength(1);
});

test.skipIf(isEmbedded)('a shop moves to the embedded database and back with the same reports and XML', async () => {
  const books = await booksOf(shop, month);
  const { databaseUrl } = server.settings;
  for (const target of [undefined, databaseUrl]) {
    const path = await backUp(server);
    server.settings.databaseUrl = target;
    await wipeAndRestore(server, path, [shop.admin]);
    expect(await booksOf(shop, month)).toEqual(books);
  }
});

test.skipIf(isEmbedded)('a PostgreSQL database that is in use is not restored into', async () => {
  const restoring = restoreBackup(await backUp(server), { ...server.settings, replace: true, now: server.now() });
  await expect(restoring).rejects.toThrow('The database is not empty');
});

test.skipIf(isEmbedded)('a lost connection is a 503, and the next request finds another', async () => {
  const { db } = server.running.services;
  const failure = await db
    .transaction((tx) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(tx))
    .catch((error) => error);
  const quiet = { logError: () => {} };
  expect(toProblem(refusalOf(failure, quiet, ''))).toMatchObject({ code: 'database_unavailable', status: 503 });
  expect(await shop.admin.call(queries.pull)).toMatchObject({ role: 'admin' });
});
