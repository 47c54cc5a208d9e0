import { commands, queries } from '@pos/core';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../server';
import { createClient, createTestShop, freeTextSale, startTestServer } from '../../testing';

test('two servers on one PostgreSQL share the numbers, and each e-CF goes to DGII once', async () => {
  const server = await startTestServer();
  const twin = await startServer(server.settings);
  onTestFinished(() => twin.close().then(server.close));
  const shop = await (await createTestShop(server)).authorize();
  const clients = [shop.admin, createClient(twin.url, shop.admin.token, shop.id)];
  await Promise.all(
    Array.from({ length: 30 }, () => freeTextSale()).flatMap((sale) =>
      clients.map((client) => client.call(commands.issueInvoice, sale)),
    ),
  );
  const accepted = async () =>
    (await shop.admin.call(queries.listDocuments, { fiscalStatus: 'accepted' })).items.length;
  await expect.poll(accepted, { timeout: 60_000 }).toBe(30);
  expect(server.simulator.received().map(({ encf }) => Number(encf.slice(3)))).toEqual(
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
});
