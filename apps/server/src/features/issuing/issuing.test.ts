import { spawnSync } from 'node:child_process';
import { randomUUID, X509Certificate } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { commands, ECF_TYPES, push, queries } from '@pos/core';
import { createTestCertificate } from '@pos/dgii-simulator';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { textsOf, validate } from '../../../../../packages/dgii/src/testing/xml';
import { lacks } from '../../../../../testing/prerequisites';
import { NOT_FOUND } from '../../dgii/answer';
import { CERTIFICATE_PASSWORD, createTestShop, freeTextSale, startTestServer } from '../../testing';
import { ARCHIVE_SLICE } from './archive';

const server = await startTestServer({ manualOutbox: true });
server.setClock('2027-03-10T12:00:00-04:00');
afterAll(() => server.close());
const { simulator } = server;
const { dgii } = server.running.services;
const fail = (faults) => simulator.setFaults(faults);
afterEach(() => {
  fail({});
  vi.restoreAllMocks();
});
const MINUTE_MS = 60_000;
const E31 = { ecfType: 'E31', buyer: { taxId: '101000007', name: 'Constructora del Este SRL' } };
const KINDS = [[{}], [E31]];
const SENDS = ['reception', 'summary'];
const FREED = { reject: { message: 'La firma del documento no es válida', secuenciaUtilizada: false } };

/** Moves the clock, then does what is due, including the poll that follows a reception. */
async function after(ms = 0, times = 1) {
  for (let round = 0; round < times; round++) {
    for (const step of [ms, 1000]) {
      server.advance(step);
      await server.running.outbox.flush();
    }
  }
}

async function fiscalShop(profile = {}, ranges = [{ ecfType: 'E31' }, { ecfType: 'E32' }, { ecfType: 'E34' }]) {
  const shop = await (await createTestShop(server, profile)).authorize(ranges);
  const { admin, accountant } = shop;
  const sell = (changes = {}) => admin.call(commands.issueInvoice, freeTextSale(changes));
  return {
    ...shop,
    sell,
    async sellRejected(changes, faults = FREED) {
      const document = await sell(changes);
      fail(faults);
      await after();
      fail({});
      return document;
    },
    record: ({ id }) => accountant.call(queries.getFiscalRecord, { id }),
    overview: () => accountant.call(queries.getFiscalOverview),
    xml: async ({ id }) => String(await accountant.call(queries.getDocumentXml, { id })),
    reissue: ({ id, encf }, changes = {}) => accountant.call(commands.reissueDocument, { id, encf, ...changes }),
    received: () => simulator.received().filter(({ rnc }) => rnc === shop.profile.rnc),
    voidNumbers: (...spans) => admin.call(commands.voidNumbers, { id: randomUUID(), spans }),
    voidings: async () => (await accountant.call(queries.listVoidings)).items,
  };
}

