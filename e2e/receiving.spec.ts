import { commands, queries } from '@pos/core';
import { listInDirectory } from '../apps/server/src/testing/receiving';
import { button, createTestShop, expect, field, freeTextSale, main, test } from './testing/fixtures';

test("a supplier's e-CF arrives, becomes a purchase, and the supplier sees it approved", async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  const supplier = await createTestShop(server, { legalName: 'Distribuidora del Cibao SRL' });
  for (const business of [shop, supplier]) listInDirectory(server.simulator, server, await business.authorize());
  await shop.addProduct({ stock: 0 });
  const nails = await shop.addProduct({ name: 'Clavo de acero', stock: 0 });
  const invoice = await supplier.admin.call(
    commands.issueInvoice,
    freeTextSale({
      ecfType: 'E31',
      buyer: { taxId: shop.profile.rnc, name: shop.profile.legalName },
      lines: [...freeTextSale().lines, { description: 'Clavos caja 12', qty: '5', unitPrice: '120', tax: '18' }],
      payments: [{ method: 'transfer', amount: '1770' }],
    }),
  );
  const xml = await supplier.admin.call(queries.getDocumentXml, { id: invoice.id });
  async function upload(content) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Subir XML').click()]);
    await chooser.setFiles({ name: 'factura.xml', mimeType: 'text/xml', buffer: Buffer.from(content) });
  }

  await signIn(shop.accountant);
  await expect(main(page)).toContainText('1 e-CF recibido por revisar', { timeout: 20_000 });
  await shot('inbox-link');
  await button(page, /por revisar/).click();
  await upload(String(xml).replace('1770.00', '1870.00'));
  await expect(page.getByRole('alert')).toContainText('cambió después de firmado');
  await shot('inbox');
  await upload(xml);

  await expect(page.getByRole('combobox', { name: 'Producto para Cemento 42.5kg' })).toContainText('Cemento');
  await page.getByRole('combobox', { name: 'Producto para Clavos caja 12' }).click();
  await button(page, /Clavo de acero/).click();
  await field(page, 'Unidades en cada Clavos caja 12').fill('12');
  await shot('received');
  await button(page, 'Aprobar y registrar').click();
  await expect(main(page).getByText('Recibida', { exact: true })).toHaveCount(2, { timeout: 20_000 });
  await shot('received-recorded');
  await button(page, 'Ver la compra').click();
  await expect(page.getByRole('heading', { name: `Compra ${invoice.encf}` })).toBeVisible();
  expect(await shop.stockOf(nails)).toBe('60');

  await page.evaluate(() => localStorage.clear());
  await signIn(supplier.admin, `/documents/${invoice.id}`);
  await expect(main(page)).toContainText('Aprobada por el comprador');
  await shot('buyer-exchange');
});
