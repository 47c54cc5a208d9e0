import type { Product } from '@pos/core';
import { router } from 'expo-router';
import { useCan, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { stockText } from '@/i18n/stock';
import { Button, Column, Section, SummaryRow } from '@/ui';
import { formatQty, LowChip } from './figures';
import { useLevels } from './levels';
import { StockActions } from './stock-actions';

/** A product's stock in each warehouse, as it stands now. */
export function StockSection({ product }: { product: Product }) {
  const [t, words, terms] = [useText(stockText), useText(productsText), useText(termsText)];
  const [levelOf, mayRead, mayWrite] = [useLevels(), useCan('stock.read'), useCan('stock.write')];
  const levels = useShopState((snapshot) => snapshot.warehouses)
    .values()
    .map((warehouse) => ({ ...warehouse, qty: levelOf(product.id, warehouse.id) ?? 0 }))
    .filter(({ active, qty }) => active || qty !== 0)
    .sort((a, b) => Number(b.main) - Number(a.main) || a.name.localeCompare(b.name));
  const total = levelOf(product.id) ?? 0;
  const toMoves = (): void => router.push(`/stock/moves/${product.id}`);
  return (
    <Section
      title={words.stock}
      action={mayRead && <Button variant="text" icon="history" label={t.moves} onPress={toMoves} />}
    >
      <Column gap="sm">
        {levels.map(({ id, name, qty }) => (
          <SummaryRow key={id} label={name} value={formatQty(qty)} color={qty < 0 ? 'error' : undefined} />
        ))}
        {levels.length > 1 && <SummaryRow emphasis="total" label={terms.total} value={formatQty(total)} />}
        <LowChip product={product} qty={total} />
      </Column>
      {mayWrite && <StockActions productId={product.id} />}
    </Section>
  );
}
