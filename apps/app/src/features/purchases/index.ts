export { CorrectionScreen, NewNoteScreen, NewPurchaseScreen } from './form-screens';
export { InboxWaiting } from './inbox-link';
export { PurchaseListScreen } from './purchase-list-screen';
export { PurchaseScreen } from './purchase-screen';
export { Totals } from './totals';
