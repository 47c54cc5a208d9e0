import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { button, createTestShop, dialog, expect, field, main, PIN, row, test } from './testing/fixtures';
import { documentsOf } from './testing/records';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const confirm = (page, title) => button(dialog(page, title), 'Confirmar').click();

async function addProduct(page, isPhone, name) {
  if (isPhone) await button(page, 'Producto').click();
  const search = isPhone ? dialog(page, 'Producto').getByRole('searchbox') : main(page).getByRole('searchbox');
  await search.fill(name);
  await search.press('Enter');
}

/** On a phone, everything but the quantity is typed in the line's sheet. */
async function fillLine(page, isPhone, number, values) {
  const sheet = page.getByRole('dialog');
  if (isPhone && !(await sheet.isVisible())) await button(page, new RegExp(`^Línea ${number}:`)).click();
  for (const [name, value] of Object.entries(values))
    await (isPhone ? field(sheet, name) : field(page, `${name}, línea ${number}`)).fill(value);
  if (isPhone) await button(sheet, 'Listo').click();
}

/** The server does the work, and the browser hears nothing of it. */
const loseReply = (page, url) => page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a quote is ordered, delivered in two parts and billed once, though the reply is lost', async ({
  page,
  shop,
  signIn,
  isPhone,
  shot,
}) => {
  await shop.authorize();
  const cement = await shop.addProduct({ stock: 100 });
  await shop.addCustomer({
    taxId: '101000007',
    creditLimit: '10000',
    agreedPrices: [{ productId: cement.id, price: '420' }],
  });
  await signIn(shop.seller, '/documents');
  await button(page, 'Nuevo documento').click();
  await shot('documents-new');
  await button(dialog(page, 'Nuevo documento'), /Cotización/).click();
  await addProduct(page, isPhone, 'cemento');
  if (!isPhone) await expect(field(page, 'Cantidad, línea 1')).toBeFocused();
  await fillLine(page, isPhone, 1, { Cantidad: '30', Descuento: '100' });
  await expect(main(page)).toContainText('RD$13,400.00');
  await page.getByRole('combobox', { name: 'Cliente' }).click();
  await button(dialog(page, 'Cliente'), /Constructora/).click();
  await page.getByRole('combobox', { name: 'Comprobante' }).click();
  await page.getByRole('radio', { name: 'Crédito fiscal' }).click();
  await button(page, 'Línea libre').click();
  await shot('editor-line');
  await fillLine(page, isPhone, 2, { Descripción: 'Flete', Precio: '1,000', Descuento: '10%' });
  // (30 × 420 - 100 + 900) × 1.18
  await expect(main(page)).toContainText('RD$15,812.00');
  await shot('editor');
  await button(page, 'Confirmar cotización').click();
  await expect(heading(page, 'COT-000001')).toBeVisible();
  await shot('detail-quote');

  await button(page, 'Hacer pedido').click();
  await button(page, 'Confirmar pedido').click();
  await button(page, 'Hacer conduce').click();
  await field(page, 'Cantidad, línea 1').fill('31');
  await expect(page.getByRole('alert')).toContainText('solo quedan 30');
  await field(page, 'Cantidad, línea 1').fill('10');
  await field(page, 'Cantidad, línea 2').fill('0');
  await expect(main(page)).toContainText('RD$4,166.67');
  await shot('editor-part');
  await button(page, 'Confirmar conduce').click();
  await confirm(page, 'Confirmar conduce');
  await expect(heading(page, 'CON-000001')).toBeVisible();
  expect(await shop.stockOf(cement)).toBe('90');

  await page.goto('/documents');
  await page.getByRole('tab', { name: 'Por entregar' }).click();
  await expect(main(page).getByRole('listitem')).toHaveCount(1);
  await button(main(page), /PED-000001/).click();
  await expect(page.getByRole('row', { name: /Cemento/ }).getByRole('cell')).toHaveText([/Cemento/, '30', '20', '30']);
  await expect(button(page, /Conduce CON-000001/)).toBeVisible();
  await shot('detail-order');
  await button(page, 'Hacer conduce').click();
  await expect(main(page)).toContainText(/quedan RD\$10,000\.00 de crédito.*conduces abiertos por RD\$4,916\.67/);
  await button(page, 'Confirmar conduce').click();
  await confirm(page, 'Confirmar conduce');
  await expect(heading(page, 'CON-000002')).toBeVisible();

  await button(page, 'Facturar').click();
  await button(page, 'Marcar todos').click();
  await shot('bill-together');
  await button(page, 'Facturar 2 conduces').click();
  await expect(heading(page, 'Nueva factura')).toBeVisible();
  await button(page, 'Facturar').click();
  await page.getByRole('switch', { name: /Dividir/ }).click();
  await field(page, 'Transferencia').fill('5,812');
  await expect(button(page, 'Emitir factura')).toBeDisabled();
  await field(page, 'Crédito').fill('10000');
  await shot('editor-payment');
  await loseReply(page, '**/invoices/*');
  await button(page, 'Emitir factura').click();
  await expect(page.getByRole('dialog')).toContainText('no se duplicará');
  await button(page, 'Emitir factura').click();
  await expect(heading(page, 'F-000001')).toBeVisible();
  await expect(row(page, 'Pendiente de cobro')).toContainText('RD$10,000.00');
  await shot('detail-invoice');
  expect(await documentsOf(shop, { type: 'invoice' })).toMatchObject([{ total: '15812.00', encf: 'E310000000001' }]);
  expect(await shop.stockOf(cement)).toBe('70');

  await button(page, 'Documentos del cliente').click();
  await expect(main(page).getByRole('listitem')).toHaveCount(5);
  await shot('documents-list');
  await button(page, 'Filtros').click();
  await shot('documents-filters');
  await field(page, 'Hasta').fill('01/01/2020');
  await button(page, 'Aplicar').click();
  await expect(main(page)).toContainText('Ningún documento cumple estos filtros');
});

