import { accountEndpoints, signInInput } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import useSWR from 'swr';
import { api, signIn, useApiForm, useSessionStore } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { connection } from '@/platform/connection';
import { Button, Column, Notice, TextField } from '@/ui';
import { CodeForm, type CodePurpose } from './code-form';
import { Entrance } from './entrance';
import { ServerRow } from './server-row';

export function SignInScreen() {
  const t = useText(sessionText);
  const terms = useText(termsText);
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  // An invitation's link opens its form even where someone is signed in, as on a shop's shared computer.
  const { invited } = useLocalSearchParams<{ invited?: string }>();
  const [purpose, setPurpose] = useState<CodePurpose | null>(invited ? 'invitation' : null);
  const [isSlow, setIsSlow] = useState(false);
  const { data: setUp } = useSWR(connection.serverUrl() || null, () => api.call(accountEndpoints.getSetUp, {}));
  const { form, control, submit, saving, error } = useApiForm({
    schema: signInInput,
    defaultValues: { email: String(invited ?? ''), password: '' },
    toInput: (values) => values,
    async submit(input) {
      await signIn(input).catch((failure: unknown) => {
        if (!(failure instanceof Unreachable && failure.reason === 'timeout')) throw failure;
        setIsSlow(true);
        return signIn(input).finally(() => setIsSlow(false));
      });
    },
  });
  if (isSignedIn && !(invited && purpose)) return <Redirect href="/" />;

  if (purpose) {
    return (
      <Entrance title={t.codeTitles[purpose]}>
        <CodeForm purpose={purpose} email={form.getValues('email')} onDone={() => invited && router.replace('/')} />
        <Button variant="text" icon="arrow-left" label={t.withPassword} onPress={() => setPurpose(null)} />
      </Entrance>
    );
  }
  return (
    <Entrance title={t.signIn}>
      {setUp?.pending && <Notice tone="info" message={t.setUpPending} />}
      <TextField control={control} name="email" kind="email" label={terms.email} onSubmitEditing={submit} />
      <TextField control={control} name="password" kind="password" label={terms.password} onSubmitEditing={submit} />
      {isSlow && <Notice tone="info" message={t.slow} />}
      {error && <Notice tone="error" message={error} />}
      <Button size="large" label={t.enter} loading={saving} onPress={submit} />
      <Button variant="secondary" icon="email-outline" label={t.withCode} onPress={() => setPurpose('signIn')} />
      <Column gap="xs">
        <Button variant="text" label={t.forgotPassword} onPress={() => setPurpose('reset')} />
        <Button variant="text" label={t.haveInvitation} onPress={() => setPurpose('invitation')} />
      </Column>
      <ServerRow />
    </Entrance>
  );
}
