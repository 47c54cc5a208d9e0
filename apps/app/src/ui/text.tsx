import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, typography, useAppTheme } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...rest }: TextProps) {
  const { colors } = useAppTheme();
  const isQuiet = variant === 'secondary' || variant === 'tableHead';
  const ink = colors[color ?? (isQuiet ? 'onSurfaceVariant' : 'onSurface')];
  return <NativeText {...rest} style={[variants[variant], { color: ink, textAlign: align }, style]} />;
}

/** A formatted figure whose digits line up with those above and below it. */
export function Amount({ style, ...rest }: TextProps) {
  return <Text align="right" {...rest} style={[styles.amount, style]} />;
}

const variants = StyleSheet.create({ ...typography });
const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });
