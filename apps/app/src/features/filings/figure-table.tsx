import { formatMoney, groupThousands, type Period, type Selection } from '@pos/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { Amount, Icon, Section, sizes, spacing, Text, Touchable, useAppTheme, useIsRoomy } from '@/ui';
import { showEntries } from './entry-list';

export interface FigureRow {
  box?: number;
  label: string;
  count?: number | null;
  base?: string | null;
  /** As it is to be shown. */
  value: string;
  isTotal?: boolean;
  figure?: Selection | null;
}

function Line({
  box,
  label,
  count = null,
  base = null,
  value,
  isTotal,
  figure,
  period,
}: FigureRow & { period: Period }) {
  const t = useText(filingsText);
  const [{ colors }, isRoomy] = [useAppTheme(), useIsRoomy()];
  const variant = isTotal ? 'strong' : 'body';
  const detail = [count ? t.documents(count) : '', count && base ? formatMoney(base) : ''].filter(Boolean).join(' · ');
  const style = [
    styles.line,
    { borderColor: colors.outlineVariant },
    isTotal && { backgroundColor: colors.background },
  ];
  const cells = (
    <>
      {box !== undefined && (
        <Amount variant="tableHead" style={styles.box}>
          {box}
        </Amount>
      )}
      <View style={styles.fill}>
        <Text variant={variant}>{label}</Text>
        {!isRoomy && detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {isRoomy && count !== null && <Amount variant={variant}>{groupThousands(String(count))}</Amount>}
      {isRoomy && base !== null && (
        <Amount variant={variant} style={styles.money}>
          {formatMoney(base)}
        </Amount>
      )}
      <Amount variant={variant} style={isRoomy && styles.money}>
        {value}
      </Amount>
      <View style={styles.arrow}>{figure && <Icon name="chevron-right" size={20} />}</View>
    </>
  );
  return figure ? (
    <Touchable style={style} onPress={() => showEntries(figure, period, label)}>
      {cells}
    </Touchable>
  ) : (
    <View style={style}>{cells}</View>
  );
}

interface FigureTableProps {
  title: string;
  description?: string;
  period: Period;
  rows: FigureRow[];
  /** Stands above the rows. */
  children?: ReactNode;
}

/** Figures that each open the documents behind them. */
export function FigureTable({ title, description, period, rows, children }: FigureTableProps) {
  const { columns } = useText(filingsText);
  const [{ colors }, isRoomy] = [useAppTheme(), useIsRoomy()];
  return (
    <Section title={title} description={description} padded={false}>
      {children && <View style={styles.above}>{children}</View>}
      {isRoomy && rows.some(({ base }) => base) && (
        <View style={[styles.line, styles.head, { backgroundColor: colors.surfaceVariant }]}>
          <Amount variant="tableHead" style={styles.fill}>
            {columns.count}
          </Amount>
          {[columns.base, columns.tax].map((heading) => (
            <Amount key={heading} variant="tableHead" style={styles.money}>
              {heading}
            </Amount>
          ))}
          <View style={styles.arrow} />
        </View>
      )}
      <View style={styles.rows}>
        {rows.map((row) => (
          <Line key={row.label} {...row} period={period} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: { padding: spacing.lg, paddingBottom: spacing.sm },
  rows: { marginBottom: -sizes.rule },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.rule,
  },
  head: { minHeight: 0, borderBottomWidth: 0 },
  box: { width: 18, marginRight: spacing.xs },
  money: { width: 160 },
  arrow: { width: 20 },
});
