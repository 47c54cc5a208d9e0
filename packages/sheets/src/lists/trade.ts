import {
  type Day,
  type DocumentStatus,
  type DocumentSummary,
  type DocumentType,
  type FiscalStatus,
  formatDateTime,
  formatDocumentNumber,
  type PurchaseKind,
  type PurchaseStatus,
  type PurchaseSummary,
  purchaseStatus,
  type Shift,
} from '@pos/core';
import { type ListColumn, type ListFormat, negatedIf, type Words } from './list-format';
import * as word from './words';

const DOCUMENT_TYPES: Record<DocumentType, Words> = {
  quote: ['Cotización', 'Quote'],
  order: ['Pedido', 'Order'],
  delivery: ['Conduce', 'Delivery note'],
  invoice: ['Factura', 'Invoice'],
  credit_note: word.CREDIT_NOTE,
  debit_note: ['Nota de débito', 'Debit note'],
  expense: ['Comprobante de gasto', 'Expense receipt'],
};

const STATUSES: Record<DocumentStatus | PurchaseStatus, Words> = {
  draft: ['Borrador', 'Draft'],
  confirmed: ['Confirmado', 'Confirmed'],
  converted: ['Convertido', 'Converted'],
  void: ['Anulado', 'Void'],
  unpaid: ['Por pagar', 'Unpaid'],
  overdue: ['Vencido', 'Overdue'],
  paid: ['Pagado', 'Paid'],
};

const FISCAL_STATUSES: Record<FiscalStatus | 'undelivered', Words> = {
  not_fiscal: ['No fiscal', 'Not fiscal'],
  queued: ['En cola', 'Queued'],
  sent: ['Enviado', 'Sent'],
  accepted: ['Aceptado', 'Accepted'],
  conditional: ['Aceptado condicional', 'Conditionally accepted'],
  rejected: ['Rechazado', 'Rejected'],
  undelivered: ['Sin entregar', 'Undelivered'],
};

export const documentList: ListFormat<DocumentSummary> = {
  name: ['Documentos', 'Documents'],
  columns: [
    [word.NUMBER, 'text', ({ number, type }) => (number === null ? null : formatDocumentNumber(number, type))],
    [word.KIND, 'text', ({ type }) => DOCUMENT_TYPES[type]],
    ...word.whenColumns<DocumentSummary>(({ issuedAt }) => issuedAt),
    [['Cliente', 'Customer'], 'text', ({ buyer }) => buyer?.name],
    [word.TAX_ID, 'text', ({ buyer }) => word.taxIdText(buyer?.taxId)],
    [['eNCF', 'eNCF'], 'text', ({ encf }) => encf],
    [word.STATUS, 'text', ({ status }) => STATUSES[status]],
    [['DGII', 'DGII'], 'text', (it) => FISCAL_STATUSES[it.undelivered ? 'undelivered' : it.fiscalStatus]],
    [['Vendedor', 'Seller'], 'text', ({ sellerName }) => sellerName],
    [word.TOTAL, 'money', ({ type, total }) => negatedIf(type === 'credit_note', total)],
    [word.OPEN, 'money', ({ type, balance }) => negatedIf(type === 'credit_note', balance)],
  ],
};

const PURCHASE_KINDS: Record<PurchaseKind, Words> = {
  purchase: ['Compra', 'Purchase'],
  expense: ['Gasto', 'Expense'],
  credit_note: word.CREDIT_NOTE,
};

const PURCHASE_AMOUNTS = [
  ['goods', ['Bienes', 'Goods']],
  ['services', ['Servicios', 'Services']],
  ['tax', word.ITBIS],
  ['excise', ['Selectivo', 'Excise']],
  ['otherTaxes', ['Otros impuestos', 'Other taxes']],
  ['tip', word.TIP],
  ['total', word.TOTAL],
  ['balance', word.OPEN],
] as const;

export const purchaseList = (today: Day): ListFormat<PurchaseSummary> => ({
  name: ['Compras', 'Purchases'],
  columns: [
    [['NCF o número', 'NCF or number'], 'text', ({ label }) => label],
    [word.KIND, 'text', ({ kind }) => PURCHASE_KINDS[kind]],
    [word.DAY, 'day', ({ day }) => day],
    [word.DUE, 'day', ({ dueOn }) => dueOn],
    [['Suplidor', 'Supplier'], 'text', ({ supplier }) => supplier.name],
    [word.TAX_ID, 'text', ({ supplier }) => word.taxIdText(supplier.taxId)],
    [['Descripción', 'Description'], 'text', ({ description }) => description],
    [['Tipo de gasto', 'Expense code'], 'text', ({ expenseCode }) => expenseCode],
    [['Modifica', 'Modifies'], 'text', ({ modifies }) => modifies?.label],
    [
      word.STATUS,
      'text',
      (it) => (it.kind === 'credit_note' && !it.voided ? null : STATUSES[purchaseStatus(it, today)]),
    ],
    ...PURCHASE_AMOUNTS.map(
      ([name, heading]): ListColumn<PurchaseSummary> => [
        heading,
        'money',
        (it) => negatedIf(it.kind === 'credit_note', it[name]),
      ],
    ),
  ],
});

export const shiftList: ListFormat<Shift> = {
  name: ['Turnos', 'Shifts'],
  columns: [
    [['Cajero', 'Cashier'], 'text', ({ cashierName }) => cashierName],
    ...word.whenColumns<Shift>(({ openedAt }) => openedAt),
    [['Cierre', 'Closed'], 'text', ({ closedAt }) => closedAt && formatDateTime(closedAt)],
    [['Fondo', 'Opening cash'], 'money', ({ openingCash }) => openingCash],
    [['Ventas', 'Sales'], 'quantity', ({ totals }) => String(totals.salesCount)],
    [['Vendido', 'Sold'], 'money', ({ totals }) => totals.sales],
    [['Efectivo recibido', 'Cash handed over'], 'money', ({ totals }) => totals.cash],
    [['Devuelta', 'Change'], 'money', ({ totals }) => totals.change],
    [word.METHODS.card, 'money', ({ totals }) => totals.card],
    [word.METHODS.transfer, 'money', ({ totals }) => totals.transfer],
    [['Crédito', 'Credit'], 'money', ({ totals }) => totals.credit],
    [['Saldo a favor', 'Store credit'], 'money', ({ totals }) => totals.storeCredit],
    [['Efectivo contado', 'Cash counted'], 'money', ({ counted }) => counted?.cash],
    [['Diferencia', 'Difference'], 'money', ({ difference }) => difference],
    [word.NOTE, 'text', ({ note }) => note],
  ],
};
