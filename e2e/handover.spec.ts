import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, dialog, expect, field, main, startWebServer, test } from './testing/fixtures';

const NAME = 'Muñoz & Hijos "El Rey" <SRL>';
const PUBLIC_URL = 'https://tienda.example.com';

/** Stand-ins for what leaves the browser: another site, the print dialog and a serial port. */
async function catchHandovers(page) {
  await page.addInitScript(() => {
    window.top.handed ??= { opened: [], printed: [], serial: [] };
    const { handed } = window.top;
    window.open = (url) => handed.opened.push(url);
    window.print = () => handed.printed.push(document.body.textContent);
    const port = {
      open: async () => {},
      close: async () => {},
      get writable() {
        return new WritableStream({ write: (bytes) => void handed.serial.push([...bytes]) });
      },
    };
    Object.defineProperty(navigator, 'serial', { value: { getPorts: async () => [], requestPort: async () => port } });
  });
  return (kind) => page.evaluate((key) => window.handed[key], kind);
}

const published = test.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startWebServer({ publicUrl: PUBLIC_URL });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

published(
  'a receipt goes by WhatsApp link, e-mail, the print dialog and a serial printer; a reprint says that it is a copy',
  async ({ page, browser, server, shop, signIn, till, shot }) => {
    await shop.addProduct();
    await shop.addCustomer({ name: NAME, phone: '(829) 555-0123', email: 'compras@example.com' });
    await shop.authorize();
    await shop.openShift();
    const handed = await catchHandovers(page);
    await signIn(shop.cashier, '/till');
    await till.pickCustomer('Muñoz');
    await till.closeCart();
    await till.sell('Cemento');
    await expect(main(page).getByRole('status')).toContainText('Aceptado');

    await button(page, 'WhatsApp').click();
    await expect.poll(() => handed('opened')).toHaveLength(1);
    const message = new URL((await handed('opened'))[0]);
    expect(message.origin + message.pathname).toBe('https://wa.me/18295550123');
    const visitor = await browser.newPage({ viewport: page.viewportSize() });
    await visitor.goto(server.url + message.searchParams.get('text').split(PUBLIC_URL)[1]);
    await expect(visitor.getByRole('main')).toContainText(NAME);
    await expect(visitor.getByRole('main')).toContainText('E320000000001');
    await shot('public-receipt', visitor);
    await visitor.close();

    await button(page, 'Correo').click();
    await expect(field(page, 'Correo')).toHaveValue('compras@example.com');
    await button(page, 'Enviar').click();
    await expect(dialog(page, 'Enviar por correo')).toContainText('Guardado en la carpeta de salida');
    await shot('email');
    const outbox = join(server.settings.dataDir, 'outbox');
    const [saved] = readdirSync(outbox).filter((name) => name.startsWith(shop.id));
    expect(readFileSync(join(outbox, saved), 'utf8')).toContain('To: compras@example.com');
    await button(dialog(page, 'Enviar por correo'), 'Cerrar').click();

    await button(page, 'Impresora de recibos').click();
    await expect.poll(() => handed('serial')).toHaveLength(1);
    const bytes = Buffer.from((await handed('serial'))[0]);
    expect([bytes.includes('E320000000001'), bytes.includes('\x1bp'), bytes.includes('COPIA')]).toEqual([
      true,
      true,
      false,
    ]);
    await button(page, 'Imprimir').click();
    await expect.poll(() => handed('printed')).toEqual([expect.stringMatching(/E320000000001.*COPIA/)]);

    await page.reload();
    await button(page, 'Impresora de recibos').click();
    await expect.poll(() => handed('serial')).toHaveLength(1);
    const again = Buffer.from((await handed('serial'))[0]);
    expect([again.includes('\x1bp'), again.includes('COPIA')]).toEqual([false, true]);
  },
);

test('with no public address WhatsApp gets the PDF, and the sale is reprinted after an offline restart @computer', async ({
  page,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  const shift = await shop.openShift();
  const handed = await catchHandovers(page);
  await signIn(shop.cashier, '/till');
  await till.sell('Cemento');
  async function pdfFrom(label) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
    return readFileSync(await download.path(), 'base64');
  }
  const [original, copy, secondCopy] = [await pdfFrom('WhatsApp'), await pdfFrom('PDF'), await pdfFrom('PDF')];
  expect([copy === original, copy === secondCopy]).toEqual([false, true]);
  expect(new URL((await handed('opened'))[0]).searchParams.get('text')).toMatch(/ por RD\$531\.00$/);
  await expect(main(page)).toContainText('Adjunte al mensaje');
  await shot('attach-pdf');
  await button(page, 'Impresora de recibos').click();
  await expect.poll(() => handed('serial')).toHaveLength(1);
  const bytes = Buffer.from((await handed('serial'))[0]);
  expect([bytes.includes('\x1bp'), bytes.includes('COPIA')]).toEqual([true, true]);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/documents?shift=${shift.id}`);
  const sale = main(page).getByText('Consumidor final');
  await expect(sale).toBeVisible();
  await shot('documents-offline');
  await sale.click();
  await button(page, 'Imprimir').click();
  await expect.poll(() => handed('printed')).toEqual([expect.stringContaining('COPIA')]);
});
