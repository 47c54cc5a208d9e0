import { randomUUID } from 'node:crypto';
import { commands, MAX_REPORTED_BLOCKS, push, queries } from '@pos/core';
import { createTestCertificate } from '@pos/dgii-simulator';
import { createApi, openShop, systemClock } from '@pos/sync';
import { MemoryStore } from '@pos/sync/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer, testCertificate } from '../../testing';
import { backUp, openTill, resumeAsSuggested, wipeAndRestore } from '../../testing/backups';
import { enrolByApi, keyOf, memoryVault, SIGNER_PASSWORD } from '../../testing/signing';
import { deviceAlias } from '../accounts';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const HOUR = 3_600_000;
const key = keyOf();
const BUYER = { taxId: '101000007', name: 'Constructora del Este SRL' };

/** A shop with ranges of 5 to 1,000, and a cashier at a device that the administrator has made a signing register. */
async function signingShop({ reserve = { E31: 4, E32: 10 }, end = 1000, certificate = key, beforeEnrolling } = {}) {
  const ranges = [
    { ecfType: 'E31', end },
    { next: 5, end },
  ];
  const shop = await (await createTestShop(server)).authorize(ranges);
  const product = await shop.addProduct({ name: 'Cemento «Ñ» & "gris"', stock: 100 });
  const shift = await shop.openShift();
  const device = { id: randomUUID(), store: new MemoryStore(), vault: memoryVault(), skewMs: 0, isLocked: false };
  const line = { isDown: false, loses: undefined, holds: undefined };
  async function open(person = shop.cashier, store = device.store) {
    const { token } = await person.onPhone(device.id);
    const unreliable = async (url, request) => {
      if (line.isDown) throw new TypeError('No network');
      // Without keep-alive, so that no request meets a connection that a restart has closed.
      const reply = await fetch(url, { ...request, headers: { ...request.headers, connection: 'close' } });
      if (line.holds?.test(url)) await new Promise(() => {});
      if (line.loses?.test(url)) throw new TypeError('Connection reset');
      return reply;
    };
    const tab = await openShop({
      ...{ businessId: shop.id, user: { id: person.userId, name: person.name }, store, newId: randomUUID },
      api: createApi({ baseUrl: server.url, token: () => token, fetch: unreliable }),
      // No timers: a round runs only when a command or the test asks, and the server is always waited for.
      clock: { ...systemClock, now: () => server.now().getTime() + device.skewMs, after: () => () => {} },
      vault: device.vault,
      isLocked: () => device.isLocked,
      onError: (error) => server.errors.push(error.stack),
    });
    if (!line.holds) await tab.pull();
    return tab;
  }
  await beforeEnrolling?.(shop);
  const office = await open(shop.admin);
  await office.signing.enrol({ registerId: shop.register.id, reserve, key: certificate });
  const till = await open();
  const cart = (changes = {}) => ({
    ...{ id: randomUUID(), shiftId: shift.id, lines: [{ productId: product.id, qty: '1' }] },
    ...{ payments: [{ method: 'cash', amount: '600' }], ...changes },
  });
  /** Also waits for the round that a sale starts. */
  async function sell(changes = {}, tab = till) {
    const { document, problem } = await tab.sell(cart(changes));
    await tab.pull();
    return document ?? problem;
  }
  const goOffline = (tab = till) => {
    line.isDown = true;
    return tab.pull();
  };
  const reconnect = (tab = till) => {
    line.isDown = false;
    return tab.pull();
  };
  const copyOfStore = () => Object.assign(new MemoryStore(), { records: new Map(device.store.records) });
  const queued = (id) => JSON.parse([...device.store.records].find(([name]) => name.match(`^queue/.*${id}`))[1]);
  return {
    ...{ shop, product, device, line, office, till, open, cart, sell, goOffline, reconnect, copyOfStore, queued },
    stored: (id) => shop.admin.call(queries.getDocument, { id }),
    xmlOf: async (id) => (await shop.admin.call(queries.getDocumentXml, { id })).toString(),
    flags: async () => (await shop.admin.call(queries.listReviewFlags)).items.flatMap(({ problems }) => problems),
    listed: async () => (await shop.admin.call(queries.listSigningRegisters)).items[0],
    rangeOf: async (type) => (await shop.everything()).sequences.find(({ ecfType }) => ecfType === type),
  };
}

