import { listAccountEmails } from '../mail';
import { getAccount, getStatement, listAccountMoves, listSettlements } from './accounts';
import { getBalanceTotals, listBalances } from './balances';
import { applyCredit, refundCredit } from './credit';
import { emailPayment, emailStatement, getPaymentPdf, getStatementPdf } from './papers';
import { handlePayment } from './record-payment';
import { getPayment, listPayments } from './records';
import { reversePayment } from './reverse-payment';

export { recordPayment } from './record-payment';
export { reversePayment };

export const paymentsHandlers = {
  commands: {
    recordPayment: { handle: handlePayment },
    reversePayment,
    refundCredit,
    applyCredit,
    emailPayment,
    emailStatement,
  },
  queries: {
    listBalances,
    getBalanceTotals,
    getAccount,
    listAccountMoves,
    getStatement,
    listSettlements,
    listPayments,
    getPayment,
    getPaymentPdf,
    getStatementPdf,
    listAccountEmails,
  },
};
