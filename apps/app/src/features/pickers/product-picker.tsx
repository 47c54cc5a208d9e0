import { formatMoney, type Product } from '@pos/core';
import { findByBarcode, searchProducts } from '@pos/sync';
import { useState } from 'react';
import { useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { EmptyState, ListRow, SearchField, Section, Sheet } from '@/ui';

const SHOWN = 30;

interface ProductPickerProps {
  title: string;
  /** Which products to offer; by default all the active ones. */
  offers?(product: Product): boolean;
  /** The figure beside each; by default its price. */
  figureOf?(product: Product): string;
  remarkOf?(product: Product): string | undefined;
  onPick(product: Product): void;
  onClose(): void;
}

/** Enter picks the product with the typed barcode, or the only match, so a keyboard scanner works here. */
export function ProductPicker({ title, offers, figureOf, remarkOf, onPick, onClose }: ProductPickerProps) {
  const [common, terms, t] = [useText(commonText), useText(termsText), useText(productsText)];
  const products = useShopState((snapshot) => snapshot.products);
  const [search, setSearch] = useState('');
  const found = searchProducts(products, search, { limit: SHOWN, keep: offers });
  function pick(product: Product | undefined): void {
    if (!product || offers?.(product) === false) return;
    onClose();
    onPick(product);
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label={t.search}
        value={search}
        onChange={setSearch}
        onSubmitEditing={() => pick(findByBarcode(products, search) ?? (found.length === 1 ? found[0] : undefined))}
      />
      <Section padded={false}>
        {found.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={product.sku ?? undefined}
            value={figureOf?.(product) ?? formatMoney(product.price)}
            trailing={remarkOf?.(product)}
            onPress={() => pick(product)}
          />
        ))}
        {found.length === 0 && <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />}
      </Section>
    </Sheet>
  );
}
