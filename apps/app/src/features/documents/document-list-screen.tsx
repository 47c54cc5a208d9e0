import {
  type DocumentSummary,
  FISCAL_STATUSES,
  type FiscalStatus,
  formatDateTime,
  formatDocumentNumber,
  formatMoney,
  queries,
} from '@pos/core';
import { Unreachable } from '@pos/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pending, usePagedQuery, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { shellText } from '@/i18n/shell';
import { DataList, EmptyState, Notice, Screen, SearchField, Tabs } from '@/ui';
import { useDeviceSales } from './device-sales';
import { FiscalChip } from './fiscal-status';

const TYPING_PAUSE_MS = 250;

export function DocumentListScreen() {
  const t = useText(documentsText);
  const [common, terms, { places }] = [useText(commonText), useText(termsText), useText(shellText)];
  const { shift: shiftId } = useLocalSearchParams<{ shift?: string }>();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<FiscalStatus | ''>('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const { items, isLoading, error, retry, loadMore, loadingMore } = usePagedQuery(queries.listDocuments, {
    search,
    shiftId,
    fiscalStatus: status || undefined,
  });

  const isOffline = useShopState((snapshot) => !snapshot.status.online) || error instanceof Unreachable;
  // The last search's rows would pass for this one's.
  const fetched = error && (search || status) ? [] : items;
  const onDevice = useDeviceSales({ search, shiftId, status }, isOffline).filter(
    (sale) => !fetched.some(({ id }) => id === sale.id),
  );
  const rank = ({ number }: DocumentSummary): number => number ?? Number.MAX_SAFE_INTEGER;
  const documents = [...onDevice, ...fetched].sort((a, b) => rank(b) - rank(a));
  const title = shiftId ? t.shiftSales : places.documents;
  const numberOf = ({ number, type }: DocumentSummary): string =>
    number === null ? t.unnumbered : formatDocumentNumber(number, type);
  const buyerOf = ({ buyer }: DocumentSummary): string => buyer?.name ?? terms.anonymous;
  const filters = [
    { value: '' as const, label: terms.all },
    ...FISCAL_STATUSES.map((value) => ({ value, label: t.statuses[value] })),
  ];
  const nothing = search ? (
    <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
  ) : (
    <EmptyState icon="file-document-outline" title={t.none} message={t.noneHelp} />
  );
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      toolbar={
        <>
          <SearchField label={t.search} maxLength={100} value={typed} onChange={setTyped} />
          <Tabs<FiscalStatus | ''> label={terms.status} options={filters} value={status} onChange={setStatus} />
          {isOffline && documents.length > 0 && <Notice tone="info" message={t.fromDevice} />}
        </>
      }
    >
      <DataList<DocumentSummary>
        label={title}
        items={documents}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/documents/${id}`)}
        onEndReached={loadMore}
        loadingMore={loadingMore}
        columns={[
          { title: t.number, width: 90, cell: numberOf },
          { title: terms.date, width: 170, cell: ({ issuedAt }) => formatDateTime(issuedAt) },
          { title: terms.customer, flex: 2, cell: buyerOf },
          { title: t.encf, width: 130, cell: ({ encf }) => encf },
          { title: terms.status, flex: 1.2, cell: (document) => <FiscalChip document={document} /> },
          { title: terms.total, numeric: true, cell: ({ total }) => formatMoney(total) },
        ]}
        row={(document) => ({
          title: buyerOf(document),
          subtitle: `${document.encf ?? numberOf(document)}\n${formatDateTime(document.issuedAt)}`,
          value: formatMoney(document.total),
          trailing: <FiscalChip document={document} />,
        })}
        empty={isLoading || error ? <Pending error={error} onRetry={retry} /> : nothing}
      />
    </Screen>
  );
}
