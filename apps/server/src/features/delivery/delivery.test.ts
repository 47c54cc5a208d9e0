import { commands, queries } from '@pos/core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const { simulator } = server;
afterEach(() => simulator.setFaults({}));
const MINUTE_MS = 60_000;
const E31 = { ecfType: 'E31', buyer: { taxId: '101000007', name: 'Constructora del Este SRL' } };
const SENDS = ['reception', 'summary'];

/** Moves the clock, then does what is due, including the poll that follows a reception. */
async function after(ms) {
  server.advance(ms);
  await server.running.outbox.flush();
  server.advance(1000);
  await server.running.outbox.flush();
}

async function fiscalShop(profile = {}) {
  const shop = await (await createTestShop(server, profile)).authorize();
  return {
    ...shop,
    sell: (changes = {}) => shop.admin.call(commands.issueInvoice, freeTextSale(changes)),
    read: ({ id }) => shop.admin.call(queries.getDocument, { id }),
    received: () => simulator.received().filter(({ rnc }) => rnc === shop.profile.rnc),
    fail: (faults) => simulator.setFaults(faults),
  };
}

test('a small E32 goes as a summary with its code; an E31 goes whole, byte for byte, and is polled', async () => {
  const shop = await fiscalShop();
  const [small, whole] = [await shop.sell(), await shop.sell(E31)];
  shop.fail({ inProcessPolls: 2 });
  await after(0);
  expect(await shop.read(small)).toMatchObject({ fiscalStatus: 'accepted', trackId: null });
  expect(await shop.read(whole)).toMatchObject({ fiscalStatus: 'sent', trackId: expect.any(String) });
  await after(MINUTE_MS);
  await after(MINUTE_MS);
  expect(await shop.read(whole)).toMatchObject({ fiscalStatus: 'accepted' });
  const xml = String(await shop.admin.call(queries.getDocumentXml, { id: whole.id }));
  expect(shop.received()).toMatchObject([
    { kind: 'summary', securityCode: small.securityCode },
    { kind: 'ecf', xml },
  ]);
  expect(await server.sql('select from outbox where business_id = $1', [shop.id])).toEqual([]);
});

test.each([
  [{ verdictInReception: true }, { fiscalStatus: 'accepted' }],
  [{ tokenExpired: true, times: 1 }, { fiscalStatus: 'accepted' }],
  [{ conditional: true }, { fiscalStatus: 'conditional', fiscalMessages: [{ text: expect.any(String) }] }],
  [
    { reject: { code: 7, message: 'Monto inválido' } },
    { fiscalStatus: 'rejected', undelivered: false, fiscalMessages: [{ text: 'Monto inválido' }] },
  ],
])('when DGII is told %j, both kinds end as %j after one send', async (faults, ending) => {
  const shop = await fiscalShop();
  const documents = [await shop.sell(), await shop.sell(E31)];
  shop.fail(faults);
  await after(0);
  for (const document of documents) expect(await shop.read(document)).toMatchObject(ending);
  expect(shop.received()).toHaveLength(2);
});

test.each([[{}], [E31]])(
  'after a lost reply and a restart, DGII is asked and nothing is sent twice (%j)',
  async (kind) => {
    const shop = await fiscalShop();
    const document = await shop.sell(kind);
    shop.fail({ loseReply: true, services: SENDS, times: 1 });
    await after(0);
    expect(await shop.read(document)).toMatchObject({ fiscalStatus: 'queued' });
    await server.stop();
    await server.start();
    await after(MINUTE_MS);
    expect(await shop.read(document)).toMatchObject({ fiscalStatus: 'accepted' });
    expect(shop.received()).toHaveLength(1);
  },
);

test.each([[{}], [E31]])('a number that another program used is rejected, not taken for ours (%j)', async (kind) => {
  const other = await fiscalShop();
  await other.sell({ ...kind, payments: [{ method: 'card', amount: '1062' }] });
  await after(0);
  const shop = await fiscalShop({ rnc: other.profile.rnc });
  const document = await shop.sell(kind);
  shop.fail({ down: 'drop', services: SENDS, times: 1 });
  await after(0);
  await after(MINUTE_MS);
  expect(await shop.read(document)).toMatchObject({ fiscalStatus: 'rejected', undelivered: false });
});

test('in an outage receipts carry the legend, eight failures over an hour mark them undelivered, and all go in order afterwards', async () => {
  const shop = await fiscalShop();
  const first = await shop.sell(E31);
  shop.fail({ down: '503' });
  const start = server.now().getTime();
  await after(0);
  expect(await shop.read(first)).toMatchObject({ fiscalStatus: 'queued', contingency: true });

  const later = [];
  for (let count = 0; count < 9; count++) {
    later.push(await shop.sell());
    await server.running.outbox.flush();
  }
  expect(later.every(({ contingency }) => contingency)).toBe(true);
  let minutes = 0;
  while ((await shop.read(first)).fiscalStatus === 'queued' && minutes++ < 100) await after(MINUTE_MS);
  expect(server.now().getTime() - start).toBeGreaterThan(60 * MINUTE_MS);
  expect(await shop.read(first)).toMatchObject({
    fiscalStatus: 'rejected',
    undelivered: true,
    encf: first.encf,
    securityCode: first.securityCode,
  });

  shop.fail({});
  const last = await shop.sell();
  await after(0);
  expect(shop.received().map(({ encf }) => encf)).toEqual([first, ...later, last].map(({ encf }) => encf));
  expect(await shop.read(first)).toMatchObject({
    fiscalStatus: 'accepted',
    undelivered: false,
    contingency: false,
    fiscalMessages: [],
  });
  expect(await shop.sell()).toMatchObject({ contingency: false });
});

test("an unreadable reply is kept as the reason, and holds up neither the business's next document nor another's", async () => {
  const [shop, other] = [await fiscalShop(), await fiscalShop()];
  const [odd, next, others] = [await shop.sell(), await shop.sell(), await other.sell()];
  shop.fail({ unknownState: true, rnc: shop.profile.rnc, services: ['summary'], times: 1 });
  await after(0);
  expect(await shop.read(odd)).toMatchObject({
    fiscalStatus: 'queued',
    fiscalMessages: [{ text: expect.any(String) }],
  });
  expect(await shop.read(next)).toMatchObject({ fiscalStatus: 'accepted' });
  expect(await other.read(others)).toMatchObject({ fiscalStatus: 'accepted' });
});
