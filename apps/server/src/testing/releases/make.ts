// Makes the fixture of a release: npx tsx apps/server/src/testing/releases/make.ts 0.1.0
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { backUp, openTill, tradingShop } from '../backups';
import { startTestServer } from '../index';
import { packFixture } from './pack';

const version = process.argv[2];
if (!/^\d+\.\d+\.\d+$/.test(version ?? '')) throw new Error('Name the release, like 0.1.0');

const server = await startTestServer({ engine: 'embedded', manualOutbox: true });
const { dataDir } = server.settings;
const shop = await tradingShop(server);
const till = await openTill(server, shop, shop.cashier);
fs.renameSync(await backUp(server), join(dataDir, 'old.backup.gz'));

const acknowledged = await till.sellOne(shop.product);
till.line.isDown = true;
const { customer } = await till.addCustomer({ id: randomUUID(), name: 'Pedro Núñez' });
const unsent = await till.sellOne(shop.product, { customerId: customer.id });
till.stop();

const facts = {
  madeAt: server.now(),
  businessId: shop.id,
  people: [shop.admin, shop.cashier].map(({ userId, name, email }) => ({ userId, name, email })),
  device: { id: till.device.id, records: [...till.device.store.records] },
  ecfs: await server.sql('select document_id as id, xml from ecfs'),
  acknowledgedId: acknowledged.id,
  unsent: { id: unsent.id, customerId: customer.id, total: unsent.total },
};
fs.writeFileSync(join(dataDir, 'facts.json'), JSON.stringify(facts));
// The log of making the database is most of the folder, and nothing needs it after a clean stop.
await server.sql('select pg_switch_wal()');
await server.sql('checkpoint');
const [{ current }] = await server.sql('select pg_walfile_name(pg_current_wal_lsn()) as current');
await server.stop();
const logs = join(dataDir, 'database/pg_wal');
for (const name of fs.readdirSync(logs))
  if (/^[0-9A-F]{24}$/.test(name) && name !== current) fs.rmSync(join(logs, name));
const path = join(import.meta.dirname, `${version}.zip.br`);
packFixture(dataDir, path);
await server.close();
console.log(`${path}: ${Math.round(fs.statSync(path).size / 1024)} KB`);
