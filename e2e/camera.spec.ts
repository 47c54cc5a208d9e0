import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import bwip from 'bwip-js';
import { withBrowser } from './testing/camera';
import { button, dialog, expect, field } from './testing/fixtures';

const EAN = '7460000000012';
const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];

/** A one-frame video of the barcode, in the format that Chromium's fake camera plays. */
function videoOf(code) {
  const [{ sbs: widths }] = bwip.raw({ bcid: 'ean13', text: code });
  const row = Buffer.alloc(WIDTH, 235);
  let x = 130;
  widths.forEach((modules, index) => {
    if (index % 2 === 0) row.fill(16, x, x + modules * MODULE);
    x += modules * MODULE;
  });
  const rows = Array.from({ length: HEIGHT }, (_, y) => (y > 120 && y < 360 ? row : Buffer.alloc(WIDTH, 235)));
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    ...rows,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}

const filming = withBrowser((folder) => {
  writeFileSync(join(folder, 'barcode.y4m'), videoOf(EAN));
  return ['--use-fake-ui-for-media-stream', `--use-file-for-fake-video-capture=${join(folder, 'barcode.y4m')}`];
});

filming(
  'the camera reads a real EAN-13: an unknown one can be created, and a known one is added, with the server stopped @phone',
  async ({ page, context, server, shop, signIn, till, shot }) => {
    await context.grantPermissions(['camera']);
    await shop.openShift(shop.admin);
    await signIn(shop.admin, '/till');
    await button(page, 'Escanear').click();
    await expect(dialog(page, 'Escanear')).toContainText(`Código no encontrado${EAN}`);
    await expect(page.locator('video')).toBeInViewport();
    await shot('scanner');
    await button(dialog(page, 'Escanear'), 'Crear producto').click();
    await expect(field(page, 'Código de barras')).toHaveValue(EAN);
    await field(page, 'Nombre').fill('Candado');
    await field(page, 'Precio sin ITBIS').fill('100');
    await button(page, 'Guardar').click();
    await expect(till.tile('Candado')).toBeVisible();

    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
    await server.stop();
    try {
      await page.reload();
      await button(page, 'Escanear').click();
      await expect(dialog(page, 'Escanear')).toContainText('Agregado: Candado');
    } finally {
      await server.start();
    }
  },
);
