import { fromCents, fromHundredths, type TillEventKind } from '@pos/core';
import type { Shop } from '@pos/sync';
import { completed, useShop, useShopState } from '@/data';
import { errorText } from '@/i18n';
import { newId } from '@/platform/ids';
import { toast } from '@/ui';
import { type Bill, type BillLine, billOf } from './bill';
import { type Cart, withoutLine } from './cart';
import { useCart, useCartStore } from './cart-store';

export const priceCart = (shop: Shop, cart: Cart): Bill =>
  billOf(cart, shop.saleContext({ id: cart.saleId ?? undefined, customerId: cart.customerId }));

/** The cart at today's prices. */
export function useBill(): Bill {
  useShopState((snapshot) => snapshot);
  return priceCart(
    useShop(),
    useCart((cart) => cart),
  );
}

export const describeLines = (lines: BillLine[]): string =>
  lines.map(({ qty, product }) => `${fromHundredths(qty)} × ${product.name}`).join(', ');

const MAX_DESCRIPTION = 200;

/** What leaves a cart unsold goes on the shift's record, which the cashier does not wait for. */
export function useRemovals(): { removeLine(line: BillLine): void; abandon(cart: Cart): void } {
  const shop = useShop();
  const store = useCartStore();
  function record(kind: TillEventKind, cents: number, lines: BillLine[]): void {
    const shiftId = shop.getSnapshot().openShift?.id;
    if (!shiftId || lines.length === 0) return;
    const event = {
      id: newId(),
      shiftId,
      kind,
      amount: fromCents(cents),
      description: describeLines(lines).slice(0, MAX_DESCRIPTION),
    };
    shop
      .recordShiftEvent(event)
      .then(completed)
      .catch((error: unknown) => toast(errorText(error), { tone: 'error' }));
  }
  return {
    removeLine(line) {
      const cart = store.getState();
      const rest = withoutLine(cart, line.line.key);
      record('removedLine', Math.max(0, priceCart(shop, cart).total - priceCart(shop, rest).total), [line]);
      // With nothing left, the next customer must not inherit this one's id or discount.
      store.change(() => (rest.lines.length > 0 ? rest : { ...rest, saleId: null, discount: null }));
    },
    abandon(cart) {
      const { total, lines } = priceCart(shop, cart);
      record('abandonedTicket', total, lines);
    },
  };
}
