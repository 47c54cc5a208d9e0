import { readFileSync } from 'node:fs';
import { commands, queries } from '@pos/core';
import { loadRegistryFile } from '../apps/server/src/cli/registry';
import { REGISTRY_SAMPLE, testPng } from '../apps/server/src/testing/taxpayers';
import { button, dialog, expect, field, main, test } from './testing/fixtures';

test('an RNC fills in an empty name and warns of an inactive taxpayer; an accountant confirms one that fails the check', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  await server.running.services.db.transaction((tx) => loadRegistryFile(tx, { file: REGISTRY_SAMPLE }));
  await signIn(shop.seller, '/customers/new');
  const [taxId, name] = [field(page, 'RNC o cédula'), field(page, 'Nombre')];
  await taxId.fill('1-99-99001-3');
  await expect(name).toHaveValue('CONSTRUCTORA PEÑA DEL EJEMPLO SRL');
  await taxId.fill('101000007');
  await expect(name).toHaveValue('');
  await name.fill('Don Pepe');
  await taxId.fill('199990021');
  await expect(main(page)).toContainText('Figura como SUSPENDIDO');
  await expect(name).toHaveValue('Don Pepe');
  await shot('inactive-taxpayer');
  await button(page, 'Guardar').click();
  await expect(page).toHaveURL(/customers$/);

  const [{ id }] = (await shop.seller.call(queries.listCustomers)).items;
  await signIn(shop.accountant, `/customers/${id}`);
  await button(page, 'Confirmar un RNC o cédula').click();
  const sheet = dialog(page, 'Confirmar un RNC o cédula');
  await field(sheet, 'RNC o cédula').fill('101000001');
  await sheet.getByRole('switch').click();
  await shot('confirm-tax-id');
  await button(sheet, 'Guardar').click();
  await expect(sheet).toBeHidden();
  await expect(main(page)).toContainText('Contabilidad confirmó el');
  await shot('customer-card');

  await signIn(shop.seller, `/customers/${id}`);
  await expect(main(page)).toContainText('Contabilidad confirmó el');
  await shot('customer-confirmed');
  await main(page).getByText('Ver sus documentos').click();
  await expect(page).toHaveURL(`/documents?customer=${id}`);
});

test('a large picture becomes the logo, which a till puts on a letter receipt with no connection', async ({
  page,
  context,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.admin.call(commands.saveBusiness, { ...shop.profile, receiptPaper: 'letter' });
  await shop.addProduct();
  await shop.openShift(shop.admin);
  await signIn(shop.admin, '/settings/business');
  async function choose(buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Subir logo').click()]);
    await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  }
  await choose(Buffer.from('not a picture'));
  await expect(main(page).getByRole('alert')).toContainText('Elija un archivo PNG o JPEG');
  await choose(testPng(2000, 500));
  await expect(main(page).getByRole('img', { name: 'Logo' }).first()).toBeVisible();
  expect((await shop.admin.call(queries.getLogo)).logo).toMatchObject({ width: 800, height: 200 });
  await shot('logo');

  // The app fetches its PDF library once it is idle.
  const fetched = page.waitForResponse(/\/pdf-\w+\.js/).then((response) => response.finished());
  await page.goto('/till');
  await fetched;
  await expect(main(page).getByText('Cemento 42.5kg')).toBeVisible();
  await context.setOffline(true);
  await till.sell('Cemento');
  await expect(page.getByRole('region', { name: /Vista previa/ }).locator('image')).toHaveCount(1);
  await shot('logo-receipt');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /PDF/).click()]);
  expect(readFileSync(await download.path()).includes('/DCTDecode')).toBe(true);
});
