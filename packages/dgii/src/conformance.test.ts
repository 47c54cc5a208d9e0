import { cleanText, fromCents, goesAsSummary, multiplyDivide, SHOP_TAXES, sumOf, toCents, UNIT_KEYS } from '@pos/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { lacks } from '../../../testing/prerequisites';
import { signCanonicalXml, signInvoice, signSummary } from './index';
import { BUYER, CEMENT, ISSUER, numberingOf, saleOf } from './testing/sales';
import { keylessSigner, startSigning } from './testing/signers';
import { textsOf, validate } from './testing/xml';

const text = fc
  .string({
    unit: fc.oneof(fc.constantFrom(...`&<>"'©€®ñ😀]$`), fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 12,
  })
  .map((typed) => cleanText(`A${typed}`));

const line = fc
  .record({
    description: text,
    qty: fc.integer({ min: 1, max: 5000 }),
    unitPrice: fc.oneof(fc.nat(50_000), fc.nat(5_000_000)),
    percentOff: fc.constantFrom(0, 0, 7, 100),
    tax: fc.constantFrom(...SHOP_TAXES),
    kind: fc.constantFrom('goods', 'service'),
    unit: fc.constantFrom(...UNIT_KEYS),
  })
  .map(({ qty, unitPrice, percentOff, ...rest }) => ({
    ...rest,
    qty: fromCents(qty),
    unitPrice: fromCents(unitPrice),
    discount: fromCents(multiplyDivide(multiplyDivide(qty, unitPrice, 100), percentOff, 100)),
  }));

const sales = fc
  .record({
    ecfType: fc.constantFrom('E31', 'E32'),
    pricesIncludeTax: fc.boolean(),
    lines: fc.array(line, { minLength: 1, maxLength: 8 }),
    name: text,
    bare: fc.boolean(),
    method: fc.constantFrom('cash', 'card', 'transfer', 'credit'),
  })
  .map(({ name, bare, method, ...input }) => {
    const total = toCents(saleOf(input).total);
    const half = Math.floor(total / 2);
    const payments = [
      { method, amount: fromCents(half) },
      { method: 'cash', amount: fromCents(total) },
    ].filter(({ amount }) => amount !== '0.00');
    const buyer = bare && goesAsSummary(input.ecfType, total) ? null : { ...BUYER, name };
    const issuer = bare ? { ...ISSUER, tradeName: null, phone: null } : { ...ISSUER, legalName: name };
    return saleOf({ ...input, buyer, payments }, { issuer });
  });

/** Everything that is signed for a sale, each with the name of its schema. */
async function documentsOf(sale, signer = keylessSigner) {
  const numbering = numberingOf(sale);
  const { xml, securityCode } = await signInvoice(sale, numbering, signer);
  const documents = [{ xml, schema: `ecf-${sale.ecfType.slice(1)}` }];
  if (goesAsSummary(sale.ecfType, toCents(sale.total))) {
    documents.push({ xml: await signSummary(sale, { ...numbering, securityCode }, signer), schema: 'rfce-32' });
  }
  return documents;
}

const forAnySale = (numRuns, check) => fc.assert(fc.asyncProperty(sales, check), { seed: 31, numRuns });

test('any sale adds up to the cent, keeps its text and has no empty element', () =>
  forAnySale(200, async (sale) => {
    const documents = await documentsOf(sale);
    for (const { xml } of documents) {
      const sum = (...names) =>
        sumOf(
          names.flatMap((name) => textsOf(xml, name)),
          toCents,
        );
      expect(sum('MontoTotal')).toBe(toCents(sale.total));
      expect(sum('MontoGravadoTotal', 'MontoExento', 'TotalITBIS')).toBe(sum('MontoTotal'));
      expect(sum('MontoGravadoI1', 'MontoGravadoI2')).toBe(sum('MontoGravadoTotal'));
      expect(sum('TotalITBIS1', 'TotalITBIS2')).toBe(toCents(sale.taxTotal));
      expect(sum('MontoPago')).toBe(sum('MontoTotal'));
      expect(xml).not.toMatch(/<(\w+)><\/\1>/);
    }
    const [{ xml }] = documents;
    expect(sumOf(textsOf(xml, 'MontoItem'), toCents)).toBe(toCents(sale.pricesIncludeTax ? sale.total : sale.subtotal));
    expect(textsOf(xml, 'NombreItem')).toEqual(sale.lines.map(({ description }) => description));
  }));

describe.skipIf(lacks('dgii-reference'))("DGII's schemas", () => {
  test('take any sale and its summary', () =>
    forAnySale(300, async (sale) => {
      for (const { xml, schema } of await documentsOf(sale)) expect(() => validate(xml, schema)).not.toThrow();
    }));

  test('take the longest invoice and the longest names', async () => {
    const lines = Array(1000).fill({ ...CEMENT, description: '&'.repeat(80) });
    const [{ xml }] = await documentsOf(saleOf({ ecfType: 'E31', buyer: { ...BUYER, name: 'ñ'.repeat(150) }, lines }));
    expect(() => validate(xml, 'ecf-31')).not.toThrow();
    expect(() => validate(xml, 'ecf-32')).toThrow('FechaVencimientoSecuencia');
  });
});

describe.skipIf(lacks('openssl', 'xmlsec1'))('xmlsec1', () => {
  let signing: Awaited<ReturnType<typeof startSigning>>;
  beforeAll(async () => {
    signing = await startSigning();
  });
  afterAll(() => signing.close());

  test('verifies any sale and its summary', () =>
    forAnySale(25, async (sale) => {
      for (const { xml } of await documentsOf(sale, signing.signer)) expect(signing.verifies(xml)).toBe(true);
    }));

  test('refuses an invoice whose total was changed', async () => {
    const [{ xml }] = await documentsOf(saleOf(), signing.signer);
    expect(signing.verifies(xml.replace('<MontoTotal>1062', '<MontoTotal>1061'))).toBe(false);
  });

  test.each([
    '<SemillaModel xmlns:xsd="urn:schema" xmlns:xsi="urn:instance"><valor>a+b/c=</valor></SemillaModel>',
    '<a xmlns="urn:default" xmlns:z="urn:z" note="1 > 0 xmlns:b=" xml:lang="es"><b xmlns:c="urn:c">ñ</b></a>',
    '<a></a>',
  ])('verifies canonical XML from elsewhere: %s', async (canonical) => {
    expect(signing.verifies(await signCanonicalXml(canonical, signing.signer))).toBe(true);
  });
});
