import { sumOf } from '@pos/core';
import type { Entry } from './content';
import { ANCHOR_SHARE, type Anchor, BLACK, type Shape } from './page';
import { type Font, printable, textWidth, wrap, wrapEvenly } from './typesetting';

/** A strip of the page that is never split. Its shapes have their final `x`, and a `y` from the strip's top. */
export interface Block {
  height: number;
  shapes: Shape[];
}

export interface Column {
  x: number;
  width: number;
}

export interface Style extends Font {
  anchor?: Anchor;
  color?: string;
}

const LEADING = 1.3;
const BASELINE = 1;
const PAIR_GAP = 6;

export const regular = (size: number, more?: Partial<Style>): Style => ({ size, weight: 'regular', ...more });
export const bold = (size: number, more?: Partial<Style>): Style => ({ size, weight: 'bold', ...more });

export const inset = ({ x, width }: Column, left: number, right = left): Column => ({
  x: x + left,
  width: width - left - right,
});

export const gap = (height: number): Block => ({ height, shapes: [] });
export const heightOf = (blocks: readonly Block[]): number => sumOf(blocks, (block) => block.height);

/** One under another. */
export function stack(blocks: readonly Block[]): Block {
  const shapes: Shape[] = [];
  let height = 0;
  for (const block of blocks) {
    for (const shape of block.shapes) shapes.push(height === 0 ? shape : { ...shape, y: shape.y + height });
    height += block.height;
  }
  return { height, shapes };
}

/** Side by side, with their tops level. */
export const beside = (blocks: readonly Block[]): Block => ({
  height: Math.max(0, ...blocks.map((block) => block.height)),
  shapes: blocks.flatMap((block) => block.shapes),
});

export const padded = (block: Block, above: number, below = above): Block => stack([gap(above), block, gap(below)]);

export const rule = (column: Column, thickness: number, color = BLACK): Block => ({
  height: thickness,
  shapes: [{ kind: 'rule', ...column, y: thickness / 2, thickness, color }],
});

export const filled = (block: Block, column: Column, color: string): Block => ({
  height: block.height,
  shapes: [{ kind: 'box', ...column, y: 0, height: block.height, color }, ...block.shapes],
});

/** Text that must stay on one line, such as an amount: it shrinks if it has to. */
export function oneLine(given: string, column: Column, style: Style): Block {
  const { weight, anchor = 'start', color = BLACK } = style;
  const text = printable(given);
  const natural = textWidth(text, style);
  const width = Math.min(natural, column.width);
  const size = natural > width ? (style.size * width) / natural : style.size;
  const x = column.x + column.width * ANCHOR_SHARE[anchor];
  return {
    height: style.size * LEADING,
    shapes: text ? [{ kind: 'text', x, y: style.size * BASELINE, text, size, weight, anchor, width, color }] : [],
  };
}

export function paragraph(text: string | null, column: Column, style: Style): Block {
  if (!text) return gap(0);
  const lines = (style.anchor === 'middle' ? wrapEvenly : wrap)(text, style, column.width);
  return stack(lines.map((line) => oneLine(line, column, style)));
}

/** A label on the left and its figure on the right, or under it when the figure takes most of the line. */
export function pair({ label, value }: Entry, column: Column, style: Style, valueStyle = style): Block {
  const figure = oneLine(value, column, { ...valueStyle, anchor: 'end' });
  const rest = inset(column, 0, textWidth(printable(value), valueStyle) + PAIR_GAP);
  const sharesLine = rest.width >= Math.min(column.width / 2, textWidth(printable(label), style));
  return sharesLine
    ? beside([paragraph(label, rest, style), figure])
    : stack([paragraph(label, column, style), figure]);
}

/** "Label: value". The value starts a line of its own rather than be cut in two beside its label. */
export function labelled({ label, value }: Entry, column: Column, style: Style): Block {
  const inline = printable(`${label}: ${value}`);
  if (textWidth(inline, style) <= column.width) return oneLine(inline, column, style);
  return stack([oneLine(`${label}:`, column, style), paragraph(value, column, style)]);
}
