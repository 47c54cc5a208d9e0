export { CloseTillScreen } from './close-till-screen';
export { InterruptedSalesOfOthers } from './interrupted-sales';
export { NextSaleScanner } from './next-sale-scanner';
export { PaymentScreen } from './payment-screen';
export { TillScreen } from './till-screen';
