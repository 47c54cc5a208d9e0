import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestShop, freeTextSale, PIN, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const { issueInvoice } = commands;

async function openTill(profile = {}, openingCash = '1000') {
  const shop = await createTestShop(server, profile);
  const cement = await shop.addProduct({ stock: 10 });
  const shift = await shop.openShift(shop.cashier, openingCash);
  const sale = (changes = {}) => ({
    id: randomUUID(),
    lines: [{ productId: cement.id, qty: '2' }],
    payments: [{ method: 'cash', amount: '1062' }],
    ...changes,
  });
  return { ...shop, cement, shift, sale };
}

describe('a sale at the till', () => {
  test('splits the payment, gives change, lowers stock, and is non-fiscal without authorisation', async () => {
    const till = await openTill();
    const payments = [
      { method: 'transfer', amount: '500', reference: 'BP-1' },
      { method: 'cash', amount: '600' },
    ];
    const document = await till.cashier.call(issueInvoice, till.sale({ payments }));
    expect(document).toMatchObject({
      ...{ subtotal: '900.00', taxTotal: '162.00', total: '1062.00', change: '38.00', balance: '0.00' },
      ...{ number: 1, fiscalStatus: 'not_fiscal', encf: null, shiftId: till.shift.id },
      payments: [
        { amount: '500.00', reference: 'BP-1' },
        { amount: '562.00', tendered: '600.00', change: '38.00' },
      ],
    });
    expect(await till.cashier.call(queries.getDocument, { id: document.id })).toEqual(document);
    expect(await till.stockOf(till.cement)).toBe('8');
    expect(await till.cashier.refusal(queries.getDocumentXml, { id: document.id })).toMatchObject({
      code: 'not_fiscal',
    });
  });

  test('sent twice is one sale; its id with other content, or from someone else, is refused', async () => {
    const till = await openTill();
    await till.authorize();
    const sale = till.sale();
    const [first, second] = await Promise.all([
      till.cashier.call(issueInvoice, sale),
      till.cashier.call(issueInvoice, sale),
    ]);
    expect(second).toEqual(first);
    expect(
      await till.cashier.call(issueInvoice, { ...sale, payments: [{ amount: '1062.00', method: 'cash' }] }),
    ).toEqual(first);
    const reused = { status: 409, code: 'id_reused' };
    expect(
      await till.cashier.refusal(issueInvoice, { ...sale, payments: [{ method: 'card', amount: '1062' }] }),
    ).toMatchObject(reused);
    expect(await till.seller.refusal(issueInvoice, freeTextSale({ id: sale.id }))).toMatchObject(reused);
    expect(await till.stockOf(till.cement)).toBe('8');
    expect((await till.everything()).sequences.find(({ ecfType }) => ecfType === 'E32').next).toBe(2);
  });

  test('takes the agreed price, and keeps its own copy of names and prices', async () => {
    const till = await openTill();
    const customer = await till.addCustomer({ agreedPrices: [{ productId: till.cement.id, price: '420' }] });
    const document = await till.cashier.call(issueInvoice, till.sale({ customerId: customer.id }));
    expect(document).toMatchObject({
      lines: [{ unitPrice: '420.00' }],
      total: '991.20',
      buyer: { name: customer.name },
    });
    await till.addProduct({ id: till.cement.id, name: 'Otro', price: '1' });
    await till.addCustomer({ id: customer.id, name: 'Otro' });
    await till.admin.call(commands.saveBusiness, { ...till.profile, legalName: 'Otro', pricesIncludeTax: true });
    expect(await till.admin.call(queries.getDocument, { id: document.id })).toEqual(document);
  });

  test('with ITBIS in the price, charges the shelf amount', async () => {
    const till = await openTill({ pricesIncludeTax: true });
    const { id: productId } = await till.addProduct({ price: '100', kind: 'service' });
    const document = await till.cashier.call(issueInvoice, till.sale({ lines: [{ productId, qty: '1' }] }));
    expect(document).toMatchObject({ pricesIncludeTax: true, subtotal: '84.75', taxTotal: '15.25', total: '100.00' });
    expect(await till.stockOf({ id: productId })).toBeUndefined();
  });

  test('on credit raises the debt, and two at once cannot together pass the limit', async () => {
    const till = await openTill();
    const customer = await till.addCustomer({ creditLimit: '2000' });
    const onCredit = () => till.sale({ customerId: customer.id, payments: [{ method: 'credit', amount: '1062' }] });
    const replies = await Promise.all([
      till.cashier.send(issueInvoice, onCredit()),
      till.seller.send(issueInvoice, onCredit()),
    ]);
    const [sold, refused] = await Promise.all(replies.sort((a, b) => a.status - b.status).map((reply) => reply.json()));
    expect(sold).toMatchObject({ balance: '1062.00', dueOn: expect.any(String) });
    expect(refused).toMatchObject({ code: 'credit_limit_exceeded', available: '938.00' });
    expect((await till.everything()).customers).toMatchObject([{ balance: '1062.00' }]);
  });

  test('may be free, with no payment', async () => {
    const till = await openTill();
    await till.authorize();
    const lines = [{ productId: till.cement.id, qty: '1', discount: '450' }];
    const { id } = await till.cashier.call(issueInvoice, till.sale({ lines, payments: [] }));
    await server.running.outbox.flush();
    expect(await till.cashier.call(queries.getDocument, { id })).toMatchObject({
      total: '0.00',
      fiscalStatus: 'accepted',
    });
  });

  test('that is refused saves nothing, uses no number and is not remembered', async () => {
    const till = await openTill({ allowNegativeStock: false });
    await till.authorize([{ ecfType: 'E32', next: 5 }]);
    const line = (changes) => ({ lines: [{ productId: till.cement.id, qty: '2', ...changes }] });
    const id = randomUUID();
    const before = await till.admin.call(queries.pull);
    for (const [changes, problem] of [
      [{ payments: [{ method: 'cash', amount: '1061.99' }] }, { code: 'underpaid', missing: '0.01' }],
      [{ payments: [{ method: 'card', amount: '1100' }] }, { code: 'only_cash_may_overpay', excess: '38.00' }],
      [{ payments: [{ method: 'credit', amount: '1062' }] }, { code: 'credit_needs_customer' }],
      [{ ecfType: 'E31' }, { code: 'buyer_required' }],
      [
        { ecfType: 'E31', buyer: { taxId: '101000001', name: 'X' } },
        { errors: [{ field: 'buyer.taxId', code: 'tax_id_check_digit' }] },
      ],
      [
        { ecfType: 'E31', buyer: { taxId: '101000007', name: 'X' } },
        { code: 'sequence_missing', ecfType: 'E31' },
      ],
      [{ customerId: randomUUID() }, { code: 'unknown_customer' }],
      [{ shiftId: randomUUID() }, { code: 'shift_required' }],
      [line({ unitPrice: '400' }), { code: 'price_changed', unitPrice: '450.00' }],
      [line({ tax: 'exempt' }), { code: 'price_changed' }],
      [line({ discount: '900.01' }), { code: 'discount_too_large' }],
      [line({ qty: '0.125' }), { errors: [{ field: 'lines.0.qty', code: 'quantity_format' }] }],
      [line({ productId: randomUUID() }), { code: 'unknown_product' }],
      [
        { ...line({ qty: '11' }), payments: [{ method: 'cash', amount: '9000' }] },
        { code: 'insufficient_stock', available: '10' },
      ],
      [{ lines: freeTextSale().lines }, { code: 'forbidden', permission: 'invoices.compose' }],
    ]) {
      expect(await till.cashier.refusal(issueInvoice, till.sale({ id, ...changes }))).toMatchObject(problem);
    }
    expect((await till.admin.call(queries.pull)).version).toBe(before.version);
    expect(await till.cashier.call(issueInvoice, till.sale({ id }))).toMatchObject({
      number: 1,
      encf: 'E320000000005',
    });
    expect((await till.admin.call(queries.listSequences)).items).toMatchObject([{ next: 6 }]);
  });
});

