import { commands, creditRefundInput, type PartyAccount } from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { termsText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { newId } from '@/platform/ids';
import { FormSheet, TextField } from '@/ui';
import { MethodFields, methodDefaults, methodInput } from './method-fields';

export function RefundSheet({ account: { party, ageing }, onClose }: { account: PartyAccount; onClose(): void }) {
  const t = useText(accountsText);
  const call = useCall();
  const [id] = useState(newId);
  const { form, control, submit, saving, error } = useApiForm({
    schema: creditRefundInput,
    defaultValues: { ...methodDefaults('transfer'), amount: ageing.credit },
    toInput: (values) => ({ id, partyId: party.id, ...methodInput(values) }),
    async submit(input) {
      await call(commands.refundCredit, input);
      onClose();
      router.push(`/accounts/payments/${id}`);
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.refundTitle}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.refundAction, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="amount" kind="amount" size="large" label={useText(termsText).amount} />
      <FormProvider {...form}>
        <MethodFields />
      </FormProvider>
    </FormSheet>
  );
}
