import { describe, expect, test } from 'vitest';
import { signInvoice, signSummary } from './index';
import { BUYER, CEMENT, ISSUER, numberingOf, saleOf } from './testing/sales';
import { keylessSigner } from './testing/signers';
import { textsOf } from './testing/xml';

const sign = (sale, numbering = {}) => signInvoice(sale, { ...numberingOf(sale), ...numbering }, keylessSigner);
const xmlOf = async (input, options = {}) => (await sign(saleOf(input, options))).xml;
/** One element a line, so that a changed golden file can be reviewed. */
const readable = (xml) => `${xml.replace(/>(?=<)/g, '>\n')}\n`;

const MIXED_LINES = [
  { ...CEMENT, discount: '50.00', unit: 'bag' },
  { description: 'Café molido', qty: '0.5', unitPrice: '290.00', tax: '16', unit: 'pound' },
  { description: 'Acarreo', qty: '1', unitPrice: '200.00', tax: 'exempt', kind: 'service' },
];

describe('golden documents', () => {
  test('a tax-credit invoice, partly on credit', async () => {
    const payments = [
      { method: 'credit', amount: '871.20' },
      { method: 'transfer', amount: '500.00' },
    ];
    const xml = await xmlOf({ ecfType: 'E31', buyer: BUYER, lines: MIXED_LINES, payments });
    await expect(readable(xml)).toMatchFileSnapshot('testing/golden/e31-on-credit.xml');
  });

  test('a consumer invoice at shelf prices, and its summary', async () => {
    const sale = saleOf({ pricesIncludeTax: true, lines: MIXED_LINES });
    const { xml, securityCode } = await sign(sale);
    const summary = await signSummary(sale, { ...numberingOf(sale), securityCode }, keylessSigner);
    await expect(readable(xml)).toMatchFileSnapshot('testing/golden/e32-shelf-prices.xml');
    await expect(readable(summary)).toMatchFileSnapshot('testing/golden/rfce-shelf-prices.xml');
  });
});

test('the security code is the start of the signature', async () => {
  const { xml, securityCode } = await sign(saleOf());
  expect(securityCode).toBe(textsOf(xml, 'SignatureValue')[0].slice(0, 6));
});

test('payments are net of change and merged by method, and one that all came back is left out', async () => {
  const paying = (...tenders) => xmlOf({ payments: tenders.map(([method, amount]) => ({ method, amount })) });
  const split = await paying(['card', '300'], ['cash', '600'], ['card', '200']);
  expect(textsOf(split, 'FormaPago')).toEqual(['1', '3']);
  expect(textsOf(split, 'MontoPago')).toEqual(['562.00', '500.00']);
  expect(textsOf(await paying(['transfer', '1062'], ['cash', '100']), 'FormaPago')).toEqual(['2']);
});

test('a gift is free of charge and has no payment table', async () => {
  const xml = await xmlOf({ lines: [{ ...CEMENT, discount: '900' }], payments: [] });
  expect(textsOf(xml, 'TipoPago')).toEqual(['3']);
  expect(xml).not.toContain('TablaFormasPago');
});

test('an exempt sale says nothing of ITBIS', async () => {
  const xml = await xmlOf({ lines: [{ ...CEMENT, tax: 'exempt' }] });
  expect(textsOf(xml, 'MontoExento')).toEqual(['900.00']);
  expect(xml).not.toMatch(/ITBIS|Gravado/);
});

test("the header's ITBIS is the sum of the lines' cents", async () => {
  const xml = await xmlOf({ lines: Array(3).fill({ ...CEMENT, qty: '1', unitPrice: '10.25' }) });
  expect(textsOf(xml, 'TotalITBIS1')).toEqual(['5.55']);
});

test('a sale of 31 January at 20:30 keeps its day when it is signed the next afternoon', async () => {
  const sale = saleOf({}, { issuedAt: new Date('2027-02-01T00:30:00Z') });
  const { xml } = await sign(sale, { signedAt: new Date('2027-02-01T19:00:00Z') });
  expect(textsOf(xml, 'FechaEmision')).toEqual(['31-01-2027']);
  expect(textsOf(xml, 'FechaHoraFirma')).toEqual(['01-02-2027 15:00:00']);
});

test('names stay intact, with the escapes that DGII asks for', async () => {
  const name = `Muñoz & Hijos "El Rey" <SRL> D'León ©®€ $&`;
  const xml = await xmlOf({ buyer: { name } });
  expect(textsOf(xml, 'RazonSocialComprador')).toEqual([name]);
  expect(xml).toContain('Muñoz &amp; Hijos &quot;El Rey&quot; &lt;SRL&gt; D&apos;León &#169;&#174;&#8364;');
});

test('a character that XML cannot hold becomes a space', async () => {
  const xml = await xmlOf({}, { issuer: { ...ISSUER, address: 'Calle\u00001\r2\ud8003' } });
  expect(textsOf(xml, 'DireccionEmisor')).toEqual(['Calle 1 2 3']);
});

describe('a document that DGII must reject is not signed', () => {
  const consumerSale = (unitPrice) => saleOf({ lines: [{ ...CEMENT, qty: '1', unitPrice, tax: 'exempt' }] });

  test('a consumer invoice needs its buyer from 250,000.00', async () => {
    await expect(sign(consumerSale('249999.99'))).resolves.toHaveProperty('xml');
    await expect(sign(consumerSale('250000.00'))).rejects.toThrow("needs the buyer's RNC");
  });

  test("a tax-credit invoice needs its buyer and its range's expiry", async () => {
    await expect(sign(saleOf({ ecfType: 'E31' }))).rejects.toThrow("needs the buyer's RNC");
    await expect(sign(saleOf({ ecfType: 'E31', buyer: BUYER }), { sequenceExpiresOn: null })).rejects.toThrow('expiry');
  });

  test('the number must be of the same type', async () => {
    await expect(sign(saleOf(), { encf: 'E310000000005' })).rejects.toThrow('not a number of type E32');
  });

  test('a large invoice has no summary', async () => {
    const stamp = { encf: 'E320000000005', securityCode: 'abcdef' };
    await expect(signSummary(consumerSale('250000.00'), stamp, keylessSigner)).rejects.toThrow('sent whole');
  });
});
