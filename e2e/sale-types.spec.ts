import { randomUUID } from 'node:crypto';
import { commands, dayOf, ECF_TYPES, formatDay, queries, sequenceExpires } from '@pos/core';
import { button, createTestShop, dialog, expect, field, main, row, test } from './testing/fixtures';

const confirm = (page, title) => button(dialog(page, title), 'Confirmar').click();
const receiptType = (page) => page.getByRole('combobox', { name: 'Comprobante' });

async function fiscalShop(server, profile = {}) {
  const shop = await createTestShop(server, profile);
  await shop.authorize(
    ECF_TYPES.map((ecfType) => ({ ecfType, expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null })),
  );
  return shop;
}

async function choose(page, select, option) {
  await select.click();
  await page.getByRole('radio', { name: option }).click();
}

async function addCement(page, isPhone) {
  if (isPhone) await button(page, 'Producto').click();
  const search = (isPhone ? dialog(page, 'Producto') : main(page)).getByRole('searchbox');
  await search.fill('cemento');
  await search.press('Enter');
}

async function invoice(page, method) {
  await button(page, 'Facturar').click();
  await page.getByRole('radio', { name: method, exact: true }).click();
  await button(page, 'Emitir factura').click();
}

async function expectAccepted(page, name, encf, total) {
  await expect(row(main(page), `e-NCF · ${name}`)).toContainText(encf);
  await expect(main(page)).toContainText(total);
  await expect(main(page)).toContainText('La DGII aceptó este comprobante');
}

