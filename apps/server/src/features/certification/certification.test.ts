import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { commands, ECF_TYPES, queries } from '@pos/core';
import { readLiteralSheets } from '@pos/sheets';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { gridOf, invoiceRow, TEST_RNC } from '../../../../../packages/dgii/src/testing/workbooks';
import { workbook } from '../../../../../packages/sheets/src/testing/files';
import { pdfText } from '../../../../../testing/pdf';
import { dgiiReferenceDir, lacks } from '../../../../../testing/prerequisites';
import { createTestShop, startTestServer } from '../../testing';
import { checkedArchive, verifyWithXmlsec } from '../../testing/certification';

const server = await startTestServer();
const { simulator } = server;
afterAll(() => server.close());
afterEach(() => simulator.setFaults({}));

async function certifyingShop(profile = {}) {
  const shop = await createTestShop(server, profile);
  await shop.uploadCertificate();
  const { call } = shop.admin;
  const setOf = async (kind = 'data') => (await call(queries.getCertification)).sets.find((set) => set.kind === kind);
  const until = (expected, kind = 'data') =>
    vi.waitFor(
      async () => {
        const set = await setOf(kind);
        expect(set).toMatchObject(expected);
        return set;
      },
      { timeout: 60_000, interval: 100 },
    );
  const send = async (kind = 'data') => call(commands.sendTestSet, { id: (await setOf(kind)).id });
  const received = () => simulator.received().filter(({ rnc }) => rnc === shop.profile.rnc);
  const loadRows = async (...rows) => {
    const own = rows.map(([encf, changes]) => invoiceRow(encf, { RNCEmisor: shop.profile.rnc, ...changes }));
    return call(queries.loadTestSet, { kind: 'data', file: await workbook({ ECF: gridOf(own) }) });
  };
  return {
    ...shop,
    call,
    setOf,
    until,
    send,
    loadRows,
    received,
    log: () => received().map(({ encf, status }) => `${encf} ${status}`),
  };
}

const [FIRST, SECOND, SMALL] = ['E310000000001', 'E310000000002', 'E320000000001'];
/** Retries wait for their time, and are found by a sweep or a restart. */
async function restartLater() {
  await server.stop();
  server.advance(20_000);
  simulator.setFaults({});
  await server.start();
}

describe.skipIf(lacks('dgii-reference', 'xmlsec1'))("DGII's data set", () => {
  const file = () => readFileSync(join(dgiiReferenceDir, 'samples/certification-set.xlsx'));

  test('is accepted, with every cell in its XML as given', async () => {
    const shop = await certifyingShop({ rnc: TEST_RNC });
    expect(await shop.call(queries.loadTestSet, { kind: 'data', file: file() })).toEqual({
      problems: [],
      problemCount: 0,
    });
    await shop.send();
    const { id } = await shop.until({ status: 'accepted' });
    const files = checkedArchive(await shop.call(queries.getTestArchive, { id }));
    const [{ rows }] = await readLiteralSheets(file());
    for (const { cells } of rows.slice(1)) {
      const [name, ...values] = cells.map(({ text }) => text).filter((text) => text !== '#e');
      const xml = Buffer.from(files[`xml/${name}.xml`] ?? files[`subir-al-portal/${name}.xml`]).toString();
      expect(
        Array.from(xml.split('<FechaHoraFirma>')[0].matchAll(/>([^<]+)</g), ([, text]) =>
          text.replaceAll('&quot;', '"'),
        ),
      ).toEqual(values);
    }
  });

  test('has no column that the format does not know', async () => {
    const shop = await certifyingShop();
    const unknown = [];
    for (const { name, rows } of await readLiteralSheets(file())) {
      const headings = rows[0].cells.map(({ text }) => text);
      // With no type, a row has only the problems of its columns.
      const filled = headings.map((heading) => (heading === 'TipoeCF' ? '#e' : '1'));
      const report = await shop.call(queries.loadTestSet, {
        kind: 'data',
        file: await workbook({ [name]: [headings, filled] }),
      });
      unknown.push(...report.problems.filter(({ code }) => code.endsWith('_column')));
    }
    expect(unknown).toEqual([]);
  });
});

