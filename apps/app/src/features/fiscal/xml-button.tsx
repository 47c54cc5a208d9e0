import { useTask } from '@/data';
import { useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { shareFile } from '@/platform/files';
import { Button, Notice } from '@/ui';

export function XmlButton({ name, load }: { name: string; load(): Promise<Uint8Array> }) {
  const { xml } = useText(documentsText);
  const task = useTask();
  const share = async (): Promise<void> => shareFile({ name, mimeType: 'application/xml', bytes: await load() });
  return (
    <>
      <Button
        variant="text"
        icon="tray-arrow-down"
        label={xml}
        loading={task.isRunning}
        onPress={() => task.run(share)}
      />
      {task.error && <Notice tone="error" message={task.error} />}
    </>
  );
}
