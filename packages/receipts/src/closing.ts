import {
  type Cents,
  DOCUMENT_TYPES,
  type Document,
  formatDay,
  formatDocumentNumber,
  formatMoney,
  isBilling,
  type PaymentMethod,
  sumOf,
  toCents,
} from '@pos/core';
import { amount, type Entry, figure, present, unlessZero } from './figures';
import { TYPE_NAMES } from './names';

export interface PaymentContent extends Entry {
  reference: string | null;
}

/** What follows the totals. */
export interface Closing {
  payments: PaymentContent[];
  /** Change, balance and due date; on a credit note, what became of the money; on an expense, what is withheld. */
  settlement: Entry[];
  /** The documents that it comes from, and its author's note. */
  remarks: Entry[];
  /** Who signs by hand. */
  signatures: string[];
}

export const PAYMENT_NAMES: Record<PaymentMethod, string> = {
  cash: 'Efectivo',
  card: 'Tarjeta',
  transfer: 'Transferencia',
  credit: 'A crédito',
  storeCredit: 'Saldo a favor',
};

/** What the business keeps back from its supplier, for DGII, and what is left to pay. */
function withholdingsOf({ lines, total, reference }: Document): Entry[] {
  const sum = (tax: 'itbis' | 'isr'): Cents => sumOf(lines, ({ withheld }) => toCents(withheld?.[tax] ?? '0'));
  const [itbis, isr] = [sum('itbis'), sum('isr')];
  if (itbis + isr === 0) return [];
  return present({
    'ITBIS retenido': itbis > 0 ? figure(itbis) : null,
    'ISR retenido': isr > 0 ? figure(isr) : null,
    [reference ? 'Neto anulado' : 'Neto a pagar']: formatMoney(toCents(total) - itbis - isr),
  });
}

function moneyOf(document: Document): Pick<Closing, 'payments' | 'settlement'> {
  const { type, status, payments, modifies, dueOn, balance } = document;
  if (type === 'expense') return { payments: [], settlement: withholdingsOf(document) };
  if (modifies) {
    const method = payments[0] ? ` (${PAYMENT_NAMES[payments[0].method].toLowerCase()})` : '';
    const settlement = present({
      'Rebajado de la deuda': unlessZero(modifies.debtLowered),
      [`Reembolsado${method}`]: unlessZero(modifies.refunded),
      'Crédito a su favor': unlessZero(modifies.kept),
    });
    return { payments: [], settlement };
  }
  if (!isBilling(type) || status === 'draft') return { payments: [], settlement: [] };
  return {
    payments: payments.map(({ method, tendered, reference }) => ({
      label: PAYMENT_NAMES[method],
      value: amount(tendered),
      reference: reference && `Ref.: ${reference}`,
    })),
    settlement: present({
      Redondeo: unlessZero(document.rounding),
      Devuelta: unlessZero(document.change),
      'Saldo pendiente': dueOn ? amount(balance) : unlessZero(balance),
      'Fecha límite de pago': dueOn && formatDay(dueOn, '-'),
    }),
  };
}

function sourcesOf({ sources }: Document): Entry[] {
  return DOCUMENT_TYPES.flatMap((type) => {
    const numbers = sources.flatMap((source) =>
      source.type === type ? formatDocumentNumber(source.number, type) : [],
    );
    const label = TYPE_NAMES[type][numbers.length > 1 ? 'many' : 'one'];
    return present({ [label]: numbers.join(', ') });
  });
}

export function closingOf(document: Document): Closing {
  const { type, reference, note } = document;
  return {
    ...moneyOf(document),
    remarks: [...sourcesOf(document), ...present({ Motivo: reference?.reason, Nota: note })],
    signatures: type === 'delivery' ? ['Entregado por', 'Recibido por'] : [],
  };
}
