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

/** Copies of a sale with its lines and payments, numbered from `first`. Their e-CF are not copied. */
export async function copySale(server, businessId, id, first, last) {
  const version = "set_config('app.version', '1', true)";
  await server.sql(
    `with stamp as (select ${version}), copies as (
      insert into documents select copy.* from stamp, documents d, generate_series($3::int, $4::int) as n,
        jsonb_populate_record(d, jsonb_build_object('id', gen_random_uuid(), 'public_token', gen_random_uuid(),
          'number', -n, 'position', n - 10000000, 'encf', d.ecf_type || 1000000000 + n,
          'day', date_trunc('month', d.day)::date + n % 28)) as copy
      where d.business_id = $1 and d.id = $2 returning id, day
    ), lines as (
      insert into document_lines select copy.* from copies, document_lines l,
        jsonb_populate_record(l, jsonb_build_object('document_id', copies.id, 'day', copies.day)) as copy
      where l.business_id = $1 and l.document_id = $2
    )
    insert into payments select copy.* from copies, payments p,
      jsonb_populate_record(p, jsonb_build_object('document_id', copies.id)) as copy
    where p.business_id = $1 and p.document_id = $2`,
    [businessId, id, first, last],
  );
}
