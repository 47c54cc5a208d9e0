/** Reads "450.5" as 45050 when `places` is 2. Null for anything that is not an exact plain decimal. */
export function parseDecimal(text: string, places: number): number | null {
  const match = /^(-?)(\d{1,15})(?:\.(\d{1,15}))?$/.exec(text);
  if (!match) return null;
  const [, sign, whole, fraction = ''] = match;
  if (/[^0]/.test(fraction.slice(places))) return null;
  const scaled = Number(`${whole}${fraction.slice(0, places).padEnd(places, '0')}`);
  if (!Number.isSafeInteger(scaled)) return null;
  return sign && scaled !== 0 ? -scaled : scaled;
}

export function formatDecimal(scaled: number, places: number): string {
  const digits = String(Math.abs(scaled)).padStart(places + 1, '0');
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** a × b ÷ divisor, rounded half up. The only place where money is rounded. */
export function multiplyDivide(a: number | bigint, b: number, divisor: number): number {
  const product = BigInt(a) * BigInt(b);
  if (product < 0n) throw new RangeError('Only positive amounts are rounded');
  return Number((product * 2n + BigInt(divisor)) / (BigInt(divisor) * 2n));
}

/** The share of `amount` for the next `part` of a `whole`, after `before`. The shares of a whole add up exactly. */
export const shareOf = (amount: number, whole: number, before: number, part: number): number =>
  multiplyDivide(amount, before + part, whole) - multiplyDivide(amount, before, whole);

/**
 * Turns a number as people type it ("RD$1,250.50", "12,5", ".5") into a plain decimal.
 * Other text is returned trimmed, for validation to refuse.
 */
export function normalizeTypedNumber(typed: string): string {
  const text = typed.replace(/^\s*(RD)?\$/i, '').trim();
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) return text.replace(/,|\.$/g, '');
  if (/^\d*(\.\d+|,\d{1,2})$/.test(text)) return text.replace(',', '.').replace(/^\./, '0.');
  return text.replace(/^(\d+)\.$/, '$1');
}
