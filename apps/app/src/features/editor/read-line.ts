import {
  type Cents,
  discountOfPart,
  FIXED_TAXES,
  type FieldErrorCode,
  fieldErrorsOf,
  fromCents,
  type InvoiceInput,
  invoiceInput,
  lineGross,
  normalizeTypedNumber,
  percentDiscount,
  priceOnReceipt,
  type SaleContext,
} from '@pos/core';
import { readTyped } from '../till';
import type { DocumentForm, FormLine } from './form';

export const LINE_FIELDS = ['description', 'qty', 'unitPrice', 'discount'] as const;
export type LineField = (typeof LINE_FIELDS)[number];

export interface ReadLine {
  /** As shown in their fields. */
  unitPrice: string;
  discount: string;
  /** The product's or the agreed price, if that is in the document's terms. */
  listPrice: string | undefined;
  /** Quantity times price, less the line's own discount. */
  value: Cents | null;
  problems: Partial<Record<LineField, FieldErrorCode>>;
  /** Missing when it has problems, or is left for a later document. */
  input: InvoiceInput['lines'][number] | undefined;
}

export const isPercent = (discount: string): boolean => discount.trimEnd().endsWith('%');

/** "25" or "10%" off something worth `worth`. */
export function readDiscount(typed: string, worth: Cents): ReturnType<typeof readTyped> {
  const read = readTyped(typed.replace(/%\s*$/, '').trim() || '0', isPercent(typed) ? 'percent' : 'amount');
  if (read.problem) return read;
  const value = isPercent(typed) ? percentDiscount({ qty: 100, unitPrice: worth }, read.value) : read.value;
  return value > worth ? { value: null, problem: 'too_large' } : { value, problem: null };
}

export function readLine(line: FormLine, form: DocumentForm, context: SaleContext): ReadLine {
  const { productId, description, kind, unit, source, origin } = line;
  const tax = FIXED_TAXES[form.ecfType] ?? line.tax;
  const product = productId ? context.product(productId) : undefined;
  const isInOurTerms = form.pricesIncludeTax === context.business.pricesIncludeTax;
  const listPrice = product && isInOurTerms ? priceOnReceipt(product, context.customer, form.ecfType, form) : undefined;
  const unitPrice = line.unitPrice ?? listPrice ?? '';
  const [qty, price] = [readTyped(line.qty, 'positiveQuantity'), readTyped(unitPrice, 'amount')];
  const share = origin && qty.value ? discountOfPart(origin, qty.value) : 0;
  const discount = line.discount ?? (share > 0 ? fromCents(share) : '');
  const shown = { unitPrice, discount, listPrice };
  if (source && qty.problem === 'not_positive') return { ...shown, value: null, problems: {}, input: undefined };

  const gross = qty.problem || price.problem ? null : lineGross({ qty: qty.value, unitPrice: price.value });
  const off = gross === null ? undefined : readDiscount(discount, gross);
  const { data, error } = invoiceInput.shape.lines.element.safeParse({
    ...{ productId: productId ?? undefined, description, kind, unit, tax, source: source ?? undefined },
    qty: normalizeTypedNumber(line.qty),
    unitPrice: normalizeTypedNumber(unitPrice),
    discount: fromCents(off?.value ?? 0),
  });
  const problems: ReadLine['problems'] = Object.fromEntries([
    ...(error ? fieldErrorsOf(error) : []).map(({ field, code }) => [field, code]),
    ...(off?.problem ? [['discount', off.problem]] : []),
  ]);
  const value = gross === null || !off || off.problem ? null : gross - off.value;
  return { ...shown, value, problems, input: value === null ? undefined : data };
}
