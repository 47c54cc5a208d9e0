import { join } from 'node:path';
import { PNG } from 'pngjs';

/** Eleven invented taxpayers, in DGII's form. */
export const REGISTRY_SAMPLE = join(import.meta.dirname, '../../../../packages/sheets/samples/DGII_RNC.TXT');

/** A mahogany rectangle with a transparent left half. */
export function testPng(width = 40, height = 20) {
  const png = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    png.data.set([0x7a, 0x2e, 0x1d, pixel % width < width / 2 ? 0 : 255], pixel * 4);
  }
  return PNG.sync.write(png);
}
