import { type FieldErrorCode, field, fieldErrorsOf, normalizeTypedNumber, toCents } from '@pos/core';

type Typed = { value: number; problem: null } | { value: null; problem: FieldErrorCode };

/** A number as the cashier typed it, in hundredths. */
export function readTyped(text: string, kind: 'amount' | 'positiveAmount' | 'positiveQuantity' | 'percent'): Typed {
  const { data, error } = field[kind].safeParse(normalizeTypedNumber(text));
  return error
    ? { value: null, problem: fieldErrorsOf(error)[0]?.code ?? 'invalid' }
    : { value: toCents(data), problem: null };
}
