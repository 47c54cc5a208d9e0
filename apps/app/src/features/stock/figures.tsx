import { fromHundredths, groupThousands, type Hundredths, isLowStock, type Product, toHundredths } from '@pos/core';
import { useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { Amount, StatusChip } from '@/ui';

export const formatQty = (qty: Hundredths | string): string =>
  groupThousands(typeof qty === 'number' ? fromHundredths(qty) : qty);

export const formatChange = (qty: string): string => `${toHundredths(qty) > 0 ? '+' : ''}${formatQty(qty)}`;

export function Change({ qty }: { qty: string }) {
  const amount = toHundredths(qty);
  return (
    <Amount variant="strong" color={amount > 0 ? 'success' : amount < 0 ? 'error' : 'onSurfaceVariant'}>
      {formatChange(qty)}
    </Amount>
  );
}

export function LowChip({ product, qty }: { product: Product; qty: Hundredths | undefined }) {
  const t = useText(stockText);
  if (qty === undefined || !isLowStock(product, qty)) return null;
  return qty > 0 ? (
    <StatusChip tone="warning" icon="arrow-down" label={t.low} />
  ) : (
    <StatusChip tone="error" label={t.out} />
  );
}
