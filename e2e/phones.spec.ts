import jsQR from 'jsqr';
import { PNG } from 'pngjs';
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
  const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name: /Código QR/ }).screenshot());
  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe('http://192.168.1.20:3000');
});
