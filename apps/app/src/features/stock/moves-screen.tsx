import {
  formatDateTime,
  formatStockEntry,
  type Product,
  queries,
  STOCK_REASONS,
  type StockMove,
  type StockReason,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NotFound, Pending, useCan, usePagedQuery, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { DataList, EmptyState, Screen, SelectInput, Tabs, Text, useIsWide } from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { ExportButton } from '../spreadsheets';
import { Change, formatChange, formatQty } from './figures';
import { useLevels, useWarehouseName } from './levels';
import { StockActions } from './stock-actions';

function open({ entry, source }: StockMove): void {
  if (entry) router.push(`/stock/entries/${entry.id}`);
  else if (source) router.push(source.kind === 'purchase' ? `/purchases/${source.id}` : `/documents/${source.id}`);
}

function Moves({ product }: { product: Product }) {
  const [t, terms] = [useText(stockText), useText(termsText)];
  const [levelOf, nameOf, warehouses, isWide] = [useLevels(), useWarehouseName(), useWarehouseOptions(), useIsWide()];
  const [warehouseId, setWarehouseId] = useState('');
  const [reason, setReason] = useState<StockReason | ''>('');
  const filters = { id: product.id, warehouseId, reason: reason || undefined };
  const moves = usePagedQuery(queries.listStockMoves, filters);
  const labelOf = ({ entry, source }: StockMove): string | null =>
    entry ? formatStockEntry(entry) : source && (source.label ?? t.unnumbered);
  const why = (move: StockMove): string => {
    if (move.entry?.reason) return `${t.kinds.adjustment}: ${t.reasons[move.entry.reason]}`;
    return move.entry ? t.kinds[move.entry.kind] : t.moveReasons[move.reason];
  };
  const places = [{ value: '', label: t.allWarehouses }, ...warehouses].map(({ value, label }) => ({
    value,
    label: `${label}: ${formatQty(levelOf(product.id, value) ?? 0)}`,
  }));
  const reasons = [
    { value: '' as const, label: terms.all },
    ...STOCK_REASONS.map((value) => ({ value, label: t.moveReasons[value] })),
  ];
  const actions = useCan('stock.write') && product.tracksStock && (
    <StockActions productId={product.id} warehouseId={warehouseId} />
  );
  return (
    <Screen
      title={product.name}
      subtitle={`${t.moves} · ${t.inAll(formatQty(levelOf(product.id) ?? 0))}`}
      back="/stock"
      scroll={false}
      actions={
        <>
          <ExportButton endpoint={queries.exportStockMoves} title={product.name} filters={filters} />
          {isWide && actions}
        </>
      }
      footer={!isWide && actions}
      toolbar={
        <>
          {warehouses.length > 1 && (
            <SelectInput hideLabel label={t.warehouse} options={places} value={warehouseId} onChange={setWarehouseId} />
          )}
          <Tabs label={t.reason} options={reasons} value={reason} onChange={setReason} />
        </>
      }
    >
      <DataList
        label={t.moves}
        items={moves.items}
        keyOf={({ id }) => String(id)}
        onPress={open}
        onEndReached={moves.loadMore}
        loadingMore={moves.loadingMore}
        columns={[
          { title: t.reason, flex: 1.4, cell: why },
          { title: t.document, flex: 1.3, cell: (move) => <Text color="primary">{labelOf(move)}</Text> },
          { title: terms.date, width: 170, cell: ({ movedAt }) => formatDateTime(movedAt) },
          { title: t.person, flex: 1.2, cell: ({ authorName }) => authorName },
          { title: t.warehouse, flex: 1.3, cell: (move) => nameOf(move.warehouseId) },
          { title: t.change, numeric: true, flex: 0.7, cell: ({ qty }) => <Change qty={qty} /> },
          { title: t.level, numeric: true, flex: 0.7, cell: ({ level }) => formatQty(level) },
        ]}
        row={(move) => ({
          title: [why(move), labelOf(move)].filter(Boolean).join(' · '),
          subtitle: `${formatDateTime(move.movedAt)}\n${nameOf(move.warehouseId)} · ${move.authorName}`,
          value: formatChange(move.qty),
          trailing: t.leaves(formatQty(move.level)),
        })}
        empty={
          moves.isLoading || moves.error ? (
            <Pending error={moves.error} onRetry={moves.retry} />
          ) : (
            <EmptyState icon="history" title={t.noMoves} message={t.noMovesHelp} />
          )
        }
      />
    </Screen>
  );
}

export function MovesScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useShopState(({ products }) => products.get(id));
  return product ? <Moves key={id} product={product} /> : <NotFound />;
}
