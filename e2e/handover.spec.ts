import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { button, dialog, expect, field, main, test } from './testing/fixtures';

const NAME = 'Muñoz & Hijos "El Rey" <SRL>';

test('a receipt goes by WhatsApp link, e-mail, the print dialog and a serial printer; a reprint says that it is a copy', async ({
  page,
  browser,
  server,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.addCustomer({ name: NAME, phone: '(829) 555-0123', email: 'compras@example.com' });
  await shop.authorize();
  await shop.openShift();
  // Stand-ins for what leaves the browser: another site, the print dialog and a serial port.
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
  const handed = (kind) => page.evaluate((key) => window.handed[key], kind);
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
  await visitor.goto(/http\S+$/.exec(message.searchParams.get('text'))[0]);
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
});
