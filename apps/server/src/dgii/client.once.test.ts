import { join } from 'node:path';
import { qrUrl, signInvoice, signSummary } from '@pos/dgii';
import { createTestCertificate, type Simulator, startSimulator } from '@pos/dgii-simulator';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { BUYER, CEMENT, ISSUED_AT, ISSUER, numberingOf, saleOf } from '../../../../packages/dgii/src/testing/sales';
import { dgiiReferenceDir, lacks } from '../../../../testing/prerequisites';
import { createSigner, DgiiClient, openP12 } from './index';

const newSigner = () => createSigner(openP12(createTestCertificate({ password: 'año' }), 'año'));
const issuer = { key: 'shop', rnc: ISSUER.rnc, environment: 'ecf', signer: newSigner() } as const;
const E31 = { ecfType: 'E31', buyer: BUYER };
const failure = (kind, reason = '') => ({ name: 'DgiiFailure', kind, message: expect.stringContaining(reason) });

let dgii: Simulator;
let client: DgiiClient;
let now = ISSUED_AT;
let lastNumber = 0;

beforeAll(async () => {
  const schemaDir = lacks('dgii-reference') ? undefined : join(dgiiReferenceDir, 'xsd');
  dgii = await startSimulator({ schemaDir, now: () => now });
});
afterAll(() => dgii.close());
beforeEach(() => {
  now = ISSUED_AT;
  dgii.setFaults({});
  client = new DgiiClient(dgii.hosts, { now: () => now });
});

async function signed(input = E31, number = ++lastNumber) {
  const sale = saleOf(input);
  const numbering = numberingOf(sale, number);
  const invoice = await signInvoice(sale, numbering, issuer.signer);
  return { sale, ...numbering, ...invoice, buyerTaxId: sale.buyer?.taxId ?? null };
}

async function summarized(input = {}) {
  const invoice = await signed(input);
  return { ...invoice, xml: await signSummary(invoice.sale, invoice, issuer.signer) };
}

const verdictOn = async (invoice) => client.getVerdict(issuer, (await client.sendEcf(issuer, invoice)).trackId);
const timesReceived = ({ encf }) => dgii.received().filter((document) => document.encf === encf).length;
const qrStatus = async (invoice) =>
  (await fetch(qrUrl(invoice.sale, invoice, { hosts: dgii.hosts, environment: 'ecf' }))).status;

