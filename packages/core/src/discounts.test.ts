import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readScaleLabel } from './barcodes';
import { discountAllowance, portionForTotal, portionForWeight, spread } from './discounts';
import { lineAmounts } from './totals';

const SEEDED = { seed: 50, numRuns: 500 };

test('a ticket discount is spread to the cent, within a cent of each share, and never above a line', () => {
  expect(spread(100, [100, 100, 100])).toEqual([34, 33, 33]);
  const weights = fc.array(fc.integer({ min: 0, max: 999_999_999 }), { minLength: 1, maxLength: 30 });
  const property = fc.property(weights, fc.integer({ min: 0, max: 1000 }), (values, thousandths) => {
    const whole = values.reduce((a, b) => a + b);
    const amount = Math.floor((whole * thousandths) / 1000);
    const shares = spread(amount, values);
    expect(shares.reduce((a, b) => a + b)).toBe(amount);
    shares.forEach((share, index) => {
      expect(share).toBeLessThanOrEqual(values[index]);
      expect(Math.abs(share - (amount * values[index]) / (whole || 1))).toBeLessThan(1.001);
    });
  });
  fc.assert(property, SEEDED);
});

test('RD$50 of cheese at 185 a pound is 0.28 lb with 1.80 off', () => {
  expect(portionForTotal(5000, { unitPrice: 18_500, tax: 'exempt' }, false)).toEqual({ qty: 28, discount: 180 });
  expect(portionForTotal(5000, { unitPrice: 0, tax: '18' }, false)).toBeNull();
});

test('a portion never costs more than was asked, at most a cent less, and passes a cap of 0 %', () => {
  const cents = fc.integer({ min: 100, max: 500_000 });
  const property = fc.property(
    cents,
    cents,
    fc.constantFrom('18', '16', 'exempt'),
    fc.boolean(),
    (total, unitPrice, tax, included) => {
      const line = { unitPrice, tax, ...portionForTotal(total, { unitPrice, tax }, included) };
      expect(included ? [total] : [total, total - 1]).toContain(lineAmounts(line, included).total);
      expect(line.discount).toBeLessThanOrEqual(discountAllowance(line, 0, true));
    },
  );
  fc.assert(property, SEEDED);
});

test('a scale label gives its item and weight, and 1.255 lb at 200 costs 251.00', () => {
  expect(readScaleLabel('2000123012551', 3)).toEqual({ item: '123', thousandths: 1255 });
  expect(readScaleLabel('2000123012551', 2)).toEqual({ item: '123', thousandths: 12_550 });
  for (const code of ['2000123012553', '7460123012559', '200012301255']) expect(readScaleLabel(code, 3)).toBeNull();
  expect(readScaleLabel('2000123012551', null)).toBeNull();
  expect(portionForWeight(1255, 20_000)).toEqual({ qty: 126, discount: 100 });
});
