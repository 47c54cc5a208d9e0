import { formatMoney, formatTaxId, queries, type SupplierSummary, toCents } from '@pos/core';
import { router } from 'expo-router';
import { Pending, usePagedQuery, useSearch } from '@/data';
import { contactLine } from '@/features/customers';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { suppliersText } from '@/i18n/suppliers';
import { DataList, EmptyState, Screen, SearchField } from '@/ui';
import { ImportExportButtons, useImportAction } from '../spreadsheets';

export function SupplierListScreen() {
  const [t, parties] = [useText(suppliersText), useText(customersText)];
  const [common, terms] = [useText(commonText), useText(termsText)];
  const { typed, setTyped, search } = useSearch();
  const list = usePagedQuery(queries.listSuppliers, { search });
  const importing = useImportAction('suppliers');
  const nameOf = ({ name, active }: SupplierSummary): string => (active ? name : `${name} (${terms.inactive})`);
  const nothing = search ? (
    <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
  ) : (
    <EmptyState icon="truck-outline" title={t.none} message={t.noneHelp} action={importing} />
  );
  return (
    <Screen
      title={t.title}
      back="/"
      scroll={false}
      toolbar={
        <ImportExportButtons kind="suppliers">
          <SearchField label={parties.search} maxLength={100} value={typed} onChange={setTyped} />
        </ImportExportButtons>
      }
      primaryAction={{ label: t.add, icon: 'plus', onPress: () => router.push('/suppliers/new') }}
    >
      <DataList<SupplierSummary>
        label={t.title}
        items={list.error && search ? [] : list.items}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/suppliers/${id}`)}
        onEndReached={list.loadMore}
        loadingMore={list.loadingMore}
        columns={[
          { title: terms.name, flex: 2.2, cell: nameOf },
          { title: parties.taxId, width: 112, cell: ({ taxId }) => taxId && formatTaxId(taxId) },
          { title: terms.phone, width: 104, cell: ({ phone }) => phone },
          { title: terms.email, flex: 1.6, cell: ({ email }) => email },
          { title: t.balance, width: 124, numeric: true, cell: ({ balance }) => formatMoney(balance) },
        ]}
        row={(supplier) => ({
          title: nameOf(supplier),
          subtitle: contactLine(supplier),
          value: toCents(supplier.balance) === 0 ? undefined : formatMoney(supplier.balance),
          trailing: toCents(supplier.balance) > 0 && t.balance,
        })}
        empty={list.isLoading || list.error ? <Pending error={list.error} onRetry={list.retry} /> : nothing}
      />
    </Screen>
  );
}
