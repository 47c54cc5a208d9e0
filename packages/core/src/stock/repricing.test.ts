import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromCents, fromHundredths, MAX_CENTS, toCents } from '../money';
import { PRICE_DIRECTIONS, PRICE_ROUNDINGS, PRICE_STEPS, repriced } from './repricing';

test.each([
  ['450.00', 'up', '10', '0.01', 'nearest', '495.00'],
  ['1.15', 'up', '10', '0.01', 'nearest', '1.27'],
  ['450.00', 'down', '7.5', '0.01', 'nearest', '416.25'],
  ['123.00', 'up', '10', '1.00', 'nearest', '135.00'],
  ['123.00', 'up', '10', '1.00', 'up', '136.00'],
  ['123.00', 'up', '10', '10.00', 'down', '130.00'],
  ['100.00', 'up', '10', '5.00', 'up', '110.00'],
  // 10.499: by way of 10.50 it would become 11.
  ['10.00', 'up', '4.99', '1.00', 'nearest', '10.00'],
  ['11.00', 'up', '5', '5.00', 'nearest', '11.00'],
  ['9.00', 'down', '5', '5.00', 'nearest', '9.00'],
  ['3.00', 'down', '10', '5.00', 'down', '3.00'],
  ['0.00', 'up', '10', '5.00', 'up', '0.00'],
] as const)('%s %s by %s %%, to %s %s, is %s', (price, direction, percent, step, rounding, expected) => {
  expect(fromCents(repriced(toCents(price), { direction, percent, step, rounding }))).toBe(expected);
});

test('a rise never lowers a price, a cut never raises one, and nothing becomes free', () => {
  const rule = fc.record({
    direction: fc.constantFrom(...PRICE_DIRECTIONS),
    percent: fc.integer({ min: 1, max: 9999 }).map(fromHundredths),
    step: fc.constantFrom(...PRICE_STEPS),
    rounding: fc.constantFrom(...PRICE_ROUNDINGS),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_CENTS }), rule, (price, given) => {
      const next = repriced(price, given);
      expect(given.direction === 'up' ? next >= price && next <= MAX_CENTS : next <= price && next > 0).toBe(true);
      expect(next === price || next % toCents(given.step) === 0).toBe(true);
    }),
    { seed: 1 },
  );
});
