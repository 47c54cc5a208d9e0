// Bundles the app for both phones, and has Hermes compile each bundle. Optimising them would take minutes and check no more.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV, root, runNode } from './run.mjs';

const PHONES = ['android', 'ios'];
/** The compiler is not built for Arm Linux. */
const HERMES = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

const scratch = mkdtempSync(join(tmpdir(), 'pos-bundles-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

const platforms = PHONES.flatMap((phone) => ['--platform', phone]);
runNode(
  join(root, 'node_modules/expo/bin/cli'),
  ['export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', scratch],
  { cwd: join(root, 'apps/app'), env: EXPO_ENV },
);

const { fileMetadata } = JSON.parse(readFileSync(join(scratch, 'metadata.json'), 'utf8'));
for (const phone of HERMES ? PHONES : []) {
  const args = ['-O0', '-w', '-emit-binary', '-out', `${phone}.hbc`, fileMetadata[phone].bundle];
  execFileSync(join(root, 'node_modules/hermes-compiler/hermesc', HERMES), args, { cwd: scratch, stdio: 'inherit' });
}
