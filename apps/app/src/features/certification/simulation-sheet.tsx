import { commands, normalizeTypedNumber } from '@pos/core';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { useText } from '@/i18n';
import { testSetsText } from '@/i18n/test-sets';
import { DateField, FormSheet, TextField } from '@/ui';

/** For a business whose portal gives other numbers, or that used some with another program. */
export function SimulationSheet({ onClose }: { onClose(): void }) {
  const t = useText(testSetsText);
  const call = useCall();
  const { form, control, submit, saving, error } = useApiForm({
    schema: commands.prepareSimulation.input,
    defaultValues: { firstNumber: '', sequenceExpiresOn: '' },
    toInput: ({ firstNumber, sequenceExpiresOn }) => ({
      firstNumber: firstNumber.trim() ? Number(normalizeTypedNumber(firstNumber)) : undefined,
      sequenceExpiresOn: sequenceExpiresOn || undefined,
    }),
    submit: (input) => call(commands.prepareSimulation, input).then(onClose),
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.prepareAgain}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.prepare, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="firstNumber" kind="code" label={t.firstNumber} helper={t.firstNumberHelp} />
      <DateField control={control} name="sequenceExpiresOn" label={t.expiry} helper={t.expiryHelp} />
    </FormSheet>
  );
}
