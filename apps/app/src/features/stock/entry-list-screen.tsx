import {
  formatDateTime,
  formatStockEntry,
  queries,
  STOCK_ENTRY_KINDS,
  type StockEntry,
  type StockEntryKind,
} from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { Pending, usePagedQuery } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { stockText } from '@/i18n/stock';
import { DataList, EmptyState, Screen, SearchField, Tabs } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { useWarehouseName } from './levels';

export function EntryListScreen() {
  const [t, words] = [useText(stockText), useText(productsText)];
  const [common, terms, nameOf] = [useText(commonText), useText(termsText), useWarehouseName()];
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<StockEntryKind | ''>('');
  const entries = usePagedQuery(queries.listStockEntries, { search, kind: kind || undefined });
  const what = (entry: StockEntry): string => (entry.reason ? t.reasons[entry.reason] : t.kinds[entry.kind]);
  const where = ({ warehouseId, toWarehouseId }: StockEntry): string =>
    toWarehouseId ? `${nameOf(warehouseId)} → ${nameOf(toWarehouseId)}` : nameOf(warehouseId);
  const tabs = [
    { value: '' as const, label: terms.all },
    ...STOCK_ENTRY_KINDS.map((value) => ({ value, label: t.kindTabs[value] })),
  ];
  return (
    <Screen
      title={t.entriesTitle}
      back="/stock"
      scroll={false}
      toolbar={
        <>
          <ExportButton
            endpoint={queries.exportStockEntries}
            title={t.entriesTitle}
            filters={{ search, kind: kind || undefined }}
          >
            <SearchField label={t.searchEntries} maxLength={100} value={search} onChange={setSearch} />
          </ExportButton>
          <Tabs label={t.kind} options={tabs} value={kind} onChange={setKind} />
        </>
      }
    >
      <DataList
        label={t.entriesTitle}
        items={entries.items}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/stock/entries/${id}`)}
        onEndReached={entries.loadMore}
        loadingMore={entries.loadingMore}
        columns={[
          { title: t.number, width: 96, cell: formatStockEntry },
          { title: t.reason, cell: what },
          { title: t.warehouse, flex: 2.2, cell: where },
          { title: terms.date, width: 170, cell: ({ madeAt }) => formatDateTime(madeAt) },
          { title: t.person, cell: ({ authorName }) => authorName },
          { title: t.products, numeric: true, width: 80, cell: ({ lineCount }) => lineCount },
        ]}
        row={(entry) => ({
          title: `${formatStockEntry(entry)} · ${what(entry)}`,
          subtitle: `${formatDateTime(entry.madeAt)} · ${words.count(entry.lineCount)}\n${where(entry)}`,
        })}
        empty={
          entries.isLoading || entries.error ? (
            <Pending error={entries.error} onRetry={entries.retry} />
          ) : search ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <EmptyState icon="history" title={t.noEntries} message={t.noEntriesHelp} />
          )
        }
      />
    </Screen>
  );
}
