import { type DocumentSummary, formatDateTime, formatMoney, queries, toCents } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending, useCan, usePagedQuery, useSearch, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { documentListText } from '@/i18n/document-list';
import { documentTypesText } from '@/i18n/document-types';
import { documentsText } from '@/i18n/documents';
import { shellText } from '@/i18n/shell';
import { Amount, DataList, EmptyState, Notice, Row, Screen, SearchField, Text, ToolButton } from '@/ui';
import { useMayTakeReturns } from '../returns';
import { ExportButton } from '../spreadsheets';
import { useDeviceSales } from './device-sales';
import { DocumentChip, isCharge, numberOf } from './document-status';
import { FilterBar, FilterSheet, NO_FILTERS, toListInput, viewOf } from './list-filters';
import { NewDocumentSheet } from './new-document-sheet';

function Owed({ document }: { document: DocumentSummary }) {
  const { balance } = document;
  const { owes } = useText(documentListText);
  const isOwed = isCharge(document) && toCents(balance) > 0;
  return isOwed && <Amount variant="secondary">{owes(formatMoney(balance))}</Amount>;
}

/** Among sales, a credit note must not pass for one. */
const signedTotal = ({ type, total }: DocumentSummary): string =>
  formatMoney(type === 'credit_note' ? -toCents(total) : total);

const isUnsent = ({ number, status }: DocumentSummary): number => Number(number === null && status !== 'draft');
const unsentThenNewest = (a: DocumentSummary, b: DocumentSummary): number =>
  isUnsent(b) - isUnsent(a) || Date.parse(b.issuedAt) - Date.parse(a.issuedAt);

export function DocumentListScreen() {
  const [t, list, { types }] = [useText(documentsText), useText(documentListText), useText(documentTypesText)];
  const [common, terms, { places }] = [useText(commonText), useText(termsText), useText(shellText)];
  const { shift: shiftId, customer = '' } = useLocalSearchParams<{ shift?: string; customer?: string }>();
  const [composes, takesReturns] = [useCan('invoices.compose'), useMayTakeReturns()];
  const { typed, setTyped, search } = useSearch();
  const [filters, setFilters] = useState({ ...NO_FILTERS, customerId: customer });
  const [panel, setPanel] = useState<'filters' | 'new' | null>(null);
  const close = (): void => setPanel(null);
  const listed = {
    search,
    shiftId,
    ...toListInput(filters),
  };
  const { items, isLoading, error, retry, loadMore, loadingMore } = usePagedQuery(queries.listDocuments, listed);
  const isFiltered = Object.values(filters).some(Boolean);

  const isOffline = useShopState((snapshot) => !snapshot.status.online) || error instanceof Unreachable;
  // The last search's rows would pass for this one's.
  const fetched = error && (search || isFiltered) ? [] : items;
  const onDevice = useDeviceSales({ search, shiftId, ...filters }, isOffline).filter(
    (sale) => !fetched.some(({ id }) => id === sale.id),
  );
  const documents = onDevice.length > 0 ? [...onDevice, ...fetched].sort(unsentThenNewest) : fetched;
  const title = shiftId ? t.shiftSales : places.documents;
  const buyerOf = ({ buyer, type }: DocumentSummary): string =>
    buyer?.name ?? (type === 'expense' ? types[type] : terms.anonymous);
  const create =
    !shiftId && (composes || takesReturns)
      ? { label: list.new, icon: 'plus' as const, onPress: () => setPanel('new') }
      : undefined;
  function nothing() {
    if (search) return <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />;
    if (isFiltered) {
      const view = viewOf(filters);
      const none = view === 'toDeliver' ? list.noneToDeliver : view === 'toBill' ? list.noneToBill : list.noneFiltered;
      return (
        <EmptyState
          icon="filter-outline"
          title={none}
          action={{ label: list.clear, onPress: () => setFilters(NO_FILTERS) }}
        />
      );
    }
    const { none, noneHelp } = shiftId ? t : list;
    return <EmptyState icon="file-document-outline" title={none} message={noneHelp} />;
  }
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      actions={<ExportButton endpoint={queries.exportDocuments} title={title} filters={listed} />}
      primaryAction={create}
      toolbar={
        <>
          <Row>
            <View style={styles.fill}>
              <SearchField label={t.search} maxLength={100} value={typed} onChange={setTyped} />
            </View>
            <ToolButton outlined icon="filter-variant" label={list.filters} onPress={() => setPanel('filters')} />
          </Row>
          <FilterBar filters={filters} hasViews={!shiftId} onChange={setFilters} />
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
          {
            title: t.number,
            width: 124,
            cell: (document) => (
              <>
                <Text variant="strong">{numberOf(document)}</Text>
                <Text variant="secondary">{document.encf ?? types[document.type]}</Text>
              </>
            ),
          },
          { title: terms.date, flex: 1.3, cell: ({ issuedAt }) => formatDateTime(issuedAt) },
          { title: terms.customer, flex: 2, cell: buyerOf },
          { title: terms.status, flex: 1.2, cell: (document) => <DocumentChip document={document} /> },
          {
            title: terms.total,
            width: 140,
            numeric: true,
            cell: (document) => (
              <>
                <Amount>{signedTotal(document)}</Amount>
                <Owed document={document} />
              </>
            ),
          },
        ]}
        row={(document) => ({
          title: buyerOf(document),
          subtitle: `${document.encf ?? (document.number === null ? types[document.type] : numberOf(document))}\n${formatDateTime(document.issuedAt)}`,
          value: signedTotal(document),
          trailing: (
            <>
              <DocumentChip document={document} />
              <Owed document={document} />
            </>
          ),
        })}
        empty={isLoading || error ? <Pending error={error} onRetry={retry} /> : nothing()}
      />
      {panel === 'filters' && <FilterSheet filters={filters} onChange={setFilters} onClose={close} />}
      {panel === 'new' && <NewDocumentSheet customerId={filters.customerId} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
