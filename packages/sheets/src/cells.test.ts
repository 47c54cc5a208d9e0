import { describe, expect, test } from 'vitest';
import { cellAs, problemsOf, valuesOf } from './testing/files';

describe('amounts', () => {
  test.each([
    ['RD$1,250.00', '1250.00'],
    ['RD$ 1.250,50', '1250.50'],
    ['1\u00a0250,5', '1250.50'],
    ['1,250,000', '1250000.00'],
    ['450,5 RD$', '450.50'],
    ['.5', '0.50'],
    ['(RD$300.00)', '-300.00'],
    ['-RD$300', '-300.00'],
    ['RD$-300', '-300.00'],
    ['300.00-', '-300.00'],
    ['RD$ -', '0.00'],
    [0.1 + 0.2, '0.30'],
    ['1,250', 'number_ambiguous'],
    ['1.250', 'number_ambiguous'],
    ['US$20', 'not_a_number'],
    ['12,34,5', 'not_a_number'],
    ['127.1186', 'too_many_decimals'],
    ['99999999999999999999', 'too_large'],
    ['#¡REF!', 'formula_error'],
    [{ value: new Date('2027-05-12'), format: 'dd/mm/yyyy' }, 'became_date'],
  ])('%j is %s', async (cell, expected) => {
    expect(await cellAs('customers', 'Saldo', cell)).toBe(expected);
  });

  test('the person can say which mark is decimal, and ask for rounding', async () => {
    expect(await cellAs('customers', 'Saldo', '1,250', { decimal: 'point' })).toBe('1250.00');
    expect(await cellAs('customers', 'Saldo', '1,250', { decimal: 'comma' })).toBe('1.25');
    expect(await cellAs('customers', 'Saldo', '1299.995', { round: 'true' })).toBe('1300.00');
  });

  test("the file's other numbers settle thousands, but only if they agree", async () => {
    expect(await valuesOf('customers', 'Nombre;Saldo\nAna;1.250\nLuis;12,50')).toMatchObject([
      { openingBalance: '1250.00' },
      { openingBalance: '12.50' },
    ]);
    expect(await problemsOf('customers', 'Nombre;Saldo\nAna;1.250\nLuis;12,50\nEva;3.5')).toEqual([
      'B2 number_ambiguous',
    ]);
    expect(await problemsOf('customers', 'Nombre;Saldo\nAna;1.250\nEva;3.50')).toEqual(['B2 number_ambiguous']);
  });

  test('a price cannot be negative', async () => {
    expect(await cellAs('products', 'Precio', '-5')).toBe('too_small');
  });
});

test.each([
  ...['18%', '18 %', '18', '0.18', '0,18', '18.00%', 'ITBIS 18%', 0.18, 18].map((cell) => [cell, '18']),
  [0.16, '16'],
  ...['Exento', 'EXENTA', 'E', 'exempt', '0%', 0].map((cell) => [cell, 'exempt']),
  ...['Sí', '81.00', '0.18%'].map((cell) => [cell, 'tax_unknown']),
])('the tax %j is %s', async (cell, expected) => {
  expect(await cellAs('products', 'ITBIS', cell)).toBe(expected);
});

test.each([
  [7461234500018, '7461234500018'],
  [{ value: '7 461234 500018' }, '7461234500018'],
  ['7.461.234.500.018,00', '7461234500018'],
  ['7461234500018.0', '7461234500018'],
  ['7.461234500018E+12', '7461234500018'],
  ['="012345678905"', '012345678905'],
  [12345678905, '012345678905'],
  [12345678901, '12345678901'],
  [{ value: '12345678905' }, '12345678905'],
  ['7.46123E+12', 'digits_lost'],
  [7461234500018000, 'digits_lost'],
])('the barcode %j is %s', async (cell, expected) => {
  expect(await cellAs('products', 'Código de barras', cell)).toBe(expected);
});

test.each([
  ['001-1234567-3', 'Ana', '00112345673'],
  [112345673, 'Ana', '00112345673'],
  [3101234569, 'Ana', '03101234569'],
  [101000007, 'Ferretería Sol', '101000007'],
  [101000198, 'Ana', 'tax_id_ambiguous'],
  [101000198, 'Pinturas Quisqueña, S.A.', '101000198'],
  ['1-01-00019-8', 'Ana', '101000198'],
  [112345673, 'Ferretería Sol SRL', 'tax_id_check_digit'],
  ['1234', 'Ana', 'tax_id_format'],
])('the tax id %j of %s is %s', async (cell, name, expected) => {
  expect(await cellAs('customers', 'RNC/Cédula', cell, { name })).toBe(expected);
});

test.each([
  ['Lbs.', 'pound'],
  ['GALÓN', 'gallon'],
  ['m²', 'squareMetre'],
  ['cubeta', 'unit_unknown'],
])('the unit %s is %s', async (cell, expected) => {
  expect(await cellAs('products', 'Unidad', cell)).toBe(expected);
});
