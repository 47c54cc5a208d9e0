import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { createTestCertificate } from '@pos/dgii-simulator';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { CERTIFICATE_PASSWORD, createTestShop, freeTextSale, startTestServer, testCertificate } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
server.setClock('2027-03-10T12:00:00-04:00');
afterAll(() => server.close());
afterEach(() => server.simulator.setFaults({}));
const DAY_MS = 86_400_000;
const base64 = (bytes) => Buffer.from(bytes).toString('base64');
const sell = (shop, changes = {}) => shop.admin.call(commands.issueInvoice, freeTextSale(changes));
const certStatus = async (shop) => (await shop.admin.call(queries.getBusiness)).certStatus;
const certificateUntil = (notAfter) =>
  createTestCertificate({ password: CERTIFICATE_PASSWORD, notBefore: new Date('2020-01-01'), notAfter });

describe('a certificate', () => {
  test('that cannot be used is refused by field, and nothing is saved', async () => {
    const shop = await createTestShop(server);
    for (const [file, password, field, code] of [
      [testCertificate(), 'wrong', 'password', 'certificate_password'],
      [Buffer.from('%PDF-1.7 not a certificate'), CERTIFICATE_PASSWORD, 'file', 'certificate_unreadable'],
      [Buffer.alloc(100_000), CERTIFICATE_PASSWORD, 'file', 'certificate_unreadable'],
      [certificateUntil(new Date('2021-01-01')), CERTIFICATE_PASSWORD, 'file', 'certificate_expired'],
    ]) {
      const problem = await shop.admin.refusal(commands.saveCertificate, { file: base64(file), password });
      expect(problem.errors).toEqual([{ field, code }]);
    }
    expect(await certStatus(shop)).toBe('none');
    expect(await shop.admin.call(queries.getCertificate)).toEqual({ certificate: null });
  });

  test('is stored with its key encrypted', async () => {
    const shop = await createTestShop(server);
    await shop.uploadCertificate();
    const [{ sealed_private_key }] = await server.sql('select * from certificates where business_id = $1', [shop.id]);
    const { key } = server.running.services;
    expect(Buffer.from(sealed_private_key, 'base64').toString('latin1')).not.toContain('PRIVATE KEY');
    expect(key.unseal(sealed_private_key, shop.id)).toContain('PRIVATE KEY');
    expect(() => key.unseal(sealed_private_key, randomUUID())).toThrow();
  });

  test('that expires stops issuing, never falling back to non-fiscal, until it is renewed', async () => {
    const shop = await (await createTestShop(server)).authorize();
    await shop.uploadCertificate(certificateUntil(new Date(server.now().getTime() + DAY_MS)));
    server.advance(2 * DAY_MS);
    expect(await shop.admin.refusal(commands.issueInvoice, freeTextSale())).toMatchObject({
      code: 'certificate_expired',
    });
    await shop.uploadCertificate();
    expect(await certStatus(shop)).toBe('authorized');
    expect(await sell(shop)).toMatchObject({ encf: 'E320000000001' });
  });
});

test('authorisation needs a certificate that DGII signs in, and then locks the RNC', async () => {
  const shop = await createTestShop(server);
  const refusal = () => shop.admin.refusal(commands.recordAuthorization);
  expect(await refusal()).toMatchObject({ code: 'certificate_missing' });
  await shop.uploadCertificate();
  await shop.addRange();
  server.simulator.setFaults({ signerNotDelegated: true });
  expect(await refusal()).toMatchObject({ code: 'dgii_sign_in_refused' });
  server.simulator.setFaults({ down: '503' });
  expect(await refusal()).toMatchObject({ code: 'dgii_unreachable' });
  expect(await certStatus(shop)).toBe('pending');
  expect(await sell(shop)).toMatchObject({ fiscalStatus: 'not_fiscal', encf: null });

  server.simulator.setFaults({});
  const { authorizedAt } = await shop.admin.call(commands.recordAuthorization);
  expect(await shop.admin.call(commands.recordAuthorization)).toMatchObject({ certStatus: 'authorized', authorizedAt });
  expect(await sell(shop)).toMatchObject({ fiscalStatus: 'queued', encf: 'E320000000001', simulated: true });
  expect(await shop.admin.refusal(commands.saveBusiness, { ...shop.profile, rnc: '101000007' })).toMatchObject({
    errors: [{ field: 'rnc', code: 'rnc_locked' }],
  });
});

describe('a range', () => {
  test('that is used up or expired stops issuing until another is entered', async () => {
    const shop = await (await createTestShop(server)).authorize([
      { next: 5, end: 5 },
      { ecfType: 'E31', expiresOn: '2027-03-31' },
    ]);
    await sell(shop);
    expect(await shop.admin.refusal(commands.issueInvoice, freeTextSale())).toMatchObject({
      code: 'sequence_exhausted',
      ecfType: 'E32',
    });
    await shop.addRange({ next: 101, end: 200 });
    expect(await sell(shop)).toMatchObject({ encf: 'E320000000101' });

    const e31 = { ecfType: 'E31', buyer: { taxId: '101000007', name: 'Constructora' } };
    server.setClock('2027-03-31T23:50:00-04:00');
    expect(await sell(shop, e31)).toMatchObject({ encf: 'E310000000001', sequenceExpiresOn: '2027-03-31' });
    server.setClock('2027-04-01T00:00:01-04:00');
    expect(await shop.admin.refusal(commands.issueInvoice, freeTextSale(e31))).toMatchObject({
      code: 'sequence_expired',
    });
  });

  test('can never be set back to a used number, by editing it or by adding another', async () => {
    const shop = await (await createTestShop(server)).authorize([]);
    const { id } = await shop.addRange({ next: 5, end: 100 });
    await sell(shop);
    for (const [range, field, code] of [
      [{ id, next: 5 }, 'next', 'number_used'],
      [{ id, next: 1 }, 'next', 'number_used'],
      [{ id, end: 4 }, 'end', 'range_reversed'],
      [{ id, ecfType: 'E34' }, 'ecfType', 'type_locked'],
      [{ next: 5, end: 5 }, 'next', 'number_used'],
      [{ next: 100, end: 200 }, 'next', 'range_overlaps'],
      [{ next: 1, end: 5 }, 'end', 'range_overlaps'],
      [{}, 'next', 'required'],
      [{ ecfType: 'E31', next: 1 }, 'expiresOn', 'required'],
      [{ ecfType: 'E31', next: 1, expiresOn: '2026-12-31' }, 'expiresOn', 'date_in_past'],
    ]) {
      const problem = await shop.admin.refusal(commands.saveSequence, {
        id: randomUUID(),
        ecfType: 'E32',
        end: 100,
        ...range,
      });
      expect(problem.errors).toEqual([{ field, code }]);
    }
    expect(await shop.admin.call(commands.saveSequence, { id, ecfType: 'E32', end: 500 })).toMatchObject({
      start: 5,
      next: 6,
      end: 500,
    });
  });
});