describe('an invoice from the API', () => {
  test('needs no shift unless it takes cash, which goes into the shift that is named', async () => {
    const till = await openTill();
    expect(await till.seller.call(issueInvoice, freeTextSale())).toMatchObject({ shiftId: null, total: '1062.00' });
    const payments = [{ method: 'cash', amount: '1062' }];
    expect(await till.seller.refusal(issueInvoice, freeTextSale({ payments }))).toMatchObject({
      code: 'shift_required',
    });
    await till.seller.call(issueInvoice, freeTextSale({ payments, shiftId: till.shift.id }));
    expect(await till.cashier.call(queries.getShift, { id: till.shift.id })).toMatchObject({
      totals: { cash: '1062.00' },
    });
    expect(await till.seller.refusal(queries.getShift, { id: till.shift.id })).toMatchObject({ status: 404 });
  });

  test('of 250,000.00 needs its buyer, and of 249,999.99 does not', async () => {
    const shop = await (await createTestShop(server)).authorize();
    const of = (amount) =>
      freeTextSale({
        lines: [{ description: 'Obra', qty: '1', unitPrice: amount, tax: 'exempt' }],
        payments: [{ method: 'card', amount }],
      });
    expect(await shop.admin.refusal(issueInvoice, of('250000.00'))).toMatchObject({ code: 'buyer_required' });
    expect(await shop.admin.call(issueInvoice, of('249999.99'))).toMatchObject({ encf: 'E320000000001' });
  });
});

