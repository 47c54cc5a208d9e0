// Runs every check. What cannot run on this machine is named at the end, and fails the run under FAIL_ON_SKIP.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';
import { root } from './run.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'pos-checks-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
process.env.SKIP_LOG = join(scratch, 'skipped');
writeFileSync(process.env.SKIP_LOG, '');
const { chromiumPath, noteSkip } = await tsImport('../testing/prerequisites.ts', import.meta.url);

const app = join(root, 'apps/app');
const script = (path, args = [], options = {}) => ({ args: [join(root, path), ...args], ...options });
const tool = (path, args, options) => script(join('node_modules', path), args, options);

/** Each check gives the scripts that it runs, in order. */
const CHECKS = {
  lint: () => [tool('@biomejs/biome/bin/biome', ['check', '--error-on-warnings', '.'])],
  types: () => ['.', 'apps/app'].map((project) => tool('typescript/bin/tsc', ['-p', project])),
  unit() {
    const projects = ['packages', 'embedded'];
    if (process.env.TEST_DATABASE_URL) projects.push('postgres');
    else noteSkip("the server's tests on PostgreSQL: set TEST_DATABASE_URL");
    return [tool('vitest/vitest.mjs', ['run', '--reporter=dot', ...projects.map((name) => `--project=${name}`)])];
  },
  phones: () => [tool('jest/bin/jest.js', [], { cwd: app })],
  prebuild: () => [script('scripts/prebuild.mjs')],
  bundles: () => [script('scripts/bundles.mjs')],
  package: () => [script('scripts/check-package.mjs')],
  browser() {
    if (!chromiumPath) noteSkip('the browser tests: chromium is not on PATH');
    return [script('scripts/build.mjs'), ...(chromiumPath ? [tool('@playwright/test/cli.js', ['test'])] : [])];
  },
};

/** A stage's lanes run side by side, since few checks fill two cores alone. Those that write dist/ share a lane. */
const STAGES = [
  [
    ['package', 'unit'],
    ['lint', 'types', 'phones', 'prebuild', 'bundles'],
  ],
  [['browser']],
];

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (chosen.some((name) => !Object.hasOwn(CHECKS, name))) {
  console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}`);
  process.exit(1);
}
const passed = [];

/** Beside another check, its output is held until it ends, so that the two do not mix. */
async function runCheck(name, alone) {
  const started = Date.now();
  const output = [];
  let status = 0;
  console.log(`== ${name} started`);
  for (const { args, cwd = root } of CHECKS[name]()) {
    const child = spawn(process.execPath, args, {
      cwd,
      stdio: alone ? 'inherit' : 'pipe',
    });
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
    [status] = await once(child, 'close');
    if (status !== 0) break;
  }
  if (status === 0) passed.push(name);
  process.stdout.write(Buffer.concat(output));
  console.log(`== ${name} ${status === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s\n`);
}

for (const stage of STAGES) {
  const lanes = stage.map((lane) => lane.filter((name) => chosen.includes(name))).filter((lane) => lane.length > 0);
  await Promise.all(
    lanes.map(async (lane) => {
      for (const name of lane) await runCheck(name, lanes.length === 1);
    }),
  );
}

const failed = chosen.filter((name) => !passed.includes(name));
const skipped = [...new Set(readFileSync(process.env.SKIP_LOG, 'utf8').split('\n').filter(Boolean))];
for (const reason of skipped) console.log(`Skipped ${reason}`);
if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
console.log(`checks: ${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`);
process.exitCode = failed.length > 0 || (process.env.FAIL_ON_SKIP && skipped.length > 0) ? 1 : 0;
