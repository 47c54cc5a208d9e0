import { formatMoney } from '@pos/core';
import { useShop, useShopState, useTask } from '@/data';
import { refusalText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Notice } from '@/ui';
import { FiscalBanner } from '../settings';
import { DeviceNotices } from '../shell';
import { SigningNotices } from '../signing';
import { useCart } from './cart-store';
import { InterruptedSales } from './interrupted-sales';

/** What the cashier must know before the next sale. */
export function TillNotices() {
  const t = useText(tillText);
  const [shop, task] = [useShop(), useTask()];
  const [troubled] = useShopState((snapshot) => snapshot.troubled);
  const isKept = troubled && troubled.kind !== 'refused';
  return (
    <>
      <FiscalBanner blockingOnly />
      <DeviceNotices />
      <SigningNotices ecfType={useCart(({ ecfType }) => ecfType)} />
      <InterruptedSales />
      {troubled && (
        <Notice
          tone="warning"
          title={[t.troubled, troubled.document && formatMoney(troubled.document.total)].filter(Boolean).join(': ')}
          message={[refusalText(troubled.problem), isKept && t.troubledKept].filter(Boolean).join(' ')}
          action={
            isKept
              ? { label: t.understood, icon: 'check', onPress: () => task.run(() => shop.dismissTroubled(troubled.id)) }
              : undefined
          }
        />
      )}
    </>
  );
}
