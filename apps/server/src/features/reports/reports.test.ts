import { randomUUID } from 'node:crypto';
import {
  BREAKDOWNS,
  commands,
  dayOf,
  ECF_TYPES,
  fromCents,
  push,
  queries,
  sequenceExpires,
  sumOf,
  toCents,
} from '@pos/core';
import { readLiteralSheets } from '@pos/sheets';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';
import { buyerOf } from '../../testing/purchases';
import { copySale } from '../../testing/sales-history';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const { issueInvoice, issueCreditNote, issueDebitNote } = commands;
const BUYER = { taxId: '101000007', name: 'Constructora del Este SRL' };
const [JANUARY, FEBRUARY] = [{ month: '2027-01' }, { month: '2027-02' }];

const sale = (lines, payments, more = {}) => ({
  id: randomUUID(),
  lines: lines.map(([{ id }, qty]) => ({ productId: id, qty })),
  payments: Object.entries(payments).map(([method, amount]) => ({ method, amount })),
  ...more,
});
const returnOf = ({ id, lines }, qty, more = {}) => ({
  id: randomUUID(),
  invoiceId: id,
  lines: [{ lineId: lines[0].id, qty }],
  ...more,
});
const columns = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));
const sum = (rows, name) => fromCents(sumOf(rows, (row) => toCents(row[name])));
const cellsOf = async (file) =>
  (await readLiteralSheets(file))[0].rows.map(({ cells }) => cells.map(({ text }) => text));

async function deliver() {
  for (let round = 0; round < 3; round++) {
    server.advance(20_000);
    await server.running.outbox.flush();
  }
}

/** Fails unless every report adds up to the same cents, and gives them. */
async function agreedTotals({ accountant }, period) {
  const { days, totals } = await accountant.call(queries.getSalesTrend, period);
  const lists = [days];
  for (const by of BREAKDOWNS) lists.push((await accountant.call(queries.getSalesBreakdown, { ...period, by })).rows);
  for (const name of Object.keys(totals).filter((name) => name !== 'count')) {
    expect([name, ...lists.map((rows) => sum(rows, name))]).toEqual([name, ...lists.map(() => totals[name])]);
  }
  const { rows } = await accountant.call(queries.getSalesByMethod, period);
  expect([sum(rows, 'total'), sum(rows, 'returned')]).toEqual([totals.total, totals.returned]);
  expect(totals).toMatchObject((await accountant.call(queries.getSalesReport, period)).totals);
  return totals;
}

