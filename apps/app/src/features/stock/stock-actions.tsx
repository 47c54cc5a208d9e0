import { router } from 'expo-router';
import { useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { Button, Row, useIsWide } from '@/ui';

/** Opens an adjustment or a transfer, with the product and warehouse in view already chosen. */
export function StockActions({ productId, warehouseId }: { productId?: string; warehouseId?: string }) {
  const t = useText(stockText);
  const look = { variant: 'secondary', style: !useIsWide() && { flex: 1 } } as const;
  const params = { ...(productId && { productId }), ...(warehouseId && { warehouseId }) };
  return (
    <Row>
      <Button
        {...look}
        icon="plus-minus-variant"
        label={t.adjust}
        onPress={() => router.push({ pathname: '/stock/adjust', params })}
      />
      <Button
        {...look}
        icon="swap-horizontal"
        label={t.transfer}
        onPress={() => router.push({ pathname: '/stock/transfer', params })}
      />
    </Row>
  );
}
