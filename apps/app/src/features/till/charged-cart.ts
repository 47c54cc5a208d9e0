import type { Shop, ShopSnapshot } from '@pos/sync';
import { useEffect } from 'react';
import { useShop, useShopState } from '@/data';
import { useCart, useCartStore } from './cart-store';

export const isUndecided = ({ deciding, interrupted }: ShopSnapshot, saleId: string | null): boolean =>
  saleId !== null && (deciding.includes(saleId) || interrupted.some(({ id }) => id === saleId));

export async function isSold(shop: Shop, saleId: string | null): Promise<boolean> {
  const document = saleId && (await shop.localDocument(saleId).catch(() => undefined));
  return Boolean(document) && !isUndecided(shop.getSnapshot(), saleId);
}

/** The customer may have paid for this cart, so it must not change until that is known. */
export function useIsCartHeld(): boolean {
  const saleId = useCart((cart) => cart.saleId);
  return useShopState((snapshot) => isUndecided(snapshot, saleId));
}

/** A cart that was sold just before the app stopped, or in a duplicated tab, must not serve the next customer. */
export function useClearSoldCart(): void {
  const [shop, store] = [useShop(), useCartStore()];
  useEffect(() => {
    async function clearIfSold(): Promise<void> {
      const { saleId } = store.getState();
      if ((await isSold(shop, saleId)) && store.getState().saleId === saleId) store.clear();
    }
    void clearIfSold();
    const stops = [shop.subscribe(clearIfSold), store.subscribe(clearIfSold)];
    return () => {
      for (const stop of stops) stop();
    };
  }, [shop, store]);
}