test('one bad row keeps the whole set from being loaded', async () => {
  const shop = await certifyingShop();
  expect((await shop.loadRows([FIRST], [SECOND, { TipoPago: '4' }])).problems).toMatchObject([
    { sheet: 'ECF', row: 3, column: 'G', heading: 'TipoPago', value: '4', expected: { min: 1, max: 3 } },
  ]);
  expect(await shop.setOf()).toBeUndefined();
  const csv = { kind: 'data', file: Buffer.from('ENCF,TipoeCF') };
  expect(await shop.admin.refusal(queries.loadTestSet, csv)).toMatchObject({ fault: 'not_a_workbook' });
});

test('a set can be paused, and is not signed once the RNC has changed', async () => {
  const shop = await certifyingShop();
  await shop.loadRows([FIRST]);
  simulator.setFaults({ down: '503' });
  const { id } = await shop.send();
  await shop.until({ trouble: expect.any(String) });
  expect(await shop.call(commands.pauseTestSet, { id })).toMatchObject({
    status: 'paused',
    documents: [{ status: 'waiting' }],
  });
  await shop.call(commands.saveBusiness, { ...shop.profile, rnc: '101000007' });
  await expect(shop.send()).rejects.toThrow('test_set_of_other_rnc');
  await expect(shop.call(commands.resumeTestSet, { id })).rejects.toThrow('test_set_of_other_rnc');
});

test('a rejection stops the set, and it starts again from its first document', async () => {
  const shop = await certifyingShop();
  await shop.loadRows([FIRST], [SECOND], [SMALL, { FechaVencimientoSecuencia: '#e' }]);
  simulator.setFaults({ reject: { message: 'No coincide' }, services: ['summary'], times: 1 });
  await shop.send();
  const rejected = await shop.until({ status: 'rejected' });
  expect(rejected.documents[2]).toMatchObject({ status: 'rejected', messages: [{ text: 'No coincide' }] });
  expect(await shop.admin.refusal(commands.resumeTestSet, { id: rejected.id })).toMatchObject({
    code: 'test_set_changed',
  });
  await shop.send();
  await shop.until({ status: 'accepted' });
  expect(shop.log().slice(2)).toEqual([
    `${SMALL} Rechazado`,
    `${FIRST} Aceptado`,
    `${SECOND} Aceptado`,
    `${SMALL} Aceptado`,
  ]);
  expect(await shop.admin.refusal(commands.sendTestSet, { id: rejected.id })).toMatchObject({
    code: 'test_set_changed',
  });
});

test('an outage and a restart of the server send nothing twice', async () => {
  const shop = await certifyingShop();
  await shop.loadRows([FIRST], [SECOND]);
  simulator.setFaults({ down: '503', services: ['verdict'] });
  await shop.send();
  const held = await shop.until({ status: 'sending', trouble: expect.stringContaining('503') });
  expect(held.documents.map(({ status }) => status)).toEqual(['sent', 'waiting']);
  await expect(shop.loadRows([FIRST])).rejects.toThrow('test_set_sending');
  await restartLater();
  await shop.until({ status: 'accepted', trouble: null });
  expect(shop.log()).toEqual([`${FIRST} Aceptado`, `${SECOND} Aceptado`]);
});

test.each([
  [{ loseReply: true }, true, 'vouched'],
  [{ down: 'drop' }, false, 'accepted'],
])('after %j a person says whether the portal counts the e-CF', async (fault, arrived, status) => {
  const shop = await certifyingShop();
  await shop.loadRows([FIRST], [SECOND]);
  simulator.setFaults({ ...fault, services: ['reception'], times: 1 });
  await shop.send();
  const { id } = await shop.until({ status: 'unconfirmed' });
  expect(await shop.admin.refusal(commands.resumeTestSet, { id })).toMatchObject({ errors: [{ field: 'arrived' }] });
  await shop.call(commands.resumeTestSet, { id, arrived });
  await shop.until({ status: 'accepted', documents: [{ status }, { status: 'accepted' }] });
  expect(shop.log()).toEqual([`${FIRST} Aceptado`, `${SECOND} Aceptado`]);
});

test('a summary whose reply was lost is looked up', async () => {
  const shop = await certifyingShop();
  await shop.loadRows([SMALL, { FechaVencimientoSecuencia: '#e' }]);
  simulator.setFaults({ loseReply: true });
  await shop.send();
  await shop.until({ trouble: expect.any(String) });
  await restartLater();
  await shop.until({ status: 'accepted' });
  expect(shop.log()).toEqual([`${SMALL} Aceptado`]);
});

