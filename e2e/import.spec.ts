import { queries } from '@pos/core';
import { readSheet } from 'read-excel-file/node';
import { button, dialog, expect, main, test } from './testing/fixtures';

const PRICE_LIST = `Ferretería Sol: lista de precios

Código;Artículo;Al público;Cantidad;Pasillo
CEM-01;Cemento gris 42.5 kg;RD$ 475,00;120;A
PIN-05;Pintura acrílica blanca;3.250,00;14;B
TUB-12;Tubo PVC de media;consultar;300;C
`;

test('a price list is matched, previewed and imported without its bad row, and the list exports', async ({
  page,
  shop,
  signIn,
  isPhone,
  shot,
}) => {
  await shop.addProduct({ name: 'Cemento gris 42.5 kg', sku: 'CEM-01' });
  await signIn(shop.admin, '/products');
  async function pressOnList(name) {
    if (isPhone) await button(page, 'Importar o exportar').click();
    await button(isPhone ? dialog(page) : page, name).click();
  }
  await expect(main(page)).toContainText('Cemento');
  await shot('import-list');
  await pressOnList(/^Importar/);
  await expect(main(page)).toContainText('Traiga su lista');
  await shot('import-pick');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Elegir archivo').click();
  await (await choosing).setFiles({
    name: 'precios.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PRICE_LIST, 'latin1'),
  });

  await expect(main(page)).toContainText('No se importan estas columnas: Al público, Pasillo');
  await button(page, 'Ver columnas').click();
  await page.getByRole('combobox', { name: 'Columna C: Al público' }).click();
  await dialog(page).getByRole('radio', { name: 'Precio sin ITBIS' }).click();
  await page.getByRole('radio', { name: '18 %' }).click();
  await expect(button(page, 'Importar 2 filas')).toBeDisabled();
  await shot('import-columns');
  await page.getByRole('tab', { name: 'Problemas' }).click();
  await expect(main(page)).toContainText(/Fila 6 · C \(Al público\).*consultar/);
  await shot('import-problems');
  await page.getByRole('tab', { name: 'Cambios' }).click();
  await expect(main(page)).toContainText('RD$450.00 → RD$475.00');
  await expect(main(page)).toContainText('La existencia del archivo reemplaza la actual');
  await shot('import-changes');
  expect((await shop.admin.call(queries.listProducts)).items).toHaveLength(1);

  await page.getByRole('switch', { name: 'Omitir 1 fila con problemas' }).click();
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await page.route('**/imports/products?*', (route) => released.then(() => route.continue()));
  await button(page, 'Importar 2 filas').click();
  await expect(page.getByRole('progressbar', { name: 'Importando…' })).toBeVisible();
  await shot('import-progress');
  release();
  await expect(main(page)).toContainText('Importación terminada');
  await shot('import-done');
  await button(page, 'Ver la lista').click();
  await expect(main(page)).toContainText('RD$3,250.00');

  const downloading = page.waitForEvent('download');
  await pressOnList(/^Exportar/);
  const rows = await readSheet(await (await downloading).path());
  expect(rows.map((row) => [row[1], row[4]])).toEqual([
    ['Código', 'Precio sin ITBIS'],
    ['CEM-01', 475],
    ['PIN-05', 3250],
  ]);
});
