import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { Icon, Row, StatusChip, spacing, Text, useAppTheme, useIsWide } from '@/ui';

function useConnection(): { isOnline: boolean; isSettled: boolean; words: string } {
  const t = useText(shellText);
  const isOnline = useShopState(({ status }) => status.online);
  const unsent = useShopState(({ status }) => status.unsentSalesCount);
  const unreadable = useShopState(({ status }) => status.unreadableCount);
  const words = [
    isOnline ? t.online : t.offline,
    ...(unsent > 0 ? [t.unsent(unsent)] : []),
    ...(unreadable > 0 ? [t.stuck(unreadable)] : []),
  ].join(' · ');
  return { isOnline, isSettled: isOnline && unsent + unreadable === 0, words };
}

/** In every header, while all is well. */
export function ConnectionBadge() {
  const { isSettled, words } = useConnection();
  const isWide = useIsWide();
  if (!isSettled) return null;
  if (isWide) return <StatusChip tone="success" icon="cloud-check-outline" label={words} />;
  return (
    <View role="img" aria-label={words}>
      <Icon name="cloud-check-outline" size={22} color="success" />
    </View>
  );
}

/** Under every header otherwise. */
export function ConnectionStrip() {
  const { isOnline, isSettled, words } = useConnection();
  const { colors } = useAppTheme();
  if (isSettled) return null;
  return (
    <Row role="status" justify="center" style={[styles.strip, { backgroundColor: colors.warningContainer }]}>
      <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'} size={18} color="warning" />
      <Text variant="label" color="warning">
        {words}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { padding: spacing.xs } });
