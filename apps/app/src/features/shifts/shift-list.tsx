import { formatDateTime, formatMoney, type InputOf, queries } from '@pos/core';
import { router } from 'expo-router';
import { Pending, usePagedQuery, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { shiftsText } from '@/i18n/shifts';
import { Button, DataList, EmptyState } from '@/ui';
import { Verdict } from './verdict';

/** With `scroll` off it stands inside a screen that scrolls, and a button brings the next page. */
export function ShiftList({
  filters,
  scroll = true,
}: {
  filters: InputOf<typeof queries.listShifts>;
  scroll?: boolean;
}) {
  const t = useText(shiftsText);
  const terms = useText(termsText);
  const title = useText(shellText).places.shifts;
  const registers = useShopState((snapshot) => snapshot.registers);
  const { items, isLoading, error, retry, loadMore, loadingMore, hasMore } = usePagedQuery(queries.listShifts, filters);
  return (
    <>
      <DataList
        scroll={scroll}
        label={title}
        items={items}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/shifts/${id}`)}
        onEndReached={loadMore}
        loadingMore={loadingMore}
        columns={[
          { title: t.opened, cell: ({ openedAt }) => formatDateTime(openedAt) },
          { title: t.cashier, cell: ({ cashierName }) => cashierName },
          { title: t.register, cell: ({ registerId }) => registers.get(registerId)?.name },
          { title: terms.status, cell: (shift) => <Verdict shift={shift} /> },
          { title: t.sales, numeric: true, cell: ({ totals }) => formatMoney(totals.sales) },
        ]}
        row={(shift) => ({
          title: shift.cashierName,
          subtitle: formatDateTime(shift.openedAt),
          value: formatMoney(shift.totals.sales),
          trailing: <Verdict shift={shift} />,
        })}
        empty={
          isLoading || error ? (
            <Pending error={error} onRetry={retry} />
          ) : (
            <EmptyState icon="cash-clock" title={filters.from ? t.noneInPeriod : t.none} message={t.noneHelp} />
          )
        }
      />
      {!scroll && hasMore && <Button variant="text" label={t.showMore} loading={loadingMore} onPress={loadMore} />}
    </>
  );
}
