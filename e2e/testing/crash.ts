import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { button } from './till';

const PUSH = '**/sync/commands';

/**
 * Leaves the page while it waits for a verdict that never comes. The push goes to a server that never answers, since
 * one that is merely held back may be let through when the page goes. Needs `page.clock.install()`.
 */
export async function crashWhileCharging(page, till) {
  await till.add('Cemento');
  await till.charge();
  await expect(button(page, 'Confirmar')).toBeVisible();
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  await page.route(PUSH, (route) => route.continue({ url: `http://127.0.0.1:${silent.address().port}/` }));
  // With the clock stopped, the three seconds of waiting never end.
  await page.clock.pauseAt(Date.now() + 60_000);
  await Promise.all([once(silent, 'request'), page.keyboard.press('Enter')]);
  await page.goto('about:blank');
  await page.unroute(PUSH);
  silent.close().closeAllConnections();
  await page.clock.resume();
  await page.clock.fastForward(10_000);
}