describe('the fiscal screen', () => {
  test('counts and lists each standing, and says what a note waits for', async () => {
    const shop = await fiscalShop();
    await shop.sellRejected({}, {});
    await shop.sellRejected({}, { conditional: true });
    const invoice = await shop.sell(E31);
    const lines = [{ lineId: invoice.lines[0].id, qty: '1' }];
    const input = { id: randomUUID(), invoiceId: invoice.id, lines, refund: 'transfer' };
    const note = await shop.admin.call(commands.issueCreditNote, input);
    fail(FREED);
    await after();
    fail({});
    await after(MINUTE_MS);
    expect(await shop.overview()).toEqual({
      counts: { accepted: 1, conditional: 1, rejected: 1, queued: 1, sent: 0, undelivered: 0 },
      oldestWaitingSince: note.issuedAt,
      dgiiUnreachable: false,
    });
    const list = async (filters) => (await shop.accountant.call(queries.listFiscalEntries, filters)).items;
    expect(await list({ standing: 'queued' })).toMatchObject([
      { id: note.id, waitsFor: 'invoice', invoiceId: invoice.id },
    ]);
    expect(await list({ standing: 'rejected' })).toMatchObject([{ messages: [{ text: FREED.reject.message }] }]);
    expect(await list({ search: 'e320000000002' })).toMatchObject([{ standing: 'conditional' }]);

    await shop.reissue(invoice);
    await after(0, 2);
    expect((await shop.overview()).counts).toMatchObject({ accepted: 3, rejected: 0, queued: 0 });
    expect(shop.received().filter(({ encf }) => encf === note.encf)).toHaveLength(1);
  });

  test('a sale made offline with no number left says so, and is numbered once a range is entered', async () => {
    const shop = await fiscalShop({}, []);
    const phone = await shop.admin.onPhone();
    server.advance(MINUTE_MS);
    const input = freeTextSale();
    const completedOfflineAt = server.now().toISOString();
    await phone.call(push, { commands: [{ id: input.id, name: 'issueInvoice', input, completedOfflineAt }] });
    await after();
    expect(await shop.record(input)).toMatchObject({ standing: 'queued', encf: null, waitsFor: 'number' });
    await shop.addRange();
    await after();
    expect(await shop.record(input)).toMatchObject({ standing: 'accepted', waitsFor: null });
  });

  test.each(['xml', 'text', 'html'])("keeps DGII's reason when it comes as %s", async (replyAs) => {
    const shop = await fiscalShop();
    const document = await shop.sellRejected({}, { reject: { message: 'Monto inválido' }, replyAs });
    expect((await shop.record(document)).messages[0].text).toContain('Monto inválido');
    await after(MINUTE_MS);
    expect((await shop.record(document)).standing).toBe('rejected');
  });

  test('an E32 replaced by an E31 is counted once, and waits from its replacement', async () => {
    const shop = await fiscalShop();
    const { id, encf } = await shop.sellRejected({}, {});
    server.advance(600 * MINUTE_MS);
    const { signedAt } = await shop.admin.call(commands.upgradeInvoice, { id, encf, buyer: E31.buyer });
    expect(await shop.overview()).toMatchObject({ counts: { accepted: 0, queued: 1 }, oldestWaitingSince: signedAt });
    await after();
    expect(await shop.overview()).toMatchObject({ counts: { accepted: 1, queued: 0 }, oldestWaitingSince: null });
  });

  test('an undelivered e-CF cannot be reissued, and goes on a tap with the same bytes', async () => {
    const shop = await fiscalShop();
    const document = await shop.sell(E31);
    const { id, encf } = document;
    const xml = await shop.xml(document);
    fail({ down: '503' });
    await after(0);
    expect((await shop.accountant.refusal(commands.resendDocument, { id })).code).toBe('not_undelivered');
    await after(31 * MINUTE_MS, 6);
    expect((await shop.record(document)).standing).toBe('queued');
    await after(31 * MINUTE_MS);
    expect(await shop.overview()).toMatchObject({ counts: { undelivered: 1, rejected: 0 }, dgiiUnreachable: true });
    expect((await shop.accountant.refusal(commands.reissueDocument, { id, encf })).code).toBe('not_rejected');
    fail({});
    await after();
    expect(shop.received()).toEqual([]);
    await shop.accountant.call(commands.resendDocument, { id });
    await after();
    expect(shop.received()).toMatchObject([{ xml, status: 'Aceptado' }]);
  });
});

describe('a freed number that is used again', () => {
  test.each(KINDS)('is not given its earlier rejection when the send never arrives (%j)', async (kind) => {
    const shop = await fiscalShop();
    const document = await shop.sellRejected(kind);
    const firstXml = await shop.xml(document);
    expect(await shop.record(document)).toMatchObject({ standing: 'rejected', keepsNumber: true });
    await shop.reissue(document);
    fail({ down: 'drop', services: SENDS, times: 1 });
    // As a DGII would that finds a summary by its number alone.
    const findSummary = dgii.findSummary.bind(dgii);
    vi.spyOn(dgii, 'findSummary').mockImplementation((issuer) => findSummary(issuer, document));
    await after(MINUTE_MS, 2);
    expect(await shop.record(document)).toMatchObject({
      standing: 'accepted',
      encf: document.encf,
      earlier: [{ turn: 1, encf: document.encf, status: 'rejected', messages: [{ text: FREED.reject.message }] }],
    });
    expect(String(await shop.accountant.call(queries.getEarlierXml, { id: document.id, turn: 1 }))).toBe(firstXml);
  });

  test.each([
    [{}, {}, 'accepted'],
    [E31, {}, 'accepted'],
    [E31, { reject: { message: 'Monto inválido' } }, 'rejected'],
    [{}, { reject: { message: 'Monto inválido' } }, 'rejected'],
  ])('gets its own verdict, with one send, when the reply is lost (%j, %j)', async (kind, faults, standing) => {
    const shop = await fiscalShop();
    const document = await shop.sellRejected(kind);
    await shop.reissue(document);
    fail({ ...faults, loseReply: true, services: SENDS, times: 1 });
    await after(MINUTE_MS, 2);
    const record = await shop.record(document);
    expect(record).toMatchObject({ standing, keepsNumber: false });
    expect(shop.received()).toMatchObject([{}, { trackId: record.trackId }]);
  });
});

