import { multiplyDivide } from './decimal';
import { type Cents, type Hundredths, sumOf } from './money';
import { type LineTerms, lineAmounts, lineGross, taxPercent } from './totals';

/** Shares of `amount` in proportion to `weights` that add up exactly; the odd cents go to the largest remainders. */
export function spread(amount: Cents, weights: readonly Cents[]): Cents[] {
  const whole = BigInt(sumOf(weights, (weight) => weight));
  if (amount === 0 || whole === 0n) return weights.map(() => 0);
  const exact = weights.map((weight) => BigInt(amount) * BigInt(weight));
  const shares = exact.map((share) => Number(share / whole));
  const favoured = exact
    .map((share, index) => ({ index, remainder: Number(share % whole) }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, amount - sumOf(shares, (share) => share));
  const gainsCent = new Set(favoured.map(({ index }) => index));
  return shares.map((share, index) => share + (gainsCent.has(index) ? 1 : 0));
}

type Priced = Pick<LineTerms, 'unitPrice' | 'tax'>;
export type Portion = Pick<LineTerms, 'qty' | 'discount'>;

/** The least quantity that is worth `net`, with the excess as its discount. */
function portionWorth(net: Cents, unitPrice: Cents): Portion {
  const qty = Math.max(1, Number((BigInt(net) * 100n + BigInt(unitPrice) - 1n) / BigInt(unitPrice)));
  return { qty, discount: lineGross({ qty, unitPrice }) - net };
}

/**
 * "RD$50 of cheese": the portion for which the customer pays `total`, ITBIS included. With ITBIS added on top some
 * totals cannot be reached to the cent, and it is then a cent less. Null for a product with no price.
 */
export function portionForTotal(total: Cents, line: Priced, pricesIncludeTax: boolean): Portion | null {
  if (line.unitPrice === 0 || total <= 0) return null;
  if (pricesIncludeTax) return portionWorth(total, line.unitPrice);
  const net = multiplyDivide(total, 100, 100 + taxPercent(line.tax));
  const candidates = [net + 1, net, net - 1]
    .filter((cents) => cents >= 0)
    .map((cents) => portionWorth(cents, line.unitPrice));
  return candidates.find((portion) => lineAmounts({ ...line, ...portion }, false).total <= total) ?? null;
}

/** A scale weighs in thousandths and an e-CF takes hundredths: the customer pays for what was weighed. */
export function portionForWeight(thousandths: number, unitPrice: Cents): Portion {
  const qty = Math.ceil(thousandths / 10);
  return { qty, discount: lineGross({ qty, unitPrice }) - multiplyDivide(thousandths, unitPrice, 1000) };
}

/**
 * The most that a cap, a percentage in hundredths, lets off a line. It spares the odd cent of a ticket discount and,
 * on goods sold by measure, the hundredth by which a portion is rounded up.
 */
export function discountAllowance(
  line: Pick<LineTerms, 'qty' | 'unitPrice'>,
  cap: Hundredths,
  byMeasure: boolean,
): Cents {
  return multiplyDivide(lineGross(line), cap, 10_000) + 1 + (byMeasure ? Math.ceil(line.unitPrice / 100) : 0);
}
