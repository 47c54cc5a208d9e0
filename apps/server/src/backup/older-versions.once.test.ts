import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountEndpoints, commands, queries } from '@pos/core';
import { MemoryStore } from '@pos/sync/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { backup } from '../cli/backups';
import { openEmbeddedEngine } from '../db/embedded-engine';
import { inTransaction, runAlone } from '../db/engine';
import { applyMigrations } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations';
import { openStore } from '../store/store';
import { createClient, createTestStore, freeTextSale, PASSWORD, startTestServer } from '../testing';
import { openTill, restoreStore, resumeAsSuggested, wipeAndRestore } from '../testing/backups';
import { unpackFixture } from '../testing/releases/pack';
import { wipeStore } from '../testing/test-store';
import { verifyArchive } from './archive';
import { startBackupKeeper } from './keeper';

const FIXTURES = join(import.meta.dirname, '../testing/releases');
const releases = fs.readdirSync(FIXTURES).filter((name) => name.endsWith('.zip.br'));

test('there is a fixture', () => expect(releases).not.toEqual([]));

test.each(releases)(
  'the data folder, device and backup of %s still work',
  async (release) => {
    const dataDir = fs.mkdtempSync(join(tmpdir(), 'pos-fixture-'));
    onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
    unpackFixture(join(FIXTURES, release), dataDir);
    const facts = JSON.parse(fs.readFileSync(join(dataDir, 'facts.json'), 'utf8'));
    const clock = () => new Date(Date.parse(facts.madeAt) + 60_000);
    const server = await startTestServer({ dataDir, clock, manualOutbox: true });
    onTestFinished(() => server.close());
    const [admin, cashier] = facts.people.map((person) => ({
      ...person,
      async onPhone(id = facts.device.id) {
        const device = { id, name: 'Teléfono', kind: 'phone' };
        const { token } = await createClient(server.url).call(accountEndpoints.signIn, {
          email: person.email,
          password: PASSWORD,
          device,
        });
        return createClient(server.url, token, facts.businessId);
      },
    }));

    /** The device as that release left it, meeting this version. */
    async function expectEverything() {
      const store = new MemoryStore();
      await store.write(Object.fromEntries(facts.device.records));
      const till = await openTill(server, { id: facts.businessId }, cashier, { id: facts.device.id, store });
      expect(till.getSnapshot()).toMatchObject({ troubled: [], status: { unsentCount: 0, unreadableCount: 0 } });
      expect(await admin.call(queries.getDocument, { id: facts.unsent.id })).toMatchObject(facts.unsent);
      for (const { id, xml } of facts.ecfs) expect(String(await admin.call(queries.getDocumentXml, { id }))).toBe(xml);
    }

    Object.assign(admin, await admin.onPhone());
    await expectEverything();
    await wipeAndRestore(server, join(dataDir, 'old.backup.gz'), [admin]);
    expect(await admin.refusal(queries.getDocument, { id: facts.acknowledgedId })).toMatchObject({ code: 'not_found' });
    await expectEverything();
    await resumeAsSuggested(admin);
    expect(await admin.call(commands.issueInvoice, freeTextSale())).toMatchObject({ encf: expect.any(String) });
  },
  120_000,
);

test('older data is backed up before it is migrated, and that backup restores in this version', async () => {
  const { options, remove } = await createTestStore();
  onTestFinished(remove);
  await wipeStore(options);
  const older = Object.keys(MIGRATIONS).slice(0, 12);
  const engine = await openEmbeddedEngine(join(options.dataDir, 'database'));
  await inTransaction(engine, async (run) => {
    await applyMigrations(run, older);
    await run("insert into taxpayers values ('101000007', 'Constructora', null, 'ACTIVO', '2027-01-01')", null);
  });
  await engine.close();
  // The command must reach only this test's own store, and leaves it as old as it was.
  vi.stubEnv('DATABASE_URL', '');
  await backup({ data: options.dataDir, to: join(options.dataDir, 'by-hand.gz') });
  expect(await verifyArchive(join(options.dataDir, 'by-hand.gz'))).toMatchObject({ migrations: older });
  await (await openStore(options, () => {})).close();

  const [name, ...others] = fs.readdirSync(join(options.dataDir, 'backups'));
  const path = join(options.dataDir, 'backups', name);
  expect([name, others, await verifyArchive(path)]).toMatchObject([
    expect.stringMatching(/^before-upgrade/),
    [],
    { migrations: older, rows: 1 },
  ]);
  await restoreStore(options, path, new Date());
  const store = await openStore(options, () => {});
  // With no business, a day's backup would only push out older ones.
  const tomorrow = () => new Date(Date.now() + 86_400_000);
  const keeper = startBackupKeeper(store.db, { dataDir: options.dataDir, now: tomorrow, onError: expect.unreachable });
  await keeper.look().finally(keeper.stop);
  const { rows } = await runAlone(store.db.engine)('select legal_name from taxpayers', []).finally(store.close);
  expect([rows, fs.readdirSync(join(options.dataDir, 'backups'))]).toEqual([[{ legal_name: 'Constructora' }], [name]]);
}, 120_000);
