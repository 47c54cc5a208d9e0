import { logoUri } from '@pos/core';
import type { Page, Shape } from './page';

/** Each has Helvetica's widths, which the layout was measured with. */
export const PRINT_FONTS = 'Helvetica, Arial, Liberation Sans, sans-serif';

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function toSvg(shape: Shape): string {
  if (shape.kind === 'image') {
    return `<image x="${shape.x}" y="${shape.y}" width="${shape.width}" height="${shape.height}" href="${escapeHtml(logoUri(shape.image))}"/>`;
  }
  const { x, y, color } = shape;
  const box = (top: number, width: number, height: number): string =>
    `<rect x="${x}" y="${top}" width="${width}" height="${height}" fill="${color}"/>`;
  switch (shape.kind) {
    case 'text':
      return `<text x="${x}" y="${y}" fill="${color}" font-size="${shape.size}" font-weight="${shape.weight === 'bold' ? 700 : 400}" text-anchor="${shape.anchor}">${escapeHtml(shape.text)}</text>`;
    case 'rule':
      return box(y - shape.thickness / 2, shape.width, shape.thickness);
    case 'box':
      return box(y, shape.width, shape.height);
    case 'qr':
      return `<path transform="translate(${x} ${y})" d="${shape.path}" fill="${color}"/>`;
  }
}

export function pageToSvg({ width, height, shapes }: Page): string {
  return `<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}" font-family="${PRINT_FONTS}">${shapes.map(toSvg).join('')}</svg>`;
}

/** For a print dialog: one sheet for each page, at its exact size, so that the QR keeps its own. */
export function toPrintableHtml(pages: Page[]): string {
  const width = Math.max(...pages.map((page) => page.width));
  // A point to spare, or rounding would spill each page onto a blank one.
  const height = Math.max(...pages.map((page) => page.height)) + 1;
  const style = `@page{size:${width}pt ${height}pt;margin:0}body{margin:0}svg{display:block}svg+svg{break-before:page}`;
  return `<!doctype html><html lang="es"><meta charset="utf-8"><style>${style}</style>${pages.map(pageToSvg).join('')}</html>`;
}
