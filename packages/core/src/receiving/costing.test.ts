import fc from 'fast-check';
import { expect, test } from 'vitest';
import { multiplyDivide } from '../decimal';
import { toCents, toCostUnits } from '../money';
import { costTerms, lineSubtotals, receivedFigures } from './costing';

test("a line's cost and discount always give its subtotal", () => {
  const [qty, subtotal] = [fc.integer({ min: 1, max: 99_999_999 }), fc.nat(9_999_999_999)];
  const listed = fc.constantFrom(null, '0.0001', '450.00');
  fc.assert(
    fc.property(qty, subtotal, listed, (hundredths, cents, cost) => {
      const { unitCost, discount } = costTerms(hundredths, cents, cost);
      expect(toCents(discount)).toBeGreaterThanOrEqual(0);
      expect(multiplyDivide(hundredths, toCostUnits(unitCost), 10_000) - toCents(discount)).toBe(cents);
    }),
    { seed: 1 },
  );
});

test('a discount on the whole invoice stays with the lines of its rate, and the columns add up to the total', () => {
  const ecf = {
    bases: { 18: '270.00', 16: '0.00', exempt: '50.00' },
    tax: '48.60',
    excise: '0.00',
    otherTaxes: '5.40',
    tip: '32.00',
    total: '406.00',
    lines: [
      { amount: '100.00', tax: '18', kind: 'goods' },
      { amount: '200.00', tax: '18', kind: 'service' },
      { amount: '50.00', tax: 'exempt', kind: 'goods' },
    ],
  };
  expect(lineSubtotals(ecf)).toEqual([9000, 18_000, 5000]);
  expect(receivedFigures(ecf)).toMatchObject({ goods: 14_000, services: 18_000, tip: 3200, total: 40_600 });
});
