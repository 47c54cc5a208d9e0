import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Column, Row } from './layout';
import { Amount, Text } from './text';
import { type ColorName, sizes, spacing, useAppTheme } from './theme';

interface SectionProps {
  title?: string;
  description?: string;
  action?: ReactNode;
  /** Turn off for rows that run from edge to edge. */
  padded?: boolean;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ title, description, action, padded = true, gap = 'lg', style, children }: SectionProps) {
  const { colors } = useAppTheme();
  const rule = { borderColor: colors.outlineVariant };
  return (
    <View style={[styles.panel, rule, { backgroundColor: colors.surface }, style]}>
      {title ? (
        <Row style={[styles.head, rule]}>
          <View style={styles.titles}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {description ? <Text variant="secondary">{description}</Text> : null}
          </View>
          {action}
        </Row>
      ) : null}
      {padded ? (
        <Column gap={gap} style={styles.body}>
          {children}
        </Column>
      ) : (
        <>
          {children}
          <View style={styles.tuck} />
        </>
      )}
    </View>
  );
}

interface SummaryRowProps {
  label: string;
  value: string;
  detail?: string;
  /** A total sits under a rule, as in an account book. */
  emphasis?: 'strong' | 'total';
  /** Turn off for a total that already has a rule above it. */
  ruled?: boolean;
  color?: ColorName;
}

export function SummaryRow({ label, value, detail, emphasis, ruled = true, color }: SummaryRowProps) {
  const { colors } = useAppTheme();
  const isTotal = emphasis === 'total';
  const weight = emphasis ? 'strong' : 'body';
  return (
    <Row
      accessible
      gap="lg"
      justify="space-between"
      style={isTotal && ruled && [styles.total, { borderColor: colors.outline }]}
    >
      <View style={styles.shrink}>
        <Text variant={weight} color={color ?? (emphasis ? 'onSurface' : 'onSurfaceVariant')}>
          {label}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      <Amount variant={isTotal ? 'title' : weight} color={color} style={styles.figure}>
        {value}
      </Amount>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: sizes.rule, borderRadius: sizes.radius, overflow: 'hidden' },
  head: { paddingHorizontal: spacing.lg, borderBottomWidth: sizes.rule },
  titles: { flex: 1, paddingVertical: spacing.md },
  // Hides the last row's rule under the panel's border.
  tuck: { marginTop: -sizes.rule },
  body: { padding: spacing.lg },
  total: { borderTopWidth: sizes.rule, paddingTop: spacing.sm },
  shrink: { flexShrink: 1 },
  figure: { maxWidth: '70%' },
});
