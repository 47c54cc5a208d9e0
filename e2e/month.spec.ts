import { button, dialog, expect, field, main, row, test } from './testing/fixtures';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

const PRODUCTS = `Código;Nombre;Precio;Costo;ITBIS;Existencia
CEM;Cemento gris;450,00;300,00;18%;200
ABO;Abono;38,00;25,00;Exento;500
`;
const CUSTOMERS = `Nombre,RNC,Saldo inicial
Constructora del Este SRL,1-01-00000-7,"RD$5,000.00"
`;

test('a hardware shop moves in from spreadsheets and lives a month @computer', async ({ page, shop, signIn, shot }) => {
  await shop.authorize(['E31', 'E32', 'E34'].map((ecfType) => ({ ecfType })));
  const go = (name) => button(page.getByRole('navigation'), name).click();
  const press = async (...names) => {
    for (const name of names) await button(page, name).click();
  };
  const confirm = (title) => button(dialog(page, title), 'Confirmar').click();
  await signIn(shop.admin);
  await expect(main(page)).toContainText('Cobros y pagos');
  await shot('month-home');

  for (const [list, content, action] of [
    ['Productos', PRODUCTS, 'Importar 2 filas'],
    ['Clientes', CUSTOMERS, 'Importar 1 fila'],
  ]) {
    await go(list);
    await button(page, /^Importar/)
      .first()
      .click();
    const choosing = page.waitForEvent('filechooser');
    await press('Elegir archivo');
    await (await choosing).setFiles({ name: 'lista.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
    await press(action);
    await expect(main(page)).toContainText('Importación terminada');
  }

  await go('Documentos');
  await press('Nuevo documento', /^Cotización/);
  await page.getByRole('combobox', { name: 'Cliente' }).click();
  await button(dialog(page, 'Cliente'), /Constructora/).click();
  await page.getByRole('combobox', { name: 'Comprobante' }).click();
  await page.getByRole('radio', { name: 'Crédito fiscal' }).click();
  await main(page).getByRole('searchbox').fill('cemento');
  await main(page).getByRole('searchbox').press('Enter');
  await field(page, 'Cantidad, línea 1').fill('100');
  await press('Confirmar cotización', 'Hacer pedido', 'Confirmar pedido');
  for (const [qty, number] of [
    ['40', 'CON-000001'],
    ['60', 'CON-000002'],
  ]) {
    await press('Hacer conduce');
    await field(page, 'Cantidad, línea 1').fill(qty);
    await press('Confirmar conduce');
    await confirm('Confirmar conduce');
    await expect(heading(page, number)).toBeVisible();
    await press(/Pedido PED-000001/);
    await expect(heading(page, 'PED-000001')).toBeVisible();
  }
  await press('Facturar');
  await expect(heading(page, 'Nueva factura')).toBeVisible();
  await press('Facturar');
  await page.getByRole('dialog').getByRole('radio', { name: 'Crédito', exact: true }).click();
  await press('Emitir factura');
  // 100 × 450 × 1.18
  await expect(row(page, 'Pendiente de cobro')).toContainText('RD$53,100.00');
  await expect(main(page).getByRole('status')).toContainText('Aceptado');

  await press('Hacer nota de crédito');
  await field(page, 'Devolver Cemento gris').last().fill('10');
  await press('Emitir nota de crédito');
  await confirm('Emitir nota de crédito');
  await expect(heading(page, 'NC-000001')).toBeVisible();
  await expect(main(page).getByRole('status')).toContainText('Aceptado');

  await go('Cobros y pagos');
  // 5,000 + 53,100 - 5,310
  await expect(button(page, /Constructora del Este/)).toContainText('RD$52,790.00');
  await press(/Constructora del Este/);
  for (const amount of ['20,000', '12,790']) {
    await press('Registrar cobro');
    await field(page, 'Monto recibido').fill(amount);
    await press('Confirmar cobro', 'Ver la cuenta');
  }
  await expect(button(page, /E310000000001/)).toContainText('RD$20,000.00');

  await go('Compras');
  await press('Registrar compra');
  await page.getByRole('combobox', { name: 'Suplidor' }).click();
  await press('Nuevo suplidor');
  await field(dialog(page, 'Nuevo suplidor'), 'Nombre').fill('Cementos del Caribe SRL');
  await field(page, 'RNC o cédula').fill('199999012');
  await button(dialog(page, 'Nuevo suplidor'), 'Guardar').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await field(page, 'NCF').fill('E310000000101');
  await press('Agregar producto');
  await button(dialog(page, 'Agregar producto'), /Cemento/).click();
  await field(page, 'Cantidad de Cemento gris').fill('90');
  await field(page, 'Costo de Cemento gris').fill('320');
  await press('Guardar');
  await expect(heading(page, 'Compra E310000000101')).toBeVisible();

  await page.goto('/settings/warehouses');
  await press('Nuevo almacén');
  await field(page, 'Nombre').fill('Sucursal');
  await press('Guardar');
  await expect(button(main(page), /Sucursal/)).toBeVisible();
  await go('Inventario');
  await press('Transferir');
  await page.getByRole('searchbox', { name: 'Buscar o escanear' }).fill('cemento');
  await press(/^Cemento gris/);
  await field(page, 'Cantidad de Cemento gris').fill('50');
  await press('Transferir');
  await expect(heading(page, 'Transferencia TR-000001')).toBeVisible();

  const { products, stock, warehouses, customers } = await shop.everything();
  const levels = stock.map(({ productId, warehouseId, qty }) => [
    products.find(({ id }) => id === productId).sku,
    warehouses.find(({ id }) => id === warehouseId).name,
    qty,
  ]);
  expect(levels.sort()).toEqual([
    ['ABO', 'Almacén principal', '500'],
    // 200 - 40 - 60 + 10 + 90 - 50
    ['CEM', 'Almacén principal', '150'],
    ['CEM', 'Sucursal', '50'],
  ]);
  // (110 × 300 + 90 × 320) ÷ 200
  expect(products.find(({ sku }) => sku === 'CEM').cost).toBe('309.00');
  expect(customers).toMatchObject([{ balance: '20000.00' }]);
  await go('Suplidores');
  // 90 × 320 × 1.18
  await expect(main(page)).toContainText('RD$33,984.00');
});
