import type { FieldError } from '../api/field-errors';
import { multiplyDivide } from '../decimal';
import { spread } from '../discounts';
import { type Cents, type Hundredths, sumOf } from '../money';
import {
  BILLED_PARTS,
  type BilledPart,
  billedTotal,
  type Costed,
  type CostedLine,
  type PurchaseFigures,
  subtotalOfKind,
} from './figures';
import { exceedsItbis, type Priced } from './pricing';

/** Amounts are as the supplier printed them. With lines, null goods, services or ITBIS are the lines' own. */
export interface SupplierNoteTerms extends Record<BilledPart, Cents | null> {
  lines: { lineId: string; qty: Hundredths }[];
  returnsStock: boolean;
}

const creditedLines = (notes: readonly Costed[], lineId: string): CostedLine[] =>
  notes.flatMap(({ lines }) => lines.filter(({ id }) => id === lineId));

export const qtyLeftToCredit = (line: Pick<CostedLine, 'id' | 'qty'>, notes: readonly Costed[]): Hundredths =>
  line.qty - sumOf(creditedLines(notes, line.id), ({ qty }) => qty);

export const partLeftToCredit = (part: BilledPart, purchase: Costed, notes: readonly Costed[]): Cents =>
  purchase.figures[part] - sumOf(notes, ({ figures }) => figures[part]);

/** The line's share of all that is credited so far, less that of the earlier notes: the last one takes the remainder. */
function creditLine(line: CostedLine, qty: Hundredths, notes: readonly Costed[]): CostedLine {
  const before = line.qty - qtyLeftToCredit(line, notes);
  const share = (amount: Cents): Cents =>
    multiplyDivide(amount, before + qty, line.qty) - multiplyDivide(amount, before, line.qty);
  return {
    ...line,
    qty,
    discount: share(line.discount),
    subtotal: share(line.subtotal),
    taxAmount: share(line.taxAmount),
  };
}

/** Shares an amount among the lines of one kind. Their ITBIS changes in proportion. */
function worth(lines: readonly CostedLine[], kind: CostedLine['kind'], amount: Cents): CostedLine[] {
  const shares = spread(
    amount,
    lines.map((line) => (line.kind === kind ? line.subtotal : 0)),
  );
  return lines.map((line, index) => {
    if (line.kind !== kind || line.subtotal === 0) return line;
    const subtotal = shares[index] ?? 0;
    return { ...line, subtotal, taxAmount: multiplyDivide(line.taxAmount, subtotal, line.subtotal) };
  });
}

/** A note's ITBIS is carried to cost, or prorated, in the same shares as its purchase's. */
export function withTaxShares(parts: Record<BilledPart, Cents>, purchase: PurchaseFigures): PurchaseFigures {
  const { tax, taxToCost, taxProrated } = purchase;
  const [toCost = 0, prorated = 0] = spread(parts.tax, [taxToCost, taxProrated, tax - taxToCost - taxProrated]);
  return { ...parts, taxToCost: toCost, taxProrated: prorated, total: billedTotal(parts) };
}

/** `notes` are the purchase's other credit notes. Together they stay within each of its lines and amounts. */
export function priceSupplierNote(terms: SupplierNoteTerms, purchase: Costed, notes: readonly Costed[]): Priced {
  const errors: FieldError[] = [];
  const computed = terms.lines.flatMap(({ lineId, qty }, index) => {
    const line = purchase.lines.find(({ id }) => id === lineId);
    if (!line) errors.push({ field: `lines.${index}.lineId`, code: 'not_found' });
    else if (qty > qtyLeftToCredit(line, notes)) errors.push({ field: `lines.${index}.qty`, code: 'exceeds_purchase' });
    else return [{ ...creditLine(line, qty, notes), stocked: line.stocked && terms.returnsStock }];
    return [];
  });
  const amountOf = (part: BilledPart, ofLines = 0): Cents =>
    terms[part] ?? Math.min(ofLines, partLeftToCredit(part, purchase, notes));
  const goods = amountOf('goods', subtotalOfKind(computed, 'goods'));
  const services = amountOf('services', subtotalOfKind(computed, 'service'));
  const valued = worth(worth(computed, 'goods', goods), 'service', services);
  const taxes = valued.map(({ taxAmount }) => taxAmount);
  const tax = amountOf('tax', sumOf(taxes, Number));
  const shares = spread(tax, taxes);
  const lines = valued.map((line, index) => ({ ...line, taxAmount: shares[index] ?? 0 }));
  const others = { excise: amountOf('excise'), otherTaxes: amountOf('otherTaxes'), tip: amountOf('tip') };
  const figures = withTaxShares({ goods, services, tax, ...others }, purchase.figures);
  if (errors.length > 0) return { figures, lines, errors };

  const isByLines = lines.length > 0;
  for (const part of BILLED_PARTS) {
    if (figures[part] > partLeftToCredit(part, purchase, notes)) errors.push({ field: part, code: 'exceeds_purchase' });
  }
  // A note after 30 days returns no ITBIS, so by amount neither it nor its absence is assumed.
  if (!isByLines && terms.tax === null && purchase.figures.tax > 0) errors.push({ field: 'tax', code: 'required' });
  if (goods + services === 0) errors.push({ field: isByLines ? 'lines' : 'goods', code: 'purchase_amount_missing' });
  else if (errors.length === 0 && exceedsItbis(figures, lines.length))
    errors.push({ field: 'tax', code: 'itbis_too_high' });
  return { figures, lines, errors };
}

/** Whether a corrected purchase still holds everything that its credit notes took from it. */
export function coversNotes(purchase: Costed, notes: readonly Costed[]): boolean {
  const isKept = (credited: CostedLine): boolean => {
    const line = purchase.lines.find(({ id }) => id === credited.id);
    return line !== undefined && line.productId === credited.productId && qtyLeftToCredit(line, notes) >= 0;
  };
  return (
    BILLED_PARTS.every((part) => partLeftToCredit(part, purchase, notes) >= 0) &&
    notes.every(({ lines }) => lines.every(isKept))
  );
}
