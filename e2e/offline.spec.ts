import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { crashWhileCharging } from './testing/crash';
import { button, dialog, expect, field, main, PIN, test } from './testing/fixtures';
import { documentsOf } from './testing/records';
import { tillOf } from './testing/till';

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('with the server stopped the app restarts, opens a shift, adds a customer, sells, shares and closes @phone', async ({
    page,
    context,
    server,
    shop,
    signIn,
    till,
    isPhone,
  }) => {
    const product = await shop.addProduct({ price: '100', tax: 'exempt', stock: 10 });
    await shop.setPin();
    await signIn(shop.cashier, '/till');
    await till.openShift('0', PIN);
    await till.closeShift('0');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await page.close();
    await server.stop();
    let restarted = await context.newPage();
    try {
      await restarted.goto('/till');
      let offline = tillOf(restarted, isPhone);
      await offline.openShift('1000', '1111');
      await expect(restarted.getByRole('alert')).toContainText('PIN incorrecto');
      await offline.openShift('1000', PIN);
      await offline.sell('Cemento');
      await restarted.close();

      restarted = await context.newPage();
      await restarted.goto('/till');
      offline = tillOf(restarted, isPhone);
      await expect(offline.tile('Cemento')).toContainText('Hay 9');
      await offline.add('Cemento');
      await offline.pickCustomer('Nuevo cliente');
      await field(restarted, 'Nombre').fill('Taller Peña');
      await button(restarted, 'Guardar').click();
      await expect(offline.cart).toContainText('Taller Peña');
      await offline.charge();
      await offline.confirm();
      const [download] = await Promise.all([restarted.waitForEvent('download'), button(restarted, 'PDF').click()]);
      expect(download.suggestedFilename()).toMatch(/\.pdf$/);
      await offline.next();
      await offline.closeShift('1200');
      await expect(main(restarted).getByText('Cuadrado')).toBeVisible();
      await expect(restarted.getByText('2 ventas sin enviar').filter({ visible: true })).toBeVisible();
    } finally {
      await server.start();
    }
    await restarted.reload();
    await expect
      .poll(async () => (await shop.admin.call(queries.listShifts)).items[0])
      .toMatchObject({ status: 'closed', difference: '0.00', totals: { salesCount: 2 } });
    expect(await documentsOf(shop)).toMatchObject([{ buyer: { name: 'Taller Peña' } }, { buyer: null }]);
    expect(await shop.stockOf(product)).toBe('8');
    expect((await shop.admin.call(queries.listReviewFlags)).items).toEqual([]);
  });
});

test('two tabs sell offline on one shift, and each sale lands once @computer', async ({
  page,
  context,
  shop,
  signIn,
  till,
  isPhone,
}) => {
  const product = await shop.addProduct({ stock: 10 });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await expect(till.tile('Cemento')).toBeVisible();
  const tab = await context.newPage();
  await tab.goto('/till');
  const second = tillOf(tab, isPhone);
  await expect(second.tile('Cemento')).toBeVisible();
  await context.setOffline(true);
  await till.sell('Cemento');
  await expect(second.tile('Cemento')).toContainText('Hay 9');
  await second.sell('Cemento');
  await expect(page.getByText('2 ventas sin enviar').filter({ visible: true })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('sin enviar')).toHaveCount(0);
  expect(await documentsOf(shop)).toHaveLength(2);
  expect(await shop.stockOf(product)).toBe('8');
});

test('a duplicated tab drops its copy of a cart once that cart is sold @computer', async ({
  page,
  shop,
  signIn,
  till,
}) => {
  await shop.addProduct();
  await shop.authorize([]);
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.add('Cemento');
  await till.charge();
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alert')).toContainText('No hay secuencia');
  // A window opened by script starts with a copy of its opener's session storage, as a duplicated tab does.
  const [copy] = await Promise.all([page.waitForEvent('popup'), page.evaluate(() => void window.open('/till'))]);
  await expect(tillOf(copy, false).cart).toContainText('Cemento');
  await shop.addRange();
  await till.confirm();
  await expect(tillOf(copy, false).cart).toContainText('El carrito está vacío');
});

test('a store that refuses is an error before the sale shows as saved @phone', async ({ page, shop, signIn, till }) => {
  await shop.addProduct();
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.add('Cemento');
  await till.charge();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Confirmar').click();
  await expect(page.getByRole('alert')).toContainText('almacenamiento está lleno');
  expect(await documentsOf(shop)).toEqual([]);
  await page.reload();
  await till.confirm();
  expect(await documentsOf(shop)).toHaveLength(1);
});

test('a sale cut short while the server decides is shown on restart, and recorded once @phone', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.openShift();
  await page.clock.install();
  await signIn(shop.cashier, '/till');
  await crashWhileCharging(page, till);
  await page.goto('/till');
  await expect(page.getByText('Se interrumpió una venta de RD$531.00')).toBeVisible();
  await shot('interrupted');
  await button(page, 'Sí, registrarla').click();
  await till.next();
  await expect(button(page, 'Cobrar')).toBeDisabled();
  await expect.poll(() => documentsOf(shop)).toHaveLength(1);
});

test('an expired session keeps the queue; an administrator sends it, and reviews what it charged', async ({
  page,
  context,
  server,
  shop,
  signIn,
  till,
  shot,
}) => {
  const { id } = await shop.addProduct();
  await shop.openShift();
  const device = randomUUID();
  await signIn(shop.cashier, '/till', device);
  await expect(till.tile('Cemento')).toBeVisible();
  await context.setOffline(true);
  await till.sell('Cemento');
  await server.sql('delete from sessions where user_id = $1', [shop.cashier.userId]);
  await shop.addProduct({ id, price: '475' });
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Iniciar sesión' })).toBeVisible();

  await signIn(shop.admin, '/', device);
  await expect(main(page)).toContainText('Caja uno dejó 1 operación sin enviar');
  await button(page, 'Enviar ahora').click();
  await button(page, 'Revisar').click();
  await expect(main(page)).toContainText('Se cobró con otro precio');
  await shot('review');
  await button(page, /Se cobró con otro precio/).click();
  await shot('review-flag');
  await button(dialog(page, 'Venta'), 'Marcar como revisada').click();
  await expect(main(page)).toContainText('No hay nada por revisar');
  expect(await documentsOf(shop)).toMatchObject([{ sellerName: 'Caja uno', total: '531.00' }]);
});

test('with no server the back office is read-only, and after 12 hours locked, while the till sells; a wrong clock is told @computer', async ({
  page,
  shop,
  signIn,
  till,
}) => {
  const { id } = await shop.addProduct();
  await shop.openShift(shop.admin);
  await signIn(shop.admin, '/till');
  await expect(till.tile('Cemento')).toBeVisible();
  await shop.admin.call(commands.saveCategory, { id: randomUUID(), name: 'Sincronizada' });
  await expect(page.getByRole('tab', { name: 'Sincronizada' })).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/products/${id}`);
  await expect(page.getByText('puede consultar, pero no guardar')).toBeVisible();
  await expect(button(page, 'Guardar')).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 13 * 3_600_000);
  await page.reload();
  await expect(main(page)).toContainText('Van más de 12 horas sin conexión');
  await page.goto('/till');
  await till.sell('Cemento');
  await page.unroute('**/api/**');
  await page.goto('/');
  await expect(main(page)).toContainText('La hora de este equipo está mal');
  expect((await shop.admin.call(queries.listReviewFlags)).items).toMatchObject([
    { problems: [{ code: 'wrong_clock' }] },
  ]);
});
