import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { commands, dayOf, MAX_IMPORT_BYTES, queries } from '@pos/core';
import { readSheet } from 'read-excel-file/node';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const sample = (name) => readFileSync(new URL(`../../../../../packages/sheets/samples/${name}`, import.meta.url));
const manyProducts = (count) =>
  Buffer.from(['Nombre,Precio,ITBIS', ...Array.from({ length: count }, (_, n) => `Tornillo ${n},5,18`)].join('\n'));
const rowsWithoutIds = async (file) => (await readSheet(file)).map((row) => row.slice(0, -1));

describe('products', () => {
  test('are previewed, created with their stock once, and then updated', async () => {
    const shop = await createTestShop(server);
    const send = (file, options = {}) => shop.admin.call(queries.importProducts, { file, ...options });
    expect(await send(sample('productos.xlsx'), { preview: true })).toMatchObject({ saved: false, created: 5 });
    expect((await shop.everything()).products).toEqual([]);

    expect(await send(sample('productos.xlsx'))).toMatchObject({ saved: true, created: 5 });
    expect(await send(sample('productos.csv'))).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
    expect(await send(Buffer.from('SKU;Precio;Stock\nPIN-05;3.300,00;10'))).toMatchObject({ updated: 1 });

    const { products, categories } = await shop.everything();
    const paint = products.find(({ sku }) => sku === 'PIN-05');
    expect(paint).toMatchObject({ barcode: '012345678905', price: '3300.00', cost: '2610.00', tracksStock: true });
    expect(categories.find(({ id }) => id === paint.categoryId).name).toBe('Pinturas');
    expect([products.length, categories.length, await shop.stockOf(paint)]).toEqual([5, 4, '10']);
  });

  test('with a problem are not saved, unless its row is skipped', async () => {
    const shop = await createTestShop(server);
    const file = Buffer.from('Nombre,Precio,ITBIS\nPala,10,18\nPico,caro,18');
    const refusal = await shop.admin.refusal(queries.importProducts, { file });
    expect(refusal).toMatchObject({ code: 'import_problems', report: { problems: [{ row: 3, column: 'B' }] } });
    expect(refusal.detail).toContain('Row 3, column B (Precio): "caro"');
    expect((await shop.everything()).products).toEqual([]);
    expect(await shop.admin.call(queries.importProducts, { file, skip: true })).toMatchObject({
      created: 1,
      skipped: 1,
    });
  });

  test('sent twice at once are created once, while a sale goes through', async () => {
    const shop = await createTestShop(server);
    const send = () => shop.admin.send(queries.importProducts, { file: manyProducts(1200) });
    const [first, second, sale] = await Promise.all([
      send(),
      send(),
      shop.admin.call(commands.issueInvoice, freeTextSale()),
    ]);
    expect([first.status, second.status].sort()).toEqual([200, expect.toBeOneOf([200, 409])]);
    expect(sale.total).toBe('1062.00');
    expect((await shop.everything()).products).toHaveLength(1200);
  });

  test('are saved in slices, with their progress on record', async () => {
    const shop = await createTestShop(server);
    await shop.admin.call(queries.importProducts, { file: manyProducts(250) });
    expect(await server.sql('select distinct version from products where business_id = $1', [shop.id])).toHaveLength(3);
    expect(await shop.admin.call(queries.getImportProgress, { kind: 'products' })).toEqual({ done: 250, total: 250 });
    expect(await readSheet(await shop.admin.call(queries.exportProducts))).toHaveLength(251);
  });

  test('export without costs to those who never see them', async () => {
    const shop = await createTestShop(server);
    await shop.addProduct({ cost: '377' });
    expect((await readSheet(await shop.accountant.call(queries.exportProducts))).flat()).toContain(377);
    expect((await readSheet(await shop.seller.call(queries.exportProducts))).flat()).not.toContain(377);
  });
});

test('an opening balance is set, not added, and what was sold since stays owed', async () => {
  const shop = await createTestShop(server);
  await shop.admin.call(queries.importCustomers, { file: sample('clientes.csv') });
  const find = async (search) => (await shop.admin.call(queries.listCustomers, { search })).items[0];
  const { id } = await find('001-9999999-6');
  const onCredit = { customerId: id, payments: [{ method: 'credit', amount: '1062.00' }] };
  await shop.admin.call(commands.issueInvoice, freeTextSale(onCredit));
  // Taken for the opening balance, a current one would count the invoice twice.
  const receivables = await shop.admin.call(queries.exportBalances, { partyKind: 'customer' });
  expect(await shop.admin.call(queries.importCustomers, { file: receivables })).toMatchObject({ updated: 0 });
  const unclear = await shop.admin.refusal(queries.importCustomers, {
    file: Buffer.from('Cédula,Saldo\n199999996,1000'),
  });
  expect(unclear.report.problems).toMatchObject([{ row: 2, column: 'B', code: 'balance_ambiguous' }]);
  await shop.admin.call(queries.importCustomers, { file: Buffer.from('Cédula,Saldo inicial\n199999996,1000') });
  expect(await find('Peña')).toMatchObject({ id, balance: '2062.00', creditLimit: '20000.00', phone: '829-555-0123' });
  expect(await find('Altagracia')).toMatchObject({ balance: '-300.50' });
});