test('a month of mixed trade comes to the figures worked out by hand, in every report', async () => {
  server.setClock('2026-12-20T10:00:00-04:00');
  const shop = await createTestShop(server);
  const { admin, seller, cashier, accountant } = shop;
  const cement = await shop.addProduct({ sku: 'CEM', cost: '300', stock: 100 });
  const rice = await shop.addProduct({ name: '=Arroz', price: '40', tax: 'exempt' });
  const { id: customerId } = await shop.addCustomer(BUYER);
  const december = await seller.call(issueInvoice, sale([[cement, '2']], { transfer: '1062' }));
  await shop.authorize(
    ECF_TYPES.map((ecfType) => ({ ecfType, expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null })),
  );

  server.setClock('2027-01-10T10:00:00-04:00');
  await shop.openShift();
  await cashier.call(
    issueInvoice,
    sale(
      [
        [cement, '1'],
        [rice, '2.5'],
      ],
      { card: '131', cash: '1000' },
    ),
  );
  const onCredit = await seller.call(issueInvoice, sale([[cement, '4']], { credit: '2124' }, { customerId }));
  const upgraded = await seller.call(issueInvoice, sale([[cement, '1']], { card: '531' }));
  await deliver();
  server.simulator.setFaults({ reject: { secuenciaUtilizada: true } });
  const reissued = await admin.call(issueInvoice, freeTextSale());
  await admin.call(issueInvoice, sale([[rice, '1']], { card: '40' }));
  await deliver();
  server.simulator.setFaults({});

  // None of this is a further sale.
  server.setClock('2027-01-25T10:00:00-04:00');
  await seller.call(commands.upgradeInvoice, { id: upgraded.id, encf: upgraded.encf, buyer: BUYER });
  await accountant.call(commands.reissueDocument, { id: reissued.id, encf: reissued.encf });
  const { payments: _, ...unbilled } = sale([[cement, '3']], {}, { customerId });
  await seller.call(commands.saveDocument, { ...unbilled, id: randomUUID(), type: 'quote' });
  await seller.call(commands.saveDocument, { ...unbilled, id: randomUUID(), type: 'invoice', draft: true });
  const delivery = await seller.call(commands.saveDocument, { ...unbilled, type: 'delivery' });
  await seller.call(commands.voidDocument, { id: delivery.id, revision: delivery.revision });
  await accountant.call(commands.recordPayment, {
    id: randomUUID(),
    partyId: customerId,
    method: 'transfer',
    amount: '1900',
  });
  const buyer = await buyerOf(shop, server);
  await buyer.buy({ ncf: null, expenseCode: '02', supplierId: null, ecf: { type: 'E43' }, services: '150' });

  await shop.addProduct({ id: cement.id, sku: 'CEM', name: 'Cemento gris', cost: '350', tracksStock: true });
  const paper = { ncf: 'B0200000007', issuedOn: '2027-01-12' };
  await seller.call(issueInvoice, sale([[cement, '1']], { transfer: '531' }, { paper }));
  await accountant.call(issueCreditNote, returnOf(onCredit, '1'));
  await accountant.call(issueCreditNote, returnOf(december, '1', { restock: false }));
  const freight = [{ description: 'Flete', amount: '100', tax: '18' }];
  await accountant.call(issueDebitNote, { id: randomUUID(), invoiceId: onCredit.id, lines: freight });

  // Cement: 7 sold and 2 returned, one too late for its ITBIS and too damaged for the shelf. Cost: 6 × 300 + 350 − 300.
  expect(await agreedTotals(shop, JANUARY)).toEqual({
    ...{ count: 6, subtotal: '3390.00', taxTotal: '666.00', tip: '0.00', total: '4056.00', returned: '981.00' },
    ...{ cost: '1850.00', uncosted: '1140.00', margin: '400.00' },
  });
  const trend = await admin.call(queries.getSalesTrend, JANUARY);
  expect(columns(trend.days, 'day', 'total')).toEqual([
    ['2027-01-10', '4388.00'],
    ['2027-01-12', '531.00'],
    ['2027-01-25', '-863.00'],
  ]);
  expect(trend.previous).toMatchObject({
    from: '2026-12-01',
    to: '2026-12-31',
    totals: { total: '1062.00', margin: '300.00' },
  });
  const rowsBy = async (by) => (await admin.call(queries.getSalesBreakdown, { ...JANUARY, by })).rows;
  expect(columns(await rowsBy('product'), 'name', 'code', 'qty', 'total', 'previousTotal')).toEqual([
    ['Cemento gris', 'CEM', '5', '2736.00', '1062.00'],
    ['Cemento 42.5kg', null, '2', '1062.00', '0.00'],
    ['=Arroz', null, '3.5', '140.00', '0.00'],
    ['Flete', null, '1', '118.00', '0.00'],
  ]);
  expect(columns(await rowsBy('customer'), 'name', 'count', 'total')).toEqual([
    [BUYER.name, 2, '2242.00'],
    [null, 4, '1814.00'],
  ]);
  expect(columns(await rowsBy('seller'), 'name', 'count', 'total')).toEqual([
    ['Ventas', 3, '2323.00'],
    ['Administración', 2, '1102.00'],
    ['Caja uno', 1, '631.00'],
  ]);
  expect(columns((await admin.call(queries.getSalesByMethod, JANUARY)).rows, 'method', 'charged', 'returned')).toEqual([
    ['cash', '500.00', '0.00'],
    ['card', '702.00', '0.00'],
    ['transfer', '1593.00', '450.00'],
    ['credit', '2242.00', '224.00'],
    ['storeCredit', '0.00', '307.00'],
  ]);

  const typesFound = async (person, search) =>
    (await person.call(queries.listDocuments, { search })).items.map(({ type }) => type);
  expect(await typesFound(accountant, onCredit.encf)).toEqual(['debit_note', 'credit_note', 'invoice']);
  for (const search of [onCredit.encf, upgraded.encf, 'b0200000007', 'f-000003 este']) {
    expect(await typesFound(seller, search)).toEqual(['invoice']);
  }

  const own = await seller.call(queries.getOwnSales, JANUARY);
  expect(own.totals).toEqual({ count: 3, subtotal: '1900.00', taxTotal: '423.00', tip: '0.00', total: '2323.00' });
  const colleague = await shop.addMember('seller');
  expect((await colleague.call(queries.getOwnSales, JANUARY)).days).toEqual([]);

  const sheetOf = async (input) => cellsOf(await accountant.call(queries.exportSales, { ...JANUARY, ...input }));
  expect((await sheetOf({ by: 'product' })).map(([name]) => name)).toEqual([
    'Producto',
    'Cemento gris',
    'Cemento 42.5kg',
    '=Arroz',
    'Flete',
  ]);
  expect((await sheetOf({ by: 'method', language: 'en' }))[3].slice(0, 4)).toEqual(['Transfer', '1593', '450', '1143']);
  for (const [by, length] of [
    ['day', 4],
    ['customer', 3],
    ['seller', 4],
  ])
    expect(await sheetOf({ by })).toHaveLength(length);
});

