import { bold, type Column, regular } from './blocks';

export const LETTER = { width: 612, height: 792, top: 44, bottom: 38 };
/** The side margins put the QR just over the 2 cm that DGII wants from the sheet's edge. */
export const BODY: Column = { x: 57, width: 498 };

export const INK = '#261A15';
export const QUIET = '#63524A';
export const MAHOGANY = '#7A2E1D';
export const SAND = '#F6F1E8';
export const HAIRLINE = '#DDD1C0';

export const TEXT = regular(9, { color: INK });
export const STRONG = bold(9, { color: INK });
export const SMALL = regular(8, { color: QUIET });
