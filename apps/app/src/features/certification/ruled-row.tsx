import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, sizes, spacing, useAppTheme } from '@/ui';

/** A line of a list inside a step. Its words wrap, where a `ListRow` would cut DGII's messages and addresses short. */
export function RuledRow({ children, end }: { children: ReactNode; end?: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <Row wrap justify="flex-end" style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <View style={styles.words}>{children}</View>
      {end && <Row gap="xs">{end}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, rowGap: 0, paddingVertical: spacing.xs, borderBottomWidth: sizes.rule },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
