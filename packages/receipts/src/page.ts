import type { Logo } from '@pos/core';

/** Every length is in points, from the page's top left corner. Colours are "#RRGGBB". */
export interface Page {
  width: number;
  height: number;
  /** In drawing order, on white. */
  shapes: Shape[];
}

export type Shape = TextShape | RuleShape | BoxShape | QrShape | ImageShape;
export type Weight = 'regular' | 'bold';
export type Anchor = 'start' | 'middle' | 'end';

/** One line of Helvetica, unkerned. `y` is its baseline, and `x` the point that `anchor` names. */
export interface TextShape {
  kind: 'text';
  x: number;
  y: number;
  text: string;
  size: number;
  weight: Weight;
  anchor: Anchor;
  width: number;
  color: string;
}

/** A horizontal line from `x`, centred on `y`. */
export interface RuleShape {
  kind: 'rule';
  x: number;
  y: number;
  width: number;
  thickness: number;
  color: string;
}

export interface BoxShape {
  kind: 'box';
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

export interface QrShape {
  kind: 'qr';
  x: number;
  y: number;
  size: number;
  /** SVG path data to fill, in points from (`x`, `y`). */
  path: string;
  color: string;
}

export interface ImageShape {
  kind: 'image';
  x: number;
  y: number;
  width: number;
  height: number;
  image: Logo;
}

export const BLACK = '#000000';

export const millimetres = (length: number): number => (length * 72) / 25.4;

/** How far along its width a text's anchor lies. */
export const ANCHOR_SHARE: Record<Anchor, number> = { start: 0, middle: 0.5, end: 1 };

export const leftEdge = (text: TextShape): number => text.x - text.width * ANCHOR_SHARE[text.anchor];
