export { CreditNoteScreen } from './credit-note-screen';
export { FindInvoiceScreen } from './find-invoice-screen';
export { useMayTakeReturns } from './returns-allowed';
