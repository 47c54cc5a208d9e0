import { certificateInput, commands, dayOf, formatDay, MAX_CERTIFICATE_BYTES, queries } from '@pos/core';
import { base64 } from '@scure/base';
import { useState } from 'react';
import { useApiForm, useBusiness, useCall, useQuery, useSaveNotice, useTask } from '@/data';
import { commonText, fieldErrorText, useText } from '@/i18n';
import { settingsText } from '@/i18n/settings';
import { pickFile } from '@/platform/files';
import { Button, FieldFrame, FormSheet, Section, SummaryRow, TextField, toast } from '@/ui';

function UploadSheet({ title, onClose }: { title: string; onClose(): void }) {
  const t = useText(settingsText);
  const common = useText(commonText);
  const [call, picking] = [useCall(), useTask()];
  const [fileName, setFileName] = useState<string>();
  const { form, control, submit, saving, error } = useApiForm({
    schema: certificateInput,
    defaultValues: { file: '', password: '' },
    toInput: (values) => values,
    async submit(input) {
      await call(commands.saveCertificate, input);
      toast(common.saved, { tone: 'success' });
      onClose();
    },
  });
  async function choose(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    setFileName(picked.name);
    // One byte too many is enough for the schema to refuse it.
    form.setValue('file', base64.encode(picked.bytes.subarray(0, MAX_CERTIFICATE_BYTES + 1)), { shouldValidate: true });
  }
  const fileError = form.formState.errors.file?.message;
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty || fileName !== undefined}
      title={title}
      onClose={onClose}
      footer={useSaveNotice(error ?? picking.error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <FieldFrame label={t.file} helper={fileName} error={fileError && fieldErrorText(fileError)}>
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
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

export function CertificateSection() {
  const t = useText(settingsText);
  const { certificateExpiresAt } = useBusiness();
  const certificate = useQuery(queries.getCertificate, {}).data?.certificate;
  const [isUploading, setIsUploading] = useState(false);
  const label = certificateExpiresAt ? t.renew : t.upload;
  return (
    <Section title={t.certificate} description={t.certificateHelp} gap="sm">
      {certificate && (
        <SummaryRow label={t.holder} detail={certificate.holderId ?? undefined} value={certificate.holderName} />
      )}
      {certificateExpiresAt && <SummaryRow label={t.expires} value={formatDay(dayOf(certificateExpiresAt))} />}
      <Button
        variant={certificateExpiresAt ? 'secondary' : 'primary'}
        icon="upload"
        label={label}
        onPress={() => setIsUploading(true)}
      />
      {isUploading && <UploadSheet title={label} onClose={() => setIsUploading(false)} />}
    </Section>
  );
}