test.each([
  ['Products', 'productos.csv', 'es'],
  ['Products', 'productos.csv', 'en'],
  ['Customers', 'clientes.csv', 'es'],
  ['Suppliers', 'suplidores.csv', 'en'],
])('an export of %s (%s, %s) imports again, here and in another business', async (list, name, language) => {
  const [shop, other] = [await createTestShop(server), await createTestShop(server)];
  const [importing, exporting] = [queries[`import${list}`], queries[`export${list}`]];
  await shop.admin.call(importing, { file: sample(name) });
  await shop.addProduct({ name: '=SUM(A1)', sku: '007', kind: 'service', unit: 'cubicMetre', active: false });
  const file = await shop.admin.call(exporting, { language });
  expect(await shop.admin.call(importing, { file })).toMatchObject({ created: 0, updated: 0 });
  await other.admin.call(importing, { file });
  expect(await rowsWithoutIds(await other.admin.call(exporting, { language }))).toEqual(await rowsWithoutIds(file));
});

describe('the route', async () => {
  const shop = await createTestShop(server);
  const url = `${server.url}/api/businesses/${shop.id}/imports/products`;
  const authorization = `Bearer ${shop.admin.token}`;

  test.each(['text/csv', 'application/x-www-form-urlencoded'])('takes a file labelled %s', async (type) => {
    const headers = { authorization, 'content-type': type };
    expect((await fetch(url, { method: 'POST', headers, body: manyProducts(1) })).status).toBe(200);
  });

  test('refuses a file over the limit before it has arrived', async () => {
    const headers = { authorization, 'content-type': 'text/csv', 'content-length': MAX_IMPORT_BYTES + 1 };
    const upload = request(url, { method: 'POST', headers });
    const status = new Promise((resolve) => upload.on('response', ({ statusCode }) => resolve(statusCode)));
    upload.flushHeaders();
    expect(await status).toBe(413);
    upload.destroy();
  });

  test('says why it cannot read a file', async () => {
    const refusal = await shop.admin.refusal(queries.importProducts, { file: manyProducts(200_001) });
    expect(refusal).toMatchObject({ code: 'file_unreadable', fault: 'too_many_rows' });
  });
});

describe('the other lists', async () => {
  const shop = await createTestShop(server);
  const product = await shop.addProduct({ sku: '007', stock: 200 });
  const customer = await shop.addCustomer({ taxId: '101000007' });
  const supplier = await shop.admin.call(commands.saveSupplier, {
    id: randomUUID(),
    name: '=Aceros',
    taxId: '130000018',
  });
  const day = dayOf(server.now());
  await shop.openShift();
  await shop.admin.call(
    commands.issueInvoice,
    freeTextSale({ customerId: customer.id, payments: [{ method: 'credit', amount: '1062.00' }] }),
  );
  await shop.admin.call(commands.recordPayment, {
    id: randomUUID(),
    partyId: customer.id,
    method: 'transfer',
    amount: '62',
  });
  await shop.admin.call(commands.recordPurchase, {
    id: randomUUID(),
    supplierId: supplier.id,
    day,
    ncf: 'B0100000001',
    expenseCode: '02',
    services: '100',
    tax: '18',
  });
  await shop.admin.call(commands.adjustStock, {
    id: randomUUID(),
    warehouseId: shop.register.warehouseId,
    direction: 'out',
    reason: 'damaged',
    lines: [{ productId: product.id, qty: '2.5' }],
  });

  test.each([
    ['Documents', {}, { Tipo: 'Factura', Fecha: new Date(day), 'RNC o cédula': '1-01-00000-7', Pendiente: 1000 }],
    ['Purchases', {}, { Suplidor: '=Aceros', 'Tipo de gasto': '02', Total: 118 }],
    ['Balances', { partyKind: 'supplier', language: 'en' }, { Supplier: '=Aceros', Balance: 118 }],
    ['AccountMoves', { id: customer.id }, { Tipo: 'Pago', Monto: -62, Saldo: 1000 }],
    ['Payments', {}, { Número: 'RI-000001', Monto: 62 }],
    ['Stock', {}, { Código: '007', 'Existencia Almacén principal': 197.5 }],
    ['StockMoves', { id: product.id }, { Motivo: 'Dañado', Movido: -2.5, Quedan: 197.5 }],
    ['StockEntries', {}, { Tipo: 'Ajuste', Almacén: 'Almacén principal', Líneas: 1 }],
    ['Shifts', {}, { Cajero: 'Caja uno', Fondo: 1000 }],
    ['Sales', { from: day, to: day }, { ITBIS: 162, Total: 1062 }],
  ])('export: %s', async (list, filters, expected) => {
    const [headings, first] = await readSheet(await shop.admin.call(queries[`export${list}`], filters));
    expect(Object.fromEntries(headings.map((heading, index) => [heading, first[index]]))).toMatchObject(expected);
  });

  test('hold only what the person may read', async () => {
    expect(await readSheet(await shop.seller.call(queries.exportDocuments))).toHaveLength(1);
  });

  test('hold every page, and that of stock imports again', async () => {
    const rows = Array.from({ length: 120 }, (_, index) => `Clavo ${index},5,18,3`);
    await shop.admin.call(queries.importProducts, {
      file: Buffer.from(['Nombre,Precio,ITBIS,Stock', ...rows].join('\n')),
    });
    const file = await shop.admin.call(queries.exportStock);
    expect(await shop.admin.call(queries.importProducts, { file })).toMatchObject({ updated: 0, unchanged: 121 });
  });
});