describe('selling', () => {
  test('offline, an E32 and an E31 are complete, and DGII later accepts the very bytes, whatever was renamed', async () => {
    const { shop, product, sell, goOffline, reconnect, queued, stored, xmlOf, flags, listed } = await signingShop();
    const customer = await shop.addCustomer(BUYER);
    await reconnect();
    await goOffline();
    const credit = { ecfType: 'E31', customerId: customer.id, payments: [{ method: 'credit', amount: '531' }] };
    const receipts = [await sell(), await sell(credit)];
    expect(receipts).toMatchObject([
      { encf: 'E320000000991', contingency: true, securityCode: expect.stringMatching(/^.{6}$/) },
      { encf: 'E310000000997', contingency: true, sequenceExpiresOn: '2048-12-31' },
    ]);
    const signed = receipts.map(({ id }) => queued(id).input.signed.xml);
    await shop.addProduct({ id: product.id, name: 'Otro nombre', unit: 'sack', tracksStock: true });
    await shop.admin.call(commands.saveBusiness, { ...shop.profile, address: 'Otra calle 2' });

    await reconnect();
    await server.running.outbox.flush();
    server.advance(1000);
    await server.running.outbox.flush();
    for (const [index, { id, encf, securityCode, qrUrl, signedAt }] of receipts.entries()) {
      expect(await stored(id)).toMatchObject({ encf, securityCode, qrUrl, signedAt, fiscalStatus: 'accepted' });
      expect(await xmlOf(id)).toBe(signed[index]);
    }
    expect(await flags()).toEqual([]);
    expect(await shop.stockOf(product)).toBe('98');
    expect((await listed()).numbers.E32).toEqual({ used: 1, held: 9, voided: 0, setAside: 0 });
    expect((await shop.admin.call(queries.listSigningRegisters)).lastSlipAt).toBeNull();
  });

  test("online it signs too, tops up at half, and leaves the range's next number to other tills", async () => {
    const { shop, sell, till, rangeOf, device } = await signingShop();
    expect(await sell()).toMatchObject({ encf: 'E320000000991', number: 1, contingency: false });
    for (let sale = 0; sale < 4; sale++) await sell();
    expect(till.signing.status().numbers.E32).toEqual({ left: 10, obstacle: null });
    expect(await rangeOf('E32')).toMatchObject({ next: 5, end: 985 });
    expect(await shop.admin.call(commands.issueInvoice, freeTextSale())).toMatchObject({ encf: 'E320000000005' });

    const range = await rangeOf('E32');
    const errorOf = async (input) => (await shop.admin.refusal(commands.saveSequence, input)).errors[0].code;
    expect(await errorOf({ id: range.id, ecfType: 'E32', end: 990 })).toBe('number_leased');
    expect(await errorOf({ id: randomUUID(), ecfType: 'E32', next: 1000, end: 2000 })).toBe('number_leased');
    const spans = [{ ecfType: 'E32', from: 998, to: 1000 }];
    expect(await shop.admin.refusal(commands.voidNumbers, { id: randomUUID(), spans })).toMatchObject({
      code: 'not_voidable',
    });

    expect(await sell({ payments: [{ method: 'cash', amount: '1' }] })).toMatchObject({ code: 'underpaid' });
    device.isLocked = true;
    expect(await sell()).toMatchObject({ code: 'till_locked' });
    device.isLocked = false;
    device.store.full = true;
    await expect(sell()).rejects.toMatchObject({ name: 'StoreFailed' });
    device.store.full = false;
    expect(await sell()).toMatchObject({ encf: 'E320000000996' });
  });

  test('two tabs never take one number, nor give one cart two', async () => {
    const { till, open, cart, goOffline } = await signingShop();
    const tabs = [till, await open()];
    for (const tab of tabs) await goOffline(tab);
    const same = cart();
    const carts = [cart(), cart(), cart(), cart(), same, same];
    const sales = await Promise.all(carts.map((sale, index) => tabs[index % 2].sell(sale)));
    const numbers = sales.map(({ document }) => Number(document.encf.slice(3)));
    expect(numbers[4]).toBe(numbers[5]);
    expect(numbers.slice(0, 5).sort()).toEqual([991, 992, 993, 994, 995]);
  });

  test('out of numbers it gives slips, and a cart once left to the server is never signed', async () => {
    const { shop, till, sell, goOffline, reconnect, stored, cart, queued, device } = await signingShop({ end: 12 });
    await goOffline();
    const receipts = [await sell(), await sell(), await sell()];
    expect(receipts.map(({ encf }) => encf)).toEqual(['E320000000011', 'E320000000012', null]);
    expect(till.signing.status().numbers.E32.obstacle).toBe('no_numbers');
    const { id } = await sell();
    const { input } = queued(id);
    device.store.records.delete([...device.store.records.keys()].find((name) => name.match(`^queue/.*${id}`)));
    await reconnect();
    expect(await stored(receipts[2].id)).toMatchObject({ encf: 'E320000000005' });
    expect((await shop.admin.call(queries.listSigningRegisters)).lastSlipAt).not.toBeNull();

    expect(till.signing.status().numbers.E32.left).toBe(1);
    expect((await till.sell(cart(input))).document.encf).toBe('E320000000006');
  });

  test('a clock that is off, set back or set forward still gives e-CF that DGII accepts', async () => {
    const { sell, device, goOffline, reconnect, stored, flags } = await signingShop();
    const offBy = ({ signedAt }) => Math.round((Date.parse(signedAt) - server.now().getTime()) / HOUR) + 0;
    const business = { ecfType: 'E31', buyer: BUYER };
    device.skewMs = 5 * HOUR;
    await reconnect();
    await goOffline();
    const receipts = [await sell(business)];
    for (const skewMs of [-200_000 * HOUR, 35 * HOUR]) {
      device.skewMs = skewMs;
      receipts.push(await sell(business));
    }
    expect(receipts.map(offBy)).toEqual([0, 0, 30]);
    await reconnect();
    expect(await flags()).toMatchObject([{ code: 'wrong_clock' }]);
    for (const waitMs of [0, 31 * HOUR, 1000]) {
      server.advance(waitMs);
      await server.running.outbox.flush();
    }
    for (const { id, qrUrl } of receipts) expect(await stored(id)).toMatchObject({ qrUrl, fiscalStatus: 'accepted' });
  });

  test('with its certificate expired it gives slips, and a new one signs on from the same block', async () => {
    const notAfter = new Date(server.now().getTime() + HOUR);
    const certificate = keyOf(createTestCertificate({ password: SIGNER_PASSWORD, notAfter }));
    const { shop, office, till, device, sell, goOffline, reconnect, flags } = await signingShop({ certificate });
    await goOffline();
    expect(await sell()).toMatchObject({ encf: 'E320000000991' });
    server.advance(2 * HOUR);
    expect(await sell()).toMatchObject({ encf: null });
    expect(till.signing.status().numbers.E32.obstacle).toBe('certificate_expired');
    expect(await office.signing.oldestUnsent()).toBe(till.unsentSales()[0].signedAt);

    await reconnect(office);
    await office.signing.enrol({ registerId: shop.register.id, reserve: { E31: 4, E32: 10 }, key });
    await reconnect();
    expect(await sell()).toMatchObject({ encf: 'E320000000992' });
    expect([await flags(), device.vault.keys.size]).toEqual([[], 1]);
  });
});