test('whatever is sold and returned, the reports agree with the documents, and a whole return leaves no cost', async () => {
  const ticket = fc.record({
    lines: fc.array(fc.tuple(fc.nat(2), fc.integer({ min: 3, max: 999 })), { minLength: 1, maxLength: 3 }),
    discount: fc.nat(30),
    legalTip: fc.boolean(),
    offline: fc.boolean(),
  });
  server.setClock('2027-01-28T23:50:00-04:00');
  const shop = await createTestShop(server, { legalTip: true, roundChange: true, pricesIncludeTax: true });
  const products = [
    await shop.addProduct({ name: 'A', price: '33.33', cost: '20.0049' }),
    await shop.addProduct({ name: 'B', price: '107.77', tax: '16', cost: '99.9999' }),
    await shop.addProduct({ name: 'C', price: '19.99', tax: 'exempt' }),
  ];
  const { id: shiftId } = await shop.openShift(shop.admin, '100000');
  const phone = await shop.admin.onPhone();
  const invoices = [];
  for (const { lines, discount, offline, ...more } of fc.sample(ticket, { seed: 20_270_128, numRuns: 12 })) {
    const sold = lines.map(([index, qty]) => [products[index], fromCents(qty)]);
    const input = sale(
      sold,
      { card: '0.05', cash: '5000' },
      { ...more, shiftId, discount: fromCents(discount), roundChange: true },
    );
    const completedOfflineAt = offline ? server.now().toISOString() : undefined;
    const { results } = await phone.call(push, {
      commands: [{ id: input.id, name: 'issueInvoice', input, completedOfflineAt }],
    });
    expect(results[0].problem).toBeUndefined();
    invoices.push(await phone.call(queries.getDocument, { id: input.id }));
    server.advance(60_000);
  }
  const sold = await agreedTotals(shop, JANUARY);
  expect(sold).toMatchObject({ count: 12, total: sum(invoices, 'total'), tip: sum(invoices, 'tip') });
  expect(toCents(sold.tip) * toCents(sold.cost) * toCents(sold.uncosted)).toBeGreaterThan(0);

  server.setClock('2027-02-02T09:00:00-04:00');
  for (const { id, lines } of invoices) {
    for (const part of [(qty) => Math.floor(qty / 3), (qty) => qty - Math.floor(qty / 3)]) {
      const returned = lines.map((line) => ({ lineId: line.id, qty: fromCents(part(toCents(line.qty))) }));
      await shop.admin.call(issueCreditNote, { id: randomUUID(), invoiceId: id, lines: returned });
    }
  }
  expect(await agreedTotals(shop, FEBRUARY)).toMatchObject({ count: 0, returned: sold.total, cost: `-${sold.cost}` });
  expect(await agreedTotals(shop, { from: '2027-01-01', to: '2027-02-28' })).toMatchObject({
    total: '0.00',
    cost: '0.00',
    margin: '0.00',
  });
});

test('a period of many slices misses no sale and counts none twice', async () => {
  server.setClock('2027-02-10T09:00:00-04:00');
  const shop = await createTestShop(server);
  const first = await shop.admin.call(
    issueInvoice,
    sale([[await shop.addProduct({ cost: '300' }), '2']], { card: '1062' }),
  );
  await copySale(server, shop.id, first.id, { count: 799, lastDay: dayOf(first.issuedAt), days: 3 });
  expect(await agreedTotals(shop, FEBRUARY)).toMatchObject({ count: 800, total: '849600.00', margin: '240000.00' });
});

test('stock is valued at cost, leaving out what has no cost or is under zero', async () => {
  const shop = await createTestShop(server, { allowNegativeStock: true });
  await shop.addProduct({ name: 'Clavos', cost: '0.3333', stock: 1000.5 });
  await shop.addProduct({ name: 'Cemento', cost: '300', stock: 12 });
  await shop.addProduct({ name: 'Sin costo', stock: 7 });
  await shop.addProduct({ name: 'Servicio', cost: '50' });
  const oversold = await shop.addProduct({ name: 'Arena', cost: '80', stock: 1 });
  await shop.admin.call(issueInvoice, sale([[oversold, '2']], { card: '1062' }));

  const report = await shop.accountant.call(queries.getStockValue);
  expect(report).toMatchObject({ value: '3933.47', counts: { inStock: 3, uncosted: 1, negative: 1 } });
  expect(columns(report.rows, 'name', 'qty', 'value')).toEqual([
    ['Cemento', '12', '3600.00'],
    ['Clavos', '1000.5', '333.47'],
    ['Sin costo', '7', null],
    ['Arena', '-1', null],
  ]);
  const empty = await shop.admin.call(commands.saveWarehouse, { id: randomUUID(), name: 'Patio' });
  expect(await shop.admin.call(queries.getStockValue, { warehouseId: empty.id })).toMatchObject({
    value: '0.00',
    rows: [],
  });
  const rows = await cellsOf(await shop.accountant.call(queries.exportStockValue));
  expect(rows[2].slice(-2)).toEqual(['0.3333', '333.47']);
});

test("a period's closings are those of the shifts opened on its days in Santo Domingo", async () => {
  server.setClock('2027-02-28T23:30:00-04:00');
  const shop = await createTestShop(server);
  const { id } = await shop.openShift();
  const idsOn = async (day) =>
    (await shop.accountant.call(queries.listShifts, { from: day, to: day })).items.map((shift) => shift.id);
  expect([await idsOn('2027-02-27'), await idsOn('2027-02-28'), await idsOn('2027-03-01')]).toEqual([[], [id], []]);
});