describe('"already used", when our own send is what used the number', () => {
  /** The first send arrives and its reply is lost, and DGII's look-ups do not show it yet. */
  async function disputed(kind) {
    const shop = await fiscalShop();
    const document = await shop.sell(kind);
    fail({ loseReply: true, services: SENDS, times: 1 });
    await after();
    vi.spyOn(dgii, 'findTrackIds').mockResolvedValue([]);
    vi.spyOn(dgii, 'findSummary').mockResolvedValue(NOT_FOUND);
    vi.spyOn(dgii, 'isOurs').mockResolvedValue(NOT_FOUND);
    await after(MINUTE_MS, 2);
    return { shop, document };
  }

  test.each(KINDS)('is no rejection while DGII catches up (%j)', async (kind) => {
    const { shop, document } = await disputed(kind);
    expect((await shop.record(document)).standing).toBe('sent');
    vi.restoreAllMocks();
    await after(MINUTE_MS);
    expect(await shop.record(document)).toMatchObject({ standing: 'accepted', messages: [] });
    expect(shop.received()).toHaveLength(2);
  });

  test.each(KINDS)('cannot be reissued into a second valid e-CF, however late DGII admits it (%j)', async (kind) => {
    const { shop, document } = await disputed(kind);
    await after(6 * MINUTE_MS, 12);
    expect((await shop.record(document)).standing).toBe('rejected');
    vi.restoreAllMocks();
    const refusal = () => shop.accountant.refusal(commands.reissueDocument, { id: document.id, encf: document.encf });
    fail({ down: '503' });
    expect((await refusal()).code).toBe('dgii_unreachable');
    fail({});
    expect((await refusal()).code).toBe('valid_after_all');
    expect(await shop.record(document)).toMatchObject({ standing: 'accepted', encf: document.encf, earlier: [] });
  });
});

test("a number that another program used is given up for the next, once DGII shows that program's e-CF", async () => {
  const other = await fiscalShop();
  await other.sellRejected({ payments: [{ method: 'card', amount: '1062' }] }, {});
  const shop = await fiscalShop({ rnc: other.profile.rnc });
  const document = await shop.sellRejected({}, {});
  expect(await shop.record(document)).toMatchObject({ standing: 'rejected', keepsNumber: false });
  expect((await shop.reissue(document)).encf).toBe('E320000000002');
  await after();
});

test("neither one business's silent DGII nor its expired certificate delays another, and a new certificate sends the same bytes", async () => {
  const [silent, expired, healthy] = [await fiscalShop(), await fiscalShop(), await fiscalShop()];
  const notAfter = new Date(server.now().getTime() + MINUTE_MS);
  await expired.uploadCertificate(createTestCertificate({ password: CERTIFICATE_PASSWORD, notAfter }));
  const [, stuck, sold] = [await silent.sell(E31), await expired.sell(), await healthy.sell()];
  const xml = await expired.xml(stuck);
  server.advance(2 * MINUTE_MS);
  let answer: () => void;
  const silence = new Promise<void>((resolve) => {
    answer = resolve;
  });
  const sendEcf = dgii.sendEcf.bind(dgii);
  vi.spyOn(dgii, 'sendEcf').mockImplementation((...call) => silence.then(() => sendEcf(...call)));
  const flushed = server.running.outbox.flush();
  await expect.poll(async () => (await healthy.record(sold)).standing, { timeout: 60_000 }).toBe('accepted');
  answer();
  await flushed;
  expect(await expired.record(stuck)).toMatchObject({
    standing: 'queued',
    messages: [{ text: expect.stringContaining('certificado') }],
  });
  expect(await healthy.sell()).toMatchObject({ contingency: false });

  await expired.uploadCertificate();
  await after(MINUTE_MS);
  expect([(await expired.record(stuck)).standing, await expired.xml(stuck)]).toEqual(['accepted', xml]);
});

