import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText, useText } from '@/i18n';
import { Icon, type IconName } from './icon';
import { Logo } from './logo';
import { Text } from './text';
import { sizes, spacing, useAppTheme } from './theme';
import { Touchable } from './touchable';

const RAIL_WIDTH = 104;

export interface RailItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  active?: boolean;
}

interface NavigationRailProps {
  items: readonly RailItem[];
  /** Kept at the foot of the rail: the account, signing out. */
  footerItems?: readonly RailItem[];
}

function Destination({ label, icon, onPress, active }: RailItem) {
  const { colors } = useAppTheme();
  const ink = active ? 'onPrimaryContainer' : 'onChrome';
  return (
    <Touchable
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={() => onPress()}
      ink={ink}
      style={[styles.item, active && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={icon} color={ink} />
      <Text variant="tableHead" color={ink} align="center" numberOfLines={2}>
        {/* A line may not break after a slash by itself. */}
        {label.replace('/', '/\n')}
      </Text>
    </Touchable>
  );
}

export function NavigationRail({ items, footerItems = [] }: NavigationRailProps) {
  const t = useText(commonText);
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const destination = (item: RailItem) => <Destination key={item.label} {...item} />;
  return (
    <View
      role="navigation"
      aria-label={t.mainMenu}
      style={{
        width: RAIL_WIDTH + insets.left,
        paddingLeft: insets.left,
        paddingBottom: insets.bottom,
        backgroundColor: colors.chrome,
        // The status bar's icons are coloured for the header, so its colour goes on behind them.
        borderTopWidth: insets.top,
        borderTopColor: colors.surface,
      }}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo />
        </View>
        {items.map(destination)}
      </ScrollView>
      <View style={styles.content}>{footerItems.map(destination)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  logo: { alignItems: 'center', paddingBottom: spacing.sm },
  item: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: sizes.radius },
});
