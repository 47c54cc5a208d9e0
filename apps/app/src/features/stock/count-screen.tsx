import { formatDateTime, MAX_COUNT_LINES, type Product } from '@pos/core';
import { searchProducts } from '@pos/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { countsText } from '@/i18n/counts';
import { productsText } from '@/i18n/products';
import { stockText } from '@/i18n/stock';
import {
  Amount,
  confirm,
  DataList,
  EmptyState,
  FormRow,
  Notice,
  Screen,
  SelectInput,
  Tabs,
  ToolButton,
  toast,
} from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { CountLineSheet } from './count-line-sheet';
import { useCount } from './count-store';
import { formatQty } from './figures';
import { useLevels, useWarehouseName } from './levels';
import { ScanField, searchStocked } from './scan-field';

const ONE = 100;

/** What is on record stays out of sight until the review, so that it does not sway the count. */
export function CountScreen() {
  const [t, stock, words] = [useText(countsText), useText(stockText), useText(productsText)];
  const [common, terms] = [useText(commonText), useText(termsText)];
  const [warehouses, nameOf, levelOf] = [useWarehouseOptions(), useWarehouseName(), useLevels()];
  const products = useShopState((snapshot) => snapshot.products);
  const { count, isKept, record, setWarehouse, clear } = useCount();
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<'counted' | 'pending'>('counted');
  const [edited, setEdited] = useState<Product>();
  const lines = new Map(count.lines.map((line) => [line.productId, line]));
  const [startedAt] = count.lines.map(({ countedAt }) => countedAt).sort();

  function listed(): Product[] {
    if (search.trim()) return searchStocked(products, search);
    if (tab === 'counted') return count.lines.flatMap(({ productId }) => products.get(productId) ?? []);
    const keep = ({ id, tracksStock }: Product): boolean =>
      tracksStock && !lines.has(id) && Boolean(levelOf(id, count.warehouseId));
    return searchProducts(products, '', { keep, includeInactive: true });
  }
  function addOne({ id }: Product): string | undefined {
    const qty = record(id, (before) => before + ONE);
    setTab('counted');
    return qty === undefined ? void toast(stock.full(MAX_COUNT_LINES)) : formatQty(qty);
  }
  async function moveTo(warehouseId: string): Promise<void> {
    const question = {
      title: t.moveCount,
      message: t.moveCountHelp(nameOf(warehouseId)),
      confirmLabel: common.continue,
    };
    if (warehouseId !== count.warehouseId && (!startedAt || (await confirm(question)))) setWarehouse(warehouseId);
  }
  async function discard(): Promise<void> {
    if (await confirm({ title: t.discard, message: t.discardHelp, confirmLabel: common.discard, danger: true }))
      clear(count.id);
  }
  function closeSheet(): void {
    setEdited(undefined);
    setSearch('');
  }
  const qtyOf = ({ id }: Product): string | undefined => {
    const line = lines.get(id);
    return line && formatQty(line.qty);
  };
  const whenOf = ({ id }: Product): string | undefined => {
    const line = lines.get(id);
    return line && formatDateTime(line.countedAt);
  };
  const tabs = [
    { value: 'counted', label: t.countedTab(lines.size) },
    { value: 'pending', label: t.pendingTab },
  ] as const;
  return (
    <Screen
      title={t.title}
      subtitle={startedAt && t.since(formatDateTime(startedAt))}
      back="/stock"
      scroll={false}
      actions={startedAt && <ToolButton icon="trash-can-outline" label={t.discard} onPress={discard} />}
      footer={!isKept && <Notice tone="error" message={t.notKept} />}
      primaryAction={{ label: t.review, disabled: !startedAt, onPress: () => router.push('/stock/count/review') }}
      toolbar={
        <>
          <FormRow>
            {!(warehouses.length === 1 && warehouses[0]?.value === count.warehouseId) && (
              <SelectInput
                hideLabel
                label={stock.warehouse}
                options={warehouses}
                value={count.warehouseId}
                onChange={moveTo}
              />
            )}
            <ScanField search={search} onSearch={setSearch} onScan={addOne} onPick={setEdited} />
          </FormRow>
          {!search && <Tabs label={stock.view} options={tabs} value={tab} onChange={setTab} />}
        </>
      }
    >
      <DataList
        label={t.title}
        items={listed()}
        keyOf={({ id }) => id}
        onPress={setEdited}
        columns={[
          { title: words.product, flex: 3, cell: ({ name }) => name },
          { title: words.sku, cell: ({ sku }) => sku },
          { title: t.countedAt, width: 170, cell: whenOf },
          { title: words.unit, cell: ({ unit }) => terms.units[unit] },
          { title: t.counted, numeric: true, cell: (product) => <Amount variant="heading">{qtyOf(product)}</Amount> },
        ]}
        row={(product) => ({
          title: product.name,
          subtitle: [product.sku, terms.units[product.unit]].filter(Boolean).join(' · '),
          value: qtyOf(product),
        })}
        empty={
          search ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : tab === 'counted' ? (
            <EmptyState icon="barcode-scan" title={t.start} message={t.startHelp} />
          ) : (
            <EmptyState icon="check" tone="success" title={t.nonePending} />
          )
        }
      />
      {edited && <CountLineSheet product={edited} onClose={closeSheet} />}
    </Screen>
  );
}
