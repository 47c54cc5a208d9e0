import { Children, type ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { spacing, useIsRoomy } from './theme';

/** Paper's Babel plugin does not follow `export … from`, which would bundle every component. */
export const Divider = PaperDivider;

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

/** Fields side by side where there is room, stacked on a phone. */
export function FormRow({ children }: { children: ReactNode }) {
  const isRoomy = useIsRoomy();
  return (
    <Column style={isRoomy && styles.sideBySide}>
      {Children.map(children, (child) => child && <View style={isRoomy && styles.share}>{child}</View>)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  sideBySide: { flexDirection: 'row' },
  share: { flex: 1 },
});
