import {
  type Comparison,
  formatMoney,
  hasMargin,
  type Period,
  queries,
  SALES_VIEWS,
  type SalesTrend,
  type SalesView,
} from '@pos/core';
import { Pending } from '@/data';
import { useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Tabs } from '@/ui';
import { BreakdownList } from './breakdown-list';
import { DayList } from './day-list';
import { useMarginColumns } from './figures';
import { MethodList } from './method-list';
import { SalesSummary } from './sales-summary';
import { useReport } from './use-report';

type DayRow = SalesTrend['days'][number];

interface SalesReportProps {
  period: Period & { against: Comparison };
  onCompare(against: Comparison): void;
  view: SalesView;
  onView(view: SalesView): void;
}

export function SalesReport({ period, onCompare, view, onView }: SalesReportProps) {
  const t = useText(reportsText);
  const { data, error, mutate } = useReport(queries.getSalesTrend, period);
  const margin = {
    columns: useMarginColumns<DayRow>(),
    words: (day: DayRow) => (hasMargin(day) ? t.marginOf(formatMoney(day.margin)) : undefined),
  };
  if (!data) return <Pending error={error} onRetry={mutate} />;
  return (
    <>
      <SalesSummary trend={data} against={period.against} onCompare={onCompare} />
      <Tabs
        label={t.salesBy}
        options={SALES_VIEWS.map((value) => ({ value, label: t.views[value] }))}
        value={view}
        onChange={onView}
      />
      {view === 'day' ? (
        <DayList days={data.days} margin={margin} />
      ) : view === 'method' ? (
        <MethodList period={period} />
      ) : (
        <BreakdownList key={view} by={view} period={period} />
      )}
    </>
  );
}
