import { randomUUID } from 'node:crypto';
import { addDays, commands, dayOf, ECF_TYPES, queries, sequenceExpires } from '@pos/core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
afterEach(() => server.simulator.setFaults({}));
const DAY_MS = 86_400_000;
const BUYER = { taxId: '101000007', name: 'Constructora del Este SRL' };

async function deliverAll() {
  for (let round = 0; round < 4; round++) {
    server.advance(20_000);
    await server.running.outbox.flush();
  }
}

async function fiscalShop(profile = {}, product = {}) {
  const shop = await createTestShop(server, profile);
  await shop.authorize(
    ECF_TYPES.map((ecfType) => ({ ecfType, expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null })),
  );
  const { id: productId } = await shop.addProduct({ stock: 10, ...product });
  const read = ({ id }) => shop.admin.call(queries.getDocument, { id });
  return {
    ...shop,
    read,
    sale: (amount, changes = {}, method = 'transfer') => ({
      id: randomUUID(),
      lines: [{ productId, qty: '2' }],
      payments: [{ method, amount }],
      ...changes,
    }),
    sell: (input) => shop.seller.call(commands.issueInvoice, input),
    xmlOf: async ({ id }) => String(await shop.admin.call(queries.getDocumentXml, { id })),
    stock: () => shop.stockOf({ id: productId }),
    async verdictsOn(...documents) {
      await deliverAll();
      return Promise.all(documents.map(async (document) => (await read(document)).fiscalStatus));
    },
    async salesOn(from, to = from) {
      const { count, total } = (await shop.admin.call(queries.getSalesReport, { from, to })).totals;
      return [count, total];
    },
  };
}
const today = () => dayOf(server.now());
const named = ({ id, encf }) => ({ id, encf });

test.each([
  ['E44', BUYER, false, '450', 'exempt', '900'],
  ['E44', { foreignId: 'PA-1234', name: 'Embajada' }, true, '531', 'exempt', '900'],
  ['E45', BUYER, false, '450', '18', '1062'],
  ['E46', { foreignId: 'HT-778', name: 'Quincaillerie du Nord' }, true, '531', '0', '900'],
])("an %s comes from the customer's usual type, and it and its notes are accepted", async (...given) => {
  const [ecfType, buyer, pricesIncludeTax, price, tax, total] = given;
  const shop = await fiscalShop({ pricesIncludeTax }, { price });
  const { id: customerId } = await shop.addCustomer({ ...buyer, ecfType });
  const invoice = await shop.sell(shop.sale(total, { customerId }, 'credit'));
  expect(invoice).toMatchObject({ encf: `${ecfType}0000000001`, buyer, lines: [{ tax }], total: `${total}.00` });
  const invoiceId = invoice.id;
  const lines = [{ lineId: invoice.lines[0].id, qty: '1' }];
  const credit = await shop.accountant.call(commands.issueCreditNote, { id: randomUUID(), invoiceId, lines });
  const charges = [{ description: 'Flete', amount: '100', tax: '18' }];
  const debit = await shop.accountant.call(commands.issueDebitNote, { id: randomUUID(), invoiceId, lines: charges });
  expect(debit).toMatchObject({ encf: 'E330000000001', lines: [{ tax }], reference: { ncf: invoice.encf } });
  expect(await shop.read(debit)).toEqual(debit);
  expect(await shop.verdictsOn(invoice, credit, debit)).toEqual(['accepted', 'accepted', 'accepted']);
  expect((await shop.everything()).customers[0].balance).toBe(tax === '18' ? '649.00' : '550.00');
  const made = await shop.admin.call(queries.listDocuments, { sourceId: invoiceId });
  expect(made.items.map(({ type }) => type)).toEqual(['debit_note', 'credit_note']);
});

