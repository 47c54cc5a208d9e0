import type { Business } from './api/business';
import type { Customer } from './api/customers';
import type { DocumentLine, InvoiceBody, InvoiceInput, Payment } from './api/documents';
import type { Product } from './api/products';
import { addDays, dayOf } from './calendar';
import { needsBuyer } from './ecf';
import { type Cents, fromCents, fromHundredths, type Hundredths, MAX_CENTS, toCents, toHundredths } from './money';
import { can, type Role } from './permissions';
import { fieldRefusal, type Refusal, Refused } from './refusals';
import { checkTaxId } from './tax-id';
import { availableCredit, settleTenders, tenderedBy } from './tenders';
import { type Amounts, lineAmounts, lineGross, sumAmounts } from './totals';

const DEFAULT_CREDIT_DAYS = 30;

export type SaleProduct = Pick<Product, 'id' | 'name' | 'kind' | 'unit' | 'price' | 'tax' | 'tracksStock' | 'active'>;
export type SaleCustomer = Omit<Customer, 'phone' | 'email' | 'active'>;

/** What is known when a sale is made: from its cache on a device, from the database on the server. */
export interface SaleContext {
  business: Omit<Business, 'simulated'>;
  role: Role;
  sellerName: string;
  issuedAt: Date;
  customer: SaleCustomer | undefined;
  product(id: string): SaleProduct | undefined;
  /** In the warehouse that the sale takes from. */
  stock(productId: string): Hundredths;
}

export interface AssessedSale {
  body: InvoiceBody;
  /** Each one refuses a sale in progress. A sale completed offline is stored as charged, and flagged with them. */
  objections: Refusal[];
}

/** The agreed price if there is one, else the product's. */
export function priceFor(
  product: Pick<Product, 'id' | 'price'>,
  customer: Pick<Customer, 'agreedPrices'> | undefined,
): string {
  return customer?.agreedPrices.find((agreed) => agreed.productId === product.id)?.price ?? product.price;
}

/** Prices and checks a sale. Throws `Refused` for one that could not be stored even as an accomplished fact. */
export function assessSale(input: InvoiceInput, context: SaleContext): AssessedSale {
  const { business, customer } = context;
  const objections: Refusal[] = [];
  const pricesIncludeTax = input.pricesIncludeTax ?? business.pricesIncludeTax;
  const priced = priceLines(input, context, pricesIncludeTax, objections);
  const totals = sumAmounts(priced.map(({ amounts }) => amounts));
  if (totals.total > MAX_CENTS) throw new Refused({ code: 'total_too_large' });
  const lines = priced.map(({ line }) => line);
  if (!business.allowNegativeStock) objections.push(...stockShortages(lines, context));

  if (input.customerId && !customer) objections.push({ code: 'unknown_customer' });
  const buyer = input.buyer ?? (customer ? { taxId: customer.taxId, name: customer.name } : null);
  objections.push(...buyerObjections(input, buyer, totals.total, customer));

  const { payments, change, credit } = settle(input, totals.total);
  if (credit > 0) objections.push(...creditObjections(credit, customer));
  const today = dayOf(context.issuedAt);
  if (input.dueOn && input.dueOn < today) objections.push(fieldRefusal('dueOn', 'date_in_past'));
  const dueOn = input.dueOn && input.dueOn >= today ? input.dueOn : addDays(today, DEFAULT_CREDIT_DAYS);

  const { rnc, legalName, tradeName, address, phone } = business;
  const body: InvoiceBody = {
    id: input.id,
    ecfType: input.ecfType,
    issuedAt: context.issuedAt.toISOString(),
    dueOn: credit > 0 ? dueOn : null,
    issuer: { rnc, legalName, tradeName, address, phone },
    customerId: customer?.id ?? null,
    buyer,
    sellerName: context.sellerName,
    shiftId: input.shiftId,
    pricesIncludeTax,
    lines,
    payments,
    subtotal: fromCents(totals.subtotal),
    taxTotal: fromCents(totals.taxAmount),
    total: fromCents(totals.total),
    change: fromCents(change),
    balance: fromCents(credit),
  };
  return { body, objections };
}

