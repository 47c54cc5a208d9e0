import type { FieldError } from '../api/field-errors';
import { multiplyDivide } from '../decimal';
import { spread } from '../discounts';
import { type Cents, MAX_CENTS, sumOf } from '../money';
import { type Amounts, lineAmounts } from '../totals';
import { billedTotal, type Costed, type CostedLine, type PurchaseFigures, subtotalOfKind } from './figures';
import { NCF_RULES, type NcfType } from './ncf';

export const GENERAL_ITBIS_PERCENT = 18;
/** DGII lets an issuer's ITBIS differ from the arithmetic by a peso a line. */
export const taxTolerance = (lineCount: number): Cents => 100 * Math.max(1, lineCount);

export type PurchaseLineTerms = Omit<CostedLine, 'subtotal' | 'taxAmount'>;

export interface PurchaseTerms extends Omit<PurchaseFigures, 'tax' | 'total'> {
  type: NcfType;
  /** With lines, `goods` and `services` come from them. */
  lines: PurchaseLineTerms[];
  costsIncludeTax: boolean;
  /** As the supplier printed it. Null takes the lines' own. */
  tax: Cents | null;
}

export interface Priced extends Costed {
  errors: FieldError[];
}

const grossOf = ({ qty, unitCost }: PurchaseLineTerms): Cents => multiplyDivide(qty, unitCost, 10_000);

function amountsOf(line: PurchaseLineTerms, costsIncludeTax: boolean): Amounts {
  const unitPrice = grossOf(line);
  return lineAmounts(
    { qty: 100, unitPrice, discount: Math.min(line.discount, unitPrice), tax: line.tax },
    costsIncludeTax,
  );
}

/** The printed ITBIS is shared among the taxed lines. Where costs include it, their totals hold and the bases give way. */
function costLines({ lines: given, type, costsIncludeTax, tax }: PurchaseTerms): CostedLine[] {
  const lines = given.map((line) => (NCF_RULES[type].itbis === 'none' ? { ...line, tax: 'exempt' as const } : line));
  const computed = lines.map((line) => ({ line, ...amountsOf(line, costsIncludeTax) }));
  const taxes = computed.map(({ taxAmount }) => taxAmount);
  const shares = tax === null ? taxes : spread(tax, taxes);
  return computed.map(({ line, subtotal, total }, index) => {
    const taxAmount = shares[index] ?? 0;
    return { ...line, taxAmount, subtotal: costsIncludeTax ? total - taxAmount : subtotal };
  });
}

/** What the general rate gives. ITBIS is charged on the excise tax too. */
export const generalItbisOn = (base: Cents): Cents => multiplyDivide(base, GENERAL_ITBIS_PERCENT, 100);

/** Catches a slipped digit, and leaves room for the supplier's own rounding. */
export function exceedsItbis(
  { goods, services, excise, otherTaxes, tax }: PurchaseFigures,
  lineCount: number,
): boolean {
  const base = Math.max(0, goods + services + excise + otherTaxes);
  return tax > generalItbisOn(base) + taxTolerance(lineCount);
}

function errorsOf(terms: PurchaseTerms, { figures, lines }: Costed): FieldError[] {
  const errors: FieldError[] = [];
  const add = (field: string, code: FieldError['code']): void => void errors.push({ field, code });
  const amountField = lines.length > 0 ? 'lines' : 'goods';
  terms.lines.forEach((line, index) => {
    if (line.discount > grossOf(line)) add(`lines.${index}.discount`, 'too_large');
  });
  if (figures.total > MAX_CENTS) add(amountField, 'too_large');
  const { itbis } = NCF_RULES[terms.type];
  if (itbis === 'none' && figures.tax > 0) add('tax', 'itbis_not_charged');
  else if (lines.length > 0 && sumOf(lines, ({ taxAmount }) => taxAmount) !== figures.tax) add('tax', 'itbis_too_high');
  else if (exceedsItbis(figures, lines.length) || lines.some(({ subtotal }) => subtotal < 0))
    add('tax', 'itbis_too_high');
  else if (figures.goods + figures.services === 0) add(amountField, 'purchase_amount_missing');
  if (figures.taxToCost + figures.taxProrated > figures.tax) {
    add(figures.taxToCost > figures.tax ? 'taxToCost' : 'taxProrated', 'itbis_parts_exceed');
  }
  // The 606 leaves these columns empty on a payment abroad.
  if (terms.type === 'abroad') {
    for (const part of ['excise', 'otherTaxes', 'tip'] as const) if (figures[part] > 0) add(part, 'not_on_this_ncf');
  }
  return errors;
}

/** The figures are there even with errors, so that a form can show its total as it is filled in. */
export function pricePurchase(terms: PurchaseTerms): Priced {
  const lines = costLines(terms);
  const { excise, otherTaxes, tip } = terms;
  const parts = {
    goods: lines.length > 0 ? subtotalOfKind(lines, 'goods') : terms.goods,
    services: lines.length > 0 ? subtotalOfKind(lines, 'service') : terms.services,
    tax: terms.tax ?? sumOf(lines, ({ taxAmount }) => taxAmount),
    excise,
    otherTaxes,
    tip,
  };
  const claims = NCF_RULES[terms.type].itbis === 'credit';
  const figures = {
    ...parts,
    taxToCost: claims ? terms.taxToCost : parts.tax,
    taxProrated: claims ? terms.taxProrated : 0,
    total: billedTotal(parts),
  };
  return { figures, lines, errors: errorsOf(terms, { figures, lines }) };
}

/** Above this, a payment in cash supports neither the expense nor its ITBIS (Norma 06-10). */
export const CASH_PURCHASE_LIMIT: Cents = 5_000_000;

/** DGII refuses a paid line of the 606 with no ITBIS withheld on a person's services, or on a B11 or E41. */
export function mustWithholdItbis(type: NcfType, taxId: string | null, { services, tax }: PurchaseFigures): boolean {
  return NCF_RULES[type].reported && tax > 0 && (type === 'informal' || (services > 0 && taxId?.length === 11));
}
