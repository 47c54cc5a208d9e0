import type { Shop } from '@pos/sync';
import { useState } from 'react';
import { useShop } from '@/data';

type Claim = Parameters<Shop['claim']>[1];
type Once = (claim: Claim, work: (isFirst: boolean) => Promise<void>) => Promise<void>;

/** Where a document has just been issued. Undefined when it is opened later. */
export type Freshness = 'till' | 'office' | undefined;

/** The device keeps no record of what the office issues, so those claims last as long as their screen. */
function claimsInMemory(): Pick<Shop, 'claim' | 'release'> {
  const taken = new Set<Claim>();
  return {
    claim: async (_id, claim) => !taken.has(claim) && Boolean(taken.add(claim)),
    release: async (_id, claim) => void taken.delete(claim),
  };
}

/**
 * Tells `work` whether it is the first to print the sale's original, or to open the drawer for it. The claim is stored
 * beforehand, so that a reload cannot repeat it, and is given back if the work fails.
 */
export function useOnce(saleId: string, fresh: Freshness): Once {
  const [shop, [inMemory]] = [useShop(), useState(claimsInMemory)];
  const claims = fresh === 'office' ? inMemory : shop;
  return async (claim, work) => {
    // A full disk must not keep the customer from getting a copy.
    const isFirst = fresh !== undefined && (await claims.claim(saleId, claim).catch(() => false));
    try {
      await work(isFirst);
    } catch (error) {
      if (isFirst) await claims.release(saleId, claim);
      throw error;
    }
  };
}
