import { commands, formatDateTime, type ReviewFlag, resolveFlagInput } from '@pos/core';
import { router } from 'expo-router';
import { FormProvider, useWatch } from 'react-hook-form';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { reviewText } from '@/i18n/review';
import { Button, Column, FormSheet, Notice, SummaryRow, SwitchField, Text, TextField } from '@/ui';
import { TaxIdField } from '../customers';
import { ParkedSale } from './parked-sale';
import { contentOf, operationOf, reasonOf } from './wording';

export function FlagSheet({ flag, onClose }: { flag: ReviewFlag; onClose(): void }) {
  const t = useText(reviewText);
  const [terms, customers] = [useText(termsText), useText(customersText)];
  const call = useCall();
  const { id, document, landed, needsBuyer, parked, resolution } = flag;
  const isParkedSale = parked && flag.commandName === 'issueInvoice';
  const { form, control, submit, saving, error } = useApiForm({
    schema: resolveFlagInput,
    defaultValues: {
      note: '',
      recordSale: isParkedSale,
      secondSale: false,
      buyer: { name: document?.buyer?.name ?? '', taxId: document?.buyer?.taxId ?? '' },
    },
    toInput: ({ buyer, recordSale, ...values }) => ({
      id,
      ...values,
      recordSale: document ? values.secondSale : recordSale,
      ...(needsBuyer && { buyer }),
    }),
    submit: (input) => call(commands.resolveFlag, input).then(onClose),
  });
  // A long sale pushes the switch out of sight, so the button says what it will do.
  const records = useWatch({ control, name: document ? 'secondSale' : 'recordSale' });
  const verdict = !isParkedSale || landed ? t.resolve : records ? t.record : t.discard;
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
      primaryAction={resolution ? undefined : { label: verdict, loading: saving, onPress: submit }}
    >
      <Text variant="secondary">{`${flag.authorName} · ${formatDateTime(flag.completedAt)}`}</Text>
      <Notice
        tone={(parked && !landed) || needsBuyer ? 'error' : 'warning'}
        message={[...new Set(flag.problems.map(reasonOf))].join('\n')}
      />
      {landed && !resolution && <Notice tone="success" message={t.landedHelp} />}
      {isParkedSale && <ParkedSale flag={flag} />}
      {parked && !isParkedSale && (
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
          {isParkedSale && !document && <SwitchField control={control} name="recordSale" label={t.recordSale} />}
          {isParkedSale && document && !landed && (
            <SwitchField control={control} name="secondSale" label={t.secondSale} helper={t.twinHelp} />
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
