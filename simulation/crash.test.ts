import { commands } from '@pos/core';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, createTestShop, freeTextSale, runProgram, startTestServer } from '../apps/server/src/testing';
import { createDice } from './world';

const KILLS = Number(process.env.KILLS ?? 3);
const CLIENTS = 4;

test(`the server, killed ${KILLS} times under load, keeps every sale that it acknowledged`, {
  timeout: KILLS * 60_000,
}, async () => {
  const server = await startTestServer({ manualOutbox: true });
  onTestFinished(() => server.close());
  const shop = await (await createTestShop(server)).authorize();
  const product = await shop.addProduct({ stock: 0 });
  await server.stop();
  const { dataDir, databaseUrl } = server.settings;
  const env = { POS_DGII_SIMULATOR_URL: server.simulator.url, ...(databaseUrl && { DATABASE_URL: databaseUrl }) };
  const dice = createDice(9);
  const acknowledged = new Map();
  const unanswered = [];

  for (let kill = 0; kill < KILLS; kill++) {
    const program = runProgram(['serve', '--port', '0', '--data', dataDir], env);
    const client = createClient((await program.started()).url, shop.seller.token, shop.id);
    const fatal = acknowledged.size + 5 + dice.below(40);
    async function sellUntilItDies() {
      for (;;) {
        const sale = unanswered.pop() ?? freeTextSale({ lines: [{ productId: product.id, qty: '2' }] });
        const document = await client
          .call(commands.issueInvoice, sale)
          .catch((error) => (error instanceof TypeError ? null : Promise.reject(error)));
        if (!document) return sale;
        acknowledged.set(document.id, `${document.encf} ${document.securityCode}`);
        // A moment later, so that it lands anywhere in the other clients' transactions.
        if (acknowledged.size === fatal) setTimeout(() => program.stop('SIGKILL'), dice.below(15));
      }
    }
    unanswered.push(
      ...(await Promise.all(Array.from({ length: CLIENTS }, sellUntilItDies)).finally(() => program.stop('SIGKILL'))),
    );
  }

  await server.start();
  await server.sql('delete from outbox_leases');
  await server.running.outbox.flush();
  const stored = await server.sql(
    'select id, number, fiscal_status, e.encf, security_code from documents d join ecfs e on e.document_id = d.id order by number',
  );
  const kept = new Map(stored.map(({ id, encf, security_code }) => [id, `${encf} ${security_code}`]));
  expect(new Map([...acknowledged.keys()].map((id) => [id, kept.get(id)]))).toEqual(acknowledged);
  expect(stored.length - acknowledged.size).toBeLessThanOrEqual(CLIENTS);
  expect(stored.map(({ number, encf, fiscal_status }) => [number, Number(encf.slice(3)), fiscal_status])).toEqual(
    stored.map((_, index) => [index + 1, index + 1, 'accepted']),
  );
  expect(
    server.simulator
      .received()
      .map(({ encf }) => encf)
      .sort(),
  ).toEqual(stored.map(({ encf }) => encf));
  expect(await shop.stockOf(product)).toBe(String(-2 * stored.length));
  console.log(`${process.env.TEST_ENGINE}: ${KILLS} kills, ${acknowledged.size} sales acknowledged and kept`);
});
