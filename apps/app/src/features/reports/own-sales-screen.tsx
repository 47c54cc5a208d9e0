import { formatMoney, queries } from '@pos/core';
import { Pending } from '@/data';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Screen, Section, Text } from '@/ui';
import { DayList } from './day-list';
import { countText, Figure, Figures } from './figures';
import { CustomDates, PeriodTabs, periodText, usePeriod } from './period';
import { SalesChart } from './sales-chart';
import { useReport } from './use-report';

export function OwnSalesScreen() {
  const [t, terms] = [useText(reportsText), useText(termsText)];
  const choice = usePeriod();
  const { period } = choice;
  const { data, error, mutate } = useReport(queries.getOwnSales, period);
  return (
    <Screen
      title={t.ownSales}
      subtitle={period ? periodText(period) : undefined}
      back="/"
      toolbar={<PeriodTabs {...choice} />}
    >
      <CustomDates {...choice} />
      {data && (
        <Section>
          <Figures>
            <Figure large label={t.sold} value={formatMoney(data.totals.total)}>
              <Text variant="secondary">{t.netOfReturns}</Text>
            </Figure>
            <Figure label={t.sales} value={countText(data.totals.count)} />
            <Figure label={terms.subtotal} value={formatMoney(data.totals.subtotal)} />
          </Figures>
          {data.from !== data.to && data.days.length > 0 && <SalesChart report={data} />}
        </Section>
      )}
      {data ? <DayList days={data.days} /> : period && <Pending error={error} onRetry={mutate} />}
    </Screen>
  );
}
