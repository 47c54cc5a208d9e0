// Builds the server and the web app into dist/ (or BUILD_DIR), each only if its sources have changed.
import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { EXPO_ENV, root, runNode, whenChanged } from './run.mjs';

const out = resolve(root, process.env.BUILD_DIR ?? 'dist');
const web = join(out, 'web');
const NOT_SOURCE = /^(node_modules|\.expo|android|ios|dist|testing)$|\.test\.tsx?$/;

function filesIn(folder) {
  return readdirSync(resolve(root, folder), { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)]));
}

const sourcesOf = (...folders) => ['package-lock.json', 'scripts/build.mjs', ...folders.flatMap(filesIn)];

async function buildServer() {
  await build({
    absWorkingDir: root,
    entryPoints: {
      main: 'apps/server/src/cli/main.ts',
      'embedded-worker': 'apps/server/src/db/embedded-worker.ts',
      'signature-worker': 'apps/server/src/dgii/signature-worker.ts',
      'sheet-worker': 'apps/server/src/features/spreadsheets/sheet-worker.ts',
    },
    outdir: out,
    bundle: true,
    platform: 'node',
    format: 'esm',
    sourcemap: true,
    plugins: [
      {
        // Only our own TypeScript is bundled. Libraries stay in node_modules, with their WebAssembly and native files.
        name: 'libraries-external',
        setup: (bundler) =>
          bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
            kind === 'entry-point' || path.startsWith('@pos/') ? undefined : { external: true },
          ),
      },
    ],
  });
  writeFileSync(join(out, 'package.json'), '{ "type": "module" }\n');
}

/** Keeps every file on the device, so that the app starts with no network. A new version waits until it is asked for. */
async function addServiceWorker() {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: web,
    globPatterns: ['**/*.{js,css,html,wasm,ttf,png,ico,webmanifest}'],
    // Fonts are exported under a folder named node_modules, which is ignored by default.
    globIgnores: [],
    swDest: join(web, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|r)\//, /^\/healthz/],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function buildWebApp() {
  console.log('Building the web app…');
  rmSync(web, { recursive: true, force: true });
  const expo = join(root, 'node_modules/expo/bin/cli');
  runNode(expo, ['export', '--platform', 'web', '--output-dir', web], { cwd: join(root, 'apps/app'), env: EXPO_ENV });
  copyFileSync(join(root, 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'), join(web, 'zxing_reader.wasm'));
  copyFileSync(join(root, 'apps/app/assets/icon.png'), join(web, 'icon.png'));
  await addServiceWorker();
  for (const name of readdirSync(web, { recursive: true })) {
    const file = join(web, name);
    if (!/\.(js|css|html|ttf|wasm)$/.test(name) || !statSync(file).isFile()) continue;
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

mkdirSync(out, { recursive: true });
await whenChanged(join(out, '.server-stamp'), sourcesOf('apps/server', 'packages'), buildServer);
if (!process.argv.includes('--server-only')) {
  const shared = ['core', 'dgii', 'receipts', 'sync'].map((name) => `packages/${name}`);
  await whenChanged(join(out, '.web-stamp'), sourcesOf('apps/app', ...shared), buildWebApp);
}
