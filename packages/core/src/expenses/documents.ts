import type { Business } from '../api/business';
import type { Document, DocumentLine } from '../api/documents';
import { dayOf } from '../calendar';
import { isLateCreditNote } from '../credit-note';
import { amountsByTax, fiscalDayOf, isValidAtDgii, referenceTo, unnumberedDocument } from '../documents';
import { toCents } from '../money';
import { Refused } from '../refusals';
import { unpaidBody } from '../sale';
import { sumAmounts } from '../totals';

const MAX_REASON = 90;

export interface ExpenseContext {
  business: Business;
  sellerName: string;
  issuedAt: Date;
  newId(): string;
}

type Stated = Pick<Document, 'ecfType' | 'buyer' | 'pricesIncludeTax' | 'dueOn'> & { lines: DocumentLine[] };

/**
 * A purchase's e-CF before it is numbered and signed. Its "buyer" is the supplier. It has an id of its own and no
 * customer, payments or balance, because the money is the purchase's.
 */
export function expenseDocumentOf(stated: Stated, { newId, ...context }: ExpenseContext): Document {
  const { ecfType, buyer, lines, pricesIncludeTax, dueOn } = stated;
  const body = unpaidBody(
    { id: newId(), ecfType, buyer },
    { ...sumAmounts(amountsByTax(lines)), lines, pricesIncludeTax, tip: 0 },
    { ...context, customer: undefined },
  );
  return { ...unnumberedDocument(body, context.business, newId), type: 'expense', dueOn };
}

/** The E34 that cancels a purchase's e-CF, withholdings included. It is an `expense` too, so no sale's return. */
export function annulmentOf(original: Document, reason: string, context: ExpenseContext): Document {
  const encf = original.encf ?? '';
  if (!isValidAtDgii(original)) throw new Refused({ code: 'expense_awaits_verdict', encf });
  if (toCents(original.taxTotal) > 0 && isLateCreditNote(fiscalDayOf(original), dayOf(context.issuedAt))) {
    throw new Refused({ code: 'expense_too_old', encf });
  }
  const lines = original.lines.map(({ id: _id, ...line }) => line);
  return {
    ...expenseDocumentOf({ ...original, ecfType: 'E34', lines, dueOn: null }, context),
    reference: referenceTo(original, 'annuls', Array.from(reason).slice(0, MAX_REASON).join('').trim()),
  };
}
