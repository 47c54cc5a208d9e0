import { formatMoney, fromHundredths, groupThousands, type Product, priceFor, sumOf } from '@pos/core';
import { stockOf } from '@pos/sync';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { PlainButton } from '@/platform/plain-button';
import { Amount, LongList, Row, sizes, spacing, Text, Touchable, useAppTheme } from '@/ui';
import { useCart } from './cart-store';

const LEAST_TILE_WIDTH = 160;

const TileButton = PlainButton ?? Touchable;

const PriceAndStock = memo(function PriceAndStock({ product }: { product: Product }) {
  const t = useText(tillText);
  const customerId = useCart((cart) => cart.customerId);
  const price = useShopState(({ customers }) => priceFor(product, customerId ? customers.get(customerId) : undefined));
  const stock = useShopState((snapshot) => (product.tracksStock ? stockOf(snapshot, product.id) : null));
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.foot}>
      <Amount variant="strong" color="primary">
        {formatMoney(price)}
      </Amount>
      {stock !== null && (
        <Amount variant="secondary" color={stock > 0 ? 'onSurfaceVariant' : 'error'}>
          {stock > 0 ? t.inStock(groupThousands(fromHundredths(stock))) : t.soldOut}
        </Amount>
      )}
    </Row>
  );
});

interface TileProps {
  product: Product;
  isHighlighted: boolean;
  onPick(product: Product): void;
}

/** Each tile watches only its own figures, so a tap draws one tile again and not the grid. */
const Tile = memo(function Tile({ product, isHighlighted, onPick }: TileProps) {
  const t = useText(tillText);
  const { colors } = useAppTheme();
  // A weighed or priced portion counts as one.
  const inCart = useCart(({ lines }) =>
    sumOf(lines, ({ productId, measure }) =>
      productId !== product.id ? 0 : measure.by === 'quantity' ? measure.value : 100,
    ),
  );
  const look = {
    backgroundColor: inCart ? colors.primaryContainer : colors.surface,
    borderColor: inCart || isHighlighted ? colors.primary : colors.outlineVariant,
  };
  return (
    <TileButton
      onPress={() => onPick(product)}
      style={[styles.tile, look, isHighlighted && { boxShadow: `0 0 0 2px ${colors.primary}` }]}
    >
      <Row style={styles.top}>
        <Text variant="strong" numberOfLines={2} style={styles.fill}>
          {product.name}
        </Text>
        {inCart > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Amount variant="label" color="onPrimary" align="center" aria-label={t.inCart(fromHundredths(inCart))}>
              {fromHundredths(inCart)}
            </Amount>
          </View>
        )}
      </Row>
      <PriceAndStock product={product} />
    </TileButton>
  );
});

interface ProductGridProps {
  products: Product[];
  /** Names the search or the category. Another is shown from its top. */
  view: string;
  /** The index that Enter would add. */
  highlighted: number | null;
  onPick(product: Product): void;
  onEndReached(): void;
}

export const ProductGrid = memo(function ProductGrid({
  products,
  view,
  highlighted,
  onPick,
  onEndReached,
}: ProductGridProps) {
  const t = useText(tillText);
  const list = useRef<FlashListRef<Product>>(null);
  const [columns, setColumns] = useState(2);
  // biome-ignore lint/correctness/useExhaustiveDependencies: it runs for each new view
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  useEffect(() => {
    if (highlighted !== null)
      void list.current?.scrollToIndex({ index: highlighted, viewPosition: 0.5, animated: false });
  }, [highlighted]);
  return (
    <View
      role="group"
      aria-label={t.products}
      style={styles.grid}
      // A screen that is covered by another measures zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setColumns(Math.max(2, Math.floor(layout.width / LEAST_TILE_WIDTH)))
      }
    >
      <LongList
        ref={list}
        data={products}
        numColumns={columns}
        extraData={highlighted}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        renderItem={({ item, index }) => <Tile product={item} isHighlighted={index === highlighted} onPick={onPick} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: { flex: 1, margin: -spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 104,
    margin: spacing.xs,
    padding: spacing.md,
    gap: spacing.sm,
    justifyContent: 'space-between',
    borderWidth: sizes.rule,
    borderRadius: sizes.radius,
  },
  top: { alignItems: 'flex-start' },
  foot: { alignItems: 'baseline' },
  badge: { minWidth: 24, paddingHorizontal: spacing.xs, paddingVertical: 2, borderRadius: sizes.radius },
});
