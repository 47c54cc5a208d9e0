import type { Customer } from './api/customers';
import type { DocumentLine, InvoiceBody, Payment } from './api/documents';
import type { InvoiceInput } from './api/invoices';
import { addDays, dayOf } from './calendar';
import { amountsByTax, issuerOf } from './documents';
import { hasRequiredBuyer } from './ecf';
import { type Cents, fromCents, MAX_CENTS, toCents } from './money';
import { fieldRefusal, type Refusal, Refused } from './refusals';
import { buyerOf, ecfTypeFor, type SaleContext, type SaleCustomer } from './sale-context';
import { type Cart, priceLines, stockShortages } from './sale-lines';
import { checkTaxId } from './tax-id';
import { availableCredit, creditInFavour, roundToPeso, settleTenders, type Tender, tenderedBy } from './tenders';
import { type Amounts, legalTipOn, sumAmounts } from './totals';

export const DEFAULT_CREDIT_DAYS = 30;

export interface AssessedSale {
  body: InvoiceBody;
  /** Each one refuses a sale in progress. A sale completed offline is stored as charged, and flagged with them. */
  objections: Refusal[];
}

export interface PricedSale extends Amounts {
  lines: DocumentLine[];
  pricesIncludeTax: boolean;
  /** Included in `total`. */
  tip: Cents;
  objections: Refusal[];
}

/** What a cart comes to, before its buyer and payments are looked at. Throws as `assessSale` does. */
export function priceSale(input: Cart, context: SaleContext): PricedSale {
  const { business } = context;
  const objections: Refusal[] = [];
  const pricesIncludeTax = input.pricesIncludeTax ?? business.pricesIncludeTax;
  const lines = priceLines(input, context, pricesIncludeTax, objections);
  const amounts = sumAmounts(amountsByTax(lines));
  const tip = input.legalTip ? legalTipOn(amounts.subtotal) : 0;
  const total = amounts.total + tip;
  if (total > MAX_CENTS) throw new Refused({ code: 'total_too_large' });
  for (const setting of ['legalTip', 'roundChange'] as const) {
    if (input[setting] && !business[setting]) objections.push({ code: 'setting_off', setting });
  }
  if (!business.allowNegativeStock) {
    const isDelivered = (index: number): boolean =>
      context.sourceOf?.(input.lines[index]?.source)?.documentType === 'delivery';
    const leaving = lines.map((line, index) => (isDelivered(index) ? { ...line, productId: null } : line));
    objections.push(...stockShortages(leaving, context));
  }
  return { ...amounts, lines, pricesIncludeTax, tip, total, objections };
}

/** What a priced cart says, before anything is paid or owed. */
export function unpaidBody(
  input: Pick<InvoiceBody, 'id' | 'ecfType' | 'buyer'>,
  priced: Omit<PricedSale, 'objections'>,
  { business, customer, issuedAt, sellerName }: Pick<SaleContext, 'business' | 'customer' | 'issuedAt' | 'sellerName'>,
): InvoiceBody {
  return {
    id: input.id,
    ecfType: input.ecfType,
    issuedAt: issuedAt.toISOString(),
    dueOn: null,
    issuer: issuerOf(business),
    customerId: customer?.id ?? null,
    buyer: input.buyer ?? (customer ? buyerOf(customer) : null),
    sellerName,
    shiftId: null,
    pricesIncludeTax: priced.pricesIncludeTax,
    lines: priced.lines,
    payments: [],
    subtotal: fromCents(priced.subtotal),
    taxTotal: fromCents(priced.taxAmount),
    tip: fromCents(priced.tip),
    total: fromCents(priced.total),
    change: '0.00',
    rounding: '0.00',
    balance: '0.00',
  };
}

/** Prices and checks a sale. Throws `Refused` for one that could not be stored even as an accomplished fact. */
export function assessSale(input: InvoiceInput, context: SaleContext): AssessedSale {
  const { customer } = context;
  const priced = priceSale(input, context);
  const { total, objections } = priced;
  const unpaid = unpaidBody({ ...input, ecfType: ecfTypeFor(input.ecfType, customer) }, priced, context);
  if (input.customerId && !customer) objections.push({ code: 'unknown_customer' });
  objections.push(...buyerObjections(unpaid, unpaid.buyer, total, customer));

  const { payments, change: exactChange, tenders } = settle(input, total);
  const change = input.roundChange ? roundToPeso(exactChange) : exactChange;
  objections.push(...creditObjections(tenders, customer));
  const credit = tenderedBy(tenders, 'credit');
  // Only a sale completed offline gets this far with credit that is no longer there.
  const uncovered = Math.max(0, tenderedBy(tenders, 'storeCredit') - creditInFavour(customer));
  const today = dayOf(context.issuedAt);
  if (input.dueOn && input.dueOn < today) objections.push(fieldRefusal('dueOn', 'date_in_past'));
  const dueOn = input.dueOn && input.dueOn >= today ? input.dueOn : addDays(today, DEFAULT_CREDIT_DAYS);

  const body: InvoiceBody = {
    ...unpaid,
    dueOn: credit > 0 ? dueOn : null,
    shiftId: input.shiftId,
    payments,
    change: fromCents(change),
    rounding: fromCents(change - exactChange),
    balance: fromCents(credit + uncovered),
  };
  return { body, objections };
}

export function buyerObjections(
  { ecfType }: Pick<InvoiceBody, 'ecfType'>,
  buyer: InvoiceBody['buyer'],
  total: Cents,
  customer: SaleCustomer | undefined,
): Refusal[] {
  if (!hasRequiredBuyer(ecfType, total, buyer)) return [{ code: 'buyer_required', ecfType }];
  if (!buyer?.taxId) return [];
  const confirmed = customer?.taxIdConfirmed && customer.taxId === buyer.taxId;
  const { problem } = checkTaxId(buyer.taxId);
  return problem && !confirmed ? [fieldRefusal('buyer.taxId', problem)] : [];
}

function settle(input: InvoiceInput, total: Cents): { payments: Payment[]; change: Cents; tenders: Tender[] } {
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
  return { payments, change, tenders };
}

/** Against the tenders that go through the customer's account. */
export function creditObjections(
  tenders: readonly Tender[],
  customer: Pick<Customer, 'creditLimit' | 'balance'> | undefined,
): Refusal[] {
  const [credit, spent] = [tenderedBy(tenders, 'credit'), tenderedBy(tenders, 'storeCredit')];
  if (credit + spent === 0) return [];
  if (!customer) return [{ code: 'credit_needs_customer' }];
  const objections: Refusal[] = [];
  const inFavour = creditInFavour(customer);
  if (spent > inFavour) objections.push({ code: 'not_enough_credit', available: fromCents(inFavour) });
  const available = availableCredit(customer, spent);
  if (available !== null && credit > available) {
    objections.push({ code: 'credit_limit_exceeded', available: fromCents(available) });
  }
  return objections;
}
