import { randomUUID } from 'node:crypto';
import { commands } from '@pos/core';
import { button, dialog, expect, field, main, PIN, row, test } from './testing/fixtures';
import { salesOf } from './testing/records';

const settings = (shop, changes) => shop.admin.call(commands.saveBusiness, { ...shop.profile, ...changes });

test('search ignores accents; shelf prices, discounts, "RD$50 of cheese", the tip and rounded change reach the invoice', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await settings(shop, { pricesIncludeTax: true, legalTip: true, roundChange: true });
  const { id: categoryId } = await shop.admin.call(commands.saveCategory, { id: randomUUID(), name: 'Lácteos' });
  await shop.addProduct({ name: 'Café molido', price: '100', stock: 1 });
  await shop.addProduct({ name: 'Queso de freír', price: '185', tax: 'exempt', unit: 'pound', categoryId });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await page.getByRole('searchbox').fill('CAFE');
  await expect(till.tile('Queso')).toBeHidden();
  await till.add('Café');
  await page.getByRole('tab', { name: 'Lácteos' }).click();
  await expect(till.tile('Café')).toBeHidden();
  await till.add('Queso');

  const cart = await till.openCart();
  await button(cart, 'Editar Queso de freír').click();
  await page.getByRole('radio', { name: 'Importe' }).click();
  await field(page, 'El cliente pide').fill('50');
  await expect(dialog(page, 'Queso de freír')).toContainText(/0\.28 .*RD\$50\.00/);
  await shot('line-sheet');
  await button(page, 'Aplicar').click();
  await button(cart, 'Editar Café molido').click();
  await field(page, 'Cantidad').fill('3');
  await field(page, 'Descuento').fill('10%');
  await button(page, 'Aplicar').click();
  await expect(cart).toContainText('Solo hay 1');
  await button(cart, 'Descuento a la venta').click();
  await field(page, 'Descuento').fill('32');
  await button(page, 'Aplicar').click();
  // 270 + 50 - 32 = 288 on the shelf, of which 205.93 + 45.00 is before ITBIS; the tip is a tenth of that.
  await expect(row(cart, 'Total')).toContainText('RD$313.09');
  await shot('cart-full');
  await page.reload();
  await till.charge();
  await button(page, '500').click();
  await till.confirm();
  expect(await salesOf(shop)).toMatchObject([
    {
      total: '313.09',
      tip: '25.09',
      change: '187.00',
      rounding: '0.09',
      lines: [
        { qty: '3', discount: '57.00' },
        { qty: '0.28', discount: '6.80' },
      ],
    },
  ]);
});

test('a refusal leaves the cart intact, and the sale goes through once a range is entered @phone', async ({
  page,
  shop,
  signIn,
  till,
}) => {
  await shop.addProduct();
  await shop.authorize([{ next: 1, end: 1 }]);
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.sell('Cemento');
  await till.next();
  await expect(main(page)).toContainText('Se agotó la secuencia de E32');
  await till.add('Cemento');
  await till.charge();
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alert')).toContainText('Se agotó la secuencia de E32');
  await shop.addRange({ next: 2, end: 100 });
  await till.confirm();
  expect((await salesOf(shop)).map(({ encf }) => encf)).toEqual(['E320000000002', 'E320000000001']);
});

