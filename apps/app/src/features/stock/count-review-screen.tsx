import {
  type CountPreviewLine,
  commands,
  costOfStock,
  foldText,
  formatMoney,
  formatStockEntry,
  matchesTerms,
  type Product,
  queries,
  searchTerms,
  sumOf,
  toHundredths,
} from '@pos/core';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { Pending, useCall, useIsOnline, useQuery, useSaveNotice, useShopState, useTask } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { countsText } from '@/i18n/counts';
import { productsText } from '@/i18n/products';
import { stockText } from '@/i18n/stock';
import { DataList, EmptyState, Screen, SearchField, SummaryRow, Tabs, Text, toast } from '@/ui';
import { CountLineSheet } from './count-line-sheet';
import { toCountInput, useCount } from './count-store';
import { Change, formatChange, formatQty } from './figures';
import { useWarehouseName } from './levels';

export function CountReviewScreen() {
  const [t, stock, words] = [useText(countsText), useText(stockText), useText(productsText)];
  const [common, terms, nameOf] = [useText(commonText), useText(termsText), useWarehouseName()];
  const [call, task, isOnline, { count, clear }] = [useCall(), useTask(), useIsOnline(), useCount()];
  const products = useShopState((snapshot) => snapshot.products);
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<'differences' | 'all'>('differences');
  const [edited, setEdited] = useState<Product>();
  const [isApplied, setIsApplied] = useState(false);
  const input = count.lines.length > 0 ? toCountInput(count) : null;
  // A later sale changes no difference, so it is not read again for each.
  const preview = useQuery(queries.previewCount, input, { live: false });
  const notice = useSaveNotice(task.error);
  if (!input) return isApplied ? null : <Redirect href="/stock/count" />;

  const apply = async (): Promise<void> => {
    const entry = await call(commands.applyCount, { id: count.id, ...input });
    toast(stock.saved(formatStockEntry(entry)), { tone: 'success' });
    setIsApplied(true);
    clear(count.id);
    router.replace(`/stock/entries/${entry.id}`);
  };
  const lines = preview.data?.lines ?? [];
  const differences = lines.filter(({ counted, expected }) => counted !== expected);
  const costOf = (sign: 1 | -1): number =>
    sumOf(lines, ({ productId, qty }) =>
      costOfStock(Math.max(0, sign * toHundredths(qty)), products.get(productId)?.cost ?? null),
    );
  const [shortage, surplus] = [costOf(-1), costOf(1)];
  const moved = ({ movedSince }: CountPreviewLine): string => (movedSince === '0' ? '' : formatChange(movedSince));
  const tabs = [
    { value: 'differences', label: t.differences(differences.length) },
    { value: 'all', label: t.countedTab(count.lines.length) },
  ] as const;
  return (
    <Screen
      title={t.reviewTitle}
      subtitle={nameOf(count.warehouseId)}
      back="/stock/count"
      scroll={false}
      footer={
        (notice || shortage + surplus > 0) && (
          <>
            {shortage > 0 && <SummaryRow emphasis="strong" label={t.shortage} value={formatMoney(shortage)} />}
            {surplus > 0 && <SummaryRow emphasis="strong" label={t.surplus} value={formatMoney(surplus)} />}
            {notice}
          </>
        )
      }
      primaryAction={{
        label: t.apply,
        loading: task.isRunning,
        disabled: !isOnline || !preview.data,
        onPress: () => task.run(apply),
      }}
      toolbar={
        <>
          <Text variant="secondary">{t.reviewHelp}</Text>
          <SearchField value={search} onChange={setSearch} />
          <Tabs label={stock.view} options={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      <DataList
        label={t.reviewTitle}
        items={(tab === 'all' ? lines : differences).filter(({ name }) =>
          matchesTerms(foldText(name), searchTerms(search)),
        )}
        keyOf={({ productId }) => productId}
        onPress={({ productId }) => setEdited(products.get(productId))}
        columns={[
          { title: words.product, flex: 3, cell: ({ name }) => name },
          { title: t.expected, numeric: true, cell: ({ expected }) => formatQty(expected) },
          { title: t.counted, numeric: true, cell: ({ counted }) => formatQty(counted) },
          {
            title: t.difference,
            numeric: true,
            cell: ({ qty, superseded }) => (superseded ? t.superseded : <Change qty={qty} />),
          },
          { title: t.movedSince, numeric: true, cell: moved },
          { title: t.resulting, numeric: true, cell: ({ resulting }) => formatQty(resulting) },
        ]}
        row={(line) => ({
          title: line.name,
          subtitle: [
            t.compared(formatQty(line.expected), formatQty(line.counted)),
            line.superseded ? t.superseded : moved(line) && t.movedNote(moved(line)),
          ]
            .filter(Boolean)
            .join('\n'),
          value: formatChange(line.qty),
          trailing: t.willBe(formatQty(line.resulting)),
        })}
        empty={
          !preview.data ? (
            <Pending error={preview.error} onRetry={preview.mutate} />
          ) : search ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <EmptyState icon="check" tone="success" title={t.noDifferences} message={t.noDifferencesHelp} />
          )
        }
      />
      {edited && <CountLineSheet product={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
