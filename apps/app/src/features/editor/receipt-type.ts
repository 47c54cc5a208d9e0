import {
  type Customer,
  type EcfType,
  ecfTypeFor,
  FIXED_TAXES,
  fromCents,
  lineAmounts,
  PAPER_TYPES,
  priceOnReceipt,
  type SaleContext,
  type SaleEcfType,
} from '@pos/core';
import { readTyped } from '../till';
import type { DocumentForm, FormLine } from './form';

type Catalogue = Pick<SaleContext, 'product'>;

/**
 * A line's figures on a receipt of another type. Only shelf prices change: one that carries no ITBIS takes it out of
 * them, and the way back puts it in again.
 */
export function restated(
  line: FormLine,
  { from, to, pricesIncludeTax }: { from: EcfType; to: SaleEcfType; pricesIncludeTax: boolean },
  catalogue: Catalogue,
): FormLine {
  if (!pricesIncludeTax || !FIXED_TAXES[from] === !FIXED_TAXES[to]) return line;
  const { tax, unitPrice, discount, origin, former } = line;
  // Dividing and multiplying again can be a cent off, so the figures from before the last change come back as they were.
  if (former) return { ...line, ...former, former: { unitPrice, discount, origin } };

  const withoutItbis = (price: string, type: EcfType): string =>
    priceOnReceipt({ id: '', price, tax }, undefined, type, { pricesIncludeTax });
  const shelfPrice = catalogue.product(line.productId ?? '')?.price;
  function convert(typed: string): string {
    const { value } = readTyped(typed, 'amount');
    if (!value) return typed;
    if (FIXED_TAXES[to]) return withoutItbis(fromCents(value), to);
    if (shelfPrice && withoutItbis(shelfPrice, from) === fromCents(value)) return shelfPrice;
    return fromCents(lineAmounts({ qty: 100, unitPrice: value, discount: 0, tax }, false).total);
  }
  return {
    ...line,
    unitPrice: unitPrice && convert(unitPrice),
    discount: discount && convert(discount),
    origin: origin && { ...origin, unitPrice: convert(origin.unitPrice), discount: convert(origin.discount) },
    former: { unitPrice, discount, origin },
  };
}

/** The type of e-CF that replaces the paper receipt, once its number says so. */
export const paperTypeOf = ({ paper }: Pick<DocumentForm, 'paper'>): SaleEcfType | undefined =>
  PAPER_TYPES[paper?.ncf.trim().toUpperCase().slice(0, 3) ?? ''];

/** The form after a change, with its lines following its receipt type. */
export function changed(form: DocumentForm, change: Partial<DocumentForm>, catalogue: Catalogue): DocumentForm {
  const next = { ...form, ...change };
  const to = paperTypeOf(next) ?? next.ecfType;
  if (to === form.ecfType) return { ...next, ecfType: to };
  const terms = { from: form.ecfType, to, pricesIncludeTax: form.pricesIncludeTax };
  const lines = next.lines.map((line) => restated(line, terms, catalogue));
  return { ...next, ecfType: to, lines, legalTip: next.legalTip && to !== 'E46' };
}

/** A customer brings their usual type. One that the person chose stays, unless the new customer has their own. */
export function withCustomer(
  { ecfType }: DocumentForm,
  previous: Pick<Customer, 'ecfType'> | undefined,
  customer: Customer | undefined,
): Partial<DocumentForm> {
  const isChosen = !customer?.ecfType && ecfType !== previous?.ecfType;
  return { customerId: customer?.id ?? null, ecfType: ecfTypeFor(isChosen ? ecfType : undefined, customer) };
}
