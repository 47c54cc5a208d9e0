import type { Product } from '@pos/core';
import { findByCode, searchProducts } from '@pos/sync';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';
import { useShopState } from '@/data';
import { commonText, useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { useKeptInView } from '@/platform/page';
import { Column, ListRow, SearchField, Text } from '@/ui';

const SHOWN = 6;

interface ProductSearchProps {
  ref: Ref<NativeTextInput>;
  trailing: ReactNode;
  figureOf(product: Product): string;
  remarkOf(product: Product): string | undefined;
  onPick(product: Product): void;
}

/** For a keyboard: the arrows choose, and Enter adds. A whole SKU or barcode comes first. */
export function ProductSearch({ ref, trailing, figureOf, remarkOf, onPick }: ProductSearchProps) {
  const [t, common] = [useText(editorText), useText(commonText)];
  const products = useShopState((snapshot) => snapshot.products);
  const [{ text, chosen }, setSearch] = useState({ text: '', chosen: 0 });
  const query = text.trim();
  const matches = query ? [findByCode(products, query) ?? [], searchProducts(products, query, { limit: SHOWN })] : [];
  const found = [...new Set(matches.flat())];
  const matchList = useRef<View>(null);
  useKeptInView(matchList, found.length);
  function pick(product: Product | undefined): void {
    if (!product) return;
    setSearch({ text: '', chosen: 0 });
    onPick(product);
  }
  return (
    <Column gap="xs">
      <SearchField
        ref={ref}
        label={t.search}
        value={text}
        trailing={trailing}
        blurOnSubmit={false}
        onChange={(typed) => setSearch({ text: typed, chosen: 0 })}
        onSubmitEditing={() => pick(found[chosen])}
        onKeyPress={(event) => {
          const by = ({ ArrowDown: 1, ArrowUp: -1 } as const)[event.nativeEvent.key];
          if (!by || found.length === 0) return;
          event.preventDefault();
          setSearch({ text, chosen: (chosen + by + found.length) % found.length });
        }}
      />
      {query !== '' && found.length === 0 && <Text variant="secondary">{common.noMatches}</Text>}
      {found.length > 0 && (
        <View ref={matchList} role="radiogroup" aria-label={t.search}>
          {found.map((product, index) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={product.sku ?? undefined}
              value={figureOf(product)}
              trailing={remarkOf(product)}
              checked={index === chosen}
              onPress={() => pick(product)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}
