import type { Period } from '../api/period';
import { addDays, type Day, daysBetween, monthOf, monthRange } from '../calendar';
import { type Cents, toCents } from '../money';

export const COMPARISONS = ['previous', 'lastYear'] as const;
export type Comparison = (typeof COMPARISONS)[number];

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
const endOfMonth = (day: Day): Day => monthRange(monthOf(day)).to;

/** The same date, or that month's last if it has no such date. */
function monthsBefore(day: Day, months: number): Day {
  const number = monthNumber(day) - months;
  const month = `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
  const { from, to } = monthRange(month);
  return addDays(from, Math.min(Number(day.slice(8)) - 1, daysBetween(from, to)));
}

/**
 * What a period is set beside. One that starts a month is compared with the same dates of the months before, so that a
 * month so far meets the same paydays; any other, with as many days just before it.
 */
export function earlierPeriod({ from, to }: Period, against: Comparison): Period {
  if (against === 'previous' && (from === to || !from.endsWith('-01'))) {
    return { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
  }
  const months = against === 'lastYear' ? 12 : monthNumber(to) - monthNumber(from) + 1;
  const end = monthsBefore(to, months);
  const isWholeMonths = from.endsWith('-01') && to === endOfMonth(to);
  return { from: monthsBefore(from, months), to: isWholeMonths ? endOfMonth(end) : end };
}

export const daysOf = ({ from, to }: Period): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** With one decimal. Null when the whole is not positive, since the figure would then mislead. */
export const percentOf = (part: Cents, whole: Cents): number | null =>
  whole > 0 ? Math.round((1000 * part) / whole) / 10 : null;

export const percentChange = (now: string, before: string): number | null =>
  percentOf(toCents(now) - toCents(before), toCents(before));
