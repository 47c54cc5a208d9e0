export { ApprovalSheet } from './approval-sheet';
export { CloseTillScreen } from './close-till-screen';
export { InterruptedSalesOfOthers } from './interrupted-sales';
export { NextSaleScanner } from './next-sale-scanner';
export { PaymentScreen } from './payment-screen';
export { MethodPicker } from './tender-inputs';
export { TillScreen } from './till-screen';
export { readTyped } from './typed';
