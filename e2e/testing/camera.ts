import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from './fixtures';

/** The camera is chosen when the browser starts, so each of these tests has a browser of its own. */
export const withBrowser = (argsFor) =>
  test.extend({
    context: async ({ playwright, launchOptions, baseURL, viewport }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'pos-camera-'));
      const browser = await playwright.chromium.launch({
        ...launchOptions,
        args: ['--use-fake-device-for-media-stream', ...argsFor(folder)],
      });
      await use(await browser.newContext({ baseURL, viewport, serviceWorkers: 'allow' }));
      await browser.close();
      rmSync(folder, { recursive: true });
    },
  });
