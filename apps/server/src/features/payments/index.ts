import { getAccount, getStatement, listAccountMoves, listSettlements } from './accounts';
import { getBalanceTotals, listBalances } from './balances';
import { applyCredit, refundCredit } from './credit';
import { handlePayment } from './record-payment';
import { getPayment, listPayments } from './records';
import { reversePayment } from './reverse-payment';

export { recordPayment } from './record-payment';

export const paymentsHandlers = {
  commands: { recordPayment: { handle: handlePayment }, reversePayment, refundCredit, applyCredit },
  queries: {
    listBalances,
    getBalanceTotals,
    getAccount,
    listAccountMoves,
    getStatement,
    listSettlements,
    listPayments,
    getPayment,
  },
};
