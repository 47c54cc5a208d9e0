import { defineConfig } from '@playwright/test';
import { findProgram } from './testing/prerequisites';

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
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium') },
  },
  projects: [
    // A test runs at both widths, unless its title ends in the tag of one.
    { name: 'phone', grepInvert: /@computer/, use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'computer', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
