import { addDays, dayOf, expectedInShift, queries } from '@pos/core';
import { accountOf } from '../apps/server/src/testing';
import { buyerOf } from '../apps/server/src/testing/purchases';
import { button, dialog, expect, field, main, row, test } from './testing/fixtures';

test('an accountant collects with withholding, reverses it, uses an advance and sends the statement', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  const customer = await shop.addCustomer({ taxId: '101000007', phone: '8295550123', email: 'pagos@example.com' });
  const account = accountOf(shop, customer);
  const [small, large] = [await account.sell('590'), await account.sell('118000')];
  const balanceOf = async ({ id }) => (await shop.admin.call(queries.getDocument, { id })).balance;
  await signIn(shop.accountant, '/accounts');
  await expect(button(page, /Constructora del Este/)).toContainText('RD$118,590.00');
  await shot('accounts');
  await button(page, /Constructora del Este/).click();
  await button(page, 'Registrar cobro').click();

  await page.getByRole('radio', { name: 'Elegir' }).click();
  await page.getByRole('checkbox', { name: /F-000002/ }).click();
  await button(page, 'Retención de F-000002').click();
  await field(page, 'ITBIS retenido').fill('18,000.01');
  await button(page, 'Listo').click();
  await expect(dialog(page, 'Retención de F-000002')).toContainText('Pasa del ITBIS');
  await page.getByRole('combobox', { name: 'Calcular según el caso' }).click();
  await page.getByRole('radio', { name: /Proveedor del Estado/ }).click();
  await expect(field(page, 'ISR retenido')).toHaveValue('5000.00');
  await shot('withholding');
  await button(page, 'Listo').click();
  await expect(field(page, 'Monto recibido')).toHaveValue('113000.00');
  await field(page, 'Referencia').fill('BHD 4471');
  await shot('payment-form');
  await button(page, 'Confirmar cobro').click();
  await expect(page.getByRole('heading', { name: 'Cobro RI-000001' })).toBeVisible();
  await shot('payment');
  expect([await balanceOf(small), await balanceOf(large)]).toEqual(['590.00', '0.00']);

  await button(page, 'Anular').click();
  await field(page, 'Motivo').fill('Era de otro cliente');
  await shot('reverse');
  await button(page, 'Anular RI-000001').click();
  await expect(main(page)).toContainText('Fue anulado con AN-000001');
  expect(await balanceOf(large)).toBe('118000.00');

  await account.pay('1000', { allocations: [] });
  await button(page, 'Ver la cuenta').click();
  await expect(main(page)).toContainText('Hay RD$1,000.00 a favor sin aplicar');
  await shot('account');
  await button(page, 'Devolver').click();
  await field(page, 'Monto').fill('100');
  await shot('refund');
  await button(page, 'Registrar reembolso').click();
  await expect(page.getByRole('heading', { name: 'Reembolso RE-000001' })).toBeVisible();
  await button(page, 'Ver la cuenta').click();
  await button(page, 'Aplicar a documentos').click();
  await expect(dialog(page, 'Aplicar saldo a favor')).toContainText('Abono RD$310.00');
  await shot('apply-credit');
  await button(page, 'Aplicar').click();
  await expect(button(page, /F-000002/)).toContainText('RD$117,690.00');
  await page.getByRole('tab', { name: 'Historial' }).click();
  await expect(button(page, /Reembolso RE-000001/)).toContainText('RD$117,690.00');
  await shot('account-history');

  await button(page, 'Estado de cuenta').click();
  const saved = page.waitForEvent('download');
  await button(page, 'PDF').click();
  expect((await saved).suggestedFilename()).toMatch(/^Estado-constructora-del-este-srl-.*\.pdf$/);
  await shot('statement');
  await button(page, 'Correo').click();
  await button(page, 'Enviar').click();
  await expect(dialog(page, 'Enviar por correo')).toContainText('pagos@example.com ·');

  await page.goto('/accounts?tab=payments');
  await expect(button(page, /RI-000001/)).toContainText('Anulado');
  await shot('payments');

  const buyer = await buyerOf(shop, server);
  await buyer.buy({ day: addDays(dayOf(server.now()), -40), payment: { method: 'transfer', itbisWithheld: '540' } });
  await button(page, /PG-000001/).click();
  await button(page, 'Anular').click();
  await expect(dialog(page, 'Anular PG-000001')).toContainText('Si ya los declaró, tendrá que rectificarlos');
});

test('a cashier collects a debt into the shift, and offline can spend credit in favour but not collect', async ({
  page,
  context,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  const account = accountOf(shop, await shop.addCustomer());
  await account.sell('300');
  const shift = await shop.openShift();
  await signIn(shop.cashier, '/till');
  await till.choose('Cobrar una deuda');
  await button(dialog(page, 'Cobrar una deuda'), /Constructora.*Debe RD\$300.00/).click();
  await button(page, 'Todo: RD$300.00').click();
  await field(page, 'Monto recibido').fill('700');
  await field(page, 'Efectivo entregado').fill('1000');
  await expect(row(page, 'Devuelta')).toContainText('RD$300.00');
  await shot('collect');
  await button(page, 'Confirmar cobro').click();
  await button(page, 'Volver a la caja').click();

  await till.add('Cemento');
  await context.setOffline(true);
  await till.choose('Cobrar una deuda');
  await expect(dialog(page, 'Cobrar una deuda')).toContainText('cuando vuelva la conexión');
  await button(dialog(page, 'Cobrar una deuda'), 'Cerrar').click();
  await till.pickCustomer('Constructora.*A favor');
  await till.charge();
  await till.tender('Saldo a favor: RD$400.00');
  await shot('store-credit');
  await button(page, /^Agregar/).click();
  await till.tender('Efectivo', '131');
  await till.confirm();
  await context.setOffline(false);
  const read = () => shop.admin.call(queries.getShift, { id: shift.id });
  await expect.poll(async () => (await read()).totals).toMatchObject({ sales: '531.00', storeCredit: '400.00' });
  expect(expectedInShift(await read()).cash).toBe(183_100);
  expect(await account.read()).toMatchObject({ charges: [], credits: [] });
});
