import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimal, multiplyDivide, normalizeTypedNumber, parseDecimal } from './decimal';

test.each([
  ['450', 45000],
  ['450.5', 45050],
  ['0.07', 7],
  ['1.2300', 123],
  ['-24.00', -2400],
  ['-0.00', 0],
])('"%s" is %i cents', (text, cents) => expect(parseDecimal(text, 2)).toBe(cents));

test.each(['', ' 1', '1.', '.5', '1.005', '1e3', '1,000', '+1', 'NaN', '٣', '1\n', '999999999999999.99'])(
  '%j is not an exact amount',
  (text) => expect(parseDecimal(text, 2)).toBeNull(),
);

test('a written decimal reads back the same', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), fc.constantFrom(2, 4), (scaled, places) => {
      expect(parseDecimal(formatDecimal(scaled, places), places)).toBe(scaled);
    }),
    { seed: 1 },
  );
});

test('rounding is half up, and exact beyond what a float holds', () => {
  expect([149, 150, 250].map((amount) => multiplyDivide(amount, 1, 100))).toEqual([1, 2, 3]);
  expect(multiplyDivide(999_999_999_999, 99_999_999, 99_999_999)).toBe(999_999_999_999);
  expect(() => multiplyDivide(-1, 1, 100)).toThrow(RangeError);
});

test.each([
  ['RD$1,250.50', '1250.50'],
  [' $ 1,250 ', '1250'],
  ['1,250,000.', '1250000'],
  ['12,5', '12.5'],
  [',5', '0.5'],
  ['.5', '0.5'],
  ['12.', '12'],
])('typing "%s" means %s', (typed, plain) => expect(normalizeTypedNumber(typed)).toBe(plain));

test.each(['1.250,50', '0,125', '1,25,0', '1 250', 'doce'])('typing "%s" is refused, not guessed', (typed) => {
  expect(parseDecimal(normalizeTypedNumber(typed), 2)).toBeNull();
});
