import { TILL_ECF_TYPES, type TillEcfType, UNSENT_WARNING_HOURS } from '@pos/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useCan, useIsOnline, useShop, useShopState } from '@/data';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { signingText } from '@/i18n/signing';
import { Notice } from '@/ui';
import { useOldestWait } from '../fiscal';
import { useSigningStatus } from './status';

const FEW_NUMBERS = 20;

/** Why this signing register cannot sign these types, if it cannot. */
export function useSlipReason(types: readonly TillEcfType[] = TILL_ECF_TYPES): string | undefined {
  const [t, status] = [useText(signingText), useSigningStatus()];
  if (!status || status.state === 'retired') return undefined;
  if (status.state === 'retiring') return t.retiring;
  if (status.state !== 'active') return t.endedHere[status.state];
  const obstacles = types.map((type) => status.numbers[type].obstacle);
  if (obstacles.includes('certificate_expired')) return t.certificateExpired;
  if (obstacles.includes('key_missing')) return t.keyMissing;
  const lacking = types.filter((_type, index) => obstacles[index] === 'no_numbers');
  return lacking.length > 0 ? t.noNumbers(lacking.join(', ')) : undefined;
}

/** The server knows nothing of these, so only the device can warn of their 72 hours. */
function UnsentNotice() {
  const [t, { duration }, shop] = [useText(signingText), useText(fiscalText), useShop()];
  const hasUnsent = useShopState(({ status }) => status.unsentSalesCount > 0);
  const isOnline = useIsOnline();
  const [since, setSince] = useState<string>();
  // biome-ignore lint/correctness/useExhaustiveDependencies: the oldest changes only when these do
  useEffect(() => {
    shop.signing.oldestUnsent().then(setSince, () => {});
  }, [shop, hasUnsent, isOnline]);
  const wait = useOldestWait(since);
  if (!wait || wait.minutes < UNSENT_WARNING_HOURS * 60) return null;
  const tone = wait.state === 'in_time' ? 'warning' : 'error';
  return <Notice tone={tone} icon="clock-alert-outline" message={t.unsent(duration(wait.minutes))} />;
}

/** What a signing register's cashier must know before a sale of this type. A shop may issue no E31 at all. */
export function SigningNotices({ ecfType = 'E32' }: { ecfType?: TillEcfType }) {
  const [t, status, isOnline] = [useText(signingText), useSigningStatus(), useIsOnline()];
  // Online, the server signs whatever the register cannot.
  const reason = useSlipReason([isOnline ? 'E32' : ecfType]);
  const action = useCan('fiscal.manage')
    ? { label: t.see, onPress: () => router.push('/settings/signing') }
    : undefined;
  if (!status) return null;
  const { left } = status.numbers[ecfType];
  return (
    <>
      <UnsentNotice />
      {reason && <Notice tone="warning" message={`${reason} ${t.givesSlips}`} action={action} />}
      {!reason && !isOnline && left > 0 && left <= FEW_NUMBERS && (
        <Notice tone="warning" message={t.fewNumbers(left, ecfType)} />
      )}
    </>
  );
}