test('a signer whom DGII refuses pauses the set with nothing sent', async () => {
  const shop = await certifyingShop();
  await shop.loadRows([FIRST]);
  simulator.setFaults({ signerNotDelegated: true });
  await shop.send();
  const { id } = await shop.until({ status: 'paused', trouble: expect.stringContaining('delegado') });
  simulator.setFaults({});
  await shop.call(commands.resumeTestSet, { id });
  await shop.until({ status: 'accepted' });
  expect(shop.log()).toEqual([`${FIRST} Aceptado`]);
});

test.each([false, true])(
  'a simulation has all ten types and touches nothing real (ITBIS included: %s)',
  async (pricesIncludeTax) => {
    const shop = await certifyingShop({ pricesIncludeTax });
    await shop.authorize();
    expect(await shop.admin.refusal(commands.prepareSimulation)).toMatchObject({ lack: 'products' });
    await shop.addProduct({ stock: 10, price: '33.33' });
    await shop.addProduct({ name: 'Planta eléctrica', price: '900000', tax: '16' });
    await shop.addProduct({ name: 'Arroz', price: '1', tax: 'exempt' });
    expect(await shop.admin.refusal(commands.prepareSimulation)).toMatchObject({ lack: 'customers' });
    await shop.addCustomer({ taxId: '101000007' });
    const before = await shop.everything();

    await shop.call(commands.prepareSimulation);
    simulator.setFaults({ reject: true, times: 1 });
    await shop.send('simulation');
    const rejected = await shop.until({ status: 'rejected' }, 'simulation');
    await shop.send('simulation');
    const { id, documents } = await shop.until({ status: 'accepted' }, 'simulation');
    expect(documents[0].encf > rejected.documents[3].encf).toBe(true);
    expect([...new Set(documents.map(({ encf }) => encf.slice(0, 3)))].sort()).toEqual([...ECF_TYPES]);
    expect(documents.filter(({ summarized }) => summarized)).toHaveLength(4);
    expect(
      shop
        .received()
        .slice(1)
        .map(({ environment, status }) => `${environment} ${status}`),
    ).toEqual(Array(25).fill('certecf Aceptado'));
    expect(await shop.everything()).toEqual(before);
    expect((await shop.call(queries.listDocuments)).items).toEqual([]);

    if (lacks('dgii-reference', 'xmlsec1', 'pdftotext')) return;
    const pdfs = Object.entries(checkedArchive(await shop.call(queries.getTestArchive, { id }))).filter(([path]) =>
      path.endsWith('.pdf'),
    );
    expect(pdfs.filter(([, pdf]) => pdfText(pdf).includes('SIN VALOR FISCAL'))).toHaveLength(25);
  },
);

describe("the portal's XML", async () => {
  const shop = await certifyingShop();

  test.skipIf(lacks('xmlsec1')).each(['utf8', 'utf16le'])('is signed, in %s', async (encoding) => {
    const xml = `\ufeff<?xml version="1.0" encoding="utf-16"?>\r\n<Postulacion xmlns:xsi="urn:i" xmlns:xsd="urn:d">\r\n  <!-- nota --><Nombre>Muñoz &amp; Hijos</Nombre>\r\n  <Correo />\r\n</Postulacion>`;
    const signed = (await shop.call(queries.signPortalXml, { file: Buffer.from(xml, encoding) })).toString();
    expect(signed).toContain('<Nombre>Muñoz &amp; Hijos</Nombre><Correo></Correo><Signature');
    verifyWithXmlsec([signed]);
  });

  test.each([
    ['<ECF><Encabezado/></ECF>', 'fiscal'],
    ['<SemillaModel><valor>1</valor></SemillaModel>', 'fiscal'],
    ['<Sobre><x:rfce xmlns:x="urn:x"/></Sobre>', 'fiscal'],
    ['<Postulacion><Signature/></Postulacion>', 'signed'],
    ['<!DOCTYPE a><a/>', 'malformed'],
    ['<a>', 'malformed'],
  ])('%s is not', async (xml, fault) => {
    expect(await shop.admin.refusal(queries.signPortalXml, { file: Buffer.from(xml) })).toMatchObject({ fault });
  });
});
