import { randomUUID } from 'node:crypto';
import { accountEndpoints, commands, push, queries } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createClient, createTestShop, freeTextSale, PASSWORD, PIN, startTestServer } from '../../testing';
import { backUp, openTill, resumeAsSuggested, wipeAndRestore } from '../../testing/backups';
import { highestUsed } from './highest-used';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const flush = () => server.running.outbox.flush();

async function sellingShop(ranges?) {
  const shop = await (await createTestShop(server)).authorize(ranges);
  const product = await shop.addProduct({ stock: 20 });
  await shop.setPin();
  const till = await openTill(server, shop, shop.cashier);
  const shift = { id: randomUUID(), registerId: shop.register.id, openingCash: '500', pin: PIN };
  return {
    ...{ ...shop, product, till, shift },
    read: ({ id }) => shop.admin.call(queries.getDocument, { id }),
    xmlOf: async ({ id }) => String(await shop.admin.call(queries.getDocumentXml, { id })),
    restore: async () => (await shop.admin.call(queries.getRestore)).restore,
    flags: () =>
      server.sql('select command_id as id, parked, problems from review_flags where business_id = $1', [shop.id]),
    sent: () => server.simulator.received().flatMap(({ rnc, encf }) => (rnc === shop.profile.rnc ? encf : [])),
    resume: (restore, next, more = {}) => ({ ranges: restore.ranges.map(({ id }) => ({ id, next })), ...more }),
  };
}

// One restore serves every test: each has a business of its own, and does its part before and after the backup.
const only32 = [{ ecfType: 'E32' }];
const [day, office, late, waiting, forged, grown, corrected] = [
  await sellingShop(),
  await sellingShop(only32),
  await sellingShop(only32),
  await sellingShop([{ end: 1 }]),
  await sellingShop(only32),
  await sellingShop([{ end: 1 }]),
  await sellingShop([{ ecfType: 'E31' }]),
];
const shops = [day, office, late, waiting, forged, grown, corrected];
for (const { till, shift } of shops.slice(1)) await till.openShift(shift);
await waiting.till.sellOne(waiting.product);
waiting.till.line.isDown = true;
const unnumbered = await waiting.till.sellOne(waiting.product);
waiting.till.line.isDown = false;
await waiting.till.pull();
await flush();
const { id: buyerId } = await corrected.addCustomer({ taxId: '101000007' });
const rejected = await corrected.admin.call(
  commands.issueInvoice,
  freeTextSale({ ecfType: 'E31', customerId: buyerId }),
);
server.simulator.setFaults({ reject: { secuenciaUtilizada: false } });
await flush();
server.simulator.setFaults({});
const path = await backUp(server);
server.advance(3_600_000);
await flush();
const reissue = () => corrected.admin.call(commands.reissueDocument, { id: rejected.id, encf: rejected.encf });
const correction = await reissue();

const [grownRange] = (await grown.admin.call(queries.listSequences)).items;
const extend = (end) =>
  grown.admin.call(commands.saveSequence, { id: grownRange.id, ecfType: 'E32', end, expiresOn: null });
await extend(3);
for (let count = 0; count < 3; count++) await grown.admin.call(commands.issueInvoice, freeTextSale());
await grown.till.pull();
await extend(9);
await grown.admin.call(commands.issueInvoice, freeTextSale());

await day.till.openShift(day.shift);
const { customer } = await day.till.addCustomer({ id: randomUUID(), name: 'Constructora', taxId: '101000007' });
const sales = [
  await day.till.sellOne(day.product),
  await day.till.sellOne(day.product, { ecfType: 'E31', customerId: customer.id }),
];
await day.till.recordShiftEvent({
  id: randomUUID(),
  shiftId: day.shift.id,
  kind: 'cashIn',
  amount: '25',
  description: 'Menudo',
});
await day.till.closeShift({ id: day.shift.id, counted: { cash: '1587', card: '0', transfer: '0' } });
await day.till.pull();

const [newProduct, newCustomer] = [await office.addProduct({ name: 'Varilla' }), await office.addCustomer()];
await office.till.pull();
const onCredit = await office.till.sellOne(newProduct, {
  customerId: newCustomer.id,
  payments: [{ method: 'credit', amount: '531' }],
});
for (let count = 0; count < 3; count++) await office.admin.call(commands.issueInvoice, freeTextSale());

const secondRange = await waiting.addRange({ next: 501, end: 900 });
const doubted = await forged.till.sellOne(forged.product);
await flush();
server.advance(60_000);
await flush();
await waiting.till.pull();
const lateSales = [await late.till.sellOne(late.product), await late.till.sellOne(late.product)];
const before = {
  documents: await Promise.all(sales.map(day.read)),
  xml: await Promise.all(sales.map(day.xmlOf)),
  shift: await day.admin.call(queries.getShift, { id: day.shift.id }),
  numbered: await waiting.xmlOf(unnumbered),
};
server.advance(3_600_000);
await wipeAndRestore(
  server,
  path,
  shops.map(({ admin }) => admin),
);