test("a discount over the cap needs an administrator's PIN; parking, removals, cash out and the lock end in the closing report", async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await settings(shop, { cashierDiscountCap: '10' });
  await shop.addProduct({ price: '1000', tax: 'exempt' });
  await shop.addProduct({ name: 'Pala', price: '200', tax: 'exempt' });
  await shop.admin.call(commands.setPin, { pin: '9753' });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.add('Cemento');
  await till.add('Pala');
  await button(await till.openCart(), 'Menos Pala').click();
  await button(till.cart, 'Poner en espera').click();
  await till.add('Pala');
  await button(await till.openCart(), 'Vaciar carrito').click();
  await button(dialog(page, 'Vaciar carrito'), 'Vaciar').click();
  await button(page, 'Ventas en espera (1)').click();
  await shot('parked');
  await button(page, /1 × Cemento/).click();

  await button(await till.openCart(), 'Descuento a la venta').click();
  await field(page, 'Descuento').fill('300');
  await button(page, 'Aplicar').click();
  await till.charge();
  await expect(button(page, 'Confirmar')).toBeDisabled();
  await button(page, 'Autorizar descuento').click();
  await page.getByLabel('PIN del administrador', { exact: true }).fill('9753');
  await shot('approval');
  await button(dialog(page, 'Autorizar descuento'), 'Confirmar').click();
  await expect(dialog(page, 'Autorizar descuento')).toBeHidden();
  await till.confirm();
  await till.next();

  await till.choose('Salida de efectivo');
  await field(page, 'Monto').fill('150');
  await field(page, 'Motivo').fill('Hielo');
  await shot('cash-out');
  await button(page, 'Guardar').click();
  await till.lockFirstTime(PIN);
  await page.reload();
  await page.getByLabel('PIN', { exact: true }).fill('1111');
  await button(page, 'Desbloquear').click();
  await expect(page.getByRole('alert')).toContainText('PIN incorrecto');
  await shot('locked');
  await page.getByLabel('PIN', { exact: true }).fill(PIN);
  await button(page, 'Desbloquear').click();

  await till.closeShift('1550');
  await expect(main(page).getByText('Cuadrado')).toBeVisible();
  for (const [label, amount] of [
    ['Descuentos', '300'],
    ['Líneas quitadas (1)', '200'],
    ['Ventas abandonadas (1)', '200'],
    ['Salidas de efectivo (1)', '150'],
  ]) {
    await expect(row(main(page), label)).toContainText(`RD$${amount}.00`);
  }
  await page.getByText('Hielo').scrollIntoViewIfNeeded();
  await shot('closing-report-events');
});

test('an administrator closes the shift that keeps a register busy @computer', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.openShift();
  await shop.setPin(shop.admin);
  await signIn(shop.admin, '/till');
  await till.openShift('0', PIN);
  await expect(page.getByRole('alert')).toContainText('Caja uno tiene un turno abierto');
  await page.goto('/shifts');
  await button(page, /Caja uno/).click();
  await button(page, 'Cerrar turno').click();
  await field(page, 'Efectivo').fill('1000');
  await button(page, 'Cerrar turno').click();
  await button(dialog(page, 'Cerrar turno'), 'Cerrar turno').click();
  await expect(main(page)).toContainText('Cerrado por Administración');
  await shot('closed-by-admin');
});

