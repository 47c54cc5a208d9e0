import { commands, formatDateTime, type MonthStanding, reopeningInput } from '@pos/core';
import { useState } from 'react';
import { useApiForm, useCall, useCan, useSaveNotice, useTask } from '@/data';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { newId } from '@/platform/ids';
import { Button, Column, FormSheet, Notice, Row, Section, Sheet, Text, TextField, toast } from '@/ui';
import { useLongCall } from '../spreadsheets';
import { FileButtons } from './downloads';
import { monthName, unresolvedIn } from './months';

interface ClosingProps {
  standing: MonthStanding;
  onChanged(): unknown;
}

export function CloseSheet({ standing, onChanged, onClose }: ClosingProps & { onClose(): void }) {
  const t = useText(filingsText);
  const [call, task] = [useLongCall(), useTask()];
  const [id] = useState(newId);
  const unresolved = unresolvedIn(standing);
  const close = () =>
    task.run(async () => {
      await call(commands.closeMonth, { id, month: standing.month });
      await onChanged();
      toast(t.closedDone);
      onClose();
    });
  return (
    <Sheet
      visible
      title={t.closeTitle(monthName(standing.month))}
      onClose={onClose}
      footer={useSaveNotice(task.error)}
      primaryAction={{ label: t.close, icon: 'lock-outline', loading: task.isRunning, onPress: close }}
    >
      <Text>{t.closeHelp}</Text>
      {unresolved > 0 && <Notice tone="warning" message={t.unresolved(unresolved)} />}
      {standing.previousCreditFrom === 'nowhere' && <Notice tone="info" message={t.noPreviousCredit} />}
    </Sheet>
  );
}

function ReopenSheet({ id, onChanged, onClose }: { id: string; onChanged(): unknown; onClose(): void }) {
  const t = useText(filingsText);
  const call = useCall();
  const { form, control, submit, saving, error } = useApiForm({
    schema: reopeningInput,
    defaultValues: { reason: '' },
    toInput: ({ reason }) => ({ id, reason }),
    async submit(input) {
      await call(commands.reopenMonth, input);
      await onChanged();
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.reopen}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.reopen, icon: 'lock-open-variant-outline', loading: saving, onPress: submit }}
    >
      <Text>{t.reopenHelp}</Text>
      <TextField control={control} name="reason" autoFocus label={t.reason} />
    </FormSheet>
  );
}

export function ClosingsSection({ standing, onChanged }: ClosingProps) {
  const t = useText(filingsText);
  const mayReopen = useCan('months.reopen');
  const [reopeningId, setReopeningId] = useState<string | null>(null);
  const [shownId, setShownId] = useState<string | null>(null);
  const files = [
    ['606', t.names[606]],
    ['607-summary', t.norm607],
    ['607', t.whole607],
    ['608', t.names[608]],
  ] as const;
  return (
    <Section title={t.history}>
      {standing.closings.map(({ id, closedBy, closedAt, reopened }) => (
        <Row key={id} wrap justify="space-between">
          <Column gap="xs" style={{ flexShrink: 1 }}>
            <Text variant="strong">{t.closedBy(closedBy, formatDateTime(closedAt))}</Text>
            {reopened && <Text>{t.reopenedBy(reopened.by, formatDateTime(reopened.at), reopened.reason)}</Text>}
          </Column>
          {reopened && <Button variant="secondary" label={t.keptFiles} onPress={() => setShownId(id)} />}
          {!reopened && mayReopen && (
            <Button
              variant="secondary"
              icon="lock-open-variant-outline"
              label={t.reopen}
              onPress={() => setReopeningId(id)}
            />
          )}
        </Row>
      ))}
      {reopeningId && <ReopenSheet id={reopeningId} onChanged={onChanged} onClose={() => setReopeningId(null)} />}
      {shownId && (
        <Sheet visible title={t.keptFiles} onClose={() => setShownId(null)}>
          {files.map(([file, title]) => (
            <Column key={file} gap="xs">
              <Text variant="strong">{title}</Text>
              <FileButtons standing={standing} file={file} title={title} closingId={shownId} />
            </Column>
          ))}
        </Sheet>
      )}
    </Section>
  );
}
