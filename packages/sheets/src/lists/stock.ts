import {
  type AdjustmentReason,
  formatStockEntry,
  type ProductStock,
  type StockEntry,
  type StockEntryKind,
  type StockMove,
  type StockReason,
} from '@pos/core';
import type { Shop } from '../formats/products';
import type { ListColumn, ListFormat, Words } from './list-format';
import * as word from './words';

type Warehouses = Shop['warehouses'];

const WAREHOUSE: Words = ['Almacén', 'Warehouse'];
const REASON: Words = ['Motivo', 'Reason'];
const ADJUSTMENT: Words = ['Ajuste', 'Adjustment'];

const KINDS: Record<StockReason | StockEntryKind, Words> = {
  sale: ['Venta', 'Sale'],
  delivery: ['Conduce', 'Delivery note'],
  purchase: ['Compra', 'Purchase'],
  credit_note: ['Devolución', 'Return'],
  transfer: ['Transferencia', 'Transfer'],
  adjust: ADJUSTMENT,
  adjustment: ADJUSTMENT,
  count: ['Conteo', 'Count'],
};

const REASONS: Record<AdjustmentReason, Words> = {
  damaged: ['Dañado', 'Damaged'],
  expired: ['Vencido', 'Expired'],
  lost: ['Pérdida o robo', 'Lost or stolen'],
  own_use: ['Uso del negocio', 'Used by the business'],
  found: ['Encontrado', 'Found'],
  opening: ['Inventario inicial', 'Opening stock'],
  other: ['Otro', 'Other'],
};

const nameOf = (warehouses: Warehouses, id: string | null): string | undefined =>
  warehouses.find((warehouse) => warehouse.id === id)?.name;

/** It imports again as products, so it has no total that could be taken for one warehouse's stock. */
export const stockList = (warehouses: Warehouses): ListFormat<ProductStock> => ({
  name: ['Inventario', 'Stock'],
  columns: [
    [['Nombre', 'Name'], 'text', ({ name }) => name],
    [['Código', 'SKU'], 'text', ({ sku }) => sku],
    [['Código de barras', 'Barcode'], 'text', ({ barcode }) => barcode],
    [['Unidad', 'Unit'], 'text', ({ unit }) => word.unitWords(unit)],
    ...warehouses.map(
      ({ id, name }): ListColumn<ProductStock> => [
        word.stockIn(name),
        'quantity',
        ({ levels }) => levels.find(({ warehouseId }) => warehouseId === id)?.qty ?? '0',
      ],
    ),
    [['Mínimo', 'Minimum stock'], 'quantity', ({ minStock }) => minStock],
    [word.RECORD_ID, 'text', ({ productId }) => productId],
  ],
});

export const stockMoveList = (warehouses: Warehouses): ListFormat<StockMove> => ({
  name: ['Movimientos', 'Moves'],
  columns: [
    ...word.whenColumns<StockMove>(({ movedAt }) => movedAt),
    [word.KIND, 'text', ({ entry, reason }) => KINDS[entry?.kind ?? reason]],
    [word.NUMBER, 'text', ({ entry, source }) => (entry ? formatStockEntry(entry) : source?.label)],
    [REASON, 'text', ({ entry }) => entry?.reason && REASONS[entry.reason]],
    [WAREHOUSE, 'text', ({ warehouseId }) => nameOf(warehouses, warehouseId)],
    [['Movido', 'Moved'], 'quantity', ({ qty }) => qty],
    [['Quedan', 'Left'], 'quantity', ({ level }) => level],
    [word.AUTHOR, 'text', ({ authorName }) => authorName],
  ],
});

export const stockEntryList = (warehouses: Warehouses): ListFormat<StockEntry> => ({
  name: ['Transferencias y ajustes', 'Transfers and adjustments'],
  columns: [
    [word.NUMBER, 'text', formatStockEntry],
    [word.KIND, 'text', ({ kind }) => KINDS[kind]],
    ...word.whenColumns<StockEntry>(({ madeAt }) => madeAt),
    [WAREHOUSE, 'text', ({ warehouseId }) => nameOf(warehouses, warehouseId)],
    [['Destino', 'To'], 'text', ({ toWarehouseId }) => nameOf(warehouses, toWarehouseId)],
    [REASON, 'text', ({ reason }) => reason && REASONS[reason]],
    [['Líneas', 'Lines'], 'quantity', ({ lineCount }) => String(lineCount)],
    [word.NOTE, 'text', ({ note }) => note],
    [word.AUTHOR, 'text', ({ authorName }) => authorName],
  ],
});
