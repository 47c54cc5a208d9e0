import { commands, type FiscalRecord, reissueInput, SALE_ECF_TYPES } from '@pos/core';
import { FormProvider, useWatch } from 'react-hook-form';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { FormSheet, Notice, SegmentedField, SwitchField, Text, TextField, toast } from '@/ui';
import { TaxIdField } from '../customers';

export function ReissueSheet({ record, onClose }: { record: FiscalRecord; onClose(): void }) {
  const t = useText(fiscalText);
  const call = useCall();
  const { id, type, buyer, otherType, keepsNumber } = record;
  const encf = record.encf ?? '';
  const isNote = type === 'credit_note' || type === 'debit_note';
  const hasBuyer = type === 'invoice' || (type === 'expense' && buyer !== null && record.ecfType !== 'E34');
  const takesForeignId = buyer?.foreignId !== undefined || record.ecfType === 'E44' || record.ecfType === 'E46';
  const { form, control, submit, saving, error } = useApiForm({
    schema: reissueInput,
    defaultValues: {
      ecfType: record.ecfType,
      buyer: { taxId: buyer?.taxId ?? '', foreignId: buyer?.foreignId ?? '', name: buyer?.name ?? '' },
      newNumber: false,
    },
    toInput: ({ ecfType, buyer: typed, newNumber }) => ({
      ...{ id, encf, newNumber },
      ecfType: SALE_ECF_TYPES.find((known) => known === ecfType),
      ...(hasBuyer && {
        buyer: Object.values(typed).some((text) => text.trim())
          ? { ...typed, foreignId: typed.foreignId.trim() || undefined }
          : null,
      }),
    }),
    async submit(input) {
      const reissued = await call(commands.reissueDocument, input);
      toast(t.reissued(reissued.encf ?? ''), { tone: 'success' });
      onClose();
    },
  });
  const [ecfType, newNumber] = useWatch({ control, name: ['ecfType', 'newNumber'] });
  const mayKeep = keepsNumber && ecfType === record.ecfType;
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.reissue}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.signAndSend, loading: saving, onPress: submit }}
    >
      <Notice
        tone="info"
        icon="counter"
        title={mayKeep && !newNumber ? t.keepsNumber(encf) : t.takesNumber(ecfType)}
        message={t.reissueHelp}
      />
      {isNote && <Text>{t.noteFollows}</Text>}
      {otherType && (
        <SegmentedField
          control={control}
          name="ecfType"
          label={t.type}
          options={(['E31', 'E32'] as const).map((value) => ({ value, label: t.types[value] }))}
        />
      )}
      {hasBuyer && (
        <FormProvider {...form}>
          <TaxIdField name="buyer.taxId" label={t.buyerTaxId} />
          {takesForeignId && <TextField control={control} name="buyer.foreignId" kind="code" label={t.foreignId} />}
          <TextField control={control} name="buyer.name" label={t.buyerName} />
        </FormProvider>
      )}
      {mayKeep && <SwitchField control={control} name="newNumber" label={t.newNumber} helper={t.newNumberHelp} />}
    </FormSheet>
  );
}
