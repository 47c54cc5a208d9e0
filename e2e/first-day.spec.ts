import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { commands, queries } from '@pos/core';
import { createTestStore, runProgram } from '../apps/server/src/testing';
import { pdfQr, pdfText } from '../testing/pdf';
import { lacks } from '../testing/prerequisites';
import {
  buildDir,
  button,
  CERTIFICATE_PASSWORD,
  dialog,
  expect,
  field,
  freeTextSale,
  main,
  PASSWORD,
  row,
  test,
  testCertificate,
} from './testing/fixtures';

const stepsToEcf = (page) => page.getByRole('group', { name: 'Para emitir e-CF' });

test('from the printed link of the built program, the checklist leads to a first, non-fiscal sale', async ({
  page,
  server,
  till,
  shot,
  isPhone,
}) => {
  const store = await createTestStore('embedded');
  const program = runProgram(
    ['serve', '--port', '0', '--data', store.options.dataDir],
    { POS_DGII_SIMULATOR_URL: server.simulator.url },
    join(buildDir, 'main.js'),
  );
  try {
    const { url, output } = await program.started();
    await page.goto(url);
    await expect(page.getByText('Este servidor aún no tiene cuentas')).toBeVisible();
    await page.goto(/one-time link: (\S+)/.exec(output)[1]);
    await field(page, 'Su nombre').fill('Dueña');
    await field(page, 'Correo').fill('duena@sol.test');
    await page.getByLabel('Contraseña', { exact: true }).fill(PASSWORD);
    await field(page, 'RNC').fill('1-01-00000-7');
    await field(page, 'Razón social').fill('Ferretería Sol SRL');
    await button(page, 'Crear cuenta').click();
    await expect(page.getByText('Complete este campo.')).toBeVisible();
    await shot('set-up');
    await field(page, 'Dirección').fill('Calle El Sol 1, Santiago');
    await button(page, 'Crear cuenta').click();

    await expect(page.getByText('La facturación electrónica no está activa')).toBeVisible();
    await shot('home-empty');
    const steps = page.getByRole('group', { name: 'Primeros pasos' });
    await expect(steps).toContainText('1 de 4');
    await button(steps, /Agregue su primer producto/).click();
    await field(page, 'Nombre').fill('Cemento 42.5kg');
    await field(page, 'Precio sin ITBIS').fill('450');
    await expect(page.getByRole('radio', { name: '18 %' })).toBeChecked();
    await field(page, 'Existencia en Almacén principal').fill('10');
    await field(page, 'Costo').fill('324');
    await expect(main(page)).toContainText('Gana RD$126.00, el 28 %');
    await shot('product-form');
    await button(page, 'Guardar').click();

    await expect(button(steps, 'Agregue su primer producto: listo')).toBeVisible();
    await button(steps, /Abra la caja/).click();
    await page.getByLabel('PIN nuevo').fill('4821');
    await page.getByLabel('Repita el PIN').fill('4821');
    await shot('choose-pin');
    await button(page, 'Guardar').click();
    await expect(dialog(page, 'Elija su PIN')).toBeHidden();
    await till.openShift('1,000', '4821');
    await till.tile('Cemento 42.5kg').waitFor();
    await button(page, 'Volver').click();
    await expect(steps).toContainText('3 de 4');
    await button(steps, /Haga su primera venta/).click();
    await expect(till.tile('Cemento 42.5kg')).toContainText(/RD\$450\.00.*Hay 10/);

    await till.add('Cemento 42.5kg');
    await till.add('Cemento 42.5kg');
    const cart = await till.openCart();
    await expect(row(cart, 'Subtotal')).toContainText('RD$900.00');
    await expect(row(cart, 'ITBIS')).toContainText('RD$162.00');
    await expect(row(cart, 'Total')).toContainText('RD$1,062.00');
    await till.charge();
    await till.confirm();
    await expect(main(page).getByRole('status')).toContainText('Recibo no fiscal');
    await expect(main(page)).not.toContainText(/E3\d{11}/);
    await shot('receipt-non-fiscal');
    await till.next();
    await expect(till.tile('Cemento 42.5kg')).toContainText('Hay 8');
    await expect(isPhone ? button(page, /^Ver carrito/) : till.cart).toContainText('RD$0.00');

    await till.closeShift('2,062');
    await page.goto(url);
    await expect(stepsToEcf(page)).toContainText('0 de 4');
    await expect(steps).toBeHidden();
    await shot('home-to-ecf');
    await button(page, 'Ocultar').click();
    await expect(stepsToEcf(page)).toBeHidden();
  } finally {
    await page.close();
    await program.stop().then(store.remove);
  }
});