describe('shifts', () => {
  test('one is open per register and per person', async () => {
    const till = await openTill();
    await till.setPin(till.admin);
    const another = { id: randomUUID(), registerId: till.register.id, openingCash: '0', pin: PIN };
    expect(await till.cashier.refusal(commands.openShift, another)).toMatchObject({
      status: 409,
      code: 'shift_already_open',
    });
    expect(await till.admin.refusal(commands.openShift, another)).toMatchObject({
      code: 'register_in_use',
      cashierName: till.cashier.name,
    });
    expect(await till.admin.refusal(commands.openShift, { ...another, registerId: randomUUID() })).toMatchObject({
      errors: [{ field: 'registerId', code: 'not_found' }],
    });
  });

  test('opening 1,000, a sale of 1,024 paid with 1,062 and a count of 2,000 close 24 short, and lock', async () => {
    const till = await openTill();
    const { id: productId } = await till.addProduct({ price: '1024', tax: 'exempt' });
    await till.cashier.call(issueInvoice, till.sale({ lines: [{ productId, qty: '1' }] }));
    const count = { id: till.shift.id, counted: { cash: '2000', card: '0', transfer: '0' } };
    expect(await till.cashier.call(commands.closeShift, count)).toMatchObject({
      status: 'closed',
      totals: { salesCount: 1, sales: '1024.00', cash: '1062.00', change: '38.00' },
      difference: '-24.00',
    });
    expect(await till.cashier.refusal(commands.closeShift, count)).toMatchObject({ code: 'shift_closed' });
    expect(await till.cashier.refusal(issueInvoice, till.sale({ shiftId: till.shift.id }))).toMatchObject({
      code: 'shift_closed',
    });
    expect(await till.cashier.refusal(issueInvoice, till.sale())).toMatchObject({ code: 'shift_required' });
  });
});

