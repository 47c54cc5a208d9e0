import { type Purchase, queries, Refused } from '@pos/core';
import type { ReactNode } from 'react';
import { NotFound, Pending, useQuery } from '@/data';
import { useText } from '@/i18n';
import { purchasesText } from '@/i18n/purchases';
import { Screen } from '@/ui';

/** Shows its children once the purchase or note has been read, and again as it changes. */
export function WithPurchase({ id, children }: { id: string; children(purchase: Purchase): ReactNode }) {
  const t = useText(purchasesText);
  const { data, error, mutate } = useQuery(queries.getPurchase, { id });
  if (data) return children(data);
  if (error instanceof Refused && ['not_found', 'invalid_input'].includes(error.problem.code)) return <NotFound />;
  return (
    <Screen title={t.title} back="/purchases">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
