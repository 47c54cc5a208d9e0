import { type FiscalOverview, queries, type Standing, waitAgainstDeadline } from '@pos/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCan, useQuery, useShop } from '@/data';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { type Action, Notice } from '@/ui';

const MINUTE_MS = 60_000;

/** How long the oldest document has waited. It moves on while nothing else changes. */
export function useOldestWait(since: string | null | undefined): ReturnType<typeof waitAgainstDeadline> | null {
  const shop = useShop();
  const [now, setNow] = useState(() => shop.now());
  useEffect(() => {
    if (!since) return;
    setNow(shop.now());
    const timer = setInterval(() => setNow(shop.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [shop, since]);
  return since ? waitAgainstDeadline(since, now) : null;
}

function Notices({ overview: { counts, oldestWaitingSince } }: { overview: FiscalOverview }) {
  const t = useText(fiscalText);
  const wait = useOldestWait(oldestWaitingSince);
  const see = (standing: Standing): Action => ({
    label: t.see,
    onPress: () => router.push(`/fiscal?standing=${standing}`),
  });
  const isLate = wait !== null && wait.state !== 'in_time';
  const lines = [
    ...(counts.undelivered > 0 ? [t.undeliveredCount(counts.undelivered)] : []),
    ...(isLate ? [t.waited(t.duration(wait.minutes))] : []),
  ];
  return (
    <>
      {counts.rejected > 0 && (
        <Notice tone="error" message={t.rejectedCount(counts.rejected)} action={see('rejected')} />
      )}
      {lines.length > 0 && (
        <Notice
          tone={wait?.state === 'past' ? 'error' : 'warning'}
          icon="clock-alert-outline"
          message={lines.join(' ')}
          action={see(counts.undelivered > 0 ? 'undelivered' : 'queued')}
        />
      )}
    </>
  );
}

/** For Home: what DGII rejected, what could not be delivered, and what is nearing its 72 hours. */
export function DgiiNotices() {
  const { data } = useQuery(queries.getFiscalOverview, useCan('fiscal.follow') ? {} : null);
  return data && <Notices overview={data} />;
}
