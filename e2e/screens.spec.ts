// Every route file, in the demo. A new one is picked up by itself; with a [parameter] it may need a line in SUBJECTS.
import { readdirSync } from 'node:fs';
import { addDays, dayOf } from '@pos/core';
import { button, dialog, expect, field, main, startWebServer, test } from './testing/fixtures';
import { inspectorOf, viewports } from './testing/looks';
import { tillOf } from './testing/till';

const WANTED = new RegExp(process.env.ROUTES ?? '');
const routes = readdirSync(new URL('../apps/app/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  // Only a phone chooses its server.
  .filter((route) => route !== '/server' && WANTED.test(route))
  .sort();

const INVOICE = `documents where type = 'invoice' and ecf_type = 'E31' order by position desc`;
const DEBTOR = `parties where kind = 'customer' order by balance_cents desc`;
const PRODUCT = `products where name like 'Cemento%' order by name`;
/** The row that stands for the [id] of the routes under a path. The last path that fits is taken. */
const SUBJECTS = {
  '/accounts': DEBTOR,
  '/accounts/payments': 'party_payments order by position desc',
  '/customers': DEBTOR,
  '/documents': INVOICE,
  '/documents/edit': `documents where type = 'quote' and status = 'confirmed'`,
  '/documents/upgrade': `documents where type = 'invoice' and ecf_type = 'E32' order by position desc`,
  '/inbox': 'inbox',
  '/products': PRODUCT,
  '/purchases': `purchases where kind = 'purchase' order by number desc`,
  '/returns': INVOICE,
  '/shifts': 'shifts where closed_at is not null order by closed_at desc',
  '/shifts/[id]/close': 'shifts where closed_at is null',
  '/stock/entries': `stock_entries where kind = 'transfer'`,
  '/stock/moves': PRODUCT,
  '/suppliers': `parties where kind = 'supplier' order by name`,
};

async function pathOf(route, demo) {
  const today = dayOf(demo.now());
  if (route === '/taxes/entries') return `${route}?of=lines606&from=${addDays(today, -30)}&to=${today}`;
  if (route === '/sign-in') return `${route}?invited=ana`;
  if (!route.includes('[')) return route;
  const subject = Object.keys(SUBJECTS).findLast((path) => route.startsWith(path));
  if (!subject) throw new Error(`Give ${route} a line in SUBJECTS`);
  const [{ id }] = await demo.sql(`select id from ${SUBJECTS[subject]} limit 1`);
  return route.replace('[id]', id);
}

/** As the browser's back and forward buttons do, which spares loading the app again. */
const go = (page, path) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);

/** What must have happened for a route to stay open. */
const BEFORE = {
  async '/stock/count/review'({ page, demo }) {
    const [{ sku }] = await demo.sql(`select sku from ${PRODUCT}`);
    await go(page, '/stock/count');
    await main(page).getByRole('searchbox').fill(sku);
    await page.keyboard.press('Enter');
  },
  async '/till/pay'({ page, till }) {
    await go(page, '/till');
    await till.add('Abono');
  },
};

/** The sheets and dialogs over a route. */
const OVER = {
  async '/till'({ page, till, inspect, peek }) {
    for (const name of ['Alambre de amarre', 'Arena lavada', 'Arena lavada', 'Azúcar']) await till.add(name);
    await inspect('till-selling');
    await peek('till-menu', button(page, 'Opciones de caja'));
    await peek('till-scanner', button(page, /^Escanear/));
    const cart = await till.openCart();
    await inspect('till-cart');
    await peek('till-line', button(cart, /^Editar Arena/));
    await peek('till-clear', button(cart, 'Vaciar carrito'));
    await button(cart, 'Poner en espera').click();
    await peek('till-parked', button(page, /^Ventas en espera/));
    // On a phone this opens the cart and the picker at once.
    await page.keyboard.press('F4');
    await inspect('till-customer');
    await button(dialog(page, 'Cliente'), 'Cerrar').click();
    await till.choose('Bloquear caja');
    await inspect('till-locked');
    await page.getByLabel('PIN', { exact: true }).fill('1234');
    await button(page, 'Desbloquear').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  },
  async '/till/pay'({ till, inspect }) {
    await till.confirm();
    await inspect('till-receipt');
  },
  async '/documents'({ page, inspect, peek }) {
    await peek('documents-kinds', button(page, 'Nuevo documento'));
    await button(page, 'Filtros').click();
    await inspect('documents-filters');
    await peek('calendar', button(page, 'Abrir calendario').first());
    await button(dialog(page, 'Filtros'), 'Cerrar').click();
  },
  '/products/[id]': ({ page, peek }) => peek('options', page.getByRole('combobox', { name: 'Categoría' })),
};

async function visit(route, tour) {
  const { page, demo, inspect } = tour;
  const name = route.replace(/[[\]+]|^\//g, '').replaceAll('/', '-') || 'home';
  await BEFORE[route]?.(tour);
  const path = await pathOf(route, demo);
  await go(page, path);
  await inspect(name);
  await expect(page).toHaveURL(demo.url + path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  const failures = page.getByText(/^(Página no encontrada|Sin acceso|No se pudo cargar)$/).filter({ visible: true });
  await expect(failures).toHaveCount(route === '/+not-found' ? 1 : 0);
  await OVER[route]?.(tour);
  if (!process.env.LOOKS || route.startsWith('/till') || route === '/products') return;
  const tabs = page.getByRole('tab');
  for (let index = 1; index < (await tabs.count()); index++) {
    await tabs.nth(index).click();
    await inspect(`${name}-tab${index}`);
  }
}

// Keeps the worker's own server from being started.
test.use({ baseURL: 'http://127.0.0.1' });

test("the README's first sale takes three taps in the demo, whose every screen passes axe and fits the width @computer", async ({
  page,
}) => {
  test.setTimeout(viewports.length * 600_000);
  const demo = await startWebServer({ demo: true });
  const inspect = inspectorOf(page);
  async function peek(name, opener) {
    await opener.click();
    await inspect(name);
    await button(page.getByRole('dialog').last(), 'Cerrar').click();
  }
  try {
    await page.goto(demo.url);
    await field(page, 'Correo').fill('admin@demo.test');
    await page.getByLabel('Contraseña', { exact: true }).fill('demo-password');
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await inspect('password');
    }
    await button(page, 'Entrar').click();
    await expect(page.getByRole('heading', { name: 'Ferretería La Caoba' })).toBeVisible();
    await button(main(page), /Punto de venta/).click();
    await inspect('open-shift');
    const first = tillOf(page);
    await first.openShift('2000', '1234');
    await first.sell('Abono');
    await expect(main(page).getByRole('status')).toContainText('Aceptado');
    await expect(page.getByRole('region')).toContainText('SIN VALOR FISCAL');

    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      const till = tillOf(page, viewport.width < 700);
      for (const route of routes) await test.step(route, () => visit(route, { page, demo, till, inspect, peek }));
    }
  } finally {
    await page.close();
    await demo.close();
  }
});
