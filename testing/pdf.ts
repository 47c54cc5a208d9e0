import { execFileSync } from 'node:child_process';
import { qrIn } from './qr';

const THERMAL_DPI = '203';

const run = (program: string, args: string[], input: Uint8Array): Buffer =>
  execFileSync(program, args, { input, maxBuffer: 256 * 1024 * 1024 });

/** The text as laid out, with a form feed after each page. Guard with `lacks('pdftotext')`. */
export function pdfText(bytes: Uint8Array): string {
  return run('pdftotext', ['-layout', '-enc', 'UTF-8', '-', '-'], bytes).toString('utf8');
}

/** What the first page's QR says at a receipt printer's resolution. Guard with `lacks('pdftoppm')`. */
export function pdfQr(bytes: Uint8Array): Promise<string | null> {
  return qrIn(run('pdftoppm', ['-gray', '-r', THERMAL_DPI, '-singlefile', '-'], bytes));
}
