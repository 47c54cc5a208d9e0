import { commands, queries } from '@pos/core';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../server';
import { createTestShop, freeTextSale, startTestServer } from '../testing';
import { acceptNewKey } from './installation';
import { openStore } from './store';

async function stoppedShop() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const shop = await (await createTestShop(server)).authorize();
  const sale = await shop.admin.call(commands.issueInvoice, freeTextSale());
  await server.stop();
  return { server, shop, sale };
}

test('a restart keeps sales, sessions and the next number; a store is not mistaken for another kind, or for an older one', async () => {
  const { server, shop, sale } = await stoppedShop();
  const { settings } = server;
  await expect(startServer({ ...settings, target: { ...settings.target, demo: true } })).rejects.toThrow(
    'not created as a demo',
  );
  await expect(startServer({ ...settings, target: 'dgii', manualOutbox: true })).rejects.toThrow(
    'cannot be pointed at DGII',
  );

  await server.start();
  expect(await shop.admin.call(queries.getDocument, { id: sale.id })).toMatchObject({
    securityCode: sale.securityCode,
  });
  expect(await shop.admin.call(commands.issueInvoice, freeTextSale())).toMatchObject({ encf: 'E320000000002' });
  await server.sql("insert into migrations (name) values ('999-future')");
  await server.stop();
  await expect(server.start()).rejects.toThrow('written by a newer version');
});

test('another secret key is refused until it is accepted, and then each certificate must be uploaded again', async () => {
  const { server, shop } = await stoppedShop();
  server.settings.secretKey = 'ab'.repeat(32);
  await expect(server.start()).rejects.toThrow('accept-new-key');
  const store = await openStore(server.settings, server.settings.logError);
  await store.db.transaction((tx) => acceptNewKey(tx, store.key, server.now()));
  await store.close();

  await server.start();
  expect(await shop.admin.refusal(queries.getBusiness)).toMatchObject({ code: 'unauthenticated' });
  const admin = await shop.admin.onPhone();
  expect(await admin.refusal(commands.issueInvoice, freeTextSale())).toMatchObject({ code: 'certificate_expired' });
});
