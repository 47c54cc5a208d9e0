import { router } from 'expo-router';
import { useIsOnline } from '@/data';
import { useText } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { Notice, Sheet } from '@/ui';
import { CustomerPicker } from '../customers';

/** Asks whose debt is being paid. Only the server knows what is open, so offline it says that instead. */
export function CollectSheet({ onClose }: { onClose(): void }) {
  const t = useText(paymentsText);
  if (useIsOnline()) {
    return (
      <CustomerPicker
        title={t.collect}
        anyone={null}
        onPick={(customer) => customer && router.push(`/accounts/${customer.id}/pay?till=1`)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={t.collect} onClose={onClose}>
      <Notice tone="warning" icon="cloud-off-outline" message={t.needsServer} />
    </Sheet>
  );
}
