import { StyleSheet, View } from 'react-native';
import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type ColorName, sizes, spacing, useAppTheme } from './theme';

export type Tone = 'success' | 'warning' | 'error' | 'info';

export const tones: Record<Tone, { ink: ColorName; fill: ColorName; icon: IconName }> = {
  success: { ink: 'success', fill: 'successContainer', icon: 'check-circle-outline' },
  warning: { ink: 'warning', fill: 'warningContainer', icon: 'alert-outline' },
  error: { ink: 'error', fill: 'errorContainer', icon: 'alert-circle-outline' },
  info: { ink: 'onSurfaceVariant', fill: 'surfaceVariant', icon: 'information-outline' },
};

interface StatusChipProps {
  tone: Tone;
  label: string;
  icon?: IconName;
}

export function StatusChip({ tone, label, icon }: StatusChipProps) {
  const { colors } = useAppTheme();
  const look = tones[tone];
  return (
    <Row>
      <Row gap="xs" style={[styles.chip, { backgroundColor: colors[look.fill] }]}>
        <Icon name={icon ?? look.icon} size={16} color={look.ink} />
        <Text variant="tableHead" color={look.ink} style={styles.shrink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({ tone, message, title, icon, action }: NoticeProps) {
  const { colors } = useAppTheme();
  const look = tones[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      wrap
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors[look.fill] }]}
    >
      <Row gap="md" style={styles.words}>
        <Icon name={icon ?? look.icon} size={22} color={look.ink} />
        <View style={styles.shrink}>
          {title ? (
            <Text variant="strong" color={look.ink}>
              {title}
            </Text>
          ) : null}
          <Text color={look.ink}>{message}</Text>
        </View>
      </Row>
      {action && <Button variant="text" color={look.ink} icon="arrow-right" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: sizes.radius },
  notice: { rowGap: 0, paddingLeft: spacing.lg, paddingRight: spacing.md, borderRadius: sizes.radius },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, alignItems: 'flex-start', paddingVertical: spacing.md },
  shrink: { flexShrink: 1 },
});