test("an administrator at the till brings back a cashier's day: shift, customer, numbers and signed bytes", async () => {
  await openTill(server, day, day.admin, day.till.device);
  await flush();
  const withoutTrack = (document) => ({ ...document, trackId: null });
  expect((await Promise.all(sales.map(day.read))).map(withoutTrack)).toEqual(before.documents.map(withoutTrack));
  expect(await Promise.all(sales.map(day.xmlOf))).toEqual(before.xml);
  expect(await day.admin.call(queries.getShift, { id: day.shift.id })).toEqual(before.shift);
  expect(day.sent().sort()).toEqual(['E310000000001', 'E320000000001']);

  await day.till.signInAgain();
  expect([await day.stockOf(day.product), await day.flags()]).toEqual(['18', []]);
  expect(day.till.getSnapshot()).toMatchObject({ troubled: [], business: { numberingHeld: true } });
});

describe('a shop that also invoiced away from the till', () => {
  let slip = null;

  test('gives no number meanwhile: the till sells on slips, and a program is refused', async () => {
    await office.till.signInAgain();
    slip = await office.till.sellOne(office.product);
    await flush();
    expect(await office.read(slip)).toMatchObject({ encf: null, fiscalStatus: 'queued', number: 101 });
    const token = await createClient(server.url).call(accountEndpoints.signIn, {
      email: office.seller.email,
      password: PASSWORD,
    });
    const program = createClient(server.url, token.token, office.id);
    expect(await program.refusal(commands.issueInvoice, freeTextSale())).toMatchObject({ code: 'numbering_held' });
  });

  test('keeps a sale whose product and customer the backup lacks, and says so', async () => {
    expect(await office.read(onCredit)).toMatchObject({
      encf: onCredit.encf,
      balance: '531.00',
      lines: [{ productId: null, description: 'Varilla' }],
    });
    expect((await office.everything()).customers).toMatchObject([{ id: newCustomer.id, balance: '531.00' }]);
    expect(await office.flags()).toMatchObject([
      { id: onCredit.id, parked: false, problems: [{ lost: 'product' }, { lost: 'customer' }] },
    ]);
  });

  test('resumes only above what DGII holds, and lists the numbers that nobody brought back', async () => {
    const unasked = await office.restore();
    expect(unasked).toMatchObject({ waitingSales: 1, ranges: [{ tillsHighest: 1, dgiiAsked: false }] });
    expect(await office.admin.refusal(commands.resumeNumbering, office.resume(unasked, 2))).toMatchObject({
      code: 'dgii_not_asked',
    });
    server.simulator.setFaults({ down: '503' });
    expect(await office.admin.refusal(commands.askDgiiAboutRanges)).toMatchObject({ code: 'dgii_unreachable' });
    server.simulator.setFaults({});
    const asked = await office.admin.call(commands.askDgiiAboutRanges);
    expect(asked.ranges).toMatchObject([{ dgiiHighest: 4, lowestNext: 5, unrecovered: [{ from: 2, to: 4 }] }]);
    expect(await office.admin.refusal(commands.resumeNumbering, office.resume(asked, 4))).toMatchObject({
      errors: [{ field: 'ranges.0.next', code: 'number_used' }],
    });
    await office.admin.call(commands.resumeNumbering, office.resume(asked, 5));
    await flush();
    expect(await office.read(slip)).toMatchObject({ encf: 'E320000000005', fiscalStatus: 'accepted' });
    expect(await office.admin.refusal(commands.resumeNumbering, office.resume(asked, 9))).toMatchObject({
      code: 'nothing_to_resume',
    });
  });
});

test('a till that returns after numbering resumed too low moves the range on, and a clash is parked', async () => {
  await late.admin.call(commands.resumeNumbering, late.resume(await late.restore(), 1, { withoutDgii: true }));
  const usurper = await late.admin.call(commands.issueInvoice, freeTextSale());
  await late.till.signInAgain();
  expect(await late.flags()).toMatchObject([
    { id: lateSales[0].id, parked: true, problems: [{ code: 'encf_issued_again', encf: usurper.encf }] },
  ]);
  expect(await late.read(lateSales[1])).toMatchObject({ encf: 'E320000000002' });
  expect(await late.till.sellOne(late.product)).toMatchObject({ encf: 'E320000000003' });
});

