import { fromCents, toCents } from '../money';
import type { FigureName } from './figures';
import type { ItbisReport } from './itbis';

/** The words of the summary's rows, in Spanish and English. The screen and the spreadsheet share them. */
export const ITBIS_WORDS = {
  invoiced18: ['Facturas al 18 %', 'Invoices at 18 %'],
  invoiced16: ['Facturas al 16 %', 'Invoices at 16 %'],
  invoicedZero: ['Exportaciones al 0 %', 'Exports at 0 %'],
  invoicedExempt: ['Facturas exentas', 'Exempt invoices'],
  debitNotes: ['Notas de débito', 'Debit notes'],
  creditNotes: ['Notas de crédito', 'Credit notes'],
  lateCreditNotes: ['Notas de crédito pasados 30 días', 'Credit notes after 30 days'],
  nonFiscal: ['Ventas sin comprobante fiscal', 'Non-fiscal sales'],
  rejected: ['Rechazadas y aún sin reemitir', 'Rejected and not yet reissued'],
  unnumbered: ['Ventas que esperan su eNCF', 'Sales waiting for their eNCF'],
  sales: ['ITBIS cobrado', 'ITBIS charged'],
  purchases: ['Compras y gastos', 'Purchases and expenses'],
  supplierNotes: ['Notas de crédito de suplidores', "Suppliers' credit notes"],
  takenToCost: ['Llevado al costo', 'Taken to cost'],
  disallowed: ['No admitido por proporcionalidad', 'Disallowed by proration'],
  credit: ['Crédito por compras', 'Credit from purchases'],
  withheldByCustomers: ['Retenido por clientes', 'Withheld by customers'],
  cardWithheld: ['Retenido en cobros con tarjeta', 'Withheld on card payments'],
  previousCredit: ['Saldo a favor anterior', 'Credit carried forward'],
  due: ['ITBIS a pagar', 'ITBIS due'],
  inFavour: ['Saldo a favor', 'Credit in favour'],
  withheldFromSuppliers: ['Retenido a suplidores', 'Withheld from suppliers'],
  payable: ['Total a pagar', 'Total payable'],
  isrWithheldByCustomers: ['ISR retenido por clientes', 'Income tax withheld by customers'],
  isrWithheldFromSuppliers: ['ISR retenido a suplidores (IR-17)', 'Income tax withheld from suppliers (IR-17)'],
} as const;

interface SummaryLine {
  name: keyof typeof ITBIS_WORDS;
  /** The documents behind it. */
  figure: FigureName | null;
  count: number | null;
  base: string | null;
  tax: string;
  isTotal: boolean;
}

export type SummarySection = 'sales' | 'purchases' | 'settlement' | 'isr';

const minus = (amount: string): string => fromCents(0 - toCents(amount));

/** Each total is the sum of the lines above it. Lines that few shops ever have are left out while they are empty. */
export function summaryOf(report: ItbisReport): Record<SummarySection, SummaryLine[]> {
  const { figures } = report;
  type Name = SummaryLine['name'];
  const line = (name: Name & FigureName, isTotal = false): SummaryLine => {
    const { count, amount, tax } = figures[name];
    return { name, figure: name, count, base: amount, tax, isTotal };
  };
  const ifAny = (...names: (Name & FigureName)[]): SummaryLine[] =>
    names.filter((name) => figures[name].count > 0).map((name) => line(name));
  const taxOnly = (name: Name, tax: string, figure: FigureName | null, isTotal = false): SummaryLine => {
    return { name, figure, count: null, base: null, tax, isTotal };
  };
  const unlessZero = (...lines: SummaryLine[]): SummaryLine[] => lines.filter(({ tax }) => toCents(tax) !== 0);
  const isInFavour = toCents(report.inFavour) > 0;
  const withheld = figures.withheldFromSuppliers.tax;
  return {
    sales: [
      line('invoiced18'),
      line('invoiced16'),
      ...ifAny('invoicedZero'),
      line('invoicedExempt'),
      ...ifAny('debitNotes'),
      line('creditNotes'),
      ...ifAny('lateCreditNotes', 'nonFiscal', 'rejected', 'unnumbered'),
      line('sales', true),
    ],
    purchases: [
      line('purchases'),
      ...ifAny('supplierNotes'),
      ...unlessZero(
        taxOnly('takenToCost', minus(figures.takenToCost.tax), 'takenToCost'),
        taxOnly('disallowed', minus(report.disallowed), 'prorated'),
      ),
      taxOnly('credit', report.credit, 'claimed', true),
    ],
    settlement: [
      taxOnly('sales', report.charged, 'sales'),
      taxOnly('credit', minus(report.credit), 'claimed'),
      taxOnly('withheldByCustomers', minus(figures.withheldByCustomers.tax), 'withheldByCustomers'),
      ...unlessZero(
        taxOnly('cardWithheld', minus(report.cardWithheld), null),
        taxOnly('previousCredit', minus(report.previousCredit), null),
      ),
      taxOnly(isInFavour ? 'inFavour' : 'due', isInFavour ? report.inFavour : report.due, 'balance', true),
      ...(toCents(withheld) > 0
        ? [
            taxOnly('withheldFromSuppliers', withheld, 'withheldFromSuppliers'),
            taxOnly('payable', report.payable, null, true),
          ]
        : []),
    ],
    isr: ifAny('isrWithheldByCustomers', 'isrWithheldFromSuppliers'),
  };
}
