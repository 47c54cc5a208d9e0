import { sumOf } from '@pos/core';
import { type Block, bold, gap, inset, oneLine, padded, rule, stack } from '../blocks';
import type { Heading } from '../content';
import { numberedPage } from '../letter';
import { letterHeader } from '../letter-header';
import { BODY, INK, LETTER, QUIET, SMALL } from '../letter-style';
import { CELL, CELL_PADDING, GUTTER, HEAD, headRow, ruledRow } from '../letter-table';
import type { Anchor, Page } from '../page';

/** Blocks that run from page to page. A head never stands alone, and is repeated on each page that they reach. */
export interface Run {
  head?: Block;
  blocks: Block[];
}

export interface TableColumn<Item> {
  title: string;
  cell(item: Item): string | null;
  /** One column has none, and takes the rest. */
  width?: number;
  /** Figures, the default, stand on the right. */
  anchor?: Anchor;
}

const FOOTER_HEIGHT = 24;

export function table<Item>(title: string | null, columns: readonly TableColumn<Item>[], items: readonly Item[]): Run {
  const area = inset(BODY, CELL_PADDING);
  const rest = area.width - sumOf(columns, ({ width = 0 }) => width) - GUTTER * (columns.length - 1);
  let x = area.x;
  const placed = columns.map(({ width = rest, anchor = 'end', ...column }) => {
    const place = { x, width };
    x += width + GUTTER;
    return { ...column, anchor, place };
  });
  const headings = headRow(placed.map(({ title, place, anchor }) => oneLine(title, place, { ...HEAD, anchor })));
  return {
    head: title ? stack([padded(oneLine(title, BODY, bold(10, { color: INK })), 12, 4), headings]) : headings,
    blocks: items.map((item) =>
      ruledRow(placed.map(({ cell, place, anchor }) => oneLine(cell(item) ?? '', place, { ...CELL, anchor }))),
    ),
  };
}

export function signature(caption: string): Block {
  const column = inset(BODY, 6, 320);
  const words = oneLine(caption, column, { ...SMALL, anchor: 'middle' });
  return padded(stack([rule(column, 0.5, QUIET), gap(3), words]), 40, 0);
}

/** Letter pages, each with the heading and its number. */
export function layOutSheets(heading: Heading, runs: readonly Run[]): Page[] {
  const header = stack([gap(LETTER.top), letterHeader(heading)]);
  const room = LETTER.height - LETTER.bottom - FOOTER_HEIGHT - header.height;
  let sheet: Block[] = [];
  let left = room;
  const sheets = [sheet];
  for (const { head = gap(0), blocks } of runs) {
    for (const [index, block] of blocks.entries()) {
      let placed = index === 0 ? stack([head, block]) : block;
      if (placed.height > left && sheet.length > 0) {
        placed = stack([head, block]);
        sheet = [];
        left = room;
        sheets.push(sheet);
      }
      sheet.push(placed);
      left -= placed.height;
    }
  }
  return sheets.map((blocks, index) => numberedPage([stack([header, ...blocks])], index, sheets.length));
}
