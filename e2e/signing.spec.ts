import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { queries } from '@pos/core';
import { SIGNER_PASSWORD, signerCertificate } from '../apps/server/src/testing/signing';
import { pdfQr, pdfText } from '../testing/pdf';
import { lacks } from '../testing/prerequisites';
import { button, dialog, expect, field, main, row, signInOn, test } from './testing/fixtures';
import { tillOf } from './testing/till';

test.use({ serviceWorkers: 'allow' });

/** The e-CF of the sales that wait in the browser's own store. */
const signedOnDevice = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const records = (await resultOf(indexedDB.open('pos'))).transaction('records').objectStore('records');
    const queue = await resultOf(records.getAll(IDBKeyRange.bound('queue/', 'queue0')));
    return queue
      .map(({ value }) => JSON.parse(value))
      .flatMap(({ id, input }) => (input.signed ? { id, ...input.signed } : []));
  });

test('a signing register restarts with the server stopped, and hands over e-CF that DGII later accepts', async ({
  page,
  context,
  server,
  shop,
  signIn,
  isPhone,
  shot,
}) => {
  test.skip(lacks('pdftotext', 'pdftoppm', 'xmlsec1'));
  await shop.addProduct();
  await shop.addCustomer({ taxId: '101000007', ecfType: 'E31' });
  await shop.authorize();
  await shop.openShift();
  const deviceId = randomUUID();

  await signIn(shop.admin, '/', deviceId);
  await button(page, 'Ver cómo').scrollIntoViewIfNeeded();
  await shot('signing-suggestion');
  await button(page, 'Ver cómo').click();
  await expect(main(page)).toContainText('delegue en esa persona el rol de Firmante');
  await shot('signing-steps');
  await button(page, 'Firmar en este equipo').click();
  const sheet = dialog(page, 'Firmar en este equipo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(sheet, /archivo/).click()]);
  await chooser.setFiles({
    name: 'encargada.p12',
    mimeType: 'application/x-pkcs12',
    buffer: Buffer.from(signerCertificate()),
  });
  await field(sheet, 'Reserva de E32').fill('2');
  await field(sheet, 'Reserva de E31').fill('1');
  const password = sheet.getByLabel('Contraseña del certificado', { exact: true });
  await password.fill('otra');
  await button(sheet, 'Comprobar y activar').click();
  await expect(sheet).toContainText('contraseña no');
  await password.fill(SIGNER_PASSWORD);
  await button(sheet, 'Comprobar y activar').click();
  await expect(sheet).toContainText('Este navegador podría borrar las ventas firmadas');
  await shot('signing-enrol');
  const devTools = await context.newCDPSession(page);
  const { targetInfo } = await devTools.send('Target.getTargetInfo');
  const browserTools = await context.browser().newBrowserCDPSession();
  await browserTools.send('Browser.grantPermissions', {
    permissions: ['durableStorage'],
    browserContextId: targetInfo.browserContextId,
  });
  await button(sheet, 'Comprobar y activar').click();
  await expect(row(page, 'Números E31 en el equipo')).toHaveText(/equipo1$/);
  await shot('signing-active');

  await signIn(shop.cashier, '/till', deviceId);
  await expect(tillOf(page, isPhone).tile('Cemento')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.close();
  await server.stop();
  const restarted = await context.newPage();
  const till = tillOf(restarted, isPhone);
  const pdfs = [];
  try {
    await restarted.goto('/till');
    for (const customer of [null, 'Constructora', null]) {
      await till.add('Cemento');
      // Having no E31 is no concern of a consumer's sale.
      await expect(main(restarted)).not.toContainText('no tiene números');
      if (customer) await till.pickCustomer(customer);
      await till.charge();
      await till.confirm();
      await expect(main(restarted).getByRole('status')).toContainText('Firmado en esta caja');
      const [download] = await Promise.all([restarted.waitForEvent('download'), button(restarted, 'PDF').click()]);
      pdfs.push(readFileSync(await download.path()));
      await shot(`signing-receipt-${pdfs.length}`, restarted);
      await till.next();
    }
    await expect(main(restarted)).toContainText('Esta caja no tiene números E32 para firmar');
    await shot('signing-no-numbers', restarted);
    await till.sell('Cemento');
    await expect(main(restarted).getByRole('status')).toContainText(/no tiene números E32.*recibo provisional/);
    await restarted.clock.install({ time: Date.now() + 25 * 3_600_000 });
    await restarted.goto('/till');
    await expect(main(restarted)).toContainText('La DGII da 72 horas');
    await shot('signing-unsent', restarted);
    await context.route('**/api/**', (route) => route.abort());
  } finally {
    await server.start();
  }
  const signed = (await signedOnDevice(restarted)).sort((a, b) => a.signedAt.localeCompare(b.signedAt));
  expect(signed.map(({ encf }) => encf)).toEqual(['E320000099999', 'E310000100000', 'E320000100000']);
  await context.unroute('**/api/**');
  await restarted.reload();

  await expect
    .poll(async () => (await shop.admin.call(queries.listDocuments)).items.map(({ fiscalStatus }) => fiscalStatus))
    .toEqual(Array(4).fill('accepted'));
  for (const [index, { id, encf, xml }] of signed.entries()) {
    const stored = await shop.admin.call(queries.getDocumentXml, { id });
    expect(stored.equals(Buffer.from(xml))).toBe(true);
    expect(spawnSync('xmlsec1', ['--verify', '--insecure', '-'], { input: stored }).status).toBe(0);
    const { securityCode, qrUrl } = await shop.admin.call(queries.getDocument, { id });
    const text = pdfText(pdfs[index]).replace(/\s+/g, ' ');
    for (const part of [encf, securityCode, 'e-CF emitido en modalidad de Contingencia']) expect(text).toContain(part);
    expect(await pdfQr(pdfs[index])).toBe(qrUrl);
    expect(await (await fetch(qrUrl)).text()).toContain('Aceptado');
  }
  expect((await shop.admin.call(queries.listReviewFlags)).items).toEqual([]);

  await signInOn(restarted, shop.admin, '/settings/signing', deviceId);
  await expect(row(restarted, 'Números E32 en el equipo')).toHaveText(/equipo2$/);
  await expect(row(restarted, 'Números E31 en el equipo')).toHaveText(/equipo1$/);
  await button(restarted, 'Dejar de firmar aquí').click();
  await button(dialog(restarted, 'Dejar de firmar aquí'), 'Dejar de firmar aquí').click();
  await button(restarted, /Retirado/).click();
  await expect(restarted.getByRole('dialog')).toContainText(/E32Usados2Anulados2E31Usados1Anulados1$/);
  await shot('signing-retired', restarted);
});
