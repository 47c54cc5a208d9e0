import type { Paper } from '@pos/core';
import { leftEdge, millimetres, type Page, type Shape } from '../page';

const SIDE_MARGIN = { letter: millimetres(20), '80mm': millimetres(4), '58mm': millimetres(5) };
const SLACK = 0.01;

export const textsOf = (page: Page): string[] =>
  page.shapes.flatMap((shape) => (shape.kind === 'text' ? [shape.text] : []));

/** Everything said, with wrapped lines joined again. */
export const wordsOf = (pages: Page[]): string => pages.flatMap(textsOf).join(' ');

function extent(shape: Shape) {
  const { x, y } = shape;
  if (shape.kind === 'text') {
    const left = leftEdge(shape);
    return { left, right: left + shape.width, top: y - 0.94 * shape.size, bottom: y + 0.23 * shape.size };
  }
  if (shape.kind === 'qr') return { left: x, right: x + shape.size, top: y, bottom: y + shape.size };
  if (shape.kind === 'box' || shape.kind === 'image')
    return { left: x, right: x + shape.width, top: y, bottom: y + shape.height };
  return { left: x, right: x + shape.width, top: y - shape.thickness / 2, bottom: y + shape.thickness / 2 };
}

const nameOf = (shape: Shape) => (shape.kind === 'text' ? `"${shape.text}"` : shape.kind);

/** Whatever leaves the printable area, is too small to read, touches something else or enters the QR's margin. */
export function flawsOf(page: Page, paper: Paper): string[] {
  const flaws: string[] = [];
  for (const shape of page.shapes) {
    const { left, right, top, bottom } = extent(shape);
    const side = SIDE_MARGIN[paper] - SLACK;
    if (!(left >= side && right <= page.width - side && top >= 0 && bottom <= page.height)) {
      flaws.push(`${nameOf(shape)} leaves the printable area`);
    }
    if (shape.kind === 'text' && shape.size < 6) flaws.push(`${nameOf(shape)} is too small`);
  }
  const inked = page.shapes
    .filter((shape) => shape.kind !== 'box')
    .map((shape) => {
      const { left, right, top, bottom } = extent(shape);
      const clear = (shape.kind === 'qr' ? millimetres(3) : 0) - SLACK;
      return { shape, left: left - clear, right: right + clear, top: top - clear, bottom: bottom + clear };
    })
    .sort((a, b) => a.top - b.top);
  inked.forEach((one, index) => {
    for (let next = index + 1; next < inked.length && inked[next].top < one.bottom; next++) {
      const other = inked[next];
      if (other.left < one.right && one.left < other.right)
        flaws.push(`${nameOf(one.shape)} touches ${nameOf(other.shape)}`);
    }
  });
  return flaws;
}
