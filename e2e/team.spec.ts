import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { codeMailedTo } from '../apps/server/src/testing';
import { button, createTestShop, dialog, expect, field, main, PASSWORD, PIN, test } from './testing/fixtures';

const secret = (scope, label) => scope.getByLabel(label, { exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function choosePin(page, pin) {
  const sheet = page.getByRole('dialog');
  await expect(sheet.locator('input')).toHaveCount(2);
  for (const input of await sheet.locator('input').all()) await input.fill(pin);
  await button(sheet, 'Guardar').click();
  await expect(sheet).toBeHidden();
}

test('an invited cashier signs in by code and sells, gets a new PIN, and is cut off when deactivated', async ({
  page,
  server,
  shop,
  signIn,
  till,
  shot,
}) => {
  const email = `yolanda-${randomUUID().slice(0, 4)}@correo.test`;
  await shop.addProduct();
  await signIn(shop.admin, '/settings');
  await expect(button(page, /Usuarios/)).toBeVisible();
  await shot('settings');
  await button(page, /Usuarios/).click();
  await button(page, 'Invitar').click();
  await field(page, 'Nombre').fill('Yolanda Peña');
  await field(page, 'Correo').fill(email);
  await shot('invite');
  const { code } = await codeMailedTo(server, email, () => button(page, 'Enviar invitación').click());
  await expect(button(page, /Yolanda Peña.*No enviado/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await shot('team');
  await button(page, /Yolanda Peña/).click();
  await expect(dialog(page, 'Yolanda Peña')).toContainText('Este servidor no envía correos');
  await shot('member-invited');

  await page.goto(`/sign-in?invited=${encodeURIComponent(email)}`);
  await field(page, 'Código').fill(code === '0000 0000' ? '11111111' : '00000000');
  await button(page, 'Entrar').click();
  await expect(page.getByRole('alert')).toContainText('El código no es correcto');
  await shot('invitation');
  await field(page, 'Código').fill(code);
  await button(page, 'Entrar').click();
  await button(main(page), /Punto de venta/).click();
  await choosePin(page, '1111');
  const { id } = (await shop.admin.call(queries.listMembers)).items.find((member) => member.email === email);
  await shop.admin.call(commands.resetPin, { id });
  await till.openShift('500', '1111');
  await choosePin(page, PIN);
  await till.openShift('500', PIN);
  await till.sell('Cemento');
  await expect
    .poll(async () => (await shop.admin.call(queries.listDocuments)).items)
    .toMatchObject([{ total: '531.00' }]);

  await page.goto('/account');
  await button(page, /Crear contraseña/).click();
  const reset = await codeMailedTo(server, email, () => button(page, 'Enviar código').click());
  await field(page, 'Código').fill(reset.code);
  await secret(page, 'Nueva contraseña').fill(PASSWORD);
  await shot('password-by-code');
  await button(page, 'Guardar').click();
  await expect(button(page, /Cambiar contraseña/)).toBeVisible();
  await expect(main(page)).toContainText('Este equipo');
  await shot('account');

  await page.goto('/till');
  await till.add('Cemento');
  await shop.admin.call(commands.changeMember, { id, active: false });
  await expect(page.getByText('Su cuenta no tiene acceso a ningún negocio')).toBeVisible();
  await expect(page.getByText(/Cemento/)).toHaveCount(0);
});

test('an administrator manages people and devices, reads the trail, and takes nothing into a new business', async ({
  page,
  server,
  shop,
  till,
  shot,
}) => {
  const product = await shop.addProduct({ stock: 8 });
  await shop.addProduct({ id: product.id, price: '475', tracksStock: true });
  await shop.addCustomer();
  const phone = await shop.seller.onPhone();
  await shop.openShift(shop.admin);
  await page.goto('/');
  await field(page, 'Correo').fill(shop.admin.email);
  await shot('sign-in');
  await button(page, 'Olvidé mi contraseña').click();
  const { code } = await codeMailedTo(server, shop.admin.email, () => button(page, 'Enviar código').click());
  await field(page, 'Código').fill(code);
  await secret(page, 'Nueva contraseña').fill('la-segunda-clave');
  await shot('sign-in-code');
  await button(page, 'Entrar').click();
  await button(main(page), /Ajustes/).click();

  await button(page, /Usuarios/).click();
  await button(page, /Administración \(usted\)/).click();
  await button(page, 'Desactivar').click();
  await button(dialog(page, 'Desactivar'), 'Desactivar').click();
  await expect(page.getByRole('alert')).toContainText('necesita un administrador activo');
  await shot('member');
  await button(dialog(page, 'Administración'), 'Cerrar').click();
  await button(page, /Caja uno/).click();
  await page.getByRole('combobox', { name: /^Rol/ }).click();
  await page.getByRole('radio', { name: /Vendedor/ }).click();
  await button(page, 'Guardar').click();
  await expect(button(page, /Caja uno.*Vendedor/)).toBeVisible();

  await button(page, 'Volver').click();
  await button(page, /Equipos/).click();
  const revoke = button(page, 'Quitar acceso: Teléfono, Ventas');
  await expect(revoke).toBeVisible();
  await shot('devices');
  await revoke.click();
  await button(dialog(page, 'Quitar acceso'), 'Quitar acceso').click();
  await expect(revoke).toBeHidden();
  expect(await phone.refusal(queries.pull)).toMatchObject({ status: 401 });

  await button(page, 'Volver').click();
  await button(page, /Historial de cambios/).click();
  await expect(main(page)).toContainText('Cajero → Vendedor');
  await shot('audit');
  await page.getByRole('combobox', { name: 'Tema' }).click();
  await page.getByRole('radio', { name: 'Precios' }).click();
  await expect(main(page).getByRole('listitem')).toHaveText([/RD\$450.00 → RD\$475.00.*Administración/s]);
  await button(page, /Cemento/).click();
  await expect(dialog(page, 'Precio')).toContainText('Ficha del producto');
  await shot('audit-event');

  await page.goto('/till');
  await till.add('Cemento');
  await till.pickCustomer('Constructora');
  await page.goto('/settings/new-business');
  await field(page, /^RNC/).fill('101000007');
  await field(page, 'Razón social').fill('Colmado La Luna SRL');
  await field(page, 'Dirección').fill('Calle 2');
  await shot('new-business');
  await button(page, 'Crear negocio').click();
  await expect(heading(page, 'Colmado La Luna SRL')).toBeVisible();
  await button(main(page), /Punto de venta/).click();
  await choosePin(page, PIN);
  await till.openShift('0', PIN);
  await expect(main(page)).toContainText('Aún no hay productos');
  // Hidden screens count too.
  await expect(page.locator('body')).not.toContainText(/Cemento|Constructora|Ferretería|560\.50/);

  const other = await createTestShop(server, { legalName: 'Repuestos El Sol SRL' });
  await other.admin.call(commands.inviteMember, { name: 'Contable', email: shop.admin.email, role: 'accountant' });
  await page.goto('/account');
  await button(page, /Cambiar contraseña/).click();
  await secret(page, 'Contraseña actual').fill('la-segunda-clave');
  await secret(page, 'Nueva contraseña').fill(PASSWORD);
  await shot('password');
  await button(page, 'Guardar').click();
  await button(page, /Cambiar de negocio.*1 invitación/).click();
  await expect(button(page, 'Aceptar')).toBeVisible();
  await shot('picker-invitation');
  await button(page, 'Aceptar').click();
  await expect(heading(page, 'Repuestos El Sol SRL')).toBeVisible();

  await page.goto('/account');
  await button(page, /Cambiar de negocio/).click();
  await button(page, /Ferretería Prueba/).click();
  await button(main(page), /Punto de venta/).click();
  await expect(await till.openCart()).toContainText('Constructora');
  await expect(page.locator('body')).not.toContainText('La Luna');
});
