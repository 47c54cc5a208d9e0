import { push, queries } from '@pos/core';
import { button, expect, freeTextSale, test } from './testing/fixtures';

test('a parked sale is shown beside the one that took its id, and is recorded only on request @phone', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  const landed = freeTextSale();
  const parked = { ...landed, discount: '100', payments: [{ method: 'card', amount: '944' }] };
  const completedOfflineAt = server.now().toISOString();
  const commands = [landed, parked].map((input) => ({ id: input.id, name: 'issueInvoice', input, completedOfflineAt }));
  await (await shop.seller.onPhone()).call(push, { commands });
  await signIn(shop.admin, '/review');
  await page.getByText('Sin registrar').click();
  const sheet = page.getByRole('dialog', { name: 'Venta' });
  await expect(sheet).toContainText(/Descuento RD\$100\.00.*TotalRD\$944\.00.*Ya registrada.*TotalRD\$1,062\.00/s);
  await expect(button(sheet, 'Archivar sin registrar')).toBeVisible();
  await shot('parked-sale');
  await sheet.getByRole('switch', { checked: false }).click();
  await button(sheet, 'Registrar la venta').click();
  await expect(sheet).toBeHidden();
  expect((await shop.admin.call(queries.listDocuments)).items).toMatchObject([
    { total: '944.00', sellerName: shop.seller.name },
    { total: '1062.00' },
  ]);
});

test('a queued record that the app cannot read is announced @phone', async ({ page, shop, signIn, shot }) => {
  await signIn(shop.cashier);
  await expect(page.getByRole('img', { name: 'En línea' })).toBeVisible();
  await page.evaluate(
    (key) =>
      new Promise((resolve) => {
        indexedDB.open('pos').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('records', 'readwrite');
          transaction.objectStore('records').put({ key, value: '{"format":99}' });
          transaction.oncomplete = () => resolve();
        };
      }),
    `queue/${shop.id}/${shop.cashier.userId}/later`,
  );
  await page.reload();
  await expect(page.getByText('1 operación retenida')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('no puede leer');
  await shot('unreadable');
});
