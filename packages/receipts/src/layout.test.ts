import { fromCents, PAPERS, PAYMENT_METHODS, SHOP_TAXES, sumOf, toCents, UNIT_KEYS } from '@pos/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { layOutDocument, pdfFileName } from './index';
import { millimetres } from './page';
import { flawsOf, textsOf, wordsOf } from './testing/inspect';
import { invoice, line, manyLines, payment, VARIANTS } from './testing/samples';

const LEGEND =
  'e-CF emitido en modalidad de Contingencia, el cual podrá ser consultado para su validez fiscal, a partir de las setenta y dos (72) horas.';
const codesOf = (pages) => pages.flatMap((page) => page.shapes.filter((shape) => shape.kind === 'qr'));

describe.each(PAPERS)('on %s paper', (paper) => {
  const said = (document) => wordsOf(layOutDocument(document, paper));
  const flaws = (document) => layOutDocument(document, paper).flatMap((page) => flawsOf(page, paper));

  test.each([
    'Factura de Crédito Fiscal Electrónica',
    'e-NCF: E310000000042',
    'Fecha de vencimiento: 31-12-2028',
    'Ferretería La Económica Comercial Peña Núñez, SRL RNC: 101000007',
    'Fecha de emisión: 31-01-2027',
    'RNC: 130000001',
    'No. interno: F-000123',
    'Vendedor: Yokasta Jiménez',
    'E Arroz selecto',
    'Galón',
    ' 250.00 ',
    ' 405.00 ',
    'Subtotal Gravado 4,360.00 Subtotal Exento 285.00 ITBIS 18% 729.00 ITBIS 16% 49.60 Total ITBIS 778.60 Total RD$5,423.60',
    'Tarjeta 2,000.00 Ref.: VISA 4821 A crédito 3,423.60 Saldo pendiente 3,423.60 Fecha límite de pago 02-03-2027',
    'Código de Seguridad: a+B/9z Fecha de Firma Digital: 31-01-2027 20:30:05',
  ])('an invoice for tax credit says "%s"', (words) => {
    expect(said(VARIANTS.onCredit)).toContain(words);
  });

  test('an accepted invoice carries no warning, and marks only its exempt line', () => {
    expect(said(invoice())).not.toMatch(/SIN VALOR|no válido|Rechazado|Contingencia|incluyen ITBIS|Devuelta|Saldo/);
    expect(
      layOutDocument(invoice(), paper)
        .flatMap(textsOf)
        .filter((text) => text === 'E'),
    ).toHaveLength(1);
  });

  test('a consumer sees the shelf price, what was handed over and the change', () => {
    const words = said(VARIANTS.consumer);
    expect(words).toContain('Factura de Consumo Electrónica');
    expect(words).toMatch(/295\.00 (90\.00 )?590\.00/);
    expect(words).toContain('Subtotal Gravado 500.00 Total ITBIS 90.00 Total RD$590.00');
    expect(words).toContain('Efectivo 1,000.00 Devuelta 410.00');
    expect(words).toContain('Los precios incluyen ITBIS.');
    expect(words).not.toMatch(/vencimiento|Cliente|Exento/);
  });

  test.each([
    ['nonFiscal', 'Recibo no fiscal'],
    ['provisional', 'Documento no válido para fines fiscales'],
  ])('a %s receipt cannot pass for an e-CF', (variant, words) => {
    expect(said(VARIANTS[variant])).toContain(words);
    expect(said(VARIANTS[variant])).not.toMatch(/Factura|NCF|Seguridad/);
    expect(codesOf(layOutDocument(VARIANTS[variant], paper))).toEqual([]);
  });

  test("a receipt signed while DGII is unreachable has DGII's legend and its QR", () => {
    expect(said(VARIANTS.contingency)).toContain(LEGEND);
    expect(codesOf(layOutDocument(VARIANTS.contingency, paper))).toHaveLength(1);
  });

  test('every receipt made against the simulator says it has no fiscal value', () => {
    for (const document of Object.values(VARIANTS)) {
      expect(said({ ...document, simulated: true })).toContain('SIN VALOR FISCAL');
    }
  });

  test('a receipt says it was rejected only when DGII rejected it', () => {
    const rejected = { ...VARIANTS.rejected, contingency: true };
    expect(said(rejected)).toContain('Rechazado por la DGII');
    expect(said(rejected)).not.toContain('Contingencia');
    expect(said({ ...rejected, undelivered: true })).not.toContain('Rechazado');
    expect(said({ ...rejected, undelivered: true })).toContain(LEGEND);
  });

  test('the QR is version 8 up to 192 bytes, version 9 beyond, and over 22 mm', () => {
    const sizeFor = (bytes) => codesOf(layOutDocument(invoice({ qrUrl: 'x'.repeat(bytes) }), paper))[0].size;
    expect(sizeFor(20)).toBeGreaterThan(millimetres(22));
    expect(sizeFor(192)).toBe(sizeFor(20));
    expect(sizeFor(193) / sizeFor(192)).toBeCloseTo(53 / 49);
  });

  test('a thousand lines run over numbered pages whose subtotals match their lines', () => {
    const lines = manyLines(1000);
    const pages = layOutDocument(invoice({ lines }), paper);
    const numbersOn = (page) => [...wordsOf([page]).matchAll(/Artículo (\d+)\./g)].map((match) => Number(match[1]));
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap(numbersOn)).toEqual(lines.map((_, index) => index + 1));
    pages.forEach((page, index) => {
      const words = wordsOf([page]).replaceAll(',', '');
      const total = fromCents(sumOf(numbersOn(page), (number) => toCents(lines[number - 1].total)));
      expect(page.height).toBeLessThanOrEqual(14_400);
      expect(flawsOf(page, paper)).toEqual([]);
      expect(words).toContain('E310000000042');
      expect(words).toContain(`Página ${index + 1} de ${pages.length}`);
      expect(codesOf([page])).toHaveLength(1);
      if (index < pages.length - 1) expect(words).toContain(`Total página RD$${total}`);
      else expect(words).not.toContain('Total página');
    });
  });

  test('the longest names and the largest amounts fit', () => {
    const wide = (length) => 'W'.repeat(length);
    const document = invoice({
      issuer: {
        rnc: '00199999996',
        legalName: wide(150),
        tradeName: wide(149),
        address: wide(100),
        phone: '809-555-0123',
      },
      buyer: { taxId: '130000001', name: wide(150) },
      sellerName: wide(100),
      simulated: true,
      contingency: true,
      lines: [
        line({ description: wide(80), unit: 'squareMetre', unitPrice: '9999999999.99', discount: '2000000000.00' }),
        line({ description: wide(80), qty: '999999.99', tax: 'exempt' }),
        line({ tax: '16' }),
      ],
      payments: Array.from({ length: 20 }, () => payment('transfer', '9999999999.99', wide(40))),
    });
    expect(flaws(document)).toEqual([]);
    expect(said(document).match(/Transferencia/g)).toHaveLength(20);
  });

  test('nothing overlaps or leaves the printable area, whatever is sold', () => {
    const text = (maxLength) =>
      fc.oneof(
        fc.string({ minLength: 1, maxLength, size: 'max', unit: fc.constantFrom(...'WMÁÑaeiloñg@1.   ') }),
        fc.string({ minLength: 1, maxLength: 20, unit: 'binary' }),
      );
    const amount = fc.oneof(fc.nat(99_999), fc.nat(99_999_999)).map(fromCents);
    const lines = fc.record({
      description: text(80),
      qty: fc.integer({ min: 1, max: 9_999 }).map(fromCents),
      unitPrice: amount,
      unit: fc.constantFrom(...UNIT_KEYS),
      tax: fc.constantFrom(...SHOP_TAXES),
    });
    const payments = fc.tuple(fc.constantFrom(...PAYMENT_METHODS), amount, fc.option(text(40)));
    const parts = fc.record({
      issuer: fc.record({
        rnc: fc.constant('101000007'),
        legalName: text(150),
        tradeName: fc.option(text(150)),
        address: text(100),
        phone: fc.constant(null),
      }),
      buyer: fc.option(fc.record({ taxId: fc.constantFrom(null, '130000001'), name: text(150) })),
      sellerName: text(100),
      simulated: fc.boolean(),
      pricesIncludeTax: fc.boolean(),
      lines: fc.array(
        lines.map((given) => line(given)),
        { minLength: 1, maxLength: 40, size: 'max' },
      ),
      payments: fc.array(
        payments.map((given) => payment(...given)),
        { maxLength: 20, size: 'max' },
      ),
    });
    fc.assert(
      fc.property(fc.constantFrom(...Object.values(VARIANTS)), parts, (variant, given) => {
        expect(flaws({ ...variant, ...given })).toEqual([]);
      }),
      { seed: 31, numRuns: 80 },
    );
  });
});

test('on letter paper the totals never stand on a page without a line', () => {
  for (let count = 10; count <= 50; count++) {
    const last = wordsOf(layOutDocument(invoice({ lines: manyLines(count) }), 'letter').slice(-1));
    expect(last).toContain(`Artículo ${count}.`);
    expect(last).toContain('Total RD$');
  }
});

test('a file is named by its eNCF, or else by what tells it from the others', () => {
  expect(pdfFileName(invoice())).toBe('101000007E310000000042.pdf');
  expect(pdfFileName(VARIANTS.nonFiscal)).toBe('Recibo-F-000123.pdf');
  expect(pdfFileName(VARIANTS.provisional)).toBe('Recibo-8e9f0a1b.pdf');
});
