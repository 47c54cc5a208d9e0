import { multiplyDivide } from '../decimal';
import { spread } from '../discounts';
import type { ItemKind } from '../ecf';
import {
  type Cents,
  fromCents,
  fromCostUnits,
  fromHundredths,
  type Hundredths,
  sumOf,
  toCents,
  toCostUnits,
} from '../money';
import type { PurchaseFigures } from '../purchases/figures';
import { foldText } from '../text';
import { SHOP_TAXES } from '../totals';
import type { ReceivedEcf, ReceivedLine } from './received-ecf';

const COST_UNITS_BY_HUNDREDTHS = 10_000;

/** What the total leaves once the taxes are out, so that a purchase owes exactly what was billed. */
function baseOf({ total, tax, excise, otherTaxes, tip }: ReceivedEcf): Cents {
  return Math.max(0, toCents(total) - sumOf([tax, excise, otherTaxes, tip], toCents));
}

/**
 * What each line cost before taxes. Each rate's base is shared among its lines, which takes out any ITBIS that they
 * include, and spreads the discounts and surcharges of the whole invoice.
 */
export function lineSubtotals(ecf: ReceivedEcf): Cents[] {
  const amounts = ecf.lines.map(({ amount }) => toCents(amount));
  const byRate = SHOP_TAXES.map((tax) =>
    spread(
      toCents(ecf.bases[tax]),
      ecf.lines.map((line, index) => (line.tax === tax ? (amounts[index] ?? 0) : 0)),
    ),
  );
  const shares = ecf.lines.map((_, index) => sumOf(byRate, (ofRate) => ofRate[index] ?? 0));
  return spread(baseOf(ecf), shares.some(Boolean) ? shares : amounts);
}

/** Its columns of the 606. */
export function receivedFigures(ecf: ReceivedEcf): PurchaseFigures {
  const subtotals = lineSubtotals(ecf);
  const ofKind = (kind: ItemKind): Cents =>
    sumOf(
      subtotals.filter((_, index) => ecf.lines[index]?.kind === kind),
      Number,
    );
  const services = ofKind('service');
  return {
    goods: baseOf(ecf) - services,
    services,
    tax: toCents(ecf.tax),
    excise: toCents(ecf.excise),
    otherTaxes: toCents(ecf.otherTaxes),
    tip: toCents(ecf.tip),
    taxToCost: 0,
    taxProrated: 0,
    total: toCents(ecf.total),
  };
}

/** A cost and a discount that give exactly `subtotal`. The cost is the listed one where that can be. */
export function costTerms(
  qty: Hundredths,
  subtotal: Cents,
  listedCost: string | null,
): Record<'qty' | 'unitCost' | 'discount', string> {
  const grossAt = (cost: number): Cents => multiplyDivide(qty, cost, COST_UNITS_BY_HUNDREDTHS);
  const nearest = multiplyDivide(subtotal, COST_UNITS_BY_HUNDREDTHS, qty);
  const costs = [...(listedCost ? [toCostUnits(listedCost)] : []), nearest];
  const cost = costs.find((candidate) => grossAt(candidate) >= subtotal) ?? nearest + 1;
  return { qty: fromHundredths(qty), unitCost: fromCostUnits(cost), discount: fromCents(grossAt(cost) - subtotal) };
}

/** What a supplier's item is remembered by. */
export const itemKeyOf = ({ code, description }: ReceivedLine): string =>
  code ? `code ${code.toUpperCase()}` : `name ${foldText(description)}`;
