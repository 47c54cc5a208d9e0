import type { Product } from '@pos/core';
import { searchProducts } from '@pos/sync';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { type TextInput as NativeInput, StyleSheet } from 'react-native';
import { useCan, useFirstRows, useSettled, useShopState } from '@/data';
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

/** On a phone a scanner's digits reach the field, and a search for each would hold up the next. */
const DIGITS_PAUSE_MS = HAS_HOTKEYS ? 0 : 60;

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
  const field = useRef<NativeInput>(null);
  const [typed, setTyped] = useState('');
  const [chosenCategory, setCategory] = useState('');
  const [highlighted, setHighlighted] = useState(0);
  const [isScanning, setIsScanning] = useState(false);
  const reader = useCodeReader({ showsHits: isScanning });

  const { qty, query } = splitSearch(typed);
  const sought = useSettled(query, /^\d+$/.test(query) ? DIGITS_PAUSE_MS : 0);
  // A search looks in every category.
  const categoryId = sought || !tabs.some(({ value }) => value === chosenCategory) ? '' : chosenCategory;
  const view = categoryId + sought;
  const { items: found, onEndReached } = useFirstRows(
    useCallback((limit) => searchProducts(products, sought, { categoryId, limit }), [products, sought, categoryId]),
    view,
  );

  const { forget } = reader;
  const search = useCallback(
    (text: string) => {
      setTyped(text);
      setHighlighted(0);
      forget();
    },
    [forget],
  );
  // A shop may have scores of categories, which a keystroke need not draw again.
  const categoryTabs = useMemo(
    () =>
      tabs.length > 0 && (
        <Tabs
          label={t.categories}
          options={[{ value: '', label: terms.all }, ...tabs]}
          value={categoryId}
          onChange={(id) => {
            search('');
            setCategory(id);
          }}
        />
      ),
    [tabs, categoryId, search, t, terms],
  );
  const pick = useCallback(
    (product: Product) => {
      store.change((cart) => addProduct(cart, product.id, byQuantity(qty)));
      if (qty !== 100) setTyped('');
    },
    [store, qty],
  );
  function addTyped(): void {
    if (!query) return;
    const matches = searchProducts(products, query, { limit: highlighted + 2 });
    const match = matches[highlighted];
    search('');
    if (reader.tryCode(query, byQuantity(qty))) return;
    // Part of a long number is more likely a mistyped barcode than a name.
    if (match && (highlighted > 0 || matches.length === 1 || !/^\d{6,}$/.test(query))) pick(match);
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
      <ScannerCatcher holdsDigits onCode={reader.readCode} />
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
      {categoryTabs}
      {found.length > 0 ? (
        <ProductGrid
          products={found}
          view={view}
          highlighted={HAS_HOTKEYS && sought ? highlighted : null}
          onPick={pick}
          onEndReached={onEndReached}
        />
      ) : sought ? (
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
