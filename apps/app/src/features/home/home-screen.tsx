import { formatMoney } from '@pos/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useCan, useShopState, useWorkplace } from '@/data';
import { termsText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { useAppUpdate } from '@/platform/installation';
import {
  Column,
  Icon,
  IconButton,
  Notice,
  Screen,
  sizes,
  spacing,
  Text,
  Touchable,
  useAppTheme,
  useIsWide,
} from '@/ui';
import { FlaggedMonths } from '../filings';
import { DgiiNotices } from '../fiscal';
import { ReviewNotices } from '../review';
import { FiscalBanner } from '../settings';
import { DeviceNotices, type Place, usePlaces } from '../shell';
import { SigningNotices, SigningSuggestion } from '../signing';
import { InterruptedSalesOfOthers } from '../till';
import { StepsToEcf, StepsToFirstSale, useNextGoal } from './first-steps';
import { Today } from './today';

function TillTile({ place }: { place: Place }) {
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

function Tile({ place: { name, icon } }: { place: Place }) {
  const t = useText(shellText);
  const { colors } = useAppTheme();
  return (
    <View style={[styles.cell, { width: useIsWide() ? '33.33%' : '50%' }]}>
      <Touchable
        onPress={() => router.push(`/${name}`)}
        style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <Icon name={icon} size={28} color="primary" />
        <Column gap="xs">
          <Text variant="heading">{t.places[name]}</Text>
          <Text variant="secondary">{t.about[name]}</Text>
        </Column>
      </Touchable>
    </View>
  );
}

export function HomeScreen() {
  const t = useText(shellText);
  const { roles } = useText(termsText);
  const { session, membership } = useWorkplace();
  const business = useBusiness();
  const places = usePlaces();
  const till = places.find(({ name }) => name === 'till');
  const [mayReview, goal] = [useCan('sales.review'), useNextGoal()];
  const update = useAppUpdate();
  return (
    <Screen
      title={business.tradeName ?? business.legalName}
      subtitle={`${session.user.name} · ${roles[membership.role]}`}
      actions={
        !useIsWide() && (
          <IconButton icon="account-circle-outline" label={t.account} onPress={() => router.push('/account')} />
        )
      }
    >
      <FiscalBanner />
      <DgiiNotices />
      <FlaggedMonths />
      <DeviceNotices />
      <SigningNotices />
      {mayReview && <ReviewNotices />}
      {mayReview && <InterruptedSalesOfOthers />}
      {update && (
        <Notice tone="info" icon="update" message={t.updateReady} action={{ label: t.update, onPress: update }} />
      )}
      {goal === 'sale' && <StepsToFirstSale />}
      {till && <TillTile place={till} />}
      {goal === 'ecf' && <StepsToEcf />}
      <Today />
      <SigningSuggestion />
      <View style={styles.grid}>
        {places.map((place) => place !== till && <Tile key={place.name} place={place} />)}
      </View>
    </Screen>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { padding: spacing.sm },
  tile: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, borderWidth: sizes.rule, borderRadius: sizes.radius },
});
