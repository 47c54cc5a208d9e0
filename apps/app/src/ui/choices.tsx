import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { sizes, spacing, useAppTheme } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Two to four short options, all in view. The chosen one is underlined, so colour is not its only mark. */
export function Segmented<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.segments, { borderColor: colors.outline, backgroundColor: colors.surface }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const isDisabled = disabled || option.disabled;
        const ink = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: sizes.rule, borderColor: colors.outline },
              isSelected && { backgroundColor: colors.primaryContainer, boxShadow: `inset 0 -2px ${colors.primary}` },
              isDisabled && styles.disabled,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <Text variant="strong" color={ink} align="center" style={styles.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderWidth: sizes.rule, borderRadius: sizes.radius, overflow: 'hidden' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  disabled: { opacity: 0.55 },
});
