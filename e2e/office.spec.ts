import { commands, queries } from '@pos/core';
import { grantRole } from '../apps/server/src/features/accounts';
import { button, createTestShop, dialog, expect, field, freeTextSale, main, PASSWORD, test } from './testing/fixtures';

test('signing in names what is wrong, offers each business, and leaves nothing of one in the other', async ({
  page,
  server,
  shop,
  shot,
}) => {
  const other = await createTestShop(server, { legalName: 'Colmado La Luna SRL' });
  await server.running.services.db.transaction((tx) => grantRole(tx, other.id, shop.admin.userId, 'seller'));
  await shop.addProduct();
  await page.goto('/');
  async function enter(email, password) {
    await field(page, 'Correo').fill(email);
    await page.getByLabel('Contraseña', { exact: true }).fill(password);
    await button(page, 'Entrar').click();
  }
  await enter('nadie@shop.test', PASSWORD);
  await expect(page.getByRole('alert')).toContainText('No hay una cuenta de negocio con este correo');
  await shot('sign-in');
  await enter(shop.admin.email, 'otra');
  await expect(page.getByRole('alert')).toContainText('La contraseña no es correcta');
  await enter(shop.admin.email, PASSWORD);
  await expect(button(page, /Colmado La Luna SRL.*Vendedor/)).toBeVisible();
  await shot('business-picker');
  await button(page, /Ferretería Prueba SRL.*Administrador/).click();
  await button(main(page), /Productos/).click();
  await expect(main(page)).toContainText('Cemento');

  await page.goto('/account');
  await expect(page.getByRole('heading', { name: 'Cuenta' })).toBeVisible();
  await shot('account');
  await button(page, new RegExp(shop.admin.email)).click();
  await field(page, 'Su nombre').fill('Rosa Peña');
  await shot('own-name');
  await button(page, 'Guardar').click();
  await expect(button(page, new RegExp(shop.admin.email))).toContainText('Rosa Peña');
  await button(page, /Cambiar de negocio/).click();
  await button(page, /Colmado La Luna/).click();
  await expect(button(main(page), /Ajustes/)).toBeHidden();
  await button(main(page), /Productos/).click();
  await expect(main(page)).toContainText('Aún no hay productos');

  await page.goto('/account');
  await page.getByRole('radio', { name: 'English' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await page.request.get('/api/session')).status()).toBe(401);
});

test('saving a price keeps the stock sold meanwhile; a repeated barcode is refused beside its field', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  const product = await shop.addProduct({ stock: 10, cost: '300' });
  await shop.addProduct({ name: 'Pala', barcode: '012345678905' });
  await signIn(shop.admin, `/products/${product.id}`);
  await field(page, 'Precio sin ITBIS').fill('1,250.5');
  await shop.seller.call(commands.issueInvoice, freeTextSale({ lines: [{ productId: product.id, qty: '2' }] }));
  await button(page, 'Nueva categoría').click();
  await field(dialog(page, 'Nueva categoría'), 'Nombre').fill('Construcción');
  await button(dialog(page, 'Nueva categoría'), 'Guardar').click();
  await expect(dialog(page, 'Nueva categoría')).toBeHidden();
  await field(page, 'Código de barras').fill('0012345678905');
  await button(page, 'Guardar').click();
  await expect(page.getByText('Ya está en uso')).toBeVisible();
  await field(page, 'Código de barras').fill('');
  await button(page, 'Guardar').click();
  await page.getByRole('tab', { name: 'Construcción' }).click();
  await expect(page.getByRole('list', { name: 'Productos' }).getByRole('listitem')).toHaveText([/Cemento.*1,250\.50/]);
  expect(await shop.stockOf(product)).toBe('8');
  await button(page, 'Categorías').click();
  await expect(main(page)).toContainText('1 producto');
  await shot('categories');
});

test("the business's data and settings are kept, and typed text is not lost without a question", async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  await signIn(shop.admin, '/settings');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await shot('settings');
  await button(page, /Negocio y caja/).click();
  await field(page, 'Nombre comercial').fill('El Rey');
  await button(page, 'Volver').click();
  await button(page, 'Seguir editando').click();
  await shot('business');
  await page.getByRole('switch', { name: 'Los precios incluyen ITBIS' }).click();
  await page.getByRole('switch', { name: 'Vender sin existencia' }).click();
  await field(page, 'Tope de descuento del cajero').fill('12,5');
  await shot('business-till');
  await button(page, 'Guardar').click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  expect(await shop.admin.call(queries.getBusiness)).toMatchObject({
    tradeName: 'El Rey',
    pricesIncludeTax: true,
    allowNegativeStock: false,
    cashierDiscountCap: '12.5',
    sellerDiscountCap: null,
  });
});

test('the report and the list of documents follow new sales live @computer', async ({ page, shop, signIn }) => {
  await shop.admin.call(commands.issueInvoice, freeTextSale());
  await signIn(shop.accountant, '/reports');
  await expect(main(page)).toContainText(/Total vendido\s*RD\$1,062\.00/);
  await shop.admin.call(commands.issueInvoice, freeTextSale({ buyer: { name: 'Peña' } }));
  await expect(main(page)).toContainText(/Total vendido\s*RD\$2,124\.00/);
  await page.getByRole('tab', { name: 'Mes pasado' }).click();
  await expect(main(page)).toContainText('No hubo ventas');

  await page.goto('/documents');
  const rows = page.getByRole('list', { name: 'Documentos' }).getByRole('listitem');
  await expect(rows).toHaveCount(2);
  await page.getByRole('searchbox').fill('PENA');
  await expect(rows).toHaveText([/Peña/]);
  await rows.getByRole('button').click();
  await expect(page.getByRole('heading', { name: 'F-000002' })).toBeVisible();
});
