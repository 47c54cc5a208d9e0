import { strToU8, zipSync } from 'fflate';

/** By path. Text is written as UTF-8. */
export function zipFiles(files: Record<string, Uint8Array | string>): Uint8Array {
  const entries = Object.entries(files).map(([path, file]) => [path, typeof file === 'string' ? strToU8(file) : file]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
