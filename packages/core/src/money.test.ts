import { expect, test } from 'vitest';
import { formatMoney, fromCostUnits, fromHundredths, toCents } from './money';

test.each([
  [106_200, 'RD$1,062.00'],
  [5, 'RD$0.05'],
  [-2400, '-RD$24.00'],
  [-10_000_000, '-RD$100,000.00'],
  ['9999999999.99', 'RD$9,999,999,999.99'],
])('%j is shown as %s', (amount, shown) => expect(formatMoney(amount)).toBe(shown));

test('quantities lose only their idle zeros', () => {
  expect([0, 5, 50, 200, 10_000, -150].map(fromHundredths)).toEqual(['0', '0.05', '0.5', '2', '100', '-1.5']);
});

test('costs keep two to four decimals', () => {
  expect([0, 3_800_000, 3_801_250, 3_801_251].map(fromCostUnits)).toEqual(['0.00', '380.00', '380.125', '380.1251']);
});

test('an unchecked amount is an error, not a wrong cent', () => {
  expect(() => toCents('1.005')).toThrow(RangeError);
});
