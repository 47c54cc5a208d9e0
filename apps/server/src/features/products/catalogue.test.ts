import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestShop, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());

describe('products', () => {
  test('are found whatever the accents and case, by name, SKU or either form of a barcode', async () => {
    const shop = await createTestShop(server);
    await shop.addProduct({ name: 'Café Molido', sku: 'CAF-1', barcode: '012345678905' });
    await shop.addProduct({ name: 'Piña 100%_natural' });
    const names = async (search) =>
      (await shop.cashier.call(queries.listProducts, { search })).items.map(({ name }) => name);
    for (const search of ['MOLIDO cafe', 'caf-1', '012345678905', '0012345678905'])
      expect(await names(search)).toEqual(['Café Molido']);
    for (const search of ['pina', '%', '_']) expect(await names(search)).toEqual(['Piña 100%_natural']);
    expect(await names('"\\\' or 1=1 --{,}')).toEqual([]);
  });

  test('page by key, in order, with none repeated or missed', async () => {
    const shop = await createTestShop(server);
    for (let index = 0; index < 55; index++) await shop.addProduct({ name: `Tornillo ${index % 7}` });
    const first = await shop.seller.call(queries.listProducts);
    const second = await shop.seller.call(queries.listProducts, { after: first.next });
    const items = [...first.items, ...second.items];
    expect([first.items.length, second.next, new Set(items.map(({ id }) => id)).size]).toEqual([50, null, 55]);
    expect(items.map(({ name }) => name)).toEqual(items.map(({ name }) => name).sort());
    expect(await shop.seller.refusal(queries.listProducts, { after: 'x' })).toMatchObject({
      errors: [{ field: 'after' }],
    });
  });

  test('show their cost only to the administrator and the accountant', async () => {
    const shop = await createTestShop(server);
    await shop.addProduct({ cost: '380.125' });
    for (const [role, cost] of Object.entries({
      admin: '380.125',
      accountant: '380.125',
      seller: null,
      cashier: null,
    })) {
      expect((await shop[role].call(queries.listProducts)).items).toMatchObject([{ cost }]);
      expect((await shop[role].call(queries.pull)).changes.products).toMatchObject([{ cost }]);
    }
  });

  test.each([
    [{ sku: 'cem-1' }, 'sku', 'duplicate'],
    [{ barcode: '0012345678905' }, 'barcode', 'duplicate'],
    [{ categoryId: randomUUID() }, 'categoryId', 'not_found'],
    [{ price: 450 }, 'price', 'amount_format'],
    [{ price: '4.505' }, 'price', 'amount_format'],
    [{ name: ' \u0000 ' }, 'name', 'required'],
    [{ precio: '1' }, 'precio', 'unknown_field'],
    [{ kind: 'service', tracksStock: true }, 'tracksStock', 'service_has_no_stock'],
    [{ tracksStock: true, countedStock: [{ warehouseId: randomUUID(), qty: '1' }] }, 'countedStock', 'not_found'],
  ])('%j is refused by field, and nothing is saved', async (bad, field, code) => {
    const shop = await createTestShop(server);
    await shop.addProduct({ sku: 'CEM-1', barcode: '012345678905' });
    const problem = await shop.admin.refusal(commands.saveProduct, {
      id: randomUUID(),
      name: 'Otro',
      price: '1',
      tax: '18',
      ...bad,
    });
    expect(problem).toMatchObject({ status: 422, errors: [{ field, code }] });
    expect((await shop.everything()).products).toHaveLength(1);
  });

  test('a count adjusts by the difference, and saving without one leaves stock alone', async () => {
    const shop = await createTestShop(server);
    const product = await shop.addProduct({ stock: 10 });
    await shop.addProduct({ id: product.id, stock: '7.5' });
    await shop.addProduct({ id: product.id, price: '460', tracksStock: true });
    expect(await shop.stockOf(product)).toBe('7.5');
    const moves = await server.sql('select qty_hundredths from stock_moves where product_id = $1 order by id', [
      product.id,
    ]);
    expect(moves).toEqual([{ qty_hundredths: 1000 }, { qty_hundredths: -250 }]);
  });

  test('a repeat with the same Idempotency-Key does not undo a later edit', async () => {
    const shop = await createTestShop(server);
    const input = { id: randomUUID(), name: 'Cemento', price: '450', tax: '18' };
    const key = { 'idempotency-key': randomUUID() };
    const first = await shop.admin.call(commands.saveProduct, input, key);
    await shop.admin.call(commands.saveProduct, { ...input, price: '460' });
    expect(await shop.admin.call(commands.saveProduct, input, key)).toEqual(first);
    expect((await shop.everything()).products).toMatchObject([{ price: '460.00' }]);
  });

  test('removing a category keeps its products and frees its name', async () => {
    const shop = await createTestShop(server);
    const category = await shop.admin.call(commands.saveCategory, { id: randomUUID(), name: 'Plomería' });
    await shop.addProduct({ categoryId: category.id });
    const twin = { id: randomUUID(), name: 'PLOMERIA' };
    expect(await shop.admin.refusal(commands.saveCategory, twin)).toMatchObject({
      errors: [{ field: 'name', code: 'duplicate' }],
    });
    await shop.admin.call(commands.saveCategory, { ...category, active: false });
    await shop.admin.call(commands.saveCategory, twin);
    expect((await shop.everything()).products).toMatchObject([{ categoryId: null, active: true }]);
  });
});

