import { expect, test } from 'vitest';
import { addSaleToShift, EMPTY_SHIFT_TOTALS, expectedInShift, reconcileShift } from './shifts';

const sale = (total, change, tenders) => ({
  total,
  change,
  ...{ lines: [], tip: '0.00', rounding: '0.00' },
  payments: Object.entries(tenders).map(([method, tendered]) => ({ method, tendered })),
});
const shiftOf = (openingCash, ...sales) => ({ openingCash, totals: sales.reduce(addSaleToShift, EMPTY_SHIFT_TOTALS) });

test('opening with 1,000, taking 1,062, giving 38 back and counting 2,000 is 24 short', () => {
  const shift = shiftOf('1000.00', sale('1024.00', '38.00', { cash: '1062.00' }));
  const { methods, difference } = reconcileShift(shift, { cash: '2000.00', card: '0.00', transfer: '0.00' });
  expect(methods[0]).toEqual({ method: 'cash', expected: 202_400, counted: 200_000, difference: -2400 });
  expect(difference).toBe(-2400);
});

test('opening with 500 and selling 749 against a 1,000 note leaves 1,249', () => {
  expect(expectedInShift(shiftOf('500.00', sale('749.00', '251.00', { cash: '1000.00' }))).cash).toBe(124_900);
});

test('each method is counted apart, and credit not at all', () => {
  const shift = shiftOf(
    '100.00',
    sale('1062.00', '38.00', { transfer: '500.00', cash: '600.00' }),
    sale('300.00', '0.00', { card: '120.00', credit: '180.00' }),
  );
  expect(shift.totals).toMatchObject({ salesCount: 2, sales: '1362.00', credit: '180.00' });
  const { methods, difference } = reconcileShift(shift, { cash: '672.00', card: '110.00', transfer: '500.00' });
  expect([...methods.map((row) => row.difference), difference]).toEqual([1000, -1000, 0, 0]);
});
