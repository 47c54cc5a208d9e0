import { dayOf, periodInput, queries, startOfMonth } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, useShop } from '@/data';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { Screen } from '@/ui';
import { PeriodDates } from '../reports';
import { ItbisSheetButton } from './downloads';
import { ItbisSummary } from './itbis-summary';
import { useReading } from './use-reading';

export function ItbisPeriodScreen() {
  const t = useText(filingsText);
  const today = dayOf(useShop().now());
  const { from = startOfMonth(today), to = today } = useLocalSearchParams<{ from?: string; to?: string }>();
  const [period, setPeriod] = useState({ from, to });
  const { error: invalid } = periodInput.safeParse(period);
  const { data, error, mutate } = useReading(queries.getItbisReport, invalid ? null : period);
  return (
    <Screen
      title={t.tabs.itbis}
      subtitle={t.otherPeriod}
      back="/taxes"
      actions={!invalid && <ItbisSheetButton {...period} />}
    >
      <PeriodDates period={period} onChange={setPeriod} />
      {data ? <ItbisSummary report={data} /> : !invalid && <Pending error={error} onRetry={mutate} />}
    </Screen>
  );
}
