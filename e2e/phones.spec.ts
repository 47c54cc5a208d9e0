import { qrIn } from '../testing/qr';
import { button, expect, field, main, test } from './testing/fixtures';

test('Settings shows a QR code of the address at which a phone reaches the server', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  await signIn(shop.admin, '/settings');
  await button(page, /Conectar un teléfono/).click();
  await expect(main(page)).toContainText('solo sirve en esta computadora');
  await shot('phone-loopback');
  await field(page, 'Dirección del servidor').fill('192.168.1.20:3000');
  await expect(main(page)).toContainText('no va cifrada');
  await shot('phone-code');
  const picture = await page.getByRole('img', { name: /Código QR/ }).screenshot();
  expect(await qrIn(picture)).toBe('http://192.168.1.20:3000');
});
