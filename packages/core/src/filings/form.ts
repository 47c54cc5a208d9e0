import { z } from 'zod';
import { type Cents, fromCents } from '../money';
import { FIGURE_NAMES, type FigureName, type Tally } from './figures';

// The boxes of the 2020 IT-1 and its Anexo A that a shop fills, in the form's order. They are named in DGII's Spanish in
// any language, since that is what the Oficina Virtual shows.

const box = z.object({
  box: z.number(),
  section: z.string(),
  label: z.string(),
  /** Box 54 is a percentage. */
  amount: z.string(),
  /** Where the form asks how many receipts. */
  count: z.number().nullable(),
  isTotal: z.boolean(),
  /** The documents behind it. */
  figure: z.enum(FIGURE_NAMES).nullable(),
});
type Box = z.output<typeof box>;

export const itbisForm = z.object({
  annexA: z.array(box),
  it1: z.array(box),
  /** Boxes 33 and 60. */
  payable: z.string(),
  /** Box 34. */
  carriedForward: z.string(),
});
type ItbisForm = z.output<typeof itbisForm>;

export const PRORATION_BOX = 54;

interface FormTerms {
  cardWithheld: Cents;
  previousCredit: Cents;
  prorate(cents: Cents): Cents;
  percentOf(cents: Cents, rate: number): Cents;
}

type Line = [box: number, label: string, cents: Cents, figure: FigureName | null, count?: number];

const boxesOf = (sections: Record<string, Line[]>): Box[] =>
  Object.entries(sections).flatMap(([section, lines]) =>
    lines.map(([box, label, cents, figure, count]) => {
      const isTotal = label.startsWith('Total');
      return { box, section, label, amount: fromCents(cents), count: count ?? null, isTotal, figure };
    }),
  );

function annexOf(tally: Tally, { cardWithheld, prorate }: FormTerms): Box[] {
  const amount = (box: number, label: string, figure: FigureName): Line => [box, label, tally[figure].amount, figure];
  const tax = (box: number, label: string, figure: FigureName): Line => [box, label, tally[figure].tax, figure];
  // The form subtracts its negative boxes by itself.
  const counted = (box: number, label: string, figure: FigureName): Line => {
    const { amount, count } = tally[figure];
    return [box, label, Math.abs(amount), figure, count];
  };
  const allowed = prorate(tally.prorated.tax);
  return boxesOf({
    'Operaciones por tipo de NCF': [
      counted(1, 'Comprobantes válidos para crédito fiscal (01 y 31)', 'taxCreditInvoices'),
      counted(2, 'Comprobantes de consumo (02 y 32)', 'consumer'),
      counted(3, 'Comprobantes nota de débito (03 y 33)', 'debitNotes'),
      counted(4, 'Comprobantes nota de crédito (04 y 34)', 'allCreditNotes'),
      [5, 'Comprobantes registro único de ingresos (12)', 0, null, 0],
      counted(6, 'Comprobantes regímenes especiales (14 y 44)', 'specialInvoices'),
      counted(7, 'Comprobantes gubernamentales (15 y 45)', 'governmentInvoices'),
      counted(8, 'Comprobantes para exportaciones (16 y 46)', 'exportInvoices'),
      counted(9, 'Otras operaciones (positivas)', 'otherPositive'),
      counted(10, 'Otras operaciones (negativas)', 'otherNegative'),
      amount(11, 'Total operaciones', 'operations'),
    ],
    'Operaciones por tipo de venta (monto bruto)': [
      amount(12, 'Efectivo', 'paidCash'),
      amount(13, 'Cheque / transferencia', 'paidTransfer'),
      amount(14, 'Tarjeta débito / crédito', 'paidCard'),
      amount(15, 'A crédito', 'paidCredit'),
      [16, 'Bonos o certificado de regalo', 0, null],
      [17, 'Permutas', 0, null],
      amount(18, 'Otras formas de venta', 'paidOther'),
      amount(19, 'Total operaciones por tipo de venta', 'paid'),
    ],
    'Operaciones por tipo de ingreso': [
      amount(20, 'Ingresos por operaciones (no financieros)', 'operations'),
      amount(26, 'Total por tipo de ingreso', 'operations'),
    ],
    'Pagos computables por retenciones': [
      [27, 'Retenciones de las compañías de adquirencia (Norma 08-04)', cardWithheld, null],
      tax(29, 'Retenciones de sociedades (Norma 02-05)', 'withheldByCompanies'),
      tax(31, 'Retenciones de entidades del Estado', 'withheldByState'),
      [33, 'Total pagos computables', cardWithheld + tally.withheldByCustomers.tax, 'withheldByCustomers'],
    ],
    'Datos informativos': [counted(43, 'Notas de crédito emitidas con más de 30 días', 'allLateCreditNotes')],
    'ITBIS pagado': [
      tax(47, 'Otros ITBIS pagados no deducibles', 'takenToCost'),
      tax(48, 'Total ITBIS no deducible', 'takenToCost'),
      tax(50, 'ITBIS deducible en bienes gravados', 'deductibleOnGoods'),
      tax(51, 'ITBIS deducible en servicios gravados', 'deductibleOnServices'),
      tax(52, 'Total ITBIS deducible no sujeto a proporcionalidad', 'deductible'),
      tax(53, 'ITBIS sujeto a proporcionalidad', 'prorated'),
      [PRORATION_BOX, 'Coeficiente de proporcionalidad', prorate(10_000), 'operations'],
      [55, 'ITBIS admitido por aplicación de proporcionalidad', allowed, 'prorated'],
      [56, 'Total ITBIS deducible', tally.deductible.tax + allowed, 'claimed'],
    ],
  });
}

