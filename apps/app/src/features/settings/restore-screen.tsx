import { commands, formatDateTime, formatEncf, queries, type Restore, resumeInput, suggestedNext } from '@pos/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Pending, useApiForm, useCall, useQuery, useSaveNotice, useTask } from '@/data';
import { useText } from '@/i18n';
import { backupsText } from '@/i18n/backups';
import { Button, confirm, EmptyState, ListRow, Notice, Screen, Section, StatusChip, Text, TextField } from '@/ui';
import { readSequenceNumber } from './ranges-section';
import { RestoredRangeSection } from './restored-range';

const BACK = '/settings/backups';
/** DGII is asked about over a hundred numbers of each range. */
const ASKING_MS = 5 * 60_000;

function Devices({ devices }: Pick<Restore, 'devices'>) {
  const t = useText(backupsText);
  return (
    <Section title={t.tills} description={t.tillsHelp} padded={devices.length === 0}>
      {devices.length === 0 && <Text variant="secondary">{t.noTills}</Text>}
      {devices.map(({ id, name, personName, hasReplayed }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={personName}
          trailing={
            <StatusChip tone={hasReplayed ? 'success' : 'warning'} label={hasReplayed ? t.replayed : t.notReplayed} />
          }
        />
      ))}
    </Section>
  );
}

function AskDgii({ isAsked }: { isAsked: boolean }) {
  const t = useText(backupsText);
  const [call, task] = [useCall(), useTask()];
  return (
    <Section title={t.dgii} description={t.dgiiHelp} gap="md">
      {isAsked && !task.error && <Notice tone="success" message={t.dgiiAnswered} />}
      {task.error && <Notice tone="error" message={task.error} />}
      <Button
        variant="secondary"
        icon="cloud-search-outline"
        label={isAsked ? t.askAgain : t.askDgii}
        loading={task.isRunning}
        onPress={() => task.run(() => call(commands.askDgiiAboutRanges, {}, ASKING_MS))}
      />
    </Section>
  );
}

function Resume({ restore }: { restore: Restore }) {
  const t = useText(backupsText);
  const call = useCall();
  const { ranges, devices, waitingSales } = restore;
  const isAsked = ranges.every(({ dgiiAsked }) => dgiiAsked);
  const silent = devices.filter(({ hasReplayed }) => !hasReplayed).length;
  const doubts = [silent > 0 && t.tillsMissing(silent), !isAsked && t.dgiiMissing].filter(Boolean);
  const { form, control, submit, saving, error } = useApiForm({
    schema: resumeInput,
    defaultValues: { ranges: ranges.map((range) => ({ next: String(suggestedNext(range, restore)) })) },
    toInput: (values) => ({
      ranges: ranges.map(({ id, ecfType }, index) => ({
        id,
        next: readSequenceNumber(values.ranges[index]?.next ?? '', ecfType),
      })),
      withoutDgii: !isAsked,
    }),
    async submit(input) {
      const message = [...doubts, doubts.length > 0 ? t.atYourRisk : t.confirmSure].join(' ');
      if (await confirm({ title: t.resumeTitle, message, confirmLabel: t.confirm }))
        await call(commands.resumeNumbering, input);
    },
  });
  // Suggestions follow what the tills and DGII say, except where the person has typed.
  const { dirtyFields, errors } = form.formState;
  useEffect(() => {
    for (const [index, range] of restore.ranges.entries()) {
      const defaultValue = String(suggestedNext(range, restore));
      if (!dirtyFields.ranges?.[index]?.next) form.resetField(`ranges.${index}.next`, { defaultValue });
    }
  }, [restore, form, dirtyFields]);

  return (
    <Screen
      title={t.resumeTitle}
      back={BACK}
      width="form"
      footer={useSaveNotice(error ?? (errors.ranges ? t.checkNumbers : null))}
      primaryAction={{ label: t.confirm, loading: saving, onPress: submit }}
    >
      <Notice
        tone="warning"
        icon="backup-restore"
        title={t.fromBackup(formatDateTime(restore.backupAt))}
        message={waitingSales > 0 ? `${t.whatIsLost} ${t.waitingSales(waitingSales)}` : t.whatIsLost}
      />
      <Devices devices={devices} />
      {ranges.length > 0 && <AskDgii isAsked={isAsked} />}
      {ranges.map((range, index) => (
        <RestoredRangeSection key={range.id} range={range}>
          <TextField
            control={control}
            name={`ranges.${index}.next`}
            kind="code"
            label={t.next(range.ecfType)}
            helper={
              range.lowestNext > range.end ? t.exhausted : t.nextHelp(formatEncf(range.ecfType, range.lowestNext))
            }
          />
        </RestoredRangeSection>
      ))}
      <Notice
        tone="info"
        message={t.missingRange}
        action={{ label: t.addRange, onPress: () => router.push('/settings/fiscal') }}
      />
    </Screen>
  );
}

export function RestoreScreen() {
  const t = useText(backupsText);
  const { data, error, mutate } = useQuery(queries.getRestore, {});
  const restore = data?.restore;
  if (restore && !restore.confirmed)
    return <Resume key={restore.ranges.map(({ id }) => id).join()} restore={restore} />;
  return (
    <Screen title={t.restore} back={BACK} width="form">
      {!data && <Pending error={error} onRetry={mutate} />}
      {restore === null && <EmptyState icon="backup-restore" title={t.neverRestored} />}
      {restore?.confirmed && (
        <>
          <Notice
            tone="success"
            message={t.confirmedBy(restore.confirmed.byName, formatDateTime(restore.confirmed.at))}
          />
          <Notice
            tone="info"
            icon="backup-restore"
            title={t.fromBackup(formatDateTime(restore.backupAt))}
            message={t.whatIsLost}
          />
          <Devices devices={restore.devices} />
          {restore.ranges.map((range) => (
            <RestoredRangeSection key={range.id} range={range} />
          ))}
        </>
      )}
    </Screen>
  );
}
