import { defineConfig } from 'vitest/config';

const serverTests = {
  include: ['apps/server/**/*.test.ts', 'simulation/*.test.ts'],
  // Loading the server takes longer than most files' tests, and each file starts its own from it.
  isolate: false,
  globalSetup: 'testing/build-server.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    // By default a core is left idle, which on two is half the machine.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'packages',
          isolate: false,
          include: ['packages/**/*.test.ts', 'apps/app/src/**/*.node.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      { test: { ...serverTests, name: 'embedded', exclude: ['**/*.pg.test.ts'], env: { TEST_ENGINE: 'embedded' } } },
      { test: { ...serverTests, name: 'postgres', exclude: ['**/*.once.test.ts'], env: { TEST_ENGINE: 'postgres' } } },
    ],
  },
});
