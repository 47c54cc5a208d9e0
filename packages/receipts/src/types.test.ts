import { PAPERS } from '@pos/core';
import { describe, expect, test } from 'vitest';
import { encodeReceipt } from './escpos';
import { layOutDocument, pdfFileName } from './index';
import { renderPdf } from './pdf';
import { flawsOf, wordsOf } from './testing/inspect';
import { invoice, manyLines, TYPES } from './testing/samples';

const NOT_FISCAL = 'Este documento no es un comprobante fiscal.';
const OF_A_SALE = ['e-NCF', 'Recibo', 'Saldo pendiente', 'Fecha límite de pago'];
const PRICES = ['450.00', 'ITBIS', 'Total', 'RD$'];
const annulment = {
  ...TYPES.creditNote,
  reference: { ...TYPES.creditNote.reference, kind: 'annuls' },
  modifies: { ...TYPES.creditNote.modifies, late: true },
};

const CASES = [
  [
    'quote',
    TYPES.quote,
    ['Cotización No.: COT-000007', 'Válida hasta: 15-02-2027', 'hasta la obra.', NOT_FISCAL],
    OF_A_SALE,
  ],
  [
    'order',
    TYPES.order,
    ['Pedido No.: PED-000007', 'Fecha de entrega: 10-02-2027', 'COT-000003', NOT_FISCAL],
    OF_A_SALE,
  ],
  [
    'delivery note',
    TYPES.delivery,
    ['CON-000007', 'PED-000004', '7.5', 'Entregado por', 'Recibido por'],
    [...OF_A_SALE, ...PRICES],
  ],
  ['draft', TYPES.draft, ['Borrador de factura', 'BORRADOR', NOT_FISCAL], OF_A_SALE],
  ['void delivery note', TYPES.voided, ['ANULADO', 'Anulado por Ana Báez el 02-02-2027.'], PRICES],
  [
    'invoice of two deliveries',
    TYPES.billed,
    ['Conduces', 'CON-000007, CON-000009', 'Orden de compra 5521.'],
    [NOT_FISCAL],
  ],
  [
    'credit note',
    TYPES.creditNote,
    [
      'Nota de Crédito Electrónica',
      'e-NCF modificado: E310000000042',
      'Corrige montos del NCF modificado',
      'Fundas rotas',
      'Rebajado de la deuda 3,000.00',
      'Reembolsado (efectivo) 2,423.60',
    ],
    ['Fecha de vencimiento', 'Crédito a su favor'],
  ],
  ['late annulment', annulment, ['Anula el NCF modificado', 'no devuelve ITBIS'], ['Corrige montos']],
  [
    'non-fiscal note',
    TYPES.nonFiscalNote,
    ['Nota de crédito no fiscal', 'F-000123', 'Crédito a su favor 5,423.60'],
    OF_A_SALE,
  ],
];

describe.each(PAPERS)('on %s paper', (paper) => {
  test.each(CASES)('a %s says what it is, and nothing else', (_name, document, said, unsaid) => {
    const pages = layOutDocument(document, paper);
    for (const words of said) expect(wordsOf(pages)).toContain(words);
    for (const words of unsaid) expect(wordsOf(pages)).not.toContain(words);
    expect(pages.flatMap((page) => flawsOf(page, paper))).toEqual([]);
  });

  test('a long delivery note with the longest note and most sources shows no money on any page', () => {
    const sources = Array.from({ length: 100 }, (_, index) => ({ id: '', type: 'order', number: index + 1 }));
    const pages = layOutDocument({ ...TYPES.delivery, lines: manyLines(200), sources, note: 'W'.repeat(500) }, paper);
    expect(wordsOf(pages)).not.toMatch(/Total|\d\.\d\d\b/);
    expect(pages.flatMap((page) => flawsOf(page, paper))).toEqual([]);
  });
});

test('a receipt printer gets the same words', () => {
  const printed = (document) => Buffer.from(encodeReceipt(document, '80mm')).toString('latin1');
  expect(printed(TYPES.delivery)).toMatch(/CON-000007.*4 Funda.*PED-000004.*Entregado por.*Recibido por/s);
  for (const words of PRICES) expect(printed(TYPES.delivery)).not.toContain(words);
  expect(printed(TYPES.creditNote)).toMatch(/E310000000042.*Corrige montos del NCF modificado.*Reembolsado/s);
});

test("a file's name says its type", () => {
  expect([TYPES.quote, TYPES.draft, TYPES.voided, TYPES.nonFiscalNote, TYPES.creditNote].map(pdfFileName)).toEqual([
    'Cotizacion-COT-000007.pdf',
    'Borrador-de-factura-8e9f0a1b.pdf',
    'Conduce-CON-000007-anulado.pdf',
    'Nota-de-credito-NC-000007.pdf',
    '101000007E340000000003.pdf',
  ]);
});

describe('a logo', () => {
  const logoOf = (width, height, mediaType = 'image/jpeg') => ({ id: '', mediaType, width, height, data: 'AAAA' });
  const imagesOf = (page) => page.shapes.filter(({ kind }) => kind === 'image');

  test.each([
    [800, 800],
    [800, 500],
    [800, 490],
    [1200, 40],
    [30, 1200],
  ])('of %i × %i keeps its shape on every letter page, and touches nothing', (width, height) => {
    const options = { logo: logoOf(width, height) };
    for (const page of layOutDocument(invoice({ lines: manyLines(60) }), 'letter', options)) {
      expect(imagesOf(page).map((image) => image.width / image.height)).toEqual([expect.closeTo(width / height)]);
      expect(flawsOf(page, 'letter')).toEqual([]);
    }
    expect(layOutDocument(invoice(), '80mm', options).flatMap(imagesOf)).toEqual([]);
  });

  test.each(['image/jpeg', 'image/png'])('that is a broken %s is left out of the PDF', async (mediaType) => {
    const pdf = Buffer.from(await renderPdf(invoice(), 'letter', { logo: logoOf(10, 10, mediaType) }));
    expect([pdf.indexOf('%PDF'), pdf.includes('/Image')]).toEqual([0, false]);
  });
});
