import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { PARTY_KINDS } from '../ledger';
import {
  accountMove,
  balancesInput,
  partyAccount,
  partyBalance,
  settledPart,
  statement,
  statementInput,
} from './accounts';
import {
  creditApplicationInput,
  creditRefundInput,
  partyPayment,
  partyPaymentSummary,
  paymentInput,
  reversalInput,
} from './payments';

export const paymentsCommands = {
  recordPayment: {
    method: 'PUT',
    path: 'payments/:id',
    permission: 'debts.collect',
    summary: 'Record a payment from a customer or to a supplier, across open documents or in advance',
    input: paymentInput,
    output: partyPayment,
    createsOnce: true,
  },
  reversePayment: {
    method: 'PUT',
    path: 'payment-reversals/:id',
    permission: 'accounts.manage',
    summary: 'Undo a wrong payment or refund by a further record',
    input: reversalInput,
    output: partyPayment,
    createsOnce: true,
  },
  refundCredit: {
    method: 'PUT',
    path: 'credit-refunds/:id',
    permission: 'accounts.manage',
    summary: "Give a customer's credit back, or get ours back from a supplier",
    input: creditRefundInput,
    output: partyPayment,
    createsOnce: true,
  },
  applyCredit: {
    method: 'PUT',
    path: 'credit-applications/:id',
    permission: 'accounts.manage',
    summary: "Set a party's unspent credit against its open documents",
    input: creditApplicationInput,
    output: z.object({ applied: z.string() }),
    createsOnce: true,
  },
} as const satisfies Record<string, Command>;

export const paymentsQueries = {
  listBalances: {
    method: 'GET',
    path: 'accounts',
    permission: 'accounts.manage',
    summary: 'Open balances by party and age, by name',
    input: balancesInput,
    output: field.page(partyBalance),
  },
  getBalanceTotals: {
    method: 'GET',
    path: 'account-totals',
    permission: 'accounts.manage',
    summary: 'All receivables and all payables, by age',
    input: field.nothing,
    output: z.record(z.enum(PARTY_KINDS), partyBalance.shape.ageing),
  },
  getAccount: {
    method: 'GET',
    path: 'accounts/:id',
    permission: 'customers.read',
    summary: "A party's balance, open documents and unspent credit",
    input: field.byId,
    output: partyAccount,
  },
  listAccountMoves: {
    method: 'GET',
    path: 'accounts/:id/moves',
    permission: 'customers.read',
    summary: "A party's history with its running balance, newest first",
    input: field.search.extend({ id: field.id }),
    output: field.page(accountMove),
  },
  getStatement: {
    method: 'GET',
    path: 'accounts/:id/statement',
    permission: 'customers.read',
    summary: "A party's statement, from a day until today",
    input: statementInput,
    output: statement,
  },
  listSettlements: {
    method: 'GET',
    path: 'settlements/:id',
    permission: 'customers.read',
    summary: 'What has paid a document, or what a payment or a note has paid, each with its own part',
    input: field.byId,
    output: z.object({ items: z.array(settledPart) }),
  },
  listPayments: {
    method: 'GET',
    path: 'payments',
    permission: 'accounts.manage',
    summary: 'Search payments, refunds and reversals by number, party or reference, newest first',
    input: field.search.extend({ partyKind: z.enum(PARTY_KINDS).optional() }),
    output: field.page(partyPaymentSummary),
  },
  getPayment: {
    method: 'GET',
    path: 'payments/:id',
    permission: 'debts.collect',
    summary: "A payment with each document's part",
    input: field.byId,
    output: partyPayment,
  },
} as const satisfies Record<string, BusinessEndpoint>;
