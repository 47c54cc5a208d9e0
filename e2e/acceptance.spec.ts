// The product's twelve acceptance checks. Their titles make them run at a phone's width and at a computer's.
import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { withBrowser } from './testing/camera';
import { button, dialog, expect, field, main, PIN, row, test } from './testing/fixtures';
import { documentsOf, salesOf } from './testing/records';

const BARCODE = '7460000000017';
const preview = (page) => page.getByRole('region', { name: 'Vista previa del recibo' });

test('check 1: the first product of an empty business, "Cemento 42.5kg" at 450 and 18 %, appears in the grid', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.openShift(shop.admin);
  await signIn(shop.admin, '/products');
  await expect(main(page)).toContainText('Aún no hay productos');
  await button(page, 'Agregar producto').click();
  await field(page, 'Nombre').fill('Cemento 42.5kg');
  await field(page, 'Precio sin ITBIS').fill('450');
  await expect(page.getByRole('radio', { name: '18 %' })).toBeChecked();
  await shot('product-form');
  await button(page, 'Guardar').click();
  await expect(page.getByRole('list', { name: 'Productos' })).toContainText('Cemento 42.5kg');
  await page.goto('/till');
  await expect(till.tile('Cemento 42.5kg')).toContainText('RD$450.00');
  expect((await shop.everything()).products).toMatchObject([{ name: 'Cemento 42.5kg', price: '450.00', tax: '18' }]);
});

test('check 2: RNC 101000001 shows its error as typed and is not saved; a valid one is, with its terms', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  const product = await shop.addProduct();
  await signIn(shop.seller, '/customers');
  await button(page, 'Agregar cliente').click();
  await field(page, 'Nombre').fill('Constructora del Este SRL');
  const taxId = field(page, 'RNC o cédula');
  await taxId.fill('10100000');
  await expect(taxId).toHaveAttribute('aria-invalid', 'false');
  await taxId.fill('101000001');
  await expect(taxId).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Guardar').click();
  await expect(taxId).toBeFocused();
  await shot('customer-bad-rnc');
  expect((await shop.everything()).customers).toEqual([]);

  await taxId.fill('1-01-00000-7');
  await expect(page.getByText('RNC válido')).toBeVisible();
  await field(page, 'Límite de crédito').fill('RD$ 25,000');
  await button(page, 'Agregar precio').click();
  await button(dialog(page, 'Agregar precio'), /Cemento/).click();
  await field(page, 'Cemento 42.5kg').fill('420');
  await shot('customer-form');
  await button(page, 'Guardar').click();
  await expect(page.getByRole('list', { name: 'Clientes' })).toContainText('1-01-00000-7');
  expect((await shop.everything()).customers).toMatchObject([
    { taxId: '101000007', creditLimit: '25000.00', agreedPrices: [{ productId: product.id, price: '420.00' }] },
  ]);
});

test('check 3: in a shift just opened, 2 × 450 at 18 % is 900, with 162 of ITBIS, 1,062 in all', async ({
  shop,
  signIn,
  till,
}) => {
  await shop.addProduct();
  await shop.setPin();
  await signIn(shop.cashier, '/till');
  await till.openShift('1,000', PIN);
  await till.add('Cemento');
  await till.add('Cemento');
  const cart = await till.openCart();
  await expect(row(cart, 'Subtotal')).toContainText('RD$900.00');
  await expect(row(cart, 'ITBIS')).toContainText('RD$162.00');
  await expect(row(cart, 'Total')).toContainText('RD$1,062.00');
});

test('check 4: 1,062 paid with a transfer of 500 and 600 in cash gives 38 back', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct({ barcode: BARCODE });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.add('Cemento');
  await till.add('Cemento');
  await till.charge();
  await expect(field(page, 'Recibido')).toBeVisible();
  await till.scan(BARCODE);
  await expect(field(page, 'Recibido')).toHaveValue('1062.00');
  await till.tender('Tarjeta', '1100');
  await expect(page.getByText('Solo el efectivo puede pasar del total')).toBeVisible();
  await expect(button(page, 'Confirmar')).toBeDisabled();
  await till.tender('Transferencia', '500');
  await expect(page.getByText('RD$562.00')).toBeVisible();
  await button(page, 'Agregar pago').click();
  await till.tender('Efectivo', '600');
  await till.scan(BARCODE);
  await expect(page.getByText('Vuelva al carrito')).toBeVisible();
  await expect(field(page, 'Recibido')).toHaveValue('600');
  await expect(page.getByText('RD$38.00')).toBeVisible();
  await shot('payment');
  await button(page, 'Confirmar').dblclick();
  await expect(page.getByRole('heading', { name: 'Venta completada' })).toBeVisible();
  await expect(main(page)).toContainText(/Devuelta\s*RD\$38\.00/);
  expect(await salesOf(shop)).toMatchObject([
    { total: '1062.00', change: '38.00', payments: [{ amount: '500.00' }, { amount: '562.00' }] },
  ]);
});