test('a power cut loses nothing that was typed, and cannot double an invoice @computer', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  await shop.addProduct();
  await signIn(shop.seller, '/documents/new?type=invoice');
  page.on('dialog', (warning) => warning.accept());
  async function issueByTransfer() {
    await button(page, 'Facturar').click();
    await page.getByRole('radio', { name: 'Transferencia' }).click();
    await button(page, 'Emitir factura').click();
    await expect(page.getByRole('dialog')).toContainText('no se duplicará');
  }
  await addProduct(page, false, 'cemento');
  await fillLine(page, false, 1, { Cantidad: '3' });
  const sent = [];
  page.on('request', (request) => request.url().includes('/invoices/') && sent.push(request.url()));
  await page.route('**/invoices/*', (route) => route.abort(), { times: 1 });
  await issueByTransfer();

  await page.reload();
  await expect(main(page)).toContainText('RD$1,593.00');
  await shot('editor-unfinished');
  await button(page, 'Continuar').click();
  await expect(field(page, 'Cantidad, línea 1')).toHaveValue('3');
  await loseReply(page, '**/invoices/*');
  await issueByTransfer();
  expect(sent).toEqual([sent[0], sent[0]]);

  await page.reload();
  await expect(heading(page, 'F-000001')).toBeVisible();
  expect(await documentsOf(shop)).toMatchObject([{ total: '1593.00' }]);
  await page.goto('/documents/new?type=invoice');
  await expect(heading(page, 'Nueva factura')).toBeVisible();
});

