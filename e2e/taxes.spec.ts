import { readFileSync } from 'node:fs';
import { commands, dayOf, monthBefore } from '@pos/core';
import { grantRole } from '../apps/server/src/features/accounts';
import { buyerOf } from '../apps/server/src/testing/purchases';
import { button, createTestShop, dialog, expect, field, freeTextSale, main, test } from './testing/fixtures';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

test('an accountant checks, exports and closes a month, and a late sale flags it until it is reopened', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  const month = monthBefore(dayOf(server.now()).slice(0, 7));
  const [day, period] = [`${month}-10`, month.replace('-', '')];
  const { rnc } = shop.profile;
  await shop.authorize();
  await server.sql(
    "with stamp as (select set_config('app.version', '1', true)) update businesses set authorized_at = '2020-01-01' from stamp where id = $1",
    [shop.id],
  );
  const onPaper = (ncf, more = {}) =>
    shop.admin.call(commands.issueInvoice, freeTextSale({ paper: { ncf, issuedOn: day }, ...more }));
  await onPaper('B0100000005', { buyer: { taxId: '101000007', name: 'Constructora del Este SRL' } });
  await onPaper('B0200000077');
  const buyer = await buyerOf(shop, server);
  const person = await buyer.addSupplier({ name: 'Ramón Peña', taxId: '00199999996' });
  const fees = { expenseCode: '02', services: '1000', tax: '180', payment: { method: 'transfer' } };
  await buyer.buy({ ...fees, day, supplierId: person.id, ncf: 'E310000000012' });
  const other = await createTestShop(server, { legalName: 'Colmado La Esquina SRL' });
  await server.running.services.db.transaction((tx) => grantRole(tx, other.id, shop.accountant.userId, 'accountant'));

  await signIn(shop.accountant);
  await button(page, /Ferretería Prueba/).click();
  // A business that was set up today opens on this month.
  await button(main(page), /Impuestos/).click();
  await expect(page.getByText(/^En curso/)).toBeVisible();
  await page.goto(`/taxes?month=${month}`);
  await button(page, /Pagos sin la retención de ITBIS/).waitFor();
  await shot('taxes-month');
  await button(page, /Pagos sin la retención de ITBIS/).click();
  await button(page, /E310000000012/).click();
  await expect(page).toHaveURL(/\/purchases\//);
  await page.goto(`/taxes?month=${month}&tab=606`);
  expect(await download(page, 'Descargar TXT: 606 · Compras')).toEqual({
    name: `DGII_F_606_${rnc}_${period}.TXT`,
    text: `606|${rnc}|${period}|1\r\n00199999996|2|02|E310000000012||${period}10|${period}10|1000.00||1000.00|180.00||||180.00||||||||02`,
  });
  await shot('taxes-606');

  await tab(page, '607').click();
  expect((await download(page, 'Descargar TXT: 607 según la norma')).text).toMatch(
    /\|1\r\n101000007\|1\|B0100000005\|/,
  );
  expect((await download(page, 'Descargar TXT: 607 completo')).name).toBe(`COPIA_DGII_F_607_${rnc}_${period}.TXT`);
  await expect(button(page, /Monto facturado/)).toContainText('RD$900.00');
  await shot('taxes-607');

  await tab(page, '608').click();
  await expect(page.getByText('declárelo en cero')).toBeVisible();
  await button(page, 'Registrar NCF anulado').click();
  await page.getByRole('textbox', { name: 'NCF', exact: true }).fill('b0100000006');
  await page.getByRole('combobox', { name: /Motivo/ }).click();
  await page.getByRole('radio', { name: /Impresión defectuosa/ }).click();
  await shot('taxes-608-form');
  await button(page, 'Guardar').click();
  await button(page, 'Descargar TXT: 608 · Anulados').waitFor();
  await shot('taxes-608');

  await tab(page, 'ITBIS').click();
  await button(page, 'Tarjetas y saldo anterior').click();
  await field(page, 'ITBIS retenido en cobros con tarjeta').fill('4');
  await button(page, 'Guardar').click();
  await expect(button(page, /ITBIS a pagar/)).toContainText('RD$140.00');
  await shot('taxes-itbis');
  await button(page, /Facturas al 18 %/).click();
  await button(page, /B0200000077/).waitFor();
  await shot('taxes-entries');
  await page.goBack();
  await page.getByRole('radio', { name: 'IT-1' }).click();
  await expect(button(page, /Diferencia a pagar/)).toContainText('RD$140.00');
  await shot('taxes-it1');
  await page.getByRole('radio', { name: 'Anexo A' }).click();
  await expect(button(page, /Comprobantes de consumo/)).toContainText('RD$900.00');
  await shot('taxes-annex');
  await button(page, 'Otro período').click();
  await field(page, 'Desde').fill(`05/${month.slice(5)}/${month.slice(0, 4)}`);
  // What was typed for the month is not part of another period.
  await expect(button(page, /ITBIS a pagar/)).toContainText('RD$144.00');
  await shot('taxes-period');
  await page.goBack();

  await tab(page, 'Mes').click();
  await button(page, 'Cerrar el mes').click();
  await shot('taxes-closing');
  await button(dialog(page, /¿Cerrar/), 'Cerrar el mes').click();
  await expect(page.getByText(/El mes está cerrado/)).toBeVisible();
  await expect(button(page, 'Reabrir el mes')).toHaveCount(0);

  await onPaper('B0200000078');
  await button(page, 'Mis negocios').click();
  await expect(button(page, /Ferretería Prueba/)).toContainText('Cambió tras el cierre');
  await expect(button(page, /Colmado La Esquina/)).toContainText('En cero');
  await shot('taxes-businesses');
  await button(page, /Colmado La Esquina/).click();
  await expect(page.getByText(/El mes no tiene compras ni ventas/)).toBeVisible();
  await expect(main(page)).toContainText('Lo que vendió o compró antes falta en estas cifras');

  await page.context().clearCookies();
  await page.evaluate(() => localStorage.clear());
  await signIn(shop.admin);
  await button(page, 'Ver el mes').waitFor();
  await shot('home-flagged');
  await button(page, 'Ver el mes').click();
  await button(page, 'Reabrir el mes').waitFor();
  await shot('taxes-flagged');
  await button(page, 'Reabrir el mes').click();
  await field(page, 'Motivo').fill('Llegó una factura de papel');
  await button(dialog(page, 'Reabrir el mes'), 'Reabrir el mes').click();
  await expect(page.getByText(/Reabierto por Administración.*Llegó una factura de papel/)).toBeVisible();
  await expect(button(page, /607 · Ventas/)).toContainText('3 registros');
});
