export { PaymentScreen } from './payment-screen';
export { TillScreen } from './till-screen';
