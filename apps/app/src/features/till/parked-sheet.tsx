import { formatDateTime, formatMoney } from '@pos/core';
import { useShop, useTask } from '@/data';
import { termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { EmptyState, ListRow, Notice, Sheet } from '@/ui';
import { useCartStore } from './cart-store';
import { describeLines, priceCart } from './use-bill';

export function ParkedSheet({ onClose }: { onClose(): void }) {
  const t = useText(tillText);
  const { anonymous } = useText(termsText);
  const [shop, store, task] = [useShop(), useCartStore(), useTask()];
  const tickets = store.parked();
  /** A cart in progress takes the ticket's place in the list. */
  async function resume(id: string): Promise<void> {
    if (store.getState().lines.length > 0) store.park(shop.now());
    const cart = store.unpark(id);
    if (cart) store.setState(cart);
    onClose();
  }
  return (
    <Sheet
      visible
      title={t.parked(tickets.length)}
      padded={false}
      onClose={onClose}
      footer={task.error && <Notice tone="error" message={task.error} />}
    >
      {tickets.length === 0 && (
        <EmptyState icon="pause-circle-outline" title={t.noneParked} message={t.noneParkedHelp} />
      )}
      {tickets.map(({ id, parkedAt, cart }) => {
        const { customer, lines, total } = priceCart(shop, cart);
        return (
          <ListRow
            key={id}
            title={customer?.name ?? anonymous}
            subtitle={describeLines(lines)}
            value={formatMoney(total)}
            trailing={formatDateTime(parkedAt)}
            onPress={() => task.run(() => resume(id))}
          />
        );
      })}
    </Sheet>
  );
}
