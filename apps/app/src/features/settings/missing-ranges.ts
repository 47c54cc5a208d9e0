import { dayOf, type EcfType, pickSequence, TILL_ECF_TYPES } from '@pos/core';
import { useShop, useShopState } from '@/data';

/** The till's types that have no range to take a number from today. */
export function useMissingRanges(): EcfType[] {
  const [sequences, today] = [useShopState((snapshot) => snapshot.sequences).values(), dayOf(useShop().now())];
  return TILL_ECF_TYPES.filter((type) => 'blocked' in pickSequence(sequences, type, today));
}
