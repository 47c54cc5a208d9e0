import { formatMoney, sumOf } from '@pos/core';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/data';
import { errorText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { useHotkeys } from '@/platform/keyboard';
import {
  Amount,
  Button,
  Column,
  ConfirmDialog,
  Icon,
  Row,
  Sheet,
  sizes,
  spacing,
  Text,
  Touchable,
  toast,
  useAppTheme,
  useIsRoomy,
} from '@/ui';
import { CustomerPicker } from '../customers';
import { type CartAction, CartContents, CartTotal } from './cart-contents';
import { useAlreadyPaid, useCartStore } from './cart-store';
import { TicketDiscountSheet } from './discount-input';
import { LineSheet } from './line-sheet';
import { useBill } from './use-bill';
import { useRemovals } from './use-removals';
import { useChooseCustomer } from './usual-type';

/** Beside the grid on a tablet or computer; on a phone, a bar at the thumb that opens into a sheet. */
export function CartPane({ onResume }: { onResume(): void }) {
  const t = useText(tillText);
  const { colors } = useAppTheme();
  const isRoomy = useIsRoomy();
  const [shop, store, bill, { abandon }] = [useShop(), useCartStore(), useBill(), useRemovals()];
  const [paid, chooseCustomer] = [useAlreadyPaid(), useChooseCustomer()];
  const [isOpen, setIsOpen] = useState(false);
  const [action, setAction] = useState<CartAction | null>(null);
  const { lines, total, objection } = bill;
  const lastLine = lines[lines.length - 1];

  function charge(): void {
    if (!lastLine) return;
    // The payment screen is where an administrator lifts the cap.
    const isBlocked = objection !== undefined && objection.code !== 'discount_over_cap';
    setIsOpen(isBlocked);
    if (!isBlocked) router.push('/till/pay');
  }
  const park = useCallback(() => {
    try {
      store.park(shop.now());
      setIsOpen(false);
    } catch (error) {
      toast(errorText(error), { tone: 'error' });
    }
  }, [store, shop]);
  const onAction = useCallback((next: CartAction) => (next === 'park' ? park() : setAction(next)), [park]);
  function clear(): void {
    abandon(store.getState());
    store.clear();
    setAction(null);
    setIsOpen(false);
  }
  useHotkeys({
    F2: charge,
    F3: () => lastLine && setAction({ line: lastLine.line.key }),
    F4: () => setAction('customer'),
    F6: () => lastLine && setAction('discount'),
    F7: () => store.change((cart) => ({ ...cart, ecfType: cart.ecfType === 'E32' ? 'E31' : 'E32' })),
    F8: lastLine ? park : onResume,
  });

  const close = (): void => setAction(null);
  const edited = typeof action === 'object' ? lines.find(({ line }) => line.key === action?.line) : undefined;
  const contents = (
    <>
      <CartContents bill={bill} onAction={onAction} />
      {edited && <LineSheet billed={edited} onClose={close} />}
      {action === 'discount' && <TicketDiscountSheet worth={sumOf(lines, ({ value }) => value)} onClose={close} />}
      {action === 'customer' && <CustomerPicker onPick={chooseCustomer} onClose={close} />}
      <ConfirmDialog
        visible={action === 'clear'}
        danger
        title={t.clear}
        message={paid > 0 ? `${t.giveBack(formatMoney(paid))} ${t.clearQuestion}` : t.clearQuestion}
        confirmLabel={t.short.clear}
        onConfirm={clear}
        onCancel={close}
      />
    </>
  );
  const chargeAction = { label: t.charge, disabled: !lastLine, onPress: charge };

  if (isRoomy) {
    return (
      <View
        role="complementary"
        aria-label={t.cart}
        style={[
          styles.pane,

          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {contents}
        <Column gap="md" style={styles.charge}>
          <CartTotal bill={bill} />
          <Button size="large" {...chargeAction} />
        </Column>
      </View>
    );
  }
  return (
    <Row gap="md">
      <Touchable
        aria-label={`${t.viewCart}: ${formatMoney(total)}`}
        onPress={() => setIsOpen(true)}
        style={styles.summary}
      >
        <Icon name="chevron-up" color="primary" />
        <View style={styles.fill}>
          <Text variant="secondary" numberOfLines={1}>
            {[t.items(lines.length), bill.customer?.name].filter(Boolean).join(' · ')}
          </Text>
          <Amount variant="title" align="left" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(total)}
          </Amount>
        </View>
        {lines.some(({ shortOf }) => shortOf !== undefined) && <Icon name="alert-outline" color="warning" />}
      </Touchable>
      {!isOpen && <Button size="large" {...chargeAction} style={styles.thumb} />}
      <Sheet
        visible={isOpen || action !== null}
        title={t.cart}
        footer={<CartTotal bill={bill} ruled={false} />}
        padded={false}
        onClose={() => setIsOpen(false)}
        primaryAction={chargeAction}
      >
        {contents}
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pane: { width: '34%', minWidth: 360, maxWidth: 420, borderLeftWidth: sizes.rule },
  thumb: { minWidth: 116 },
  charge: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, borderRadius: sizes.radius },
});
