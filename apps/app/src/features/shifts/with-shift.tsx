import { queries, type Shift } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Pending, useQuery, useShopState } from '@/data';
import { Screen } from '@/ui';

/** The route's shift: one's own from the cache, which has what is still unsent; anyone else's from the server. */
export function WithShift({ title, children }: { title: string; children(shift: Shift): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useShopState(({ shifts }) => shifts.get(id));
  const { data, error, mutate } = useQuery(queries.getShift, own ? null : { id });
  const shift = own ?? data;
  if (shift) return children(shift);
  return (
    <Screen title={title} back="/">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
