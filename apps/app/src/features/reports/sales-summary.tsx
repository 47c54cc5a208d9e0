import {
  COMPARISONS,
  type Comparison,
  formatMoney,
  hasMargin,
  marginPercent,
  multiplyDivide,
  type SalesTrend,
  toCents,
} from '@pos/core';
import { StyleSheet } from 'react-native';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Button, Row, Section, spacing, Text } from '@/ui';
import { Change, countText, Figure, Figures, NONE, percentText } from './figures';
import { periodText } from './period';
import { SalesChart } from './sales-chart';

interface SalesSummaryProps {
  trend: SalesTrend;
  against: Comparison;
  onCompare(against: Comparison): void;
}

export function SalesSummary({ trend, against, onCompare }: SalesSummaryProps) {
  const [t, terms] = [useText(reportsText), useText(termsText)];
  const { totals, previous } = trend;
  const other = COMPARISONS.find((name) => name !== against) ?? against;
  const average = totals.count > 0 && multiplyDivide(toCents(totals.total) + toCents(totals.returned), 1, totals.count);
  const hasChart = trend.from !== trend.to && trend.days.length + previous.days.length > 0;
  return (
    <Section>
      <Figures>
        <Figure large label={t.sold} value={formatMoney(totals.total)}>
          <Row wrap>
            <Change now={totals.total} before={previous.totals.total} />
            <Text variant="secondary">{t.was(formatMoney(previous.totals.total))}</Text>
          </Row>
        </Figure>
        <Figure label={t.margin} value={hasMargin(totals) ? formatMoney(totals.margin) : NONE}>
          {marginPercent(totals) !== null && (
            <Text variant="secondary">{t.ofSales(percentText(marginPercent(totals)))}</Text>
          )}
        </Figure>
        <Figure label={t.sales} value={countText(totals.count)}>
          {average !== false && <Text variant="secondary">{t.average(formatMoney(average))}</Text>}
        </Figure>
        <Figure label={t.returns} value={formatMoney(totals.returned)}>
          {toCents(totals.returned) > 0 && <Text variant="secondary">{t.deducted}</Text>}
        </Figure>
        <Figure label={terms.itbis} value={formatMoney(totals.taxTotal)} />
        {toCents(totals.tip) !== 0 && <Figure label={terms.tip} value={formatMoney(totals.tip)} />}
      </Figures>
      {toCents(totals.uncosted) > 0 && <Text variant="secondary">{t.uncosted(formatMoney(totals.uncosted))}</Text>}
      {hasChart ? (
        <SalesChart report={trend} previous={previous} />
      ) : (
        <Text variant="secondary">{t.comparedWith(periodText(previous))}</Text>
      )}
      <Row justify="flex-end" style={styles.comparison}>
        <Button
          variant="text"
          icon="compare-horizontal"
          label={t.compareWith[other]}
          onPress={() => onCompare(other)}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ comparison: { marginVertical: -spacing.md } });
