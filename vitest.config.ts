import { defineConfig } from 'vitest/config';

const serverTests = {
  include: ['apps/server/**/*.test.ts', 'simulation/*.test.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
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