describe("the server's checks", () => {
  test('a mismatch keeps the sale, sends nothing unsound, and goes to review', async () => {
    const { shop, device, sell, goOffline, queued, xmlOf, flags } = await signingShop();
    const phone = await shop.cashier.onPhone(device.id);
    const foreign = (await shop.admin.call(commands.issueInvoice, freeTextSale())).id;
    const otherCertificate = /<X509Certificate>.*<\/X509Certificate>/.exec(await xmlOf(foreign))[0];
    const inXml = (pattern, text) => (input) => {
      input.signed.xml = input.signed.xml.replace(pattern, text);
    };
    const cases = [
      ['content', 991, (input) => Object.assign(input.lines[0], { discount: '50.00' })],
      ['content', 992, inXml('<MontoTotal>531', '<MontoTotal>1')],
      ['signature', 993, inXml(/<SignatureValue>.{8}/, '<SignatureValue>AAAAAAAA')],
      ['signature', 994, inXml(/.*/, 'not XML')],
      ['certificate', 995, inXml(/<X509Certificate>.*<\/X509Certificate>/, otherCertificate)],
      ['time', 996, (input) => Object.assign(input.signed, { signedAt: '2040-01-01T00:00:00.000Z' })],
      ['lease', 6, (input) => Object.assign(input.signed, { encf: 'E320000000500' })],
      ['lease', 7, (input) => Object.assign(input.signed, { blockId: randomUUID() })],
      ['number_taken', 8, (input) => Object.assign(input.signed, { encf: 'E320000000991' })],
    ];
    await goOffline();
    for (const [fault, number, tamper] of cases) {
      const { id, name, input, completedOfflineAt } = queued((await sell()).id);
      tamper(input);
      const { results } = await phone.call(push, { commands: [{ id, name, input, completedOfflineAt }] });
      expect(Number(results[0].result.encf.slice(3))).toBe(number);
      expect((await flags()).find(({ code }) => code === 'signed_ecf_replaced')).toMatchObject({ fault });
      expect(await xmlOf(id)).toContain(otherCertificate);
    }
    await server.running.outbox.flush();
    const { items } = await shop.admin.call(queries.listDocuments);
    expect(items.map(({ fiscalStatus }) => fiscalStatus)).toEqual(Array(10).fill('accepted'));

    const { input } = queued((await sell()).id);
    expect(await phone.refusal(commands.issueInvoice, input)).toMatchObject({ errors: [{ field: 'signed' }] });
  });

  test('what the server signs in its place has the issuer and dates of the business, from any device', async () => {
    const { shop, device, sell, goOffline, queued, xmlOf, stored } = await signingShop();
    await goOffline();
    for (const phone of [await shop.cashier.onPhone(device.id), await shop.cashier.onPhone()]) {
      const { id, name, input, completedOfflineAt } = queued((await sell({ ecfType: 'E31', buyer: BUYER })).id);
      Object.assign(input.signed, { signedAt: '2021-03-04T15:00:00.000Z', sequenceExpiresOn: '2099-12-31' });
      input.signed.issuer.legalName = 'Otra Empresa';
      await phone.call(push, { commands: [{ id, name, input, completedOfflineAt }] });
      expect(await xmlOf(id)).not.toMatch(/Otra Empresa|04-03-2021|31-12-2099/);
      expect((await stored(id)).issuer.legalName).toBe(shop.profile.legalName);
    }
  });

  test('a sound signature dated in the past goes to review, whenever the sale is said to have been made', async () => {
    const { shop, device, sell, goOffline, queued, flags } = await signingShop();
    await goOffline();
    const { id, name, input } = queued((await sell()).id);
    server.advance(HOUR);
    const phone = await shop.cashier.onPhone(device.id);
    await phone.call(queries.pull, { queue: 'empty' });
    await phone.call(push, { commands: [{ id, name, input, completedOfflineAt: server.now().toISOString() }] });
    expect(await flags()).toMatchObject([{ code: 'wrong_clock', claimedAt: input.signed.signedAt }]);
  });

  test('a parked sale keeps its e-CF when the administrator records it', async () => {
    const { shop, sell, goOffline, reconnect, stored } = await signingShop();
    await goOffline();
    const { id, encf, securityCode } = await sell();
    await shop.admin.call(commands.changeMember, { id: shop.cashier.userId, role: 'accountant' });
    await reconnect();
    const [flag] = (await shop.admin.call(queries.listReviewFlags)).items;
    await shop.admin.call(commands.resolveFlag, { id: flag.id, recordSale: true });
    expect(await stored(id)).toMatchObject({ encf, securityCode });
  });

  test('a register needs an authorized business, an installed app and a certificate that DGII takes', async () => {
    const { shop, office, device, listed } = await signingShop();
    const enrolment = { registerId: shop.register.id, reserve: { E31: 1, E32: 1 } };
    const business = keyOf(testCertificate(), 'contraseña');
    const mixed = { privateKey: business.privateKey, certificate: key.certificate };
    await expect(office.signing.enrol({ ...enrolment, key: mixed })).rejects.toMatchObject({
      problem: { code: 'dgii_sign_in_refused' },
    });
    expect(device.vault.keys.size).toBe(1);
    expect(await listed()).toMatchObject({
      sharesCertificate: false,
      certificate: { holderName: 'ENCARGADA DE CAJA' },
    });
    await office.signing.enrol(enrolment);
    await office.signing.enrol({ ...enrolment, key: business });
    expect(await listed()).toMatchObject({ sharesCertificate: true, reserve: enrolment.reserve });

    const input = { ...enrolment, id: randomUUID(), signedSeed: 'x' };
    expect(await shop.admin.refusal(commands.saveSigningRegister, input)).toMatchObject({ code: 'signing_needs_app' });
    const unauthorized = await (await createTestShop(server)).admin.onPhone();
    expect(await unauthorized.refusal(commands.saveSigningRegister, input)).toMatchObject({
      code: 'signing_unauthorized',
    });
    const lease = { id: randomUUID(), signingRegisterId: (await listed()).id, ecfType: 'E32', held: 0 };
    expect(await (await shop.cashier.onPhone()).refusal(commands.leaseBlock, lease)).toMatchObject({
      code: 'not_found',
    });
  });
});

