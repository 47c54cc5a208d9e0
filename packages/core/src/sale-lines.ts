import type { DocumentLine } from './api/documents';
import type { InvoiceInput } from './api/invoices';
import { multiplyDivide } from './decimal';
import { discountAllowance, spread } from './discounts';
import { FIXED_TAXES, isSoldByMeasure, type SaleEcfType } from './ecf';
import {
  type Cents,
  fromCents,
  fromHundredths,
  type Hundredths,
  MAX_CENTS,
  sumOf,
  toCents,
  toHundredths,
} from './money';
import { can } from './permissions';
import { fieldRefusal, type Refusal, Refused } from './refusals';
import { ecfTypeFor, priceOnReceipt, type SaleContext } from './sale-context';
import { type LineTerms, lineAmounts, lineGross } from './totals';

export type Cart = Pick<
  InvoiceInput,
  'ecfType' | 'lines' | 'pricesIncludeTax' | 'discount' | 'legalTip' | 'roundChange'
>;

interface ResolvedLine extends LineTerms, Pick<DocumentLine, 'productId' | 'description' | 'kind' | 'unit'> {
  /** The product's or the agreed price; for free text, its source's or its own. */
  listPrice: Cents;
  /** What its source line asks for this quantity, which no cap judges again. Null without a source. */
  granted: Cents | null;
}

/** Fills a line in from its product, and objects to what its author may not change. */
function resolveLine(
  given: InvoiceInput['lines'][number],
  index: number,
  { ecfType, pricesIncludeTax }: { ecfType: SaleEcfType; pricesIncludeTax: boolean },
  context: SaleContext,
  objections: Refusal[],
): ResolvedLine {
  const composes = can(context.role, 'invoices.compose');
  const product = given.productId ? context.product(given.productId) : undefined;
  if (!product && !composes) {
    throw new Refused(
      given.productId
        ? { code: 'unknown_product', line: index }
        : { code: 'forbidden', permission: 'invoices.compose' },
    );
  }
  const source = context.sourceOf?.(given.source);
  // A source without ITBIS cannot say what the line comes to with it.
  if (source && FIXED_TAXES[source.ecfType] && !FIXED_TAXES[ecfType]) {
    const missing = (['tax', 'unitPrice'] as const).find((name) => given[name] === undefined);
    if (missing) throw new Refused(fieldRefusal(`lines.${index}.${missing}`, 'required'));
  }
  const sourcePrice =
    source && priceOnReceipt({ ...source, price: source.unitPrice }, undefined, ecfType, { pricesIncludeTax });
  const listPrice = product ? priceOnReceipt(product, context.customer, ecfType, context.business) : sourcePrice;
  const description = (composes ? given.description : undefined) ?? product?.name;
  const unitPrice = given.unitPrice ?? sourcePrice ?? listPrice;
  const tax = FIXED_TAXES[ecfType] ?? given.tax ?? source?.tax ?? product?.tax;
  if (tax === '0' && ecfType !== 'E46') throw new Refused(fieldRefusal(`lines.${index}.tax`, 'exports_only'));
  if (!description || !unitPrice || !tax) throw new Refused({ code: 'unknown_product', line: index });
  const about = { line: index, description };
  if (given.productId && !product) objections.push({ code: 'unknown_product', line: index });
  if (product && !product.active && source?.documentType !== 'delivery')
    objections.push({ code: 'product_inactive', ...about });
  const setsPrices = can(context.sellerRole ?? context.role, 'invoices.compose');
  if (listPrice && !setsPrices && (unitPrice !== listPrice || tax !== product?.tax)) {
    objections.push({ code: 'price_changed', ...about, unitPrice: listPrice });
  }

  const terms = { qty: toHundredths(given.qty), unitPrice: toCents(unitPrice), discount: toCents(given.discount), tax };
  if (lineGross(terms) > MAX_CENTS) throw new Refused({ code: 'total_too_large' });
  if (terms.discount > lineGross(terms)) throw new Refused({ code: 'discount_too_large', ...about });
  return {
    ...terms,
    productId: product?.id ?? null,
    description,
    kind: product?.kind ?? given.kind ?? 'goods',
    unit: product?.unit ?? given.unit ?? 'unit',
    listPrice: composes && listPrice ? toCents(listPrice) : terms.unitPrice,
    granted:
      source && sourcePrice
        ? lineGross({ qty: terms.qty, unitPrice: toCents(sourcePrice) }) -
          multiplyDivide(toCents(source.discount), terms.qty, toHundredths(source.qty))
        : null,
  };
}

