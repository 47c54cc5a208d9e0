import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { commands } from '@pos/core';
import { readLiteralSheets } from '@pos/sheets';
import { button, expect, main, test } from './testing/fixtures';

test('the owner follows the day from Home into the reports and prints a closing; a seller sees only their own', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  const { admin, seller, cashier } = shop;
  const cement = await shop.addProduct({ cost: '300', stock: 10, minStock: '5' });
  const { id: customerId } = await shop.addCustomer();
  const sell = (person, qty, method, amount, more = {}) =>
    person.call(commands.issueInvoice, {
      id: randomUUID(),
      lines: [{ productId: cement.id, qty }],
      payments: [{ method, amount }],
      ...more,
    });
  const invoice = await sell(seller, '3', 'credit', '1593', { customerId });
  const returned = [{ lineId: invoice.lines[0].id, qty: '1' }];
  await admin.call(commands.issueCreditNote, { id: randomUUID(), invoiceId: invoice.id, lines: returned });
  await server.sql(
    `with stamp as (select set_config('app.version', '1', true))
    update account_entries set due_on = '2020-01-01' from stamp where id = $1`,
    [invoice.id],
  );
  await page.addInitScript(() => {
    window.print = () => Object.assign(window.top, { printed: document.body.textContent });
  });

  await signIn(admin);
  await expect(button(page, /^Vendido hoy/)).toContainText(/RD\$1,062\.00.*1 venta.*Ganancia\sRD\$300\.00/s);
  await expect(button(page, /^Deudas vencidas/)).toContainText('RD$1,062.00');
  await expect(button(page, /^Por reponer/)).toContainText('Nada está bajo su mínimo');
  const shift = await shop.openShift();
  await sell(cashier, '4', 'cash', '2200');
  await expect(button(page, /^Vendido hoy/)).toContainText('RD$3,186.00');
  await expect(button(page, /^Cajas abiertas/)).toContainText('Caja uno: RD$2,124.00');
  await expect(button(page, /^Por reponer/)).toContainText('Cemento');
  await shot('home-today');

  await button(page, /^Vendido hoy/).click();
  await expect(main(page)).toContainText(
    /Total vendido\s*RD\$3,186\.00.*Ganancia\s*RD\$900\.00.*Devoluciones\s*RD\$531\.00/,
  );
  for (const [tab, rows] of Object.entries({
    Producto: [/Cemento.*RD\$3,186\.00/],
    Cliente: [/Consumidor final.*RD\$2,124\.00/, /Constructora.*RD\$1,062\.00/],
    Pago: [/Efectivo.*RD\$2,124\.00/, /Crédito.*RD\$1,062\.00/],
    Vendedor: [/Caja uno.*RD\$2,124\.00/, /Ventas.*RD\$1,062\.00/],
  })) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(main(page).getByRole('listitem')).toHaveText(rows);
  }
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Exportar').click()]);
  const [sheet] = await readLiteralSheets(readFileSync(await download.path()));
  expect(sheet.rows.map(({ cells }) => cells[0].text)).toEqual(['Vendedor', 'Caja uno', 'Ventas']);
  await page.getByRole('tab', { name: '7 días' }).click();
  await expect(page.getByRole('img', { name: 'Gráfico de ventas por día' })).toBeVisible();
  await page.getByRole('radio', { name: 'Inventario' }).click();
  await expect(main(page)).toContainText(/Valor del inventario\s*RD\$1,200\.00/);

  await cashier.call(commands.closeShift, { id: shift.id, counted: { cash: '3100', card: '0', transfer: '0' } });
  await page.getByRole('radio', { name: 'Cuadres' }).click();
  await button(main(page), /Caja uno.*Faltante RD\$24\.00/).click();
  await button(page, 'Imprimir').click();
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toMatch(/Esperado\s*3,124\.00\s*Contado\s*3,100\.00.*RD\$24\.00/s);
  await shot('closing-print');

  await signIn(seller);
  await expect(button(page, /^Mis ventas del mes/)).toContainText('RD$1,062.00');
  await expect(main(page)).not.toContainText(/Vendido hoy|Ganancia|Reportes/);
  await shot('home-seller');
  await button(page, /^Mis ventas del mes/).click();
  await expect(main(page).getByRole('listitem')).toHaveText([/RD\$1,062\.00/]);
  await shot('own-sales');
  await page.goto('/reports');
  await expect(page.getByText('Su rol no permite ver esta pantalla.')).toBeVisible();
});
