import type { Business } from './api/business';
import type { DebitNoteInput } from './api/debit-notes';
import type { Document, DocumentLine } from './api/documents';
import { addDays, dayOf } from './calendar';
import { linksTo } from './conversion';
import { amountsByTax, referenceTo, unnumberedDocument } from './documents';
import { FIXED_TAXES } from './ecf';
import { fromCents, MAX_CENTS, toCents } from './money';
import { fieldRefusal, Refused } from './refusals';
import { DEFAULT_CREDIT_DAYS, unpaidBody } from './sale';
import { type Amounts, lineAmounts, sumAmounts } from './totals';

export function priceDebitNote(
  invoice: Document,
  charges: DebitNoteInput['lines'],
): Amounts & { lines: DocumentLine[] } {
  const lines = charges.map(({ description, amount, kind, ...charge }): DocumentLine => {
    const tax = FIXED_TAXES[invoice.ecfType] ?? charge.tax;
    const { taxAmount, total } = lineAmounts({ qty: 100, unitPrice: toCents(amount), discount: 0, tax }, false);
    const terms = { qty: '1', unitPrice: amount, discount: '0.00', tax };
    const amounts = { subtotal: amount, taxAmount: fromCents(taxAmount), total: fromCents(total) };
    return { productId: null, description, kind, unit: 'unit', ...terms, ...amounts };
  });
  const amounts = sumAmounts(amountsByTax(lines));
  if (amounts.total > MAX_CENTS) throw new Refused({ code: 'total_too_large' });
  return { ...amounts, lines };
}

/** A debit note as it stands before it is numbered and signed. A charge is owed whatever the customer's limit. */
export function debitNoteOf(
  invoice: Document,
  input: DebitNoteInput,
  context: { business: Business; sellerName: string; issuedAt: Date },
  newId: () => string,
): Document {
  const { method } = input;
  const today = dayOf(context.issuedAt);
  if (method === 'credit' && !invoice.customerId) throw new Refused({ code: 'credit_needs_customer' });
  if (input.dueOn && input.dueOn < today) throw new Refused(fieldRefusal('dueOn', 'date_in_past'));
  const body = unpaidBody(
    { id: input.id, ecfType: 'E33', buyer: invoice.buyer },
    { ...priceDebitNote(invoice, input.lines), pricesIncludeTax: false, tip: 0 },
    { ...context, customer: undefined },
  );
  return {
    ...unnumberedDocument(body, context.business, newId),
    type: 'debit_note',
    fiscalStatus: invoice.encf ? 'queued' : 'not_fiscal',
    customerId: invoice.customerId,
    sources: linksTo([invoice]),
    reference: referenceTo(invoice, 'amounts', input.reason),
    payments: [{ method, amount: body.total, tendered: body.total, change: '0.00', reference: null }],
    ...(method === 'credit' && { balance: body.total, dueOn: input.dueOn ?? addDays(today, DEFAULT_CREDIT_DAYS) }),
  };
}
