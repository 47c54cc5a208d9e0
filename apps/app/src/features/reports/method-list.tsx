import { type Comparison, formatMoney, type MethodRow, type Period, percentOf, queries, toCents } from '@pos/core';
import { Pending } from '@/data';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Text } from '@/ui';
import { Change, moneyColumn, percentText, usePreviousColumns } from './figures';
import { ReportList } from './report-list';
import { useReport } from './use-report';

export function MethodList({ period }: { period: Period & { against: Comparison } }) {
  const [t, terms] = [useText(reportsText), useText(termsText)];
  const { data, error, mutate } = useReport(queries.getSalesByMethod, period);
  const previous = usePreviousColumns<MethodRow>();
  if (!data) return <Pending error={error} onRetry={mutate} />;
  const shareOf = ({ total }: MethodRow): string => percentText(percentOf(toCents(total), toCents(data.total)));
  return (
    <>
      <ReportList
        label={t.titles.method}
        items={data.rows}
        keyOf={({ method }) => method}
        columns={[
          { title: t.views.method, flex: 1.4, cell: ({ method }) => terms.methods[method] },
          moneyColumn(t.charged, 'charged'),
          moneyColumn(t.returns, 'returned'),
          moneyColumn(terms.total, 'total'),
          { title: '%', numeric: true, width: 64, cell: shareOf },
          ...previous,
        ]}
        row={(row) => ({
          title: terms.methods[row.method],
          subtitle: toCents(data.total) > 0 ? t.ofTotal(shareOf(row)) : undefined,
          value: formatMoney(row.total),
          trailing: <Change now={row.total} before={row.previousTotal} />,
        })}
      />
      {data.rows.length > 0 && <Text variant="secondary">{t.methodsHelp}</Text>}
    </>
  );
}