describe('sending', () => {
  const lines = [
    { ...CEMENT, discount: '33.33', description: 'Muñoz & Hijos "El Rey" <SRL> ®' },
    { ...CEMENT, qty: '0.35', unitPrice: '10.25', tax: '16' },
    { ...CEMENT, tax: 'exempt' },
  ];

  test.each([
    ['a tax-credit invoice', { ...E31, lines }],
    ['one at shelf prices', { ...E31, lines, pricesIncludeTax: true }],
    ['one on credit', { ...E31, payments: [{ method: 'credit', amount: '1062' }] }],
    ['a gift', { ...E31, lines: [{ ...CEMENT, discount: '900' }], payments: [] }],
    ['a large consumer invoice', { buyer: BUYER, lines: Array(1000).fill({ ...CEMENT, unitPrice: '450.13' }) }],
  ])('%s gets a trackId, is accepted, and its QR finds it', async (_, input) => {
    const invoice = await signed(input);
    const { state, trackId } = await client.sendEcf(issuer, invoice);
    expect(state).toBe('processing');
    expect(await client.getVerdict(issuer, trackId)).toMatchObject({ state: 'accepted', trackId, messages: [] });
    expect(await qrStatus(invoice)).toBe(200);
  });

  test.each([false, true])('a summary is accepted at once (prices include ITBIS: %s)', async (pricesIncludeTax) => {
    const summary = await summarized({ lines, pricesIncludeTax });
    expect(await client.sendSummary(issuer, summary)).toMatchObject({ state: 'accepted', trackId: null });
    expect(await qrStatus(summary)).toBe(200);
  });

  test('a reception that holds the verdict is that verdict', async () => {
    dgii.setFaults({ verdictInReception: true });
    const answer = await client.sendEcf(issuer, await signed());
    expect(answer).toMatchObject({ state: 'accepted', trackId: expect.any(String) });
  });

  test('a verdict may take several questions', async () => {
    dgii.setFaults({ notFoundPolls: 1, inProcessPolls: 1 });
    const { trackId } = await client.sendEcf(issuer, await signed());
    for (const state of ['not_found', 'processing', 'accepted']) {
      expect(await client.getVerdict(issuer, trackId)).toMatchObject({ state });
    }
  });

  test.each([
    [true, true],
    ['missing', true],
    [false, false],
  ])('a rejection whose flag is %s spends the number: %s', async (secuenciaUtilizada, numberSpent) => {
    dgii.setFaults({ reject: { code: 77, message: 'RNC inactivo', secuenciaUtilizada } });
    expect(await client.sendSummary(issuer, await summarized())).toEqual({
      state: 'rejected',
      trackId: null,
      messages: [{ code: '77', text: 'RNC inactivo' }],
      numberSpent,
      alreadyUsed: false,
    });
  });

  test.each([
    {},
    { replyAs: 'xml' },
    { replyAs: 'xml', keyCase: 'pascal' },
    { keyCase: 'upper', stateCase: 'upper', codeAs: 'string' },
    { keyCase: 'lower', stateCase: 'lower', codeAs: 'missing' },
    { httpStatus: 500 },
  ])('the answers are the same when DGII replies with %o', async (oddity) => {
    dgii.setFaults({ ...oddity, conditional: { code: 11, message: 'Revise el año' } });
    const invoice = await signed();
    const { trackId, ...verdict } = await verdictOn(invoice);
    expect(verdict).toMatchObject({ state: 'conditional', messages: [{ code: '11', text: 'Revise el año' }] });
    expect(await client.findTrackIds(issuer, invoice.encf)).toEqual([trackId]);
    expect(await client.findTrackIds(issuer, 'E319999999999')).toEqual([]);
    expect(await client.isOurs(issuer, invoice)).toMatchObject({ state: 'conditional' });
  });

  test.each([{}, { codeAs: 'padded' }, { replyAs: 'xml' }])('an empty remark is dropped (%o)', async (oddity) => {
    dgii.setFaults({ ...oddity, emptyMessage: true });
    expect(await verdictOn(await signed())).toMatchObject({ state: 'accepted', messages: [] });
  });

  test.each([
    [{ down: 'drop' }, failure('unreachable')],
    [{ down: '503' }, failure('unreachable', 'HTTP 503: Service Unavailable')],
    [{ receptionError: 'Archivo no válido' }, failure('unexpected', 'Archivo no válido')],
    [{ unknownState: 'Aceptado en parte' }, failure('unexpected', 'Aceptado en parte')],
    [{ replyAs: 'text', reject: { message: 'Monto inválido' } }, failure('unexpected', 'Monto inválido')],
    [{ replyAs: 'html', reject: { message: 'Monto <> total' } }, failure('unexpected', 'Monto <> total')],
    [{ signerNotDelegated: true }, failure('sign_in_refused', 'HTTP 400: El firmante no está delegado')],
    [{ tokenExpired: true }, failure('sign_in_refused', 'HTTP 401')],
  ])('%o is no answer, and its reason is kept', async (faults, expected) => {
    dgii.setFaults(faults);
    await expect(client.sendSummary(issuer, await summarized())).rejects.toMatchObject(expected);
  });
});

