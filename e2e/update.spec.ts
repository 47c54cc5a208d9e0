import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { queries } from '@pos/core';
import {
  buildDir,
  button,
  createTestShop,
  expect,
  field,
  main,
  PASSWORD,
  startWebServer,
  test,
} from './testing/fixtures';

test.use({ serviceWorkers: 'allow' });

test('a new version waits until it is asked for, and keeps the queue and the cart @phone', async ({
  page,
  context,
  till,
}) => {
  const webRoot = mkdtempSync(join(tmpdir(), 'pos-web-'));
  cpSync(join(buildDir, 'web'), webRoot, { recursive: true, filter: (path) => !/sw\.js\.(br|gz)$/.test(path) });
  const server = await startWebServer({ webRoot });
  try {
    const shop = await createTestShop(server);
    await shop.addProduct();
    await shop.openShift();
    await page.goto(server.url);
    await field(page, 'Correo').fill(shop.cashier.email);
    await page.getByLabel('Contraseña', { exact: true }).fill(PASSWORD);
    await button(page, 'Entrar').click();
    await button(main(page), /Punto de venta/).click();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.route('**/sync/commands', (route) => route.abort());
    await till.sell('Cemento');
    await till.next();
    await till.add('Cemento');

    appendFileSync(join(webRoot, 'sw.js'), '\n// The next release\n');
    await page.evaluate(async () => {
      window.wasNotReloaded = true;
      await (await navigator.serviceWorker.ready).update();
    });
    await button(page, 'Volver').click();
    await expect(main(page)).toContainText('Hay una versión nueva');
    expect(await page.evaluate(() => window.wasNotReloaded)).toBe(true);
    await Promise.all([page.waitForEvent('load'), button(page, 'Actualizar').click()]);
    await expect(page.getByText('1 venta sin enviar')).toBeVisible();
    await button(main(page), /Punto de venta/).click();
    await expect(button(page, /^Ver carrito/)).toContainText('RD$531.00');
    await context.unroute('**/sync/commands');
    await page.reload();
    await expect.poll(async () => (await shop.admin.call(queries.listDocuments)).items).toHaveLength(1);
  } finally {
    await page.close();
    await server.close();
    rmSync(webRoot, { recursive: true });
  }
});
