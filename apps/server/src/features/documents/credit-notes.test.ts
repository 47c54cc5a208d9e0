import { randomUUID } from 'node:crypto';
import { commands, dayOf, expectedInShift, queries } from '@pos/core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createTestShop, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
afterEach(() => server.simulator.setFaults({}));
const DAY_MS = 86_400_000;

async function deliverAll() {
  for (let round = 0; round < 4; round++) {
    server.advance(20_000);
    await server.running.outbox.flush();
  }
}

const noteOf = (invoice, qty, changes = {}) => ({
  id: randomUUID(),
  invoiceId: invoice.id,
  lines: [{ lineId: invoice.lines[0].id, qty }],
  ...changes,
});

async function fiscalShop(profile = {}, product = {}) {
  const shop = await createTestShop(server, profile);
  await shop.authorize(['E31', 'E32', 'E34'].map((ecfType) => ({ ecfType })));
  const { id: productId } = await shop.addProduct({ stock: 10, ...product });
  const customer = await shop.addCustomer({ taxId: '101000007' });
  const sell = (qty, method, amount, changes = {}, person = shop.admin) =>
    person.call(commands.issueInvoice, {
      id: randomUUID(),
      ...(method === 'credit' && { customerId: customer.id, ecfType: 'E31' }),
      lines: [{ productId, qty }],
      payments: [{ method, amount }],
      ...changes,
    });
  return {
    ...shop,
    productId,
    customer,
    sell,
    credit: (...given) => shop.accountant.call(commands.issueCreditNote, noteOf(...given)),
    read: ({ id }) => shop.admin.call(queries.getDocument, { id }),
    stock: () => shop.stockOf({ id: productId }),
    debt: async () => (await shop.everything()).customers[0].balance,
    drawer: async ({ id }) => expectedInShift(await shop.admin.call(queries.getShift, { id })),
  };
}

test('check 8: of 3 units a note for 4 is blocked; one for 2 restocks them and lowers the balance', async () => {
  const shop = await fiscalShop();
  const invoice = await shop.sell('3', 'credit', '1593');
  expect(await shop.accountant.refusal(commands.issueCreditNote, noteOf(invoice, '4'))).toMatchObject({
    code: 'more_than_left',
    available: '3',
  });
  const given = noteOf(invoice, '2', { reason: 'Sacos rotos' });
  const note = await shop.accountant.call(commands.issueCreditNote, given);
  expect(note).toMatchObject({ encf: 'E340000000001', number: 1, total: '1062.00', balance: '0.00' });
  expect(await shop.read(note)).toEqual(note);
  expect(await shop.accountant.call(commands.issueCreditNote, given)).toEqual(note);
  expect([await shop.stock(), await shop.debt()]).toEqual(['9', '531.00']);
  expect(await shop.read(invoice)).toMatchObject({ balance: '531.00', lines: [{ taken: '2' }] });
  const day = dayOf(note.issuedAt);
  const { totals } = await shop.admin.call(queries.getSalesReport, { from: dayOf(invoice.issuedAt), to: day });
  expect(totals).toMatchObject({ count: 1, total: '531.00' });

  await deliverAll();
  expect((await shop.read(note)).fiscalStatus).toBe('accepted');
  const xml = String(await shop.accountant.call(queries.getDocumentXml, { id: note.id }));
  expect(xml).toContain('<NCFModificado>E310000000001</NCFModificado>');
  expect(xml).toContain('<CodigoModificacion>3</CodigoModificacion><RazonModificacion>Sacos rotos<');
});

test('a note issued right after its invoice is sent only once DGII has accepted that', async () => {
  const shop = await fiscalShop();
  server.simulator.setFaults({ inProcessPolls: 3 });
  const invoice = await shop.sell('2', 'credit', '1062');
  const note = await shop.credit(invoice, '2');
  const received = () => server.simulator.received().filter(({ rnc }) => rnc === shop.profile.rnc);
  await server.running.outbox.flush();
  expect(received().map(({ encf }) => encf)).toEqual([invoice.encf]);
  await deliverAll();
  await deliverAll();
  await deliverAll();
  expect(await shop.read(note)).toMatchObject({ fiscalStatus: 'accepted', reference: { kind: 'annuls' } });
});

