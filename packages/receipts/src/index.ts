export { layOutPayment, layOutStatement, paymentFileName, paymentTitle, statementFileName } from './accounts';
export { pdfFileName } from './file-name';
export { escapeHtml, PRINT_FONTS, pageToSvg, toPrintableHtml } from './html';
export { layOutDocument } from './layout';
export type { Anchor, BoxShape, Page, QrShape, RuleShape, Shape, TextShape, Weight } from './page';
export { leftEdge } from './page';
export type { PrintOptions } from './standing';
