import { dayOf, type EcfType, pickSequence } from '@pos/core';
import { useShop, useShopState } from '@/data';

/** What any shop issues: its sales, and the credit note for a return. */
const BASIC_TYPES: EcfType[] = ['E32', 'E31', 'E34'];

/** The basic types that have no range to take a number from today. */
export function useMissingRanges(): EcfType[] {
  const [sequences, today] = [useShopState((snapshot) => snapshot.sequences).values(), dayOf(useShop().now())];
  return BASIC_TYPES.filter((type) => 'blocked' in pickSequence(sequences, type, today));
}
