import { formatDay, formatMoney, type SalesReport, toCents } from '@pos/core';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import type { DataColumn } from '@/ui';
import { countText, moneyColumn } from './figures';
import { ReportList } from './report-list';

interface DayListProps<Item> {
  days: Item[];
  /** For those who may see costs. */
  margin?: { columns: DataColumn<Item>[]; words(item: Item): string | undefined };
}

/** The latest day first. */
export function DayList<Item extends SalesReport['days'][number]>({ days, margin }: DayListProps<Item>) {
  const [t, terms] = [useText(reportsText), useText(termsText)];
  const dayName = ({ day }: Item): string => `${t.weekday(new Date(day).getUTCDay())} ${formatDay(day)}`;
  return (
    <ReportList
      label={t.titles.day}
      items={[...days].reverse()}
      keyOf={({ day }) => day}
      columns={[
        { title: t.views.day, flex: 1.4, cell: dayName },
        { title: t.sales, width: 70, numeric: true, cell: ({ count }) => countText(count) },
        moneyColumn(terms.subtotal, 'subtotal'),
        moneyColumn(terms.itbis, 'taxTotal'),
        ...(days.some(({ tip }) => toCents(tip) !== 0) ? [moneyColumn(terms.tip, 'tip')] : []),
        moneyColumn(terms.total, 'total'),
        ...(margin?.columns ?? []),
      ]}
      row={(item) => ({
        title: dayName(item),
        subtitle: t.count(item.count),
        value: formatMoney(item.total),
        trailing: margin?.words(item),
      })}
    />
  );
}
