import { encode } from 'uqr';
import type { Block, Column } from './blocks';
import { ANCHOR_SHARE, type Anchor, BLACK, millimetres } from './page';

/** DGII asks for version 8. It holds 192 bytes, and a longer address takes the next version that fits. */
const VERSION = 8;
/** One dot of a 203 dpi thermal head. */
const DOT = 72 / 203;
/** Makes version 8 24.5 mm wide, against DGII's least of 22. */
const MODULE = 4 * DOT;
const QR_MARGIN = millimetres(3);

const points = (modules: number): number => Math.round(modules * MODULE * 1000) / 1000;

/** One rectangle for each run of dark modules in a row. */
function rowPath(row: readonly boolean[], top: number): string {
  let path = '';
  for (let start = row.indexOf(true); start >= 0; ) {
    let end = start;
    while (row[end]) end++;
    path += `M${points(start)} ${points(top)}H${points(end)}V${points(top + 1)}H${points(start)}Z`;
    start = row.indexOf(true, end);
  }
  return path;
}

/** The code with its clear margin above and below. The caller keeps its sides clear. */
export function qrBlock(url: string, column: Column, anchor: Anchor): Block {
  const code = encode(url, { minVersion: VERSION, ecc: 'L', boostEcc: true, border: 0 });
  const size = points(code.size);
  const x = column.x + (column.width - size) * ANCHOR_SHARE[anchor];
  return {
    height: size + 2 * QR_MARGIN,
    shapes: [{ kind: 'qr', x, y: QR_MARGIN, size, path: code.data.map(rowPath).join(''), color: BLACK }],
  };
}
