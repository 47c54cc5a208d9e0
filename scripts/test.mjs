// Runs every check. What cannot run on this machine is named at the end, and fails the run under FAIL_ON_SKIP.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';
import { EXPO_ENV, root, runNode } from './run.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'pos-checks-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
process.env.SKIP_LOG = join(scratch, 'skipped');
writeFileSync(process.env.SKIP_LOG, '');
const { lacks, noteSkip } = await tsImport('../testing/prerequisites.ts', import.meta.url);

const app = join(root, 'apps/app');
const tool = (path, args, options) => runNode(join(root, 'node_modules', path), args, options);

const CHECKS = {
  lint: () => tool('@biomejs/biome/bin/biome', ['check', '--error-on-warnings', '.']),
  types() {
    for (const project of ['.', 'apps/app']) tool('typescript/bin/tsc', ['-p', project]);
  },
  unit() {
    const projects = ['packages', 'embedded'];
    if (process.env.TEST_DATABASE_URL) projects.push('postgres');
    else noteSkip("the server's tests on PostgreSQL: set TEST_DATABASE_URL");
    tool('vitest/vitest.mjs', ['run', '--reporter=dot', ...projects.map((name) => `--project=${name}`)]);
  },
  phones: () => tool('jest/bin/jest.js', [], { cwd: app }),
  prebuild: () => runNode('scripts/prebuild.mjs', []),
  bundles() {
    // Hermes's compiler is not built for Arm Linux.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const args = ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', join(scratch, 'phones')];
    tool('expo/bin/cli', [...args, ...bytecode], { cwd: app, env: EXPO_ENV });
  },
  package: () => runNode('scripts/check-package.mjs', []),
  browser() {
    runNode('scripts/build.mjs', []);
    if (process.env.CHROMIUM_PATH || !lacks('chromium')) tool('@playwright/test/cli.js', ['test']);
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const failed = chosen.filter((name) => {
  console.log(`\n== ${name}`);
  const started = Date.now();
  try {
    if (!Object.hasOwn(CHECKS, name)) throw new Error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
    CHECKS[name]();
    console.log(`== ${name} passed in ${Math.round((Date.now() - started) / 1000)} s`);
    return false;
  } catch (error) {
    console.error(error.message);
    return true;
  }
});

const skipped = [...new Set(readFileSync(process.env.SKIP_LOG, 'utf8').split('\n').filter(Boolean))];
for (const reason of skipped) console.log(`Skipped ${reason}`);
if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
console.log(`checks: ${chosen.length - failed.length} passed, ${failed.length} failed, ${skipped.length} skipped`);
process.exitCode = failed.length > 0 || (process.env.FAIL_ON_SKIP && skipped.length > 0) ? 1 : 0;
