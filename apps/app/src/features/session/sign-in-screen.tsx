import { accountEndpoints, signInInput } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import useSWR from 'swr';
import { api, signIn, useApiForm, useSessionStore } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { connection } from '@/platform/connection';
import { Button, Notice, TextField } from '@/ui';
import { Entrance } from './entrance';
import { ServerRow } from './server-row';

export function SignInScreen() {
  const t = useText(sessionText);
  const terms = useText(termsText);
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const [isSlow, setIsSlow] = useState(false);
  const { data: setUp } = useSWR(connection.serverUrl() || null, () => api.call(accountEndpoints.getSetUp, {}));
  const { control, submit, saving, error } = useApiForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    toInput: (values) => values,
    async submit(input) {
      await signIn(input).catch((failure: unknown) => {
        if (!(failure instanceof Unreachable && failure.reason === 'timeout')) throw failure;
        setIsSlow(true);
        return signIn(input).finally(() => setIsSlow(false));
      });
    },
  });
  if (isSignedIn) return <Redirect href="/" />;

  return (
    <Entrance title={t.signIn}>
      {setUp?.pending && <Notice tone="info" message={t.setUpPending} />}
      <TextField control={control} name="email" kind="email" label={terms.email} onSubmitEditing={submit} />
      <TextField control={control} name="password" kind="password" label={terms.password} onSubmitEditing={submit} />
      {isSlow && <Notice tone="info" message={t.slow} />}
      {error && <Notice tone="error" message={error} />}
      <Button size="large" label={t.enter} loading={saving} onPress={submit} />
      <ServerRow />
    </Entrance>
  );
}
