import { accountEndpoints } from '@pos/core';
import { callAccount, refreshSession, useApiForm, useSaveNotice, useWorkplace } from '@/data';
import { commonText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { FormSheet, TextField, toast } from '@/ui';

export function NameSheet({ onClose }: { onClose(): void }) {
  const [t, common] = [useText(sessionText), useText(commonText)];
  const { form, control, submit, saving, error } = useApiForm({
    schema: accountEndpoints.changeName.input,
    defaultValues: { name: useWorkplace().session.user.name },
    toInput: (values) => values,
    async submit(input) {
      await callAccount(accountEndpoints.changeName, input);
      await refreshSession();
      toast(common.saved, { tone: 'success' });
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.changeName}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField
        control={control}
        name="name"
        autoComplete="name"
        label={t.yourName}
        helper={t.nameHelp}
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
