import { type Customer, formatMoney, type Product } from '@pos/core';
import { searchProducts } from '@pos/sync';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { productsText } from '@/i18n/products';
import { Button, EmptyState, IconButton, ListRow, SearchField, Section, Sheet, TextField } from '@/ui';

const SHOWN = 30;

export function AgreedPrices() {
  const t = useText(customersText);
  const [common, terms, productSearch] = [useText(commonText), useText(termsText), useText(productsText).search];
  const products = useShopState((snapshot) => snapshot.products);
  const { control } = useFormContext<Pick<Customer, 'agreedPrices'>>();
  const { fields, append, remove } = useFieldArray({ control, name: 'agreedPrices' });
  const [search, setSearch] = useState<string | null>(null);
  const taken = new Set(fields.map(({ productId }) => productId));
  const found =
    search === null
      ? []
      : searchProducts(products, search, { limit: SHOWN + taken.size }).filter(({ id }) => !taken.has(id));
  function add({ id, price }: Product): void {
    append({ productId: id, price }, { shouldFocus: false });
    setSearch(null);
  }
  return (
    <Section title={t.agreedPrices} description={t.agreedPricesHelp}>
      {fields.map(({ id, productId }, index) => {
        const { name = '', price = '0.00' } = products.get(productId) ?? {};
        return (
          <TextField
            key={id}
            control={control}
            name={`agreedPrices.${index}.price`}
            kind="amount"
            label={name}
            helper={t.listPrice(formatMoney(price))}
            trailing={<IconButton icon="close" label={t.removePrice(name)} onPress={() => remove(index)} />}
          />
        );
      })}
      <Button variant="secondary" icon="plus" label={t.addPrice} onPress={() => setSearch('')} />
      <Sheet visible={search !== null} title={t.addPrice} onClose={() => setSearch(null)}>
        <SearchField label={productSearch} value={search ?? ''} onChange={setSearch} />
        <Section padded={false}>
          {found.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={product.sku ?? undefined}
              value={formatMoney(product.price)}
              onPress={() => add(product)}
            />
          ))}
          {found.length === 0 && <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />}
        </Section>
      </Sheet>
    </Section>
  );
}
