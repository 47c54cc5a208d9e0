import {
  type Block,
  beside,
  bold,
  filled,
  gap,
  inset,
  labelled,
  oneLine,
  padded,
  pair,
  paragraph,
  rule,
  stack,
} from './blocks';
import { type Content, type Entry, pageLabel, SIGNATURE_CAPTION, type Totals } from './content';
import { letterHeader } from './letter-header';
import { BODY, LETTER, MAHOGANY, QUIET, SAND, SMALL, STRONG, TEXT } from './letter-style';
import { CELL_PADDING, letterTable } from './letter-table';
import type { Page } from './page';
import { paginate } from './pagination';
import { qrBlock } from './qr';

const ASIDE = inset(BODY, 0, 240);
const SUMMARY = inset(BODY, 278, 0);
const FIGURES = inset(SUMMARY, CELL_PADDING);
const LABEL = { ...TEXT, color: QUIET };
/** Enough for a page's subtotals, which stand to the right of the QR. */
const LEAST_FOOTER_HEIGHT = 70;

export function layOutLetter(content: Content): Page[] {
  const header = stack([gap(LETTER.top), letterHeader(content)]);
  const table = letterTable(content.lines, content.totals !== null);
  const stamp = stampBlock(content);
  const footerTop = LETTER.height - LETTER.bottom - stamp.height;
  const sheets = paginate(table.rows, closing(content), footerTop - header.height - table.head.height);

  return sheets.map(({ rows, start, closing }, index) => {
    const ending = closing.length > 0 ? closing : [pageTotals(content.pageTotals(start, start + rows.length))];
    const body = stack([header, ...(rows.length > 0 ? [table.head] : []), ...rows, ...ending]);
    return numberedPage([body, padded(stamp, footerTop, 0)], index, sheets.length);
  });
}

export function numberedPage(layers: Block[], index: number, count: number): Page {
  const number = oneLine(pageLabel(index + 1, count), FIGURES, { ...SMALL, anchor: 'end' });
  const { shapes } = beside([...layers, padded(number, LETTER.height - LETTER.bottom - number.height, 0)]);
  return { width: LETTER.width, height: LETTER.height, shapes };
}

function stampBlock({ stamp }: Content): Block {
  if (!stamp) return gap(LEAST_FOOTER_HEIGHT);
  const details = stamp.details.map((entry) => labelled(entry, ASIDE, { ...TEXT, size: 8 }));
  return stack([qrBlock(stamp.url, ASIDE, 'start'), ...details]);
}

export const figureRow = (entry: Entry): Block => padded(pair(entry, FIGURES, LABEL, TEXT), 1);
export const strongRow = (entry: Entry): Block => padded(pair(entry, FIGURES, STRONG), 1);

const pageTotals = (totals: Totals | null): Block =>
  totals ? stack([gap(3), ...totals.parts.map(figureRow), strongRow(totals.total)]) : gap(0);

export function letterTotals({ parts, total }: Totals, notes: readonly string[]): Block {
  const sum = filled(padded(pair(total, FIGURES, bold(12, { color: MAHOGANY })), 5), SUMMARY, SAND);
  const summary = stack([...parts.map(figureRow), padded(sum, 4, 6)]);
  const footnotes = stack(notes.map((note) => paragraph(note, inset(ASIDE, CELL_PADDING), SMALL)));
  return padded(beside([padded(footnotes, 2), summary]), 8, 0);
}

function signature(role: string, index: number): Block {
  const column = index === 0 ? inset(BODY, 0, 278) : SUMMARY;
  return stack([
    gap(52),
    padded(rule(column, 0.5, QUIET), 0, 3),
    oneLine(role, column, { ...STRONG, anchor: 'middle' }),
    oneLine(SIGNATURE_CAPTION, column, { ...SMALL, anchor: 'middle' }),
  ]);
}

function closing({ totals, notes, payments, settlement, remarks, signatures }: Content): Block[] {
  const wide = inset(BODY, CELL_PADDING);
  return [
    ...(totals ? [letterTotals(totals, notes)] : []),
    ...payments.map((payment) =>
      stack([figureRow(payment), paragraph(payment.reference, inset(FIGURES, 8, 0), SMALL)]),
    ),
    ...settlement.map(strongRow),
    ...remarks.map(({ label, value }) => stack([gap(7), oneLine(label, wide, SMALL), paragraph(value, wide, TEXT)])),
    ...(signatures.length > 0 ? [beside(signatures.map(signature))] : []),
  ];
}
