import { formatDecimal, parseDecimal } from './decimal';

export type Cents = number;
/** An e-CF takes quantities with two decimals. */
export type Hundredths = number;

/** RD$9,999,999,999.99: far above any shop's invoice, and far enough below 2^53 for sums to stay exact. */
export const MAX_CENTS: Cents = 999_999_999_999;
export const MAX_QUANTITY: Hundredths = 99_999_999;
export const COST_PLACES = 4;

function parseValidated(text: string, places: number): number {
  const scaled = parseDecimal(text, places);
  if (scaled === null) throw new RangeError(`Not a decimal of ${places} places: ${text}`);
  return scaled;
}

/** For text that a schema has already checked; throws otherwise. */
export const toCents = (amount: string): Cents => parseValidated(amount, 2);
export const toHundredths = (quantity: string): Hundredths => parseValidated(quantity, 2);
export const toCostUnits = (cost: string): number => parseValidated(cost, COST_PLACES);

export const fromCents = (cents: Cents): string => formatDecimal(cents, 2);
/** Without trailing zeros: "2", "0.5". */
export const fromHundredths = (quantity: Hundredths): string => formatDecimal(quantity, 2).replace(/\.?0+$/, '');
/** With two to four decimals. */
export const fromCostUnits = (cost: number): string => formatDecimal(cost, COST_PLACES).replace(/0{1,2}$/, '');

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** "1062.00" as "1,062.00". By hand, since phones' Intl follows the phone's own locale. */
export function groupThousands(decimal: string): string {
  return decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "RD$1,062.00", from cents or from an amount of the API. */
export function formatMoney(amount: Cents | string): string {
  const decimal = typeof amount === 'number' ? fromCents(amount) : amount;
  return groupThousands(decimal).replace(/^(-?)/, '$1RD$$');
}
