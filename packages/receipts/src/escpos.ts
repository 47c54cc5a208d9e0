import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { cleanText, type Document } from '@pos/core';
import { describeDocument, type Entry, EXEMPT_MARK, HEADINGS, type LineContent, SIGNATURE_CAPTION } from './content';
import type { PrintOptions } from './standing';

const COLUMNS = { '80mm': 48, '58mm': 32 };
/** At 203 dpi, keeps the shortest of DGII's links over its least of 22 mm, and the longest within 58 mm paper. */
const QR_MODULE_DOTS = 5;
/** The cutter sits a few lines past the head. */
const LINES_BEFORE_CUT = 4;
const SIGNATURE_LINES = 3;

/** The receipt as ESC/POS, with a cut. With `drawer`, a cash sale also opens the drawer. */
export function encodeReceipt(
  document: Document,
  paper: keyof typeof COLUMNS,
  options: PrintOptions & { drawer?: boolean } = {},
): Uint8Array {
  const content = describeDocument(document, options);
  const columns = COLUMNS[paper];
  // The two code pages that every such printer has, with all of Spanish between them.
  const printer = new ReceiptPrinterEncoder({
    columns,
    feedBeforeCut: LINES_BEFORE_CUT,
    codepageCandidates: ['cp437', 'cp850'],
  });
  // A control character in someone's text would be a command.
  const line = (text: string): unknown => printer.line(cleanText(text));
  const labelled = ({ label, value }: Entry): unknown => line(`${label}: ${value}`);
  function bold(write: () => unknown): void {
    printer.bold(true);
    write();
    printer.bold(false);
  }
  function pair({ label, value }: Entry): void {
    const width = Math.min(value.length + 1, columns - 8);
    printer.table(
      [{ width: columns - width }, { width, align: 'right', verticalAlign: 'bottom' }],
      [[cleanText(label), value]],
    );
  }

  printer.initialize().codepage('auto');
  if (options.drawer && document.payments.some(({ method }) => method === 'cash')) printer.pulse();
  printer.align('center');
  bold(() => line(content.issuer.name));
  content.issuer.details.forEach(line);
  printer.rule();
  bold(() => line(content.title));
  for (const entry of [content.number, ...content.references]) if (entry) labelled(entry);
  for (const { kind, text } of content.notices) kind === 'warning' ? bold(() => line(text)) : line(text);
  printer.align('left').rule();
  for (const entry of [content.issued, ...content.sale, content.buyer?.name, content.buyer?.taxId])
    if (entry) labelled(entry);
  printer.rule();
  function pricedLine(item: LineContent): void {
    bold(() => line(item.exempt ? `${EXEMPT_MARK} ${item.description}` : item.description));
    pair({ label: `${item.quantity} ${item.unit} x ${item.price}`, value: item.value });
    if (item.discount) line(`${HEADINGS.discount} ${item.discount}`);
    if (!item.exempt) line(`${HEADINGS.itbis} ${item.itbis}`);
  }
  const { totals } = content;
  for (const item of content.lines) {
    if (totals) pricedLine(item);
    else pair({ label: item.description, value: `${item.quantity} ${item.unit}` });
  }
  printer.rule();
  if (totals) {
    totals.parts.forEach(pair);
    bold(() => pair(totals.total));
    printer.rule();
  }
  for (const payment of content.payments) {
    pair(payment);
    if (payment.reference) line(payment.reference);
  }
  content.settlement.forEach(pair);
  content.remarks.forEach(labelled);
  printer.align('center');
  content.notes.forEach(line);
  for (const role of content.signatures) {
    printer.newline(SIGNATURE_LINES).rule();
    bold(() => line(role));
    line(SIGNATURE_CAPTION);
  }
  if (content.stamp) {
    printer.newline().qrcode(content.stamp.url, { size: QR_MODULE_DOTS, errorlevel: 'm' });
    content.stamp.details.forEach(labelled);
  }
  return printer.cut().encode();
}
