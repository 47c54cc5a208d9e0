import { MAX_CERTIFICATE_BYTES } from '@pos/core';
import { base64 } from '@scure/base';
import { useState } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTask } from '@/data';
import { fieldErrorText, useText } from '@/i18n';
import { settingsText } from '@/i18n/settings';
import { pickFile } from '@/platform/files';
import { Button, FieldFrame, TextField } from '@/ui';

/** `file` is in Base64. */
type Values = { file: string; password: string };

interface CertificateFieldsProps<Form extends Values> {
  form: UseFormReturn<Form>;
  /** Until a file is chosen. */
  helper?: string | undefined;
  onSubmit(): void;
}

export function CertificateFields<Form extends Values>({ form, helper, onSubmit }: CertificateFieldsProps<Form>) {
  const [t, picking] = [useText(settingsText), useTask()];
  const [fileName, setFileName] = useState<string>();
  const { control, setValue } = form as unknown as UseFormReturn<Values>;
  async function choose(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    setFileName(picked.name);
    // One byte too many is enough for the schema to refuse it.
    setValue('file', base64.encode(picked.bytes.subarray(0, MAX_CERTIFICATE_BYTES + 1)), {
      shouldValidate: true,
      shouldDirty: true,
    });
  }
  const fileError = useFormState({ control }).errors.file?.message;
  return (
    <>
      <FieldFrame
        label={t.file}
        helper={fileName ?? helper}
        error={picking.error ?? (fileError && fieldErrorText(fileError))}
      >
        <Button
          variant="secondary"
          icon="file-certificate-outline"
          label={t.chooseFile}
          onPress={() => picking.run(choose)}
        />
      </FieldFrame>
      <TextField
        control={control}
        name="password"
        kind="password"
        autoComplete="off"
        label={t.certificatePassword}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
