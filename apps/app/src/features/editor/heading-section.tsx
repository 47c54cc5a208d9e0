import { type ComposedType, formatTaxId } from '@pos/core';
import { Children, type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { Button, DateInput, FormRow, PickerInput, Row, Section, SelectInput, TextInput, useIsRoomy } from '@/ui';
import { standingOf, TaxIdField, useReceiptTypeOptions } from '../customers';
import { useWarehouseOptions } from '../pickers';
import { takesForeignId } from './bill';
import type { Buyer, DocumentForm } from './form';
import { paperTypeOf } from './receipt-type';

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

function BuyerFields({ form, errors, onChange }: Pick<HeadingProps, 'form' | 'errors' | 'onChange'>) {
  const [t, customers] = [useText(editorText), useText(customersText)];
  const { buyer } = form;
  const fields = useForm<Buyer>({ defaultValues: buyer });
  useEffect(() => fields.watch(() => onChange({ buyer: { ...fields.getValues() } })).unsubscribe, [fields, onChange]);
  return (
    <FormProvider {...fields}>
      <FormRow>
        <TaxIdField name="taxId" label={t.buyerTaxId} />
        {takesForeignId(form) && (
          <TextInput
            kind="code"
            maxLength={20}
            label={customers.foreignId}
            value={buyer.foreignId}
            error={errors['buyer.foreignId']}
            onChange={(foreignId) => fields.setValue('foreignId', foreignId)}
          />
        )}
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

type DetailProps = Pick<HeadingProps, 'form' | 'types' | 'errors' | 'onChange'>;

/** The fields that are usually right as they come. */
function useDetails({ form, types, errors, onChange }: DetailProps): ReactNode[] {
  const [names, warehouses] = [useText(documentTypesText), useWarehouseOptions()];
  const { type } = form;
  return [
    warehouses.length > 1 && (
      <SelectInput
        key="warehouse"
        label={names.warehouse}
        options={warehouses}
        value={form.warehouseId}
        onChange={(warehouseId) => onChange({ warehouseId })}
      />
    ),
    (type === 'quote' || type === 'order') && (
      <DateInput
        key="dueOn"
        label={names.dueOn[type]}
        value={form.dueOn}
        error={errors.dueOn}
        onChange={(dueOn) => onChange({ dueOn })}
      />
    ),
    types.length > 1 && (
      <SelectInput
        key="type"
        label={names.type}
        options={types.map((value) => ({ value, label: names.types[value] }))}
        value={type}
        onChange={(next) => onChange({ type: next, dueOn: '' })}
      />
    ),
  ].filter(Boolean);
}

/** On a phone they come after the lines, which they would push out of sight. */
export function DetailsSection(props: DetailProps) {
  const [details, isRoomy] = [useDetails(props), useIsRoomy()];
  return !isRoomy && details.length > 0 && <Section>{details}</Section>;
}

export function HeadingSection(props: HeadingProps) {
  const { form, errors, isChoosing, onChange, onChooseCustomer } = props;
  const [t, terms] = [useText(editorText), useText(termsText)];
  const customer = useShopState(({ customers }) => customers.get(form.customerId ?? ''));
  const [details, isRoomy] = [useDetails(props), useIsRoomy()];
  const [typesBuyer, setTypesBuyer] = useState(Object.values(form.buyer).some(Boolean));
  const receiptTypes = useReceiptTypeOptions();
  const about = [customer?.taxId ? formatTaxId(customer.taxId) : customer?.foreignId, customer && standingOf(customer)];
  return (
    <Section>
      <Flow>
        <PickerInput
          label={terms.customer}
          helper={about.filter(Boolean).join(' · ')}
          error={errors.customerId}
          text={customer?.name}
          placeholder={t.chooseCustomer}
          isOpen={isChoosing}
          onPress={onChooseCustomer}
        />
        <SelectInput
          label={t.receiptType}
          helper={form.paper && t.paperType}
          disabled={paperTypeOf(form) !== undefined}
          options={receiptTypes}
          value={form.ecfType}
          onChange={(ecfType) => onChange({ ecfType })}
        />
        {isRoomy && details}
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
