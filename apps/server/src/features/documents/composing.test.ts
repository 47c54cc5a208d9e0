import { randomUUID } from 'node:crypto';
import { commands, discountOfPart, fromCents, queries, toHundredths } from '@pos/core';
import { afterAll, expect, test } from 'vitest';
import { createTestShop, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

async function hardwareShop(profile = {}) {
  const shop = await createTestShop(server, profile);
  const product = await shop.addProduct({ stock: 100 });
  const customer = await shop.addCustomer({ taxId: '101000007' });
  const customerId = customer.id;
  const input = (type, qty = '100', changes = {}) => ({
    id: randomUUID(),
    type,
    customerId,
    lines: [{ productId: product.id, qty }],
    ...changes,
  });
  /** What is left of the sources, or only `qty` of its first line. */
  async function next(type, sources, qty?, person = shop.seller) {
    const { lines } = await person.call(queries.proposeDocument, { type, from: sources.map(({ id }) => id).join() });
    const part = qty && { qty, discount: fromCents(discountOfPart(lines[0].origin, toHundredths(qty))) };
    return { id: randomUUID(), customerId, lines: lines.map(({ origin, ...line }) => ({ ...line, ...part })) };
  }
  return {
    ...shop,
    product,
    input,
    next,
    save: (...given) => shop.seller.call(commands.saveDocument, input(...given)),
    convert: async (type, sources, qty?) =>
      shop.seller.call(commands.saveDocument, { type, ...(await next(type, sources, qty)) }),
    bill: async (sources, amount, qty?) =>
      shop.seller.call(commands.issueInvoice, {
        ...(await next('invoice', sources, qty)),
        payments: [{ method: 'credit', amount }],
      }),
    read: ({ id }) => shop.admin.call(queries.getDocument, { id }),
    stock: () => shop.stockOf(product),
  };
}
const at = ({ id, revision }) => ({ id, revision });

test('stock 100; 40 delivered, then invoiced: 60', async () => {
  const shop = await hardwareShop();
  const delivery = await shop.save('delivery', '40');
  expect(await shop.stock()).toBe('60');
  const invoice = await shop.bill([delivery], '21240');
  expect(await shop.stock()).toBe('60');
  expect(invoice.sources).toEqual([{ id: delivery.id, type: 'delivery', number: 1 }]);
  expect(await shop.read(invoice)).toEqual(invoice);
  expect(await shop.read(delivery)).toMatchObject({ status: 'converted', lines: [{ taken: '40', billed: '40' }] });
});

test("an order delivered in parts is billed once, at the quote's price, and its invoice moves only the rest", async () => {
  const shop = await hardwareShop();
  const lines = [{ productId: shop.product.id, qty: '90', discount: '100' }];
  const quote = await shop.save('quote', '90', { lines });
  await shop.addProduct({ id: shop.product.id, price: '500', tracksStock: true });
  const order = await shop.convert('order', [quote]);
  expect(await shop.stock()).toBe('100');
  const [first, second] = [
    await shop.convert('delivery', [order], '30'),
    await shop.convert('delivery', [order], '30'),
  ];
  expect([quote, order, first, second].map(({ number }) => number)).toEqual([1, 1, 1, 2]);
  expect(await shop.read(order)).toMatchObject({ status: 'confirmed', lines: [{ taken: '60', billed: '0' }] });
  expect(await shop.stock()).toBe('40');

  const invoice = await shop.bill([order], '47672');
  expect(invoice.lines.map(({ qty, discount }) => [qty, discount])).toEqual([
    ['30', '33.33'],
    ['30', '33.34'],
    ['30', '33.33'],
  ]);
  expect(invoice.subtotal).toBe(quote.subtotal);
  expect(await shop.stock()).toBe('10');
  for (const document of [quote, order]) {
    expect(await shop.read(document)).toMatchObject({ status: 'converted', lines: [{ billed: '90' }] });
  }
  expect(await shop.seller.refusal(queries.proposeDocument, { type: 'invoice', from: order.id })).toMatchObject({
    code: 'nothing_left',
  });
  const made = await shop.seller.call(queries.listDocuments, { sourceId: order.id });
  expect(made.items.map(({ id }) => id)).toEqual([invoice.id, second.id, first.id]);
});

test('two people delivering one order at once cannot exceed it', async () => {
  const shop = await hardwareShop();
  const order = await shop.save('order', '10');
  const delivery = async () => ({ type: 'delivery', ...(await shop.next('delivery', [order], '6')) });
  const inputs = [await delivery(), await delivery()];
  const replies = await Promise.all(
    [shop.admin, shop.seller].map((who, i) => who.send(commands.saveDocument, inputs[i])),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await replies.find(({ ok }) => !ok).json()).toMatchObject({ code: 'more_than_left', available: '4' });
  expect(await shop.stock()).toBe('94');
});

test('a line cannot be carried twice in one document, to another customer or product, or backwards', async () => {
  const shop = await hardwareShop();
  const order = await shop.save('order', '10');
  const given = { type: 'delivery', ...(await shop.next('delivery', [order], '6')) };
  const [line] = given.lines;
  const codeOf = async (changes) => (await shop.seller.refusal(commands.saveDocument, { ...given, ...changes })).code;
  expect(await codeOf({ lines: [line, line] })).toBe('more_than_left');
  expect(await codeOf({ customerId: (await shop.addCustomer({ name: 'Otro' })).id })).toBe('sources_differ');
  expect(await codeOf({ lines: [{ ...line, productId: (await shop.addProduct()).id }] })).toBe('source_changed');
  expect(await codeOf({ type: 'quote' })).toBe('source_changed');
  expect(await codeOf({ pricesIncludeTax: true })).toBe('price_mode_changed');
  expect(await codeOf({ warehouseId: randomUUID() })).toBe('invalid_input');
});

test("the second of two people editing one draft is refused, and the draft stays its author's", async () => {
  const shop = await hardwareShop();
  const given = shop.input('invoice', '1', { draft: true });
  const draft = await shop.seller.call(commands.saveDocument, given);
  expect(draft).toMatchObject({ status: 'draft', number: null, revision: 1, balance: '0.00' });
  await shop.admin.call(commands.saveDocument, { ...given, revision: 1, note: 'Llevar a la obra' });
  const payments = [{ method: 'credit', amount: '531' }];
  const { type, draft: _, ...invoice } = given;
  for (const [command, input] of [
    [commands.saveDocument, { ...given, revision: 1 }],
    [commands.saveDocument, given],
    [commands.deleteDocument, at(draft)],
    [commands.issueInvoice, { ...invoice, payments, revision: 1 }],
  ]) {
    expect(await shop.seller.refusal(command, input)).toMatchObject({ code: 'document_changed' });
  }
  expect(await shop.seller.call(queries.getDocument, { id: draft.id })).toMatchObject({
    note: 'Llevar a la obra',
    sellerName: shop.seller.name,
  });
  const month = server.now().toISOString().slice(0, 7);
  expect((await shop.admin.call(queries.getSalesReport, { month })).totals.count).toBe(0);
  expect(await shop.stock()).toBe('100');

  const confirm = () => shop.seller.call(commands.issueInvoice, { ...invoice, payments, revision: 2 });
  const issued = await confirm();
  expect(issued).toMatchObject({ status: 'confirmed', number: 1, balance: '531.00' });
  expect(await confirm()).toEqual(issued);
  expect(await shop.stock()).toBe('99');
});

test('an edited quote keeps its number; once used it is locked, until the order is deleted', async () => {
  const shop = await hardwareShop();
  const { id } = await shop.save('quote');
  const quote = await shop.save('quote', '5', { id, revision: 1 });
  expect(quote).toMatchObject({ number: 1, revision: 2, total: '2655.00' });
  const order = await shop.convert('order', [quote]);
  expect(await shop.seller.refusal(commands.deleteDocument, at(quote))).toMatchObject({ code: 'document_locked' });
  await shop.seller.call(commands.deleteDocument, at(order));
  expect(await shop.read(quote)).toMatchObject({ status: 'confirmed', lines: [{ taken: '0' }] });
  await shop.seller.call(commands.deleteDocument, at(quote));
  expect((await shop.admin.call(queries.listDocuments)).items).toEqual([]);
});

test('voiding a delivery note brings its goods back and reopens its order; a billed one cannot be voided', async () => {
  const shop = await hardwareShop();
  const order = await shop.save('order', '10');
  const wrong = await shop.convert('delivery', [order]);
  expect(await shop.seller.call(commands.voidDocument, at(wrong))).toMatchObject({
    status: 'void',
    voided: { byName: shop.seller.name },
  });
  expect(await shop.stock()).toBe('100');
  expect(await shop.read(order)).toMatchObject({ status: 'confirmed', lines: [{ taken: '0' }] });

  const delivery = await shop.convert('delivery', [order], '4');
  await shop.seller.call(commands.voidDocument, at(order));
  const invoice = await shop.bill([delivery], '531', '1');
  for (const document of [wrong, delivery, invoice]) {
    for (const command of [commands.voidDocument, commands.deleteDocument]) {
      expect(await shop.seller.refusal(command, at(document))).toMatchObject({ code: 'document_locked' });
    }
  }
  expect((await shop.read(order)).status).toBe('void');
  expect(await shop.stock()).toBe('96');
  for (const table of ['documents where id', 'document_lines where document_id']) {
    await expect(server.sql(`delete from ${table} = $1`, [delivery.id])).rejects.toThrow(/permanent/);
  }
});

test('without negative stock only what leaves the warehouse is checked', async () => {
  const shop = await hardwareShop({ allowNegativeStock: false });
  const order = await shop.save('order', '150');
  const all = { type: 'delivery', ...(await shop.next('delivery', [order])) };
  expect(await shop.seller.refusal(commands.saveDocument, all)).toMatchObject({ code: 'insufficient_stock' });
  const delivery = await shop.convert('delivery', [order], '100');
  await shop.addProduct({ id: shop.product.id, active: false, tracksStock: true });
  expect((await shop.bill([delivery], '53100')).total).toBe('53100.00');
});

test("a seller's cap spares the discount that a quote already gave, but no more", async () => {
  const shop = await hardwareShop({ sellerDiscountCap: '5' });
  const given = shop.input('quote', '2', { lines: [{ productId: shop.product.id, qty: '2', discount: '300' }] });
  expect(await shop.seller.refusal(commands.saveDocument, given)).toMatchObject({ code: 'discount_over_cap' });
  await shop.seller.call(commands.saveDocument, { ...given, draft: true });
  const quote = await shop.admin.call(commands.saveDocument, { ...given, revision: 1 });
  const order = { type: 'order', ...(await shop.next('order', [quote])) };
  const cheaper = { ...order, lines: [{ ...order.lines[0], unitPrice: '400' }] };
  expect(await shop.seller.refusal(commands.saveDocument, cheaper)).toMatchObject({ code: 'discount_over_cap' });
  expect((await shop.seller.call(commands.saveDocument, order)).subtotal).toBe('600.00');
});

test("a seller's cap holds across steps: each cannot take its own five per cent", async () => {
  const shop = await hardwareShop({ sellerDiscountCap: '5' });
  const lines = [{ productId: shop.product.id, qty: '2', discount: '30' }];
  const quote = await shop.seller.call(commands.saveDocument, shop.input('quote', '2', { lines }));
  const order = { type: 'order', ...(await shop.next('order', [quote])) };
  const changed = (terms) => ({ ...order, lines: [{ ...order.lines[0], ...terms }] });
  for (const terms of [{ discount: '60' }, { unitPrice: '435' }]) {
    expect((await shop.seller.refusal(commands.saveDocument, changed(terms))).code).toBe('discount_over_cap');
  }
  expect((await shop.seller.call(commands.saveDocument, changed({ discount: '45' }))).subtotal).toBe('855.00');
});

test("the list filters by type, status and customer, and a seller neither sees nor changes another's", async () => {
  const shop = await hardwareShop();
  const quote = await shop.save('quote', '1', { customerId: null });
  const draft = await shop.save('order', '1', { draft: true });
  const others = await shop.admin.call(commands.saveDocument, shop.input('order'));
  const idsOf = async (person, filter) => (await person.call(queries.listDocuments, filter)).items.map(({ id }) => id);
  expect(await idsOf(shop.accountant, { type: 'order' })).toEqual([others.id, draft.id]);
  expect(await idsOf(shop.accountant, { status: 'draft' })).toEqual([draft.id]);
  expect(await idsOf(shop.accountant, { search: 'cot-000001' })).toEqual([quote.id]);
  expect(await idsOf(shop.seller, { customerId: others.customerId })).toEqual([draft.id]);
  expect(await shop.seller.refusal(commands.deleteDocument, at(others))).toMatchObject({ code: 'not_found' });
  const overwrite = shop.input('order', '1', { id: others.id });
  expect(await shop.seller.refusal(commands.saveDocument, overwrite)).toMatchObject({ code: 'id_reused' });
});

test("a seller bills what an administrator delivered of the seller's order, from a draft made before it was edited", async () => {
  const shop = await hardwareShop();
  const { id } = await shop.save('order', '10');
  const delivery = { type: 'delivery', ...(await shop.next('delivery', [{ id }])) };
  await shop.admin.call(commands.saveDocument, { ...delivery, draft: true });
  await shop.save('order', '12', { id, revision: 1 });
  await shop.admin.call(commands.saveDocument, { ...delivery, revision: 1 });
  expect(await shop.bill([{ id }], '6372')).toMatchObject({ lines: [{ qty: '10' }, { qty: '2' }] });
  expect(await shop.stock()).toBe('88');
});