test('two notes at once cannot together exceed the invoice, or spend a number for nothing', async () => {
  const shop = await fiscalShop();
  const invoice = await shop.sell('3', 'credit', '1593');
  const replies = await Promise.all(
    [shop.admin, shop.accountant].map((person) => person.send(commands.issueCreditNote, noteOf(invoice, '2'))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await shop.credit(invoice, '1')).encf).toBe('E340000000002');
  expect([await shop.stock(), await shop.debt()]).toEqual(['10', '0.00']);
});

test('an unpaid credit sale is returned: no debt, and the drawer is unchanged', async () => {
  const shop = await fiscalShop();
  const shift = await shop.openShift();
  const invoice = await shop.sell('2', 'credit', '1062', {}, shop.cashier);
  const note = await shop.credit(invoice, '2', { refund: 'cash', shiftId: shift.id });
  expect(note).toMatchObject({ payments: [], modifies: { debtLowered: '1062.00', refunded: '0.00' } });
  expect([await shop.debt(), (await shop.drawer(shift)).cash]).toEqual(['0.00', 100_000]);
});

test('what lowers no debt is kept as credit, or refunded from a chosen drawer that holds enough', async () => {
  const shop = await fiscalShop();
  const shift = await shop.openShift(shop.cashier, '600');
  const payments = [
    { method: 'transfer', amount: '2555' },
    { method: 'credit', amount: '100' },
  ];
  const invoice = await shop.sell('5', 'credit', '', { payments });
  expect(await shop.credit(invoice, '1', { restock: false })).toMatchObject({
    balance: '431.00',
    modifies: { debtLowered: '100.00', kept: '431.00' },
  });
  const codeOf = async (qty, changes) =>
    (await shop.accountant.refusal(commands.issueCreditNote, noteOf(invoice, qty, { refund: 'cash', ...changes })))
      .code;
  expect(await codeOf('1')).toBe('shift_required');
  expect(await codeOf('2', { shiftId: shift.id })).toBe('not_enough_cash');
  await shop.credit(invoice, '1', { refund: 'cash', shiftId: shift.id });
  expect([await shop.debt(), await shop.stock(), (await shop.drawer(shift)).cash]).toEqual(['-431.00', '6', 6900]);
  expect((await shop.cashier.call(queries.listShiftEvents, { id: shift.id })).items).toMatchObject([
    { kind: 'refund', amount: '531.00', description: 'E310000000001 (Contabilidad)' },
  ]);
});

test("a cashier takes another's sale back only if the business allows, and from their own shift", async () => {
  const shop = await fiscalShop();
  const invoice = await shop.sell('2', 'card', '1062');
  const refusalOf = async (changes?) =>
    (await shop.cashier.refusal(commands.issueCreditNote, noteOf(invoice, '1', changes))).code;
  expect(await refusalOf()).toBe('forbidden');
  expect((await shop.cashier.refusal(queries.getDocument, { id: invoice.id })).code).toBe('not_found');
  expect((await shop.cashier.refusal(queries.findInvoice, { number: '1' })).code).toBe('invoice_not_found');
  await shop.admin.call(commands.saveBusiness, { ...shop.profile, cashierReturns: true });
  for (const number of ['F-000001', '1', ' e320000000001']) {
    expect((await shop.cashier.call(queries.findInvoice, { number })).id).toBe(invoice.id);
  }
  expect((await shop.cashier.refusal(queries.findInvoice, { number: '2' })).code).toBe('invoice_not_found');
  expect(await refusalOf()).toBe('shift_required');
  const shift = await shop.openShift();
  expect(await refusalOf({ refund: 'keep' })).toBe('credit_needs_customer');
  const note = await shop.cashier.call(commands.issueCreditNote, noteOf(invoice, '1'));
  expect(note).toMatchObject({ shiftId: shift.id, payments: [{ method: 'card', amount: '531.00' }] });
  expect(await shop.drawer(shift)).toEqual({ cash: 100_000, card: -53_100, transfer: 0 });
  await deliverAll();
  expect((await shop.read(note)).fiscalStatus).toBe('accepted');
});

