import { type Day, daysBetween } from '../calendar';
import { type Cents, fromCents, sumOf } from '../money';

/** By days past the due date. */
export const AGES = ['current', 'to30', 'to60', 'to90', 'over90'] as const;
export type Age = (typeof AGES)[number];

/** `balance` is the five ages less `credit`, and `overdue` the last four. */
export type Ageing = Record<Age | 'overdue' | 'credit' | 'balance', string>;

/** A charge without a due date is due on its own day. */
export const daysOverdue = ({ day, dueOn }: { day: Day; dueOn: Day | null }, today: Day): number =>
  Math.max(0, daysBetween(dueOn ?? day, today));

const ageOf = (daysLate: number): Age => AGES[Math.ceil(daysLate / 30)] ?? 'over90';

/** Negative cents are credit in the party's favour, which has no age. */
export function ageingOf(open: readonly { day: Day; dueOn: Day | null; cents: Cents }[], today: Day): Ageing {
  const byAge: Record<Age, Cents> = { current: 0, to30: 0, to60: 0, to90: 0, over90: 0 };
  let credit = 0;
  for (const item of open) {
    if (item.cents < 0) credit -= item.cents;
    else byAge[ageOf(daysOverdue(item, today))] += item.cents;
  }
  const owed = sumOf(AGES, (age) => byAge[age]);
  return {
    ...(Object.fromEntries(AGES.map((age) => [age, fromCents(byAge[age])])) as Record<Age, string>),
    overdue: fromCents(owed - byAge.current),
    credit: fromCents(credit),
    balance: fromCents(owed - credit),
  };
}