test('a sale needs only a keyboard and a scanner, which also reads scale labels and either form of a UPC @computer', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await settings(shop, { scaleDecimals: 3 });
  await shop.addProduct({ name: 'Pala', price: '100', tax: 'exempt', barcode: '012345678905' });
  await shop.addProduct({ name: 'Queso', price: '200', tax: 'exempt', unit: 'pound', sku: '123' });
  await shop.addCustomer();
  await shop.addProduct({ name: 'Clavo chico', price: '1', tax: 'exempt' });
  await shop.addProduct({ name: 'Clavo grande', price: '2', tax: 'exempt' });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await expect(till.tile('Pala')).toBeVisible();
  await till.scan('0012345678905');
  await till.scan('2000123012551');
  await till.scan('7460000000017');
  await expect(page.getByText('Código no encontrado')).toBeVisible();
  await expect(button(page, 'Crear producto')).toBeHidden();
  await page.keyboard.type('5678');
  await expect(till.tile(/RD\$/)).toHaveText([/Pala/]);
  await expect(page.getByRole('searchbox')).toHaveValue('5678');
  await page.keyboard.press('Escape');
  await page.keyboard.type('3*cla');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(till.cart.getByRole('listitem')).toHaveText([/Pala/, /Queso.*251\.00/, /Clavo grande.*RD\$6\.00/]);
  await page.keyboard.press('F3');
  await expect(field(page, 'Cantidad')).toBeFocused();
  await page.keyboard.type('4');
  await page.keyboard.press('Enter');
  await expect(dialog(page, 'Clavo grande')).toBeHidden();
  await page.keyboard.press('F6');
  await expect(field(page, 'Descuento')).toBeFocused();
  await page.keyboard.type('2');
  await page.keyboard.press('Enter');
  await expect(dialog(page, 'Descuento a la venta')).toBeHidden();
  await page.keyboard.press('F4');
  await expect(dialog(page, 'Cliente').getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('constr');
  await page.keyboard.press('Enter');
  await expect(dialog(page, 'Cliente')).toBeHidden();
  await page.keyboard.press('F1');
  await expect(button(dialog(page, 'Atajos de teclado'), 'Cerrar')).toBeFocused();
  await shot('shortcuts');
  await page.keyboard.press('Escape');
  await expect(dialog(page, 'Atajos de teclado')).toBeHidden();
  await page.keyboard.press('F2');
  await expect(field(page, 'Recibido')).toHaveValue('357.00');
  // A second F2 must not confirm it as exact cash.
  await page.keyboard.press('F2');
  await till.type('500');
  await expect(page.getByRole('heading', { name: 'Venta completada' })).toBeVisible();
  await expect(main(page)).toContainText(/Devuelta\s*RD\$143\.00/);
  await page.keyboard.press('Enter');
  await expect(till.tile('Pala')).toBeVisible();
  expect(await salesOf(shop)).toMatchObject([
    {
      buyer: { name: 'Constructora del Este SRL' },
      lines: [{ qty: '1' }, { qty: '1.26' }, { description: 'Clavo grande', qty: '4' }],
    },
  ]);
});

test('a price or stock change elsewhere shows at the till, which pulls only that @phone', async ({
  page,
  shop,
  signIn,
  till,
}) => {
  const { id } = await shop.addProduct({ stock: 10 });
  await shop.addProduct({ name: 'Pala', stock: 3 });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await expect(till.tile('Cemento')).toContainText('RD$450.00');
  const pulled = page.waitForResponse(
    async (reply) => reply.url().includes('sync/changes') && (await reply.json()).changes.products.length > 0,
  );
  await shop.addProduct({ id, price: '475', stock: 7 });
  await expect(till.tile('Cemento')).toContainText(/RD\$475\.00.*Hay 7/);
  expect(Object.values((await (await pulled).json()).changes).flat()).toMatchObject([{ id }, { productId: id }]);
});

test('scrolling the grid reaches the last of a long catalogue @phone', async ({ page, server, shop, signIn, till }) => {
  const rows = Array.from({ length: 300 }, (_, n) => `Tubo ${100 + n},50,Lote ${10 + (n % 20)}`);
  const imported = await fetch(`${server.url}/api/businesses/${shop.id}/imports/products?tax=18`, {
    method: 'POST',
    headers: { authorization: `Bearer ${shop.admin.token}` },
    body: ['nombre,precio,categoría', ...rows].join('\n'),
  });
  expect(imported.status).toBe(200);
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.add('Tubo 100');
  await till.charge();
  await till.confirm();
  // Behind the payment its tiles have no height, and it must not take that for room to draw them all.
  expect(await page.locator('[aria-label="Productos"] [role="button"]').count()).toBeLessThan(50);
  await till.next();
  await till.tile('Tubo 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(till.tile('Tubo 399')).toBeVisible({ timeout: 500 });
  }).toPass();
  for (const name of ['Lote 20', 'Lote 29']) await page.getByRole('tab', { name }).click();
  await expect(till.tile('Tubo 119')).toBeInViewport();
});