describe('customers', () => {
  const named = (fields) => ({ id: randomUUID(), name: 'Muñoz & Hijos', ...fields });

  test('need a valid tax id, once in the business', async () => {
    const { seller } = await createTestShop(server);
    const refusal = async (taxId) => (await seller.refusal(commands.saveCustomer, named({ taxId }))).errors;
    expect(await refusal('101000001')).toEqual([{ field: 'taxId', code: 'tax_id_check_digit' }]);
    expect(
      await seller.call(commands.saveCustomer, named({ taxId: '1-01-00000-7', phone: '(829) 555-0123' })),
    ).toMatchObject({
      taxId: '101000007',
      phone: '829-555-0123',
      creditLimit: null,
    });
    expect(await refusal('101000007')).toEqual([{ field: 'taxId', code: 'duplicate' }]);
    for (const search of ['munoz', '1-01-00000-7', '8295550123']) {
      expect((await seller.call(queries.listCustomers, { search })).items).toHaveLength(1);
    }
  });

  test('only the administrator confirms a failed check digit, on record; a seller may then edit the customer', async () => {
    const { seller, admin } = await createTestShop(server);
    const input = named({ taxId: '101000001', taxIdConfirmed: true });
    expect(await seller.refusal(commands.saveCustomer, input)).toMatchObject({ permission: 'taxIds.confirm' });
    await admin.call(commands.saveCustomer, input);
    await seller.call(commands.saveCustomer, { ...input, name: 'Otro nombre' });
    expect(await server.sql('select tax_id_confirmed_by from parties where id = $1', [input.id])).toEqual([
      { tax_id_confirmed_by: admin.userId },
    ]);
    expect(await seller.refusal(commands.saveCustomer, { ...input, taxId: '101000002' })).toMatchObject({
      status: 403,
    });
  });

  test("a cashier's customer has no credit, and cannot replace another", async () => {
    const shop = await createTestShop(server);
    expect(await shop.cashier.call(commands.addCustomer, named({}))).toMatchObject({ creditLimit: '0.00' });
    const existing = await shop.addCustomer();
    expect(await shop.cashier.refusal(commands.addCustomer, named({ id: existing.id }))).toMatchObject({
      code: 'id_reused',
    });
  });

  test('agreed prices are replaced as a whole', async () => {
    const shop = await createTestShop(server);
    const [a, b] = [await shop.addProduct(), await shop.addProduct()];
    const { id } = await shop.addCustomer({ agreedPrices: [{ productId: a.id, price: '420' }] });
    const { agreedPrices } = await shop.addCustomer({ id, agreedPrices: [{ productId: b.id, price: '400' }] });
    expect(agreedPrices).toEqual([{ productId: b.id, price: '400.00' }]);
    const unknown = named({ agreedPrices: [{ productId: randomUUID(), price: '1' }] });
    expect(await shop.admin.refusal(commands.saveCustomer, unknown)).toMatchObject({
      errors: [{ field: 'agreedPrices' }],
    });
  });
});
