import type { Cents } from '../money';
import type { Tax } from '../totals';
import { servicesShareOf } from './purchases';
import {
  type FilingRecord,
  forPurchases,
  forSales,
  type PurchaseRecord,
  type RecordRule,
  type SaleKind,
  type SaleRecord,
  saleKindOf,
} from './records';
import { isConsumerInvoice, isIn607, isSmallConsumerInvoice, type SaleForm, saleFormsOf } from './sales';

// A figure is a rule that gives each document's share of it. Its total and the list behind it come from the same rule.

export type Share = readonly [amount: Cents, tax: Cents];
type Rule<Of> = (record: Of) => Share | false;
type Figure = RecordRule<Share>;

/** A credit note counts against the rest. */
const signed = ({ isCreditNote }: FilingRecord, amount: Cents, tax: Cents): Share =>
  isCreditNote ? [0 - amount, 0 - tax] : [amount, tax];

const sold = (rule: Rule<SaleRecord>): Figure => forSales((sale) => !sale.isRepeat && rule(sale));
const whole = (test: (sale: SaleRecord) => boolean): Figure =>
  sold((sale) => test(sale) && signed(sale, sale.subtotal, sale.tax));

const isFiscal = (sale: SaleRecord): boolean => sale.standing === 'fiscal';
const isNote = (sale: SaleRecord): boolean => sale.isCreditNote || sale.isDebitNote;
const invoiceKindOf = (sale: SaleRecord): SaleKind | undefined =>
  saleKindOf(sale.modifiedNcf ?? sale.ncf ?? sale.ecfType);
const ofKind = (kind: SaleKind): Figure => whole(({ ncf }) => saleKindOf(ncf) === kind);

const atRate = (rate: Tax, test: (sale: SaleRecord) => boolean = () => true): Figure =>
  sold((sale) => {
    const lines = sale.rates[rate];
    return lines !== undefined && !sale.isLate && test(sale) && signed(sale, lines.base, lines.tax);
  });
const invoicedAt = (rate: Tax): Figure => atRate(rate, (sale) => isFiscal(sale) && !isNote(sale));

/** The part of its lines at these rates, as the IT-1 counts them: a late credit note lowers nothing. */
const atRates = (...rates: Tax[]): Figure =>
  sold((sale) => {
    const parts = rates.flatMap((rate) => sale.rates[rate] ?? []);
    const [base, tax] = parts.reduce<Share>(([base, tax], part) => [base + part.base, tax + part.tax], [0, 0]);
    return parts.length > 0 && !sale.isLate && signed(sale, base, tax);
  });
const exported = (baseOf: (sale: SaleRecord) => Cents): Figure =>
  sold((sale) => !sale.isLate && baseOf(sale) > 0 && signed(sale, baseOf(sale), 0));

const paidBy = (form: SaleForm, test: (sale: SaleRecord) => boolean = () => true): Figure =>
  sold((sale) => {
    const cents = !sale.isCreditNote && test(sale) ? saleFormsOf(sale)[form] : 0;
    return cents > 0 && [cents, 0];
  });

const consumerFigures = <Prefix extends string>(prefix: Prefix, test: (sale: SaleRecord) => boolean) =>
  ({
    [prefix]: whole(test),
    [`${prefix}Tip`]: sold((sale) => test(sale) && sale.tip > 0 && [sale.tip, 0]),
    [`${prefix}Cash`]: paidBy('cash', test),
    [`${prefix}Transfer`]: paidBy('transfer', test),
    [`${prefix}Card`]: paidBy('card', test),
    [`${prefix}Credit`]: paidBy('credit', test),
    [`${prefix}Other`]: paidBy('other', test),
  }) as Record<`${Prefix}${'' | 'Tip' | Capitalize<SaleForm>}`, Figure>;

const netOf = (record: FilingRecord): Cents =>
  record.side === 'sale' ? record.subtotal : record.goods + record.services;

function withheld(record: FilingRecord, tax: 'itbis' | 'isr'): Share | false {
  const cents = record.withheld?.[tax] ?? 0;
  return cents > 0 && [netOf(record), cents];
}
const isStateBuyer = (sale: SaleRecord): boolean => invoiceKindOf(sale) === 'government';

const bought = (rule: Rule<PurchaseRecord>): Figure =>
  forPurchases((purchase) => purchase.isReported && !purchase.isRepeat && rule(purchase));
const taxPart = (partOf: (purchase: PurchaseRecord) => Cents): Figure =>
  bought((purchase) => partOf(purchase) > 0 && signed(purchase, netOf(purchase), partOf(purchase)));
const deductible = ({ tax, taxToCost, taxProrated }: PurchaseRecord): Cents => tax - taxToCost - taxProrated;

/** A repeated line is in its file, and adds nothing to the period. */
const lineOf = (record: FilingRecord): Share => (record.isRepeat ? [0, 0] : signed(record, netOf(record), record.tax));