test('check 5: an agreed price of 420 applies and goes with its customer; credit stops at the limit; an E31 needs an RNC', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  const product = await shop.addProduct();
  await shop.addCustomer({
    taxId: '101000007',
    creditLimit: '300',
    agreedPrices: [{ productId: product.id, price: '420' }],
  });
  await shop.authorize();
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.pickCustomer('Constructora');
  await till.closeCart();
  await till.add('Cemento');
  const line = (await till.openCart()).getByRole('listitem');
  await expect(line).toContainText('RD$420.00');
  await page.getByRole('radio', { name: /E31/ }).click();
  await till.pickCustomer('Consumidor final');
  await expect(line).toContainText('RD$450.00');
  await expect(till.cart).toContainText('necesita un cliente con RNC');
  await till.pickCustomer('Constructora');
  await till.charge();
  await till.tender('Crédito');
  await expect(page.getByText('Pasa del límite de crédito: quedan RD$300.00')).toBeVisible();
  await expect(button(page, 'Confirmar')).toBeDisabled();
  await shot('payment-credit');
  await till.tender('Crédito', '300');
  await button(page, 'Agregar pago').click();
  await till.tender('Efectivo');
  await till.confirm();
  await expect(main(page).getByRole('status')).toContainText('Aceptado');
  expect(await salesOf(shop)).toMatchObject([{ encf: 'E310000000001', total: '495.60', balance: '300.00' }]);
});

test('check 6: with no certificate, a sale gives a receipt marked non-fiscal, with no e-NCF', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.addRange();
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.sell('Cemento');
  await expect(main(page).getByRole('status')).toContainText('Recibo no fiscal');
  await expect(preview(page)).toContainText(/no fiscal/i);
  await expect(main(page)).not.toContainText(/E3\d{11}/);
  await shot('receipt-non-fiscal');
  expect(await salesOf(shop)).toMatchObject([{ fiscalStatus: 'not_fiscal', encf: null }]);
});

test('check 7: authorised, with 5 next in the E32 range, a sale is E320000000005 and 6 is next', async ({
  page,
  shop,
  signIn,
  till,
}) => {
  await shop.addProduct();
  await shop.authorize([{ ecfType: 'E32', next: 5 }]);
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.sell('Cemento');
  await expect(row(main(page), 'e-NCF · Consumo')).toContainText('E320000000005');
  await expect(preview(page)).toContainText('E320000000005');
  expect((await shop.admin.call(queries.listSequences)).items).toMatchObject([{ next: 6 }]);
});

test('check 8: of 3 units invoiced, a note for 4 is blocked, and one for 2 restocks and lowers the balance', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  await shop.authorize([{ ecfType: 'E32' }, { ecfType: 'E34' }]);
  const [cement, customer] = [await shop.addProduct({ stock: 10 }), await shop.addCustomer()];
  const { id } = await shop.seller.call(commands.issueInvoice, {
    id: randomUUID(),
    customerId: customer.id,
    lines: [{ productId: cement.id, qty: '3' }],
    payments: [{ method: 'credit', amount: '1593' }],
  });
  await signIn(shop.accountant, `/documents/${id}`);
  await button(page, 'Hacer nota de crédito').click();
  await field(page, 'Devolver Cemento 42.5kg').fill('4');
  await button(page, 'Emitir nota de crédito').click();
  await expect(page.getByRole('alert')).toContainText('solo quedan 3');
  await expect(page.getByRole('dialog')).toBeHidden();
  await field(page, 'Devolver Cemento 42.5kg').fill('2');
  await expect(row(page, 'Rebaja la deuda')).toContainText('RD$1,062.00');
  await shot('credit-note');
  await button(page, 'Emitir nota de crédito').click();
  await button(dialog(page, 'Emitir nota de crédito'), 'Confirmar').click();
  await expect(page.getByRole('heading', { name: 'NC-000001', exact: true })).toBeVisible();
  await expect(main(page)).toContainText('La DGII aceptó este comprobante');
  await shot('detail-credit-note');
  await button(page, 'Factura F-000001').click();
  await expect(row(page, 'Pendiente de cobro')).toContainText('RD$531.00');
  expect(await shop.stockOf(cement)).toBe('9');
});

