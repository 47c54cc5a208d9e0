import { dayOf, fieldErrorsOf, periodInput, queries } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, useShop } from '@/data';
import { fieldErrorText, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { DateInput, FormRow, Screen } from '@/ui';
import { ItbisSheetButton } from './downloads';
import { ItbisSummary } from './itbis-summary';
import { useReading } from './use-reading';

export function ItbisPeriodScreen() {
  const t = useText(filingsText);
  const today = dayOf(useShop().now());
  const { from = `${today.slice(0, 7)}-01`, to = today } = useLocalSearchParams<{ from?: string; to?: string }>();
  const [period, setPeriod] = useState({ from, to });
  const { error: invalid } = periodInput.safeParse(period);
  const { data, error, mutate } = useReading(queries.getItbisReport, invalid ? null : period);
  const problems = invalid ? fieldErrorsOf(invalid) : [];
  return (
    <Screen title={t.periodTitle} back="/taxes" actions={!invalid && <ItbisSheetButton {...period} />}>
      <FormRow>
        {(['from', 'to'] as const).map((name) => {
          const problem = problems.find(({ field }) => field === name);
          return (
            <DateInput
              key={name}
              label={t[name]}
              value={period[name]}
              error={problem && fieldErrorText(problem.code)}
              onChange={(day) => setPeriod({ ...period, [name]: day })}
            />
          );
        })}
      </FormRow>
      {data ? <ItbisSummary report={data} /> : !invalid && <Pending error={error} onRetry={mutate} />}
    </Screen>
  );
}
