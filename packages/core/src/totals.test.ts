import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineAmounts, lineGross, percentDiscount, sumAmounts, TAXES, taxPercent } from './totals';

const line = (terms) => ({ qty: 100, discount: 0, tax: '18', ...terms });

test.each([
  ['2 × 450.00', { qty: 200, unitPrice: 45_000 }, false, [90_000, 16_200, 106_200]],
  ['5.75, where floats lose a cent', { unitPrice: 575 }, false, [575, 104, 679]],
  ['100.00 at 16 %', { unitPrice: 10_000, tax: '16' }, false, [10_000, 1600, 11_600]],
  ['a shelf price of 100.00', { unitPrice: 10_000 }, true, [8475, 1525, 10_000]],
  ['three at that shelf price', { qty: 300, unitPrice: 10_000 }, true, [25_424, 4576, 30_000]],
  [
    'half a pound at 38.00 less 2.00',
    { qty: 50, unitPrice: 3800, discount: 200, tax: 'exempt' },
    false,
    [1700, 0, 1700],
  ],
  ['half of 10.05, taxed before it is rounded', { qty: 50, unitPrice: 1005 }, false, [503, 90, 593]],
  ['that same line given away', { qty: 50, unitPrice: 1005, discount: 503 }, false, [0, 0, 0]],
])('%s', (_, terms, pricesIncludeTax, [subtotal, taxAmount, total]) => {
  expect(lineAmounts(line(terms), pricesIncludeTax)).toEqual({ subtotal, taxAmount, total });
});

test('ITBIS is rounded on each line and then summed', () => {
  const amounts = lineAmounts(line({ unitPrice: 1025 }), false);
  expect(sumAmounts([amounts, amounts, amounts])).toEqual({ subtotal: 3075, taxAmount: 555, total: 3630 });
});

test('a discount cannot exceed its line', () => {
  expect(() => lineAmounts(line({ unitPrice: 100, discount: 101 }), false)).toThrow(RangeError);
});

test('12.5 % off 99.99 is 12.50', () => expect(percentDiscount(line({ unitPrice: 9999 }), 1250)).toBe(1250));

test('any line adds up, keeps its price, and is within a cent of the exact ITBIS', () => {
  const terms = fc.record({ qty: fc.nat(100_000), unitPrice: fc.nat(10_000_000), tax: fc.constantFrom(...TAXES) });
  fc.assert(
    fc.property(terms, fc.nat(10_000), fc.boolean(), (given, percentOff, pricesIncludeTax) => {
      const discount = percentDiscount(given, percentOff);
      const { subtotal, taxAmount, total } = lineAmounts({ ...given, discount }, pricesIncludeTax);
      expect(subtotal + taxAmount).toBe(total);
      expect(pricesIncludeTax ? total : subtotal).toBe(lineGross(given) - discount);
      expect(Math.abs(taxAmount - (subtotal * taxPercent(given.tax)) / 100)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
