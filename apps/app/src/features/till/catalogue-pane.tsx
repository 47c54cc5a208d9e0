import type { Product } from '@pos/core';
import { searchProducts } from '@pos/sync';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { type TextInput as NativeInput, StyleSheet } from 'react-native';
import { useCan, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { scannerText } from '@/i18n/scanner';
import { tillText } from '@/i18n/till';
import { HAS_HOTKEYS, ScannerCatcher, useHotkeys } from '@/platform/keyboard';
import { Column, EmptyState, IconButton, Notice, SearchField, Tabs } from '@/ui';
import { useCategoryOptions } from '../products';
import { ScannerSheet } from '../scanner';
import { addProduct, byQuantity } from './cart';
import { useCartStore } from './cart-store';
import { ProductGrid } from './product-grid';
import { readTyped } from './typed';
import { useCodeReader } from './use-code-reader';

/** More than any screen shows; scrolling brings the rest. */
const FIRST_TILES = 120;

/** "3*cemento" is three of what "cemento" finds. */
function splitSearch(typed: string): { qty: number; query: string } {
  const [, count = '', rest = ''] = /^\s*([\d.,]+)\s*\*(.*)$/.exec(typed) ?? [];
  const qty = readTyped(count, 'positiveQuantity').value;
  return qty ? { qty, query: rest.trim() } : { qty: 100, query: typed.trim() };
}

export function CataloguePane() {
  const t = useText(tillText);
  const [common, terms, { scan }] = [useText(commonText), useText(termsText), useText(scannerText)];
  const store = useCartStore();
  const products = useShopState((snapshot) => snapshot.products);
  const tabs = useCategoryOptions();
  const mayCreate = useCan('products.write');
  const reader = useCodeReader();
  const field = useRef<NativeInput>(null);
  const [typed, setTyped] = useState('');
  const [chosenCategory, setCategory] = useState('');
  const [highlighted, setHighlighted] = useState(0);
  const [limit, setLimit] = useState(FIRST_TILES);
  const [isScanning, setIsScanning] = useState(false);

  const { qty, query } = splitSearch(typed);
  // A search looks in every category.
  const categoryId = query || !tabs.some(({ value }) => value === chosenCategory) ? '' : chosenCategory;
  const found = useMemo(
    () => searchProducts(products, query, { categoryId, limit }),
    [products, query, categoryId, limit],
  );
  const showMore = useCallback(() => setLimit((shown) => (found.length < shown ? shown : shown * 2)), [found.length]);

  function search(text: string): void {
    setTyped(text);
    setHighlighted(0);
    setLimit(FIRST_TILES);
    reader.forget();
  }
  const pick = useCallback(
    (product: Product) => {
      store.change((cart) => addProduct(cart, product.id, byQuantity(qty)));
      if (qty !== 100) setTyped('');
    },
    [store, qty],
  );
  function addTyped(): void {
    if (!query) return;
    const match = found[highlighted];
    search('');
    if (reader.tryCode(query, byQuantity(qty))) return;
    // Part of a long number is more likely a mistyped barcode than a name.
    if (match && (highlighted > 0 || found.length === 1 || !/^\d{6,}$/.test(query))) pick(match);
    else reader.readCode(query);
  }
  const move = (step: number) => () => setHighlighted(Math.max(0, Math.min(found.length - 1, highlighted + step)));
  useHotkeys({
    typing: () => field.current?.focus(),
    ...(typed && { ArrowDown: move(1), ArrowUp: move(-1), Escape: () => search('') }),
  });

  const create = (barcode?: string) => ({
    label: t.createProduct,
    onPress: () => {
      setIsScanning(false);
      reader.forget();
      router.push({ pathname: '/products/new', params: barcode ? { barcode } : {} });
    },
  });
  const { last } = reader;
  const miss = last && !last.product && (
    <Notice
      tone="warning"
      title={t.codeNotFound}
      message={last.code}
      action={mayCreate ? create(last.code) : undefined}
    />
  );

  return (
    <Column gap="md" style={styles.fill}>
      <ScannerCatcher onCode={reader.readCode} />
      <SearchField
        ref={field}
        label={t.search}
        value={typed}
        onChange={search}
        onSubmitEditing={addTyped}
        blurOnSubmit={false}
        trailing={<IconButton icon="barcode-scan" color="primary" label={scan} onPress={() => setIsScanning(true)} />}
      />
      {!isScanning && miss}
      {tabs.length > 0 && (
        <Tabs
          label={t.categories}
          options={[{ value: '', label: terms.all }, ...tabs]}
          value={categoryId}
          onChange={(id) => {
            search('');
            setCategory(id);
          }}
        />
      )}
      {found.length > 0 ? (
        <ProductGrid
          products={found}
          highlighted={HAS_HOTKEYS && query ? highlighted : null}
          onPick={pick}
          onEndReached={showMore}
        />
      ) : query ? (
        <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
      ) : (
        <EmptyState
          icon="package-variant-closed"
          title={t.noProducts}
          message={mayCreate ? undefined : t.noProductsHelp}
          action={mayCreate ? create() : undefined}
        />
      )}
      {isScanning && (
        <ScannerSheet onCode={reader.readCode} onClose={() => setIsScanning(false)}>
          {last?.product ? <Notice tone="success" message={t.added(last.product.name)} /> : miss}
        </ScannerSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
