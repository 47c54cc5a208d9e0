import { deadlinesOf, FILE_FORMATS, formatDay, formatMoney, type MonthStanding, toCents } from '@pos/core';
import { router } from 'expo-router';
import { textOf, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { Column, FormRow, ListRow, Notice, Section } from '@/ui';
import { CheckSection } from './check-section';
import { ClosingsSection } from './closing';
import { useFirstDay } from './months';

/** As the IT-1 has it. */
export function outcomeOf({ itbis: { form } }: MonthStanding): { value: string; trailing: string } {
  const t = textOf(filingsText);
  const { payable = '0.00', carriedForward = '0.00' } = form ?? {};
  return toCents(payable) === 0 && toCents(carriedForward) > 0
    ? { value: formatMoney(carriedForward), trailing: t.inFavour }
    : { value: formatMoney(payable), trailing: t.toPay };
}

export const isNilMonth = ({ records, itbis }: MonthStanding): boolean =>
  (['sales', 'withheldByCustomers', 'withheldFromSuppliers'] as const).every(
    (name) => itbis.figures[name].count === 0,
  ) && Object.values(records).every((count) => count === 0);

function StatusNotice({ standing }: { standing: MonthStanding }) {
  const t = useText(filingsText);
  if (standing.status === 'running') return <Notice tone="info" icon="progress-clock" message={t.runningHelp} />;
  if (standing.status === 'closed') return <Notice tone="success" icon="lock-outline" message={t.closedHelp} />;
  return null;
}

interface MonthTabProps {
  standing: MonthStanding;
  isChecking: boolean;
  onChanged(): unknown;
}

export function MonthTab({ standing, isChecking, onChanged }: MonthTabProps) {
  const t = useText(filingsText);
  const { records, closings, month, status } = standing;
  const [deadlines, firstDay] = [deadlinesOf(month), useFirstDay()];
  const show = (tab: string) => (): void => router.setParams({ tab });
  return (
    <>
      <StatusNotice standing={standing} />
      {firstDay && firstDay > `${month}-01` && <Notice tone="warning" message={t.startedOn(formatDay(firstDay))} />}
      {status !== 'running' && isNilMonth(standing) && (
        <Notice tone="warning" title={t.nilTitle} message={t.nilMonth} />
      )}
      <FormRow>
        <CheckSection standing={standing} isChecking={isChecking} onCheck={onChanged} />
        <Column>
          <Section title={t.returns} padded={false}>
            {FILE_FORMATS.map((format) => (
              <ListRow
                key={format}
                title={t.names[format]}
                subtitle={(format === '606' ? t.dueOn : t.ifOwed)(formatDay(deadlines.files))}
                value={records[format] > 0 ? t.records(records[format]) : t.nil}
                onPress={show(format)}
              />
            ))}
            <ListRow
              title={t.names.it1}
              subtitle={t.dueOn(formatDay(deadlines.it1))}
              {...outcomeOf(standing)}
              onPress={show('itbis')}
            />
          </Section>
          {closings.length > 0 && <ClosingsSection standing={standing} onChanged={onChanged} />}
        </Column>
      </FormRow>
    </>
  );
}
