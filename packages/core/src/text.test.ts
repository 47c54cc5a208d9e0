import fc from 'fast-check';
import { expect, test } from 'vitest';
import { barcodeKey, cleanText, matchesTerms, normalizePhone, searchKey, searchTerms } from './text';

test('a search ignores accents, case and order', () => {
  const key = searchKey('Jugo de Piña', null, 'JP-1');
  expect(['PINA  jugo', 'jp-1', 'pina cafe'].map((query) => matchesTerms(key, searchTerms(query)))).toEqual([
    true,
    true,
    false,
  ]);
});

test('pasted text becomes one line, and keeps its symbols', () => {
  expect(cleanText(' Mun\u0303oz\t&\r\n"Hijos"\u0000<SRL> 🌴\ud800')).toBe('Muñoz & "Hijos" <SRL> 🌴');
});

test('cleaning twice changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => cleanText(cleanText(typed)) === cleanText(typed)),
    { seed: 1, numRuns: 500 },
  );
});

test('UPC-A and its EAN-13 are one product, but short codes keep their zeros', () => {
  expect(barcodeKey('012345678905')).toBe(barcodeKey('0012345678905'));
  expect(barcodeKey('012')).not.toBe(barcodeKey('12'));
});

test.each([
  ['(829) 555-0123', '829-555-0123'],
  ['+1 809.555.0100', '809-555-0100'],
  ['555-0123', null],
])('the phone "%s" is %s', (typed, phone) => expect(normalizePhone(typed)).toBe(phone));
