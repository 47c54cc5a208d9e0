import { setUpInput } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { setUp, useApiForm } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { Button, FormRow, Notice, Section, TextField } from '@/ui';
import { BusinessFields, NEW_BUSINESS } from '../settings';
import { Entrance } from './entrance';

export function SetUpScreen() {
  const t = useText(sessionText);
  const terms = useText(termsText);
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { form, control, submit, saving, error } = useApiForm({
    schema: setUpInput,
    defaultValues: { name: '', email: '', password: '', business: NEW_BUSINESS },
    toInput: (values) => ({ ...values, token }),
    submit: (input) => setUp(input).then(() => router.replace('/')),
  });

  return (
    <Entrance title={t.setUp} roomy>
      <Section title={t.yourAccount}>
        <TextField control={control} name="name" label={t.yourName} autoComplete="name" />
        <FormRow>
          <TextField control={control} name="email" kind="email" label={terms.email} />
          <TextField
            control={control}
            name="password"
            kind="password"
            autoComplete="new-password"
            label={terms.password}
            helper={t.passwordHelp}
          />
        </FormRow>
      </Section>
      <Section title={t.yourBusiness}>
        <FormProvider {...form}>
          <BusinessFields prefix="business." setUpToken={token} />
        </FormProvider>
      </Section>
      {error && <Notice tone="error" message={error} />}
      <Button size="large" label={t.create} loading={saving} onPress={submit} />
    </Entrance>
  );
}
