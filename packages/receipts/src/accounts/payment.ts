import { formatMoney, type Paper, type PartyPayment, type PaymentPart, sumOf, toCents } from '@pos/core';
import { type Block, gap, inset, pair, paragraph, stack } from '../blocks';
import { PAYMENT_NAMES } from '../closing';
import { describeIssuer, describeParty, type Heading, type Totals } from '../content';
import { amount, type Entry, figure, present, unlessZero } from '../figures';
import { figureRow, letterTotals, strongRow } from '../letter';
import type { Page } from '../page';
import { paginate } from '../pagination';
import { centred, divider, MARGIN, MAX_HEIGHT, type Roll, rollHeader, rollOf, totalsBlock } from '../roll';
import { COPY, type Notice, type PrintOptions } from '../standing';
import { layOutSheets, signature, type TableColumn, table } from './sheets';
import { entryName, IN_FAVOUR, PARTY_NAMES, printedDay } from './words';

interface PaymentContent extends Heading {
  parts: PaymentPart[];
  totals: Totals;
  withheld: Entry[];
  balance: Entry;
  notes: string[];
}

export function paymentTitle({ kind, party }: PartyPayment): string {
  const payment = party.kind === 'customer' ? 'Recibo de ingreso' : 'Recibo de pago';
  return { payment, refund: 'Recibo de reembolso', reversal: 'Anulación de recibo' }[kind];
}

export const paymentFileName = ({ number }: PartyPayment): string => `${number}.pdf`;

function describePayment(payment: PartyPayment, { copy, logo }: PrintOptions): PaymentContent {
  const { kind, party, parts, reversedBy, reverses, note } = payment;
  const sum = (key: 'amount' | 'itbisWithheld' | 'isrWithheld'): string | null => {
    const cents = sumOf(parts, (part) => toCents(part[key]));
    return cents > 0 ? figure(cents) : null;
  };
  const voided: Notice[] = reversedBy ? [{ kind: 'warning', text: `ANULADO con ${reversedBy.number}` }] : [];
  const balance = toCents(payment.balanceAfter);
  const paid = party.kind === 'customer' ? 'Total recibido' : 'Total pagado';
  return {
    logo,
    issuer: describeIssuer(payment.issuer),
    title: paymentTitle(payment),
    number: { label: 'Número', value: payment.number },
    references: [],
    notices: [...voided, ...(copy ? [COPY] : [])],
    issued: { label: 'Fecha', value: printedDay(payment.day) },
    sale: present({
      Anula: reverses?.number ?? null,
      'Forma de pago': toCents(payment.amount) > 0 ? PAYMENT_NAMES[payment.method] : null,
      Referencia: payment.reference,
      'Registrado por': payment.authorName,
    }),
    buyer: describeParty(PARTY_NAMES[party.kind], party),
    parts,
    totals: {
      parts: present({ 'Aplicado a documentos': sum('amount'), Anticipo: unlessZero(payment.advance) }),
      total: {
        label: { payment: paid, refund: 'Total devuelto', reversal: 'Total anulado' }[kind],
        value: formatMoney(payment.amount),
      },
    },
    withheld: present({
      'ITBIS retenido': sum('itbisWithheld'),
      'ISR retenido': sum('isrWithheld'),
      'Retenciones anuladas': reverses && unlessZero(payment.withheld),
    }),
    balance: { label: balance < 0 ? IN_FAVOUR[party.kind] : 'Saldo de la cuenta', value: figure(Math.abs(balance)) },
    notes: [...(note ? [`${reverses ? 'Motivo' : 'Nota'}: ${note}`] : []), 'Este recibo no es un comprobante fiscal.'],
  };
}

function onLetter(content: PaymentContent): Page[] {
  const withholding: TableColumn<PaymentPart>[] = [
    { title: 'ITBIS retenido', width: 60, cell: (part) => unlessZero(part.itbisWithheld) },
    { title: 'ISR retenido', width: 60, cell: (part) => unlessZero(part.isrWithheld) },
  ];
  const columns: TableColumn<PaymentPart>[] = [
    { title: 'Documento', anchor: 'start', cell: entryName },
    { title: 'Fecha', width: 50, anchor: 'start', cell: ({ day }) => printedDay(day) },
    ...(content.withheld.length > 0 ? withholding : []),
    { title: 'Resta', width: 64, cell: ({ left }) => amount(left) },
    { title: 'Abono', width: 64, cell: (part) => amount(part.amount) },
  ];
  const closing = stack([
    letterTotals(content.totals, content.notes),
    ...content.withheld.map(figureRow),
    strongRow(content.balance),
    signature('Firma y sello'),
  ]);
  return layOutSheets(content, [table(null, columns, content.parts), { blocks: [closing] }]);
}

function rollPart(part: PaymentPart, { column, text, strong }: Roll): Block {
  const figures = present({
    Abono: amount(part.amount),
    'ITBIS retenido': unlessZero(part.itbisWithheld),
    'ISR retenido': unlessZero(part.isrWithheld),
    Resta: amount(part.left),
  });
  const lines = figures.map((entry) => pair(entry, inset(column, 8, 0), text));
  return stack([paragraph(entryName(part), column, strong), ...lines, gap(3)]);
}

function onRoll(content: PaymentContent, roll: Roll): Page[] {
  const { width, column, text, strong } = roll;
  const top = stack([gap(MARGIN), rollHeader(content, roll), content.parts.length > 0 ? divider(roll) : gap(3)]);
  const closing = stack([
    totalsBlock(content.totals, roll, 2),
    divider(roll),
    ...content.withheld.map((entry) => pair(entry, column, text)),
    pair(content.balance, column, strong),
    divider(roll),
    ...content.notes.map((note) => paragraph(note, column, centred(text))),
  ]);
  const parts = content.parts.map((part) => rollPart(part, roll));
  return paginate(parts, [closing], MAX_HEIGHT - top.height - MARGIN - 1).map((sheet) => {
    const { height, shapes } = stack([top, ...sheet.rows, ...sheet.closing, gap(MARGIN)]);
    return { width, height: Math.ceil(height), shapes };
  });
}

export function layOutPayment(payment: PartyPayment, paper: Paper, options: PrintOptions = {}): Page[] {
  const content = describePayment(payment, options);
  return paper === 'letter' ? onLetter(content) : onRoll(content, rollOf(paper));
}
