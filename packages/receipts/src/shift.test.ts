import { addMoveToShift, EMPTY_SHIFT_TOTALS, PAPERS } from '@pos/core';
import { describe, expect, test } from 'vitest';
import { layOutShift } from './shift';
import { flawsOf, wordsOf } from './testing/inspect';
import { AWKWARD_NAME, invoice } from './testing/samples';

const sales = {
  ...EMPTY_SHIFT_TOTALS,
  salesCount: 2,
  sales: '1524.00',
  cash: '1062.00',
  change: '38.00',
  card: '500.00',
};
const open = {
  cashierName: AWKWARD_NAME,
  openedAt: '2027-01-31T12:00:00Z',
  openingCash: '1000.00',
  totals: addMoveToShift(sales, { kind: 'refund', method: 'card', amount: '100.00' }),
  ...{ closedAt: null, closedByName: null, counted: null, difference: null, note: null },
};
const closed = {
  ...open,
  closedAt: '2027-02-01T00:30:00Z',
  counted: { cash: '2000.00', card: '400.00', transfer: '0.00' },
  difference: '-24.00',
  note: 'Nota larga '.repeat(45),
};

describe.each(PAPERS)('a closing on %s paper', (paper) => {
  const pagesOf = (shift) => layOutShift({ shift, issuer: invoice().issuer, registerName: 'Caja 1' }, paper);

  test('reconciles each method that was used, with nothing out of place', () => {
    const pages = pagesOf(closed);
    expect(pages.flatMap((page) => flawsOf(page, paper))).toEqual([]);
    const words = wordsOf(pages);
    expect(words).toContain('Devueltas -38.00 Esperado 2,024.00 Contado 2,000.00 Diferencia -24.00');
    expect(words).toContain('Reembolsos -100.00 Esperado 400.00 Contado 400.00 Diferencia 0.00');
    expect(words).toMatch(/Faltante RD\$24\.00/i);
    expect(words).not.toContain('Transferencia');
  });

  test('of an open shift says so, and has no count', () => {
    expect(wordsOf(pagesOf(open))).toMatch(/TURNO ABIERTO.*RD\$2,024\.00/);
    expect(wordsOf(pagesOf(open))).not.toContain('Contado');
  });
});