describe('blocks', () => {
  test('one whose reply was lost is received later, by whoever is signed in', async () => {
    const { sell, line, office, listed } = await signingShop({ reserve: { E31: 0, E32: 2 } });
    line.loses = /number-blocks/;
    await sell();
    await office.pull();
    expect(office.signing.status().numbers.E32.left).toBe(2);
    expect((await listed()).numbers.E32).toEqual({ used: 1, held: 2, voided: 0, setAside: 0 });
  });

  test('a device that calls its blocks used up, and sends no sale, soon gets no more', async () => {
    const { shop, device, listed, rangeOf } = await signingShop();
    const [phone, { id }] = [await shop.cashier.onPhone(device.id), await listed()];
    for (let round = 0; round < 5; round++) {
      const { history, blocks } = await phone.call(queries.getLeaseTerms, { id });
      const usedUp = blocks.map(({ id, lease, end }) => ({ id, lease, next: end + 1, givenUp: false }));
      await phone.call(commands.reportBlocks, { id, history, blocks: usedUp, ended: false });
      await phone.send(commands.leaseBlock, { id: randomUUID(), signingRegisterId: id, ecfType: 'E32', held: 0 });
    }
    expect(await rangeOf('E32')).toMatchObject({ end: 970 });
  });

  test('a register that has used up more blocks than one report takes can still be retired', async () => {
    const { shop, office, device } = await signingShop();
    const name = `signing/${shop.id}/`;
    const record = JSON.parse(device.store.records.get(name));
    const usedUp = () => ({ ...record.blocks[0], id: randomUUID(), next: record.blocks[0].end + 1 });
    record.blocks.push(...Array.from({ length: MAX_REPORTED_BLOCKS }, usedUp));
    device.store.records.set(name, JSON.stringify(record));
    expect(await office.signing.retire()).toBe(14);
  });

  test('a restored profile gives its blocks up before it sells, and a second live copy stops the register', async () => {
    const { shop, till, line, cart, sell, open, copyOfStore, listed, flags } = await signingShop();
    const backup = copyOfStore();
    await sell();
    line.holds = /sync\/changes/;
    const hurried = await open(shop.cashier, backup);
    expect((await hurried.sell(cart())).document).toMatchObject({ encf: 'E320000000005' });
    line.holds = undefined;
    expect(await sell({}, await open(shop.cashier, backup))).toMatchObject({ encf: 'E320000000981' });
    expect((await listed()).numbers.E32).toEqual({ used: 2, held: 9, voided: 0, setAside: 9 });

    await till.pull();
    expect(await listed()).toMatchObject({ ending: 'copied' });
    expect(await sell()).toMatchObject({ encf: 'E320000000006' });
    expect(await flags()).toEqual([]);
  });

  test('restored and never connected, it repeats a number: the sale is kept under another, and flagged', async () => {
    const { shop, sell, open, copyOfStore, line, reconnect, stored, flags } = await signingShop();
    const backup = copyOfStore();
    const first = await sell();
    line.isDown = true;
    const restored = await open(shop.cashier, backup);
    const [repeated, fresh] = [await sell({}, restored), await sell({}, restored)];
    await reconnect(restored);
    const numbers = await Promise.all([first, repeated, fresh].map(async ({ id }) => (await stored(id)).encf));
    expect(numbers).toEqual(['E320000000991', 'E320000000005', 'E320000000992']);
    expect(await flags()).toMatchObject([{ fault: 'number_taken' }]);
    expect(await sell({}, restored)).toMatchObject({ encf: 'E320000000981' });
  });

  test('retiring voids the unused numbers, and none of a sale that is still unsent', async () => {
    const { shop, office, device, line, sell, goOffline, reconnect, stored, listed, flags } = await signingShop();
    await goOffline();
    const unsent = await sell();
    await expect(office.signing.retire()).rejects.toMatchObject({ name: 'Unreachable' });
    expect(await sell()).toMatchObject({ encf: null });
    line.isDown = false;
    expect(await office.signing.retire()).toBe(13);
    await reconnect();
    await server.running.outbox.flush();

    expect(await stored(unsent.id)).toMatchObject({ encf: 'E320000000991', fiscalStatus: 'accepted' });
    const spans = [
      { ecfType: 'E31', from: 997, to: 1000 },
      { ecfType: 'E32', from: 992, to: 1000 },
    ];
    expect((await shop.admin.call(queries.listVoidings)).items).toMatchObject([{ status: 'voided', spans }]);
    const { items: trail } = await shop.admin.call(queries.listAuditEvents, { search: 'encargada' });
    expect(trail.map(({ action }) => action)).toEqual(['signing_ended', 'signing_certificate']);
    expect(await listed()).toMatchObject({ ending: 'retired', numbers: { E32: { used: 1, held: 0, voided: 9 } } });
    expect([await flags(), device.vault.keys.size]).toEqual([[], 0]);
  });

  test.each(['device', 'register'])(
    'a revoked %s is signed out, its numbers are neither voided nor reused, and its sales count if it turns up',
    async (revoked) => {
      const { shop, device, sell, open, line, goOffline, stored, listed, flags, rangeOf } = await signingShop();
      await goOffline();
      const { id, encf } = await sell();
      const sessions = [await shop.cashier.onPhone(device.id), await shop.admin.onPhone(device.id)];
      await (revoked === 'device'
        ? shop.admin.call(commands.revokeDevice, { id: deviceAlias(shop.id, device.id), userId: shop.cashier.userId })
        : shop.admin.call(commands.revokeSigningRegister, { id: (await listed()).id }));
      for (const session of sessions) expect(await session.refusal(queries.pull)).toMatchObject({ status: 401 });
      expect(await listed()).toMatchObject({ ending: 'revoked', numbers: { E32: { held: 0, setAside: 10 } } });
      expect(await rangeOf('E32')).toMatchObject({ end: 990 });
      expect((await shop.admin.call(queries.listVoidings)).items).toEqual([]);

      line.isDown = false;
      const found = await open();
      expect(await stored(id)).toMatchObject({ encf });
      expect(await flags()).toMatchObject([{ code: 'signed_by_revoked' }]);
      expect([found.signing.status().state, device.vault.keys.size]).toEqual(['revoked', 0]);
      expect(await sell({}, found)).toMatchObject({ encf: 'E320000000005' });
    },
  );
});