test('an E44, an E45, an E46 and an E33 are each issued from their screen @computer', async ({
  page,
  server,
  signIn,
  isPhone,
  shot,
}) => {
  const shop = await fiscalShop(server, { pricesIncludeTax: true, sellerDiscountCap: '0' });
  const cement = await shop.addProduct({ price: '100' });
  const [zone, ministry] = [
    await shop.addCustomer({ name: 'Zona Franca Norte', taxId: '101000007', ecfType: 'E44' }),
    await shop.addCustomer({ name: 'Ministerio de Obras', taxId: '401506254', ecfType: 'E45' }),
  ];
  const lines = [{ productId: cement.id, qty: '1', unitPrice: '200' }];
  const quote = await shop.seller.call(commands.saveDocument, { id: randomUUID(), type: 'quote', lines });
  await signIn(shop.seller, `/documents/new?type=invoice&from=${quote.id}`);
  await page.getByRole('combobox', { name: 'Cliente' }).click();
  await button(dialog(page, 'Cliente'), new RegExp(zone.name)).click();
  await expect(main(page)).toContainText('RD$169.49');
  await choose(page, receiptType(page), 'Consumo');
  await expect(main(page)).toContainText('RD$200.00');
  await choose(page, receiptType(page), 'Régimen especial');
  await addCement(page, isPhone);
  await shot('editor-e44');
  await invoice(page, 'Crédito');
  await expectAccepted(page, 'Régimen especial', 'E440000000001', 'RD$254.24');

  await page.goto('/customers/new');
  await field(page, 'Nombre').fill('Quincaillerie du Nord');
  await field(page, 'Pasaporte o ID extranjero').fill('HT-778');
  await receiptType(page).click();
  await shot('receipt-types');
  await page.getByRole('radio', { name: 'Exportación' }).click();
  await shot('customer-usual-type');
  await button(page, 'Guardar').click();
  await expect(field(page, 'Nombre')).toBeHidden();
  const exporter = (await shop.everything()).customers.find(({ foreignId }) => foreignId === 'HT-778');
  await page.goto(`/documents/new?type=invoice&customer=${exporter.id}`);
  await addCement(page, isPhone);
  await invoice(page, 'Transferencia');
  await expectAccepted(page, 'Exportación', 'E460000000001', 'RD$84.75');
  await shot('detail-e46');

  await page.goto(`/documents/new?type=invoice&customer=${ministry.id}`);
  await addCement(page, isPhone);
  await invoice(page, 'Crédito');
  await expectAccepted(page, 'Gubernamental', 'E450000000001', 'RD$100.00');

  await signIn(shop.accountant, new URL(page.url()).pathname);
  page.on('dialog', (warning) => warning.accept());
  await button(page, 'Hacer nota de débito').click();
  await field(page, 'Concepto').fill('Flete');
  await field(page, 'Monto sin ITBIS').fill('1,000');
  await shot('debit-note');
  // The note lands, and the power goes before anything more is heard.
  await page.route('**/api/**/documents/*', (route) => route.abort());
  await page.route('**/debit-notes/*', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Emitir nota de débito').click();
  await confirm(page, 'Emitir nota de débito');
  await expect(page.getByText('no se duplicará')).toBeVisible();
  const address = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(address);
  await expectAccepted(page, 'Nota de débito', 'E330000000001', 'RD$1,180.00');
  await expect(row(main(page), 'Corrige montos de')).toContainText('E450000000001');
  await expect(row(main(page), 'Pendiente de cobro')).toContainText('RD$1,180.00');
  await shot('detail-e33');
  await button(page, 'Factura F-000003').click();
  await expect(button(page, /Nota de débito ND-000001/)).toBeVisible();
});

test('the till gives an E31 for an E32, and a paper receipt is entered once @computer', async ({
  page,
  server,
  signIn,
  till,
  isPhone,
  shot,
}) => {
  const shop = await fiscalShop(server, { allowNegativeStock: false });
  const cement = await shop.addProduct({ stock: 1 });
  await shop.addCustomer({ taxId: '101000007', ecfType: 'E31' });
  await shop.addCustomer({ name: 'Zona Franca Norte', foreignId: 'PA-1', ecfType: 'E44' });
  await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.pickCustomer('Constructora');
  await expect(till.cart.getByRole('radio', { name: /E31/ })).toBeChecked();
  await till.pickCustomer('Zona Franca');
  await expect(till.cart).toContainText('que la caja no emite');
  await expect(till.cart.getByRole('radio', { name: /E32/ })).toBeChecked();
  await shot('till-usual-type');
  await till.pickCustomer('Consumidor final');
  await till.closeCart();
  await till.sell('Cemento');
  await expect(main(page)).toContainText('La DGII aceptó este comprobante');
  await till.next();

  await till.choose('Cambiar por crédito fiscal');
  await field(page, 'Número de factura o e-NCF').fill('E320000000001');
  await button(page, 'Buscar factura').click();
  await field(page, 'RNC o cédula').fill('401506254');
  await field(page, 'Nombre del comprador').fill('Taller Peña');
  await shot('upgrade');
  await button(page, 'Emitir crédito fiscal').click();
  await confirm(page, 'Emitir crédito fiscal');
  await expectAccepted(page, 'Crédito fiscal', 'E310000000001', 'Taller Peña');
  await expect(row(main(page), 'Reemplaza al de consumo')).toContainText('E320000000001');
  await shot('detail-upgraded');

  async function enterPaper() {
    await signIn(shop.seller, '/documents');
    await button(page, 'Nuevo documento').click();
    await button(page, /Comprobante de papel/).click();
    await field(page, 'NCF del papel').fill('b0200000007');
    await field(page, 'Fecha del papel').fill(formatDay(dayOf(server.now())));
    await addCement(page, isPhone);
    await shot('paper');
    await invoice(page, 'Efectivo');
  }
  await enterPaper();
  await expectAccepted(page, 'Consumo', 'E320000000002', 'RD$531.00');
  await expect(row(main(page), 'Reemplaza al de papel')).toContainText('B0200000007');
  await enterPaper();
  await expect(field(page, 'NCF del papel')).toHaveAttribute('aria-invalid', 'true');
  await shot('paper-again');
  expect((await shop.admin.call(queries.listDocuments, {})).items).toHaveLength(2);
  expect(await shop.stockOf(cement)).toBe('-1');
});
