export { DocumentListScreen } from './document-list-screen';
export { ReceiptScreen } from './receipt-screen';
