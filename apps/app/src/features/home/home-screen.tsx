import { router } from 'expo-router';
import { useBusiness, useCan, useWorkplace } from '@/data';
import { termsText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { useAppUpdate } from '@/platform/installation';
import { IconButton, Notice, Screen, useIsWide } from '@/ui';
import { FlaggedMonths } from '../filings';
import { DgiiNotices } from '../fiscal';
import { InboxWaiting } from '../purchases';
import { ReviewNotices } from '../review';
import { FiscalBanner } from '../settings';
import { DeviceNotices, usePlaces } from '../shell';
import { RegisterNotices, SigningNotices, SigningSuggestion } from '../signing';
import { InterruptedSalesOfOthers } from '../till';
import { StepsToEcf, StepsToFirstSale, useNextGoal } from './first-steps';
import { Tiles, TillTile } from './tiles';
import { Today } from './today';

export function HomeScreen() {
  const t = useText(shellText);
  const { roles } = useText(termsText);
  const { session, membership } = useWorkplace();
  const business = useBusiness();
  const places = usePlaces();
  const till = places.find(({ name }) => name === 'till');
  const [mayReview, mayBuy, goal] = [useCan('sales.review'), useCan('purchases.write'), useNextGoal()];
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
      {goal === 'sale' && <StepsToFirstSale />}
      <FiscalBanner />
      <DgiiNotices />
      <FlaggedMonths />
      <DeviceNotices />
      <SigningNotices />
      <RegisterNotices />
      {mayReview && <ReviewNotices />}
      {mayReview && <InterruptedSalesOfOthers />}
      {update && (
        <Notice tone="info" icon="update" message={t.updateReady} action={{ label: t.update, onPress: update }} />
      )}
      {till && <TillTile place={till} />}
      {goal === 'ecf' && <StepsToEcf />}
      <Today />
      {mayBuy && <InboxWaiting />}
      <Tiles places={places.filter((place) => place !== till)} />
      <SigningSuggestion />
    </Screen>
  );
}