test('check 9: a sale in airplane mode is queued, and is accepted after reconnecting', async ({
  page,
  context,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct({ stock: 10 });
  await shop.authorize();
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await expect(till.tile('Cemento')).toBeVisible();
  await context.setOffline(true);
  await till.sell('Cemento');
  await expect(main(page).getByRole('status')).toContainText('En cola');
  await expect(page.getByText('Sin conexión · 1 venta sin enviar').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('region')).toContainText(/Recibo provisional.*Pida su comprobante/);
  await shot('receipt-queued');
  expect(await documentsOf(shop)).toEqual([]);
  await context.setOffline(false);
  await expect(main(page).getByRole('status')).toContainText('Aceptado');
  await expect(main(page)).toContainText('E320000000001');
  await shot('receipt-accepted');
});

test('check 10: opening 1,000, 1,062 in cash with 38 change, and a count of 2,000 close 24 short', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct({ name: 'Pintura', price: '1024', tax: 'exempt' });
  await shop.setPin();
  await signIn(shop.cashier, '/till');
  await till.openShift('1000', '0000');
  await expect(page.getByRole('alert')).toContainText('PIN incorrecto. Le quedan 4 intentos');
  await shot('open-shift');
  await till.openShift('1000', PIN);
  await till.add('Pintura');
  await till.charge();
  await till.tender('Efectivo', '1062');
  await till.confirm();
  await till.next();
  await till.choose('Cerrar turno');
  await expect(field(page, 'Efectivo')).toHaveValue('');
  await button(page, 'Contar billetes y monedas').click();
  await field(page, 'Billetes de 1,000').fill('1');
  await field(page, 'Billetes de 500').fill('1');
  await field(page, 'Monedas de 25').fill('20');
  await shot('denominations');
  await button(page, 'Usar RD$2,000.00').click();
  await shot('close-shift');
  await button(page, 'Cerrar turno').click();
  await button(dialog(page, 'Cerrar turno'), 'Cerrar turno').click();
  await expect(main(page).getByText('Faltante RD$24.00')).toBeVisible();
  await expect(row(main(page), 'Esperado')).toContainText('RD$2,024.00');
  await expect(row(main(page), 'Diferencia').first()).toContainText('-RD$24.00');
  await shot('closing-report');
  await page.goto('/till');
  await expect(button(page, /Mi último cuadre/)).toContainText('Faltante RD$24.00');
});

test('check 11: a cashier has no Reports tile, and the reports refuse a direct request', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  await signIn(shop.cashier);
  await expect(main(page).getByRole('button')).toHaveText([/Punto de venta/]);
  await expect(page.getByText('Reportes')).toHaveCount(0);
  await shot('home-cashier');
  await page.goto('/reports');
  await expect(page.getByRole('heading', { name: 'Sin acceso' })).toBeVisible();
  expect((await page.request.get(`/api/businesses/${shop.id}/reports/sales?month=2027-01`)).status()).toBe(403);
});

withBrowser(() => ['--deny-permission-prompts'])(
  'check 12: a denied camera gets an explanation, a settings button and manual entry',
  async ({ page, shop, signIn, shot }) => {
    await shop.addProduct({ barcode: BARCODE });
    await shop.openShift();
    await signIn(shop.cashier, '/till');
    await button(page, 'Escanear').click();
    const scanner = dialog(page, 'Escanear');
    await expect(scanner).toContainText('no tiene permiso para usar la cámara');
    await button(scanner, 'Abrir ajustes').click();
    await expect(scanner).toContainText('permita la cámara');
    await field(scanner, 'Código').fill(BARCODE);
    await button(scanner, 'Agregar').click();
    await expect(scanner).toContainText('Agregado: Cemento');
    await shot('scanner-denied');
  },
);
