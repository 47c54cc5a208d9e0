import { formatDay, formatMoney, type SalesReport, toCents } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Amount, Column, DataList, EmptyState, Row, Section, Text, useAppTheme } from '@/ui';

type DayRow = SalesReport['days'][number];

function Figure({ label, value, large }: { label: string; value: string; large?: boolean }) {
  return (
    <Column gap="xs" accessible style={large && styles.lead}>
      <Text variant="tableHead">{label}</Text>
      <Amount variant={large ? 'display' : 'heading'} align="left">
        {value}
      </Amount>
    </Column>
  );
}

export function SalesTable({ report: { days, totals } }: { report: SalesReport }) {
  const t = useText(reportsText);
  const terms = useText(termsText);
  const { colors } = useAppTheme();
  const best = Math.max(1, ...days.map(({ total }) => toCents(total)));
  const hasTips = toCents(totals.tip) > 0;
  const bar = ({ total }: DayRow) => (
    <View style={[styles.bar, { width: `${(100 * toCents(total)) / best}%`, backgroundColor: colors.primary }]} />
  );
  const money = (title: string, key: 'subtotal' | 'taxTotal' | 'tip' | 'total') => ({
    title,
    numeric: true,
    cell: (row: DayRow) => formatMoney(row[key]),
  });
  return (
    <>
      <Section>
        <Row wrap gap="xl" style={styles.figures}>
          <Figure large label={t.sold} value={formatMoney(totals.total)} />
          <Figure label={t.sales} value={String(totals.count)} />
          <Figure label={terms.subtotal} value={formatMoney(totals.subtotal)} />
          <Figure label={terms.itbis} value={formatMoney(totals.taxTotal)} />
          {hasTips && <Figure label={terms.tip} value={formatMoney(totals.tip)} />}
        </Row>
      </Section>
      <DataList
        scroll={false}
        label={t.title}
        items={days}
        keyOf={({ day }) => day}
        columns={[
          { title: t.day, width: 110, cell: ({ day }) => formatDay(day) },
          { title: t.share, flex: 2, cell: bar },
          { title: t.sales, width: 70, numeric: true, cell: ({ count }) => count },
          money(terms.subtotal, 'subtotal'),
          money(terms.itbis, 'taxTotal'),
          ...(hasTips ? [money(terms.tip, 'tip')] : []),
          money(terms.total, 'total'),
        ]}
        row={(row) => ({
          title: formatDay(row.day),
          subtitle: `${t.count(row.count)} · ${terms.itbis} ${formatMoney(row.taxTotal)}`,
          value: formatMoney(row.total),
          trailing: <View style={styles.track}>{bar(row)}</View>,
        })}
        empty={<EmptyState icon="chart-bar" title={t.empty} message={t.emptyHelp} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  lead: { flexGrow: 1, flexBasis: 280 },
  bar: { height: 8, minWidth: 2, borderRadius: 2 },
  track: { width: 96, alignItems: 'flex-end', paddingVertical: 4 },
});
