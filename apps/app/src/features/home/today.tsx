import { dayOf, formatDay, formatMoney, hasMargin, queries, startOfMonth, toCents } from '@pos/core';
import { type Href, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useCan, useIsOnline } from '@/data';
import { errorText, useText } from '@/i18n';
import { homeText } from '@/i18n/home';
import {
  Amount,
  type ColorName,
  Icon,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useAppTheme,
  useIsRoomy,
  useIsWide,
} from '@/ui';
import { useReport, useToday } from '../reports';

const NAMES_SHOWN = 3;

const keptWithAmount = (detail: string): string => detail.replace(' RD$', () => '\u00a0RD$');

interface GlanceProps {
  label: string;
  href: Href;
  /** Absent until the server has answered. */
  shown: { value: string; details: string[]; color?: ColorName | undefined } | undefined;
  error: unknown;
}

/** One figure, which opens what is behind it. */
function Glance({ label, href, shown, error }: GlanceProps) {
  const t = useText(homeText);
  const [{ colors }, isRoomy, isOnline] = [useAppTheme(), useIsRoomy(), useIsOnline()];
  const details = isOnline ? (error ? [errorText(error)] : shown?.details) : [shown ? t.stale : t.offline];
  const figure = (
    <Amount variant={useIsWide() ? 'title' : 'heading'} align="left" color={shown?.color}>
      {shown?.value ?? '—'}
    </Amount>
  );
  return (
    <Touchable
      onPress={() => router.push(href)}
      style={[styles.glance, isRoomy && styles.column, { backgroundColor: colors.surface }]}
    >
      <Row>
        <Text variant={isRoomy ? 'tableHead' : 'strong'} style={styles.fill}>
          {label}
        </Text>
        {isRoomy ? <Icon name="chevron-right" size={20} /> : figure}
      </Row>
      {isRoomy && figure}
      <Text variant="secondary" numberOfLines={isRoomy ? 2 * NAMES_SHOWN : 2}>
        {(isRoomy ? details?.join('\n') : details?.map(keptWithAmount).join(' · ')) || ' '}
      </Text>
    </Touchable>
  );
}

function Sales() {
  const [t, today] = [useText(homeText), useToday()];
  const { data, error } = useReport(queries.getSalesTrend, { from: today, to: today });
  const shown = data && {
    value: formatMoney(data.totals.total),
    details: [
      t.count(data.totals.count),
      ...(hasMargin(data.totals) ? [t.margin(formatMoney(data.totals.margin))] : []),
      t.yesterday(formatMoney(data.previous.totals.total)),
    ],
  };
  return <Glance label={t.salesToday} href="/reports?period=today" shown={shown} error={error} />;
}

function OpenShifts() {
  const [t, today] = [useText(homeText), useToday()];
  const { data, error } = useReport(queries.listShifts, { status: 'open' });
  const [only, ...others] = data?.items ?? [];
  const details = data?.items.map(({ cashierName, openedAt, totals }) =>
    dayOf(openedAt) < today
      ? t.openSince(cashierName, formatDay(dayOf(openedAt)))
      : `${cashierName}: ${formatMoney(totals.sales)}`,
  );
  const shown = data && {
    value: `${data.items.length}${data.next ? '+' : ''}`,
    details: details?.length ? details : [t.noShifts],
  };
  return (
    <Glance
      label={t.openShifts}
      href={only && others.length === 0 ? `/shifts/${only.id}` : '/shifts'}
      shown={shown}
      error={error}
    />
  );
}

function OverdueDebts() {
  const t = useText(homeText);
  const { data, error } = useReport(queries.getBalanceTotals, {});
  const isOverdue = data !== undefined && toCents(data.customer.overdue) > 0;
  const shown: GlanceProps['shown'] = data && {
    value: formatMoney(data.customer.overdue),
    color: isOverdue ? 'warning' : undefined,
    details: [
      isOverdue ? t.owedToUs : t.nothingOverdue,
      ...(toCents(data.supplier.overdue) > 0 ? [t.owedByUs(formatMoney(data.supplier.overdue))] : []),
    ],
  };
  return (
    <Glance label={t.overdue} href={isOverdue ? '/accounts?only=overdue' : '/accounts'} shown={shown} error={error} />
  );
}

function LowStock() {
  const t = useText(homeText);
  const { data, error } = useReport(queries.listStock, { show: 'low' });
  const names = data?.items.slice(0, NAMES_SHOWN).map(({ name }) => name) ?? [];
  const shown: GlanceProps['shown'] = data && {
    value: `${data.items.length}${data.next ? '+' : ''}`,
    color: names.length > 0 ? 'warning' : undefined,
    details: names.length > 0 ? names : [t.nothingLow],
  };
  return <Glance label={t.lowStock} href="/stock?show=low" shown={shown} error={error} />;
}

function OwnSales() {
  const [t, today] = [useText(homeText), useToday()];
  const { data, error } = useReport(queries.getOwnSales, { from: startOfMonth(today), to: today });
  const figures = (sales: { total: string; count: number } | undefined): GlanceProps['shown'] =>
    data && { value: formatMoney(sales?.total ?? 0), details: [t.count(sales?.count ?? 0)] };
  return (
    <>
      <Glance
        label={t.ownToday}
        href="/my-sales?period=today"
        shown={figures(data?.days.find(({ day }) => day === today))}
        error={error}
      />
      <Glance label={t.ownMonth} href="/my-sales" shown={figures(data?.totals)} error={error} />
    </>
  );
}

/** How the shop stands, live, for those who read reports. A seller gets only their own sales. */
export function Today() {
  const t = useText(homeText);
  const [{ colors }, isRoomy] = [useAppTheme(), useIsRoomy()];
  const [readsReports, sells] = [useCan('reports.read'), useCan('invoices.compose')];
  if (!readsReports && !sells) return null;
  const rules = { backgroundColor: colors.outlineVariant, borderColor: colors.outlineVariant };
  return (
    <View role="group" aria-label={t.today} style={[styles.panel, rules, isRoomy && styles.sideBySide]}>
      {readsReports ? (
        <>
          <Sales />
          <OpenShifts />
          <OverdueDebts />
          <LowStock />
        </>
      ) : (
        <OwnSales />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The ground shows through the gaps as rules.
  panel: { gap: sizes.rule, borderWidth: sizes.rule, borderRadius: sizes.radius, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  glance: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  column: { flex: 1, gap: spacing.xs, justifyContent: 'flex-start' },
});
