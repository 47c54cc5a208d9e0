import { formatDateTime, formatMoney } from '@pos/core';
import type { InterruptedSale } from '@pos/sync';
import { router } from 'expo-router';
import useSWR, { useSWRConfig } from 'swr';
import { useIsOnline, useShop, useShopState, useTask } from '@/data';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Button, LoadingState, Notice, Row, Screen, Section, Text } from '@/ui';
import { DeviceNotices } from '../shell';

interface QuestionProps {
  sale: InterruptedSale;
  onKept?(id: string): void;
  /** After either answer, whether or not it got through. */
  onTried?(): void;
}

function Question({ sale: { id, authorId, document, landed }, onKept, onTried }: QuestionProps) {
  const t = useText(tillText);
  const [shop, task] = [useShop(), useTask()];
  const answer = (work: () => Promise<unknown>) => () => task.run(() => work().finally(onTried));
  const keep = answer(() => shop.keepInterrupted(id, authorId).then(() => onKept?.(id)));
  const discard = answer(() => shop.discardInterrupted(id, authorId));
  const lines = document.lines.map(({ qty, description }) => `${qty} × ${description}`).join(', ');
  return (
    <Section gap="sm">
      <Notice
        tone="warning"
        title={t.interrupted(formatMoney(document.total))}
        message={landed ? t.interruptedLanded : t.interruptedAsk}
      />
      <Text variant="secondary" numberOfLines={2}>
        {authorId ? `${document.sellerName} · ${formatDateTime(document.issuedAt)} · ${lines}` : lines}
      </Text>
      {task.error && <Notice tone="error" message={task.error} />}
      <Row wrap justify="flex-end">
        {!landed && <Button variant="secondary" label={t.wasNotPaid} onPress={discard} />}
        <Button
          label={landed ? (onKept ? t.viewReceipt : t.understood) : t.wasPaid}
          loading={task.isRunning}
          onPress={keep}
        />
      </Row>
    </Section>
  );
}

const showReceipt = (id: string): void => router.push(`/documents/${id}?sold=1`);

/** The person's own. */
export function InterruptedSales({ showsReceipt = true }: { showsReceipt?: boolean }) {
  return useShopState(({ interrupted }) => interrupted).map((sale) => (
    <Question key={sale.id} sale={sale} onKept={showsReceipt ? showReceipt : undefined} />
  ));
}

/** For an administrator: those that other people left on this device. */
export function InterruptedSalesOfOthers() {
  const shop = useShop();
  const { data: sales = [] } = useSWR('interrupted sales of others', shop.interruptedOfOthers);
  const { mutate } = useSWRConfig();
  // A sale that was kept but not sent now belongs to the notice about unsent queues, so that is read again too.
  const refresh = (): void => void mutate(() => true);
  return sales.map((sale) => <Question key={sale.id} sale={sale} onTried={refresh} />);
}

/** Stands in for a screen that must wait for the answer. Discarding needs the server, so without it the answer can wait. */
export function AnswerFirst({ showsReceipt, onLater }: { showsReceipt?: boolean; onLater(): void }) {
  const t = useText(tillText);
  const isOnline = useIsOnline();
  const isDeciding = useShopState(({ deciding }) => deciding.length > 0);
  return (
    <Screen title={t.interruptedTitle} back="/" width="form">
      <DeviceNotices />
      <InterruptedSales showsReceipt={showsReceipt} />
      {isDeciding && <LoadingState label={t.stillDeciding} />}
      {(isDeciding || !isOnline) && <Button variant="text" label={t.answerLater} onPress={onLater} />}
    </Screen>
  );
}
