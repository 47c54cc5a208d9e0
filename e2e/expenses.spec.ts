import { ECF_TYPES, sequenceExpires } from '@pos/core';
import { buyerOf } from '../apps/server/src/testing/purchases';
import { button, dialog, expect, field, main, row, test } from './testing/fixtures';

async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await dialog(page, label).getByRole('radio', { name: option }).click();
}

test('an E41, an E43 and an E47 are issued from the purchase form and accepted @computer', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  await shop.authorize(
    ECF_TYPES.map((ecfType) => ({ ecfType, expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null })),
  );
  const { addSupplier } = await buyerOf(shop, server);
  const person = await addSupplier({ name: 'Ramón Peña', taxId: '00199999996' });
  const foreigner = await addSupplier({ name: 'Cloud Tools LLC' });
  const radio = (name) => page.getByRole('radio', { name });
  const ecfRow = (encf) => button(page, new RegExp(`${encf}.*Acept`));
  async function fill(type, services) {
    await choose(page, 'Tipo de comprobante', new RegExp(type));
    await choose(page, 'Tipo de gasto', /^02/);
    await field(page, 'Servicios').fill(services);
  }
  async function issue(type) {
    await shot(`${type}-form`);
    await button(page, `Emitir ${type}`).click();
    await expect(ecfRow(`${type}0000000001`)).toBeVisible({ timeout: 20_000 });
    await shot(`${type}-purchase`);
  }

  await signIn(shop.accountant, `/purchases/new?by=amount&supplier=${person.id}`);
  await fill('E41', '10,000');
  await button(page, '18 %').click();
  await shot('E41-start');
  await choose(page, 'Tipo de servicio', /Honorarios/);
  await expect(row(main(page), 'Recibe el suplidor')).toContainText('RD$8,500.00');
  await radio('A crédito').click();
  await issue('E41');
  await button(page, 'Corregir').click();
  await choose(page, 'Tipo de gasto', /^03/);
  await shot('E41-correction');
  await button(page, 'Guardar').click();
  await expect(main(page)).toContainText('Corrección · RD$11,800.00');
  await button(page, 'Pagar').click();
  await expect(main(page)).toContainText('RD$3,300.00');
  await shot('E41-payment');
  await button(page, 'Confirmar pago').click();
  await expect(page).toHaveURL(/accounts\/payments/);
  await expect(main(page)).toContainText('RD$8,500.00');

  await page.goto('/purchases/new?by=amount');
  await fill('E43', '150');
  await radio('Tarjeta').click();
  await issue('E43');
  await button(page, 'Anular').click();
  const voiding = dialog(page, /Anular/);
  await field(voiding, 'Motivo').fill('Repetido');
  await button(voiding, 'Anular').click();
  await expect(ecfRow('E340000000001')).toBeVisible({ timeout: 20_000 });

  await page.goto(`/purchases/new?by=amount&supplier=${foreigner.id}`);
  await fill('E47', '1000');
  await field(page, 'Identificación extranjera').fill('US-884411');
  await radio('Transferencia').click();
  await expect(row(main(page), 'Se paga')).toContainText('RD$730.00');
  await issue('E47');
  await ecfRow('E470000000001').click();
  await expect(page).toHaveURL(/documents\//);
  await expect(main(page)).toContainText('Cloud Tools LLC');
  await shot('E47-document');
});