test('two people edit one draft, and neither overwrites the other unawares', async ({
  page,
  server,
  signIn,
  isPhone,
  shot,
}) => {
  const shop = await createTestShop(server, { sellerDiscountCap: '5' });
  await shop.setPin(shop.admin);
  const cement = await shop.addProduct();
  const draft = { id: randomUUID(), type: 'quote', draft: true, lines: [{ productId: cement.id, qty: '1' }] };
  await shop.seller.call(commands.saveDocument, draft);
  const stored = () => shop.admin.call(queries.getDocument, { id: draft.id });
  await signIn(shop.seller, `/documents/${draft.id}`);
  await button(page, 'Editar').click();
  await field(page, 'Cantidad, línea 1').fill('2');
  await shop.admin.call(commands.saveDocument, { ...draft, revision: 1, lines: [{ productId: cement.id, qty: '5' }] });

  await button(page, 'Guardar borrador').click();
  await expect(dialog(page, 'Este documento cambió')).toContainText('5 × Cemento');
  await shot('editor-conflict');
  await button(page, 'Abrir la versión guardada').click();
  await expect(heading(page, 'Borrador')).toBeVisible();
  await expect(main(page)).toContainText('RD$2,655.00');
  await button(page, 'Volver').click();
  await expect(field(page, 'Cantidad, línea 1')).toHaveValue('2');
  expect(await stored()).toMatchObject({ total: '2655.00' });

  await fillLine(page, isPhone, 1, { Descuento: '10%' });
  await button(page, 'Autorizar descuento').click();
  await page.getByLabel('PIN del administrador').fill(PIN);
  await confirm(page, 'Autorizar descuento');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Confirmar cotización').click();
  await button(page, 'Reemplazarla con la mía').click();
  await expect(heading(page, 'COT-000001')).toBeVisible();
  expect(await stored()).toMatchObject({ total: '955.80', revision: 3 });

  await button(page, 'Eliminar').click();
  await button(page.getByRole('dialog'), 'Eliminar').click();
  await expect(main(page)).toContainText('Aún no hay documentos');
});

test('a cashier who may refunds a sale from the drawer, once', async ({ page, server, signIn, till, shot }) => {
  const shop = await createTestShop(server, { cashierReturns: true });
  await shop.addProduct();
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.sell('Cemento');
  await till.next();
  await till.choose('Devolución');
  await field(page, 'Número de factura o e-NCF').fill('7');
  await button(page, 'Buscar factura').click();
  await expect(page.getByRole('alert')).toContainText('No hay una factura con ese número');
  await shot('returns');
  await field(page, 'Número de factura o e-NCF').fill('f-000001');
  await button(page, 'Buscar factura').click();
  await button(page, 'Devolver todo').click();
  await expect(page.getByRole('combobox').last()).toContainText('Caja uno');
  await shot('return-cash');
  await loseReply(page, '**/credit-notes/*');
  await button(page, 'Emitir nota de crédito').click();
  await confirm(page, 'Emitir nota de crédito');
  await expect(row(page, 'Reembolsado: Efectivo')).toContainText('RD$531.00');
  await button(page, 'Volver a la caja').click();
  await expect(till.tile('Cemento')).toBeVisible();
  expect(await documentsOf(shop, { type: 'credit_note' })).toHaveLength(1);
});

test('an invoice is typed and scanned with no mouse, and its cash goes into an open shift @computer', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.addProduct({ name: 'Cemento blanco', price: '600' });
  await shop.addProduct({ name: 'Varilla', price: '5.75', barcode: '7460000000017' });
  const shift = await shop.openShift();
  await signIn(shop.seller, '/documents/new?type=invoice');
  await button(page, 'Comprador ocasional').click();
  await field(page, 'Nombre del comprador').fill('Taller Peña');
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await press('F3');
  await page.keyboard.insertText('cemento');
  await shot('editor-search');
  await press('ArrowDown', 'Enter', '2', 'Enter');
  await expect(main(page).getByRole('searchbox')).toBeFocused();
  await till.scan('7460000000017');
  await till.scan('7460000000017');
  await expect(field(page, 'Cantidad, línea 2')).toHaveValue('2');
  await field(page, 'Cantidad, línea 1').focus();
  await press('ArrowDown', '1', 'F2');
  // 2 × 600 × 1.18, and 5.75 with its 1.04
  await field(page, 'Recibido').fill('1500');
  await expect(row(page.getByRole('dialog'), 'Devuelta')).toContainText('RD$77.21');
  await expect(button(page, 'Emitir factura')).toBeEnabled();
  await shot('editor-cash');
  await press('Enter');
  await expect(heading(page, 'F-000001')).toBeVisible();
  expect(await documentsOf(shop, { shiftId: shift.id })).toMatchObject([
    { total: '1422.79', buyer: { name: 'Taller Peña' } },
  ]);
});