describe('voiding', () => {
  const E32 = (from, to) => ({ ecfType: 'E32', from, to });
  const rangeErrors = async (shop, range) =>
    (await shop.admin.refusal(commands.saveSequence, { id: randomUUID(), ecfType: 'E32', ...range })).errors;

  test('takes the end of a range for good, before DGII answers, and DGII then refuses those numbers', async () => {
    const shop = await fiscalShop({}, []);
    const { id } = await shop.addRange({ end: 10 });
    await shop.addRange({ next: 21, end: 30 });
    await shop.sell();
    for (const spans of [[E32(1, 10)], [E32(3, 9)], [E32(3, 30)], [E32(40, 50)], [E32(3, 10), E32(5, 10)]]) {
      expect((await shop.admin.refusal(commands.voidNumbers, { id: randomUUID(), spans })).code).toBe('not_voidable');
    }
    expect(await shop.voidNumbers(E32(3, 10))).toMatchObject({ status: 'pending' });
    expect([(await shop.sell()).encf, (await shop.sell()).encf]).toEqual(['E320000000002', 'E320000000021']);
    expect(await rangeErrors(shop, { id, end: 3 })).toEqual([{ field: 'end', code: 'number_voided' }]);
    expect(await rangeErrors(shop, { next: 10, end: 20 })).toEqual([{ field: 'next', code: 'number_voided' }]);
    await shop.addRange({ next: 11, end: 20 });
    await after();
    expect(await shop.voidings()).toMatchObject([{ status: 'voided', mayRepeat: false }]);

    const twin = await fiscalShop({ rnc: shop.profile.rnc }, [{ next: 5 }]);
    const refused = await twin.sellRejected({}, {});
    expect(await twin.record(refused)).toMatchObject({
      standing: 'rejected',
      messages: [{ text: expect.stringContaining('anulado') }],
    });
  });

  test('is not undone or repeated by a range that steps over the voided numbers', async () => {
    const shop = await fiscalShop({}, []);
    const { id } = await shop.addRange({ end: 10 });
    await shop.sell();
    await shop.voidNumbers(E32(2, 10));
    await shop.addRange({ id, next: 11, end: 20 });
    expect(await rangeErrors(shop, { id, next: 10, end: 20 })).toEqual([{ field: 'next', code: 'number_voided' }]);
    const again = { id: randomUUID(), spans: [E32(2, 20)] };
    expect((await shop.admin.refusal(commands.voidNumbers, again)).code).toBe('not_voidable');
    await after();
  });

  test('takes a freed number only once its document has left it, and only once', async () => {
    const shop = await fiscalShop();
    const freed = async () => (await shop.admin.call(queries.listFreedNumbers)).items;
    const [left, kept] = [await shop.sellRejected({}), await shop.sellRejected({})];
    const spent = await shop.sellRejected({}, { reject: true });
    expect(await freed()).toEqual([]);
    await shop.reissue(left, { newNumber: true });
    await shop.reissue(kept);
    await shop.reissue(spent);
    expect(await freed()).toEqual([E32(1, 1)]);
    await shop.voidNumbers(E32(1, 1));
    await after();
    expect([await freed(), (await shop.voidings())[0].status]).toEqual([[], 'voided']);
    for (const number of [1, 2, 3]) {
      const input = { id: randomUUID(), spans: [E32(number, number)] };
      expect((await shop.admin.refusal(commands.voidNumbers, input)).code).toBe('not_voidable');
    }
  });

  test.each([
    [{ down: '503' }, 'voided'],
    [{ loseReply: true }, 'unconfirmed'],
    [{ reject: true }, 'refused'],
  ])('after %j ends as %s, and the numbers stay out of use', async (faults, status) => {
    const shop = await fiscalShop({}, [{ end: 10 }]);
    const { id } = await shop.voidNumbers(E32(1, 10));
    fail({ ...faults, services: ['voiding'], times: 1 });
    await after(MINUTE_MS, 2);
    expect(await shop.voidings()).toMatchObject([{ status, mayRepeat: status !== 'voided' }]);
    expect((await shop.admin.refusal(commands.issueInvoice, freeTextSale())).code).toBe('sequence_exhausted');
    expect(await rangeErrors(shop, { next: 1, end: 10 })).toEqual([{ field: 'next', code: 'number_voided' }]);
    if (status !== 'refused') return;
    await shop.admin.call(commands.repeatVoiding, { id: randomUUID(), voidingId: id });
    await after();
    expect(await shop.voidings()).toMatchObject([{ status: 'voided' }, { status: 'refused', mayRepeat: false }]);
  });

  test('that DGII takes in part says which numbers it did not', async () => {
    const other = await fiscalShop();
    await other.sellRejected({}, {});
    const shop = await fiscalShop({ rnc: other.profile.rnc });
    await shop.voidNumbers(E32(1, 100_000), { ecfType: 'E31', from: 1, to: 100_000 });
    await after();
    const [{ status, messages }] = await shop.voidings();
    expect([status, messages[1].text]).toEqual(['partial', expect.stringMatching(/: E320000000001 - E320000100000$/)]);
  });

  test.skipIf(lacks('dgii-reference', 'xmlsec1'))(
    "of all ten types fits DGII's schema and verifies in xmlsec1",
    async () => {
      const ranges = ECF_TYPES.flatMap((ecfType) =>
        [1, 11].map((next) => ({ ecfType, next, end: next + 9, expiresOn: '2028-12-31' })),
      );
      const shop = await fiscalShop({}, ranges);
      const { id } = await shop.voidNumbers(
        ...ranges.map(({ ecfType, next, end }) => ({ ecfType, from: next + 5, to: end })),
      );
      const xml = String(await shop.accountant.call(queries.getVoidingXml, { id }));
      validate(xml, 'anecf');
      expect(textsOf(xml, 'CantidadeNCFAnulados')).toEqual(['100', ...ECF_TYPES.map(() => '10')]);
      const pem = join(server.settings.dataDir, 'signer.pem');
      writeFileSync(pem, new X509Certificate(Buffer.from(textsOf(xml, 'X509Certificate')[0], 'base64')).toString());
      const verify = (input) => spawnSync('xmlsec1', ['--verify', '--trusted-pem', pem, '-'], { input }).status;
      expect([verify(xml), verify(xml.replace('>100<', '>101<'))]).toEqual([0, 1]);
      await after();
      expect(await shop.voidings()).toMatchObject([{ status: 'voided' }]);
    },
  );
});

