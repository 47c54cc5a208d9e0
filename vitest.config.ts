import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const serverTests = {
  include: ['apps/server/**/*.test.ts', 'simulation/*.test.ts'],
  // Loading the server takes longer than most files' tests, and each file starts its own from it.
  isolate: false,
  globalSetup: 'testing/build-server.ts',
  alias: [{ find: /^.*\/start-worker$/, replacement: join(import.meta.dirname, 'testing/start-built-worker.ts') }],
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    // One more than the cores, since tests also wait for other processes and for timers.
    maxWorkers: availableParallelism() + 1,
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
