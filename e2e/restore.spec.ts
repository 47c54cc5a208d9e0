import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { backUp, wipeAndRestore } from '../apps/server/src/testing/backups';
import {
  test as base,
  button,
  createTestShop,
  dialog,
  expect,
  field,
  freeTextSale,
  main,
  startWebServer,
} from './testing/fixtures';

// A restore signs everybody out and holds every business, so it gets a server of its own.
const test = base.extend({
  baseURL: ({ own }, use) => use(own.url),
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  own: async ({}, use) => {
    const server = await startWebServer();
    await use(server);
    await server.close();
  },
});

test('after a restore the till gives back its sale, and the administrator resumes above what DGII holds', async ({
  page,
  own,
  signIn,
  till,
  shot,
}) => {
  test.slow();
  const shop = await (await createTestShop(own)).authorize();
  await shop.addProduct();
  await shop.openShift(shop.admin);
  const path = await backUp(own);
  const deviceId = randomUUID();
  await signIn(shop.admin, '/till', deviceId);
  await till.sell(/Cemento/);
  await expect(page.getByText('E320000000001').first()).toBeVisible();
  await page.goto('about:blank');
  await shop.seller.call(commands.issueInvoice, freeTextSale());
  await own.running.outbox.flush();
  await wipeAndRestore(own, path, [shop.admin]);

  await signIn(shop.admin, '/', deviceId);
  await expect(main(page)).toContainText('Se restauró una copia de seguridad');
  await shot('restored-home');
  await page.goto('/settings/business');
  await button(page, 'Guardar').click();
  await expect(page).toHaveURL(/settings$/);
  await page.goto('/');
  await button(page, 'Revisar').click();
  const next = field(page, 'Próximo número de E32');
  await expect(next).toHaveValue('102');
  await shot('restore');
  await button(page, 'Consultar a la DGII').click();
  await expect(next).toHaveValue('3');
  await expect(main(page)).toContainText('E320000000002. Búsquelos');
  await next.fill('2');
  const confirm = async () => {
    await button(page, 'Confirmar y reanudar').click();
    await button(dialog(page, 'Reanudar la numeración'), 'Confirmar y reanudar').click();
  };
  await confirm();
  await expect(main(page)).toContainText('Ese número ya se usó');
  await shot('restore-range');
  await next.fill('E320000000003');
  await confirm();
  await expect(main(page)).toContainText('Administración reanudó la numeración');
  await shot('restore-done');
  await shop.admin.call(commands.issueInvoice, freeTextSale());
  const { items } = await shop.admin.call(queries.listDocuments);
  expect(items.map(({ encf }) => encf)).toEqual(['E320000000003', 'E320000000001']);

  await page.goto('/settings');
  await expect(button(page, /Copias de seguridad/)).toContainText('Última:');
  await shot('settings-backups');
  await button(page, /Copias de seguridad/).click();
  await expect(main(page)).toContainText('guarda las últimas 14');
  await shot('backups');
});