test('the steps to e-CF: certificate, a range from 5 and authorisation give E320000000005, accepted live and shared as PDF', async ({
  page,
  server,
  shop,
  signIn,
  till,
  shot,
}) => {
  await shop.addProduct();
  await shop.openShift(shop.admin);
  await shop.seller.call(commands.issueInvoice, freeTextSale());
  await signIn(shop.admin);
  await button(stepsToEcf(page), /Suba su certificado/).click();
  await expect(button(page, 'Registrar autorización')).toBeDisabled();
  await shot('fiscal-empty');
  await button(page, 'Subir certificado').click();
  async function upload(buffer, password) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Elegir archivo').click()]);
    await chooser.setFiles({ name: 'firma.p12', mimeType: 'application/x-pkcs12', buffer: Buffer.from(buffer) });
    await expect(page.getByText('firma.p12')).toBeVisible();
    await page.getByLabel('Contraseña del certificado', { exact: true }).fill(password);
    await button(page, 'Guardar').click();
  }
  await upload('%PDF-1.7', 'x');
  await expect(dialog(page, 'Subir certificado')).toContainText('.p12');
  await expect(page.getByText('firma.p12')).toBeHidden();
  await upload(testCertificate(), 'equivocada');
  await expect(page.getByLabel('Contraseña del certificado', { exact: true })).toHaveAttribute('aria-invalid', 'true');
  await shot('certificate-wrong-password');
  await upload(testCertificate(), CERTIFICATE_PASSWORD);
  await expect(page.getByText('Falta la autorización')).toBeVisible();

  async function addRange(next) {
    await field(page, 'Próximo número').fill(next);
    await field(page, 'Último número').fill('1,000');
    await button(page, 'Guardar').click();
  }
  await button(page, 'Agregar secuencia').click();
  await addRange('E320000000005');
  await button(page, 'Agregar secuencia').click();
  const type = page.getByRole('combobox', { name: 'Tipo' });
  await expect(type).toContainText('E31');
  await type.click();
  await page.getByRole('radio', { name: 'E32' }).click();
  await addRange('900');
  await expect(field(page, 'Próximo número')).toHaveAttribute('aria-invalid', 'true');
  await shot('range-overlap');
  await button(dialog(page, 'Agregar secuencia'), 'Cerrar').click();
  await button(page, 'Descartar').click();
  await button(page, 'Volver').click();
  // A range shows that the business is certified, and two types still have none.
  await expect(stepsToEcf(page)).toContainText(/2 de 4.*Pida las de E31/);
  await button(stepsToEcf(page), /Registre la autorización/).click();
  await button(page, 'Registrar autorización').click();
  await button(dialog(page, 'Registrar autorización'), 'Registrar autorización').click();
  await expect(page.getByText('Emite e-CF desde')).toBeVisible();
  await shot('fiscal');

  await button(page, 'Volver').click();
  await button(main(page), /Punto de venta/).waitFor();
  await expect(stepsToEcf(page)).toBeHidden();
  await button(main(page), /Punto de venta/).click();
  server.simulator.setFaults({ down: '503', rnc: shop.profile.rnc, services: ['summary'] });
  await till.sell('Cemento');
  await expect(row(main(page), 'e-NCF · Consumo')).toContainText('E320000000005');
  await expect(main(page).getByRole('status')).toContainText('La DGII no responde');
  await shot('receipt-contingency');
  server.simulator.setFaults({});
  await server.sql("update outbox set due_at = due_at - interval '1 hour' where business_id = $1", [shop.id]);
  await server.running.outbox.flush();
  await expect(main(page).getByRole('status')).toContainText('Aceptado');
  await expect(page.getByRole('region', { name: 'Vista previa del recibo' })).toContainText('E320000000005');
  expect((await shop.admin.call(queries.listSequences)).items).toMatchObject([{ next: 6 }]);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'PDF').click()]);
  expect(download.suggestedFilename()).toBe(`${shop.profile.rnc}E320000000005.pdf`);
  if (lacks('pdftotext', 'pdftoppm')) return;
  const pdf = readFileSync(await download.path());
  expect(pdfText(pdf)).toContain('531.00');
  expect(await pdfQr(pdf)).toContain('encf=E320000000005');
});
