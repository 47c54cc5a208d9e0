import {
  type Block,
  beside,
  bold,
  type Column,
  filled,
  gap,
  heightOf,
  inset,
  labelled,
  oneLine,
  padded,
  pair,
  paragraph,
  regular,
  rule,
  type Style,
  stack,
} from './blocks';
import {
  type Content,
  EXEMPT_MARK,
  HEADINGS,
  type Heading,
  type LineContent,
  pageLabel,
  SIGNATURE_CAPTION,
  type Totals,
} from './content';
import { BLACK, millimetres, type Page } from './page';
import { paginate } from './pagination';
import { qrBlock } from './qr';
import type { Notice } from './standing';

/** A thermal head is narrower than its paper. */
const ROLLS = {
  '80mm': { paperMm: 80, printableMm: 72, size: 8.5 },
  '58mm': { paperMm: 58, printableMm: 48, size: 7.5 },
};
/** The tallest page that PDF allows. */
export const MAX_HEIGHT = 14_400;
/** Kept free for the page's subtotals and number. */
const PAGING_HEIGHT = 160;
export const MARGIN = millimetres(4);
const LONG_NAME = 48;

export interface Roll {
  width: number;
  column: Column;
  text: Style;
  strong: Style;
}

export const centred = (style: Style, larger = 0): Style => ({ ...style, size: style.size + larger, anchor: 'middle' });
export const divider = ({ column }: Roll): Block => padded(rule(column, 0.5), 4);

export function rollOf(paper: keyof typeof ROLLS): Roll {
  const { paperMm, printableMm, size } = ROLLS[paper];
  const width = millimetres(paperMm);
  const column = inset({ x: 0, width }, millimetres(paperMm - printableMm) / 2);
  return { width, column, text: regular(size), strong: bold(size) };
}

export function layOutRoll(content: Content, paper: keyof typeof ROLLS): Page[] {
  const roll = rollOf(paper);
  const { width, column } = roll;
  const top = rollHeader(content, roll);
  const stamp = stampBlock(content, roll);
  const markWidth = content.lines.some((line) => line.exempt) ? roll.text.size * 1.2 : 0;
  const head = tableHead(roll, markWidth, content.totals ? HEADINGS.value : HEADINGS.quantity);
  const lines = content.lines.map((line) =>
    content.totals ? lineBlock(line, roll, markWidth) : quantityBlock(line, roll),
  );
  const room = MAX_HEIGHT - PAGING_HEIGHT - 2 * MARGIN - heightOf([top, head, stamp]);
  const sheets = paginate(lines, closing(content, roll), room);

  return sheets.map(({ rows, start, closing }, index) => {
    const ending =
      closing.length > 0 ? closing : [totalsBlock(content.pageTotals(start, start + rows.length), roll, 0)];
    const number = paragraph(
      sheets.length > 1 ? pageLabel(index + 1, sheets.length) : null,
      column,
      centred(roll.text),
    );
    const { height, shapes } = stack([gap(MARGIN), top, head, ...rows, ...ending, stamp, number, gap(MARGIN)]);
    return { width, height: Math.ceil(height), shapes };
  });
}

export function rollHeader(content: Heading, roll: Roll): Block {
  const { column, text, strong } = roll;
  const { issuer, number, references, buyer } = content;
  const buyerLines = buyer && [
    divider(roll),
    labelled(buyer.name, column, strong),
    ...(buyer.taxId ? [labelled(buyer.taxId, column, text)] : []),
  ];
  return stack([
    paragraph(issuer.name, column, centred(strong, issuer.name.length > LONG_NAME ? 1 : 3.5)),
    gap(2),
    ...issuer.details.map((detail) => paragraph(detail, column, centred(text))),
    divider(roll),
    paragraph(content.title, column, centred(strong, 1)),
    ...(number ? [labelled(number, column, centred(strong, 1))] : []),
    ...references.map((entry) => labelled(entry, column, centred(text))),
    ...content.notices.map((notice) => padded(banner(notice, roll), 4, 0)),
    divider(roll),
    ...[content.issued, ...content.sale].map((entry) => labelled(entry, column, text)),
    ...(buyerLines ?? []),
  ]);
}

function banner({ kind, text }: Notice, roll: Roll): Block {
  if (kind === 'legend') return paragraph(text, roll.column, centred(roll.text));
  const words = paragraph(text, inset(roll.column, 4), { ...centred(roll.strong, 0.5), color: '#FFFFFF' });
  return filled(padded(words, 3), roll.column, BLACK);
}

function tableHead(roll: Roll, markWidth: number, value: string): Block {
  const headings = { label: HEADINGS.description, value };
  return stack([divider(roll), pair(headings, inset(roll.column, markWidth, 0), roll.strong), divider(roll)]);
}

function lineBlock(line: LineContent, { column, text, strong }: Roll, markWidth: number): Block {
  const body = inset(column, markWidth, 0);
  const detail = { ...text, size: text.size - 0.5 };
  return stack([
    beside([oneLine(line.exempt ? EXEMPT_MARK : '', column, strong), paragraph(line.description, body, strong)]),
    pair({ label: `${line.quantity} ${line.unit} x ${line.price}`, value: line.value }, body, text),
    paragraph(line.discount && `${HEADINGS.discount} ${line.discount}`, body, detail),
    paragraph(line.exempt ? null : `${HEADINGS.itbis} ${line.itbis}`, body, detail),
    gap(3),
  ]);
}

function quantityBlock({ description, quantity, unit }: LineContent, { column, text, strong }: Roll): Block {
  return padded(pair({ label: description, value: `${quantity} ${unit}` }, column, text, strong), 0, 4);
}

function signatureBlock(role: string, roll: Roll): Block {
  const { column, text, strong } = roll;
  const caption = [oneLine(role, column, centred(strong)), oneLine(SIGNATURE_CAPTION, column, centred(text))];
  return stack([gap(30), divider(roll), ...caption]);
}

export function totalsBlock(totals: Totals | null, roll: Roll, larger: number): Block {
  if (!totals) return gap(0);
  const { parts, total } = totals;
  const { column, text, strong } = roll;
  return stack([
    padded(rule(column, 0.5), 1, 4),
    ...parts.map((part) => pair(part, column, text)),
    padded(pair(total, column, { ...strong, size: strong.size + larger }), 2, 0),
  ]);
}

function closing({ totals, payments, settlement, notes, remarks, signatures }: Content, roll: Roll): Block[] {
  const { column, text, strong } = roll;
  const section = (blocks: Block[]): Block[] => (blocks.length > 0 ? [divider(roll), ...blocks] : []);
  return [
    totalsBlock(totals, roll, 3.5),
    ...section([
      ...payments.map((payment) =>
        stack([pair(payment, column, text), paragraph(payment.reference, inset(column, 8, 0), text)]),
      ),
      ...settlement.map((entry) => pair(entry, column, strong)),
    ]),
    ...section(remarks.map((entry) => labelled(entry, column, text))),
    ...section(notes.map((note) => paragraph(note, column, centred(text)))),
    ...signatures.map((role) => signatureBlock(role, roll)),
  ];
}

function stampBlock({ stamp }: Content, { column, text }: Roll): Block {
  if (!stamp) return gap(0);
  const details = stamp.details.map((entry) => labelled(entry, column, centred(text)));
  return stack([gap(2), qrBlock(stamp.url, column, 'middle'), ...details]);
}
