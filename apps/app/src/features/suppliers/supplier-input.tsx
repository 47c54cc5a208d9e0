import { checkTaxId, commands, formatTaxId, queries, type Supplier, supplierInput } from '@pos/core';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pending, useApiForm, useCall, useCan, usePagedQuery, useSaveNotice, useSearch } from '@/data';
import { ContactFields, contactLine } from '@/features/customers';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { suppliersText } from '@/i18n/suppliers';
import { newId } from '@/platform/ids';
import { Button, EmptyState, FormSheet, ListRow, PickerInput, SearchField, Sheet, spacing, useIsWide } from '@/ui';

interface PickerProps {
  onPick(id: string): void;
  onClose(): void;
}

/** Starts from what was searched for, as the name or the tax id. */
function NewSupplierSheet({ typed, onPick, onClose }: PickerProps & { typed: string }) {
  const [t, common] = [useText(suppliersText), useText(commonText)];
  const [call, mayConfirm] = [useCall(), useCan('taxIds.confirm')];
  const [id] = useState(newId);
  const [name, taxId] = checkTaxId(typed).kind ? ['', typed] : [typed, ''];
  const { form, submit, saving, error } = useApiForm({
    schema: supplierInput,
    defaultValues: { name, taxId, taxIdConfirmed: false, phone: '', email: '' },
    toInput: (values) => ({ id, ...values }),
    submit: (input) => call(commands.saveSupplier, input).then(() => onPick(id)),
  });
  return (
    <FormSheet
      visible
      title={t.newSupplier}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <FormProvider {...form}>
        <ContactFields mayConfirm={mayConfirm} onSubmit={submit} />
      </FormProvider>
    </FormSheet>
  );
}

function SupplierPicker({ onPick, onClose }: PickerProps) {
  const [t, customers, common, terms] = [
    useText(suppliersText),
    useText(customersText),
    useText(commonText),
    useText(termsText),
  ];
  const { typed, setTyped, search } = useSearch();
  const list = usePagedQuery(queries.listSuppliers, { search, only: 'active' });
  const [isAdding, setIsAdding] = useState(false);
  const nothing = search ? (
    <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
  ) : (
    <EmptyState icon="truck-outline" title={t.none} message={t.noneHelp} />
  );
  return (
    <Sheet
      visible
      title={t.supplier}
      scroll={false}
      padded={false}
      onClose={onClose}
      footer={<Button variant="secondary" icon="plus" label={t.newSupplier} onPress={() => setIsAdding(true)} />}
    >
      <View style={styles.search}>
        <SearchField
          label={customers.search}
          autoFocus={useIsWide()}
          maxLength={100}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {list.isLoading || list.error ? (
          <Pending error={list.error} onRetry={list.retry} />
        ) : list.items.length === 0 ? (
          nothing
        ) : (
          list.items.map((supplier) => (
            <ListRow
              key={supplier.id}
              title={supplier.name}
              subtitle={contactLine(supplier)}
              onPress={() => onPick(supplier.id)}
            />
          ))
        )}
      </ScrollView>
      {isAdding && <NewSupplierSheet typed={typed} onPick={onPick} onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}

interface SupplierInputProps {
  supplier: Supplier | undefined;
  error?: string | undefined;
  onChange(id: string): void;
}

/** Chooses a supplier, or creates one without leaving the form. */
export function SupplierInput({ supplier, error, onChange }: SupplierInputProps) {
  const t = useText(suppliersText);
  const [isOpen, setIsOpen] = useState(false);
  function pick(id: string): void {
    setIsOpen(false);
    onChange(id);
  }
  return (
    <View>
      <PickerInput
        label={t.supplier}
        text={supplier?.name}
        helper={supplier?.taxId ? formatTaxId(supplier.taxId) : undefined}
        error={error}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SupplierPicker onPick={pick} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg } });
