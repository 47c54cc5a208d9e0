export { DocumentListScreen } from './document-list-screen';
export { FiscalChip } from './fiscal-status';
export { ReceiptScreen } from './receipt-screen';
