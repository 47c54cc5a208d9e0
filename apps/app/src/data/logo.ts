import { type Logo, logo as logoSchema, queries } from '@pos/core';
import { useMemo } from 'react';
import useSWRImmutable from 'swr/immutable';
import { preferences } from '@/platform/preferences';
import { useCall } from './queries';
import { useShopState, useWorkplace } from './shop';
import { readStored, tryToStore } from './stored';

/** The business's logo, fetched once and kept on the device. Null with none, or until it has arrived. */
export function useLogo(): Logo | null {
  const key = `logo/${useWorkplace().membership.id}`;
  const logoId = useShopState(({ business }) => business?.logoId);
  const kept = useMemo(() => {
    const stored = logoId ? readStored(preferences, key, logoSchema) : undefined;
    return stored && stored.id === logoId ? stored : null;
  }, [key, logoId]);
  const call = useCall();
  const { data } = useSWRImmutable(logoId && !kept ? [key, logoId] : null, async () => {
    const { logo } = await call(queries.getLogo, {});
    tryToStore(preferences, key, logo);
    return logo;
  });
  return kept ?? data ?? null;
}
