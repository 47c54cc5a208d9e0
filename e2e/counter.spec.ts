import { randomUUID } from 'node:crypto';
import { queries } from '@pos/core';
import { crashWhileCharging } from './testing/crash';
import { button, dialog, expect, field, main, PIN, row, test } from './testing/fixtures';
import { documentsOf } from './testing/records';
import { tillOf } from './testing/till';

test('an interrupted sale holds the cart and the closing; put off while offline, it outlasts the shift @phone', async ({
  page,
  context,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  const shift = await shop.openShift();
  await page.clock.install();
  await signIn(shop.cashier, '/till');
  await crashWhileCharging(page, till);
  for (const path of [`/shifts/${shift.id}/close`, '/till/pay']) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: 'Venta sin terminar' })).toBeVisible();
    await expect(main(page)).toContainText('¿El cliente pagó?');
  }
  await expect(till.tile('Cemento')).toBeHidden();
  await context.setOffline(true);
  await expect(button(page, /más tarde/)).toBeVisible();
  await shot('answer-first');
  await button(page, /más tarde/).click();
  await till.sell('Cemento');
  await till.next();
  await till.choose('Cerrar turno');
  await button(page, /más tarde/).click();
  await till.countAndClose('2062');
  await context.setOffline(false);
  await page.goto('/till');
  await button(page, 'Sí, registrarla').click();
  await expect.poll(() => documentsOf(shop)).toHaveLength(2);
});

test('an administrator records the interrupted sale that a cashier left on the device @computer', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.openShift();
  const device = randomUUID();
  await page.clock.install();
  await signIn(shop.cashier, '/till', device);
  await crashWhileCharging(page, till);
  await signIn(shop.admin, '/', device);
  await expect(main(page)).toContainText(/Caja uno.*1 × Cemento/);
  await shot('interrupted-of-another');
  await button(page, 'Sí, registrarla').click();
  await expect(page.getByText('Se interrumpió')).toBeHidden();
  expect(await documentsOf(shop)).toMatchObject([{ sellerName: 'Caja uno', total: '531.00' }]);
});

test('a part payment survives a double tap, going back, a reload and a short code; a scan starts the next sale', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct({ barcode: '900' });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.add('Cemento');
  await till.charge();
  await till.tender('Tarjeta', '200');
  await button(page, 'Agregar pago').dblclick();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Recibido')).toHaveValue('');
  await shot('part-payment');
  await page.keyboard.press('Escape');
  await expect(row(await till.openCart(), 'Ya pagado')).toContainText('RD$200.00');
  await shot('cart-part-paid');
  await expect(button(till.cart, /^Menos/)).toBeDisabled();
  await page.reload();
  await till.charge();
  await button(page, 'Exacto').click();
  await field(page, 'Recibido').focus();
  await till.scan('900');
  await expect(page.getByText('Vuelva al carrito')).toBeVisible();
  await expect(field(page, 'Recibido')).toHaveValue('331.00');
  expect(await documentsOf(shop)).toEqual([]);
  await till.confirm();
  const [{ id }] = await documentsOf(shop);
  expect(await shop.admin.call(queries.getDocument, { id })).toMatchObject({
    payments: [
      { method: 'card', amount: '200.00' },
      { method: 'cash', amount: '331.00' },
    ],
  });

  await till.scan('7460000000017');
  await expect(page.getByText('Código no encontrado: 7460000000017')).toBeVisible();
  await till.scan('900');
  await expect(row(await till.openCart(), 'Total')).toContainText('RD$531.00');
  await expect(till.cart).not.toContainText('Ya pagado');
});

test('lowered quantities, and the tickets left at closing, are in the closing report @phone', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct({ price: '100', tax: 'exempt' });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await page.getByRole('searchbox').fill('6*cem');
  await till.add('Cemento');
  await button(await till.openCart(), /^Menos/).click();
  await button(till.cart, /^Editar/).click();
  await field(page, 'Cantidad').fill('2');
  await button(page, 'Aplicar').click();
  await button(till.cart, 'Poner en espera').click();
  await till.add('Cemento');
  await till.choose('Cerrar turno');
  await expect(main(page)).toContainText('Quedan 2 ventas sin cobrar, por RD$300.00');
  await shot('close-with-unsold');
  await till.countAndClose('1000');
  await expect(row(main(page), 'Líneas quitadas (2)')).toContainText('RD$400.00');
  await expect(row(main(page), 'Ventas abandonadas (2)')).toContainText('RD$300.00');
  await page.goto('/till');
  await till.openShift('0', PIN);
  await expect(button(page, 'Cobrar')).toBeDisabled();
  await expect(button(page, /Ventas en espera/)).toBeHidden();
});

test('a device locks only once it can unlock offline, and the lock covers its other tabs @computer', async ({
  page,
  context,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await expect(till.tile('Cemento')).toBeVisible();
  await context.setOffline(true);
  await till.choose('Bloquear caja');
  await expect(dialog(page, 'Bloquear caja')).toContainText('aún no conoce su PIN');
  await shot('lock-offline');
  await button(dialog(page, 'Bloquear caja'), 'Cerrar').click();
  await context.setOffline(false);

  const tab = await context.newPage();
  await tab.goto('/till');
  await tillOf(tab, false).choose('Salida de efectivo');
  await till.lockFirstTime(PIN);
  await expect(tab.getByLabel('PIN', { exact: true })).toBeFocused();
  await shot('lock-other-tab', tab);
  await context.setOffline(true);
  await tab.keyboard.type(PIN);
  await button(tab, 'Desbloquear').click();
  await till.sell('Cemento');
});
