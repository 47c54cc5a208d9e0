import { formatDateTime, formatMoney, queries, type Shift } from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { Pending, usePagedQuery, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { shiftsText } from '@/i18n/shifts';
import { DataList, EmptyState, Screen, Tabs } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { Verdict } from './verdict';

export function ShiftListScreen() {
  const t = useText(shiftsText);
  const terms = useText(termsText);
  const title = useText(shellText).places.shifts;
  const registers = useShopState((snapshot) => snapshot.registers);
  const [status, setStatus] = useState<Shift['status'] | ''>('');
  const { items, isLoading, error, retry, loadMore, loadingMore } = usePagedQuery(queries.listShifts, {
    status: status || undefined,
  });
  const filters = [
    { value: '', label: terms.all },
    { value: 'open', label: t.filters.open },
    { value: 'closed', label: t.filters.closed },
  ] as const;
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      actions={<ExportButton endpoint={queries.exportShifts} title={title} filters={{ status: status || undefined }} />}
      toolbar={<Tabs label={terms.status} options={filters} value={status} onChange={setStatus} />}
    >
      <DataList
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
            <EmptyState icon="cash-clock" title={t.none} message={t.noneHelp} />
          )
        }
      />
    </Screen>
  );
}
