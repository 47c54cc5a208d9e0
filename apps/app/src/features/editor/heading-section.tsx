import { type ComposedType, formatMoney, formatTaxId, SALE_ECF_TYPES, toCents } from '@pos/core';
import { Children, type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { Button, DateInput, FormRow, PickerInput, Row, Section, SegmentedInput, SelectInput, TextInput } from '@/ui';
import { TaxIdField } from '../customers';
import { useWarehouseOptions } from '../pickers';
import type { Buyer, DocumentForm } from './form';

interface HeadingProps {
  form: DocumentForm;
  /** Those that this document may be changed to. */
  types: readonly ComposedType[];
  errors: Partial<Record<string, string>>;
  onChange(change: Partial<DocumentForm>): void;
  isChoosing: boolean;
  onChooseCustomer(): void;
}

/** As many fields to a row as fit. */
function Flow({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="lg" style={styles.flow}>
      {Children.map(children, (child) => child && <View style={styles.field}>{child}</View>)}
    </Row>
  );
}

function BuyerFields({ form: { buyer }, errors, onChange }: Pick<HeadingProps, 'form' | 'errors' | 'onChange'>) {
  const t = useText(editorText);
  const fields = useForm<Buyer>({ defaultValues: buyer });
  useEffect(() => fields.watch(() => onChange({ buyer: { ...fields.getValues() } })).unsubscribe, [fields, onChange]);
  return (
    <FormProvider {...fields}>
      <FormRow>
        <TaxIdField name="taxId" label={t.buyerTaxId} />
        <TextInput
          label={t.buyerName}
          maxLength={150}
          value={buyer.name}
          error={errors['buyer.name']}
          onChange={(name) => fields.setValue('name', name)}
        />
      </FormRow>
    </FormProvider>
  );
}

export function HeadingSection({ form, types, errors, isChoosing, onChange, onChooseCustomer }: HeadingProps) {
  const [t, names, terms] = [useText(editorText), useText(documentTypesText), useText(termsText)];
  const { owes } = useText(customersText);
  const customer = useShopState(({ customers }) => customers.get(form.customerId ?? ''));
  const warehouses = useWarehouseOptions();
  const [typesBuyer, setTypesBuyer] = useState(form.buyer.name !== '');
  const { type } = form;
  const about = [
    customer?.taxId && formatTaxId(customer.taxId),
    customer && toCents(customer.balance) > 0 && owes(formatMoney(customer.balance)),
  ];
  return (
    <Section>
      <Flow>
        {types.length > 1 && (
          <SelectInput
            label={names.type}
            options={types.map((value) => ({ value, label: names.types[value] }))}
            value={type}
            onChange={(next) => onChange({ type: next, dueOn: '' })}
          />
        )}
        <PickerInput
          label={terms.customer}
          helper={about.filter(Boolean).join(' · ')}
          error={errors.customerId}
          text={customer?.name}
          placeholder={t.chooseCustomer}
          isOpen={isChoosing}
          onPress={onChooseCustomer}
        />
        <SegmentedInput
          label={t.receiptType}
          options={[...SALE_ECF_TYPES].reverse().map((value) => ({ value, label: terms.ecfTypes[value] }))}
          value={form.ecfType}
          onChange={(ecfType) => onChange({ ecfType })}
        />
        {warehouses.length > 1 && (
          <SelectInput
            label={names.warehouse}
            options={warehouses}
            value={form.warehouseId}
            onChange={(warehouseId) => onChange({ warehouseId })}
          />
        )}
        {(type === 'quote' || type === 'order') && (
          <DateInput
            label={names.dueOn[type]}
            value={form.dueOn}
            error={errors.dueOn}
            onChange={(dueOn) => onChange({ dueOn })}
          />
        )}
      </Flow>
      {!form.customerId &&
        (typesBuyer ? (
          <BuyerFields form={form} errors={errors} onChange={onChange} />
        ) : (
          <Row>
            <Button variant="text" icon="pencil-outline" label={t.typeBuyer} onPress={() => setTypesBuyer(true)} />
          </Row>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  flow: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 256 },
});
