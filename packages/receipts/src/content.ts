import {
  amountsByTax,
  type Cents,
  type Document,
  type DocumentLine,
  dayOf,
  fiscalDayOf,
  formatDay,
  formatMoney,
  fromHundredths,
  groupThousands,
  type Issuer,
  isBilling,
  isComposed,
  LEGAL_TIP_PERCENT,
  lineValue,
  sumOf,
  taxPercent,
  timeOf,
  toCents,
  toHundredths,
  UNITS,
} from '@pos/core';
import { type Closing, closingOf } from './closing';
import { amount, type Entry, figure, present, unlessZero } from './figures';
import { ownNumberOf } from './names';
import { type PrintOptions, type Standing, standingOf } from './standing';

export type { Entry };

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

export interface Totals {
  parts: Entry[];
  total: Entry;
}

/** Everything that a document says, already worded, and nothing about where it goes on paper. */
export interface Content extends Standing, Closing {
  logo: PrintOptions['logo'];
  issuer: { name: string; details: string[] };
  issued: Entry;
  /** The time, the shop's own number and the seller. */
  sale: Entry[];
  buyer: { name: Entry; taxId: Entry | null } | null;
  lines: LineContent[];
  /** Null on a delivery note, which shows no money at all: it travels with the driver. */
  totals: Totals | null;
  /** Of the lines from `start` up to `end`, for a page that is not the last. */
  pageTotals(start: number, end: number): Totals | null;
  notes: string[];
}

/** What stands at the top of any of the business's papers. */
export type Heading = Pick<Content, 'logo' | 'issuer' | 'issued' | 'sale' | 'buyer' | Exclude<keyof Standing, 'stamp'>>;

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

export const SIGNATURE_CAPTION = 'Nombre, firma y fecha';

export const pageLabel = (number: number, count: number): string => `Página ${number} de ${count}`;

export function describeIssuer({ tradeName, legalName, rnc, address, phone }: Issuer): Content['issuer'] {
  const name = tradeName ?? legalName;
  return {
    name,
    details: [...(name === legalName ? [] : [legalName]), `RNC: ${rnc}`, address, ...(phone ? [`Tel.: ${phone}`] : [])],
  };
}

export function describeParty(label: string, party: NonNullable<Document['buyer']>): Content['buyer'] {
  const { name, taxId, foreignId } = party;
  const [id] = present({ [taxId?.length === 11 ? 'Cédula' : 'RNC']: taxId, 'Identificador extranjero': foreignId });
  return { name: { label, value: name }, taxId: id ?? null };
}

/** An e-CF that replaces another receipt has a date of its own, and then the sale's time is not its time. */
function timeOfSale({ type, issuedAt, ecfIssuedOn }: Document): Record<string, string> {
  if (!ecfIssuedOn) return { 'Hora de emisión': timeOf(issuedAt) };
  return { [type === 'expense' ? 'Fecha de la compra' : 'Fecha de la venta']: formatDay(dayOf(issuedAt), '-') };
}

export function describeDocument(document: Document, options: PrintOptions): Content {
  const { issuer, buyer, lines, type } = document;
  const priced = type !== 'delivery';
  return {
    ...standingOf(document, options),
    ...closingOf(document),
    logo: options.logo,
    issuer: describeIssuer(issuer),
    issued: { label: 'Fecha de emisión', value: formatDay(fiscalDayOf(document), '-') },
    sale: present({
      ...timeOfSale(document),
      'No. interno': isBilling(type) ? ownNumberOf(document) : null,
      [isComposed(type) ? 'Vendedor' : type === 'expense' ? 'Emitido por' : 'Emitida por']: document.sellerName,
    }),
    buyer: buyer && describeParty(type === 'expense' ? 'Suplidor' : 'Cliente', buyer),
    lines: lines.map((line) => describeLine(line, document.pricesIncludeTax, priced)),
    totals: priced ? totalsOf(lines, '', toCents(document.tip)) : null,
    pageTotals: (start, end) => (priced ? totalsOf(lines.slice(start, end), ' página') : null),
    notes: priced ? notesOf(document) : [],
  };
}

const notesOf = ({ pricesIncludeTax, lines, modifies }: Document): string[] => [
  ...(pricesIncludeTax && lines.some(({ tax }) => taxPercent(tax) > 0) ? ['Los precios incluyen ITBIS.'] : []),
  ...(modifies?.late ? ['Emitida a más de 30 días de la factura: no devuelve ITBIS.'] : []),
  ...(lines.some((line) => line.tax === 'exempt') ? [`${EXEMPT_MARK} = exento de ITBIS.`] : []),
];

function describeLine(line: DocumentLine, pricesIncludeTax: boolean, priced: boolean): LineContent {
  return {
    quantity: groupThousands(fromHundredths(toHundredths(line.qty))),
    exempt: priced && line.tax === 'exempt',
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
  const namesRates = taxed.length > 1 || taxed[0]?.tax === '0';
  const rates = namesRates && !suffix ? taxed : [];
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
