import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { commands, queries } from '@pos/core';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { textsOf, validate } from '../../../../../packages/dgii/src/testing/xml';
import { pdfQr, pdfText } from '../../../../../testing/pdf';
import { dgiiReferenceDir, lacks } from '../../../../../testing/prerequisites';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());
const shop = await (await createTestShop(server)).authorize();
const one = (xml, name) => textsOf(xml, name)[0];

function verifiesInXmlsec(xml) {
  const pem = join(server.settings.dataDir, 'signer.pem');
  writeFileSync(pem, new X509Certificate(Buffer.from(one(xml, 'X509Certificate'), 'base64')).toString());
  return spawnSync('xmlsec1', ['--verify', '--trusted-pem', pem, '-'], { input: xml }).status === 0;
}

/** Sells through the API, and checks the e-CF with the schema, xmlsec1, the simulator and the printed QR. */
async function sellAndCheck(sale, paper) {
  const document = await shop.admin.call(commands.issueInvoice, freeTextSale(sale));
  const { id } = document;
  const xml = String(await shop.admin.call(queries.getDocumentXml, { id }));
  validate(xml, `ecf-${document.ecfType.slice(1)}`);
  expect(verifiesInXmlsec(xml)).toBe(true);
  expect(verifiesInXmlsec(xml.replace('<MontoTotal>', '<MontoTotal>1'))).toBe(false);
  expect([one(xml, 'MontoTotal'), one(xml, 'TotalITBIS') ?? '0.00']).toEqual([document.total, document.taxTotal]);

  const status = async () => (await shop.admin.call(queries.getDocument, { id })).fiscalStatus;
  await expect.poll(status, { timeout: 60_000, interval: 20 }).not.toMatch(/queued|sent/);
  expect(await status()).toBe('accepted');

  const pdf = await shop.admin.call(queries.getDocumentPdf, { id, paper });
  const isSummary = document.ecfType === 'E32' && Number(document.total) < 250_000;
  const qr = new URL(await pdfQr(pdf));
  expect(qr.pathname).toMatch(isSummary ? /^\/fc-host\/ecf\/consultatimbrefc$/ : /^\/ecf-host\/ecf\/consultatimbre$/);
  expect(Object.fromEntries(qr.searchParams)).toEqual({
    rncemisor: one(xml, 'RNCEmisor'),
    encf: one(xml, 'eNCF'),
    montototal: one(xml, 'MontoTotal'),
    codigoseguridad: one(xml, 'SignatureValue').slice(0, 6),
    ...(!isSummary && {
      rnccomprador: one(xml, 'RNCComprador'),
      fechaemision: one(xml, 'FechaEmision'),
      fechafirma: one(xml, 'FechaHoraFirma'),
    }),
  });
  const printed = pdfText(pdf).replace(/\s+/g, ' ');
  for (const text of [one(xml, 'eNCF'), one(xml, 'FechaHoraFirma'), 'SIN VALOR FISCAL'])
    expect(printed).toContain(text);
  return { xml, document, printed };
}

describe.skipIf(lacks('dgii-reference', 'xmlsec1', 'pdftotext', 'pdftoppm'))('an e-CF', () => {
  test.each(['E310000000009-line-discounts', 'E320000000011-under-250k'])(
    "with the lines of DGII's case %s has DGII's totals",
    async (name) => {
      const sample = readFileSync(join(dgiiReferenceDir, 'samples', `${name}.xml`), 'utf8');
      const lines = sample.match(/<Item>.*?<\/Item>/gs).map((item) => ({
        description: one(item, 'NombreItem'),
        qty: one(item, 'CantidadItem'),
        unitPrice: one(item, 'PrecioUnitarioItem'),
        discount: one(item, 'DescuentoMonto'),
        tax: { 1: '18', 2: '16', 4: 'exempt' }[one(item, 'IndicadorFacturacion')],
      }));
      const buyer = { taxId: one(sample, 'RNCComprador'), name: one(sample, 'RazonSocialComprador') };
      const payments = [{ method: 'transfer', amount: one(sample, 'MontoTotal') }];
      const { xml } = await sellAndCheck({ ecfType: name.slice(0, 3), buyer, lines, payments }, 'letter');
      const totals = (text) => text.match(/<Totales>.*<\/Totales>/s)[0];
      expect(totals(xml)).toBe(totals(sample));
      expect(textsOf(xml, 'MontoItem')).toEqual(textsOf(sample, 'MontoItem'));
    },
  );

  test("keeps people's text as text", async () => {
    const name = 'Muñoz & Hijos "El Rey" <SRL>';
    const { xml, printed, document } = await sellAndCheck(
      { ecfType: 'E31', buyer: { taxId: '101000007', name } },
      'letter',
    );
    expect(one(xml, 'RazonSocialComprador')).toBe(name);
    expect(printed).toContain(name);
    const page = await (await fetch(server.url + document.publicPath)).text();
    expect(page).toContain('Muñoz &#38; Hijos &#34;El Rey&#34; &#60;SRL&#62;');
  });

  const pesos = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
  const halfUp = (numerator, denominator) => (2n * numerator + denominator) / (2n * denominator);
  const randomSale = fc.record({
    ecfType: fc.constantFrom('E31', 'E32'),
    pricesIncludeTax: fc.boolean(),
    paper: fc.constantFrom('letter', '80mm', '58mm'),
    lines: fc.array(
      fc.record({
        qty: fc.bigInt(1n, 2500n),
        price: fc.oneof(fc.bigInt(101n, 99_999n), fc.bigInt(101n, 4_000_000n)),
        percentOff: fc.constantFrom(0n, 0n, 3n, 15n, 50n),
        tax: fc.constantFrom('18', '16', 'exempt'),
      }),
      { minLength: 1, maxLength: 8 },
    ),
  });

  test.each(fc.sample(randomSale, { seed: 3231, numRuns: 20, unbiased: true }))(
    'of random sale %# has the cents worked out here',
    async ({ ecfType, pricesIncludeTax, paper, lines }) => {
      let total = 0n;
      let tax = 0n;
      const given = lines.map((line, index) => {
        const rate = line.tax === 'exempt' ? 0n : BigInt(line.tax);
        const discount = (line.qty * line.price * line.percentOff) / 10_000n;
        const exact = line.qty * line.price - discount * 100n;
        const net = halfUp(exact, 100n);
        const itbis = pricesIncludeTax ? net - halfUp(net * 100n, 100n + rate) : halfUp(exact * rate, 10_000n);
        tax += itbis;
        total += pricesIncludeTax ? net : net + itbis;
        return {
          description: `Artículo ${index}`,
          qty: pesos(line.qty),
          unitPrice: pesos(line.price),
          discount: pesos(discount),
          tax: line.tax,
        };
      });
      const buyer = ecfType === 'E31' || total >= 25_000_000n ? { taxId: '101000007', name: 'Constructora' } : null;
      const payments = [{ method: 'card', amount: pesos(total) }];
      const { document } = await sellAndCheck({ ecfType, pricesIncludeTax, buyer, lines: given, payments }, paper);
      expect([document.total, document.taxTotal]).toEqual([pesos(total), pesos(tax)]);
    },
  );
});
