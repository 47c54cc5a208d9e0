import { type Customer, checkTaxId, formatTaxId, quickCustomerInput } from '@pos/core';
import { searchCustomers } from '@pos/sync';
import { useCallback, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { completed, fieldError, useApiForm, useFirstRows, useShop, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { newId } from '@/platform/ids';
import { Button, EmptyState, FormSheet, ListRow, LongList, Notice, SearchField, Sheet, spacing, useIsWide } from '@/ui';
import { ContactFields } from './contact-fields';
import { standingOf } from './standing';

export const contactLine = ({ taxId, phone }: Pick<Customer, 'taxId' | 'phone'>): string =>
  [taxId && formatTaxId(taxId), phone].filter(Boolean).join(' · ');

function QuickCustomerSheet({
  typed,
  onAdded,
  onClose,
}: {
  typed: string;
  onAdded(customer: Customer): void;
  onClose(): void;
}) {
  const t = useText(customersText);
  const shop = useShop();
  const [id] = useState(newId);
  const isTaxId = checkTaxId(typed).kind !== null;
  const { form, submit, saving, error } = useApiForm({
    schema: quickCustomerInput,
    defaultValues: { name: isTaxId ? '' : typed, taxId: isTaxId ? typed : '', phone: '', email: '' },
    toInput: (values) => ({ id, ...values }),
    async submit(input, values) {
      const { digits } = checkTaxId(values.taxId);
      const keep = ({ taxId }: Customer): boolean => taxId === digits;
      const isKnown =
        digits && searchCustomers(shop.getSnapshot().customers, digits, { includeInactive: true, keep })[0];
      if (isKnown) throw fieldError('taxId', 'duplicate');
      onAdded(completed(await shop.addCustomer(input)).customer);
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.newCustomer}
      onClose={onClose}
      primaryAction={{ label: useText(commonText).save, loading: saving, onPress: submit }}
    >
      <FormProvider {...form}>
        <ContactFields onSubmit={submit} />
      </FormProvider>
      {error && <Notice tone="error" message={error} />}
    </FormSheet>
  );
}

interface CustomerPickerProps {
  title?: string;
  /** What to call the choice of no customer, where that does not mean a walk-in one. Null offers no such choice. */
  anyone?: string | null;
  onPick(customer: Customer | null): void;
  onClose(): void;
}

/** For the till: it works offline, and adds a customer in place. Null is the walk-in customer. */
export function CustomerPicker({ title, anyone, onPick, onClose }: CustomerPickerProps) {
  const t = useText(customersText);
  const [common, terms] = [useText(commonText), useText(termsText)];
  const customers = useShopState((snapshot) => snapshot.customers);
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const { items: found, onEndReached } = useFirstRows(
    useCallback((limit) => searchCustomers(customers, search, { limit }), [customers, search]),
    search,
  );
  function pick(customer: Customer | null): void {
    onPick(customer);
    onClose();
  }
  function pickFirst(): void {
    if (search && found[0]) pick(found[0]);
    else if (search) setIsAdding(true);
    else if (anyone !== null) pick(null);
  }
  return (
    <Sheet
      visible
      title={title ?? terms.customer}
      scroll={false}
      padded={false}
      onClose={onClose}
      footer={<Button variant="secondary" icon="plus" label={t.newCustomer} onPress={() => setIsAdding(true)} />}
    >
      <View style={styles.search}>
        <SearchField
          label={t.search}
          autoFocus={useIsWide()}
          value={search}
          onChange={setSearch}
          onSubmitEditing={pickFirst}
        />
      </View>
      <LongList
        data={found}
        onEndReached={onEndReached}
        ListHeaderComponent={
          search || anyone === null ? null : (
            <ListRow icon="account-off-outline" title={anyone ?? terms.anonymous} onPress={() => pick(null)} />
          )
        }
        renderItem={({ item: customer }) => (
          <ListRow
            title={customer.name}
            subtitle={contactLine(customer)}
            trailing={standingOf(customer)}
            onPress={() => pick(customer)}
          />
        )}
        ListEmptyComponent={
          search ? <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} /> : null
        }
      />
      {isAdding && <QuickCustomerSheet typed={search} onAdded={pick} onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg } });
