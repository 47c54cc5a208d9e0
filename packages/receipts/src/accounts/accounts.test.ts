import { PAPERS } from '@pos/core';
import { describe, expect, test } from 'vitest';
import { flawsOf, textsOf, wordsOf } from '../testing/inspect';
import { AWKWARD_NAME, invoice } from '../testing/samples';
import { layOutPayment, layOutStatement, statementFileName } from './index';

const { issuer } = invoice();
const party = { id: 'p', kind: 'customer', name: AWKWARD_NAME, taxId: '101000007' };
const entries = (count, more) =>
  Array.from({ length: count }, (_, index) => ({
    kind: 'invoice',
    label: `E31${String(index).padStart(10, '0')}`,
    day: '2026-11-20',
    ...more,
  }));
const PART = { amount: '113000.00', itbisWithheld: '1.00', isrWithheld: '4999.00', left: '0.00' };
const payment = (more = {}) => ({
  kind: 'payment',
  number: 'RI-000012',
  issuer,
  party,
  day: '2027-01-06',
  method: 'transfer',
  amount: '113500.00',
  withheld: '5000.00',
  reference: 'BHD 4471',
  note: null,
  authorName: 'Ana Peña',
  reverses: null,
  reversedBy: null,
  parts: entries(1, PART),
  advance: '500.00',
  balanceAfter: '-500.00',
  ...more,
});

describe.each(PAPERS)("a payment's receipt on %s paper", (paper) => {
  test('says what each document got, what was withheld and what is left in favour', () => {
    const words = wordsOf(layOutPayment(payment(), paper));
    for (const part of ['RI-000012', '113,000.00', 'ISR retenido 4,999.00', 'Anticipo 500.00', 'a su favor 500.00']) {
      expect(words).toContain(part);
    }
    expect(words).toContain('RD$113,500.00');
  });

  test('says so once it is reversed', () => {
    expect(wordsOf(layOutPayment(payment({ reversedBy: { number: 'AN-000001' } }), paper))).toContain('ANULADO');
  });

  test.each([0, 1, 500])('holds %i documents with nothing out of place', (count) => {
    const pages = layOutPayment(payment({ parts: entries(count, PART), note: 'Nota larga '.repeat(18) }), paper);
    expect(pages.flatMap((page) => flawsOf(page, paper))).toEqual([]);
    expect(wordsOf(pages).match(/E31\d{10}/g) ?? []).toHaveLength(count);
    expect(wordsOf(pages.slice(-1))).toContain('Total recibido');
  });
});

test('a long statement keeps every line, and heads the tables on each page', () => {
  const ages = { current: '0.00', to30: '9999999.99', to60: '0.00', to90: '0.00', over90: '0.00' };
  const statement = {
    issuer,
    party,
    ageing: { ...ages, overdue: '9999999.99', credit: '0.99', balance: '9999999.00' },
    from: '2026-11-01',
    to: '2027-01-06',
    balanceBefore: '0.00',
    charges: entries(60, { dueOn: '2026-12-20', amount: '9999999.99', open: '9999999.99' }),
    moves: entries(90, { amount: '-9999999.99', balanceAfter: '-9999999.99' }),
  };
  const pages = layOutStatement(statement);
  expect(pages.flatMap((page) => flawsOf(page, 'letter'))).toEqual([]);
  expect(wordsOf(pages).match(/E31\d{10}/g)).toHaveLength(150);
  expect(pages.filter((page) => !textsOf(page).includes('Fecha'))).toEqual([]);
  expect(wordsOf(pages.slice(0, 1))).toContain('Saldo RD$9,999,999.00');
  expect(statementFileName(statement)).toBe('Estado-munoz-hijos-el-rey-2027-01-06.pdf');
});
