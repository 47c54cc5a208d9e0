import { type Customer, formatMoney, formatTaxId } from '@pos/core';
import { searchCustomers } from '@pos/sync';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useCan, useFirstRows, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { shellText } from '@/i18n/shell';
import { DataList, EmptyState, Screen, SearchField } from '@/ui';
import { ImportExportButtons, useImportAction } from '../spreadsheets';
import { contactLine } from './customer-picker';
import { standingOf } from './standing';

export function CustomerListScreen() {
  const t = useText(customersText);
  const [common, terms, title] = [useText(commonText), useText(termsText), useText(shellText).places.customers];
  const customers = useShopState((snapshot) => snapshot.customers);
  const mayAdd = useCan('customers.write');
  const importing = useImportAction('customers');
  const [search, setSearch] = useState('');
  const { items, onEndReached } = useFirstRows(
    useCallback((limit) => searchCustomers(customers, search, { includeInactive: true, limit }), [customers, search]),
    search,
  );
  const nameOf = ({ name, active }: Customer): string => (active ? name : `${name} (${terms.inactive})`);
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      toolbar={
        <ImportExportButtons kind="customers">
          <SearchField label={t.search} value={search} onChange={setSearch} />
        </ImportExportButtons>
      }
      primaryAction={mayAdd ? { label: t.add, icon: 'plus', onPress: () => router.push('/customers/new') } : undefined}
    >
      <DataList
        label={title}
        items={items}
        onEndReached={onEndReached}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/customers/${id}`)}
        columns={[
          { title: terms.name, flex: 2.5, cell: nameOf },
          { title: t.taxId, cell: ({ taxId }) => taxId && formatTaxId(taxId) },
          { title: terms.phone, cell: ({ phone }) => phone },
          {
            title: t.creditLimit,
            numeric: true,
            cell: ({ creditLimit }) => (creditLimit === null ? t.unlimited : formatMoney(creditLimit)),
          },
          { title: t.balance, numeric: true, cell: ({ balance }) => formatMoney(balance) },
        ]}
        row={(customer) => ({
          title: nameOf(customer),
          subtitle: contactLine(customer),
          trailing: standingOf(customer),
        })}
        empty={
          search ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <EmptyState icon="account-multiple-outline" title={t.none} message={t.noneHelp} action={importing} />
          )
        }
      />
    </Screen>
  );
}
