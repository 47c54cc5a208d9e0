import { router } from 'expo-router';
import { useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { Button, Row, useIsRoomy, useIsWide } from '@/ui';

interface StockActionsProps {
  productId?: string;
  warehouseId?: string;
  withCount?: boolean;
}

/** Opens an adjustment or a transfer, with the product and warehouse in view already chosen. */
export function StockActions({ productId, warehouseId, withCount }: StockActionsProps) {
  const [t, isWide] = [useText(stockText), useIsWide()];
  const params = { ...(productId && { productId }), ...(warehouseId && { warehouseId }) };
  const actions = [
    { label: t.adjust, icon: 'plus-minus-variant', variant: 'secondary', to: { pathname: '/stock/adjust', params } },
    { label: t.transfer, icon: 'swap-horizontal', variant: 'secondary', to: { pathname: '/stock/transfer', params } },
    { label: t.count, icon: 'barcode-scan', variant: 'primary', to: '/stock/count' },
  ] as const;
  // Three buttons fit across a small phone only without their icons.
  const hasIcons = useIsRoomy() || !withCount;
  return (
    <Row>
      {actions.slice(0, withCount ? 3 : 2).map(({ to, icon, ...button }) => (
        <Button
          key={icon}
          {...button}
          icon={hasIcons ? icon : undefined}
          style={!isWide && { flexGrow: 1 }}
          onPress={() => router.push(to)}
        />
      ))}
    </Row>
  );
}
