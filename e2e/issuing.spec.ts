import { readFileSync } from 'node:fs';
import { commands, queries } from '@pos/core';
import { unzipSync } from 'fflate';
import { button, dialog, expect, field, freeTextSale, main, test } from './testing/fixtures';

const E31 = { ecfType: 'E31', buyer: { taxId: '101000007', name: 'Constructora del Este SRL' } };
const tab = (page, name) => page.getByRole('tab', { name });

async function sellUntil(shop, changes, state) {
  const { id } = await shop.admin.call(commands.issueInvoice, freeTextSale(changes));
  await expect.poll(() => shop.admin.call(queries.getDocument, { id })).toMatchObject(state);
  return id;
}

test('an accountant corrects a rejected invoice, sends an undelivered one, and downloads the month', async ({
  page,
  server,
  shop,
  signIn,
  shot,
}) => {
  await shop.authorize();
  await sellUntil(shop, {}, { fiscalStatus: 'accepted' });
  server.simulator.setFaults({ reject: { message: 'El RNC del comprador no es válido', secuenciaUtilizada: false } });
  const rejectedId = await sellUntil(shop, E31, { fiscalStatus: 'rejected' });
  server.simulator.setFaults({ down: '503' });
  const stuckId = await sellUntil(shop, {}, { contingency: true });
  await server.sql("update outbox set failures = 7, due_at = now() - interval '1 s' where document_id = $1", [stuckId]);
  await server.running.outbox.flush();
  server.simulator.setFaults({});

  await signIn(shop.accountant);
  await expect(page.getByText('No se ha podido entregar a la DGII 1 comprobante.')).toBeVisible();
  await shot('dgii-home');
  await button(page.getByRole('alert').filter({ hasText: 'rechazó 1' }), 'Ver').click();
  await page.getByRole('checkbox', { name: 'Rechazados: 1' }).click();
  await expect(page.getByText(/de un plazo de 72 horas/)).toBeVisible();
  await button(main(page), /E320000000002/).waitFor();
  await shot('dgii-standings');
  await button(main(page), /E320000000002/).click();
  await expect(dialog(page, 'E320000000002')).toContainText('La DGII no responde');
  await shot('dgii-undelivered');
  await button(page, 'Enviar ahora').click();
  await expect(dialog(page, 'E320000000002')).toContainText('La DGII aceptó este comprobante.');

  await page.goto(`/documents/${rejectedId}`);
  await button(page, 'Ver el motivo y corregir').click();
  const record = dialog(page, 'E310000000001');
  await expect(record).toContainText('Hay un problema con los datos del cliente');
  await shot('dgii-rejected');
  await button(page, 'Corregir y reemitir').click();
  await expect(page.getByText('Conserva el número E310000000001')).toBeVisible();
  await field(page, 'RNC o cédula').fill('401506254');
  await shot('dgii-reissue');
  await button(page, 'Firmar y enviar').click();
  await expect(record).toContainText('La DGII aceptó este comprobante.');
  await expect(record).toContainText('«El RNC del comprador no es válido»');
  await shot('dgii-reissued');
  expect((await shop.admin.call(queries.getDocument, { id: rejectedId })).buyer.taxId).toBe('401506254');

  await page.goto('/fiscal');
  await tab(page, 'Archivo').click();
  await expect(page.getByText('3 e-CF válidos')).toBeVisible();
  await shot('dgii-archive');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Descargar/).click()]);
  expect(Object.keys(unzipSync(readFileSync(await download.path())))).toHaveLength(7);
});

test('an administrator adds a second range, voids its end, and cannot enter those numbers again', async ({
  page,
  shop,
  signIn,
  shot,
}) => {
  await shop.authorize([{ ecfType: 'E31' }, { end: 100 }]);
  await signIn(shop.admin, '/settings/fiscal');
  async function addRange(next, end) {
    await button(page, 'Agregar secuencia').click();
    await dialog(page, 'Agregar secuencia').getByRole('textbox').first().fill(next);
    await dialog(page, 'Agregar secuencia').getByRole('textbox').last().fill(end);
    await button(page, 'Guardar').click();
  }
  await addRange('101', '500');
  await expect(dialog(page, 'Agregar secuencia')).toBeHidden();
  await shot('dgii-ranges');
  await button(page, 'Anular números sin usar').click();
  await button(page, /E320000000101 – E320000000500/).click();
  await field(page, 'Anular desde el número').fill('201');
  await shot('dgii-void');
  await button(page, 'Continuar').click();
  await expect(dialog(page, '¿Anular 300 números?')).toBeVisible();
  await shot('dgii-void-question');
  await button(page, 'Anular para siempre').click();
  await expect(page.getByText('Anulado', { exact: true })).toBeVisible();
  await expect(button(page, /E320000000101 – E320000000200/)).toBeVisible();
  await shot('dgii-voidings');

  await page.goto('/settings/fiscal');
  await addRange('300', '600');
  await expect(page.getByText('El rango incluye números anulados')).toBeVisible();
});
