import { accountEndpoints, passwordChangeInput } from '@pos/core';
import { useState } from 'react';
import { callAccount, useApiForm, useWorkplace } from '@/data';
import { commonText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { Button, FormSheet, Notice, Sheet, TextField, toast } from '@/ui';
import { CodeForm } from './code-form';

/** The current password proves who is asking; with none, or a forgotten one, a code does. */
export function PasswordSheet({ onClose }: { onClose(): void }) {
  const [t, common] = [useText(sessionText), useText(commonText)];
  const { session, membership } = useWorkplace();
  const { email, hasPassword } = session.user;
  const [isByCode, setIsByCode] = useState(!hasPassword);
  function done(): void {
    toast(t.passwordSaved);
    onClose();
  }
  const { form, control, submit, saving, error } = useApiForm({
    schema: passwordChangeInput,
    defaultValues: { password: '', newPassword: '' },
    toInput: (values) => values,
    submit: (input) => callAccount(accountEndpoints.changePassword, input).then(done),
  });
  const title = hasPassword ? t.changePassword : t.createPassword;
  if (isByCode) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <CodeForm purpose="reset" email={email} businessId={membership.id} onDone={done} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={title}
      onClose={onClose}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="password" kind="password" label={t.currentPassword} autoFocus />
      <TextField
        control={control}
        name="newPassword"
        kind="password"
        autoComplete="new-password"
        label={t.newPassword}
        helper={`${t.passwordHelp}. ${t.passwordSignsOut}`}
        onSubmitEditing={submit}
      />
      {error && <Notice tone="error" message={error} />}
      <Button variant="text" label={t.forgotPassword} onPress={() => setIsByCode(true)} />
    </FormSheet>
  );
}