test("documents are listed newest first: a seller's own, a cashier's shift, all for the accountant", async () => {
  const till = await openTill();
  await till.authorize();
  const atTill = await till.cashier.call(issueInvoice, till.sale());
  await till.seller.call(issueInvoice, freeTextSale({ buyer: { name: 'Peña' } }));
  const numbers = async (person, input = {}) =>
    (await person.call(queries.listDocuments, input)).items.map(({ number }) => number);
  expect(await numbers(till.accountant)).toEqual([2, 1]);
  expect(await numbers(till.accountant, { search: 'pena' })).toEqual([2]);
  expect(await numbers(till.accountant, { search: 'E320000000001' })).toEqual([1]);
  expect(await numbers(till.accountant, { fiscalStatus: 'not_fiscal' })).toEqual([]);
  expect(await numbers(till.seller)).toEqual([2]);
  expect(await numbers(till.cashier, { shiftId: till.shift.id })).toEqual([1]);
  expect(await till.cashier.refusal(queries.listDocuments)).toMatchObject({ status: 403 });
  for (const query of [queries.getDocument, queries.getDocumentXml, queries.getDocumentPdf]) {
    expect(await till.seller.refusal(query, { id: atTill.id })).toMatchObject({ code: 'not_found' });
  }
});

test('a sale on 31 January at 20:30 in Santo Domingo is reported on 31 January', async () => {
  server.setClock('2027-01-31T20:30:00-04:00');
  const shop = await createTestShop(server);
  await shop.admin.call(issueInvoice, freeTextSale());
  await shop.seller.call(issueInvoice, freeTextSale());
  server.setClock('2027-02-01T00:00:01-04:00');
  await shop.admin.call(issueInvoice, freeTextSale());
  const figures = { count: 2, subtotal: '1800.00', taxTotal: '324.00', tip: '0.00', total: '2124.00' };
  expect(await shop.accountant.call(queries.getSalesReport, { month: '2027-01' })).toEqual({
    ...{ from: '2027-01-01', to: '2027-01-31' },
    days: [{ day: '2027-01-31', ...figures }],
    totals: figures,
  });
  const year = await shop.accountant.call(queries.getSalesReport, { from: '2027-01-01', to: '2027-12-31' });
  expect([year.days.map(({ day }) => day), year.totals.total]).toEqual([['2027-01-31', '2027-02-01'], '3186.00']);
});

test('the database refuses, even to its owner, to alter or delete what a sale recorded', async () => {
  const till = await openTill();
  await till.authorize();
  await till.cashier.call(issueInvoice, till.sale());
  const changes = [
    ...['documents set total_cents = 0', 'document_lines set qty_hundredths = 1', 'payments set tendered_cents = 1'],
    ...['stock_moves set qty_hundredths = 0', "ecfs set xml = ''"],
  ];
  for (const change of changes) {
    await expect(server.sql(`update ${change}`)).rejects.toThrow('permanent');
    await expect(server.sql(`delete from ${change.split(' ')[0]}`)).rejects.toThrow('permanent');
  }
});

test('8 clients making 15 sales each, every request sent twice, get 120 invoices with consecutive numbers', async () => {
  const shop = await (await createTestShop(server)).authorize();
  const product = await shop.addProduct({ stock: 500 });
  const clients = await Promise.all(Array.from({ length: 8 }, () => shop.addMember('seller')));
  const issued = [];
  await Promise.all(
    clients.map(async (client) => {
      for (let count = 0; count < 15; count++) {
        const sale = freeTextSale({ lines: [{ productId: product.id, qty: '2' }] });
        const [first, repeat] = await Promise.all([client.call(issueInvoice, sale), client.call(issueInvoice, sale)]);
        expect(repeat).toEqual(first);
        issued.push(first.encf);
      }
    }),
  );
  const expected = Array.from({ length: 120 }, (_, index) => `E32${String(index + 1).padStart(10, '0')}`);
  expect(issued.sort()).toEqual(expected);
  expect(
    await server.sql('select encf, number from documents where business_id = $1 order by number', [shop.id]),
  ).toEqual(expected.map((encf, index) => ({ encf, number: index + 1 })));
  expect(await shop.stockOf(product)).toBe('260');
});
