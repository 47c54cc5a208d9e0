import { isSaleOf } from './same-sale';

const landed = {
  ecfType: 'E32',
  customerId: null,
  total: '100.00',
  lines: [{ productId: 'cement', qty: '1' }],
  payments: [{ method: 'cash', tendered: '200.00' }],
};
const bill = { total: 10_000, lines: [{ product: { id: 'cement' }, qty: 100 }] };
const cash = [{ method: 'cash', amount: 20_000 }];

test('a sale that landed is told from a cart of the same total', () => {
  expect(isSaleOf(landed, bill, 'E32', cash)).toBe(true);
  expect(isSaleOf(landed, { ...bill, lines: [{ product: { id: 'paint' }, qty: 100 }] }, 'E32', cash)).toBe(false);
  expect(isSaleOf(landed, { ...bill, customer: { id: 'maria' } }, 'E32', cash)).toBe(false);
  expect(isSaleOf(landed, bill, 'E32', [{ method: 'card', amount: 10_000 }])).toBe(false);
});