test('sold at 16 %, and the product is now at 18 %: the note uses 16 %', async () => {
  const shop = await fiscalShop({}, { tax: '16' });
  const invoice = await shop.sell('2', 'credit', '1044');
  await shop.addProduct({ id: shop.productId, price: '600', tax: '18' });
  expect(await shop.credit(invoice, '1')).toMatchObject({
    lines: [{ tax: '16', unitPrice: '450.00' }],
    total: '522.00',
  });
});

test('against a non-fiscal sale the note is non-fiscal, even after authorisation', async () => {
  const shop = await createTestShop(server);
  const lines = [{ description: 'Flete', qty: '1', unitPrice: '100', tax: 'exempt' }];
  const payments = [{ method: 'transfer', amount: '100' }];
  const invoice = await shop.admin.call(commands.issueInvoice, { id: randomUUID(), lines, payments });
  await shop.authorize();
  expect(await shop.admin.call(commands.issueCreditNote, noteOf(invoice, '1'))).toMatchObject({
    fiscalStatus: 'not_fiscal',
    encf: null,
    payments: [{ method: 'transfer' }],
  });
});

test('with no E34 range nothing is returned; nor against what is not an invoice', async () => {
  const shop = await (await createTestShop(server)).authorize();
  const product = await shop.addProduct({ stock: 5 });
  const lines = [{ productId: product.id, qty: '1' }];
  const payments = [{ method: 'card', amount: '531' }];
  const invoice = await shop.admin.call(commands.issueInvoice, { id: randomUUID(), lines, payments });
  const quote = await shop.admin.call(commands.saveDocument, { id: randomUUID(), type: 'quote', lines });
  const codeOf = async (document) => (await shop.admin.refusal(commands.issueCreditNote, noteOf(document, '1'))).code;
  expect([await codeOf(invoice), await codeOf(quote)]).toEqual(['sequence_missing', 'invalid_input']);
  expect(await shop.stockOf(product)).toBe('4');
});

test.each([
  [false, '450'],
  [true, '531'],
])(
  '900 + 162 credited on day 30 is 1,062, and on day 31 is 900 (shelf prices: %s)',
  async (pricesIncludeTax, price) => {
    server.setClock('2030-03-01T23:00:00-04:00');
    const shop = await fiscalShop({ pricesIncludeTax, legalTip: true }, { price });
    const [first, second] = [await shop.sell('2', 'credit', '1062'), await shop.sell('2', 'credit', '1062')];
    const tipped = await shop.sell('2', 'card', '1152', { legalTip: true });
    const notes = [await shop.credit(tipped, '0.5')];
    await deliverAll();
    // Signing in again each time, since a month outlasts a session.
    const creditAfter = async (ms, invoice) => {
      server.advance(ms);
      notes.push(await (await shop.accountant.onPhone()).call(commands.issueCreditNote, noteOf(invoice, '2')));
      await deliverAll();
    };
    await creditAfter(30 * DAY_MS, first);
    await creditAfter(2 * 3_600_000, second);
    expect(notes.map(({ total, taxTotal }) => [total, taxTotal])).toEqual([
      ['288.00', '40.50'],
      ['1062.00', '162.00'],
      ['900.00', '0.00'],
    ]);
    const { items } = await (await shop.admin.onPhone()).call(queries.listDocuments, { type: 'credit_note' });
    expect(items.map(({ fiscalStatus }) => fiscalStatus)).toEqual(['accepted', 'accepted', 'accepted']);
  },
);