/** The form takes ITBIS as base × rate, so it can differ by cents from the sum of the documents' lines. */
export function formOf(tally: Tally, terms: FormTerms): ItbisForm {
  const { cardWithheld, previousCredit, prorate, percentOf } = terms;
  const amount = (box: number, label: string, figure: FigureName): Line => [box, label, tally[figure].amount, figure];
  const [at18, at16] = [percentOf(tally.taxed18.amount, 18), percentOf(tally.taxed16.amount, 16)];
  const credit = tally.deductible.tax + prorate(tally.prorated.tax);
  const onServices = tally.deductibleOnServices.tax + prorate(tally.proratedOnServices.tax);
  const tax = at18 + at16 - credit;
  const prepaid = cardWithheld + tally.withheldByCustomers.tax;
  const balance = tax - previousCredit - prepaid;
  const [due, carried] = [Math.max(0, balance), Math.max(0, -balance)];
  const withheld = tally.withheldFromSuppliers.tax;
  const it1 = boxesOf({
    'Ingresos por operaciones': [
      amount(1, 'Total de operaciones del período', 'operations'),
      amount(2, 'Ingresos por exportaciones de bienes', 'exportedGoods'),
      amount(3, 'Ingresos por exportaciones de servicios', 'exportedServices'),
      amount(4, 'Ingresos por ventas locales de bienes o servicios exentos', 'exempt'),
      amount(5, 'Ingresos por ventas de bienes o servicios exentos por destino', 'exemptByBuyer'),
      amount(9, 'Total ingresos por operaciones no gravadas', 'untaxed'),
      amount(10, 'Total ingresos por operaciones gravadas', 'taxed'),
      amount(11, 'Operaciones gravadas al 18 %', 'taxed18'),
      amount(12, 'Operaciones gravadas al 16 %', 'taxed16'),
    ],
    Liquidación: [
      [16, 'ITBIS cobrado (18 % de la casilla 11)', at18, 'taxed18'],
      [17, 'ITBIS cobrado (16 % de la casilla 12)', at16, 'taxed16'],
      [21, 'Total ITBIS cobrado', at18 + at16, 'taxed'],
      [22, 'ITBIS pagado en compras locales', credit - onServices, 'deductibleOnGoods'],
      [23, 'ITBIS pagado por servicios deducibles', onServices, 'deductibleOnServices'],
      [25, 'Total ITBIS deducible', credit, 'claimed'],
      [26, 'Impuesto a pagar', Math.max(0, tax), 'balance'],
      [27, 'Saldo a favor', Math.max(0, -tax), 'balance'],
      [29, 'Saldo a favor anterior', previousCredit, null],
      [30, 'Total pagos computables por retenciones', prepaid, 'withheldByCustomers'],
      [33, 'Diferencia a pagar', due, 'balance'],
      [34, 'Nuevo saldo a favor', carried, 'balance'],
    ],
    'ITBIS retenido': [[60, 'Total ITBIS retenido a pagar', withheld, 'withheldFromSuppliers']],
  });
  return { annexA: annexOf(tally, terms), it1, payable: fromCents(due + withheld), carriedForward: fromCents(carried) };
}
