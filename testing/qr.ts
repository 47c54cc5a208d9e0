import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Otherwise it fetches its WebAssembly from the internet.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });

/** What the QR in an image file says. */
export async function qrIn(image: Uint8Array): Promise<string | null> {
  return (await readBarcodes(image, { formats: ['QRCode'] }))[0]?.text ?? null;
}
