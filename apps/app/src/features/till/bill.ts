import {
  buyerObjections,
  buyerOf,
  type Cents,
  fieldRefusal,
  fromCents,
  fromHundredths,
  type Hundredths,
  lineGross,
  MAX_ECF_LINES,
  multiplyDivide,
  type Portion,
  portionForTotal,
  portionForWeight,
  priceFor,
  priceSale,
  type Refusal,
  Refused,
  type Cart as SaleCart,
  type SaleContext,
  type SaleCustomer,
  type SaleProduct,
  stockShortages,
  sumOf,
  toCents,
} from '@pos/core';
import type { Cart, CartLine, Discount } from './cart';

export interface BillLine {
  line: CartLine;
  product: SaleProduct;
  qty: Hundredths;
  unitPrice: Cents;
  discount: Cents;
  /** Quantity times price, less the line's own discount. */
  value: Cents;
  /** What there is, if the sale takes more. */
  shortOf: string | undefined;
}

/** A cart, priced. */
export interface Bill {
  lines: BillLine[];
  customer: SaleCustomer | undefined;
  /** What is sold, with the prices on screen: one that changes as the cashier confirms must not be charged unseen. */
  input: SaleCart;
  discounts: Cents;
  subtotal: Cents;
  taxAmount: Cents;
  tip: Cents;
  total: Cents;
  /** Why it cannot be charged as it stands. */
  objection: Refusal | undefined;
}

function centsOff(discount: Discount, value: Cents): Cents {
  if (!discount) return 0;
  return Math.min(value, discount.kind === 'amount' ? discount.value : multiplyDivide(value, discount.value, 10_000));
}

function billLine(
  line: CartLine,
  product: SaleProduct,
  { customer, business }: SaleContext,
): Omit<BillLine, 'shortOf'> {
  const unitPrice = toCents(priceFor(product, customer));
  const { by, value: measured } = line.measure;
  const portions: Record<typeof by, () => Portion | null> = {
    quantity: () => ({ qty: measured, discount: 0 }),
    weight: () => portionForWeight(measured, unitPrice),
    total: () => portionForTotal(measured, { unitPrice, tax: product.tax }, business.pricesIncludeTax),
  };
  const { qty, discount: excess } = portions[by]() ?? { qty: 100, discount: 0 };
  const worth = lineGross({ qty, unitPrice }) - excess;
  const given = centsOff(line.discount, worth);
  return { line, product, qty, unitPrice, discount: excess + given, value: worth - given };
}

export function billOf(cart: Cart, context: SaleContext): Bill {
  const { business, customer } = context;
  const priced = cart.lines.flatMap((line) => {
    const product = context.product(line.productId);
    return product ? billLine(line, product, context) : [];
  });
  const ticketDiscount = centsOff(
    cart.discount,
    sumOf(priced, ({ value }) => value),
  );
  const inputLines = priced.map(({ product, qty, unitPrice, discount }) => ({
    ...{ productId: product.id, description: product.name },
    ...{ qty: fromHundredths(qty), unitPrice: fromCents(unitPrice), tax: product.tax, discount: fromCents(discount) },
  }));
  const input: SaleCart = {
    lines: inputLines,
    pricesIncludeTax: business.pricesIncludeTax,
    discount: fromCents(ticketDiscount),
    legalTip: (business.legalTip && !cart.waivesTip) || undefined,
    roundChange: business.roundChange || undefined,
  };
  const shortages = new Map(stockShortages(inputLines, context).map(({ line, available }) => [line, available]));
  const lines = priced.map((line, index) => ({ ...line, shortOf: shortages.get(index) }));
  const bill = { lines, customer, input, discounts: ticketDiscount + sumOf(priced, ({ discount }) => discount) };
  try {
    if (lines.length > MAX_ECF_LINES) throw new Refused(fieldRefusal('lines', 'too_many'));
    const { subtotal, taxAmount, tip, total, objections } = priceSale({ ...input, ecfType: cart.ecfType }, context);
    const [objection] = [...buyerObjections(cart, customer ? buyerOf(customer) : null, total, customer), ...objections];
    return { ...bill, subtotal, taxAmount, tip, total, objection };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return { ...bill, subtotal: 0, taxAmount: 0, tip: 0, total: 0, objection: error.problem };
  }
}
