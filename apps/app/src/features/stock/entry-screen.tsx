import {
  foldText,
  formatDateTime,
  formatStockEntry,
  matchesTerms,
  queries,
  type StockEntryLine,
  searchTerms,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, useQuery } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { countsText } from '@/i18n/counts';
import { productsText } from '@/i18n/products';
import { stockText } from '@/i18n/stock';
import { type DataColumn, DataList, EmptyState, Screen, SearchField, Section, SummaryRow, Text } from '@/ui';
import { Change, formatChange, formatQty } from './figures';
import { useWarehouseName } from './levels';

/** Beyond this many lines, the list gets a search and scrolls by itself. */
const SHORT = 20;

export function EntryScreen() {
  const [t, counts, words] = [useText(stockText), useText(countsText), useText(productsText)];
  const [common, terms, nameOf] = [useText(commonText), useText(termsText), useWarehouseName()];
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: entry, error, mutate } = useQuery(queries.getStockEntry, { id }, { live: false });
  const [search, setSearch] = useState('');
  if (!entry) {
    return (
      <Screen title={t.entriesTitle} back="/stock/entries">
        <Pending error={error} onRetry={mutate} />
      </Screen>
    );
  }
  const [isLong, isTransfer, isCount] = [entry.lines.length > SHORT, entry.kind === 'transfer', entry.kind === 'count'];
  const lines = entry.lines.filter(({ name }) => matchesTerms(foldText(name), searchTerms(search)));
  if (isCount) lines.sort((a, b) => Number(a.qty === '0') - Number(b.qty === '0'));
  const figures: DataColumn<StockEntryLine>[] = isCount
    ? [
        { title: counts.expected, numeric: true, cell: ({ expected }) => formatQty(expected ?? 0) },
        { title: counts.counted, numeric: true, cell: ({ counted }) => formatQty(counted ?? 0) },
        {
          title: counts.difference,
          numeric: true,
          cell: ({ qty, superseded }) => (superseded ? counts.superseded : <Change qty={qty} />),
        },
      ]
    : [
        { title: words.unit, cell: ({ unit }) => terms.units[unit] },
        { title: t.qty, numeric: true, cell: ({ qty }) => (isTransfer ? formatQty(qty) : <Change qty={qty} />) },
      ];
  return (
    <Screen
      title={`${t.kinds[entry.kind]} ${formatStockEntry(entry)}`}
      subtitle={`${formatDateTime(entry.madeAt)} · ${entry.authorName}`}
      back="/stock/entries"
      width="form"
      scroll={!isLong}
    >
      <Section gap="sm">
        <SummaryRow label={isTransfer ? t.from : t.warehouse} value={nameOf(entry.warehouseId)} />
        {entry.toWarehouseId && <SummaryRow label={t.to} value={nameOf(entry.toWarehouseId)} />}
        {entry.reason && <SummaryRow label={t.reason} value={t.reasons[entry.reason]} />}
        {entry.note && <Text>{entry.note}</Text>}
      </Section>
      {isLong && <SearchField value={search} onChange={setSearch} />}
      <DataList
        label={t.products}
        scroll={isLong}
        items={lines}
        keyOf={({ productId }) => productId}
        onPress={({ productId }) => router.push(`/stock/moves/${productId}`)}
        columns={[{ title: words.product, flex: 3, cell: ({ name }) => name }, ...figures]}
        row={({ name, unit, qty, expected, counted, superseded }) => ({
          title: name,
          subtitle: isCount ? counts.compared(formatQty(expected ?? 0), formatQty(counted ?? 0)) : terms.units[unit],
          value: isTransfer ? formatQty(qty) : formatChange(qty),
          trailing: superseded && counts.superseded,
        })}
        empty={<EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />}
      />
    </Screen>
  );
}
