export { layOutPayment, layOutStatement, paymentFileName, paymentTitle, statementFileName } from './accounts';
export { escapeHtml, PRINT_FONTS, pageToSvg, toPrintableHtml } from './html';
export { layOutDocument } from './layout';
export { documentName, ownNumberOf, pdfFileName } from './names';
export type { Anchor, BoxShape, Page, QrShape, RuleShape, Shape, TextShape, Weight } from './page';
export { leftEdge } from './page';
export { layOutShift } from './shift';
export type { PrintOptions } from './standing';
export { layOutTestEcf } from './test-ecf';
