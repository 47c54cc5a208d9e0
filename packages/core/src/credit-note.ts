import type { Business } from './api/business';
import type { CreditNoteInput } from './api/credit-notes';
import type { Document, DocumentLine, Modification, Payment, StoredLine } from './api/documents';
import { type Day, dayOf, daysBetween } from './calendar';
import { linksTo, qtyLeft } from './conversion';
import { multiplyDivide } from './decimal';
import { amountsByTax, fiscalDayOf, isVoidedByDgii, lineValue, referenceTo, unnumberedDocument } from './documents';
import { type Cents, fromCents, fromHundredths, type Hundredths, sumOf, toCents, toHundredths } from './money';
import { can, type Role } from './permissions';
import { fieldRefusal, type Refusal, Refused } from './refusals';
import { unpaidBody } from './sale';
import type { CountedMethod } from './shifts';
import { type Amounts, legalTipOn, lineGross, sumAmounts, taxPercent } from './totals';

/** Reglamento 293-11: after this many days a return no longer lowers ITBIS. */
const ITBIS_REFUND_DAYS = 30;
export const isLateCreditNote = (invoiceDay: Day, day: Day): boolean =>
  daysBetween(invoiceDay, day) > ITBIS_REFUND_DAYS;

export const mayTakeReturns = (role: Role, business: Pick<Business, 'cashierReturns'>): boolean =>
  can(role, 'creditNotes.issue') && (role !== 'cashier' || business.cashierReturns);

/** Why nothing of this document can be returned, if so. */
export function creditObstacle(invoice: Document): Refusal | null {
  return noteObstacle(invoice) ?? (invoice.lines.some((line) => qtyLeft(line) > 0) ? null : { code: 'nothing_left' });
}

/** Why no note of either kind can refer to this document, if so. */
export function noteObstacle(invoice: Document): Refusal | null {
  if (invoice.type !== 'invoice' || invoice.status !== 'confirmed') return fieldRefusal('invoiceId', 'not_found');
  if (isVoidedByDgii(invoice)) return { code: 'invoice_rejected' };
  return invoice.fiscalStatus !== 'not_fiscal' && !invoice.encf ? { code: 'invoice_unnumbered' } : null;
}

/** What the first `qty` of a line comes to. A note takes the difference of two of these, so the last takes the remainder. */
function amountsUpTo(line: StoredLine, qty: Hundredths, pricesIncludeTax: boolean): Omit<Amounts, 'total'> {
  const share = (amount: string): Cents => multiplyDivide(toCents(amount), qty, toHundredths(line.qty));
  if (!pricesIncludeTax) return { subtotal: share(line.subtotal), taxAmount: share(line.taxAmount) };
  const subtotal = multiplyDivide(share(line.total), 100, 100 + taxPercent(line.tax));
  return { subtotal, taxAmount: share(line.total) - subtotal };
}

function returnedLine(line: StoredLine, qty: Hundredths, pricesIncludeTax: boolean, late: boolean): DocumentLine {
  const before = amountsUpTo(line, toHundredths(line.taken), pricesIncludeTax);
  const after = amountsUpTo(line, toHundredths(line.taken) + qty, pricesIncludeTax);
  const subtotal = after.subtotal - before.subtotal;
  const taxAmount = late ? 0 : after.taxAmount - before.taxAmount;
  const { productId, description, kind, unit } = line;
  const amounts = {
    subtotal: fromCents(subtotal),
    taxAmount: fromCents(taxAmount),
    total: fromCents(subtotal + taxAmount),
  };
  // A shelf price holds ITBIS, which a late note does not return.
  const unitPrice =
    late && pricesIncludeTax
      ? Math.max(
          multiplyDivide(toCents(line.unitPrice), 100, 100 + taxPercent(line.tax)),
          Number((BigInt(subtotal) * 100n + BigInt(qty - 1)) / BigInt(qty)),
        )
      : toCents(line.unitPrice);
  const value = toCents(lineValue(amounts, pricesIncludeTax));
  return {
    ...{ productId, description, kind, unit },
    qty: fromHundredths(qty),
    unitPrice: fromCents(unitPrice),
    discount: fromCents(Math.max(0, lineGross({ qty, unitPrice }) - value)),
    tax: late ? 'exempt' : line.tax,
    ...amounts,
  };
}

