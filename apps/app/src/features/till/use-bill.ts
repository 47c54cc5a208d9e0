import { fromHundredths } from '@pos/core';
import type { Shop } from '@pos/sync';
import { useShop, useShopState } from '@/data';
import { type Bill, type BillLine, billOf } from './bill';
import type { Cart } from './cart';
import { useCart } from './cart-store';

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
