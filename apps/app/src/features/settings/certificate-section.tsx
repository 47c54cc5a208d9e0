import { certificateInput, commands, dayOf, formatDay, queries } from '@pos/core';
import { useState } from 'react';
import { useApiForm, useBusiness, useCall, useQuery, useSaveNotice } from '@/data';
import { commonText, useText } from '@/i18n';
import { settingsText } from '@/i18n/settings';
import { Button, FormSheet, Section, SummaryRow, toast } from '@/ui';
import { CertificateFields } from './certificate-fields';

function UploadSheet({ title, onClose }: { title: string; onClose(): void }) {
  const common = useText(commonText);
  const call = useCall();
  const { form, submit, saving, error } = useApiForm({
    schema: certificateInput,
    defaultValues: { file: '', password: '' },
    toInput: (values) => values,
    async submit(input) {
      await call(commands.saveCertificate, input);
      toast(common.saved, { tone: 'success' });
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={title}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <CertificateFields form={form} onSubmit={submit} />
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
