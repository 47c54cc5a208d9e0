import { type Ref, useState } from 'react';
import { type TextInputProps as NativeProps, TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { SELECTS_ON_FOCUS } from '@/platform/page';
import { sizes, spacing, typography, useAppTheme } from '../theme';
import { useFieldBox } from './field-frame';

interface CellInputProps extends Omit<NativeProps, 'onChange' | 'onChangeText' | 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  numeric?: boolean;
  /** A cell is too narrow for words, so its row shows them. */
  error?: string | undefined;
  ref?: Ref<NativeTextInput>;
}

/** A field in a row of a table. */
export function CellInput({ label, onChange, numeric, error, ...native }: CellInputProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const box = useFieldBox({ error }, isFocused);
  return (
    <View style={[box, styles.box]}>
      <NativeTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        autoComplete="off"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...(numeric && { inputMode: 'decimal', ...SELECTS_ON_FOCUS })}
        {...native}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          if (numeric) SELECTS_ON_FOCUS.onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.cell, numeric && styles.figure, { color: colors.onSurface }]}
      />
    </View>
  );
}

const { fontFamily, fontSize } = typography.body;

const styles = StyleSheet.create({
  box: { paddingLeft: 0 },
  cell: {
    fontFamily,
    fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
