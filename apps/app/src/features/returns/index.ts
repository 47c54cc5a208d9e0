export { CreditNoteScreen } from './credit-note-screen';
export { DebitNoteScreen } from './debit-note-screen';
export { FindInvoiceScreen, FindUpgradableScreen } from './find-invoice-screen';
export { useMayTakeReturns } from './returns-allowed';
export { UpgradeScreen } from './upgrade-screen';
