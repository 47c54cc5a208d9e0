import type { FieldError, FieldErrorCode } from '../api/field-errors';
import type { Day } from '../calendar';
import type { PartyKind } from '../ledger';
import { type Cents, fromCents, sumOf, toCents } from '../money';
import type { AccountEntry, OpenItem } from './accounts';
import type { Allocation, PaymentPart } from './payments';

export const withheldOf = (part: Pick<Allocation, 'itbisWithheld' | 'isrWithheld'>): Cents =>
  toCents(part.itbisWithheld) + toCents(part.isrWithheld);

export const moneyOnly = (entryId: string, cents: Cents): Allocation => ({
  entryId,
  amount: fromCents(cents),
  itbisWithheld: '0.00',
  isrWithheld: '0.00',
  isrType: null,
});

type Owed = Pick<OpenItem, 'id' | 'open' | 'toWithhold'>;

/** What money can meet of a charge: all that is open, less what has to be withheld. */
export const moneyOwed = ({ open, toWithhold }: Owed): Cents =>
  toCents(open) - (toWithhold ? withheldOf(toWithhold) : 0);

/** A credit withholds nothing, so it leaves that part of a charge open for a payment. */
export const asMetByCredit = (charges: readonly OpenItem[]): OpenItem[] =>
  charges.flatMap((charge) =>
    moneyOwed(charge) > 0 ? [{ ...charge, open: fromCents(moneyOwed(charge)), toWithhold: undefined }] : [],
  );

/** Fills each charge in turn until the money runs out. */
export function oldestFirst(charges: readonly Owed[], cents: Cents): Allocation[] {
  let left = cents;
  return charges.flatMap((charge) => {
    if (left <= 0) return [];
    const part = Math.min(left, moneyOwed(charge));
    left -= part;
    return part > 0 || charge.toWithhold ? [{ ...moneyOnly(charge.id, part), ...charge.toWithhold }] : [];
  });
}

/** DGII refuses a payment dated before its document. An opening balance is dated when it was typed in, not when it arose. */
const isPayableOn = (charge: Pick<AccountEntry, 'kind' | 'day'>, day: Day): boolean =>
  charge.kind === 'opening' || charge.day <= day;

interface Terms {
  day: Day;
  partyKind: PartyKind;
}

type AllocationProblem = [field: keyof Allocation, code: FieldErrorCode];

export function allocationProblem(part: Allocation, charge: OpenItem, terms: Terms): AllocationProblem | null {
  const [itbis, isr] = [toCents(part.itbisWithheld), toCents(part.isrWithheld)];
  const settled = toCents(part.amount) + itbis + isr;
  const { taxes, toWithhold } = charge;
  if (settled === 0) return ['amount', 'not_positive'];
  for (const name of ['itbisWithheld', 'isrWithheld'] as const) {
    if (toWithhold && toCents(part[name]) !== toCents(toWithhold[name])) return [name, 'withholding_as_issued'];
  }
  if (taxes && itbis + toCents(taxes.itbisWithheld) > toCents(taxes.itbis)) return ['itbisWithheld', 'over_itbis'];
  if (taxes && isr + toCents(taxes.isrWithheld) > toCents(taxes.net)) return ['isrWithheld', 'over_net'];
  if (settled > toCents(charge.open)) return ['amount', 'over_open'];
  if (isr > 0 && !part.isrType && terms.partyKind === 'supplier') return ['isrType', 'required'];
  return isPayableOn(charge, terms.day) ? null : ['entryId', 'paid_before_issue'];
}

export interface PaymentPlan {
  parts: PaymentPart[];
  withheld: Cents;
  /** The money that no document takes. */
  advance: Cents;
  errors: FieldError[];
}

/** How a payment falls on a party's open charges, which are given oldest first. */
export function planPayment(
  payment: Terms & { amount: string; allocations?: readonly Allocation[] | undefined },
  charges: readonly OpenItem[],
): PaymentPlan {
  const cents = toCents(payment.amount);
  const payable = charges.filter((charge) => isPayableOn(charge, payment.day));
  const byId = new Map(charges.map((charge) => [charge.id, charge]));
  const errors: FieldError[] = [];
  const parts: PaymentPart[] = [];
  for (const [index, part] of (payment.allocations ?? oldestFirst(payable, cents)).entries()) {
    const charge = byId.get(part.entryId);
    const problem: AllocationProblem | null = charge
      ? allocationProblem(part, charge, payment)
      : ['entryId', 'nothing_open'];
    if (problem) errors.push({ field: `allocations.${index}.${problem[0]}`, code: problem[1] });
    if (!charge) continue;
    const { kind, label, day } = charge;
    const left = fromCents(toCents(charge.open) - toCents(part.amount) - withheldOf(part));
    parts.push({ ...part, isrType: toCents(part.isrWithheld) > 0 ? part.isrType : null, kind, label, day, left });
  }
  const withheld = sumOf(parts, withheldOf);
  const advance = cents - sumOf(parts, (part) => toCents(part.amount));
  if (advance < 0) errors.push({ field: 'amount', code: 'under_allocations' });
  else if (cents + withheld === 0) errors.push({ field: 'amount', code: 'not_positive' });
  return { parts, withheld, advance, errors };
}
