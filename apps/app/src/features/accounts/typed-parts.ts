import {
  type Allocation,
  type Cents,
  field,
  fromCents,
  moneyOnly,
  moneyOwed,
  normalizeTypedNumber,
  type OpenItem,
  sumOf,
  toCents,
  withheldOf,
} from '@pos/core';

export type Mode = 'oldest' | 'chosen' | 'advance';

/** A blank is zero. What is not an amount stays as typed, for the schema to name. */
export const amountInput = (typed: string): string => normalizeTypedNumber(typed) || '0';

/** For figures that follow the typing: what is not yet an amount counts as nothing. */
export const typedCents = (typed: string): Cents => toCents(field.amount.safeParse(amountInput(typed)).data ?? '0');

export const moneyOf = (parts: readonly Allocation[]): Cents => sumOf(parts, ({ amount }) => typedCents(amount));

export const readable = (part: Allocation): Allocation => ({ ...part, amount: fromCents(typedCents(part.amount)) });

/** A newly ticked document takes what is left of the money, or all that it has open if none is. */
export function partFor(charge: OpenItem, moneyLeft: Cents): Allocation {
  const owed = moneyOwed(charge);
  return { ...moneyOnly(charge.id, moneyLeft > 0 ? Math.min(moneyLeft, owed) : owed), ...charge.toWithhold };
}

/** A part that paid the document off still does; any other shrinks only as far as it must. */
export function withWithholding(
  part: Allocation,
  charge: OpenItem,
  withholding: Pick<Allocation, 'itbisWithheld' | 'isrWithheld' | 'isrType'>,
): Allocation {
  const [open, money] = [toCents(charge.open), typedCents(part.amount)];
  const room = Math.max(0, open - withheldOf(withholding));
  const paidOff = money + withheldOf(part) === open;
  return { ...part, ...withholding, amount: fromCents(paidOff ? room : Math.min(money, room)) };
}

/** A stored amount as a field starts with it. */
export const blankIfZero = (amount = '0'): string => (toCents(amount) === 0 ? '' : amount);
