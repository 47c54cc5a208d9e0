import { multiplyDivide } from '../decimal';
import { type Cents, type Hundredths, toCostUnits } from '../money';

interface CountFacts {
  counted: Hundredths;
  /** On record now. */
  level: Hundredths;
  /** The sum of the moves dated after the product was counted. */
  movedSince: Hundredths;
  /** A count of a later moment has already been applied. */
  superseded: boolean;
}

export interface CountOutcome {
  expected: Hundredths;
  difference: Hundredths;
  resulting: Hundredths;
}

/** A count is compared with the level at its own moment, so that applying it later undoes no sale made meanwhile. */
export function reconcileCount({ counted, level, movedSince, superseded }: CountFacts): CountOutcome {
  const expected = level - movedSince;
  const difference = superseded ? 0 : counted - expected;
  return { expected, difference, resulting: level + difference };
}

/** An unknown cost counts as nothing. */
export const costOfStock = (qty: Hundredths, cost: string | null): Cents =>
  cost === null ? 0 : multiplyDivide(qty, toCostUnits(cost), 10_000);
