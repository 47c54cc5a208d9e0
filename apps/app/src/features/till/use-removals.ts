import { type Cents, fromCents, isSoldByMeasure, Refused, type TillEventKind } from '@pos/core';
import { useShop } from '@/data';
import { errorText } from '@/i18n';
import { newId } from '@/platform/ids';
import { toast } from '@/ui';
import type { BillLine } from './bill';
import { type Cart, type CartLine, changeLine, withoutLine } from './cart';
import { useCartStore } from './cart-store';
import { isSold, isUndecided } from './charged-cart';
import { describeLines, priceCart } from './use-bill';

const MAX_DESCRIPTION = 200;

interface Removals {
  setMeasure(billed: BillLine, measure: CartLine['measure']): void;
  removeLine(billed: BillLine): void;
  abandon(cart: Cart): void;
  /** The cart and every parked ticket. Each leaves the device only once it is on record. */
  abandonAll(): Promise<void>;
}

/** Goods sold by measure enter the cart as one unit, which the cashier then replaces with what was weighed. */
const isUnweighed = ({ product, line: { measure } }: BillLine): boolean =>
  isSoldByMeasure(product.unit) && measure.by === 'quantity' && measure.value === 100;

/** What leaves a cart unsold goes on the shift's record, which the cashier waits for only at closing. */
export function useRemovals(): Removals {
  const shop = useShop();
  const store = useCartStore();
  async function record(kind: TillEventKind, cents: Cents, lines: BillLine[], id = newId()): Promise<void> {
    const shiftId = shop.getSnapshot().openShift?.id;
    if (!shiftId || lines.length === 0) return;
    const description = describeLines(lines).slice(0, MAX_DESCRIPTION);
    const result = await shop.recordShiftEvent({ id, shiftId, kind, amount: fromCents(cents), description });
    // A reused id means that an earlier attempt recorded it, at another price.
    if (result.outcome === 'refused' && result.problem.code !== 'id_reused') throw new Refused(result.problem);
  }
  const report = (error: unknown): void => toast(errorText(error), { tone: 'error' });
  function recordRemoval(removed: BillLine, rest: Cart): void {
    const cents = priceCart(shop, store.getState()).total - priceCart(shop, rest).total;
    record('removedLine', Math.max(0, cents), [removed]).catch(report);
  }
  function recordAbandoned(cart: Cart, id?: string): Promise<void> {
    const { total, lines } = priceCart(shop, cart);
    return record('abandonedTicket', total, lines, id);
  }
  return {
    setMeasure(billed, measure) {
      const { key } = billed.line;
      const next = changeLine(store.getState(), key, { measure });
      const fewer = billed.qty - (priceCart(shop, next).lines.find(({ line }) => line.key === key)?.qty ?? 0);
      if (fewer > 0 && !isUnweighed(billed)) recordRemoval({ ...billed, qty: fewer }, next);
      store.setState(next);
    },
    removeLine(billed) {
      const rest = withoutLine(store.getState(), billed.line.key);
      recordRemoval(billed, rest);
      // With nothing left, the next customer must not inherit this one's id or discount.
      store.setState(rest.lines.length > 0 ? rest : { ...rest, saleId: null, discount: null });
    },
    abandon: (cart) => void recordAbandoned(cart).catch(report),
    async abandonAll() {
      if (store.getState().lines.length > 0) store.park(shop.now());
      for (const { id, cart } of store.parked()) {
        const wasCharged = isUndecided(shop.getSnapshot(), cart.saleId) || (await isSold(shop, cart.saleId));
        if (!wasCharged) await recordAbandoned(cart, id);
        store.unpark(id);
      }
    },
  };
}
