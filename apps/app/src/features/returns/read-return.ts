import {
  type CreditNoteInput,
  type Day,
  type Document,
  field,
  fieldErrorsOf,
  normalizeTypedNumber,
  type PricedCreditNote,
  priceCreditNote,
} from '@pos/core';
import { errorText, fieldErrorText } from '@/i18n';

/** As typed, by the id of the invoice's line. */
export type Quantities = Partial<Record<string, string>>;

export interface ReadReturn {
  /** Those that can be returned as typed, in the order of `priced.lines`. */
  lines: CreditNoteInput['lines'];
  errors: Map<string, string>;
  priced: PricedCreditNote;
}

export function readReturn(invoice: Document, quantities: Quantities, today: Day): ReadReturn {
  const errors = new Map<string, string>();
  const lines = invoice.lines.flatMap(({ id: lineId }) => {
    const { data: qty, error } = field.quantity.safeParse(normalizeTypedNumber(quantities[lineId] ?? '') || '0');
    if (error) errors.set(lineId, fieldErrorText(fieldErrorsOf(error)[0]?.code ?? ''));
    if (!qty || qty === '0') return [];
    try {
      // Priced alone, so that every line in excess is marked, and the others still add up.
      priceCreditNote({ ...invoice, lines: invoice.lines.filter(({ id }) => id === lineId) }, [{ lineId, qty }], today);
      return [{ lineId, qty }];
    } catch (refused) {
      errors.set(lineId, errorText(refused));
      return [];
    }
  });
  return { lines, errors, priced: priceCreditNote(invoice, lines, today) };
}
