import type { AccountMove, EntryKind, PartyBalance, PartyKind, PartyPaymentSummary } from '@pos/core';
import type { ListColumn, ListFormat, Words } from './list-format';
import * as word from './words';

const AMOUNT: Words = ['Monto', 'Amount'];
const BALANCE: Words = ['Saldo', 'Balance'];

const PARTIES: Record<PartyKind, Words> = { customer: ['Cliente', 'Customer'], supplier: ['Suplidor', 'Supplier'] };

const KINDS: Record<EntryKind | PartyPaymentSummary['kind'], Words> = {
  opening: ['Saldo inicial', 'Opening balance'],
  invoice: ['Factura', 'Invoice'],
  credit_note: word.CREDIT_NOTE,
  debit_note: ['Nota de débito', 'Debit note'],
  purchase: ['Compra', 'Purchase'],
  supplier_note: word.CREDIT_NOTE,
  payment: ['Pago', 'Payment'],
  withholding: ['Retención', 'Withholding'],
  refund: ['Reembolso', 'Refund'],
  reversal: ['Anulación', 'Reversal'],
};

const AGES = [
  ['current', ['Al día', 'Not due']],
  ['to30', ['1 a 30 días', '1 to 30 days']],
  ['to60', ['31 a 60 días', '31 to 60 days']],
  ['to90', ['61 a 90 días', '61 to 90 days']],
  ['over90', ['Más de 90 días', 'Over 90 days']],
  ['credit', ['A favor', 'In credit']],
  ['balance', BALANCE],
] as const;

export const balanceList = (kind: PartyKind): ListFormat<PartyBalance> => ({
  name: kind === 'customer' ? ['Por cobrar', 'Receivables'] : ['Por pagar', 'Payables'],
  columns: [
    [PARTIES[kind], 'text', ({ party }) => party.name],
    [word.TAX_ID, 'text', ({ party }) => word.taxIdText(party.taxId)],
    [['Teléfono', 'Phone'], 'text', ({ party }) => party.phone],
    ...AGES.map(([age, heading]): ListColumn<PartyBalance> => [heading, 'money', ({ ageing }) => ageing[age]]),
  ],
});

export const accountMoveList: ListFormat<AccountMove> = {
  name: ['Cuenta', 'Account'],
  columns: [
    [word.DAY, 'day', ({ day }) => day],
    [word.KIND, 'text', ({ kind }) => KINDS[kind]],
    [word.NUMBER, 'text', ({ label }) => label],
    [word.DUE, 'day', ({ dueOn }) => dueOn],
    [AMOUNT, 'money', ({ amount }) => amount],
    [word.OPEN, 'money', ({ open }) => open],
    [BALANCE, 'money', ({ balanceAfter }) => balanceAfter],
  ],
};

export const paymentList: ListFormat<PartyPaymentSummary> = {
  name: ['Pagos', 'Payments'],
  columns: [
    [word.NUMBER, 'text', ({ number }) => number],
    [word.KIND, 'text', ({ kind }) => KINDS[kind]],
    [word.DAY, 'day', ({ day }) => day],
    [['Cliente o suplidor', 'Customer or supplier'], 'text', ({ party }) => PARTIES[party.kind]],
    [['Nombre', 'Name'], 'text', ({ party }) => party.name],
    [word.TAX_ID, 'text', ({ party }) => word.taxIdText(party.taxId)],
    [['Forma de pago', 'Method'], 'text', ({ method }) => word.METHODS[method]],
    [AMOUNT, 'money', ({ amount }) => amount],
    [['Retenido', 'Withheld'], 'money', ({ withheld }) => withheld],
    [['Referencia', 'Reference'], 'text', ({ reference }) => reference],
    [['Anulado por', 'Reversed by'], 'text', ({ reversedBy }) => reversedBy?.number],
    [word.NOTE, 'text', ({ note }) => note],
    [word.AUTHOR, 'text', ({ authorName }) => authorName],
  ],
};
