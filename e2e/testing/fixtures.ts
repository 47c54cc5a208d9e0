import { randomUUID } from 'node:crypto';
import { join, resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { accountEndpoints, routeOf } from '@pos/core';
import { createTestShop, PASSWORD, startTestServer } from '../../apps/server/src/testing';
import { tillOf } from './till';

export const buildDir = resolve(import.meta.dirname, '../..', process.env.BUILD_DIR ?? 'dist');

/** The real server on the embedded database, serving the built web app. */
export const startWebServer = (options = {}) => startTestServer({ webRoot: join(buildDir, 'web'), ...options });

export async function signInOn(page, { email }, path = '/', deviceId = randomUUID()) {
  const hasRunApp = page.url().startsWith('http');
  if (hasRunApp) await page.goto('/healthz');
  const device = { id: deviceId, name: 'Navegador', kind: 'browser' };
  const reply = await page.request.post(routeOf(accountEndpoints.signIn), {
    data: { email, password: PASSWORD, device },
  });
  expect(reply.ok()).toBe(true);
  // As the form does. Otherwise the app opens as the last person, and may go to Home when it learns better.
  if (hasRunApp) {
    const session = await (await page.request.get(routeOf(accountEndpoints.getSession))).json();
    await page.evaluate((session) => {
      const { businessId = null } = JSON.parse(localStorage.getItem('session')) ?? {};
      localStorage.setItem('session', JSON.stringify({ session: businessId && session, businessId }));
    }, session);
  }
  await page.goto(path);
}

export const test = base.extend({
  /** Shared by a worker's tests. Has `simulator`, `sql`, `stop` and `start`. */
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startWebServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  /** A new, empty business with a person in each role. */
  shop: async ({ server }, use) => {
    await use(await createTestShop(server));
    server.simulator.setFaults({});
  },
  /** Fails the test on an uncaught error in the page, a breach of its security policy or a request to another host. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => /Content Security Policy/.test(message.text()) && errors.push(message.text()));
    page.on(
      'request',
      (request) => /^https?:\/\/(?!127\.0\.0\.1|localhost)/.test(request.url()) && errors.push(request.url()),
    );
    await use(page);
    expect(errors).toEqual([]);
  },
  /** `await signIn(shop.cashier, '/till')`: gives the browser a session without the form, and opens the path. */
  signIn: ({ page }, use) => use((...details) => signInOn(page, ...details)),
  isPhone: ({ viewport }, use) => use(viewport.width < 900),
  till: ({ page, isPhone }, use) => use(tillOf(page, isPhone)),
  /** Saves a screenshot in SCREENSHOT_DIR, when that is set. */
  shot: ({ page }, use, { project }) =>
    use(async (name, shown = page) => {
      const dir = process.env.SCREENSHOT_DIR;
      if (dir) await shown.screenshot({ path: join(dir, `${name}-${project.name}.png`), animations: 'disabled' });
    }),
});

export {
  CERTIFICATE_PASSWORD,
  createTestShop,
  freeTextSale,
  PASSWORD,
  PIN,
  testCertificate,
} from '../../apps/server/src/testing';
export { button, dialog, field, main, row } from './till';
export { expect };
