import { formatMoney } from '@pos/core';
import type { InterruptedSale } from '@pos/sync';
import { router } from 'expo-router';
import { useShop, useShopState, useTask } from '@/data';
import { refusalText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Button, Notice, Row, Section, Text } from '@/ui';
import { FiscalBanner } from '../settings';
import { DeviceNotices } from '../shell';
import { useCartStore } from './cart-store';

function Interrupted({ sale: { id, document, landed } }: { sale: InterruptedSale }) {
  const t = useText(tillText);
  const [shop, store, task] = [useShop(), useCartStore(), useTask()];
  async function keep(): Promise<void> {
    await shop.keepInterrupted(id);
    if (store.getState().saleId === id) store.clear();
    router.push(`/documents/${id}?sold=1`);
  }
  return (
    <Section gap="sm">
      <Notice
        tone="warning"
        title={t.interrupted(formatMoney(document.total))}
        message={landed ? t.interruptedLanded : t.interruptedAsk}
      />
      <Text variant="secondary" numberOfLines={2}>
        {document.lines.map(({ qty, description }) => `${qty} × ${description}`).join(', ')}
      </Text>
      {task.error && <Notice tone="error" message={task.error} />}
      <Row wrap justify="flex-end">
        {!landed && (
          <Button
            variant="secondary"
            label={t.wasNotPaid}
            onPress={() => task.run(() => shop.discardInterrupted(id))}
          />
        )}
        <Button label={landed ? t.viewReceipt : t.wasPaid} loading={task.isRunning} onPress={() => task.run(keep)} />
      </Row>
    </Section>
  );
}

/** What the cashier must know before the next sale. */
export function TillNotices() {
  const t = useText(tillText);
  const [shop, task] = [useShop(), useTask()];
  const interrupted = useShopState((snapshot) => snapshot.interrupted);
  const [troubled] = useShopState((snapshot) => snapshot.troubled);
  const isKept = troubled && troubled.kind !== 'refused';
  return (
    <>
      <FiscalBanner blockingOnly />
      <DeviceNotices />
      {interrupted.map((sale) => (
        <Interrupted key={sale.id} sale={sale} />
      ))}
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
