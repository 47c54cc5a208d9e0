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

/** The issuer on the left and the document's identity on the right, as DGII places them; then the buyer. */
export function letterHeader(content: Heading): Block {
  return stack([
    beside([issuer(content), identity(content)]),
    gap(10),
    rule(BODY, 1.2, MAHOGANY),
    padded(beside([buyer(content), sale(content.sale)]), 9, 10),
    ...content.notices.map((notice) => padded(banner(notice), 0, 8)),
  ]);
}

function issuer({ issuer: { name, details }, issued }: Heading): Block {
  return stack([
    paragraph(name, LEFT, bold(name.length > LONG_NAME ? 10 : 16, { color: INK })),
    gap(3),
    ...details.map((detail) => paragraph(detail, LEFT, TEXT)),
    labelled(issued, LEFT, TEXT),
  ]);
}

function identity({ title, encf, sequenceExpiry }: Heading): Block {
  return stack([
    gap(4.5),
    oneLine(title, RIGHT, bold(11.5, { color: MAHOGANY, anchor: 'end' })),
    gap(4),
    ...(encf ? [labelled(encf, RIGHT, bold(11, { color: INK, anchor: 'end' }))] : []),
    ...(sequenceExpiry ? [labelled(sequenceExpiry, RIGHT, { ...TEXT, anchor: 'end' })] : []),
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
