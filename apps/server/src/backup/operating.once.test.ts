import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { commands, queries } from '@pos/core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { backup, restore } from '../cli/backups';
import { createClient, createTestShop, freeTextSale, runProgram, startTestServer } from '../testing';
import { backUp } from '../testing/backups';
import { readArchive, writeArchive } from './archive';
import { startBackupKeeper } from './keeper';
import { restoreBackup } from './restore';

const DAY_MS = 86_400_000;
const server = await startTestServer({ manualOutbox: true });
const scratch = fs.mkdtempSync(join(tmpdir(), 'pos-backups-'));
afterAll(() => server.close().finally(() => fs.rmSync(scratch, { recursive: true })));
const shop = await (await createTestShop(server)).authorize();
const { dataDir } = server.settings;
// The commands must reach only this test's own store.
for (const name of ['DATABASE_URL', 'POS_SECRET_KEY', 'POS_BACKUP_DIR']) vi.stubEnv(name, '');

test('one backup is made a day, the oldest daily ones go, and Settings shows the last and any failure', async () => {
  const folder = join(scratch, 'daily');
  const errors = [];
  const options = {
    dataDir: scratch,
    folder,
    kept: 2,
    now: server.now,
    onError: (error) => errors.push(error.message),
  };
  const keeper = startBackupKeeper(server.running.services.db, options);
  onTestFinished(keeper.stop);
  const status = () => shop.admin.call(queries.getBackupStatus);
  expect(await status()).toEqual({ dailyKept: 14, last: null, failure: null });

  fs.writeFileSync(folder, 'in the way');
  await keeper.look();
  expect([errors.length, await status()]).toMatchObject([1, { last: null, failure: { reason: 'other' } }]);
  fs.rmSync(folder);
  fs.mkdirSync(folder);
  for (const name of ['manual.backup.gz', 'daily-x.backup.gz.1.partial', 'video.partial'])
    fs.writeFileSync(join(folder, name), '');
  const days = [];
  for (let day = 0; day < 3; day++) {
    server.advance(DAY_MS);
    await keeper.look();
    const { last } = await status();
    await keeper.look();
    expect(await status()).toMatchObject({ last, failure: null });
    days.push(last.madeAt.slice(0, 10));
  }
  expect(fs.readdirSync(folder).map((name) => name.slice(0, 16))).toEqual([
    `daily-${days[1]}`,
    `daily-${days[2]}`,
    'manual.backup.gz',
    'video.partial',
  ]);
});

test('a file that is cut short, altered, foreign or newer is refused before anything is written', async () => {
  const whole = fs.readFileSync(await backUp(server));
  const text = String(gunzipSync(whole));
  const target = join(scratch, 'untouched');
  const refusalOf = async (content, more = {}) => {
    fs.writeFileSync(join(scratch, 'given'), content);
    return restoreBackup(join(scratch, 'given'), { dataDir: target, now: new Date(), ...more }).catch(
      ({ message }) => message,
    );
  };
  const rewritten = async (header) => {
    const parts = readArchive(await backUp(server));
    await writeArchive(
      join(scratch, 'rewritten'),
      (async function* () {
        for await (const part of parts) yield part.header ? { header: { ...part.header, ...header } } : part;
      })(),
    );
    return fs.readFileSync(join(scratch, 'rewritten'));
  };
  expect(await refusalOf(whole.subarray(0, whole.length - 100))).toMatch('is damaged');
  expect(await refusalOf(gzipSync(text.slice(0, text.lastIndexOf('{"rows"'))))).toMatch('it is incomplete');
  expect(await refusalOf(gzipSync(text.replace('Ferretería', 'Ferreteria')))).toMatch('checksum does not match');
  for (const foreign of ['', 'nombre,precio\n', gzipSync('{}\n')])
    expect(await refusalOf(foreign)).toMatch('is not a backup');
  expect(await refusalOf(await rewritten({ format: 2 }))).toMatch('newer version');
  expect(await refusalOf(await rewritten({ migrations: ['999-future'] }))).toMatch('newer version');
  expect(await refusalOf(whole)).toMatch('needs the secret key');
  expect(await refusalOf(whole, { secretKey: 'ab'.repeat(32) })).toMatch('needs the secret key');
  expect(fs.existsSync(target)).toBe(false);
  expect(await refusalOf(whole, { dataDir, replace: true })).toMatch('is in use');
});

test('the command line backs up a running server, and restores over its data only when told', async () => {
  const sale = await shop.admin.call(commands.issueInvoice, freeTextSale());
  const file = join(scratch, 'by hand.gz');
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  await backup({ data: dataDir, to: file });
  await expect(backup({ data: dataDir, to: file })).rejects.toThrow('already exists');
  await expect(backup({ data: scratch })).rejects.toThrow('There is no database');
  await server.stop();
  await expect(restoreBackup(file, { dataDir, now: new Date() })).rejects.toThrow('Add --replace');

  fs.rmSync(join(dataDir, 'secret.key'));
  await backup({ data: dataDir });
  expect([printed.mock.lastCall[0], fs.existsSync(join(dataDir, 'secret.key'))]).toEqual([
    expect.stringMatching('is NOT in'),
    false,
  ]);
  await restore(file, { data: dataDir, replace: true, withoutKey: true });
  expect(printed.mock.calls.join()).toMatch(/Saved and verified.*upload its certificate again/s);
  expect(fs.readdirSync(dataDir).filter((name) => name.startsWith('database.before-restore'))).toHaveLength(1);
  expect(fs.statSync(join(dataDir, 'database')).mode & 0o077).toBe(0);
  await server.start();
  Object.assign(shop.admin, await shop.admin.onPhone());
  expect(await shop.admin.call(queries.getDocument, { id: sale.id })).toMatchObject({
    securityCode: sale.securityCode,
  });
}, 120_000);

test('on a full disk a write is refused in plain words, and the server goes on once there is room', async () => {
  const { id, admin } = await createTestShop(server);
  await server.stop();
  const flag = join(scratch, 'full');
  const env = {
    NODE_OPTIONS: `--require ${JSON.stringify(join(import.meta.dirname, '../testing/full-disk.cjs'))}`,
    FULL_DISK_FLAG: flag,
    POS_DGII_SIMULATOR_URL: server.simulator.url,
  };
  const program = runProgram(['serve', '--port', '0', '--data', dataDir], env);
  onTestFinished(() => program.stop());
  const client = createClient((await program.started()).url, admin.token, id);
  await client.call(commands.issueInvoice, freeTextSale());

  fs.writeFileSync(flag, '');
  const sale = freeTextSale();
  for (let tries = 0; tries < 2; tries++) {
    expect(await client.refusal(commands.issueInvoice, sale)).toMatchObject({ code: 'storage_full', status: 507 });
  }
  fs.rmSync(flag);
  await expect.poll(async () => (await client.send(commands.issueInvoice, sale)).status, { timeout: 60_000 }).toBe(200);
  expect((await client.call(queries.listDocuments)).items.map(({ number }) => number)).toEqual([2, 1]);
}, 120_000);
