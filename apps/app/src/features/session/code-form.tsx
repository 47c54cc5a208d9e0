import { CODE_RULES, codeSignInInput, field } from '@pos/core';
import { useState } from 'react';
import { sendCode, signInWithCode, useApiForm, useTask } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { Button, Notice, Text, TextField } from '@/ui';

export type CodePurpose = 'signIn' | 'reset' | 'invitation';

interface CodeFormProps {
  purpose: CodePurpose;
  email: string;
  /** For someone who is signed in: their address is fixed, and they stay in this business. */
  businessId?: string;
  onDone(): void;
}

const resetInput = codeSignInInput.extend({ newPassword: field.newPassword });

/** Asks for a code and signs in with it. An invitation has already brought one. */
export function CodeForm({ purpose, email, businessId, onDone }: CodeFormProps) {
  const [t, terms, common] = [useText(sessionText), useText(termsText), useText(commonText)];
  const isInvitation = purpose === 'invitation';
  const [hasCode, setHasCode] = useState(isInvitation);
  const [sent, setSent] = useState<{ to: string; delivery: 'sent' | 'saved' }>();
  const [lastTried, setLastTried] = useState<'sending' | 'entering'>();
  const sending = useTask();
  const entering = useApiForm({
    schema: purpose === 'reset' ? resetInput : codeSignInInput,
    defaultValues: { email, code: '', newPassword: '' },
    toInput: (values) => values,
    submit: (input) => signInWithCode(input, businessId).then(onDone),
  });
  const { form, control } = entering;

  function enter(): void {
    setLastTried('entering');
    entering.submit();
  }
  function send(): void {
    setLastTried('sending');
    void sending.run(async () => {
      if (!(await form.trigger('email', { shouldFocus: true }))) return;
      const to = field.email.parse(form.getValues('email'));
      setSent({ to, ...(await sendCode(to)) });
      form.resetField('code');
      setHasCode(true);
    });
  }

  const minutes = CODE_RULES.signInMinutes;
  const error = lastTried === 'sending' ? sending.error : entering.error;
  const errorNotice = error && <Notice tone="error" message={error} />;
  const emailField = !businessId && (
    <TextField
      control={control}
      name="email"
      kind="email"
      label={terms.email}
      onSubmitEditing={hasCode ? enter : send}
    />
  );
  if (!hasCode) {
    return (
      <>
        <Text color="onSurfaceVariant">{t.codeIntro}</Text>
        {emailField}
        {errorNotice}
        <Button size="large" label={t.sendCode} loading={sending.isRunning} onPress={send} />
        <Button variant="text" label={t.haveCode} onPress={() => setHasCode(true)} />
      </>
    );
  }
  return (
    <>
      {sent ? (
        <Notice tone="info" message={sent.delivery === 'sent' ? t.codeSent(sent.to, minutes) : t.codeSaved(minutes)} />
      ) : (
        isInvitation && <Text color="onSurfaceVariant">{t.invitationIntro}</Text>
      )}
      {emailField}
      <TextField
        control={control}
        name="code"
        kind="digits"
        size="large"
        autoComplete="one-time-code"
        autoFocus={Boolean(email || sent)}
        label={t.code}
        helper={t.codeHelp}
        onSubmitEditing={enter}
      />
      {purpose !== 'signIn' && (
        <TextField
          control={control}
          name="newPassword"
          kind="password"
          autoComplete="new-password"
          label={isInvitation ? t.optionalPassword : t.newPassword}
          helper={isInvitation ? t.optionalPasswordHelp : `${t.passwordHelp}. ${t.passwordSignsOut}`}
          onSubmitEditing={enter}
        />
      )}
      {errorNotice}
      <Button size="large" label={businessId ? common.save : t.enter} loading={entering.saving} onPress={enter} />
      <Button variant="text" label={t.sendAnother} loading={sending.isRunning} onPress={send} />
    </>
  );
}
