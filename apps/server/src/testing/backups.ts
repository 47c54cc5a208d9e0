import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { commands, queries, suggestedNext, XLSX } from '@pos/core';
import { createApi, openShop } from '@pos/sync';
import { MemoryStore } from '@pos/sync/testing';
import { verifyArchive } from '../backup/archive';
import { fillDatabase } from '../backup/restore';
import { writeBackup } from '../backup/write-backup';
import { openEmbeddedEngine } from '../db/embedded-engine';
import { openPostgresEngine } from '../db/postgres-engine';
import { accountOf } from './accounts';
import { buyerOf } from './purchases';
import { createTestShop } from './test-shop';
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

/** Something in most tables, with text that a careless format would spoil. */
export async function tradingShop(server) {
  const shop = await (await createTestShop(server)).authorize(['E31', 'E32', 'E34'].map((ecfType) => ({ ecfType })));
  const product = await shop.addProduct({ name: 'Tubo ½" \\ Ñandú 🔧 {a,b} \\u0000', cost: '300', stock: 50 });
  const customer = await shop.addCustomer({ taxId: '101000007', name: "D'León & Hijos, NULL" });
  const { id: shiftId } = await shop.openShift();
  const sale = await shop.cashier.call(commands.issueInvoice, {
    ...{ id: randomUUID(), shiftId, lines: [{ productId: product.id, qty: '2' }] },
    payments: [{ method: 'cash', amount: '2000' }],
  });
  const account = accountOf(shop, customer);
  await account.sell('5900', { ecfType: 'E31', note: 'Primera línea\nsegunda' });
  await account.pay('1000');
  await (await buyerOf(shop, server)).buy();
  await server.running.outbox.flush();
  const lines = [{ lineId: sale.lines[0].id, qty: '1' }];
  await shop.admin.call(commands.issueCreditNote, { id: randomUUID(), invoiceId: sale.id, shiftId, lines });
  await server.running.outbox.flush();
  server.advance(60_000);
  await server.running.outbox.flush();
  return { ...shop, product, customer, shiftId };
}

/** Every report of the month that needs no more than the month, and every e-CF, as the API gives them. */
export async function booksOf({ admin }, month) {
  const books = {};
  for (const [name, endpoint] of Object.entries(queries)) {
    const path = endpoint.path.startsWith('reports/') && endpoint.output !== XLSX && !endpoint.path.includes(':');
    const input = path && [{ month }, {}].find((given) => endpoint.input.safeParse(given).success);
    if (input) books[name] = await admin.call(endpoint, input);
  }
  for (const { id, encf } of (await admin.call(queries.listDocuments)).items) {
    books[id] = await admin.call(queries.getDocument, { id });
    if (encf) books[encf] = String(await admin.call(queries.getDocumentXml, { id }));
  }
  return books;
}

/** A phone with the real queue and cache, which syncs only when told. */
export async function openTill(server, shop, person, { id = randomUUID(), store = new MemoryStore() } = {}) {
  let { token } = await person.onPhone(id);
  const line = { isDown: false };
  const api = createApi({
    baseUrl: server.url,
    token: () => token,
    // Without keep-alive, so that no request meets a connection that a restart has closed.
    fetch: async (url, request) =>
      line.isDown
        ? Promise.reject(new TypeError('No network'))
        : fetch(url, { ...request, headers: { ...request.headers, connection: 'close' } }),
  });
  const clock = { now: () => server.now().getTime(), after: () => () => {} };
  const user = { id: person.userId, name: person.name };
  const till = await openShop({ businessId: shop.id, user, api, store, clock, newId: randomUUID });
  await till.pull();
  return {
    ...{ ...till, line, device: { id, store } },
    async signInAgain() {
      ({ token } = await person.onPhone(id));
      return till.pull();
    },
    async sellOne({ id: productId }, more = {}) {
      const sale = {
        id: randomUUID(),
        lines: [{ productId, qty: '1' }],
        payments: [{ method: 'cash', amount: '1000' }],
      };
      const { document, problem } = await till.sell({ ...sale, ...more });
      if (problem) throw new Error(problem.detail);
      await till.pull();
      return document;
    },
  };
}
