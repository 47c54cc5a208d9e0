import {
  type Cents,
  daysOf,
  formatMoney,
  groupThousands,
  monthOf,
  type Period,
  type SalesReport,
  sumOf,
  toCents,
} from '@pos/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Amount, Column, Row, sizes, spacing, Text, useAppTheme, useIsWide } from '@/ui';
import { periodText } from './period';

const HEIGHT = 160;
const AXIS_WIDTH = 64;
/** The alpha of the earlier period's bars. */
const FADED = 'A0';
const MOST_BARS = 31;
const MOST_DAYS_BY_WEEK = 16 * 7;

interface Bar extends Period {
  cents: Cents;
}

/** Days, weeks or calendar months: as few as still fit a phone. */
function barsOf(report: SalesReport, unit: 'day' | 'week' | 'month'): Bar[] {
  const totals = new Map(report.days.map(({ day, total }) => [day, toCents(total)]));
  const groups = new Map<string | number, string[]>();
  for (const [index, day] of daysOf(report).entries()) {
    const key = { day, week: Math.floor(index / 7), month: monthOf(day) }[unit];
    groups.set(key, [...(groups.get(key) ?? []), day]);
  }
  return [...groups.values()].map((days) => ({
    from: days[0] ?? report.from,
    to: days[days.length - 1] ?? report.to,
    cents: sumOf(days, (day) => totals.get(day) ?? 0),
  }));
}

/** The least round figure that is not under `cents`, and whose half is whole pesos. */
function roundedUp(cents: Cents): Cents {
  const power = 10 ** Math.floor(Math.log10(Math.max(cents, 1000)));
  return power * ([1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find((step) => step * power >= cents) ?? 10);
}

/** The period's bars, each with the earlier period's beside it. The table under it has the same figures in words. */
export function SalesChart({ report, previous }: { report: SalesReport; previous?: SalesReport }) {
  const t = useText(reportsText);
  const [{ colors }, isWide] = [useAppTheme(), useIsWide()];
  const [chosen, setChosen] = useState<number | null>(null);
  const length = daysOf(report).length;
  const unit = length <= MOST_BARS ? 'day' : length <= MOST_DAYS_BY_WEEK ? 'week' : 'month';
  const series = [
    { period: report, bars: barsOf(report, unit), color: colors.primary },
    ...(previous ? [{ period: previous, bars: barsOf(previous, unit), color: colors.outline + FADED }] : []),
  ];
  const amounts = series.flatMap(({ bars }) => bars.map(({ cents }) => cents));
  const [top, bottom] = [roundedUp(Math.max(...amounts)), Math.min(0, ...amounts)];
  const scale = HEIGHT / (top - bottom);
  const slots = Array.from({ length: Math.max(...series.map(({ bars }) => bars.length)) }, (_, index) => index);
  const labelEvery = Math.ceil(slots.length / (isWide ? 16 : 6));
  const labelOf = (bar: Bar | undefined): string | undefined => {
    if (!bar) return undefined;
    const [month, day] = [t.month(Number(bar.from.slice(5, 7)) - 1), Number(bar.from.slice(8))];
    return unit === 'month' ? month : `${day} ${month}`;
  };

  return (
    <Column gap="sm">
      <View role="img" aria-label={t.chart[unit]} style={styles.chart}>
        {[top, top / 2, 0].map((cents) => (
          <View
            key={cents}
            style={[styles.gridLine, { top: (top - cents) * scale, borderColor: colors.outlineVariant }]}
          >
            <Amount variant="secondary" numberOfLines={1} style={styles.axis}>
              {cents >= 1e8 ? `${cents / 1e8} M` : groupThousands(String(Math.round(cents / 100)))}
            </Amount>
          </View>
        ))}
        {slots.map((slot) => (
          <Pressable
            key={slot}
            accessible={false}
            tabIndex={-1}
            onPress={() => setChosen(slot)}
            onHoverIn={() => setChosen(slot)}
            onHoverOut={() => setChosen(null)}
            style={[styles.slot, slot === chosen && { backgroundColor: colors.surfaceVariant }]}
          >
            {[...series].reverse().map(({ period, bars, color }) => {
              const cents = bars[slot]?.cents ?? 0;
              const place = { marginTop: (top - Math.max(0, cents)) * scale, height: Math.abs(cents) * scale };
              const width = period === report ? styles.bar : styles.earlierBar;
              return <View key={period.from} style={[width, place, { backgroundColor: color }]} />;
            })}
            {slot % labelEvery === 0 && (
              <Text variant="secondary" align="center" style={styles.label}>
                {labelOf(series[0]?.bars[slot])}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
      <View style={isWide && styles.legend}>
        {series.map(({ period, bars, color }) => {
          const bar = chosen === null ? undefined : bars[chosen];
          return (
            <Row key={period.from}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="secondary" style={styles.shrink}>
                {bar ? `${periodText(bar)}: ${formatMoney(bar.cents)}` : periodText(period)}
              </Text>
            </Row>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    height: HEIGHT,
    marginLeft: AXIS_WIDTH,
    marginTop: spacing.md,
    marginBottom: spacing.xl,
  },
  gridLine: { position: 'absolute', left: 0, right: 0, borderTopWidth: sizes.rule },
  axis: { position: 'absolute', top: -11, left: -AXIS_WIDTH - spacing.sm, width: AXIS_WIDTH },
  slot: { flex: 1, flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-start' },
  bar: { width: '48%', maxWidth: 44 },
  earlierBar: { width: '26%', maxWidth: 24 },
  label: { position: 'absolute', top: HEIGHT + spacing.xs, left: '50%', width: 56, marginLeft: -28 },
  legend: { flexDirection: 'row', gap: spacing.xl },
  swatch: { width: 12, height: 12, borderRadius: 2 },
  shrink: { flexShrink: 1 },
});
