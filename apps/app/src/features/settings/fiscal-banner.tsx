import { type FiscalAlert, fiscalAlerts, formatDay } from '@pos/core';
import { router } from 'expo-router';
import { useBusiness, useCan, useShop, useShopState } from '@/data';
import { refusalText, useText } from '@/i18n';
import { backupsText } from '@/i18n/backups';
import { settingsText } from '@/i18n/settings';
import { Notice, type Tone } from '@/ui';

/** With `blockingOnly`, only what stops the till's usual sale. */
export function FiscalBanner({ blockingOnly }: { blockingOnly?: boolean }) {
  const t = useText(settingsText);
  const sequences = useShopState((snapshot) => snapshot.sequences);
  const alerts = fiscalAlerts(useBusiness(), sequences.values(), useShop().now());
  const backups = useText(backupsText);
  const cure = alerts.some(({ code }) => code === 'numbering_held')
    ? { label: backups.review, onPress: () => router.push('/settings/restore') }
    : { label: t.configure, onPress: () => router.push('/settings/fiscal') };
  const action = useCan('fiscal.manage') ? cure : undefined;

  function word(alert: FiscalAlert): { tone: Tone; title?: string; message: string } {
    switch (alert.code) {
      case 'not_enabled':
        return { tone: 'warning', title: t.notEnabled, message: t.notEnabledHelp };
      case 'certificate_expiring':
        return { tone: 'warning', message: t.certificateExpiring(formatDay(alert.expiresOn)) };
      case 'sequence_low':
        return { tone: 'warning', message: t.sequenceLow(alert.ecfType, alert.left) };
      case 'sequence_expiring':
        return { tone: 'warning', message: t.sequenceExpiring(alert.ecfType, formatDay(alert.expiresOn)) };
      default:
        return { tone: 'error', message: refusalText(alert) };
    }
  }
  return alerts.map((alert) => {
    const notice = word(alert);
    const blocks = notice.tone === 'error' && !('ecfType' in alert && alert.ecfType !== 'E32');
    return (blocks || !blockingOnly) && <Notice key={notice.message} {...notice} action={action} />;
  });
}
