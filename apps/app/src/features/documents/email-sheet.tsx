import { commands, type Document, type Email, emailInput, formatDateTime, queries } from '@pos/core';
import { useRef } from 'react';
import { useApiForm, useCall, useQuery, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { documentsText } from '@/i18n/documents';
import { newId } from '@/platform/ids';
import { Notice, Sheet, TextField, type Tone } from '@/ui';

const TONES: Record<Email['status'], Tone> = {
  queued: 'info',
  sent: 'success',
  saved: 'warning',
  failed: 'error',
  undeliverable: 'error',
};

export function EmailSheet({ document, onClose }: { document: Document; onClose(): void }) {
  const t = useText(documentsText);
  const [terms, { emailInvalid }] = [useText(termsText), useText(customersText)];
  const common = useText(commonText);
  const call = useCall();
  const customer = useShopState(({ customers }) => customers.get(document.customerId ?? ''));
  const isOnServer = document.number !== null;
  const emails = useQuery(queries.listEmails, isOnServer ? { id: document.id } : null).data?.items ?? [];
  // Kept until the server answers, so that sending again after a lost reply sends one message.
  const attempt = useRef({ id: '', to: '' });
  const { form, control, submit, saving, error } = useApiForm({
    schema: emailInput,
    defaultValues: { to: customer?.email ?? '' },
    toInput({ to }) {
      if (!attempt.current.id || attempt.current.to !== to) attempt.current = { id: newId(), to };
      return { ...attempt.current, documentId: document.id };
    },
    async submit(input) {
      await call(commands.emailDocument, input);
      attempt.current.id = '';
    },
  });
  function retry({ to }: Email): void {
    form.setValue('to', to);
    submit();
  }
  return (
    <Sheet
      visible
      title={t.sendEmail}
      onClose={onClose}
      primaryAction={{ label: t.send, icon: 'send-outline', disabled: !isOnServer, loading: saving, onPress: submit }}
    >
      {!isOnServer && <Notice tone="warning" message={t.emailNeedsServer} />}
      <TextField
        control={control}
        name="to"
        kind="email"
        autoComplete="off"
        label={terms.email}
        helper={customer?.emailInvalid ? emailInvalid : undefined}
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
    </Sheet>
  );
}