function priceLines(
  input: InvoiceInput,
  context: SaleContext,
  pricesIncludeTax: boolean,
  objections: Refusal[],
): { line: DocumentLine; amounts: Amounts }[] {
  const composes = can(context.role, 'invoices.compose');
  const usesOurPrices = input.lines.some((line) => !composes || line.unitPrice === undefined);
  if (usesOurPrices && pricesIncludeTax !== context.business.pricesIncludeTax) {
    objections.push({ code: 'price_mode_changed' });
  }
  return input.lines.map((given, index) => {
    const product = given.productId ? context.product(given.productId) : undefined;
    if (!product && !composes) {
      throw new Refused(
        given.productId
          ? { code: 'unknown_product', line: index }
          : { code: 'forbidden', permission: 'invoices.compose' },
      );
    }
    const listPrice = product && priceFor(product, context.customer);
    const description = (composes ? given.description : undefined) ?? product?.name;
    const unitPrice = given.unitPrice ?? listPrice;
    const tax = given.tax ?? product?.tax;
    if (!description || !unitPrice || !tax) throw new Refused({ code: 'unknown_product', line: index });
    const about = { line: index, description };
    if (given.productId && !product) objections.push({ code: 'unknown_product', line: index });
    if (product && !product.active) objections.push({ code: 'product_inactive', ...about });
    if (listPrice && !composes && (unitPrice !== listPrice || tax !== product.tax)) {
      objections.push({ code: 'price_changed', ...about, unitPrice: listPrice });
    }

    const terms = {
      qty: toHundredths(given.qty),
      unitPrice: toCents(unitPrice),
      discount: toCents(given.discount),
      tax,
    };
    const gross = lineGross(terms);
    if (gross > MAX_CENTS) throw new Refused({ code: 'total_too_large' });
    if (terms.discount > gross) throw new Refused({ code: 'discount_too_large', ...about });
    const amounts = lineAmounts(terms, pricesIncludeTax);
    const line: DocumentLine = {
      productId: product?.id ?? null,
      description,
      kind: product?.kind ?? given.kind ?? 'goods',
      unit: product?.unit ?? given.unit ?? 'unit',
      qty: given.qty,
      unitPrice,
      discount: given.discount,
      tax,
      subtotal: fromCents(amounts.subtotal),
      taxAmount: fromCents(amounts.taxAmount),
      total: fromCents(amounts.total),
    };
    return { line, amounts };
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

function buyerObjections(
  { ecfType }: InvoiceInput,
  buyer: InvoiceBody['buyer'],
  total: Cents,
  customer: SaleCustomer | undefined,
): Refusal[] {
  if (!buyer?.taxId) return needsBuyer(ecfType, total) ? [{ code: 'buyer_required', ecfType }] : [];
  const confirmed = customer?.taxIdConfirmed && customer.taxId === buyer.taxId;
  const { problem } = checkTaxId(buyer.taxId);
  return problem && !confirmed ? [fieldRefusal('buyer.taxId', problem)] : [];
}

function settle(input: InvoiceInput, total: Cents): { payments: Payment[]; change: Cents; credit: Cents } {
  const tenders = input.payments.map(({ method, amount }) => ({ method, amount: toCents(amount) }));
  const { missing, nonCashExcess, change, changes } = settleTenders(total, tenders);
  if (missing > 0) throw new Refused({ code: 'underpaid', missing: fromCents(missing) });
  if (nonCashExcess > 0) throw new Refused({ code: 'only_cash_may_overpay', excess: fromCents(nonCashExcess) });
  const payments = input.payments.map(({ method, amount, reference }, index) => {
    const share = changes[index] ?? 0;
    return {
      method,
      amount: fromCents(toCents(amount) - share),
      tendered: amount,
      change: fromCents(share),
      reference,
    };
  });
  return { payments, change, credit: tenderedBy(tenders, 'credit') };
}

export function creditObjections(
  credit: Cents,
  customer: Pick<Customer, 'creditLimit' | 'balance'> | undefined,
): Refusal[] {
  if (!customer) return [{ code: 'credit_needs_customer' }];
  const limit = customer.creditLimit === null ? null : toCents(customer.creditLimit);
  const available = availableCredit(limit, toCents(customer.balance));
  return available !== null && credit > available
    ? [{ code: 'credit_limit_exceeded', available: fromCents(available) }]
    : [];
}