test("a month's archive has every e-CF, summary and voiding of that month alone, and an index of verdicts", async () => {
  server.setClock('2027-03-31T23:00:00-04:00');
  const shop = await fiscalShop();
  const { rnc } = shop.profile;
  const rejected = await shop.sellRejected({ ...E31, buyer: { taxId: '101000007', name: '=Muñoz, "El Rey"' } });
  const firstXml = await shop.xml(rejected);
  await shop.reissue(rejected);
  for (let count = 0; count < ARCHIVE_SLICE; count++) await shop.sell();
  const { id } = await shop.voidNumbers({ ecfType: 'E31', from: 50, to: 100_000 });
  await after();
  server.setClock('2027-04-01T00:00:01-04:00');
  await shop.sell();
  expect((await shop.accountant.call(queries.listArchiveMonths)).items).toEqual([
    { month: '2027-04', valid: 0 },
    { month: '2027-03', valid: ARCHIVE_SLICE + 1 },
  ]);

  const archive = async (month) => unzipSync(await shop.accountant.call(queries.getArchive, { month }));
  const files = await archive('2027-03');
  const text = (name) => strFromU8(files[name]);
  expect(Object.keys(files)).toHaveLength(2 * ARCHIVE_SLICE + 4);
  expect(text(`e-CF/2027-03-31/${rnc}E310000000001.xml`)).toBe(await shop.xml(rejected));
  expect(text(`anteriores/e-CF/2027-03-31/${rnc}E310000000001-1.xml`)).toBe(firstXml);
  const last = `E${320_000_000_000 + ARCHIVE_SLICE}`;
  const summary = shop.received().find(({ encf }) => encf === last);
  expect(text(`resumenes/2027-03-31/${rnc}${last}.xml`)).toBe(summary.xml);
  expect(text(`anulaciones/ANECF-${id}.xml`)).toContain('E310000000050');
  const lines = text('indice.csv').trim().split('\r\n');
  expect(lines).toHaveLength(ARCHIVE_SLICE + 4);
  expect(lines[1]).toMatch(/^E310000000001,.*,Rechazado,Sustituido,.*La firma del documento no es válida,anteriores/);
  expect(lines[2]).toContain(`,"'=Muñoz, ""El Rey""",162.00,1062.00,Aceptado,Actual,`);
  expect(Object.keys(await archive('2026-01'))).toEqual(['indice.csv']);
  expect((await shop.accountant.refusal(queries.getArchive, { month: '2027-13' })).errors).toEqual([
    { field: 'month', code: 'archive_month' },
  ]);
});