test('each type demands its buyer, 0 % is only for exports, and a cashier issues only E31 and E32', async () => {
  const shop = await fiscalShop();
  const foreign = { foreignId: 'X1', name: 'Visitor' };
  for (const changes of [
    { ecfType: 'E44', buyer: { name: 'Zona' } },
    { ecfType: 'E45', buyer: foreign },
    { ecfType: 'E46' },
  ]) {
    const input = shop.sale(changes.ecfType === 'E45' ? '1062' : '900', changes);
    expect(await shop.seller.refusal(commands.issueInvoice, input)).toMatchObject({ code: 'buyer_required' });
  }
  const untaxed = freeTextSale({ lines: [{ description: 'Flete', qty: '1', unitPrice: '1062', tax: '0' }] });
  expect((await shop.seller.refusal(commands.issueInvoice, untaxed)).errors).toEqual([
    { field: 'lines.0.tax', code: 'exports_only' },
  ]);
  await shop.openShift();
  const special = shop.sale('900', { ecfType: 'E44', buyer: BUYER });
  expect((await shop.cashier.refusal(commands.issueInvoice, special)).code).toBe('forbidden');
  const lines = [{ description: 'Planta', qty: '1', unitPrice: '250000', tax: 'exempt' }];
  expect(await shop.verdictsOn(await shop.sell(shop.sale('250000', { lines, buyer: foreign })))).toEqual(['accepted']);
});

test('a customer who comes back with an E32 gets an E31 for it, and the sale counts once, on its own day', async () => {
  const shop = await fiscalShop();
  const [invoice, returned] = [await shop.sell(shop.sale('1062')), await shop.sell(shop.sale('1062'))];
  const soldOn = dayOf(invoice.issuedAt);
  const codeOf = async (document) =>
    (await shop.seller.refusal(commands.upgradeInvoice, { ...named(document), buyer: BUYER })).code;
  expect(await codeOf(invoice)).toBe('verdict_pending');
  const noteOf = ({ id, lines }) => ({ id: randomUUID(), invoiceId: id, lines: [{ lineId: lines[0].id, qty: '2' }] });
  await shop.accountant.call(commands.issueCreditNote, noteOf(returned));
  await deliverAll();
  server.advance(2 * DAY_MS);
  expect(await codeOf(returned)).toBe('not_upgradable');

  const upgraded = await shop.seller.call(commands.upgradeInvoice, { ...named(invoice), buyer: BUYER });
  expect(upgraded).toMatchObject({
    encf: 'E310000000001',
    number: 1,
    ecfIssuedOn: today(),
    issuedAt: invoice.issuedAt,
  });
  expect(await codeOf(invoice)).toBe('document_changed');
  expect(await shop.xmlOf(invoice)).toMatch(/<NCFModificado>E320000000001<.*<CodigoModificacion>5</);
  expect([await shop.stock(), await shop.salesOn(soldOn, today())]).toEqual(['8', [2, '1062.00']]);
  const note = await shop.accountant.call(commands.issueCreditNote, noteOf(upgraded));
  expect(await shop.verdictsOn(invoice, note)).toEqual(['accepted', 'accepted']);
  const kept = await server.sql('select encf, ending from ecfs where document_id = $1 order by version, encf', [
    invoice.id,
  ]);
  expect(kept).toContainEqual({ encf: 'E320000000001', ending: 'replaced' });
});

test('a paper receipt is entered once, counts on its own day, and is replaced with code 4', async () => {
  const shop = await fiscalShop({ allowNegativeStock: false }, { stock: 1 });
  server.advance(3 * DAY_MS);
  const issuedOn = addDays(today(), -2);
  const given = (paper, changes = {}) =>
    shop.sale('1062', { buyer: BUYER, paper: { ncf: ' b0100000007', issuedOn, ...paper }, ...changes }, 'cash');
  const invoice = await shop.sell(given({}));
  expect(invoice).toMatchObject({
    encf: 'E310000000001',
    shiftId: null,
    reference: { kind: 'paper', ncf: 'B0100000007' },
  });
  const small = await shop.sell(given({ ncf: 'B0200000001' }));
  expect(await shop.xmlOf(invoice)).toContain('<CodigoModificacion>4<');
  expect(await shop.verdictsOn(invoice, small)).toEqual(['accepted', 'accepted']);
  const errorOf = async (...changes) =>
    (await shop.seller.refusal(commands.issueInvoice, given(...changes))).errors[0].code;
  expect(await errorOf({})).toBe('duplicate');
  expect(await errorOf({ ncf: 'B0100000008' }, { ecfType: 'E32' })).toBe('paper_type');
  expect(await errorOf({ ncf: 'B0100000008', issuedOn: addDays(today(), 1) })).toBe('paper_date');
  expect([await shop.stock(), await shop.salesOn(issuedOn)]).toEqual(['-3', [2, '2124.00']]);
});

