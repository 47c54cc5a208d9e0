export { DocumentListScreen } from './document-list-screen';
export { PagePreview } from './page-preview';
export { ReceiptScreen } from './receipt-screen';
