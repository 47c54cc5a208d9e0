import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
/** The screen in front; those behind it stay in the page, hidden. */
export const main = (page) => page.getByRole('main');
/** A label with its figure. */
export const row = (scope, label) => scope.getByText(label, { exact: true }).filter({ visible: true }).locator('../..');

/** The keys carry their own times, so a slow machine changes nothing. */
async function enter(page, text, gapSeconds) {
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const [index, key] of [...text, 'Enter'].entries()) {
    const event = { key, text: key === 'Enter' ? '\r' : key, timestamp: start + index * gapSeconds };
    await session.send('Input.dispatchKeyEvent', { type: 'keyDown', ...event });
    await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key });
  }
  await session.detach();
}

/** The till's steps, the same at both widths. */
export function tillOf(page, isPhone) {
  const sheet = dialog(page, 'Carrito');
  const cart = isPhone ? sheet : page.getByRole('complementary', { name: 'Carrito' });
  const till = {
    cart,
    tile: (name) => page.getByRole('group', { name: 'Productos' }).getByRole('button', { name }),
    add: (name) => till.tile(name).click(),
    async openCart() {
      if (isPhone && !(await sheet.isVisible())) await button(page, /^Ver carrito/).click();
      return cart;
    },
    async closeCart() {
      if (isPhone) await button(sheet, 'Cerrar').click();
    },
    async pickCustomer(name) {
      await (await till.openCart())
        .getByRole('button')
        .nth(isPhone ? 1 : 0)
        .click();
      await button(dialog(page, 'Cliente'), new RegExp(name)).click();
    },
    charge: () => button(page, 'Cobrar').click(),
    async tender(method, amount) {
      await page.getByRole('radio', { name: method }).click();
      if (amount) await field(page, method === 'Efectivo' ? 'Recibido' : 'Monto').fill(amount);
    },
    async confirm() {
      await button(page, 'Confirmar').click();
      await expect(page.getByRole('heading', { name: 'Venta completada' })).toBeVisible();
    },
    async sell(name) {
      await till.add(name);
      await till.charge();
      await till.confirm();
    },
    next: () => button(page, 'Nueva venta').click(),
    async choose(option) {
      await button(page, 'Opciones de caja').click();
      await button(dialog(page, 'Opciones de caja'), option).click();
    },
    async openShift(openingCash, pin) {
      await field(page, 'Fondo de caja').fill(openingCash);
      await page.getByLabel('PIN', { exact: true }).fill(pin);
      await button(page, 'Abrir turno').click();
    },
    async closeShift(cash) {
      await till.choose('Cerrar turno');
      await till.countAndClose(cash);
    },
    async countAndClose(cash) {
      await field(page, 'Efectivo').fill(cash);
      await button(page, 'Cerrar turno').click();
      await button(dialog(page, 'Cerrar turno'), 'Cerrar turno').click();
      await expect(page.getByRole('heading', { name: 'Cuadre de caja' })).toBeVisible();
    },
    async lockFirstTime(pin) {
      await till.choose('Bloquear caja');
      await page.getByLabel('PIN', { exact: true }).fill(pin);
      await button(dialog(page, 'Bloquear caja'), 'Bloquear caja').click();
      await expect(dialog(page, 'Caja bloqueada')).toBeVisible();
    },
    /** As a USB scanner does. */
    scan: (code) => enter(page, code, 0.005),
    /** As a person does, Enter included. */
    type: (text) => enter(page, text, 0.12),
  };
  return till;
}
