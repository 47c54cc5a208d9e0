import {
  type FiguresWithMargin,
  formatMoney,
  groupThousands,
  hasMargin,
  marginPercent,
  percentChange,
} from '@pos/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Amount, Column, type DataColumn, Icon, Row, Text, useIsWide } from '@/ui';

export const NONE = '—';
export const percentText = (percent: number | null): string =>
  percent === null ? NONE : `${groupThousands(String(percent))} %`;
export const countText = (count: number): string => groupThousands(String(count));

export const moneyColumn = <Key extends string>(title: string, key: Key): DataColumn<Record<Key, string | null>> => ({
  title,
  numeric: true,
  flex: 1.3,
  cell(item) {
    const amount: string | null = item[key];
    return amount === null ? NONE : formatMoney(amount);
  },
});

export function useMarginColumns<Item extends FiguresWithMargin>(): DataColumn<Item>[] {
  const t = useText(reportsText);
  return [
    { ...moneyColumn(t.margin, 'margin'), cell: (item) => (hasMargin(item) ? formatMoney(item.margin) : NONE) },
    { title: '%', numeric: true, width: 64, cell: (item) => percentText(marginPercent(item)) },
  ];
}

/** Up or down on the earlier period. Nothing, when there is nothing to compare with. */
export function Change({ now, before }: { now: string; before: string }) {
  const t = useText(reportsText);
  const percent = percentChange(now, before);
  if (percent === null) return null;
  const color = percent > 0 ? 'success' : percent < 0 ? 'error' : 'onSurfaceVariant';
  const size = percentText(Math.abs(percent));
  return (
    <Row gap="xs" accessible role="img" aria-label={percent < 0 ? t.down(size) : t.up(size)}>
      <Icon name={percent > 0 ? 'arrow-up' : percent < 0 ? 'arrow-down' : 'equal'} size={16} color={color} />
      <Amount variant="label" color={color}>
        {size}
      </Amount>
    </Row>
  );
}

export function usePreviousColumns<Item extends { total: string; previousTotal: string }>(): DataColumn<Item>[] {
  const t = useText(reportsText);
  return [
    moneyColumn(t.before, 'previousTotal'),
    {
      title: t.change,
      numeric: true,
      width: 88,
      cell: (item) => <Change now={item.total} before={item.previousTotal} />,
    },
  ];
}

export function Figure({
  label,
  value,
  large,
  children,
}: {
  label: string;
  value: string;
  large?: boolean;
  children?: ReactNode;
}) {
  const lead = useIsWide() ? styles.lead : styles.ownLine;
  return (
    <Column gap="xs" accessible style={large ? lead : styles.figure}>
      <Text variant="tableHead">{label}</Text>
      <Amount variant={large ? 'display' : 'heading'} align="left">
        {value}
      </Amount>
      {children}
    </Column>
  );
}

export function Figures({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="lg" style={styles.figures}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  lead: { flexGrow: 2, flexShrink: 1, flexBasis: 300 },
  ownLine: { width: '100%' },
  figure: { flexGrow: 1, flexBasis: 136 },
});
