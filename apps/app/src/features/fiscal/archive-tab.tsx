import { groupThousands, queries, toHttpRequest } from '@pos/core';
import { useState } from 'react';
import { Pending, useBusiness, useIsOnline, useQuery, useTask, useWorkplace } from '@/data';
import { useText } from '@/i18n';
import { calendarText } from '@/i18n/calendar';
import { fiscalText } from '@/i18n/fiscal';
import { downloadFile } from '@/platform/download';
import { Button, EmptyState, ListRow, Notice, Section } from '@/ui';

export function ArchiveTab() {
  const [t, calendar] = [useText(fiscalText), useText(calendarText)];
  const [{ membership }, { rnc }, isOnline, task] = [useWorkplace(), useBusiness(), useIsOnline(), useTask()];
  const { data, error, mutate } = useQuery(queries.listArchiveMonths, {});
  const [asked, setAsked] = useState<string>();
  const download = (month: string): Promise<void> =>
    task.run(() => {
      setAsked(month);
      const { url } = toHttpRequest(queries.getArchive, { month }, membership.id);
      return downloadFile({ path: url, name: `e-CF-${rnc}-${month}.zip`, mimeType: queries.getArchive.output });
    });
  return (
    <>
      {task.error && <Notice tone="error" message={task.error} />}
      <Section title={t.archive} description={t.archiveHelp} padded={false}>
        {!data && <Pending error={error} onRetry={mutate} />}
        {data?.items.length === 0 && <EmptyState icon="folder-zip-outline" title={t.none} message={t.noArchiveHelp} />}
        {data?.items.map(({ month, valid }) => {
          const name = calendar.month(Number(month.slice(5)), month.slice(0, 4));
          return (
            <ListRow
              key={month}
              title={name.charAt(0).toUpperCase() + name.slice(1)}
              subtitle={t.validCount(valid, groupThousands(String(valid)))}
              trailing={
                <Button
                  variant="secondary"
                  icon="tray-arrow-down"
                  label={t.download}
                  accessibilityLabel={`${t.download} ${name}`}
                  loading={task.isRunning && asked === month}
                  disabled={!isOnline}
                  onPress={() => download(month)}
                />
              }
            />
          );
        })}
      </Section>
    </>
  );
}
