import { router, useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { knowsPin, useOwnerKey, useShopState } from '@/data';
import { useText } from '@/i18n';
import { correctionsText } from '@/i18n/corrections';
import { paymentsText } from '@/i18n/payments';
import { returnsText } from '@/i18n/returns';
import { shiftsText } from '@/i18n/shifts';
import { tillText } from '@/i18n/till';
import { HAS_HOTKEYS, useHotkeys } from '@/platform/keyboard';
import {
  Button,
  Column,
  IconButton,
  type IconName,
  ListRow,
  Screen,
  Sheet,
  SummaryRow,
  spacing,
  useIsRoomy,
  useIsWide,
} from '@/ui';
import { useMayTakeReturns } from '../returns';
import { useLockTill } from '../shell';
import { CashMoveSheet, OpenShiftScreen } from '../shifts';
import { CartPane } from './cart-pane';
import { useCart, useCartStore } from './cart-store';
import { CataloguePane } from './catalogue-pane';
import { useClearSoldCart, useIsCartHeld } from './charged-cart';
import { CollectSheet } from './collect-sheet';
import { AnswerFirst, InterruptedSales } from './interrupted-sales';
import { LockSheet } from './lock-sheet';
import { ParkedSheet } from './parked-sheet';
import { TillNotices } from './till-notices';

type Panel = 'menu' | 'parked' | 'shortcuts' | 'cashIn' | 'cashOut' | 'collect' | 'lock';

function ParkedButton({ onPress }: { onPress(): void }) {
  const t = useText(tillText);
  const store = useCartStore();
  // Parking and resuming both change this.
  useCart(({ lines }) => lines.length === 0);
  const { length } = store.parked();
  return (
    length > 0 && (
      <Button
        variant="secondary"
        icon="pause-circle-outline"
        label={String(length)}
        accessibilityLabel={t.parked(length)}
        onPress={onPress}
      />
    )
  );
}

const Till = memo(function Till({ shiftId, registerId }: { shiftId: string; registerId: string }) {
  const t = useText(tillText);
  const shifts = useText(shiftsText);
  const [returns, takesReturns] = [useText(returnsText), useMayTakeReturns()];
  const { upgrade } = useText(correctionsText);
  const isFiscal = useShopState(({ business }) => business?.certStatus === 'authorized');
  const payments = useText(paymentsText);
  const [isRoomy, isWide] = [useIsRoomy(), useIsWide()];
  const [lockNow, owner] = [useLockTill(), useOwnerKey()];
  const registerName = useShopState(({ registers }) => registers.get(registerId)?.name ?? '');
  const [panel, setPanel] = useState<Panel | null>(null);
  const close = (): void => setPanel(null);
  const lock = (): void => (knowsPin(owner) ? lockNow() : setPanel('lock'));
  useHotkeys({ F1: () => setPanel('shortcuts'), F9: lock });

  const option = (icon: IconName, title: string, choose: () => void) => (
    <ListRow
      icon={icon}
      title={title}
      onPress={() => {
        close();
        choose();
      }}
    />
  );
  const cart = <CartPane onResume={() => setPanel('parked')} />;
  return (
    <Screen
      title={registerName}
      back={isWide ? undefined : '/'}
      scroll={false}
      padded={false}
      width="full"
      footer={!isRoomy && cart}
      actions={
        <>
          {isWide && HAS_HOTKEYS && (
            <Button
              variant="text"
              icon="keyboard-outline"
              label={t.shortcutsHint}
              onPress={() => setPanel('shortcuts')}
            />
          )}
          <ParkedButton onPress={() => setPanel('parked')} />
          <IconButton icon="dots-vertical" label={t.menu} onPress={() => setPanel('menu')} />
        </>
      }
    >
      <View style={styles.floor}>
        <Column gap="md" style={[styles.goods, { padding: isWide ? spacing.xl : spacing.md }]}>
          <TillNotices />
          <CataloguePane />
        </Column>
        {isRoomy && cart}
      </View>
      <Sheet visible={panel === 'menu'} title={t.menu} padded={false} onClose={close}>
        {option('receipt-text-outline', t.shiftSales, () => router.push(`/documents?shift=${shiftId}`))}
        {takesReturns && option('keyboard-return', returns.title, () => router.push('/returns'))}
        {isFiscal && option('swap-horizontal', upgrade, () => router.push('/documents/upgrade'))}
        {option('hand-coin-outline', payments.collect, () => setPanel('collect'))}
        {option('cash-plus', shifts.events.cashIn, () => setPanel('cashIn'))}
        {option('cash-minus', shifts.events.cashOut, () => setPanel('cashOut'))}
        {option('lock-outline', t.lock, lock)}
        {option('cash-check', shifts.close, () => router.push(`/shifts/${shiftId}/close`))}
      </Sheet>
      <Sheet visible={panel === 'shortcuts'} title={t.shortcuts} onClose={close}>
        {Object.entries(t.keys).map(([keys, effect]) => (
          <SummaryRow key={keys} label={effect} value={keys} />
        ))}
      </Sheet>
      {panel === 'lock' && <LockSheet onClose={close} />}
      {panel === 'collect' && <CollectSheet onClose={close} />}
      {panel === 'parked' && <ParkedSheet onClose={close} />}
      {(panel === 'cashIn' || panel === 'cashOut') && <CashMoveSheet kind={panel} shiftId={shiftId} onClose={close} />}
    </Screen>
  );
});

export function TillScreen() {
  const shiftId = useShopState(({ openShift }) => openShift?.id);
  const registerId = useShopState(({ openShift }) => openShift?.registerId);
  const [store, isHeld, isInFront] = [useCartStore(), useIsCartHeld(), useIsFocused()];
  useClearSoldCart();
  if (!shiftId || !registerId) return <OpenShiftScreen notices={<InterruptedSales />} />;
  // Every sale is held while it is charged; the till behind the payment screen need not be rebuilt for that.
  if (isHeld && isInFront) return <AnswerFirst onLater={store.clear} />;
  return <Till shiftId={shiftId} registerId={registerId} />;
}

const styles = StyleSheet.create({
  floor: { flex: 1, flexDirection: 'row' },
  goods: { flex: 1, paddingBottom: spacing.xs },
});
