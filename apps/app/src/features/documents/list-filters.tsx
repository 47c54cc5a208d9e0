import {
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
  type DocumentStatus,
  type DocumentType,
  documentListInput,
  FISCAL_STATUSES,
  type FiscalStatus,
  formatDay,
} from '@pos/core';
import { useState } from 'react';
import { fieldError, useApiForm, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentListText } from '@/i18n/document-list';
import { documentTypesText } from '@/i18n/document-types';
import { documentsText } from '@/i18n/documents';
import { Button, DateField, FormRow, PickerInput, Row, SelectField, Sheet, Tabs } from '@/ui';
import { CustomerPicker } from '../customers';

/** An empty one lets everything through. */
export interface Filters {
  type: DocumentType | '';
  status: DocumentStatus | '';
  fiscalStatus: FiscalStatus | '';
  customerId: string;
  from: string;
  to: string;
}

export const NO_FILTERS: Filters = { type: '', status: '', fiscalStatus: '', customerId: '', from: '', to: '' };

export const toListInput = ({ type, status, fiscalStatus, ...rest }: Filters) => ({
  type: type || undefined,
  status: status || undefined,
  fiscalStatus: fiscalStatus || undefined,
  ...rest,
});

const VIEWS = {
  all: { type: '', status: '' },
  toDeliver: { type: 'order', status: 'confirmed' },
  toBill: { type: 'delivery', status: 'confirmed' },
  quotes: { type: 'quote', status: '' },
  invoices: { type: 'invoice', status: '' },
  creditNotes: { type: 'credit_note', status: '' },
  drafts: { type: '', status: 'draft' },
} as const satisfies Record<string, Partial<Filters>>;
type View = keyof typeof VIEWS;
const VIEW_NAMES = Object.keys(VIEWS) as View[];

export const viewOf = ({ type, status }: Filters): View | undefined =>
  VIEW_NAMES.find((name) => VIEWS[name].type === type && VIEWS[name].status === status);

interface FiltersProps {
  filters: Filters;
  onChange(filters: Filters): void;
}

/** The quick views, and under them each filter that the view does not tell, to be tapped away. */
export function FilterBar({ filters, hasViews, onChange }: FiltersProps & { hasViews: boolean }) {
  const [t, { types }, { statuses }] = [useText(documentListText), useText(documentTypesText), useText(documentsText)];
  const terms = useText(termsText);
  const { type, status, fiscalStatus, customerId, from, to } = filters;
  const customer = useShopState(({ customers }) => customers.get(customerId)?.name);
  const view = hasViews ? viewOf(filters) : undefined;
  const active = Object.entries({
    type: !view && type && types[type],
    status: !view && status && t.statuses[status],
    fiscalStatus: fiscalStatus && statuses[fiscalStatus],
    customerId: customerId && (customer ?? terms.customer),
    from: from && `${t.from} ${formatDay(from)}`,
    to: to && `${t.to} ${formatDay(to)}`,
  }).flatMap(([name, label]) => (label ? { name, label } : []));
  return (
    <>
      {hasViews && (
        <Tabs
          label={t.viewsLabel}
          options={VIEW_NAMES.map((value) => ({ value, label: t.views[value] }))}
          value={view}
          onChange={(name) => onChange({ ...filters, ...VIEWS[name] })}
        />
      )}
      {active.length > 0 && (
        <Row wrap>
          {active.map(({ name, label }) => (
            <Button
              key={name}
              variant="secondary"
              icon="close"
              label={label}
              accessibilityLabel={t.remove(label)}
              style={{ flexShrink: 1 }}
              onPress={() => onChange({ ...filters, [name]: '' })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function FilterSheet({ filters, onChange, onClose }: FiltersProps & { onClose(): void }) {
  const [t, names, { statuses }] = [useText(documentListText), useText(documentTypesText), useText(documentsText)];
  const terms = useText(termsText);
  const [isPicking, setIsPicking] = useState(false);
  function apply(chosen: Filters): void {
    onChange(chosen);
    onClose();
  }
  const { form, control, submit } = useApiForm({
    schema: documentListInput,
    defaultValues: filters,
    toInput: toListInput,
    async submit(_input, values) {
      if (values.to && values.to < values.from) throw fieldError('to', 'period_reversed');
      apply(values);
    },
  });
  const customerId = form.watch('customerId');
  const customer = useShopState(({ customers }) => customers.get(customerId)?.name);
  const orAll = <Value extends string>(values: readonly Value[], labels: Record<Value, string>) => [
    { value: '', label: terms.all },
    ...values.map((value) => ({ value, label: labels[value] })),
  ];
  return (
    <Sheet
      visible
      title={t.filters}
      onClose={onClose}
      footer={<Button variant="text" label={t.clear} onPress={() => apply(NO_FILTERS)} />}
      primaryAction={{ label: t.apply, onPress: submit }}
    >
      <FormRow>
        <SelectField control={control} name="type" label={names.type} options={orAll(DOCUMENT_TYPES, names.types)} />
        <SelectField
          control={control}
          name="status"
          label={terms.status}
          options={orAll(DOCUMENT_STATUSES, t.statuses)}
        />
      </FormRow>
      <SelectField
        control={control}
        name="fiscalStatus"
        label={t.fiscalStatus}
        options={orAll(FISCAL_STATUSES, statuses)}
      />
      <PickerInput
        label={terms.customer}
        text={customer ?? t.anyCustomer}
        isOpen={isPicking}
        onPress={() => setIsPicking(true)}
      />
      <FormRow>
        <DateField control={control} name="from" label={t.from} />
        <DateField control={control} name="to" label={t.to} />
      </FormRow>
      {isPicking && (
        <CustomerPicker
          anyone={t.anyCustomer}
          onPick={(picked) => form.setValue('customerId', picked?.id ?? '')}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
