import { CLOCK_TOLERANCE_MS } from '@pos/core';
import { StoreFailed } from '@pos/sync';
import { useShopState } from '@/data';
import { errorText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { Notice } from '@/ui';

/** What is wrong with this device itself. */
export function DeviceNotices() {
  const t = useText(shellText);
  const isClockWrong = useShopState(({ status }) => Math.abs(status.clockOffsetMs) > CLOCK_TOLERANCE_MS);
  const storeFailed = useShopState(({ status }) => status.storeFailed);
  const unreadable = useShopState(({ status }) => status.unreadableCount);
  return (
    <>
      {storeFailed && <Notice tone="error" message={errorText(new StoreFailed(null))} />}
      {unreadable > 0 && <Notice tone="error" message={t.unreadable(unreadable)} />}
      {isClockWrong && <Notice tone="warning" icon="clock-alert-outline" message={t.wrongClock} />}
    </>
  );
}
