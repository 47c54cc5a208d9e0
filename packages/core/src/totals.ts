import { multiplyDivide } from './decimal';
import { type Cents, type Hundredths, sumOf } from './money';

/** '0' is taxed at 0 %, which exists only on exports; shop goods without ITBIS are 'exempt'. */
export const TAXES = ['18', '16', '0', 'exempt'] as const;
export const SHOP_TAXES = ['18', '16', 'exempt'] as const;
export type Tax = (typeof TAXES)[number];
export type ShopTax = (typeof SHOP_TAXES)[number];

export const taxPercent = (tax: Tax): number => (tax === 'exempt' ? 0 : Number(tax));

export interface LineTerms {
  qty: Hundredths;
  unitPrice: Cents;
  discount: Cents;
  tax: Tax;
}

export interface Amounts {
  /** After discounts, without ITBIS. */
  subtotal: Cents;
  taxAmount: Cents;
  total: Cents;
}

/** Quantity times price, which is also the largest discount that the line can take. */
export const lineGross = (line: Pick<LineTerms, 'qty' | 'unitPrice'>): Cents =>
  multiplyDivide(line.qty, line.unitPrice, 100);

/** Rounded per line, so that the lines printed on a receipt add up to its total. */
export function lineAmounts(line: LineTerms, pricesIncludeTax: boolean): Amounts {
  const percent = taxPercent(line.tax);
  const net = lineGross(line) - line.discount;
  if (net < 0) throw new RangeError('A discount cannot exceed its line');
  if (pricesIncludeTax) {
    // The tax is the remainder, so that the shelf price holds to the cent.
    const subtotal = multiplyDivide(net, 100, 100 + percent);
    return { subtotal, taxAmount: net - subtotal, total: net };
  }
  // The tax is taken on the unrounded amount, in hundredths of a cent.
  const exactNet = BigInt(line.qty) * BigInt(line.unitPrice) - BigInt(line.discount) * 100n;
  const taxAmount = exactNet > 0n ? multiplyDivide(exactNet, percent, 10_000) : 0;
  return { subtotal: net, taxAmount, total: net + taxAmount };
}

export function sumAmounts(lines: readonly Amounts[]): Amounts {
  return {
    subtotal: sumOf(lines, (line) => line.subtotal),
    taxAmount: sumOf(lines, (line) => line.taxAmount),
    total: sumOf(lines, (line) => line.total),
  };
}

/** The discount that takes a percentage, given in hundredths, off a line. */
export const percentDiscount = (line: Pick<LineTerms, 'qty' | 'unitPrice'>, percent: Hundredths): Cents =>
  multiplyDivide(lineGross(line), percent, 10_000);

export const LEGAL_TIP_PERCENT = 10;

/** On the amounts before ITBIS, and itself untaxed. */
export const legalTipOn = (subtotal: Cents): Cents => multiplyDivide(subtotal, LEGAL_TIP_PERCENT, 100);
