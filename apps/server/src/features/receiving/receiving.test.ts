import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  commands,
  dayOf,
  ECF_TYPES,
  MAX_ECF_BYTES,
  queries,
  RECEIVER_PATHS,
  receptionUrls,
  sequenceExpires,
} from '@pos/core';
import { serviceUrl, signCanonicalXml } from '@pos/dgii';
import { afterAll, afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { textsOf, validate } from '../../../../../packages/dgii/src/testing/xml';
import { dgiiReferenceDir, lacks } from '../../../../../testing/prerequisites';
import { sendApproval } from '../../dgii';
import { REQUESTS_A_MINUTE } from '../../http/rate-limits';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';
import { listInDirectory, postXml, signAgain, startPeer, stranger } from '../../testing/receiving';
import { MAX_UNCONFIRMED } from './arrivals';

const selling = await startTestServer({ manualOutbox: true });
const { simulator } = selling;
const buying = await startTestServer({
  manualOutbox: true,
  clock: selling.now,
  trustedProxies: 'loopback',
  target: { simulator: simulator.hosts },
});
afterAll(async () => {
  await buying.close();
  await selling.close();
});
afterEach(() => simulator.setFaults({}));

async function toDgii() {
  for (let round = 0; round < 3; round++) {
    selling.advance(2000);
    await selling.running.outbox.flush();
  }
}
async function settle() {
  await toDgii();
  await selling.running.courier.flush();
  await buying.running.courier.flush();
}

let senders = 0;
/** Each as if from another address, so that tests do not share one allowance. */
const post = (url, xml, { headers, ...options } = {}) =>
  postXml(url, xml, { ...options, headers: { 'x-forwarded-for': `2001:db8:${++senders}::1`, ...headers } });
const acknowledge = async (...request) => (await post(...request)).text();
/** "0", or "1" and the reason's code. */
const stateOf = (arecf) => [...textsOf(arecf, 'Estado'), ...textsOf(arecf, 'CodigoMotivoNoRecibido')].join(' ');
const answerTo = async (...request) => stateOf(await acknowledge(...request));

/** A supplier on one server and its customer on the other, both in DGII's directory. */
async function trade(sellerProfile = {}) {
  const [seller, buyer] = await Promise.all([createTestShop(selling, sellerProfile), createTestShop(buying)]);
  const ranges = ECF_TYPES.slice(0, 4).map((ecfType) => ({
    ecfType,
    expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null,
  }));
  await Promise.all([seller.authorize(ranges), buyer.authorize([])]);
  listInDirectory(simulator, selling, seller);
  listInDirectory(simulator, buying, buyer);
  const customer = await seller.addCustomer({ taxId: buyer.profile.rnc });
  const { call, refusal } = buyer.accountant;
  const inbox = async (tray = 'waiting') => (await call(queries.listInbox, { tray })).items;
  const sell = (changes = {}, amount = '1062.00') =>
    seller.admin.call(
      commands.issueInvoice,
      freeTextSale({ ecfType: 'E31', customerId: customer.id, payments: [{ method: 'credit', amount }], ...changes }),
    );
  return {
    seller,
    buyer,
    call,
    refusal,
    inbox,
    sell,
    urls: receptionUrls(buying.url, buyer.id, 'ecf'),
    xmlOf: async ({ id }) => String(await seller.admin.call(queries.getDocumentXml, { id })),
    exchangeOf: ({ id }) => seller.admin.call(queries.getBuyerExchange, { id }),
    async arrived({ encf }) {
      await settle();
      return call(queries.getReceived, { id: (await inbox()).find((item) => item.encf === encf).id });
    },
    async record({ id }, choices = {}) {
      const { purchaseId } = await call(commands.recordReceived, { id, ...choices });
      return call(queries.getPurchase, { id: purchaseId });
    },
  };
}
const statusesOf = ({ exchanges }) => Object.fromEntries(exchanges.map(({ kind, status }) => [kind, status]));

describe('two businesses on two servers', () => {
  test('exchange an E31, its ARECF and an ACECF, and the buyer ends with one purchase', async () => {
    const { seller, buyer, call, sell, arrived, record, xmlOf, exchangeOf, inbox } = await trade();
    const cement = await buyer.addProduct({ name: 'CEMENTO 42.5kg', sku: 'C-1', stock: 0 });
    await buyer.addProduct({ name: 'Cemento 42.5kg blanco' });
    const invoice = await sell();
    await selling.running.courier.flush();
    expect(await inbox()).toEqual([]);

    const item = await arrived(invoice);
    expect(item).toMatchObject({
      standing: 'valid',
      supplierId: null,
      obstacle: null,
      securityCode: invoice.securityCode,
    });
    expect(await call(queries.countInbox)).toEqual({ waiting: 1, unconfirmed: 0 });
    expect(String(await call(queries.getReceivedXml, { id: item.id }))).toBe(await xmlOf(invoice));
    const [purchase, again] = await Promise.all([record(item), record(item)]);
    expect(again.id).toBe(purchase.id);
    expect(purchase).toMatchObject({
      ncf: invoice.encf,
      supplier: { taxId: seller.profile.rnc, name: seller.profile.legalName },
      dueOn: invoice.dueOn,
      expenseCode: '09',
      reported: true,
      goods: '900.00',
      tax: '162.00',
      balance: '1062.00',
      lines: [{ productId: cement.id, qty: '2', unitCost: '450.00' }],
    });
    expect(await buyer.stockOf(cement)).toBe('2');
    expect(await call(queries.countInbox)).toEqual({ waiting: 0, unconfirmed: 0 });

    await settle();
    expect(await exchangeOf(invoice)).toMatchObject({ delivery: { status: 'done' }, approvals: [{ approved: true }] });
    expect(simulator.approvals().filter(({ rnc }) => rnc === seller.profile.rnc)).toMatchObject([{ approved: true }]);
  });

  test.skipIf(lacks('dgii-reference', 'xmlsec1'))(
    'their ARECF and ACECF fit the schemas, and xmlsec1 verifies them',
    async () => {
      const { call, sell, arrived, exchangeOf, urls, xmlOf } = await trade();
      const [good, bad] = [await sell(), await sell()];
      await call(commands.approveReceived, { id: (await arrived(good)).id });
      const reason = 'Faltan 2 fundas de "cemento" & <arena> ®, señor';
      await call(commands.refuseReceived, { id: (await arrived(bad)).id, reason });
      await settle();
      const [approved, refused] = [await exchangeOf(good), await exchangeOf(bad)];
      expect(refused.approvals).toMatchObject([{ approved: false, reason }]);
      for (const [schema, xml] of [
        ['arecf', approved.delivery.acknowledgement],
        ['arecf', await acknowledge(urls.reception, await xmlOf(good))],
        ['acecf', approved.approvals[0].xml],
        ['acecf', refused.approvals[0].xml],
      ]) {
        validate(xml, schema);
        expect(spawnSync('xmlsec1', ['--verify', '--insecure', '-'], { input: xml }).status).toBe(0);
      }
    },
  );

  test('matches and pack sizes are remembered, and notes follow their purchase once', async () => {
    const { seller, buyer, call, refusal, sell, arrived, record } = await trade({ pricesIncludeTax: true });
    const nails = await buyer.addProduct({ name: 'Clavo', stock: 0 });
    const lines = [
      { description: 'Caja de clavos', qty: '3', unitPrice: '100.00', tax: '18' },
      { description: 'Arena', qty: '1', unitPrice: '50.00', tax: 'exempt' },
    ];
    const invoice = await sell({ lines }, '350');
    const ofInvoice = () => ({ id: randomUUID(), invoiceId: invoice.id });
    const returned = [{ lineId: invoice.lines[0].id, qty: '1' }];
    const credit = await seller.admin.call(commands.issueCreditNote, { ...ofInvoice(), lines: returned });
    const freight = [{ description: 'Flete', amount: '100', tax: '18' }];
    const debit = await seller.admin.call(commands.issueDebitNote, { ...ofInvoice(), lines: freight });
    await settle();
    const note = await arrived(credit);
    expect(await refusal(commands.recordReceived, { id: note.id })).toMatchObject({ obstacle: 'original_missing' });

    const matches = [
      { productId: nails.id, packSize: '70' },
      { productId: null, packSize: '1' },
    ];
    const purchase = await record(await arrived(invoice), { matches, expenseCode: '02' });
    expect(purchase).toMatchObject({ goods: '304.24', tax: '45.76', total: '350.00' });
    expect(await buyer.stockOf(nails)).toBe('210');
    const credited = await record(note, { returnsStock: true });
    expect(credited).toMatchObject({ kind: 'credit_note', modifies: { id: purchase.id }, total: credit.total });
    expect((await record(note, { returnsStock: true })).id).toBe(credited.id);
    expect(await buyer.stockOf(nails)).toBe('140');
    expect(await record(await arrived(debit))).toMatchObject({ modifies: { id: purchase.id }, services: '100.00' });
    expect((await call(queries.getSupplier, { id: purchase.supplier.id })).balance).toBe('368.00');

    const next = await arrived(await sell({ lines }, '350'));
    expect(next.proposal).toMatchObject({ expenseCode: '02', matches });
    expect(await record(next, { payment: { method: 'transfer' } })).toMatchObject({ balance: '0.00' });
  });

  test('a purchase that was typed in is not made again, and an answer is final', async () => {
    const { seller, call, refusal, sell, arrived, record } = await trade();
    const [typed, unwanted] = [await arrived(await sell()), await arrived(await sell())];
    const supplier = await call(commands.saveSupplier, {
      id: randomUUID(),
      name: 'Suplidor',
      taxId: seller.profile.rnc,
    });
    const paper = { supplierId: supplier.id, ncf: typed.encf, day: typed.issuedOn, expenseCode: '09' };
    const { id } = await call(commands.recordPurchase, { ...paper, id: randomUUID(), goods: '900', tax: '162' });
    expect((await call(queries.countInbox)).waiting).toBe(1);
    expect((await refusal(commands.refuseReceived, { id: typed.id, reason: 'No' })).code).toBe('inbox_recorded');
    expect((await record(typed)).id).toBe(id);

    await call(commands.refuseReceived, { id: unwanted.id, reason: 'No lo pedimos' });
    expect((await refusal(commands.approveReceived, { id: unwanted.id })).code).toBe('inbox_decided');
    expect(await refusal(commands.recordReceived, { id: unwanted.id })).toMatchObject({ obstacle: 'refused' });
  });

  test('an E32 and the E31 given for it make one purchase, whichever is recorded first', async () => {
    const { seller, buyer, call, refusal, sell, arrived, record } = await trade();
    const upgrade = async ({ id, encf }) => {
      const named = { taxId: buyer.profile.rnc, name: 'Cliente' };
      return arrived(await seller.admin.call(commands.upgradeInvoice, { id, encf, buyer: named }));
    };
    const [first, second] = [await sell({ ecfType: 'E32' }), await sell({ ecfType: 'E32' })];
    const [waiting, recorded] = [await arrived(first), await arrived(second)];
    const { supplier } = await record(recorded);
    await record(await upgrade(first));
    expect(await refusal(commands.recordReceived, { id: waiting.id })).toMatchObject({ obstacle: 'replaced' });
    const { id } = await upgrade(second);
    expect(await refusal(commands.recordReceived, { id })).toMatchObject({ obstacle: 'replaces_recorded' });
    expect((await call(queries.getSupplier, { id: supplier.id })).balance).toBe('2124.00');
  });

  test('an answer outlives outages of DGII and of the issuer, and a restart', async () => {
    const { call, sell, arrived, exchangeOf } = await trade();
    const invoice = await sell();
    const { id } = await arrived(invoice);
    await call(commands.approveReceived, { id });
    simulator.setFaults({ down: '503', services: ['approval'] });
    await selling.stop();
    await buying.running.courier.flush();
    await buying.stop();
    await Promise.all([selling.start(), buying.start()]);
    const queued = { approval_to_dgii: 'queued', approval_to_issuer: 'queued' };
    expect(statusesOf(await call(queries.getReceived, { id }))).toMatchObject(queued);
    simulator.setFaults({});
    selling.advance(10_000);
    await settle();
    const done = { check: 'done', approval_to_dgii: 'done', approval_to_issuer: 'done' };
    expect(statusesOf(await call(queries.getReceived, { id }))).toEqual(done);
    expect((await exchangeOf(invoice)).approvals).toHaveLength(1);
  });
});

describe('delivery', () => {
  test('one slow buyer delays neither DGII nor another buyer, and is tried again', async () => {
    const { seller, buyer, sell, exchangeOf } = await trade();
    const slow = await startPeer(() => {});
    simulator.list({ nombre: 'Lento', rnc: '101000007', urlRecepcion: slow.url, urlAceptacion: slow.url });
    const stuck = await sell({ customerId: (await seller.addCustomer({ taxId: '101000007' })).id });
    await toDgii();
    const rounds = [selling.running.courier.flush()];
    await once(slow.server, 'request');
    const next = await sell();
    await toDgii();
    rounds.push(selling.running.courier.flush());
    await expect.poll(async () => (await exchangeOf(next)).delivery.status, { timeout: 15_000 }).toBe('done');
    expect((await exchangeOf(stuck)).delivery).toMatchObject({ status: 'queued', triedAt: null });
    slow.close();
    await Promise.all(rounds);

    listInDirectory(simulator, buying, buyer, { rnc: '101000007' });
    await seller.accountant.call(commands.retryExchange, { id: (await exchangeOf(stuck)).delivery.id });
    await settle();
    expect((await exchangeOf(stuck)).delivery).toMatchObject({ status: 'refused', fault: 'wrong_buyer' });
  });

  test('nothing goes to an unlisted buyer, nor for paper or a rejected e-CF; a lost answer costs nothing', async () => {
    const { seller, sell, exchangeOf, inbox, urls, xmlOf } = await trade();
    simulator.setFaults({ reject: true, times: 1 });
    const rejected = await sell();
    const unlisted = await sell({ customerId: (await seller.addCustomer({ taxId: '199999012' })).id });
    const paper = await sell({ paper: { ncf: 'B0100000007', issuedOn: dayOf(selling.now()) } });
    const repeated = await sell();
    await post(urls.reception, await xmlOf(repeated));
    await settle();
    const deliveries = await Promise.all([rejected, unlisted, paper, repeated].map(exchangeOf));
    expect(deliveries.map(({ delivery }) => delivery?.status)).toEqual([undefined, 'unlisted', undefined, 'done']);
    expect((await seller.admin.call(queries.getDocument, { id: paper.id })).fiscalStatus).toBe('accepted');
    expect((await inbox()).map(({ encf }) => encf)).toEqual([repeated.encf]);
  });

  test("a buyer that passes on a seed of DGII's is not handed it signed, even while DGII cannot be asked", async () => {
    const { buyer, sell, exchangeOf } = await trade();
    const seedUrl = serviceUrl(simulator.hosts.ecf, 'ecf', 'autenticacion/api/autenticacion/semilla');
    const peer = await startPeer(async (_request, response) => response.end(await (await fetch(seedUrl)).text()));
    onTestFinished(peer.close);
    listInDirectory(simulator, buying, buyer, { urlOpcional: peer.url });
    const invoice = await sell();
    await toDgii();
    simulator.setFaults({ down: '503', services: ['token'] });
    await selling.running.courier.flush();
    expect((await exchangeOf(invoice)).delivery.status).toBe('queued');
    simulator.setFaults({});
    selling.advance(10_000);
    await settle();
    expect((await exchangeOf(invoice)).delivery.status).toBe('unsafe');
    expect(peer.asked).toEqual([RECEIVER_PATHS.seed, RECEIVER_PATHS.seed]);
  });

  test('an ACECF must be signed, and repeat the buyer and total of the e-CF', async () => {
    const { seller, buyer, call, sell, arrived, exchangeOf } = await trade();
    const invoice = await sell();
    await call(commands.approveReceived, { id: (await arrived(invoice)).id });
    await settle();
    const [{ xml }] = (await exchangeOf(invoice)).approvals;
    const { approval } = receptionUrls(selling.url, seller.id, 'ecf');
    const otherTotal = await signAgain(xml, (text) => text.replace('1062.00', '1.00'));
    const otherBuyer = await signAgain(xml, (text) => text.replace(buyer.profile.rnc, '101000007'));
    const statuses = [];
    for (const file of [xml, xml.replace('<Estado>1', '<Estado>2'), otherTotal, otherBuyer, 'hola']) {
      statuses.push((await post(approval, file)).status);
    }
    expect(statuses).toEqual([200, 400, 400, 400, 400]);
    expect((await exchangeOf(invoice)).approvals).toHaveLength(1);

    const self = { key: 'test', rnc: buyer.profile.rnc, environment: 'ecf', signer: stranger() };
    const answer = await sendApproval(buying.running.services.dgii, self, { encf: invoice.encf, xml: otherTotal });
    expect(answer).toMatchObject({ taken: false, messages: [{ text: 'El monto no es el del e-CF.' }] });
  });
});

describe('the public routes', () => {
  test('a forgery neither shuts out the real e-CF nor becomes a purchase', async () => {
    const { call, refusal, sell, arrived, inbox, urls, xmlOf } = await trade();
    const invoice = await sell();
    const forge = async (name) => signAgain(await xmlOf(invoice), (text) => text.replace('Cemento', name));
    expect(await answerTo(urls.reception, await forge('Oro'))).toBe('0');
    const [{ id }] = await inbox();
    expect(await refusal(commands.recordReceived, { id })).toMatchObject({ obstacle: 'unconfirmed' });

    expect(await arrived(invoice)).toMatchObject({ standing: 'valid', securityCode: invoice.securityCode });
    expect(await inbox('unconfirmed')).toMatchObject([{ id, standing: 'not_found' }]);
    expect(await call(queries.countInbox)).toEqual({ waiting: 1, unconfirmed: 1 });
    for (const command of [commands.recordReceived, commands.approveReceived]) {
      expect(await refusal(command, { id })).toMatchObject({ obstacle: 'unconfirmed' });
    }
    expect(await answerTo(urls.reception, await forge('Plata'))).toBe('1 3');
    expect(await answerTo(urls.reception, await xmlOf(invoice))).toBe('1 3');
  });

  test("an upload is confirmed when DGII gets it late, and not if DGII's figures differ", async () => {
    const { buyer, call, refusal, sell, inbox, xmlOf } = await trade();
    const [late, odd] = [await sell(), await sell()];
    const upload = async (invoice) => call(queries.uploadReceived, { file: Buffer.from(await xmlOf(invoice)) });
    const [{ id }, other] = [await upload(late), await upload(odd)];
    expect((await upload(late)).id).toBe(id);
    await buying.running.courier.flush();
    expect(await inbox('unconfirmed')).toHaveLength(2);
    // As a forger would have it who had matched the six characters of the code.
    await buying.sql(
      `with stamped as (select set_config('app.version', '0', true)), copy as (
         insert into inbox (business_id, id, issuer_tax_id, encf, fingerprint, security_code, signer_name, xml, content,
           uploaded, received_at, search_key, version)
         select business_id, gen_random_uuid(), issuer_tax_id, encf, 'other', security_code, '', '',
           content || '{"total": "9062.00"}', true, received_at, '', 0 from inbox, stamped where id = $1 returning *)
       insert into exchanges (business_id, kind, inbox_id, encf, party_tax_id, due_at, version)
       select business_id, 'check', id, encf, issuer_tax_id, received_at + interval '10 seconds', 0 from copy`,
      [other.id],
    );
    selling.advance(10_000);
    await settle();
    expect((await inbox()).map(({ standing }) => standing)).toEqual(['valid', 'valid']);
    expect(await inbox('unconfirmed')).toMatchObject([{ standing: 'differs', total: '9062.00' }]);
    const elsewhere = await signAgain(await xmlOf(late), (text) => text.replace(buyer.profile.rnc, '101000007'));
    expect(await refusal(queries.uploadReceived, { file: Buffer.from(elsewhere) })).toMatchObject({
      fault: 'wrong_buyer',
    });
  });

  test('each fault has its code, and nothing of it is kept', async () => {
    const { buyer, sell, inbox, urls, xmlOf } = await trade();
    const xml = await xmlOf(await sell());
    const signed = (from, to) => signAgain(xml, (text) => text.replace(from, to));
    const [signature] = /<Signature .*<\/Signature>/.exec(xml);
    const files = {
      dtd: ['1 1', xml.replace('<ECF>', '<!DOCTYPE ECF [<!ENTITY a "a">]><ECF>')],
      deep: ['1 1', await signed('</ECF>', `${'<a>'.repeat(20)}1${'</a>'.repeat(20)}</ECF>`)],
      deeper: ['1 1', xml.replace('</ECF>', `${'<a>'.repeat(30_000)}${'</a>'.repeat(30_000)}</ECF>`)],
      wide: ['1 1', xml.replace('</ECF>', `${'<a/>'.repeat(200_000)}</ECF>`)],
      cut: ['1 1', xml.slice(0, -10)],
      noTotal: ['1 1', await signed(/<MontoTotal>.*?<\/MontoTotal>/, '')],
      badDay: ['1 1', await signed(/<FechaEmision>\d\d-\d\d/, '<FechaEmision>31-02')],
      badTax: ['1 1', await signed('<TotalITBIS>162.00', '<TotalITBIS>mucho')],
      altered: ['1 2', xml.replace('<MontoTotal>1062', '<MontoTotal>1063')],
      unsigned: ['1 2', xml.replace(signature, '')],
      twoSignatures: ['1 2', xml.replace(signature, signature + signature)],
      wrapped: ['1 2', xml.replace(/<ECF>.*/, (root) => `<ECF>${root}</ECF>`)],
      otherBuyer: ['1 4', await signed(buyer.profile.rnc, '101000007')],
    };
    for (const [name, [state, file]] of Object.entries(files)) {
      expect([name, await answerTo(urls.reception, file)]).toEqual([name, state]);
    }
    expect((await post(urls.reception, 'hola')).status).toBe(400);
    expect((await post(urls.reception, ' '.repeat(MAX_ECF_BYTES + 1))).status).toBe(413);
    expect((await fetch(urls.reception, { method: 'POST' })).status).toBe(400);
    expect((await post(receptionUrls(buying.url, randomUUID(), 'ecf').reception, xml)).status).toBe(404);
    expect(await inbox()).toEqual([]);

    const smuggled = '<Object><Encabezado><Totales><MontoTotal>1.00</MontoTotal></Totales></Encabezado></Object>';
    const padded = xml
      .replace('</Signature>', `${smuggled}</Signature>`)
      .replace('>1062.00</MontoT', '>1<!---->062.00</MontoT');
    expect(await answerTo(urls.reception.toUpperCase(), padded.replaceAll('><Enc', '>\r\n  <Enc'))).toBe('0');
    expect(await inbox()).toMatchObject([{ total: '1062.00' }]);
  });

  test('a signature holds over any script, after a byte-order mark, and over indentation that was signed', async () => {
    const { sell, urls, xmlOf } = await trade();
    const xml = await xmlOf(await sell());
    const named = await signAgain(xml, (text) => text.replace('Cemento', 'Añil\u00a0水泥 🧱\u2028€ &amp;'));
    const indented = await signAgain(xml, (text) => text.replaceAll('><', '>\n  <'));
    for (const file of [named, `\ufeff${xml}`, indented]) expect(await answerTo(urls.reception, file)).toBe('0');
  });

  test('the longest invoice is received, and recorded by its amounts', async () => {
    const { sell, arrived, record } = await trade();
    const lines = Array.from({ length: 1000 }, (_, n) => ({
      description: `Pieza ${n}`,
      qty: '1',
      unitPrice: '1',
      tax: '18',
    }));
    expect(await record(await arrived(await sell({ lines }, '1180')))).toMatchObject({ lines: [], total: '1180.00' });
  }, 60_000);

  test('a flood is refused, and what strangers store is bounded', async () => {
    const { buyer, sell, urls, xmlOf } = await trade();
    const headers = { 'x-forwarded-for': '203.0.113.9' };
    const nowhere = receptionUrls(buying.url, 'nobody', 'ecf').seed;
    await Promise.all(Array.from({ length: REQUESTS_A_MINUTE }, () => fetch(nowhere, { headers })));
    const xml = await xmlOf(await sell());
    expect((await post(urls.reception, xml, { headers })).status).toBe(429);

    const fill = (standing) =>
      buying.sql(
        `insert into inbox (business_id, id, issuer_tax_id, encf, fingerprint, security_code, signer_name, xml, content,
           uploaded, received_at, standing, search_key, version)
         select $1, gen_random_uuid(), '', $2, n, '', '', '', '{}', false, now(), $2, '', 0 from generate_series(1, $3::int) n`,
        [buyer.id, standing, MAX_UNCONFIRMED + 5],
      );
    await fill('not_found');
    expect(await answerTo(urls.reception, xml)).toBe('0');
    expect(await buying.sql('select from inbox where business_id = $1', [buyer.id])).toHaveLength(MAX_UNCONFIRMED);
    await fill('pending');
    expect((await post(urls.reception, await xmlOf(await sell()))).status).toBe(429);
  });

  test('a token is given for a recent seed of this business, signed', async () => {
    const { buyer, urls } = await trade();
    const signedSeed = async ({ seed }) =>
      signCanonicalXml((await (await fetch(seed)).text()).replace(/<\?.*?>/, ''), stranger());
    const seed = await signedSeed(urls);
    const { token } = await (await post(urls.token, seed)).json();
    const statusWith = async (bearer) =>
      (await post(urls.reception, 'hola', { headers: { authorization: `Bearer ${bearer}` } })).status;
    expect([await statusWith(token), await statusWith('other')]).toEqual([400, 401]);
    expect((await post(urls.token, await signedSeed(receptionUrls(buying.url, buyer.id, 'certecf')))).status).toBe(400);
    selling.advance(3_601_000);
    expect([(await post(urls.token, seed)).status, await statusWith(token)]).toEqual([400, 401]);
  });

  test('the test routes answer alike, and nothing of theirs reaches the inbox', async () => {
    const { buyer, sell, inbox, xmlOf } = await trade();
    const { reception } = receptionUrls(buying.url, buyer.id, 'certecf');
    const invoice = await sell();
    const xml = await xmlOf(invoice);
    const answers = [];
    for (const file of [xml, xml, xml.replace('Cemento', 'Oro')]) answers.push(await answerTo(reception, file));
    expect(answers).toEqual(['0', '1 3', '1 2']);
    expect((await buyer.admin.call(queries.listTestReceptions)).items).toMatchObject(
      ['signature', 'duplicate', null].map((fault) => ({
        environment: 'certecf',
        kind: 'ecf',
        encf: invoice.encf,
        fault,
      })),
    );
    expect(await inbox()).toEqual([]);
  });

  test.skipIf(lacks('dgii-reference')).each(['E310000000002-alcohol-isc', 'E310000000009-line-discounts'])(
    '%s, which others made, is received and recorded to the cent; altered, it is refused',
    async (name) => {
      const xml = readFileSync(join(dgiiReferenceDir, 'samples', `${name}.xml`), 'utf8');
      const textOf = (element) => textsOf(xml, element)[0];
      const shop = await createTestShop(buying, { rnc: textOf('RNCComprador') });
      await shop.authorize([]);
      const { reception } = receptionUrls(buying.url, shop.id, 'ecf');
      expect(await answerTo(reception, xml.replace('<MontoTotal>', '<MontoTotal>1'))).toBe('1 2');
      expect(await answerTo(reception, xml.replace('<NombreItem>', '<NombreItem>x'))).toBe('1 2');
      expect(await answerTo(reception, xml)).toBe('0');

      const issuer = { key: name, rnc: textOf('RNCEmisor'), environment: 'ecf', signer: stranger() };
      await buying.running.services.dgii.sendEcf(issuer, { encf: textOf('eNCF'), xml });
      await settle();
      const [{ id }] = (await shop.admin.call(queries.listInbox)).items;
      const { purchaseId } = await shop.admin.call(commands.recordReceived, { id });
      const purchase = await shop.admin.call(queries.getPurchase, { id: purchaseId });
      expect(purchase).toMatchObject({ total: textOf('MontoTotal'), tax: textOf('TotalITBIS') ?? '0.00' });
      expect(purchase.excise).toBe(textOf('MontoImpuestoAdicional') ?? '0.00');
    },
  );
});
