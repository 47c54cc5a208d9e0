import { addDays, dayOf, fieldErrorsOf, monthRange, periodInput, queries } from '@pos/core';
import { useState } from 'react';
import { Pending, useQuery, useShop } from '@/data';
import { fieldErrorText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { DateInput, FormRow, Screen, Tabs } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { SalesTable } from './sales-table';

const PERIODS = ['today', 'month', 'lastMonth', 'custom'] as const;

export function ReportsScreen() {
  const t = useText(reportsText);
  const today = dayOf(useShop().now());
  const month = monthRange(today.slice(0, 7));
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const [custom, setCustom] = useState({ from: month.from, to: today });
  const lastMonth = monthRange(addDays(month.from, -1).slice(0, 7));
  const range = { today: { from: today, to: today }, month, lastMonth, custom }[period];
  const { error: invalid } = periodInput.safeParse(range);
  const { data, error, mutate } = useQuery(queries.getSalesReport, invalid ? null : range);

  const dateInput = (name: 'from' | 'to') => {
    const problem = invalid && fieldErrorsOf(invalid).find(({ field }) => field === name);
    return (
      <DateInput
        label={t[name]}
        value={custom[name]}
        error={problem && fieldErrorText(problem.code)}
        onChange={(day) => setCustom({ ...custom, [name]: day })}
      />
    );
  };
  const options = PERIODS.map((value) => ({ value, label: t.periods[value] }));
  return (
    <Screen
      title={t.title}
      back="/"
      actions={!invalid && <ExportButton endpoint={queries.exportSales} title={t.title} filters={range} />}
      toolbar={<Tabs label={t.period} options={options} value={period} onChange={setPeriod} />}
    >
      {period === 'custom' && (
        <FormRow>
          {dateInput('from')}
          {dateInput('to')}
        </FormRow>
      )}
      {data ? <SalesTable report={data} /> : !invalid && <Pending error={error} onRetry={mutate} />}
    </Screen>
  );
}
