import { formatMoney } from '@pos/core';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShopState } from '@/data';
import { useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { Icon, sizes, spacing, Text, Touchable, useAppTheme, useIsRoomy } from '@/ui';
import type { Place } from '../shell';

/** With larger text, a name no longer fits a third of a phone. */
const LARGE_TEXT = 1.15;

export function TillTile({ place }: { place: Place }) {
  const t = useText(shellText);
  const { colors } = useAppTheme();
  const totals = useShopState(({ openShift }) => openShift?.totals);
  return (
    <Touchable
      ink="onPrimary"
      onPress={() => router.push('/till')}
      style={[styles.till, { backgroundColor: colors.primary }]}
    >
      <Icon name={place.icon} size={44} color="onPrimary" />
      <View style={styles.fill}>
        <Text variant="title" color="onPrimary">
          {t.places.till}
        </Text>
        <Text color="onPrimary">
          {totals ? t.shiftOpen(totals.salesCount, formatMoney(totals.sales)) : t.about.till}
        </Text>
      </View>
      <Icon name="arrow-right" color="onPrimary" />
    </Touchable>
  );
}

/** A phone shows only the name, so that all of a role's places fit one screen. */
function Tile({ place: { name, icon } }: { place: Place }) {
  const [t, { colors }, isRoomy] = [useText(shellText), useAppTheme(), useIsRoomy()];
  // A browser breaks no line after a slash by itself.
  const title = t.places[name].replace('/', '/\u200b');
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      onPress={() => router.push(`/${name}`)}
      style={[styles.tile, look, isRoomy ? styles.described : styles.named]}
    >
      <Icon name={icon} size={28} color="primary" />
      {isRoomy ? (
        <View style={styles.fill}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">{t.about[name]}</Text>
        </View>
      ) : (
        <Text variant="label" align="center">
          {title}
        </Text>
      )}
    </Touchable>
  );
}

export function Tiles({ places }: { places: Place[] }) {
  const leavesOneAlone = places.length % 3 === 1;
  const width = useWindowDimensions().fontScale > LARGE_TEXT || leavesOneAlone ? '50%' : '33.33%';
  return (
    <View style={styles.grid}>
      {places.map((place) => (
        <View key={place.name} style={[styles.cell, { width }]}>
          <Tile place={place} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  till: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 128,
    padding: spacing.xl,
    borderRadius: sizes.radius,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, borderWidth: sizes.rule, borderRadius: sizes.radius },
  described: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
  named: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
});
