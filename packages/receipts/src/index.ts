export { layOutPayment, layOutStatement, paymentFileName, paymentTitle, statementFileName } from './accounts';
export { escapeHtml, PRINT_FONTS, pageToSvg, toPrintableHtml } from './html';
export { layOutDocument } from './layout';
export { documentName, ownNumberOf, pdfFileName } from './names';
export type { Page, Shape } from './page';
export { layOutShift } from './shift';
export { layOutTestEcf } from './test-ecf';
