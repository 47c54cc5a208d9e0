import { defineConfig } from '@playwright/test';
import { chromiumPath } from './testing/prerequisites';

/** Acceptance checks run at both widths. The rest run at a phone's, unless tagged or asked for. */
const ON_A_COMPUTER = process.env.EVERY_WIDTH ? /./ : /@computer|check \d/;

export default defineConfig({
  testDir: 'e2e',
  // Generous, because they only bound a failure: a passing test never waits for them.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    // The tests of an offline start turn it on.
    serviceWorkers: 'block',
    locale: 'es-DO',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'phone', grepInvert: /@computer/, use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'computer', grep: ON_A_COMPUTER, grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
