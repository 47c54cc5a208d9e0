import { formatMoney, sumOf } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopState } from '@/data';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Notice } from '@/ui';
import { CloseShiftScreen } from '../shifts';
import { useCart, useCartStore } from './cart-store';
import { isUndecided, useClearSoldCart } from './charged-cart';
import { AnswerFirst } from './interrupted-sales';
import { priceCart } from './use-bill';
import { useRemovals } from './use-removals';

/** Closing one's own shift also settles what the till on this device still holds. */
export function CloseTillScreen() {
  const t = useText(tillText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const [shop, store, { abandonAll }] = [useShop(), useCartStore(), useRemovals()];
  const [snapshot, current] = [useShopState((whole) => whole), useCart((cart) => cart)];
  const [answersLater, setAnswersLater] = useState(false);
  useClearSoldCart();
  if (snapshot.openShift?.id !== id) return <CloseShiftScreen />;
  if (snapshot.interrupted.length + snapshot.deciding.length > 0 && !answersLater)
    return <AnswerFirst showsReceipt={false} onLater={() => setAnswersLater(true)} />;

  const unsold = [current, ...store.parked().map(({ cart }) => cart)].filter(
    ({ lines, saleId }) => lines.length > 0 && !isUndecided(snapshot, saleId),
  );
  const worth = formatMoney(sumOf(unsold, (cart) => priceCart(shop, cart).total));
  const paid = sumOf(
    unsold.flatMap(({ payments }) => payments),
    ({ amount }) => amount,
  );
  const message = [t.unsoldAtClosing(unsold.length, worth), paid > 0 && t.giveBack(formatMoney(paid))];
  const notice = unsold.length > 0 && <Notice tone="warning" message={message.filter(Boolean).join(' ')} />;
  return <CloseShiftScreen notices={notice} beforeClosing={abandonAll} />;
}
