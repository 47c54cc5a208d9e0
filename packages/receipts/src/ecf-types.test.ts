import { ECF_TYPE_NAMES, fromCents, groupThousands, PAPERS, sumOf, toCents } from '@pos/core';
import { describe, expect, test } from 'vitest';
import { layOutDocument } from './index';
import { ECFS } from './testing/ecfs';
import { flawsOf, textsOf, wordsOf } from './testing/inspect';
import { invoice, manyLines } from './testing/samples';

const CASES = [
  ['E33', ['e-NCF modificado: E310000000042', 'Corrige montos del NCF modificado', 'Flete a la obra'], ['Vendedor']],
  [
    'E41',
    ['Suplidor', 'Cédula: 00100000009', 'ITBIS retenido 1,800.00', 'ISR retenido 1,000.00', 'Neto a pagar RD$9,000.00'],
    ['Cliente', 'Efectivo'],
  ],
  ['E43', ['Subtotal Exento 350.00'], ['Cliente', 'Suplidor', 'Neto a pagar']],
  ['E44', ['Subtotal Exento 900.00'], ['incluyen ITBIS', 'Total ITBIS']],
  ['E45', ['RNC: 130000001', 'Total ITBIS'], ['modificado']],
  [
    'E46',
    ['Identificador extranjero: HT-778', 'Subtotal Gravado 900.00', 'ITBIS 0% 0.00'],
    ['incluyen ITBIS', 'Exento'],
  ],
  ['E47', ['Suplidor', 'ISR retenido 2,700.00', 'Neto a pagar RD$7,300.00'], ['ITBIS retenido']],
  ['annulment', ['Anula el NCF modificado', 'Neto anulado RD$9,000.00'], ['Neto a pagar']],
  [
    'upgraded',
    ['Fecha de emisión: 03-02-2027', 'Fecha de la venta: 31-01-2027', 'Referencia Factura Consumo Electrónica'],
    ['Hora de emisión'],
  ],
  ['paper', ['NCF modificado: B0100000007', 'Reemplazo NCF emitido en contingencia'], ['e-NCF modificado']],
];

describe.each(PAPERS)('on %s paper', (paper) => {
  test.each(CASES)('%s says what DGII asks of it', (name, said, unsaid) => {
    const pages = layOutDocument(ECFS[name], paper);
    for (const words of [ECF_TYPE_NAMES[ECFS[name].ecfType], ...said]) expect(wordsOf(pages)).toContain(words);
    for (const words of unsaid) expect(wordsOf(pages)).not.toContain(words);
    expect(pages.flatMap((page) => flawsOf(page, paper))).toEqual([]);
  });
});

test('each page of 150 lines repeats the header and the QR, and all but the last add up their own lines', () => {
  const lines = manyLines(150);
  const pages = layOutDocument(invoice({ lines }), 'letter');
  const linesOf = (page) => lines.filter(({ description }) => textsOf(page).includes(description));
  expect(pages.flatMap(linesOf)).toEqual(lines);
  expect(pages.length).toBeGreaterThan(3);
  for (const [index, page] of pages.entries()) {
    const words = wordsOf([page]);
    for (const repeated of ['RNC: 101000007', 'E310000000042', 'Código de Seguridad'])
      expect(words).toContain(repeated);
    expect(words).toContain(`Página ${index + 1} de ${pages.length}`);
    expect(page.shapes.filter(({ kind }) => kind === 'qr')).toHaveLength(1);
    const own = groupThousands(fromCents(sumOf(linesOf(page), ({ total }) => toCents(total))));
    if (index < pages.length - 1) expect(words).toContain(`Total página RD$${own}`);
    else expect(words).not.toContain('Total página');
  }
});
