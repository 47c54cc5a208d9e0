import { commands, formatDateTime, type ReviewFlag, resolveFlagInput } from '@pos/core';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { reviewText } from '@/i18n/review';
import { Button, Column, FormSheet, Notice, SummaryRow, SwitchField, Text, TextField } from '@/ui';
import { TaxIdField } from '../customers';
import { contentOf, operationOf, reasonOf } from './wording';

export function FlagSheet({ flag, onClose }: { flag: ReviewFlag; onClose(): void }) {
  const t = useText(reviewText);
  const [terms, customers] = [useText(termsText), useText(customersText)];
  const call = useCall();
  const { id, document, needsBuyer, parked, resolution } = flag;
  const isParkedSale = parked && flag.commandName === 'issueInvoice';
  const { form, control, submit, saving, error } = useApiForm({
    schema: resolveFlagInput,
    defaultValues: {
      note: '',
      recordSale: isParkedSale && !document,
      buyer: { name: document?.buyer?.name ?? '', taxId: document?.buyer?.taxId ?? '' },
    },
    toInput: ({ buyer, ...values }) => ({ id, ...values, ...(needsBuyer && { buyer }) }),
    submit: (input) => call(commands.resolveFlag, input).then(onClose),
  });
  function viewSale(): void {
    onClose();
    router.push(`/documents/${document?.id}`);
  }
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={operationOf(flag)}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={resolution ? undefined : { label: t.resolve, loading: saving, onPress: submit }}
    >
      <Text variant="secondary">{`${flag.authorName} · ${formatDateTime(flag.completedAt)}`}</Text>
      <Notice
        tone={parked || needsBuyer ? 'error' : 'warning'}
        message={[...new Set(flag.problems.map(reasonOf))].join('\n')}
      />
      {parked && (
        <Column gap="xs">
          <Text>{t.parkedHelp}</Text>
          {contentOf(flag).map(([label, value]) => (
            <SummaryRow key={label + value} label={label} value={value} />
          ))}
        </Column>
      )}
      {document && <Button variant="secondary" icon="receipt-text-outline" label={t.viewSale} onPress={viewSale} />}
      {resolution ? (
        <Notice
          tone="success"
          message={[t.resolvedBy(resolution.byName, formatDateTime(resolution.at)), resolution.note]
            .filter(Boolean)
            .join('\n')}
        />
      ) : (
        <FormProvider {...form}>
          {isParkedSale && (
            <SwitchField
              control={control}
              name="recordSale"
              label={t.recordSale}
              helper={document ? t.twinHelp : undefined}
            />
          )}
          {needsBuyer && (
            <TextField control={control} name="buyer.name" label={terms.customer} helper={t.needsBuyerHelp} />
          )}
          {needsBuyer && <TaxIdField name="buyer.taxId" label={customers.taxId} />}
          <TextField control={control} name="note" label={terms.note} />
        </FormProvider>
      )}
    </FormSheet>
  );
}
