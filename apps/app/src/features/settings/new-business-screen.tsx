import { commands } from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { refreshSession, useApiForm, useCall, useSaveNotice } from '@/data';
import { useText } from '@/i18n';
import { teamText } from '@/i18n/team';
import { newId } from '@/platform/ids';
import { Screen, Section, Text, useLeaveGuard } from '@/ui';
import { BusinessFields, NEW_BUSINESS } from './business-fields';

export function NewBusinessScreen() {
  const [t, call] = [useText(teamText), useCall()];
  const [id] = useState(newId);
  const { form, submit, saving, error } = useApiForm({
    schema: commands.addBusiness.input,
    defaultValues: { business: NEW_BUSINESS },
    toInput: (values) => ({ ...values, id }),
    async submit(input): Promise<void> {
      const { businessId } = await call(commands.addBusiness, input);
      form.reset(form.getValues());
      allowLeaving();
      await refreshSession();
      router.replace({ pathname: '/businesses', params: { open: businessId } });
    },
  });
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title={t.newBusiness}
      back="/settings"
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.createBusiness, loading: saving, onPress: submit }}
    >
      <Text color="onSurfaceVariant">{t.newBusinessHelp}</Text>
      <Section>
        <FormProvider {...form}>
          <BusinessFields prefix="business." />
        </FormProvider>
      </Section>
    </Screen>
  );
}
