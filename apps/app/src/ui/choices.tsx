import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle = middles[String(value)];
  // On a narrow screen the chosen tab may lie past the edge.
  useEffect(() => {
    if (width && middle) strip.current?.scrollTo({ x: Math.max(0, middle - width / 2), animated: false });
  }, [width, middle]);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      role="tablist"
      aria-label={label}
      style={{ borderBottomWidth: sizes.rule, borderColor: colors.outlineVariant }}
    >
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {options.map((option) => {
          const isSelected = option.value === value;
          const ink = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              onLayout={({ nativeEvent: { layout } }) =>
                setMiddles((known) => ({ ...known, [String(option.value)]: layout.x + layout.width / 2 }))
              }
              aria-selected={isSelected}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.choice,
                styles.tab,
                isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
              ]}
            >
              {option.icon && <Icon name={option.icon} size={20} color={ink} />}
              <Text variant="strong" color={ink}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

/** Two to four short options, all in view. */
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
        const icon = option.icon ?? (isSelected && options.length < 4 ? 'check' : undefined);
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.choice,
              styles.segment,
              index > 0 && { borderLeftWidth: sizes.rule, borderColor: colors.outline },
              isSelected && { backgroundColor: colors.primaryContainer },
              isDisabled && styles.disabled,
            ]}
          >
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text variant={isSelected ? 'strong' : 'body'} color={ink} align="center" style={styles.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
  },
  tab: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
  },
  segments: { flexDirection: 'row', borderWidth: sizes.rule, borderRadius: sizes.radius, overflow: 'hidden' },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  shrink: { flexShrink: 1 },
  disabled: { opacity: 0.55 },
});
