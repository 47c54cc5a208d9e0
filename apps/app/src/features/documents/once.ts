import type { Shop } from '@pos/sync';
import { useShop } from '@/data';

type Claim = Parameters<Shop['claim']>[1];
type Once = (claim: Claim, work: (isFirst: boolean) => Promise<void>) => Promise<void>;

/**
 * Tells `work` whether it is the first to print the sale's original, or to open the drawer for it. The claim is stored
 * beforehand, so that a reload cannot repeat it, and is given back if the work fails.
 */
export function useOnce(saleId: string, isFresh: boolean): Once {
  const shop = useShop();
  return async (claim, work) => {
    // A full disk must not keep the customer from getting a copy.
    const isFirst = isFresh && (await shop.claim(saleId, claim).catch(() => false));
    try {
      await work(isFirst);
    } catch (error) {
      if (isFirst) await shop.release(saleId, claim);
      throw error;
    }
  };
}
