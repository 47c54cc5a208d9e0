import { queries } from '@pos/core';
import { useState } from 'react';
import { useTask } from '@/data';
import { useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { pickFile, shareFile } from '@/platform/files';
import { Button, Notice } from '@/ui';
import { useLongCall } from '../spreadsheets';

export function SignXml() {
  const t = useText(certificationText);
  const [call, task] = [useLongCall(), useTask()];
  const [signed, setSigned] = useState<string | null>(null);
  async function sign(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    await task.run(async () => {
      setSigned(null);
      const bytes = await call(queries.signPortalXml, { file: file.bytes });
      const name = `${file.name.replace(/\.xml$/i, '')}-${t.signedSuffix}.xml`;
      await shareFile({ name, mimeType: 'application/xml', bytes });
      setSigned(name);
    });
  }
  return (
    <>
      <Button icon="draw-pen" label={t.signXml} loading={task.isRunning} onPress={sign} />
      {task.error && <Notice tone="error" message={task.error} />}
      {signed && <Notice tone="success" message={t.signed(signed)} />}
    </>
  );
}
