export { layOutPayment, paymentFileName, paymentTitle } from './payment';
export { layOutStatement, statementFileName } from './statement';