describe('after a lost reply', () => {
  test.each(['object', 'list'])('the invoice is found by its number, as one %s', async (trackIdsAs) => {
    const invoice = await signed();
    dgii.setFaults({ loseReply: true, trackIdsAs });
    expect(await client.findTrackIds(issuer, invoice.encf)).toEqual([]);
    await expect(client.sendEcf(issuer, invoice)).rejects.toMatchObject(failure('unreachable'));
    const [trackId] = await client.findTrackIds(issuer, invoice.encf);
    expect(await client.getVerdict(issuer, trackId)).toMatchObject({ state: 'accepted' });
    expect(timesReceived(invoice)).toBe(1);
  });

  test('the summary is found by its security code, also with + and / in it', async () => {
    const sale = saleOf();
    const stamp = { ...numberingOf(sale, ++lastNumber), securityCode: 'a+b/c9' };
    const summary = { ...stamp, xml: await signSummary(sale, stamp, issuer.signer) };
    expect(await client.findSummary(issuer, summary)).toMatchObject({ state: 'not_found', numberSpent: false });
    dgii.setFaults({ loseReply: true });
    await expect(client.sendSummary(issuer, summary)).rejects.toMatchObject(failure('unreachable'));
    expect(await client.findSummary(issuer, summary)).toMatchObject({ state: 'accepted' });
  });

  test('a repeat is refused as already used, and the security code tells whose copy DGII has', async () => {
    const invoice = await signed();
    const rival = await signed({ ...E31, lines: [CEMENT, CEMENT] }, lastNumber);
    await client.sendEcf(issuer, invoice);
    expect(await verdictOn(invoice)).toMatchObject({ state: 'rejected', alreadyUsed: true });
    expect(await client.isOurs(issuer, invoice)).toMatchObject({ state: 'accepted' });
    expect(await client.isOurs(issuer, rival)).toMatchObject({ state: 'not_found' });
  });

  test('a look-up that the environment lacks is a failure, not an empty list', async () => {
    const lookUp = client.findTrackIds({ ...issuer, environment: 'certecf' }, 'E310000000001');
    await expect(lookUp).rejects.toMatchObject(failure('unexpected', 'HTTP 404'));
  });
});

describe('tokens', () => {
  let signIns = 0;
  const sign = (data) => {
    signIns++;
    return issuer.signer.sign(data);
  };
  const counted = { ...issuer, signer: { ...issuer.signer, sign } };
  const ask = (changes = {}) => client.findTrackIds({ ...counted, ...changes }, 'E319999999999');
  beforeEach(() => {
    signIns = 0;
  });

  test('one sign-in serves many requests until shortly before it expires', async () => {
    dgii.setFaults({ tokenLifeSeconds: 600, tokenFractions: true });
    await Promise.all([ask(), ask(), ask()]);
    now = new Date(+ISSUED_AT + 500_000);
    await ask();
    expect(signIns).toBe(1);
    now = new Date(+ISSUED_AT + 590_000);
    await ask();
    expect(signIns).toBe(2);
  });

  test('each business, environment and certificate has its own', async () => {
    await ask();
    await ask({ key: 'other shop' });
    await ask({ environment: 'testecf' });
    expect(signIns).toBe(3);
    await expect(ask({ signer: { ...newSigner(), sign } })).rejects.toMatchObject(failure('sign_in_refused'));
  });

  test('a revoked token is renewed once for everyone, and the invoice arrives once', async () => {
    const invoice = await signed();
    await ask();
    dgii.setFaults({ tokenExpired: true, times: 1 });
    await Promise.all([client.sendEcf(counted, invoice), ask(), ask()]);
    expect([signIns, timesReceived(invoice)]).toEqual([2, 1]);
  });

  test('signing in always asks DGII, and a refusal is not remembered', async () => {
    await ask();
    dgii.setFaults({ signerNotDelegated: true, times: 1 });
    await expect(client.signIn(issuer)).rejects.toMatchObject(failure('sign_in_refused'));
    await expect(client.signIn(issuer)).resolves.toBeUndefined();
  });

  test('an outage during sign-in is not a refusal', async () => {
    dgii.setFaults({ down: '503', services: ['token'] });
    await expect(client.signIn(issuer)).rejects.toMatchObject(failure('unreachable'));
  });
});

describe('a silent DGII', () => {
  beforeEach(() => dgii.setFaults({ delayMs: 600_000 }));

  test('is given up on after the timeout', async () => {
    const impatient = new DgiiClient(dgii.hosts, { timeoutMs: 50 });
    await expect(impatient.signIn(issuer)).rejects.toMatchObject(failure('unreachable', 'No reply in 0.05 s'));
  });

  test('does not hold up a shutdown', async () => {
    const waiting = client.signIn(issuer);
    client.close();
    await expect(waiting).rejects.toMatchObject(failure('unreachable', 'shutting down'));
    await expect(client.signIn(issuer)).rejects.toMatchObject(failure('unreachable', 'shutting down'));
  });
});
