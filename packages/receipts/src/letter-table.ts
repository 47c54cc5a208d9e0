import { sumOf } from '@pos/core';
import {
  type Block,
  beside,
  bold,
  type Column,
  filled,
  inset,
  oneLine,
  padded,
  paragraph,
  regular,
  rule,
  stack,
} from './blocks';
import { EXEMPT_MARK, HEADINGS, type LineContent } from './content';
import { BODY, HAIRLINE, INK, QUIET, SAND } from './letter-style';
import type { Anchor } from './page';
import { textWidth } from './typesetting';

type Field = keyof typeof HEADINGS;
interface TableColumn extends Column {
  field: Field;
  anchor: Anchor;
}

const UNPRICED_FIELDS: Field[] = ['quantity', 'description', 'unit'];

export const CELL_PADDING = 6;
export const CELL = regular(8.5, { color: INK });
const MARK = bold(8.5, { color: INK });
export const HEAD = bold(8, { color: QUIET });
export const GUTTER = 10;
const MARK_WIDTH = 10;
/** Beyond `most`, a figure shrinks so that descriptions keep their room. */
const FIGURE_WIDTH = { least: 44, most: 56 };

function measure(field: Field, lines: readonly LineContent[]): number {
  const widest = lines.reduce(
    (width, line) => Math.max(width, textWidth(line[field] ?? '', CELL)),
    textWidth(HEADINGS[field], HEAD),
  );
  if (field === 'quantity' || field === 'unit') return widest;
  return Math.min(Math.max(widest, FIGURE_WIDTH.least), FIGURE_WIDTH.most);
}

/** Each column is as wide as its cells, and the description takes the rest. */
function columnsFor(lines: readonly LineContent[], priced: boolean): TableColumn[] {
  const discounted = lines.some((line) => line.discount);
  const sized = (priced ? (Object.keys(HEADINGS) as Field[]) : UNPRICED_FIELDS)
    .filter((field) => field !== 'discount' || discounted)
    .map((field) => ({ field, width: field === 'description' ? 0 : measure(field, lines) }));
  const table = inset(BODY, CELL_PADDING);
  const rest = table.width - sumOf(sized, ({ width }) => width) - GUTTER * (sized.length - 1);
  let x = table.x;
  return sized.map(({ field, width }) => {
    const anchor: Anchor = field === 'description' || field === 'unit' ? 'start' : 'end';
    const column = { field, anchor, x, width: field === 'description' ? rest : width };
    x += column.width + GUTTER;
    return column;
  });
}

export const headRow = (cells: readonly Block[]): Block => filled(padded(beside(cells), 5), BODY, SAND);
export const ruledRow = (cells: readonly Block[]): Block =>
  stack([padded(beside(cells), 3.5), rule(BODY, 0.5, HAIRLINE)]);

export function letterTable(lines: readonly LineContent[], priced: boolean): { head: Block; rows: Block[] } {
  const columns = columnsFor(lines, priced);
  const markWidth = lines.some((line) => line.exempt) ? MARK_WIDTH : 0;
  const textOf = (column: TableColumn): Column => inset(column, column.field === 'description' ? markWidth : 0, 0);

  const cell = (line: LineContent, column: TableColumn): Block =>
    column.field === 'description'
      ? beside([
          oneLine(line.exempt ? EXEMPT_MARK : '', column, MARK),
          paragraph(line.description, textOf(column), CELL),
        ])
      : oneLine(line[column.field] ?? '', column, { ...CELL, anchor: column.anchor });

  const headings = columns.map((column) =>
    oneLine(HEADINGS[column.field], textOf(column), { ...HEAD, anchor: column.anchor }),
  );
  return { head: headRow(headings), rows: lines.map((line) => ruledRow(columns.map((column) => cell(line, column)))) };
}
