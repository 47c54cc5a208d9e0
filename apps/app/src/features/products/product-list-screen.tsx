import { formatMoney, fromHundredths, groupThousands, type Product, sumOf } from '@pos/core';
import { searchProducts, stockOf } from '@pos/sync';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useCan, useFirstRows, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { shellText } from '@/i18n/shell';
import { Amount, DataList, EmptyState, Screen, SearchField, Tabs, ToolButton } from '@/ui';
import { ImportExportButtons, useImportAction } from '../spreadsheets';
import { useCategoryOptions } from './categories';
import { RepriceButton } from './reprice-button';

const INACTIVE = 'inactive';

/** Over all warehouses. */
function Stock({ product, worded }: { product: Product; worded?: boolean }) {
  const t = useText(productsText);
  const qty = useShopState((snapshot) =>
    sumOf(snapshot.warehouses.values(), ({ id }) => stockOf(snapshot, product.id, id)),
  );
  if (!product.tracksStock) return null;
  const figure = groupThousands(fromHundredths(qty));
  return (
    <Amount variant={worded ? 'secondary' : 'body'} color={qty > 0 ? undefined : 'error'}>
      {worded ? t.inStock(figure) : figure}
    </Amount>
  );
}

export function ProductListScreen() {
  const t = useText(productsText);
  const [common, terms, title] = [useText(commonText), useText(termsText), useText(shellText).places.products];
  const [mayWrite, seesCosts, importing] = [
    useCan('products.write'),
    useCan('costs.read'),
    useImportAction('products'),
  ];
  const products = useShopState((snapshot) => snapshot.products);
  const categories = useShopState((snapshot) => snapshot.categories);
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState('');
  const find = useCallback(
    (limit: number) =>
      tab === INACTIVE
        ? searchProducts(products, search, { includeInactive: true, keep: ({ active }) => !active, limit })
        : searchProducts(products, search, { categoryId: tab, limit }),
    [products, search, tab],
  );
  const { items, onEndReached } = useFirstRows(find, tab + search);
  const tabs = [{ value: '', label: terms.all }, ...useCategoryOptions(), { value: INACTIVE, label: t.inactiveTab }];
  const categoryOf = ({ categoryId }: Product): string => categories.get(categoryId ?? '')?.name ?? '';
  const toCategories = {
    icon: 'shape-outline',
    label: t.categories,
    onPress: () => router.push('/products/categories'),
  } as const;
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      actions={
        mayWrite && (
          <>
            <RepriceButton categoryId={categories.get(tab)?.id} />
            <ToolButton {...toCategories} />
          </>
        )
      }
      primaryAction={mayWrite ? { label: t.add, icon: 'plus', onPress: () => router.push('/products/new') } : undefined}
      toolbar={
        <>
          <ImportExportButtons kind="products">
            <SearchField label={t.search} value={search} onChange={setSearch} />
          </ImportExportButtons>
          <Tabs label={t.categories} options={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      <DataList
        label={title}
        items={items}
        onEndReached={onEndReached}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/products/${id}`)}
        columns={[
          { title: terms.name, flex: 3, cell: ({ name }) => name },
          { title: t.sku, cell: ({ sku }) => sku },
          { title: t.category, flex: 1.4, cell: categoryOf },
          { title: terms.itbis, width: 64, cell: ({ tax }) => terms.taxes[tax] },
          { title: t.stock, numeric: true, cell: (product) => <Stock product={product} /> },
          ...(seesCosts
            ? [{ title: t.cost, numeric: true, cell: ({ cost }: Product) => cost && formatMoney(cost) }]
            : []),
          { title: t.price, numeric: true, cell: ({ price }) => formatMoney(price) },
        ]}
        row={(product) => ({
          title: product.name,
          subtitle: [product.sku, categoryOf(product)].filter(Boolean).join(' · '),
          value: formatMoney(product.price),
          trailing: <Stock worded product={product} />,
        })}
        empty={
          search ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <EmptyState
              icon="package-variant-closed"
              title={t.none}
              message={mayWrite && tab !== INACTIVE ? t.noneHelp : undefined}
              action={products.size === 0 ? importing : undefined}
            />
          )
        }
      />
    </Screen>
  );
}
