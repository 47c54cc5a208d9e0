import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { checkedArchive, verifyWithXmlsec } from '../apps/server/src/testing/certification';
import { gridOf, invoiceRow, TEST_RNC } from '../packages/dgii/src/testing/workbooks';
import { workbook } from '../packages/sheets/src/testing/files';
import { pdfText } from '../testing/pdf';
import { dgiiReferenceDir, lacks } from '../testing/prerequisites';
import { button, createTestShop, expect, field, main, test } from './testing/fixtures';

const SENDING = { timeout: 60_000 };

async function choose(page, label, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadOf(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test("DGII's two test sets run to full acceptance", async ({ page, server, signIn, shot }) => {
  test.skip(lacks('dgii-reference', 'xmlsec1'));
  const sample = (name) => readFileSync(join(dgiiReferenceDir, 'samples', name));
  const shop = await createTestShop(server, { rnc: TEST_RNC });
  await shop.uploadCertificate();
  await signIn(shop.admin, '/settings/certification');
  await button(page, /Prueba de datos/).click();

  const bad = gridOf([invoiceRow('E310000000001', { MontoTotal: '1,180.00', Color: 'rojo' })]);
  await choose(page, 'Cargar el Excel', 'editado.xlsx', await workbook({ ECF: bad }));
  await expect(main(page)).toContainText('Hoja ECF, fila 2, columna SMontoTotal: 1,180.00Debe ser un número', SENDING);
  await shot('certification-problems');

  await choose(page, 'Cargar el Excel', 'set.xlsx', sample('certification-set.xlsx'));
  await expect(main(page)).toContainText('13 documentos revisados', SENDING);
  await shot('certification-ready');
  server.simulator.setFaults({ reject: { message: 'El monto no coincide.' }, services: ['summary'], times: 1 });
  await button(page, 'Enviar a la DGII').click();
  await expect(main(page)).toContainText('La DGII rechazó E320000000011', SENDING);
  await shot('certification-rejected');
  await button(page, 'Empezar de nuevo').click();
  await expect(main(page)).toContainText('La DGII aceptó todo el set', SENDING);
  await shot('certification-accepted');
  const archive = () => downloadOf(page, () => button(page, 'Descargar todo (ZIP)').click());
  const files = checkedArchive((await archive()).bytes);
  const sent = server.simulator
    .received()
    .filter(({ rnc }) => rnc === TEST_RNC)
    .slice(-13);
  for (const { kind, encf, xml, status, environment } of sent) {
    const kept = files[`${kind === 'summary' ? 'resumenes' : 'xml'}/${TEST_RNC}${encf}.xml`];
    expect([environment, status, xml]).toEqual(['certecf', 'Aceptado', Buffer.from(kept).toString()]);
  }
  const full = await downloadOf(page, () => button(page, 'Descargar XML de E320000000011').click());
  expect(full.name).toBe(`${TEST_RNC}E320000000011.xml`);
  expect(full.bytes.toString()).toContain(`<SignatureValue>${sent.at(-1).securityCode}`);

  await button(page, 'Marcar como listo').click();
  await choose(page, 'Cargar el Excel', 'aprobaciones.xlsx', sample('certification-approvals.xlsx'));
  await button(page, 'Enviar a la DGII').click();
  await expect(main(page)).toContainText('La DGII aceptó todo el set', SENDING);
  expect(Object.keys(checkedArchive((await archive()).bytes))).toHaveLength(7);
  expect(server.simulator.approvals().filter(({ buyerRnc }) => buyerRnc === TEST_RNC)).toHaveLength(7);
});

test('the application is signed, and a simulation gives the PDFs', async ({ page, shop, server, signIn, shot }) => {
  test.skip(lacks('xmlsec1', 'pdftotext'));
  await Promise.all([shop.uploadCertificate(), shop.addProduct(), shop.addCustomer({ taxId: '101000007' })]);
  await signIn(shop.admin, '/settings');
  await button(page, /Certificación ante la DGII/).click();
  await expect(main(page)).toContainText('El certificado digital está cargado');
  await shot('certification');
  await button(page, 'Marcar como listo').click();
  await expect(main(page)).toContainText(`/receptor/${shop.id}/certecf`);
  await shot('certification-application');
  const sign = (xml) => choose(page, 'Firmar un XML del portal', 'postulacion.xml', Buffer.from(xml));
  await sign('<SemillaModel><valor>1</valor></SemillaModel>');
  await expect(page.getByRole('alert')).toContainText('Aquí no se firman comprobantes ni semillas');
  const signed = await downloadOf(page, () => sign('<Postulacion><PostulacionID>7</PostulacionID></Postulacion>'));
  expect(signed.name).toBe('postulacion-firmado.xml');
  verifyWithXmlsec([signed.bytes.toString()]);

  await page.reload();
  await expect(page.getByText('1 de 9 pasos listos')).toBeVisible();
  await button(page, /Simulación/).click();
  await button(page, 'Preparar la simulación').click();
  await button(page, 'Preparar de nuevo').click();
  await field(page, 'Primer número de cada tipo').fill('501');
  await shot('certification-numbers');
  await button(page, 'Preparar la simulación').click();
  await expect(main(page)).toContainText('E310000000501');
  server.simulator.setFaults({ loseReply: true, times: 1 });
  await button(page, 'Enviar a la DGII').click();
  await expect(main(page)).toContainText('No se sabe si E310000000501 llegó');
  await shot('certification-unconfirmed');
  await button(page, 'El portal ya lo cuenta').click();
  await expect(main(page)).toContainText('La DGII aceptó todo el set', SENDING);
  await button(page, /Representaciones impresas/).click();
  await expect(button(page, /^Descargar PDF/)).toHaveCount(11);
  await shot('certification-prints');
  const { bytes } = await downloadOf(page, () => button(page, 'Descargar PDF de E450000000501').click());
  expect(pdfText(bytes)).toMatch(/SIN VALOR FISCAL.*Cemento 42.5kg/s);
  await button(page, /Pruebas de recepción/).click();
  await expect(main(page)).toContainText('Todavía no ha llegado nada');
  await shot('certification-reception');
});
