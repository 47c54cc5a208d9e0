import {
  dayOf,
  formatDay,
  formatMoney,
  monthBefore,
  monthOf,
  monthRange,
  type PurchaseSummary,
  queries,
  toCents,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pending, usePagedQuery, useQuery, useSearch } from '@/data';
import { termsText, useText } from '@/i18n';
import { calendarText } from '@/i18n/calendar';
import { purchasesText } from '@/i18n/purchases';
import { Button, DataList, EmptyState, Row, Screen, SearchField, SelectInput, Tabs, useIsWide } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { InboxLink, InboxWaiting } from './inbox-link';
import { useIsPageWide } from './use-is-page-wide';
import { kindName, PurchaseChip, signedTotal } from './wording';

const FILTERS = {
  all: {},
  unpaid: { status: 'unpaid' },
  overdue: { status: 'overdue' },
  purchase: { kind: 'purchase' },
  expense: { kind: 'expense' },
  credit_note: { kind: 'credit_note' },
  void: { status: 'void' },
} as const;
type Filter = keyof typeof FILTERS;

const MONTHS_OFFERED = 24;

function recentMonths(): string[] {
  const months = [monthOf(dayOf(Date.now()))];
  while (months.length < MONTHS_OFFERED) months.push(monthBefore(months.at(-1) ?? ''));
  return months;
}

const owedOn = ({ kind, balance }: PurchaseSummary): string =>
  kind !== 'credit_note' && toCents(balance) > 0 ? formatMoney(balance) : '';

export function PurchaseListScreen() {
  const [t, terms, calendar] = [useText(purchasesText), useText(termsText), useText(calendarText)];
  const [isWide, isPageWide] = [useIsWide(), useIsPageWide()];
  const { supplier: supplierId } = useLocalSearchParams<{ supplier?: string }>();
  const supplier = useQuery(queries.getSupplier, supplierId ? { id: supplierId } : null).data;
  const { typed, setTyped, search } = useSearch();
  const [filter, setFilter] = useState<Filter>('all');
  const [month, setMonth] = useState('');
  const filters = {
    search,
    supplierId,
    ...FILTERS[filter],
    ...(month && monthRange(month)),
  };
  const list = usePagedQuery(queries.listPurchases, filters);
  const isFiltered = Boolean(search || month || filter !== 'all');
  const months = recentMonths().map((value) => ({
    value,
    label: calendar.month(Number(value.slice(5)), value.slice(0, 4)),
  }));
  const record = (by: 'lines' | 'amount') => (): void =>
    router.push(`/purchases/new?by=${by}${supplierId ? `&supplier=${supplierId}` : ''}`);
  const addPurchase = { label: t.addPurchase, onPress: record('lines') };
  const addExpense = { label: t.addExpense, onPress: record('amount') };
  const nothing = isFiltered ? (
    <EmptyState icon="magnify" title={t.noneHere} message={t.noneHereHelp} />
  ) : (
    <EmptyState icon="truck-delivery-outline" title={t.none} message={t.noneHelp} />
  );
  return (
    <Screen
      title={t.title}
      subtitle={supplier?.name}
      back="/"
      scroll={false}
      actions={
        <>
          <InboxLink />
          {isWide && <Button variant="secondary" icon="plus" {...addExpense} />}
        </>
      }
      primaryAction={isWide ? { ...addPurchase, icon: 'plus' } : undefined}
      footer={
        !isWide && (
          <Row>
            <Button variant="secondary" {...addExpense} style={styles.grow} />
            <Button {...addPurchase} style={styles.grow} />
          </Row>
        )
      }
      toolbar={
        <>
          <InboxWaiting />
          <ExportButton
            endpoint={queries.exportPurchases}
            title={t.title}
            filters={filters}
            filter={
              <SelectInput
                hideLabel
                label={t.month}
                options={[{ value: '', label: t.allMonths }, ...months]}
                value={month}
                onChange={setMonth}
              />
            }
          >
            <SearchField label={t.search} maxLength={100} value={typed} onChange={setTyped} />
          </ExportButton>
          <Tabs<Filter>
            label={terms.status}
            options={(Object.keys(FILTERS) as Filter[]).map((value) => ({ value, label: t.filters[value] }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <DataList<PurchaseSummary>
        label={t.title}
        // The last filter's rows would pass for this one's.
        items={list.error && isFiltered ? [] : list.items}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/purchases/${id}`)}
        onEndReached={list.loadMore}
        loadingMore={list.loadingMore}
        columns={[
          { title: t.supplier, flex: 2.2, cell: (purchase) => purchase.supplier.name },
          { title: terms.date, width: 84, cell: ({ day }) => formatDay(day) },
          { title: t.ncf, width: 116, cell: ({ label }) => label },
          ...(isPageWide ? [{ title: t.kind, width: 112, cell: kindName }] : []),
          { title: terms.status, width: 104, cell: (purchase) => <PurchaseChip purchase={purchase} /> },
          { title: terms.total, width: 124, numeric: true, cell: (purchase) => formatMoney(signedTotal(purchase)) },
          ...(isPageWide ? [{ title: t.balance, width: 124, numeric: true, cell: owedOn }] : []),
        ]}
        row={(purchase) => ({
          title: purchase.supplier.name,
          subtitle: `${purchase.label}\n${formatDay(purchase.day)} · ${kindName(purchase)}`,
          value: formatMoney(signedTotal(purchase)),
          trailing: <PurchaseChip purchase={purchase} />,
        })}
        empty={list.isLoading || list.error ? <Pending error={list.error} onRetry={list.retry} /> : nothing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });
