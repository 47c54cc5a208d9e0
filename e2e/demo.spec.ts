import { button, expect, field, main, startWebServer, test } from './testing/fixtures';

test("the README's first sale takes three taps in the demo, whose screens are full and fit the width", async ({
  page,
  till,
  shot,
  isPhone,
}) => {
  const demo = await startWebServer({ demo: true });
  const outside = [];
  page.on('request', (request) => request.url().startsWith(demo.url) || outside.push(request.url()));
  try {
    await page.goto(demo.url);
    await field(page, 'Correo').fill('admin@demo.test');
    await page.getByLabel('Contraseña', { exact: true }).fill('demo-password');
    await button(page, 'Entrar').click();
    await expect(page.getByRole('heading', { name: 'Ferretería La Caoba' })).toBeVisible();
    await shot('demo-home');
    await button(main(page), /Punto de venta/).click();
    await till.openShift('2000', '1234');
    await till.sell('Abono');
    await expect(main(page).getByRole('status')).toContainText('Aceptado');
    await expect(page.getByRole('region')).toContainText('SIN VALOR FISCAL');
    await till.next();
    for (const name of ['Alambre de amarre', 'Arena lavada', 'Arena lavada', 'Azúcar']) await till.add(name);
    await shot('demo-till');
    await page.emulateMedia({ colorScheme: 'dark' });
    await shot('demo-till-dark');
    await till.openCart();
    if (isPhone) await shot('demo-cart-dark');
    await page.emulateMedia({ colorScheme: 'light' });

    for (const path of ['products', 'customers', 'shifts', 'reports', 'settings/fiscal', 'documents']) {
      await page.goto(`${demo.url}/${path}`);
      if (path === 'reports') await page.getByRole('tab', { name: 'Mes pasado' }).click();
      await expect(main(page).getByRole('listitem').nth(4)).toBeVisible();
      expect(await page.evaluate(() => document.body.scrollWidth <= window.innerWidth)).toBe(true);
      await shot(`demo-${path.replace('/', '-')}`);
    }
    await main(page).getByRole('listitem').nth(1).click();
    await page.getByRole('radio', { name: 'Carta' }).click();
    await shot('demo-document');
    expect(outside).toEqual([]);
  } finally {
    await page.close();
    await demo.close();
  }
});