test.each([
  [true, 'E310000000002'],
  [false, 'E310000000001'],
])(
  'a rejected invoice (number spent: %s) is reissued as %s, and then its note, moving nothing twice',
  async (numberSpent, encf) => {
    const shop = await fiscalShop();
    const { id: customerId } = await shop.addCustomer(BUYER);
    const invoice = await shop.sell(shop.sale('1062', { ecfType: 'E31', customerId }, 'credit'));
    const lines = [{ lineId: invoice.lines[0].id, qty: '1' }];
    const note = await shop.accountant.call(commands.issueCreditNote, {
      id: randomUUID(),
      invoiceId: invoice.id,
      lines,
    });
    expect((await shop.accountant.refusal(commands.reissueDocument, named(invoice))).code).toBe('not_rejected');
    server.simulator.setFaults({ reject: { secuenciaUtilizada: numberSpent } });
    expect(await shop.verdictsOn(invoice, note)).toEqual(['rejected', 'queued']);
    server.simulator.setFaults({});

    await shop.admin.call(commands.saveBusiness, { ...shop.profile, address: 'Calle Nueva 2' });
    const buyer = { taxId: '401506254', name: 'Otro Comprador' };
    const reissued = await shop.accountant.call(commands.reissueDocument, { ...named(invoice), buyer });
    expect(reissued).toMatchObject({
      encf,
      buyer,
      fiscalStatus: 'queued',
      balance: '531.00',
      issuer: { address: 'Calle Nueva 2' },
    });
    expect(await shop.verdictsOn(invoice, note)).toEqual(['accepted', 'rejected']);
    expect(await shop.accountant.call(commands.reissueDocument, named(note))).toMatchObject({
      buyer,
      reference: { ncf: encf },
    });
    expect(await shop.verdictsOn(invoice, note)).toEqual(['accepted', 'accepted']);
    expect([await shop.stock(), (await shop.everything()).customers[0].balance]).toEqual(['9', '531.00']);
    expect((await shop.sell(shop.sale('1062', { ecfType: 'E31', buyer }))).encf).toBe(
      numberSpent ? 'E310000000003' : 'E310000000002',
    );
  },
);

test("a quote at shelf prices is carried on to an E44 without its ITBIS, which no seller's cap counts as a discount", async () => {
  const shop = await fiscalShop({ pricesIncludeTax: true, sellerDiscountCap: '0' }, { price: '531' });
  const [given] = shop.sale('0').lines;
  const quote = await shop.seller.call(commands.saveDocument, { id: randomUUID(), type: 'quote', lines: [given] });
  const lines = [{ ...given, source: { documentId: quote.id, lineId: quote.lines[0].id } }];
  const invoice = await shop.sell(shop.sale('900', { ecfType: 'E44', buyer: BUYER, lines }));
  expect(invoice.lines).toMatchObject([{ unitPrice: '450.00', tax: 'exempt' }]);
});

test("an import keeps a customer's usual type and foreign id", async () => {
  const shop = await createTestShop(server);
  const kept = { taxId: BUYER.taxId, ecfType: 'E44', foreignId: 'PA-1234' };
  await shop.addCustomer(kept);
  await shop.admin.call(queries.importCustomers, { file: Buffer.from(`RNC,Nombre\n${BUYER.taxId},Otro nombre`) });
  expect((await shop.everything()).customers).toMatchObject([{ ...kept, name: 'Otro nombre' }]);
});
