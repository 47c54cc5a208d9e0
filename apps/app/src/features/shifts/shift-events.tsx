import { formatDateTime, formatMoney, queries } from '@pos/core';
import { usePagedQuery, useShop } from '@/data';
import { useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { Button, ListRow, Section } from '@/ui';

/** The server's, then those that this device has yet to send. */
export function ShiftEvents({ shiftId }: { shiftId: string }) {
  const t = useText(shiftsText);
  const { items, hasMore, loadMore, loadingMore } = usePagedQuery(queries.listShiftEvents, { id: shiftId });
  const unsent = useShop()
    .unsentShiftEvents()
    .filter((event) => event.shiftId === shiftId && !items.some(({ id }) => id === event.id));
  const events = [...items, ...unsent];
  if (events.length === 0) return null;
  return (
    <Section title={t.detail} padded={false}>
      {events.map(({ id, kind, description, amount, at }) => (
        <ListRow
          key={id}
          title={t.events[kind]}
          subtitle={description}
          value={formatMoney(amount)}
          trailing={formatDateTime(at)}
        />
      ))}
      {hasMore && <Button variant="text" label={t.showMore} loading={loadingMore} onPress={loadMore} />}
    </Section>
  );
}
