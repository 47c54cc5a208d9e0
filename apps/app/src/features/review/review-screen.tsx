import { formatDateTime, formatMoney, queries, type ReviewFlag } from '@pos/core';
import { useState } from 'react';
import { Pending, usePagedQuery } from '@/data';
import { termsText, useText } from '@/i18n';
import { reviewText } from '@/i18n/review';
import { DataList, EmptyState, Screen, StatusChip, Tabs } from '@/ui';
import { FlagSheet } from './flag-sheet';
import { operationOf, reasonOf } from './wording';

const STATUSES = ['open', 'resolved'] as const;

export function ReviewScreen() {
  const t = useText(reviewText);
  const terms = useText(termsText);
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const [opened, setOpened] = useState<ReviewFlag>();
  const { items, isLoading, error, retry, loadMore, loadingMore } = usePagedQuery(queries.listReviewFlags, { status });
  // A sale may land while its flag is open.
  const shown = items.find(({ id }) => id === opened?.id) ?? opened;
  const reasons = ({ problems }: ReviewFlag): string => [...new Set(problems.map(reasonOf))].join('. ');
  const total = ({ document, parked, landed }: ReviewFlag): string | undefined =>
    document && (landed || !parked) ? formatMoney(document.total) : undefined;
  const chip = ({ parked, landed, needsBuyer }: ReviewFlag) =>
    status === 'open' && (
      <StatusChip
        tone={(parked && !landed) || needsBuyer ? 'error' : 'warning'}
        label={parked && !landed ? t.parked : needsBuyer ? t.needsBuyer : t.applied}
      />
    );
  const filters = STATUSES.map((value) => ({ value, label: t.filters[value] }));
  return (
    <Screen
      title={t.title}
      back="/"
      scroll={false}
      toolbar={<Tabs label={terms.status} options={filters} value={status} onChange={setStatus} />}
    >
      <DataList
        label={t.title}
        items={items}
        keyOf={({ id }) => id}
        onPress={setOpened}
        onEndReached={loadMore}
        loadingMore={loadingMore}
        columns={[
          { title: t.operation, cell: operationOf },
          { title: t.reason, flex: 3, cell: reasons },
          { title: t.person, cell: ({ authorName }) => authorName },
          { title: terms.date, width: 170, cell: ({ completedAt }) => formatDateTime(completedAt) },
          { title: terms.status, cell: chip },
          { title: terms.total, numeric: true, cell: total },
        ]}
        row={(flag) => ({
          title: `${operationOf(flag)} · ${flag.authorName}`,
          subtitle: reasons(flag),
          value: total(flag),
          trailing: chip(flag),
        })}
        empty={
          isLoading || error ? (
            <Pending error={error} onRetry={retry} />
          ) : (
            <EmptyState icon="flag-outline" tone="success" title={t.none[status]} message={t.noneHelp} />
          )
        }
      />
      {shown && <FlagSheet flag={shown} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
