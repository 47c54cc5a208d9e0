import { type BackupStatus, formatDateTime, groupThousands, isBackupOverdue, queries } from '@pos/core';
import { router } from 'expo-router';
import { Pending, useQuery, useShop } from '@/data';
import { useText } from '@/i18n';
import { backupsText } from '@/i18n/backups';
import { Icon, type IconName, ListRow, Notice, Row, Screen, Section, StatusChip, SummaryRow, Text } from '@/ui';

const formatSize = (bytes: number): string =>
  bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${groupThousands(String(Math.round(bytes / 1e6)))} MB`;

function BackupChip({ status }: { status: BackupStatus }) {
  const t = useText(backupsText);
  const isOverdue = isBackupOverdue(status, useShop().now());
  if (status.failure) return <StatusChip tone="error" label={t.failed} />;
  if (!status.last) return null;
  return <StatusChip tone={isOverdue ? 'warning' : 'success'} label={isOverdue ? t.overdue : t.upToDate} />;
}

/** For the list of Settings. */
export function BackupsRow() {
  const t = useText(backupsText);
  const { data } = useQuery(queries.getBackupStatus, {}, { live: false });
  return (
    <ListRow
      icon="database-clock-outline"
      title={t.title}
      subtitle={data && (data.last ? t.lastOn(formatDateTime(data.last.madeAt)) : t.none)}
      trailing={data && <BackupChip status={data} />}
      onPress={() => router.push('/settings/backups')}
    />
  );
}

function LastBackup({ status }: { status: BackupStatus }) {
  const t = useText(backupsText);
  const { last, failure, dailyKept } = status;
  const isOverdue = isBackupOverdue(status, useShop().now());
  const isFirstDue = !last && dailyKept !== null;
  return (
    <Section title={t.last} action={<BackupChip status={status} />} gap="md">
      {failure && <Notice tone="error" message={t.failures[failure.reason](formatDateTime(failure.at))} />}
      {!failure && isOverdue && (
        <Notice tone={isFirstDue ? 'info' : 'warning'} message={isFirstDue ? t.firstSoon : t.overdueHelp} />
      )}
      {last && <SummaryRow label={t.madeAt} value={formatDateTime(last.madeAt)} />}
      {last && <SummaryRow label={t.size} value={formatSize(last.sizeBytes)} />}
      <Text variant="secondary">{dailyKept ? t.daily(dailyKept) : t.byOperator}</Text>
    </Section>
  );
}

function Advice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" style={{ alignItems: 'flex-start' }}>
      <Icon name={icon} color="primary" />
      <Text style={{ flex: 1 }}>{text}</Text>
    </Row>
  );
}

export function BackupsScreen() {
  const t = useText(backupsText);
  const { data, error, mutate } = useQuery(queries.getBackupStatus, {});
  const restore = useQuery(queries.getRestore, {}).data?.restore;
  return (
    <Screen title={t.title} back="/settings" width="form">
      {restore && (
        <Section padded={false}>
          <ListRow
            icon="backup-restore"
            title={t.restore}
            subtitle={t.restoredOn(formatDateTime(restore.restoredAt))}
            trailing={
              <StatusChip
                tone={restore.confirmed ? 'success' : 'error'}
                label={restore.confirmed ? t.resumed : t.waiting}
              />
            }
            onPress={() => router.push('/settings/restore')}
          />
        </Section>
      )}
      {data ? <LastBackup status={data} /> : <Pending error={error} onRetry={mutate} />}
      <Section title={t.keep} gap="md">
        <Advice icon="usb-flash-drive-outline" text={t.keepCopy} />
        <Advice icon="key-outline" text={t.keepKey} />
        <Advice icon="cash-register" text={t.keepTills} />
      </Section>
    </Screen>
  );
}