test('a restore leases no block twice, whether its register reports, is lost, or is not in the backup', async () => {
  const [known, lost] = [await signingShop(), await signingShop()];
  let [path, ordinary] = [];
  const unknown = await signingShop({
    async beforeEnrolling(shop) {
      ordinary = await openTill(server, shop, shop.seller);
      path = await backUp(server);
    },
  });
  for (let sale = 0; sale < 5; sale++) await Promise.all([known.sell(), lost.sell()]);
  const delivered = await unknown.sell();
  await server.running.outbox.flush();
  await ordinary.pull();
  await known.goOffline();
  await unknown.goOffline();
  const unsent = await unknown.sell();
  await wipeAndRestore(
    server,
    path,
    [known, lost, unknown].map(({ shop }) => shop.admin),
  );
  await ordinary.signInAgain();

  /** What another device is leased now. */
  async function leaseAnother({ shop }) {
    await resumeAsSuggested(shop.admin).catch(() => {});
    const [phone, id] = [await shop.admin.onPhone(), randomUUID()];
    await enrolByApi(phone, { id, registerId: shop.register.id, reserve: { E31: 0, E32: 10 } });
    const lease = { id: randomUUID(), signingRegisterId: id, ecfType: 'E32', held: 0 };
    return (await phone.send(commands.leaseBlock, lease)).json();
  }
  expect(await leaseAnother(known)).toMatchObject({ code: 'no_numbers_to_lease' });
  expect(await known.listed()).toMatchObject({ awaited: true });
  known.line.isDown = false;
  await known.open();
  expect(await leaseAnother(known)).toMatchObject({ start: 976, end: 985 });
  expect(await known.rangeOf('E32')).toMatchObject({ end: 975 });
  expect((await known.listed()).numbers.E32).toEqual({ used: 5, held: 10, voided: 0, setAside: 0 });

  await lost.shop.admin.call(commands.revokeSigningRegister, { id: (await lost.listed()).id });
  expect(await leaseAnother(lost)).toMatchObject({ start: 881, end: 890 });
  const { ranges } = (await lost.shop.admin.call(queries.getRestore)).restore;
  expect(ranges.find(({ ecfType }) => ecfType === 'E32').unrecovered.at(-1)).toEqual({ from: 891, to: 990 });
  const overMargin = { id: randomUUID(), ecfType: 'E32', next: 900, end: 950 };
  expect(JSON.stringify(await lost.shop.admin.refusal(commands.saveSequence, overMargin))).toContain('number_leased');

  expect(await leaseAnother(unknown)).toMatchObject({ start: 981, end: 990 });
  unknown.line.isDown = false;
  expect(await unknown.sell({}, await unknown.open())).toMatchObject({ encf: 'E320000000993' });
  server.advance(1000);
  await server.running.outbox.flush();
  for (const { id, encf, securityCode } of [delivered, unsent]) {
    expect(await unknown.stored(id)).toMatchObject({ encf, securityCode, fiscalStatus: 'accepted' });
  }
  expect([await known.flags(), await unknown.flags()]).toEqual([[], []]);
});

test('a sale that tells a restored server of its block, and needs another number, takes none from that block', async () => {
  let path: string;
  const beforeEnrolling = async () => {
    path = await backUp(server);
  };
  const { shop, sell, goOffline, queued } = await signingShop({ end: 24, beforeEnrolling });
  await goOffline();
  const receipts = [await sell(), await sell(), await sell()];
  expect(receipts.map(({ encf }) => Number(encf.slice(3)))).toEqual([20, 21, 22]);
  await wipeAndRestore(server, path, [shop.admin]);
  const { restore } = await shop.admin.call(queries.getRestore);
  const ranges = restore.ranges.map(({ id }) => ({ id, next: 21 }));
  await shop.admin.call(commands.resumeNumbering, { ranges, withoutDgii: true });
  await shop.admin.call(commands.saveSequence, { id: randomUUID(), ecfType: 'E32', next: 25, end: 100 });

  const { id, name, input, completedOfflineAt } = queued(receipts[0].id);
  input.lines[0].discount = '50.00';
  const phone = await shop.cashier.onPhone();
  const { results } = await phone.call(push, { commands: [{ id, name, input, completedOfflineAt }] });
  expect(results[0].result.encf).toBe('E320000000025');
});
