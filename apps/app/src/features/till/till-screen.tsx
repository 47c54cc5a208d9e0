import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop, useShopState } from '@/data';
import { useText } from '@/i18n';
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
  useIsWide,
} from '@/ui';
import { useLockTill } from '../shell';
import { CashMoveSheet, OpenShiftScreen } from '../shifts';
import { CartPane } from './cart-pane';
import { useCart, useCartStore } from './cart-store';
import { CataloguePane } from './catalogue-pane';
import { ParkedSheet } from './parked-sheet';
import { TillNotices } from './till-notices';

type Panel = 'menu' | 'parked' | 'shortcuts' | 'cashIn' | 'cashOut';

/** A cart that was sold just before the app stopped, or in a duplicated tab, must not serve the next customer. */
function useClearSoldCart(): void {
  const [shop, store] = [useShop(), useCartStore()];
  useEffect(() => {
    async function clearIfSold(): Promise<void> {
      const { saleId } = store.getState();
      if (!saleId || !(await shop.localDocument(saleId).catch(() => undefined))) return;
      const isUndecided = shop.getSnapshot().interrupted.some(({ id }) => id === saleId);
      if (!isUndecided && store.getState().saleId === saleId) store.clear();
    }
    void clearIfSold();
    return shop.subscribe(clearIfSold);
  }, [shop, store]);
}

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

function Till({ shiftId, registerId }: { shiftId: string; registerId: string }) {
  const t = useText(tillText);
  const shifts = useText(shiftsText);
  const isWide = useIsWide();
  const lock = useLockTill();
  const registerName = useShopState(({ registers }) => registers.get(registerId)?.name ?? '');
  const [panel, setPanel] = useState<Panel | null>(null);
  const close = (): void => setPanel(null);
  useClearSoldCart();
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
      footer={!isWide && cart}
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
        {isWide && cart}
      </View>
      <Sheet visible={panel === 'menu'} title={t.menu} padded={false} onClose={close}>
        {option('receipt-text-outline', t.shiftSales, () => router.push(`/documents?shift=${shiftId}`))}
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
      {panel === 'parked' && <ParkedSheet onClose={close} />}
      {(panel === 'cashIn' || panel === 'cashOut') && <CashMoveSheet kind={panel} shiftId={shiftId} onClose={close} />}
    </Screen>
  );
}

export function TillScreen() {
  const shiftId = useShopState(({ openShift }) => openShift?.id);
  const registerId = useShopState(({ openShift }) => openShift?.registerId);
  return shiftId && registerId ? <Till shiftId={shiftId} registerId={registerId} /> : <OpenShiftScreen />;
}

const styles = StyleSheet.create({
  floor: { flex: 1, flexDirection: 'row' },
  goods: { flex: 1, paddingBottom: spacing.xs },
});
