import { Children, type ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, useIsWide } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface RowProps extends ColumnProps {
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

export function Column({ gap = 'lg', style, ...rest }: ColumnProps) {
  return <View {...rest} style={[{ gap: spacing[gap] }, style]} />;
}

export function Row({ gap = 'sm', justify, wrap, style, ...rest }: RowProps) {
  return (
    <View {...rest} style={[styles.row, { gap: spacing[gap], justifyContent: justify }, wrap && styles.wrap, style]} />
  );
}

/** Fields side by side when wide, stacked on a phone. */
export function FormRow({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Column style={isWide && styles.sideBySide}>
      {Children.map(children, (child) => child && <View style={isWide && styles.share}>{child}</View>)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  sideBySide: { flexDirection: 'row' },
  share: { flex: 1 },
});
