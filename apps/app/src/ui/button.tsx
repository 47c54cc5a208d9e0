import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type ColorName, sizes, spacing, useAppTheme, useIsRoomy } from './theme';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
}

type Variant = 'primary' | 'secondary' | 'text' | 'danger';

interface ButtonProps extends Action {
  variant?: Variant;
  size?: 'regular' | 'large';
  color?: ColorName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const looks: Record<Variant, { ink: ColorName; fill?: ColorName; border?: ColorName; icon?: IconName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  secondary: { ink: 'primary', fill: 'surface', border: 'outline' },
  text: { ink: 'primary' },
  // Red is near mahogany, so danger never relies on colour alone.
  danger: { ink: 'error', fill: 'errorContainer', border: 'error', icon: 'alert-outline' },
};

export function Button({
  label,
  onPress,
  icon,
  loading = false,
  disabled = false,
  variant = 'primary',
  size,
  color,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const look = looks[variant];
  const ink = color ?? look.ink;
  const shownIcon = icon ?? look.icon;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel}
      ink={ink}
      style={[
        styles.button,
        size === 'large' && styles.large,
        variant === 'text' && styles.text,
        {
          backgroundColor: look.fill && colors[look.fill],
          borderColor: look.border ? colors[look.border] : 'transparent',
        },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={20} color={ink} />
      )}
      <Text variant={size === 'large' ? 'heading' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<Action, 'loading'> {
  icon: IconName;
  color?: ColorName;
  outlined?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, color = 'onSurface', outlined }: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      ink={color}
      style={[
        styles.square,
        outlined && { borderWidth: sizes.rule, borderColor: colors.outline, backgroundColor: colors.surface },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** An action in a header or a toolbar: labelled where there is room, and only an icon on a phone. */
export function ToolButton({ outlined, ...action }: Action & Pick<IconButtonProps, 'icon' | 'outlined'>) {
  if (useIsRoomy()) return <Button variant="secondary" {...action} />;
  return <IconButton {...action} outlined={outlined} disabled={action.disabled || action.loading} />;
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.radius } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: sizes.rule,
  },
  large: { minHeight: 56 },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  square: { ...centred, width: sizes.target, height: sizes.target },
  disabled: { opacity: 0.45 },
});
