import { commands, queries } from '@pos/core';
import { buyerOf } from '../apps/server/src/testing/purchases';
import { button, dialog, expect, field, main, row, test } from './testing/fixtures';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const radio = (scope, name) => scope.getByRole('radio', { name });
async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await radio(dialog(page, label), option).click();
}

test('goods are bought from a new supplier, the cost is corrected, and some go back', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  const cement = await shop.addProduct({ stock: 10, cost: '300' });
  const state = async () => [await shop.stockOf(cement), (await shop.everything()).products[0].cost];
  await signIn(shop.accountant, '/purchases');
  await expect(main(page)).toContainText('Aún no hay compras ni gastos');
  await button(page, 'Registrar compra').click();
  await button(page, 'Guardar').click();
  await expect(page.getByText('Revise los campos marcados.')).toBeVisible();
  await expect(page.getByText('Complete este campo.')).toHaveCount(2);
  await shot('purchase-empty');

  await page.getByRole('combobox', { name: 'Suplidor' }).click();
  await button(page, 'Nuevo suplidor').click();
  const supplier = dialog(page, 'Nuevo suplidor');
  await field(supplier, 'Nombre').fill('Cementos del Caribe SRL');
  await field(supplier, 'RNC o cédula').fill('199999012');
  await button(supplier, 'Guardar').click();
  await expect(page.getByRole('combobox', { name: 'Suplidor' })).toHaveText(/Cementos del Caribe SRL/);
  await field(page, 'NCF').fill(' e310000000101 ');
  await button(page, 'Agregar producto').click();
  await button(dialog(page, 'Agregar producto'), /Cemento/).click();
  await field(page, 'Cantidad de Cemento 42.5kg').fill('20');
  await field(page, 'Costo de Cemento 42.5kg').fill('4,000');
  await button(page, 'Flete u otro concepto').click();
  await field(page, 'Descripción de línea 2').fill('Flete');
  await field(page, 'Costo de línea 2').fill('200');
  await choose(page, 'ITBIS de línea 2', 'Exento');
  await shot('purchase-lines');
  await button(page, 'Guardar').click();
  await expect(heading(page, 'Compra E310000000101')).toBeVisible();
  await expect(row(main(page), 'Servicios')).toContainText('RD$200.00');

  await button(page, 'Corregir').click();
  await field(page, 'Costo de Cemento 42.5kg').fill('400');
  await button(page, 'Guardar').click();
  await expect(main(page)).toContainText('Corrección · RD$9,640.00');
  expect(await state()).toEqual(['30', '366.6667']);

  await button(page, 'Nota de crédito').click();
  await field(page, 'NCF').fill('E340000000007');
  await field(page, 'Cantidad de Cemento 42.5kg').fill('21');
  await button(page, 'Guardar').click();
  await expect(main(page)).toContainText('Pasa de lo que queda por acreditar');
  await field(page, 'Cantidad de Cemento 42.5kg').fill('10');
  await expect(row(main(page), 'Baja la deuda')).toContainText('RD$4,720.00');
  await shot('supplier-note');
  await button(page, 'Guardar').click();
  await button(page, /Modifica a E310000000101/).click();
  await expect(main(page)).toContainText('RD$4,920.00');
  await shot('purchase');
  expect(await state()).toEqual(['20', '350.00']);

  await page.goto('/suppliers');
  await expect(main(page)).toContainText('RD$4,920.00');
  await shot('suppliers');
  await button(main(page), /Cementos del Caribe/).click();
  await expect(main(page)).toContainText('E340000000007');
  await shot('supplier');
  await button(page, 'Ver compras').click();
  await expect(main(page).getByRole('listitem')).toHaveText([/-RD\$4,720\.00/, /RD\$9,640\.00/]);
  await shot('purchases');
});

test("a person's fee is paid with withholding, corrected by someone else meanwhile, and voided", async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  const buyer = await buyerOf(shop, server);
  const person = await buyer.addSupplier({ name: 'Ana Pérez', taxId: '00199999996' });
  await signIn(shop.accountant, '/purchases');
  await button(page, 'Registrar gasto').click();
  await page.getByRole('combobox', { name: 'Suplidor' }).click();
  await button(page, /Ana Pérez/).click();
  await field(page, 'NCF').fill('E310000000012');
  await choose(page, 'Tipo de gasto', /Trabajos, suministros/);
  await field(page, 'Servicios').fill('10,000');
  await button(page, '18 %').click();
  await radio(page, 'Transferencia').click();
  await expect(main(page)).toContainText('Sin esa retención la DGII rechaza');
  await button(page, 'Retener ITBIS o ISR').click();
  await choose(page, 'Calcular según el caso', /Honorarios de una persona/);
  await button(page, 'Listo').click();
  await expect(row(main(page), 'Se paga')).toContainText('RD$8,500.00');
  await row(main(page), 'Se paga').scrollIntoViewIfNeeded();
  await shot('expense');
  await button(page, 'Guardar').click();
  await expect(heading(page, 'Gasto E310000000012')).toBeVisible();
  await expect(main(page)).toContainText('Pagada');

  await button(page, 'Corregir').click();
  await field(page, 'Concepto').fill('Iguala');
  const [fee] = (await shop.admin.call(queries.listPurchases)).items;
  const theirs = { expenseCode: '02', services: '10000', tax: '1800', description: 'Auditoría' };
  await shop.admin.call(commands.correctPurchase, buyer.correction(fee, theirs));
  await expect(page.getByText(/Administración cambió este comprobante/)).toBeVisible();
  await shot('purchase-conflict');
  await button(page, 'Empezar desde su versión').click();
  await expect(field(page, 'Concepto')).toHaveValue('Auditoría');
  await button(page, 'Volver').click();

  await button(page, 'Anular').click();
  const sheet = dialog(page, 'Anular E310000000012');
  await field(sheet, 'Motivo').fill('Es de otro negocio');
  await shot('purchase-void');
  await button(sheet, 'Anular').click();
  await expect(main(page)).toContainText('Anulación · Es de otro negocio');
  expect(await buyer.owed(person)).toBe('0.00');
});