test('a sale that was numbered after the backup gets that e-CF back, and its range with it', async () => {
  expect(await waiting.read(unnumbered)).toMatchObject({ encf: null });
  await waiting.till.signInAgain();
  expect(await waiting.xmlOf(unnumbered)).toBe(before.numbered);
  expect((await waiting.restore()).ranges).toMatchObject([{ id: secondRange.id, tillsHighest: 501, lowestNext: 502 }]);
});

test('a copy that was altered, or is of another business, is parked and never signed', async () => {
  const { id, name, input, proof } = JSON.parse(
    forged.till.device.store.records.get(`history/${forged.id}/${forged.cashier.userId}/${doubted.id}`),
  );
  const replay = async ({ admin }, sealed) =>
    (await admin.call(push, { commands: [{ id, name, input, proof: sealed }] })).results[0];
  const parked = { outcome: 'parked', problem: { code: 'replay_unproven' } };
  expect(await replay(forged, proof.sealed.replace('<MontoTotal>531.00', '<MontoTotal>531.01'))).toMatchObject(parked);
  expect(await replay(day, proof.sealed)).toMatchObject(parked);
  expect(await replay(forged, '')).toMatchObject(parked);
  expect(await forged.admin.refusal(queries.getDocument, { id })).toMatchObject({ code: 'not_found' });
  expect(await replay(forged, proof.sealed)).toMatchObject({ outcome: 'done' });
});

test('a range that grew after the backup grows again, and DGII is asked about what is added to it', async () => {
  await grown.admin.call(commands.askDgiiAboutRanges);
  await grown.till.signInAgain();
  expect((await grown.restore()).ranges).toMatchObject([{ end: 3, tillsHighest: 3, dgiiAsked: false }]);
  await grown.admin.call(commands.askDgiiAboutRanges);
  await extend(9);
  expect((await grown.restore()).ranges).toMatchObject([{ dgiiAsked: false }]);
  expect((await resumeAsSuggested(grown.admin)).ranges).toMatchObject([{ dgiiHighest: 4, next: 5 }]);
});

test('no number is voided before it is known which were used', async () => {
  const [{ ecfType, end }] = (await corrected.restore()).ranges;
  const voiding = { id: randomUUID(), spans: [{ ecfType, from: 2, to: end }] };
  expect(await corrected.admin.refusal(commands.voidNumbers, voiding)).toMatchObject({ code: 'numbering_held' });
});

test('a number whose rejection is heard of again is not free: its correction may have used it', async () => {
  await flush();
  await corrected.till.signInAgain();
  await resumeAsSuggested(corrected.admin);
  expect([correction.encf, (await reissue()).encf]).toEqual(['E310000000001', 'E310000000002']);
});

test('a parked sale that the administrator has settled is not asked for again', async () => {
  const input = freeTextSale();
  const ids = [input.id];
  Object.assign(grown.cashier, await grown.cashier.onPhone());
  await grown.cashier.call(push, {
    commands: [{ id: input.id, name: 'issueInvoice', input, completedOfflineAt: server.now().toISOString() }],
  });
  expect(await grown.cashier.call(queries.findLostCommands, { ids })).toEqual({ ids });
  const { items } = await grown.admin.call(queries.listReviewFlags, { status: 'open' });
  await grown.admin.call(commands.resolveFlag, { id: items[0].id, note: 'Facturada a mano' });
  expect(await grown.cashier.call(queries.findLostCommands, { ids })).toEqual({ ids: [] });
});

test('the same backup restored again finds the numbers given beyond those that the first restore skipped', async () => {
  await resumeAsSuggested(forged.admin);
  expect(await forged.admin.call(commands.issueInvoice, freeTextSale())).toMatchObject({ encf: 'E320000000102' });
  await flush();
  await wipeAndRestore(server, path, [forged.admin, day.admin]);
  await forged.till.signInAgain();
  expect((await resumeAsSuggested(forged.admin)).ranges).toMatchObject([{ dgiiHighest: 102, next: 103 }]);

  await day.till.signInAgain();
  expect(await Promise.all(sales.map(day.xmlOf))).toEqual(before.xml);
  expect([await day.stockOf(day.product), await day.flags()]).toEqual(['18', []]);
});

test.each([
  [[], null],
  [[1], 1],
  [[1, 2, 22], 22],
  [[1, 2, 122, 123], 123],
  [Array.from({ length: 30_000 }, (_, index) => index + 1).filter((number) => number % 7 > 0), 30_000],
  [Array.from({ length: 50_000 }, (_, index) => index + 1), 40_000],
])('the highest number at DGII is found past gaps, in few questions (%#)', async (numbers, expected) => {
  const [used, asked] = [new Set(numbers), []];
  expect(await highestUsed(1, 40_000, async (number) => asked.push(number) > 0 && used.has(number))).toBe(expected);
  expect(asked.length).toBeLessThan(300);
});
