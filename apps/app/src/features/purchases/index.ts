export { CorrectionScreen, NewNoteScreen, NewPurchaseScreen } from './form-screens';
export { PurchaseListScreen } from './purchase-list-screen';
export { PurchaseScreen } from './purchase-screen';
export { Totals } from './totals';