export interface PricedCreditNote extends Amounts {
  lines: DocumentLine[];
  /** Included in `total`. */
  tip: Cents;
  late: boolean;
  annuls: boolean;
  /** The part of the total that the invoice's debt takes. The rest is refunded or kept as credit. */
  debtLowered: Cents;
}

/** At the invoice's own prices, discounts and rates. */
export function priceCreditNote(invoice: Document, returned: CreditNoteInput['lines'], today: Day): PricedCreditNote {
  const { pricesIncludeTax } = invoice;
  const late = isLateCreditNote(fiscalDayOf(invoice), today);
  const sold = new Map(invoice.lines.map((line) => [line.id, line]));
  const lines = returned.map(({ lineId, qty }, index) => {
    const line = sold.get(lineId);
    if (!line) throw new Refused(fieldRefusal(`lines.${index}.lineId`, 'not_found'));
    if (toHundredths(qty) > qtyLeft(line)) {
      const available = fromHundredths(qtyLeft(line));
      throw new Refused({ code: 'more_than_left', line: index, description: line.description, available });
    }
    return returnedLine(line, toHundredths(qty), pricesIncludeTax, late);
  });
  const amounts = sumAmounts(amountsByTax(lines));
  const earlier = sumOf(
    invoice.lines,
    (line) => amountsUpTo(line, toHundredths(line.taken), pricesIncludeTax).subtotal,
  );
  const tip = toCents(invoice.tip) > 0 ? legalTipOn(earlier + amounts.subtotal) - legalTipOn(earlier) : 0;
  const total = amounts.total + tip;
  const quantityOf = (some: readonly DocumentLine[]): Hundredths => sumOf(some, ({ qty }) => toHundredths(qty));
  const annuls = total === toCents(invoice.total) && quantityOf(lines) === quantityOf(invoice.lines);
  return { ...amounts, lines, tip, total, late, annuls, debtLowered: Math.min(total, toCents(invoice.balance)) };
}

/** A customer keeps it as credit; anyone else gets it back in the way that they paid most of the invoice. */
export function defaultRefund({ customerId, payments }: Document): CountedMethod | 'keep' {
  if (customerId) return 'keep';
  const [largest] = [...payments].sort((a, b) => toCents(b.amount) - toCents(a.amount));
  return largest?.method === 'card' || largest?.method === 'transfer' ? largest.method : 'cash';
}

/** Its only payment, if it has one, is the refund. */
type CreditNote = Omit<Document, 'payments'> & {
  modifies: Modification;
  payments: (Payment & { method: CountedMethod })[];
};

/** A credit note as it stands before it is numbered and signed. Its buyer is the invoice's, as printed there. */
export function creditNoteOf(
  invoice: Document,
  input: CreditNoteInput,
  context: { business: Business; sellerName: string; issuedAt: Date },
  newId: () => string,
): CreditNote {
  const priced = priceCreditNote(invoice, input.lines, dayOf(context.issuedAt));
  const { late, annuls, debtLowered } = priced;
  const method = input.refund ?? defaultRefund(invoice);
  const rest = priced.total - debtLowered;
  if (method === 'keep' && rest > 0 && !invoice.customerId) throw new Refused({ code: 'credit_needs_customer' });
  const refunded = fromCents(method === 'keep' ? 0 : rest);
  const kept = fromCents(method === 'keep' ? rest : 0);
  const body = unpaidBody(
    { id: input.id, ecfType: 'E34', buyer: invoice.buyer },
    { ...priced, pricesIncludeTax: invoice.pricesIncludeTax && !late },
    { ...context, customer: undefined },
  );
  const note = unnumberedDocument(body, context.business, newId);
  return {
    ...note,
    type: 'credit_note',
    fiscalStatus: invoice.encf ? 'queued' : 'not_fiscal',
    customerId: invoice.customerId,
    sources: linksTo([invoice]),
    lines: note.lines.map((line, index) => ({
      ...line,
      source: { documentId: invoice.id, lineId: input.lines[index]?.lineId ?? '' },
    })),
    payments:
      method !== 'keep' && rest > 0
        ? [{ method, amount: refunded, tendered: refunded, change: '0.00', reference: null }]
        : [],
    balance: kept,
    reference: referenceTo(invoice, annuls ? 'annuls' : 'amounts', input.reason),
    modifies: {
      ...{ invoiceId: invoice.id, number: invoice.number ?? 0, late, restocked: input.restock },
      ...{ debtLowered: fromCents(debtLowered), refunded, kept },
    },
  };
}
