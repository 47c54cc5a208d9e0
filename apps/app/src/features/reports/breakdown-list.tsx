import {
  type Breakdown,
  type BreakdownRow,
  type Comparison,
  formatMoney,
  formatTaxId,
  groupThousands,
  hasMargin,
  type Period,
  queries,
} from '@pos/core';
import { useState } from 'react';
import { Pending } from '@/data';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Segmented, Text } from '@/ui';
import { Change, countText, moneyColumn, NONE, useMarginColumns, usePreviousColumns } from './figures';
import { ReportList } from './report-list';
import { useReport } from './use-report';

const ORDERS = ['total', 'margin'] as const;

export function BreakdownList({ by, period }: { by: Breakdown; period: Period & { against: Comparison } }) {
  const [t, terms] = [useText(reportsText), useText(termsText)];
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('total');
  const { data, error, mutate } = useReport(queries.getSalesBreakdown, { ...period, by, order });
  const [margin, previous] = [useMarginColumns<BreakdownRow>(), usePreviousColumns<BreakdownRow>()];
  const nameOf = ({ name }: BreakdownRow): string => name ?? (by === 'product' ? terms.tip : terms.anonymous);
  const codeOf = ({ code }: BreakdownRow): string | null => (code && by === 'customer' ? formatTaxId(code) : code);
  const detailOf = (row: BreakdownRow): string =>
    [codeOf(row), row.unit && terms.units[row.unit]].filter(Boolean).join(' · ');
  const named = (row: BreakdownRow) => (
    <>
      <Text variant="strong" numberOfLines={2}>
        {nameOf(row)}
      </Text>
      {detailOf(row) !== '' && <Text variant="secondary">{detailOf(row)}</Text>}
    </>
  );
  return (
    <ReportList
      label={t.titles[by]}
      items={data?.rows ?? []}
      rest={data?.rest}
      empty={data ? undefined : <Pending error={error} onRetry={mutate} />}
      keyOf={({ key }) => key}
      wordsOf={(row) => [nameOf(row), row.code, codeOf(row)]}
      filter={
        <Segmented
          label={t.order}
          options={ORDERS.map((value) => ({ value, label: t.orders[value] }))}
          value={order}
          onChange={setOrder}
        />
      }
      columns={[
        { title: t.views[by], flex: 2.4, cell: named },
        by === 'product'
          ? { title: t.qty, numeric: true, cell: ({ qty }) => (qty ? groupThousands(qty) : NONE) }
          : { title: t.sales, numeric: true, width: 70, cell: ({ count }) => countText(count) },
        moneyColumn(terms.total, 'total'),
        ...margin,
        ...previous,
      ]}
      row={(row) => ({
        title: nameOf(row),
        subtitle: [
          row.qty ? `× ${groupThousands(row.qty)}` : t.count(row.count),
          hasMargin(row) && t.marginOf(formatMoney(row.margin)),
        ]
          .filter(Boolean)
          .join(' · '),
        value: formatMoney(row.total),
        trailing: <Change now={row.total} before={row.previousTotal} />,
      })}
    />
  );
}
