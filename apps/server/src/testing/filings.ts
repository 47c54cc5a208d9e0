import { randomUUID } from 'node:crypto';
import { commands, ECF_TYPES, queries, sequenceExpires } from '@pos/core';
import { buyerOf } from './purchases';
import { createTestShop, freeTextSale } from './test-shop';

export const item = (unitPrice, tax = '18', qty = '1') => ({ description: 'Materiales', qty, unitPrice, tax });
export const paid = (amounts) => Object.entries(amounts).map(([method, amount]) => ({ method, amount }));

/** A shop whose days the test chooses, on a server with a manual outbox. It starts on `firstDay`, not yet authorized. */
export async function bookkeeperOf(server, firstDay, profile = {}) {
  server.setClock(`${firstDay}T12:00:00Z`);
  const shop = await createTestShop(server, profile);
  await server.sql("update sessions set expires_at = '2049-01-01'");
  const { admin, accountant } = shop;

  async function deliver() {
    for (let round = 0; round < 2; round++) {
      await server.running.outbox.flush();
      server.advance(20_000);
    }
  }
  const text = async (endpoint, input) => String(await accountant.call(endpoint, input));

  return {
    ...shop,
    ...(await buyerOf(shop, server)),
    deliver,
    /** At a time of Santo Domingo, once DGII has answered for what came before. */
    async on(day, time = '10:00') {
      await deliver();
      server.setClock(`${day}T${time}:00-04:00`);
    },
    authorize: (types = ECF_TYPES) =>
      shop.authorize(types.map((ecfType) => ({ ecfType, expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null }))),
    sell: (changes = {}) => admin.call(commands.issueInvoice, freeTextSale(changes)),
    async rejected(make) {
      await deliver();
      server.simulator.setFaults({ reject: true });
      const made = await make();
      await deliver();
      server.simulator.setFaults({});
      return made;
    },
    takeBack: (invoice, qty = '1', more = {}) =>
      accountant.call(commands.issueCreditNote, {
        ...{ id: randomUUID(), invoiceId: invoice.id, lines: [{ lineId: invoice.lines[0].id, qty }] },
        ...more,
      }),
    upgrade: ({ id, encf }) =>
      accountant.call(commands.upgradeInvoice, { id, encf, buyer: { taxId: '199999029', name: 'Talleres Mejía SRL' } }),
    pay: (party, amount, more = {}) =>
      accountant.call(commands.recordPayment, {
        id: randomUUID(),
        partyId: party.id,
        method: 'transfer',
        amount,
        ...more,
      }),
    reversal: ({ id }) => ({ id: randomUUID(), paymentId: id, reason: 'Cheque devuelto' }),
    close: (month) => accountant.call(commands.closeMonth, { id: randomUUID(), month }),
    standing: (month) => accountant.call(queries.getMonthStanding, { month }),
    itbis: (month) => accountant.call(queries.getItbisReport, { month }),
    file: (format, month, more = {}) => text(queries[`get${format}`], { month, ...more }),
    /** Without the header. */
    lines: async (format, month, more = {}) =>
      (await text(queries[`get${format}`], { month, ...more })).split('\r\n').slice(1),
    async entries(of, period) {
      const all = [];
      for (let after = null, more = true; more; more = after !== null) {
        const page = await accountant.call(queries.listFilingEntries, { of, ...period, after });
        all.push(...page.items);
        after = page.next;
      }
      return all;
    },
  };
}