export const FIGURES = {
  lines606: forPurchases((purchase) => purchase.isReported && lineOf(purchase)),
  lines607: forSales((sale) => isIn607(sale, 'lines') && lineOf(sale)),
  lines607Summary: forSales((sale) => isIn607(sale, 'summary') && lineOf(sale)),
  ...consumerFigures('smallConsumer', isSmallConsumerInvoice),
  ...consumerFigures('consumer', isConsumerInvoice),

  // These ten make up `sales`.
  invoiced18: invoicedAt('18'),
  invoiced16: invoicedAt('16'),
  invoicedZero: invoicedAt('0'),
  invoicedExempt: invoicedAt('exempt'),
  debitNotes: ofKind('debitNote'),
  creditNotes: whole((sale) => isFiscal(sale) && sale.isCreditNote && !sale.isLate),
  lateCreditNotes: whole((sale) => isFiscal(sale) && sale.isLate),
  nonFiscal: whole(({ standing }) => standing === 'nonFiscal'),
  rejected: whole(({ standing }) => standing === 'rejected'),
  unnumbered: whole(({ standing }) => standing === 'unnumbered'),
  sales: whole(() => true),

  taxCreditInvoices: ofKind('taxCredit'),
  allCreditNotes: ofKind('creditNote'),
  specialInvoices: ofKind('special'),
  governmentInvoices: ofKind('government'),
  exportInvoices: ofKind('export'),
  /** A late credit note is subtracted with the others and added back here, so that it lowers no tax. */
  otherPositive: sold((sale) => (sale.isLate || !(isFiscal(sale) || sale.isCreditNote)) && [sale.subtotal, sale.tax]),
  otherNegative: whole((sale) => !isFiscal(sale) && sale.isCreditNote),
  allLateCreditNotes: whole(({ isLate }) => isLate),
  operations: whole(({ isLate }) => !isLate),
  exportedGoods: exported(({ rates, exportedServices }) => (rates['0']?.base ?? 0) - exportedServices),
  exportedServices: exported(({ exportedServices }) => exportedServices),
  exempt: atRate('exempt', (sale) => invoiceKindOf(sale) !== 'special'),
  exemptByBuyer: atRate('exempt', (sale) => invoiceKindOf(sale) === 'special'),
  untaxed: atRates('0', 'exempt'),
  taxed: atRates('18', '16'),
  taxed18: atRate('18'),
  taxed16: atRate('16'),
  paidCash: paidBy('cash'),
  paidTransfer: paidBy('transfer'),
  paidCard: paidBy('card'),
  paidCredit: paidBy('credit'),
  paidOther: paidBy('other'),
  paid: sold((sale) => !sale.isCreditNote && [sale.total, 0]),
  withheldByCustomers: forSales((sale) => withheld(sale, 'itbis')),
  withheldByCompanies: forSales((sale) => !isStateBuyer(sale) && withheld(sale, 'itbis')),
  withheldByState: forSales((sale) => isStateBuyer(sale) && withheld(sale, 'itbis')),
  isrWithheldByCustomers: forSales((sale) => withheld(sale, 'isr')),

  purchases: bought((purchase) => !purchase.isCreditNote && lineOf(purchase)),
  supplierNotes: bought((purchase) => purchase.isCreditNote && lineOf(purchase)),
  takenToCost: taxPart(({ taxToCost }) => taxToCost),
  claimed: taxPart(({ tax, taxToCost }) => tax - taxToCost),
  deductible: taxPart(deductible),
  deductibleOnServices: taxPart((purchase) => servicesShareOf(purchase, deductible(purchase))),
  deductibleOnGoods: taxPart((purchase) => deductible(purchase) - servicesShareOf(purchase, deductible(purchase))),
  prorated: taxPart(({ taxProrated }) => taxProrated),
  proratedOnServices: taxPart((purchase) => servicesShareOf(purchase, purchase.taxProrated)),
  withheldFromSuppliers: forPurchases((purchase) => withheld(purchase, 'itbis')),
  isrWithheldFromSuppliers: forPurchases((purchase) => withheld(purchase, 'isr')),

  /** What each document does to the tax due, before proration. */
  balance(record: FilingRecord): Share | false {
    const kept = record.withheld?.itbis ?? 0;
    const isCounted = !record.isRepeat && (record.side === 'sale' || record.isReported);
    if (!isCounted) return record.side === 'sale' && kept > 0 && [0, -kept];
    if (record.side === 'sale') {
      const [amount, tax] = lineOf(record);
      return [amount, tax - kept];
    }
    const [amount, claimed] = signed(record, netOf(record), record.tax - record.taxToCost);
    return claimed !== 0 && [amount, -claimed];
  },
} satisfies Record<string, Figure>;

export type FigureName = keyof typeof FIGURES;
export const FIGURE_NAMES = Object.keys(FIGURES) as [FigureName, ...FigureName[]];

export type Tally = Record<FigureName, { count: number; amount: Cents; tax: Cents }>;

export const emptyTally = (): Tally =>
  Object.fromEntries(FIGURE_NAMES.map((name) => [name, { count: 0, amount: 0, tax: 0 }])) as Tally;

export function addToTally(tally: Tally, record: FilingRecord): void {
  for (const name of FIGURE_NAMES) {
    const share = FIGURES[name](record);
    if (!share) continue;
    const total = tally[name];
    total.count += 1;
    total.amount += share[0];
    total.tax += share[1];
  }
}

/** The share that a list of findings shows beside each document. */
export const wholeShareOf = (record: FilingRecord): Share =>
  record.isOpening ? [0, record.withheld?.itbis ?? 0] : signed(record, netOf(record), record.tax);
