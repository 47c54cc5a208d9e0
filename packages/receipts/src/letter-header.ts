import {
  type Block,
  beside,
  bold,
  type Column,
  filled,
  gap,
  inset,
  labelled,
  oneLine,
  padded,
  paragraph,
  rule,
  stack,
} from './blocks';
import type { Entry, Heading } from './content';
import { BODY, HAIRLINE, INK, MAHOGANY, SAND, SMALL, STRONG, TEXT } from './letter-style';
import type { Notice } from './standing';

const LEFT = inset(BODY, 0, 230);
const RIGHT = inset(BODY, 282, 0);
const LONG_NAME = 56;
const SHORT_TITLE = 12;
const WIDE_LOGO = 1.6;
const LOGO_BOXES = { beside: { width: 76, height: 68 }, above: { width: 180, height: 48 } };

/** The issuer on the left and the document's identity on the right, as DGII places them; then the buyer. */
export function letterHeader(content: Heading): Block {
  return stack([
    beside([issuerWithLogo(content), identity(content)]),
    gap(10),
    rule(BODY, 1.2, MAHOGANY),
    padded(beside([buyer(content), sale(content.sale)]), 9, 10),
    ...content.notices.map((notice) => padded(banner(notice), 0, 8)),
  ]);
}

/** A squarish logo stands beside the issuer, and a wide one above. */
function issuerWithLogo(content: Heading): Block {
  const { logo } = content;
  if (!logo) return issuer(content, LEFT);
  const isWide = logo.width / logo.height > WIDE_LOGO;
  const box = isWide ? LOGO_BOXES.above : LOGO_BOXES.beside;
  const scale = Math.min(box.width / logo.width, box.height / logo.height);
  const [width, height] = [logo.width * scale, logo.height * scale];
  const picture: Block = { height, shapes: [{ kind: 'image', x: LEFT.x, y: 0, width, height, image: logo }] };
  return isWide
    ? stack([picture, gap(6), issuer(content, LEFT)])
    : beside([padded(picture, 3, 0), issuer(content, inset(LEFT, width + 10, 0))]);
}

function issuer({ issuer: { name, details }, issued }: Heading, column: Column): Block {
  const size = name.length > LONG_NAME ? 10 : column.width < LEFT.width ? 14 : 16;
  return stack([
    paragraph(name, column, bold(size, { color: INK })),
    gap(3),
    ...details.map((detail) => paragraph(detail, column, TEXT)),
    labelled(issued, column, TEXT),
  ]);
}

function identity({ title, number, references }: Heading): Block {
  return stack([
    gap(4.5),
    oneLine(title, RIGHT, bold(title.length > SHORT_TITLE ? 11.5 : 16, { color: MAHOGANY, anchor: 'end' })),
    gap(4),
    ...(number ? [labelled(number, RIGHT, bold(11, { color: INK, anchor: 'end' }))] : []),
    sale(references),
  ]);
}

function buyer({ buyer }: Heading): Block {
  if (!buyer) return gap(0);
  return stack([
    oneLine(buyer.name.label, LEFT, SMALL),
    paragraph(buyer.name.value, LEFT, { ...STRONG, size: 10 }),
    ...(buyer.taxId ? [labelled(buyer.taxId, LEFT, TEXT)] : []),
  ]);
}

const sale = (entries: readonly Entry[]): Block =>
  stack(entries.map((entry) => labelled(entry, RIGHT, { ...TEXT, anchor: 'end' })));

function banner({ kind, text }: Notice): Block {
  const column = inset(BODY, 8);
  if (kind === 'warning') {
    return filled(padded(paragraph(text, column, bold(10, { color: '#FFFFFF', anchor: 'middle' })), 4), BODY, INK);
  }
  const edge = rule(BODY, 0.5, HAIRLINE);
  const legend = paragraph(text, column, { ...STRONG, anchor: 'middle' });
  return filled(stack([edge, padded(legend, 4), edge]), BODY, SAND);
}
