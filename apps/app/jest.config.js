const { transformIgnorePatterns: expoIgnorePatterns } = require('jest-expo/jest-preset');

// The @pos/* workspaces resolve outside node_modules, so Babel sees them without being listed.
const esModulePackages = ['@shopify/flash-list', '@noble', '@scure', '@point-of-sale', 'uqr', 'uuid'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  // Vitest runs these.
  testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: expoIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
  ),
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/src/testing/start-server.js',
  testTimeout: 120_000,
};
