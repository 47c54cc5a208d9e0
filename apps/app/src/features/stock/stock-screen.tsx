import { isLowStock, type Product, queries } from '@pos/core';
import { searchProducts } from '@pos/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useCan, useFirstRows, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { stockText } from '@/i18n/stock';
import {
  type DataColumn,
  DataList,
  EmptyState,
  Screen,
  SearchField,
  SelectInput,
  Tabs,
  ToolButton,
  useIsWide,
} from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { ExportButton } from '../spreadsheets';
import { useCount } from './count-store';
import { formatQty, LowChip } from './figures';
import { useLevels } from './levels';
import { StockActions } from './stock-actions';

const MOST_WAREHOUSE_COLUMNS = 3;

export function StockScreen() {
  const [t, words] = [useText(stockText), useText(productsText)];
  const [common, terms] = [useText(commonText), useText(termsText)];
  const [mayWrite, isWide, levelOf, warehouses] = [
    useCan('stock.write'),
    useIsWide(),
    useLevels(),
    useWarehouseOptions(),
  ];
  const products = useShopState((snapshot) => snapshot.products);
  const isCounting = useCount().count.lines.length > 0;
  const [search, setSearch] = useState('');
  const [warehouseId, setWarehouseId] = useState('');
  const [tab, setTab] = useState<'low' | 'all'>(useLocalSearchParams().show === 'low' ? 'low' : 'all');

  const findLow = useCallback(
    (limit: number) => {
      const keep = (product: Product): boolean => {
        const qty = product.minStock === null ? undefined : levelOf(product.id, warehouseId);
        return qty !== undefined && isLowStock(product, qty);
      };
      return searchProducts(products, search, { keep, limit });
    },
    [products, search, levelOf, warehouseId],
  );
  const findAll = useCallback(
    (limit: number) => {
      const keep = ({ id, active, tracksStock }: Product): boolean => tracksStock && (active || levelOf(id) !== 0);
      return tab === 'all' ? searchProducts(products, search, { keep, includeInactive: true, limit }) : [];
    },
    [products, search, levelOf, tab],
  );
  const lists = { low: useFirstRows(findLow, warehouseId + search), all: useFirstRows(findAll, search) };

  const qtyOf = ({ id }: Product, where = warehouseId): string => formatQty(levelOf(id, where) ?? 0);
  const chip = (product: Product) => <LowChip product={product} qty={levelOf(product.id, warehouseId)} />;
  const hasColumns = warehouses.length > 1 && warehouses.length <= MOST_WAREHOUSE_COLUMNS;
  const byWarehouse = (hasColumns ? warehouses : []).filter(({ value }) => value !== warehouseId);
  const figure = (title: string, cell: DataColumn<Product>['cell']): DataColumn<Product> => ({
    title,
    cell,
    numeric: true,
  });
  const toEntries = { icon: 'history', label: t.entries, onPress: () => router.push('/stock/entries') } as const;
  const actions = mayWrite && <StockActions withCount warehouseId={warehouseId} />;
  const tabs = [
    { value: 'all', label: t.allTab },
    { value: 'low', label: t.lowTab(`${lists.low.items.length}${lists.low.hasMore ? '+' : ''}`) },
  ] as const;
  return (
    <Screen
      title={t.title}
      subtitle={isCounting ? t.counting : undefined}
      back="/"
      scroll={false}
      actions={
        <>
          <ToolButton {...toEntries} />
          {isWide && actions}
        </>
      }
      footer={!isWide && actions}
      toolbar={
        <>
          <ExportButton
            endpoint={queries.exportStock}
            title={t.title}
            filters={{ search, warehouseId, show: tab }}
            filter={
              warehouses.length > 1 && (
                <SelectInput
                  hideLabel
                  label={t.warehouse}
                  options={[{ value: '', label: t.allWarehouses }, ...warehouses]}
                  value={warehouseId}
                  onChange={setWarehouseId}
                />
              )
            }
          >
            <SearchField label={words.search} value={search} onChange={setSearch} />
          </ExportButton>
          <Tabs label={t.view} options={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      <DataList
        label={t.title}
        items={lists[tab].items}
        onEndReached={lists[tab].onEndReached}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/stock/moves/${id}`)}
        columns={[
          { title: words.product, flex: 2.6, cell: ({ name }) => name },
          { title: words.sku, cell: ({ sku }) => sku },
          { title: terms.status, width: 120, cell: chip },
          ...byWarehouse.map(({ value, label }) => figure(label, (product) => qtyOf(product, value))),
          figure(warehouses.find(({ value }) => value === warehouseId)?.label ?? words.stock, (product) =>
            qtyOf(product),
          ),
          figure(t.minimum, ({ minStock }) => minStock && formatQty(minStock)),
        ]}
        row={(product) => ({
          title: product.name,
          subtitle: [product.sku, product.minStock && t.minimumOf(formatQty(product.minStock))]
            .filter(Boolean)
            .join(' · '),
          value: qtyOf(product),
          trailing: chip(product),
        })}
        empty={
          search ? (
            <EmptyState
              icon="magnify"
              title={common.noMatches}
              message={terms.searchHelp}
              action={tab === 'low' ? { label: t.searchAll, onPress: () => setTab('all') } : undefined}
            />
          ) : tab === 'low' ? (
            <EmptyState icon="check" tone="success" title={t.noneLow} message={t.noneLowHelp} />
          ) : (
            <EmptyState icon="warehouse" title={t.noneTracked} message={t.noneTrackedHelp} />
          )
        }
      />
    </Screen>
  );
}
