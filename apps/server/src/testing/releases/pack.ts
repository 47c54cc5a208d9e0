import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';

/** A folder as an uncompressed zip inside Brotli, which finds what the database's files have in common. */
export function packFixture(dir, path) {
  const files = fs.readdirSync(dir, { recursive: true, encoding: 'utf8' }).map((name) => {
    const isFolder = fs.statSync(join(dir, name)).isDirectory();
    return isFolder ? [`${name}/`, new Uint8Array()] : [name, fs.readFileSync(join(dir, name))];
  });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  fs.writeFileSync(path, brotliCompressSync(zipSync(Object.fromEntries(files), { level: 0 }), { params }));
}

export function unpackFixture(path, dir) {
  for (const [name, content] of Object.entries(unzipSync(brotliDecompressSync(fs.readFileSync(path))))) {
    fs.mkdirSync(name.endsWith('/') ? join(dir, name) : dirname(join(dir, name)), { recursive: true, mode: 0o700 });
    if (!name.endsWith('/')) fs.writeFileSync(join(dir, name), content);
  }
}
