import { type BusinessEndpoint, type InputOf, type OutputOf, queries } from '@pos/core';
import { api, useWorkplace } from '@/data';

const LONG_WAIT_MS = 15 * 60_000;

export const LISTS = {
  products: { importing: queries.importProducts, exporting: queries.exportProducts },
  customers: { importing: queries.importCustomers, exporting: queries.exportCustomers },
  suppliers: { importing: queries.importSuppliers, exporting: queries.exportSuppliers },
} as const;

/** A call whose answer may take minutes. */
export function useLongCall(): <E extends BusinessEndpoint>(endpoint: E, input: InputOf<E>) => Promise<OutputOf<E>> {
  const { membership, session } = useWorkplace();
  return (endpoint, input) =>
    api.call(endpoint, input, { businessId: membership.id, userId: session.user.id, timeoutMs: LONG_WAIT_MS });
}
