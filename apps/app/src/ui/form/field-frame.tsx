import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { sizes, spacing, useAppTheme } from '../theme';

export interface FieldProps {
  label: string;
  helper?: string;
  /** Already worded; it replaces the helper. */
  error?: string;
  disabled?: boolean;
  hideLabel?: boolean;
}

interface FieldFrameProps extends FieldProps {
  noteId?: string;
  children: ReactNode;
}

/** The label above a control and the help or error below it. The control carries the accessible name. */
export function FieldFrame({ label, helper, error, hideLabel, noteId, children }: FieldFrameProps) {
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Row id={noteId} role="alert" aria-live="polite" gap="xs" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color="error" />
          <Text variant="secondary" color="error" style={styles.shrink}>
            {error}
          </Text>
        </Row>
      ) : helper ? (
        <Text id={noteId} variant="secondary">
          {helper}
        </Text>
      ) : null}
    </Column>
  );
}

export function useFieldBox(
  { error, disabled }: Pick<FieldProps, 'error' | 'disabled'>,
  isFocused = false,
): StyleProp<ViewStyle> {
  const { colors } = useAppTheme();
  const accent = error ? colors.error : colors.primary;
  return [
    styles.box,
    {
      backgroundColor: disabled ? colors.surfaceVariant : colors.surface,
      borderColor: error || isFocused ? accent : colors.outline,
    },
    isFocused && { outlineStyle: 'solid', outlineWidth: 1, outlineColor: accent },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target + 2 * sizes.rule,
    paddingLeft: spacing.md,
    borderWidth: sizes.rule,
    borderRadius: sizes.radius,
  },
  error: { alignItems: 'flex-start' },
  shrink: { flexShrink: 1 },
});
