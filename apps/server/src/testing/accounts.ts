import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { freeTextSale } from './test-shop';

/** A party's account, worked by the accountant unless another person is given. */
export function accountOf(shop, party) {
  const payment = (amount, more = {}) => ({ id: randomUUID(), partyId: party.id, method: 'transfer', amount, ...more });
  return {
    id: party.id,
    payment,
    pay: (amount, more = {}, person = shop.accountant) => person.call(commands.recordPayment, payment(amount, more)),
    read: () => shop.accountant.call(queries.getAccount, { id: party.id }),
    /** An invoice on credit whose total, with 18 % of ITBIS, is this. */
    sell: (total, more = {}) =>
      shop.admin.call(
        commands.issueInvoice,
        freeTextSale({
          customerId: party.id,
          pricesIncludeTax: true,
          lines: [{ description: 'Materiales', qty: '1', unitPrice: total, tax: '18' }],
          payments: [{ method: 'credit', amount: total }],
          ...more,
        }),
      ),
  };
}
