import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { commonText, useText } from '@/i18n';
import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { type Tone, tones } from './status';
import { Text } from './text';
import { sizes, spacing, useAppTheme } from './theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ title, message, icon = 'tray', tone = 'info', action }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <Column role={tone === 'error' ? 'alert' : undefined} style={styles.centre}>
      <View style={[styles.badge, { backgroundColor: colors[tones[tone].fill] }]}>
        <Icon name={icon} size={32} color={tones[tone].ink} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const t = useText(commonText);
  return (
    <Column role="status" style={styles.centre}>
      <ActivityIndicator aria-hidden size={32} />
      <Text color="onSurfaceVariant">{label ?? t.loading}</Text>
    </Column>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps) {
  const t = useText(commonText);
  return (
    <EmptyState
      tone="error"
      icon={tones.error.icon}
      title={title ?? t.loadFailed}
      message={message}
      action={onRetry && { label: t.retry, icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  badge: { padding: spacing.lg, borderRadius: sizes.radius },
  words: { maxWidth: 380 },
});