function withTicketDiscount(lines: ResolvedLine[], discount: Cents): ResolvedLine[] {
  const values = lines.map((line) => lineGross(line) - line.discount);
  if (discount > sumOf(values, (value) => value)) throw new Refused({ code: 'ticket_discount_too_large' });
  const shares = spread(discount, values);
  return lines.map((line, index) => ({ ...line, discount: line.discount + (shares[index] ?? 0) }));
}

/** A price below the list counts as a discount, or the cap would not hold for those who may set prices. */
function capObjections(lines: ResolvedLine[], context: SaleContext): Refusal[] {
  const { business, sellerRole: role = context.role, approvedDiscount = 0 } = context;
  const cap = role === 'cashier' ? business.cashierDiscountCap : role === 'seller' ? business.sellerDiscountCap : null;
  if (cap === null) return [];
  const atList = (line: ResolvedLine): ResolvedLine => ({ ...line, unitPrice: line.listPrice });
  function reduction(line: ResolvedLine): Cents {
    const value = lineGross(line) - line.discount;
    // A part's share of a discount may take the odd cent. Any more is judged whole, or each step would add a cap.
    if (line.granted !== null && value >= line.granted - 1) return 0;
    return Math.max(0, lineGross(atList(line)) - value);
  }
  const isOver = lines.some(
    (line) => reduction(line) > discountAllowance(atList(line), toHundredths(cap), isSoldByMeasure(line.unit)),
  );
  const discount = sumOf(lines, reduction);
  return isOver && discount > approvedDiscount
    ? [{ code: 'discount_over_cap', cap, discount: fromCents(discount) }]
    : [];
}

/** The lines as the document keeps them, with the ticket's discount spread over them. */
export function priceLines(
  input: Cart,
  context: SaleContext,
  pricesIncludeTax: boolean,
  objections: Refusal[],
): DocumentLine[] {
  const composes = can(context.role, 'invoices.compose');
  const usesOurPrices = input.lines.some((line) => !composes || (line.unitPrice === undefined && !line.source));
  if (usesOurPrices && pricesIncludeTax !== context.business.pricesIncludeTax) {
    objections.push({ code: 'price_mode_changed' });
  }
  const ecfType = ecfTypeFor(input.ecfType, context.customer);
  if (!composes && ecfType !== 'E31' && ecfType !== 'E32')
    throw new Refused({ code: 'forbidden', permission: 'invoices.compose' });
  if (input.legalTip && ecfType === 'E46') throw new Refused(fieldRefusal('legalTip', 'invalid'));
  const resolved = input.lines.map((line, index) =>
    resolveLine(line, index, { ecfType, pricesIncludeTax }, context, objections),
  );
  const lines = withTicketDiscount(resolved, toCents(input.discount ?? '0'));
  objections.push(...capObjections(lines, context));
  return lines.map((line) => {
    const { productId, description, kind, unit, tax } = line;
    const { subtotal, taxAmount, total } = lineAmounts(line, pricesIncludeTax);
    return {
      ...{ productId, description, kind, unit },
      qty: fromHundredths(line.qty),
      unitPrice: fromCents(line.unitPrice),
      discount: fromCents(line.discount),
      tax,
      subtotal: fromCents(subtotal),
      taxAmount: fromCents(taxAmount),
      total: fromCents(total),
    };
  });
}

/** The products of which a sale takes more than there is, each named once. */
export function stockShortages(
  lines: readonly Pick<DocumentLine, 'productId' | 'description' | 'qty'>[],
  context: Pick<SaleContext, 'product' | 'stock'>,
): Extract<Refusal, { code: 'insufficient_stock' }>[] {
  const taken = new Map<string, Hundredths>();
  return lines.flatMap(({ productId, description, qty }, line) => {
    if (!productId || !context.product(productId)?.tracksStock) return [];
    const before = taken.get(productId) ?? 0;
    const after = before + toHundredths(qty);
    taken.set(productId, after);
    const available = Math.max(0, context.stock(productId));
    if (after <= available || before > available) return [];
    return [{ code: 'insufficient_stock' as const, line, description, available: fromHundredths(available) }];
  });
}
