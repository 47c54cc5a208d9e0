import {
  byMonth,
  type Day,
  dayOf,
  deadlinesOf,
  type MonthStanding,
  monthAfter,
  monthBefore,
  monthOf,
  sumOf,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useBusiness, useShop } from '@/data';
import { textOf, useText } from '@/i18n';
import { calendarText } from '@/i18n/calendar';
import { filingsText } from '@/i18n/filings';
import { IconButton, type IconName, Row, StatusChip, Text, type Tone } from '@/ui';

export const monthName = (month: string): string =>
  textOf(calendarText).month(Number(month.slice(5)), month.slice(0, 4));

/** The day on which the business was set up here. */
export function useFirstDay(): Day | undefined {
  const { createdAt } = useBusiness();
  return createdAt && dayOf(createdAt);
}

/** The month in the address; by default the last one, if it was worked here and its returns are not yet due. */
export function useMonth(): string {
  const today = dayOf(useShop().now());
  const { month } = useLocalSearchParams<{ month?: string }>();
  const last = monthBefore(monthOf(today));
  const isLastPending = monthOf(useFirstDay() ?? '') <= last && today <= deadlinesOf(last).it1;
  return byMonth.safeParse({ month }).data?.month ?? (isLastPending ? last : monthOf(today));
}

export function MonthStepper({ month }: { month: string }) {
  const t = useText(calendarText);
  const current = monthOf(dayOf(useShop().now()));
  const name = monthName(month);
  const show = (next: string) => (): void => router.setParams({ month: next });
  return (
    <Row gap="xs" style={styles.stepper}>
      <IconButton outlined icon="chevron-left" label={t.previousMonth} onPress={show(monthBefore(month))} />
      <Text variant="heading" align="center" aria-live="polite" style={styles.name}>
        {name.charAt(0).toUpperCase() + name.slice(1)}
      </Text>
      <IconButton
        outlined
        icon="chevron-right"
        label={t.nextMonth}
        disabled={month >= current}
        onPress={show(monthAfter(month))}
      />
    </Row>
  );
}

const LOOKS: Record<MonthStanding['status'], { tone: Tone; icon?: IconName }> = {
  running: { tone: 'info', icon: 'progress-clock' },
  open: { tone: 'warning', icon: 'lock-open-variant-outline' },
  closed: { tone: 'success', icon: 'lock-outline' },
  flagged: { tone: 'error' },
};

export function MonthChip({ status }: Pick<MonthStanding, 'status'>) {
  return <StatusChip {...LOOKS[status]} label={useText(filingsText).statuses[status]} />;
}

export const isClosed = ({ status }: MonthStanding): boolean => status === 'closed' || status === 'flagged';

export const unresolvedIn = ({ findings }: MonthStanding): number =>
  sumOf(findings, ({ severity, count }) => (severity === 'doubtful' ? 0 : count));

const styles = StyleSheet.create({ stepper: { flexGrow: 1, maxWidth: 400, flexBasis: 280 }, name: { flex: 1 } });
