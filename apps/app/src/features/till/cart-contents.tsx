import { formatMoney, formatTaxId, TILL_ECF_TYPES } from '@pos/core';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBusiness } from '@/data';
import { refusalText, termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  ListRow,
  Notice,
  Row,
  Segmented,
  SummaryRow,
  SwitchInput,
  spacing,
  useIsRoomy,
  useIsShort,
} from '@/ui';
import type { Bill } from './bill';
import { CartLines } from './cart-lines';
import { useAlreadyPaid, useCart, useCartStore } from './cart-store';
import { UsualTypeNotice } from './usual-type';

export type CartAction = 'customer' | 'discount' | 'park' | 'clear' | { line: number };

export function Totals({ bill }: { bill: Bill }) {
  const t = useText(tillText);
  const terms = useText(termsText);
  const detail = bill.discounts > 0 ? t.discountsIncluded(formatMoney(bill.discounts)) : undefined;
  return (
    <Column gap="xs">
      <SummaryRow label={terms.subtotal} detail={detail} value={formatMoney(bill.subtotal)} />
      <SummaryRow label={terms.itbis} value={formatMoney(bill.taxAmount)} />
      {bill.tip > 0 && <SummaryRow label={terms.tip} value={formatMoney(bill.tip)} />}
    </Column>
  );
}

/** Beside the grid only the lines scroll; on a phone, upright or on its side, all of it does. */
export function CartContents({ bill, onAction }: { bill: Bill; onAction(action: CartAction): void }) {
  const t = useText(tillText);
  const terms = useText(termsText);
  const store = useCartStore();
  const { legalTip } = useBusiness();
  const [ecfType, waivesTip] = [useCart((cart) => cart.ecfType), useCart((cart) => cart.waivesTip)];
  const scroller = useRef<ScrollView>(null);
  const shown = useRef(0);
  const { customer, lines } = bill;
  const isEmpty = lines.length === 0;
  const types = [...TILL_ECF_TYPES].reverse().map((value) => ({ value, label: `${terms.ecfTypes[value]} ${value}` }));
  const [isBeside, isShort] = [useIsRoomy(), useIsShort()];
  const editLine = useCallback((line: number) => onAction({ line }), [onAction]);
  const list = isEmpty ? (
    <EmptyState icon="cart-outline" title={t.emptyCart} message={t.emptyCartHelp} />
  ) : (
    <CartLines lines={lines} onEdit={editLine} />
  );
  function followNewLine(): void {
    if (lines.length > shown.current) scroller.current?.scrollToEnd({ animated: false });
    shown.current = lines.length;
  }
  const contents = (
    <>
      <ListRow
        icon="account-outline"
        title={customer?.name ?? terms.anonymous}
        subtitle={
          customer ? (customer.taxId ? formatTaxId(customer.taxId) : (customer.foreignId ?? '')) : t.chooseCustomer
        }
        onPress={() => onAction('customer')}
      />
      <Column gap="sm" style={styles.type}>
        <Segmented
          label={t.receiptType}
          options={types}
          value={ecfType}
          onChange={(next) => store.setState({ ecfType: next })}
        />
        <UsualTypeNotice customer={customer} />
      </Column>
      <Divider />
      {isBeside && !isShort ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.grow}
          onContentSizeChange={followNewLine}
        >
          {list}
        </ScrollView>
      ) : (
        list
      )}
      <Divider />
      <Row wrap gap="xs" justify="space-around">
        <Button
          variant="text"
          icon="tag-outline"
          label={t.short.ticketDiscount}
          accessibilityLabel={t.ticketDiscount}
          disabled={isEmpty}
          onPress={() => onAction('discount')}
        />
        <Button
          variant="text"
          icon="pause-circle-outline"
          label={t.short.park}
          accessibilityLabel={t.park}
          disabled={isEmpty}
          onPress={() => onAction('park')}
        />
        <Button
          variant="text"
          icon="cart-remove"
          label={t.short.clear}
          accessibilityLabel={t.clear}
          disabled={isEmpty}
          onPress={() => onAction('clear')}
        />
      </Row>
      <Divider />
      <Column gap="sm" style={styles.foot}>
        {legalTip && (
          <SwitchInput label={t.addTip} value={!waivesTip} onChange={(isOn) => store.setState({ waivesTip: !isOn })} />
        )}
        <Totals bill={bill} />
      </Column>
    </>
  );
  return isBeside && isShort ? <ScrollView keyboardShouldPersistTaps="handled">{contents}</ScrollView> : contents;
}

/** Always in view, above the button that charges. */
export function CartTotal({ bill: { total, objection }, ruled }: { bill: Bill; ruled?: boolean }) {
  const t = useText(tillText);
  const paid = useAlreadyPaid();
  return (
    <>
      {objection && <Notice tone="warning" message={refusalText(objection)} />}
      <SummaryRow emphasis="total" ruled={ruled} label={useText(termsText).total} value={formatMoney(total)} />
      {paid > 0 && <SummaryRow label={t.alreadyPaid} value={formatMoney(paid)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  type: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  foot: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
