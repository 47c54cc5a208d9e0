import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from './money';
import { availableCredit, PAYMENT_METHODS, settleTenders } from './tenders';

const settle = (total, ...tenders) =>
  settleTenders(
    total,
    tenders.map(([method, amount]) => ({ method, amount })),
  );

test('120 paid with a transfer of 100 and 50 in cash gives 30 back from the cash', () => {
  const settlement = { missing: 0, nonCashExcess: 0, change: 3000 };
  expect(settle(12_000, ['transfer', 10_000], ['cash', 5000])).toEqual({ ...settlement, changes: [0, 3000] });
  expect(settle(12_000, ['cash', 5000], ['transfer', 10_000])).toEqual({ ...settlement, changes: [3000, 0] });
});

test('change comes out of the last cash first', () => {
  expect(settle(1000, ['cash', 2000], ['cash', 500]).changes).toEqual([1000, 500]);
});

test('a cent short is missing, and a cent over on a card is not change', () => {
  expect(settle(1000, ['cash', 999])).toMatchObject({ missing: 1, change: 0 });
  expect(settle(1000, ['card', 1001])).toMatchObject({ nonCashExcess: 1, change: 0 });
});

test('every cent handed over is accounted for, and only cash gives change', () => {
  const tender = fc.record({ method: fc.constantFrom(...PAYMENT_METHODS), amount: fc.nat(5000) });
  fc.assert(
    fc.property(fc.nat(10_000), fc.array(tender, { maxLength: 6 }), (total, tenders) => {
      const { missing, change, nonCashExcess, changes } = settleTenders(total, tenders);
      expect(sumOf(tenders, ({ amount }) => amount) + missing - change - nonCashExcess).toBe(total);
      expect(sumOf(changes, Number)).toBe(change);
      for (const [index, { method, amount }] of tenders.entries()) {
        expect(changes[index]).toBeLessThanOrEqual(method === 'cash' ? amount : 0);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('available credit is unlimited without a limit, and never negative', () => {
  expect([null, '10', '5'].map((creditLimit) => availableCredit({ creditLimit, balance: '9' }))).toEqual([
    null,
    100,
    0,
  ]);
});
