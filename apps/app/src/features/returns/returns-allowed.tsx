import { mayTakeReturns } from '@pos/core';
import { useShopState } from '@/data';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { EmptyState, Screen } from '@/ui';

export const useMayTakeReturns = (): boolean =>
  useShopState(({ role, business }) => Boolean(role && business && mayTakeReturns(role, business)));

export function ReturnsNotAllowed() {
  const t = useText(returnsText);
  return (
    <Screen title={t.title} back="/">
      <EmptyState icon="lock-outline" title={t.notAllowed} message={t.notAllowedHelp} />
    </Screen>
  );
}
