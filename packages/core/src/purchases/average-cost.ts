import { multiplyDivide } from '../decimal';
import { spread } from '../discounts';
import { type Cents, type Hundredths, MAX_CENTS } from '../money';
import type { Costed, CostedLine } from './figures';

/** How much of one product a purchase brought in, and what that cost. */
export interface Intake {
  qty: Hundredths;
  value: Cents;
}

/** An intake with the state it met. Costs are in ten-thousandths of a peso; null is unknown. */
export interface CostLayer extends Intake {
  stockBefore: Hundredths;
  costBefore: number | null;
}

/** With no stock, negative stock or an unknown cost there is nothing to weigh against, and the intake's cost stands. */
export function costAfter({ stockBefore, costBefore, qty, value }: CostLayer): number | null {
  if (qty <= 0) return costBefore;
  const held = costBefore === null ? 0 : Math.max(0, stockBefore);
  const worth = BigInt(held) * BigInt(costBefore ?? 0) + BigInt(value) * 10_000n;
  return Math.min(MAX_CENTS, multiplyDivide(worth, 1, held + qty));
}

/**
 * Works a product's cost out again as if `layers[0]` had been `intake` from the start, through the purchases that
 * came after it. A cost that someone typed along the way stands.
 */
export function replayCosts<Layer extends CostLayer>(
  layers: readonly Layer[],
  intake: Intake,
  current: number | null,
  tracksStock: boolean,
): { layers: Layer[]; cost: number | null } {
  const shift = tracksStock ? intake.qty - (layers[0]?.qty ?? 0) : 0;
  let last: { was: number | null; is: number | null } | undefined;
  const follow = (cost: number | null): number | null => (last && cost === last.was ? last.is : cost);
  const replayed = layers.map((layer, index) => {
    const next =
      index === 0
        ? { ...layer, ...intake }
        : { ...layer, stockBefore: layer.stockBefore + shift, costBefore: follow(layer.costBefore) };
    last = { was: costAfter(layer), is: costAfter(next) };
    return next;
  });
  return { layers: replayed, cost: follow(current) };
}

/** Each line's part of everything billed but the ITBIS that is claimed and the tip. */
function lineValues(lines: readonly CostedLine[], { figures }: Costed): Cents[] {
  const subtotals = (kind?: CostedLine['kind']): Cents[] =>
    lines.map((line) => (!kind || line.kind === kind ? line.subtotal : 0));
  const shares = [
    spread(figures.goods, subtotals('goods')),
    spread(figures.services, subtotals('service')),
    spread(figures.excise + figures.otherTaxes, subtotals()),
    spread(
      figures.taxToCost,
      lines.map(({ taxAmount }) => taxAmount),
    ),
  ];
  return lines.map((_, index) => shares.reduce((sum, share) => sum + (share[index] ?? 0), 0));
}

/**
 * By product, net of the purchase's credit notes. What went back was never bought; a note that leaves the stock
 * here makes it cheaper, and one by amount is shared among the purchase's lines.
 */
export function intakesOf(purchase: Costed, notes: readonly Costed[]): Map<string, Intake> {
  const intakes = new Map<string, Intake>();
  function add(lines: readonly CostedLine[], values: Cents[], qtyOf: (line: CostedLine) => Hundredths, sign: 1 | -1) {
    lines.forEach((line, index) => {
      if (!line.productId) return;
      const { qty, value } = intakes.get(line.productId) ?? { qty: 0, value: 0 };
      const left = Math.max(0, value + sign * (values[index] ?? 0));
      intakes.set(line.productId, { qty: qty + sign * qtyOf(line), value: left });
    });
  }
  add(purchase.lines, lineValues(purchase.lines, purchase), ({ qty }) => qty, 1);
  const inStock = new Set(purchase.lines.filter(({ stocked }) => stocked).map(({ id }) => id));
  for (const note of notes) {
    const isByLines = note.lines.length > 0;
    const lines = isByLines ? note.lines : purchase.lines;
    add(
      lines,
      lineValues(lines, note),
      (line) => (isByLines && (line.stocked || !inStock.has(line.id)) ? line.qty : 0),
      -1,
    );
  }
  return intakes;
}
