import { normalizeTypedNumber, shiftEventInput } from '@pos/core';
import { useState } from 'react';
import { completed, useApiForm, useShop } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { newId } from '@/platform/ids';
import { FormSheet, Notice, TextField, toast } from '@/ui';

export function CashMoveSheet({
  kind,
  shiftId,
  onClose,
}: {
  kind: 'cashIn' | 'cashOut';
  shiftId: string;
  onClose(): void;
}) {
  const t = useText(shiftsText);
  const shop = useShop();
  const [id] = useState(newId);
  const { form, control, submit, saving, error } = useApiForm({
    schema: shiftEventInput,
    defaultValues: { amount: '', description: '' },
    toInput: ({ amount, description }) => ({ id, shiftId, kind, description, amount: normalizeTypedNumber(amount) }),
    async submit(input) {
      completed(await shop.recordShiftEvent(input));
      toast(t.recorded, { tone: 'success' });
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.events[kind]}
      onClose={onClose}
      primaryAction={{ label: useText(commonText).save, loading: saving, onPress: submit }}
    >
      <TextField
        control={control}
        name="amount"
        kind="amount"
        size="large"
        autoFocus
        label={useText(termsText).amount}
      />
      <TextField control={control} name="description" label={t.reason} onSubmitEditing={submit} />
      {error && <Notice tone="error" message={error} />}
    </FormSheet>
  );
}
