import { expect, test } from 'vitest';
import { toBatches } from './batches';

test('a later push repeats the opening and the customer that its sales need', () => {
  const sale = (id, customerId) => ({ id, name: 'issueInvoice', input: { shiftId: 'shift', customerId } });
  const batches = toBatches([
    { id: 'shift', name: 'openShift', input: { id: 'shift' } },
    { id: 'customer', name: 'addCustomer', input: { id: 'customer' } },
    ...Array.from({ length: 99 }, (_, index) => sale(`sale ${index}`)),
    sale('last', 'customer'),
  ]);
  expect(batches.map(({ length }) => length)).toEqual([100, 4]);
  expect(batches[1].map(({ id }) => id)).toEqual(['shift', 'sale 98', 'customer', 'last']);
});
