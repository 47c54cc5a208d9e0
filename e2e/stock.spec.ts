import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { button, dialog, expect, field, main, row, test } from './testing/fixtures';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const finder = (page) => page.getByRole('searchbox', { name: 'Buscar o escanear' });
const item = (page, text) => main(page).getByRole('listitem').filter({ hasText: text });

async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await dialog(page, label).getByRole('radio', { name: option }).click();
}

test('a second branch gets a register and stock, and a product tells its history', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.admin.call(commands.saveBusiness, { ...shop.profile, allowNegativeStock: false });
  const cement = await shop.addProduct({
    stock: 100,
    minStock: '60',
    barcode: '7460000000011',
    sku: 'CEM-425',
    unit: 'bag',
  });
  await shop.addProduct({ name: 'Varilla corrugada 3/8" x 20 pies, grado 60', stock: 40, minStock: '5' });
  await signIn(shop.admin, '/settings/warehouses');
  await button(page, 'Nuevo almacén').click();
  await field(page, 'Nombre').fill('Sucursal Los Mina');
  await shot('warehouse-sheet');
  await button(page, 'Guardar').click();
  await button(page, 'Nueva caja').click();
  await field(page, 'Nombre').fill('Caja 2');
  await choose(page, 'Vende de', 'Sucursal Los Mina');
  await button(page, 'Guardar').click();
  await expect(button(main(page), /Sucursal Los Mina.*Caja 2/)).toBeVisible();
  await expect(dialog(page, 'Nueva caja')).toBeHidden();
  await shot('warehouses');

  await page.goto('/stock?show=low');
  await expect(main(page)).toContainText('No hay nada por reponer');
  await button(page, 'Transferir').click();
  await finder(page).fill('varilla');
  await button(main(page), /Varilla/).click();
  await field(page, /^Cantidad de Varilla/).fill('41');
  await till.scan(cement.barcode);
  await field(page, 'Cantidad de Cemento 42.5kg').fill('30');
  await button(page, 'Transferir').click();
  await expect(page.getByRole('alert')).toContainText('40');
  await shot('transfer');
  await field(page, /^Cantidad de Varilla/).fill('12.5');
  await button(page, 'Transferir').click();
  await expect(heading(page, 'Transferencia TR-000001')).toBeVisible();
  await expect(item(page, 'Varilla')).toContainText('12.5');
  await shot('transfer-saved');

  await page.goto(`/products/${cement.id}`);
  await expect(row(page, 'Sucursal Los Mina')).toContainText('30');
  await shot('product-stock');
  await button(page, 'Ajustar').click();
  await field(page, 'Cantidad de Cemento 42.5kg').fill('45');
  await choose(page, 'Motivo', 'Dañado');
  await shot('adjustment');
  await button(page, 'Guardar ajuste').click();
  await expect(heading(page, 'Ajuste AJ-000001')).toBeVisible();
  const sale = {
    id: randomUUID(),
    lines: [{ productId: cement.id, qty: '2' }],
    payments: [{ method: 'card', amount: '1062' }],
  };
  await shop.seller.call(commands.issueInvoice, sale);

  await page.goto('/stock/entries');
  await expect(main(page).getByRole('listitem')).toHaveText([/AJ-000001/, /TR-000001/]);
  await shot('stock-entries');
  await page.goto('/stock?show=low');
  await expect(main(page).getByRole('listitem')).toHaveText([/Cemento.*53/]);
  await shot('low-stock');
  await item(page, 'Cemento').click();
  await expect(main(page).getByRole('listitem')).toHaveText([
    /Venta.*-2.*23/s,
    /Dañado.*-45.*25/s,
    /\+30/,
    /-30.*70/s,
    /\+100/,
  ]);
  await shot('stock-moves');
  await item(page, 'Venta').click();
  await expect(page).toHaveURL(`/documents/${sale.id}`);
});

test('a count outlives a reload, and keeps a sale made meanwhile', async ({ page, shop, signIn, till, shot }) => {
  const cement = await shop.addProduct({ stock: 4, cost: '380', barcode: '7460000000011' });
  const sand = await shop.addProduct({ name: 'Arena lavada', stock: 9, cost: '1000', unit: 'cubicMetre' });
  await signIn(shop.admin, '/stock/count');
  await expect(main(page)).toContainText('Escanee el primer producto');
  await shot('count-empty');
  for (const code of [cement.barcode, cement.barcode, '7469999999999']) await till.scan(code);
  await expect(main(page)).toContainText('Ningún producto tiene el código 7469999999999');
  await page.reload();
  await finder(page).fill(cement.barcode);
  await finder(page).press('Enter');
  await page.getByRole('tab', { name: 'Sin contar' }).click();
  await item(page, 'Arena').click();
  await field(page, 'Cantidad contada').fill('95');
  await button(page, 'Guardar').click();
  await page.getByRole('tab', { name: 'Contados (2)' }).click();
  await expect(main(page).getByRole('listitem')).toHaveText([/Arena.*95$/, /Cemento.*3$/]);
  await shot('count');

  const lines = [{ productId: cement.id, qty: '2' }];
  await shop.seller.call(commands.issueInvoice, {
    id: randomUUID(),
    lines,
    payments: [{ method: 'card', amount: '1062' }],
  });
  await button(page, 'Revisar').click();
  await item(page, 'Arena').click();
  await field(page, 'Cantidad contada').fill('9,5');
  await shot('count-line');
  await button(page, 'Guardar').click();
  await expect(row(page, 'Sobrante, al costo')).toContainText('RD$500.00');
  await expect(row(page, 'Faltante, al costo')).toContainText('RD$380.00');
  await shot('count-review');
  await button(page, 'Aplicar conteo').click();
  await expect(heading(page, 'Conteo CF-000001')).toBeVisible();
  await shot('count-saved');
  expect([await shop.stockOf(cement), await shop.stockOf(sand)]).toEqual(['1', '9.5']);
  await button(page, 'Volver').click();
  await expect(main(page)).toContainText('Escanee el primer producto');
});

test('a category is repriced as previewed, and an open form undoes neither that nor a new cost', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  const { id: categoryId } = await shop.admin.call(commands.saveCategory, { id: randomUUID(), name: 'Pinturas' });
  const paint = { name: 'Pintura acrílica blanca, galón', price: '1234', cost: '800', categoryId };
  const { id } = await shop.addProduct(paint);
  await shop.addProduct({ name: 'Brocha 2"', price: '95', categoryId });
  await signIn(shop.admin, '/products');
  await button(page, 'Cambiar precios').click();
  await choose(page, 'Categoría', 'Pinturas');
  await field(page, 'Porcentaje').fill('10');
  await page.getByRole('radio', { name: 'RD$5' }).click();
  await expect(item(page, 'Pintura')).toContainText('RD$1,355.00');
  await shot('reprice');
  await button(page, 'Aplicar').click();
  await button(dialog(page, 'Pinturas: +10 %'), 'Cambiar precios').click();
  await expect(main(page)).toContainText('Últimos cambios');
  const products = async () => (await shop.admin.call(queries.listProducts)).items;
  expect(await products()).toMatchObject([{ price: '105.00' }, { price: '1355.00' }]);

  await page.goto(`/products/${id}`);
  await field(page, 'SKU').fill('PIN-1');
  await shop.addProduct({ ...paint, id, name: 'Pintura blanca', price: '1400', cost: '850' });
  await expect(heading(page, 'Pintura blanca')).toBeVisible();
  await button(page, 'Guardar').click();
  await expect
    .poll(async () => (await products())[1])
    .toMatchObject({ sku: 'PIN-1', price: '1400.00', cost: '850.00' });
});
