import {
  amountsByTax,
  type Cents,
  type Document,
  type DocumentLine,
  dayOf,
  formatDay,
  formatDocumentNumber,
  formatMoney,
  fromCents,
  fromHundredths,
  groupThousands,
  type Issuer,
  LEGAL_TIP_PERCENT,
  lineValue,
  type PaymentMethod,
  sumOf,
  timeOf,
  toCents,
  toHundredths,
  UNITS,
} from '@pos/core';
import { type PrintOptions, type Standing, standingOf } from './standing';

export interface Entry {
  label: string;
  value: string;
}

export interface LineContent {
  quantity: string;
  exempt: boolean;
  description: string;
  unit: string;
  price: string;
  discount: string | null;
  itbis: string;
  value: string;
}

export interface PaymentContent extends Entry {
  reference: string | null;
}

export interface Totals {
  parts: Entry[];
  total: Entry;
}

/** Everything that a document says, already worded, and nothing about where it goes on paper. */
export interface Content extends Standing {
  issuer: { name: string; details: string[] };
  issued: Entry;
  /** The time, the shop's own number and the seller. */
  sale: Entry[];
  buyer: { name: Entry; taxId: Entry | null } | null;
  lines: LineContent[];
  totals: Totals;
  /** Of the lines from `start` up to `end`, for a page that is not the last. */
  pageTotals(start: number, end: number): Totals;
  payments: PaymentContent[];
  /** Change, balance and due date. */
  settlement: Entry[];
  notes: string[];
}

/** What stands at the top of any of the business's papers. */
export type Heading = Pick<Content, 'issuer' | 'issued' | 'sale' | 'buyer' | Exclude<keyof Standing, 'stamp'>>;

export const EXEMPT_MARK = 'E';
export const HEADINGS = {
  quantity: 'Cant.',
  description: 'Descripción',
  unit: 'Unidad',
  price: 'Precio',
  discount: 'Descuento',
  itbis: 'ITBIS',
  value: 'Valor',
} as const;

export const PAYMENT_NAMES: Record<PaymentMethod, string> = {
  cash: 'Efectivo',
  card: 'Tarjeta',
  transfer: 'Transferencia',
  credit: 'A crédito',
};

export const pageLabel = (number: number, count: number): string => `Página ${number} de ${count}`;

export const figure = (cents: Cents): string => groupThousands(fromCents(cents));
export const amount = (decimal: string): string => figure(toCents(decimal));
export const unlessZero = (decimal: string): string | null => (toCents(decimal) === 0 ? null : amount(decimal));

/** The entries that have a value. */
export const present = (values: Record<string, string | null>): Entry[] =>
  Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));

export function describeIssuer({ tradeName, legalName, rnc, address, phone }: Issuer): Content['issuer'] {
  const name = tradeName ?? legalName;
  return {
    name,
    details: [...(name === legalName ? [] : [legalName]), `RNC: ${rnc}`, address, ...(phone ? [`Tel.: ${phone}`] : [])],
  };
}

export function describeParty(label: string, { name, taxId }: NonNullable<Document['buyer']>): Content['buyer'] {
  return {
    name: { label, value: name },
    taxId: taxId ? { label: taxId.length === 11 ? 'Cédula' : 'RNC', value: taxId } : null,
  };
}

export function describeDocument(document: Document, options: PrintOptions): Content {
  const { issuer, buyer, lines } = document;
  return {
    ...standingOf(document, options),
    issuer: describeIssuer(issuer),
    issued: { label: 'Fecha de emisión', value: formatDay(dayOf(document.issuedAt), '-') },
    sale: present({
      'Hora de emisión': timeOf(document.issuedAt),
      'No. interno': document.number === null ? null : formatDocumentNumber(document.number, document.type),
      Vendedor: document.sellerName,
    }),
    buyer: buyer && describeParty('Cliente', buyer),
    lines: lines.map((line) => describeLine(line, document.pricesIncludeTax)),
    totals: totalsOf(lines, '', toCents(document.tip)),
    pageTotals: (start, end) => totalsOf(lines.slice(start, end), ' página'),
    payments: document.payments.map(({ method, tendered, reference }) => ({
      label: PAYMENT_NAMES[method],
      value: amount(tendered),
      reference: reference && `Ref.: ${reference}`,
    })),
    settlement: present({
      Redondeo: unlessZero(document.rounding),
      Devuelta: unlessZero(document.change),
      'Saldo pendiente': document.dueOn ? amount(document.balance) : unlessZero(document.balance),
      'Fecha límite de pago': document.dueOn && formatDay(document.dueOn, '-'),
    }),
    notes: [
      ...(document.pricesIncludeTax ? ['Los precios incluyen ITBIS.'] : []),
      ...(lines.some((line) => line.tax === 'exempt') ? [`${EXEMPT_MARK} = exento de ITBIS.`] : []),
    ],
  };
}

function describeLine(line: DocumentLine, pricesIncludeTax: boolean): LineContent {
  return {
    quantity: groupThousands(fromHundredths(toHundredths(line.qty))),
    exempt: line.tax === 'exempt',
    description: line.description,
    unit: UNITS[line.unit].name,
    price: amount(line.unitPrice),
    discount: unlessZero(line.discount),
    itbis: amount(line.taxAmount),
    value: amount(lineValue(line, pricesIncludeTax)),
  };
}

function totalsOf(lines: readonly DocumentLine[], suffix: string, tip: Cents = 0): Totals {
  const groups = amountsByTax(lines);
  const taxed = groups.filter(({ tax }) => tax !== 'exempt');
  const exempt = groups.filter(({ tax }) => tax === 'exempt');
  const sum = (some: typeof groups, key: 'subtotal' | 'taxAmount'): string | null =>
    some.length === 0 ? null : figure(sumOf(some, (group) => group[key]));
  const rates = taxed.length > 1 && !suffix ? taxed : [];
  return {
    parts: present({
      [`Subtotal Gravado${suffix}`]: sum(taxed, 'subtotal'),
      [`Subtotal Exento${suffix}`]: sum(exempt, 'subtotal'),
      ...Object.fromEntries(rates.map(({ tax, taxAmount }) => [`ITBIS ${tax}%`, figure(taxAmount)])),
      [`Total ITBIS${suffix}`]: sum(taxed, 'taxAmount'),
      [`Propina legal ${LEGAL_TIP_PERCENT}%`]: tip > 0 ? figure(tip) : null,
    }),
    total: { label: `Total${suffix}`, value: formatMoney(sumOf(groups, (group) => group.total) + tip) },
  };
}
