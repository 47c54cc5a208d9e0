import { commands, type InboxItem, inboxRefusalInput, queries } from '@pos/core';
import { useState } from 'react';
import { useApiForm, useCall, useSaveNotice, useTask } from '@/data';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { shareFile } from '@/platform/files';
import { Button, confirm, FormSheet, Notice, Row, Text, TextField } from '@/ui';

function RefusalSheet({ item: { id, encf }, onClose }: { item: InboxItem; onClose(): void }) {
  const t = useText(inboxText);
  const call = useCall();
  const refusal = useApiForm({
    schema: inboxRefusalInput,
    defaultValues: { reason: '' },
    toInput: ({ reason }) => ({ id, reason }),
    submit: (input) => call(commands.refuseReceived, input).then(onClose),
  });
  return (
    <FormSheet
      visible
      title={t.refuseTitle(encf)}
      isDirty={refusal.form.formState.isDirty}
      onClose={onClose}
      footer={useSaveNotice(refusal.error)}
      primaryAction={{ label: t.refuse, icon: 'cancel', loading: refusal.saving, onPress: refusal.submit }}
    >
      <Text>{t.final}</Text>
      <TextField control={refusal.control} name="reason" label={t.reason} maxLength={250} />
    </FormSheet>
  );
}

export function ReceivedActions({ item }: { item: InboxItem }) {
  const t = useText(inboxText);
  const [call, task] = [useCall(), useTask()];
  const [isRefusing, setIsRefusing] = useState(false);
  const { id } = item;
  const isUndecided = item.standing === 'valid' && !item.decision;
  const action = (label: string, work: () => Promise<unknown>) => ({
    label,
    disabled: task.isRunning,
    onPress: () => task.run(work),
  });

  async function approve(): Promise<void> {
    const isSure = await confirm({ title: t.approveTitle, message: t.final, confirmLabel: t.approve });
    if (isSure) await call(commands.approveReceived, { id });
  }
  async function download(): Promise<void> {
    const bytes = await call(queries.getReceivedXml, { id });
    await shareFile({ name: `${item.issuerTaxId}${item.encf}.xml`, mimeType: 'application/xml', bytes });
  }
  return (
    <>
      {task.error && <Notice tone="error" message={task.error} />}
      <Row wrap>
        {isUndecided && <Button variant="secondary" icon="check" {...action(t.approve, approve)} />}
        {isUndecided && !item.purchaseId && (
          <Button variant="secondary" icon="cancel" label={t.refuse} onPress={() => setIsRefusing(true)} />
        )}
        {item.tray !== 'done' && (
          <Button
            variant="text"
            icon="archive-outline"
            {...action(t.file, () => call(commands.fileReceived, { id }))}
          />
        )}
        <Button variant="text" icon="download" {...action(t.xml, download)} />
      </Row>
      {isRefusing && <RefusalSheet item={item} onClose={() => setIsRefusing(false)} />}
    </>
  );
}
