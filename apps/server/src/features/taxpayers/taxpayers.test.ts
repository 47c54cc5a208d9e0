import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountEndpoints, commands, queries } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { loadRegistryFile } from '../../cli/registry';
import { createClient, createTestShop, freeTextSale, startTestServer } from '../../testing';
import { REGISTRY_SAMPLE, testPng } from '../../testing/taxpayers';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const FAILS_CHECK = '101000001';

describe("DGII's registry", () => {
  const load = (flags) => server.running.services.db.transaction((tx) => loadRegistryFile(tx, flags));

  test('is silent until loaded, answers the set-up link, and is replaced whole or not at all', async () => {
    const token = new URL(server.running.setUpUrl).searchParams.get('token');
    const stranger = createClient(server.url);
    const atSetUp = [accountEndpoints.findSetUpTaxpayer, { token, taxId: '1-99-99001-3' }];
    expect(await stranger.call(...atSetUp)).toEqual({ taxpayer: null });
    expect(await load({ file: REGISTRY_SAMPLE })).toBe('Loaded 11 taxpayers.');
    expect((await stranger.call(...atSetUp)).taxpayer).toMatchObject({ tradeName: 'CONSTRUPEÑA', active: true });
    const refusal = { code: 'setup_link_invalid' };
    expect(await stranger.refusal(atSetUp[0], { ...atSetUp[1], token: 'wrong' })).toMatchObject(refusal);

    const { cashier } = await createTestShop(server);
    expect(await stranger.refusal(...atSetUp)).toMatchObject(refusal);
    const find = async (taxId) => (await cashier.call(queries.findTaxpayer, { taxId })).taxpayer;
    expect(await find('199990021')).toMatchObject({ status: 'SUSPENDIDO', active: false });
    expect(await find('001-9999901-2')).toMatchObject({ legalName: 'MARÍA INVENTADA NÚÑEZ' });

    const file = join(server.settings.dataDir, 'short.txt');
    const [, second] = readFileSync(REGISTRY_SAMPLE, 'latin1').split('\n');
    writeFileSync(file, `${second.replace('SUSPENDIDO', 'ACTIVO')}\n${second}`, 'latin1');
    await expect(load({ file })).rejects.toThrow(/nothing has changed.*cut short/);
    await expect(load({ file: `${file}.zip` })).rejects.toThrow('no such file');
    expect(await find('199990021')).toMatchObject({ active: false });
    expect(await load({ file, acceptSmaller: true })).toBe('Loaded 1 taxpayers.\nRepeated numbers skipped: 1.');
    expect([await find('199990021'), await find('199990013')]).toEqual([
      expect.objectContaining({ active: true }),
      null,
    ]);
    expect(await server.sql("select relrowsecurity from pg_class where relname = 'taxpayers'")).toEqual([
      { relrowsecurity: true },
    ]);
  });
});

describe('the logo', () => {
  const upload = (bytes) => [commands.saveLogo, { file: Buffer.from(bytes).toString('base64') }];

  test('is on letter PDFs and the public page of earlier documents too, until it is removed', async () => {
    const shop = await createTestShop(server);
    const { id, publicPath } = await shop.seller.call(commands.issueInvoice, freeTextSale());
    const fetched = async (path) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
    const shown = async () => [
      (await shop.seller.call(queries.getDocumentPdf, { id, paper: 'letter' })).includes('/Image'),
      (await fetched(`${publicPath}/pdf`)).includes('/Image'),
      (await fetched(publicPath)).includes('<img'),
    ];
    const saved = await shop.admin.call(...upload(testPng()));
    expect(saved).toMatchObject({ mediaType: 'image/png', width: 40, height: 20 });
    await shop.admin.call(commands.saveBusiness, shop.profile);
    expect((await shop.everything()).business[0].logoId).toBe(saved.id);
    expect(await shown()).toEqual([true, true, true]);
    await shop.admin.call(commands.removeLogo);
    expect(await shown()).toEqual([false, false, false]);
    expect(await shop.cashier.call(queries.getLogo)).toEqual({ logo: null });
  });

  test.each([
    ['text', Buffer.from('logo'), 'logo_unreadable'],
    ['half a PNG', testPng().subarray(0, 60), 'logo_unreadable'],
    ['a PNG with a changed byte', testPng().fill(7, 50, 51), 'logo_unreadable'],
    ['a JPEG with no picture', Buffer.from('ffd8ffda0002ffd9', 'hex'), 'logo_unreadable'],
    ['too many pixels', testPng(1201, 2), 'logo_too_large'],
    ['too many bytes', Buffer.alloc(300_000), 'logo_too_large'],
  ])('is refused for %s', async (_name, bytes, code) => {
    const { admin } = await createTestShop(server);
    expect((await admin.refusal(...upload(bytes))).errors).toMatchObject([{ field: 'file', code }]);
  });
});

describe('an id that fails the check digit', () => {
  test('is confirmed by an accountant, on a record that outlasts edits until the id changes', async () => {
    const shop = await createTestShop(server);
    const { id, name } = await shop.addCustomer({ creditLimit: '500' });
    const confirm = (taxId) => [commands.confirmCustomerTaxId, { id, taxId }];
    expect((await shop.accountant.refusal(...confirm('101000007'))).errors).toMatchObject([
      { code: 'nothing_to_confirm' },
    ]);
    const { taxIdConfirmation, ...confirmed } = await shop.accountant.call(...confirm(FAILS_CHECK));
    expect(confirmed).toMatchObject({ name, taxId: FAILS_CHECK, creditLimit: '500.00' });
    expect(taxIdConfirmation).toEqual({ byName: shop.accountant.name, at: expect.any(String) });
    expect((await shop.seller.call(queries.listCustomers, { search: FAILS_CHECK })).items).toHaveLength(1);

    const save = (taxId) => [commands.saveCustomer, { id, name: 'Otro nombre', taxId, taxIdConfirmed: true }];
    expect(await shop.seller.call(...save(FAILS_CHECK))).toMatchObject({ taxIdConfirmation });
    expect(await shop.seller.refusal(...save('101000002'))).toMatchObject({ code: 'forbidden' });
    expect(await shop.seller.call(...save('101000007'))).toMatchObject({ taxIdConfirmation: null });
    expect(
      await shop.accountant.refusal(commands.confirmCustomerTaxId, { id: randomUUID(), taxId: FAILS_CHECK }),
    ).toMatchObject({ code: 'not_found' });
  });

  test("is on record as the business's own RNC too", async () => {
    const { admin, profile } = await createTestShop(server);
    const saved = await admin.call(commands.saveBusiness, { ...profile, rnc: FAILS_CHECK, rncConfirmed: true });
    expect(saved.rncConfirmation).toMatchObject({ byName: admin.name });
    expect(await admin.call(commands.saveBusiness, profile)).toMatchObject({ rncConfirmation: null });
  });
});
