import { type Email, emailInput, formatDateTime } from '@pos/core';
import { useRef } from 'react';
import { useApiForm } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { documentsText } from '@/i18n/documents';
import { newId } from '@/platform/ids';
import { FormSheet, Notice, TextField, type Tone } from '@/ui';

const TONES: Record<Email['status'], Tone> = {
  queued: 'info',
  sent: 'success',
  saved: 'warning',
  failed: 'error',
  undeliverable: 'error',
};

const attemptInput = emailInput.pick({ id: true, to: true });

interface EmailSheetProps {
  recipient: { email: string | null; emailInvalid?: boolean } | undefined;
  /** Those already asked for, newest first. */
  emails: Email[] | undefined;
  /** Why nothing can be sent yet. */
  obstacle?: string | undefined;
  send(attempt: { id: string; to: string }): Promise<unknown>;
  onClose(): void;
}

export function EmailSheet({ recipient, emails = [], obstacle, send, onClose }: EmailSheetProps) {
  const t = useText(documentsText);
  const [terms, { emailInvalid }] = [useText(termsText), useText(customersText)];
  const common = useText(commonText);
  // Kept until the server answers, so that sending again after a lost reply sends one message.
  const attempt = useRef({ id: '', to: '' });
  const { form, control, submit, saving, error } = useApiForm({
    schema: attemptInput,
    defaultValues: { to: recipient?.email ?? '' },
    toInput({ to }) {
      if (!attempt.current.id || attempt.current.to !== to) attempt.current = { id: newId(), to };
      return { ...attempt.current };
    },
    async submit(input, values) {
      await send(input);
      attempt.current.id = '';
      form.reset(values);
    },
  });
  function retry({ to }: Email): void {
    form.setValue('to', to);
    submit();
  }
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.sendEmail}
      onClose={onClose}
      primaryAction={{
        label: t.send,
        icon: 'send-outline',
        disabled: Boolean(obstacle),
        loading: saving,
        onPress: submit,
      }}
    >
      {obstacle && <Notice tone="warning" message={obstacle} />}
      <TextField
        control={control}
        name="to"
        kind="email"
        autoComplete="off"
        label={terms.email}
        helper={recipient?.emailInvalid ? emailInvalid : undefined}
        onSubmitEditing={submit}
      />
      {error && <Notice tone="error" title={t.emails.failed} message={error} />}
      {emails.map((email) => (
        <Notice
          key={email.id}
          tone={TONES[email.status]}
          title={t.emails[email.status]}
          message={[
            `${email.to} · ${formatDateTime(email.requestedAt)}`,
            ...(email.status === 'saved' ? [t.savedHelp] : []),
          ].join('\n')}
          action={
            email.status === 'failed' && email === emails[0]
              ? { label: common.retry, onPress: () => retry(email) }
              : undefined
          }
        />
      ))}
    </FormSheet>
  );
}
