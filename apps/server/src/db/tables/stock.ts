import type { ItemKind, ShopTax, Unit } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, Versioned } from './columns';

export type StockReason = 'sale' | 'delivery' | 'purchase' | 'adjust' | 'transfer' | 'credit_note';

export interface StockTables {
  warehouses: Entity & { name: string; active: Generated<boolean>; main: Generated<boolean> };
  registers: Entity & { name: string; warehouse_id: string };
  categories: Entity & { name: string; name_key: string; active: boolean };
  products: Entity & {
    name: string;
    sku: string | null;
    sku_key: string | null;
    barcode: string | null;
    barcode_key: string | null;
    search_key: string;
    category_id: string | null;
    kind: ItemKind;
    unit: Unit;
    price_cents: number;
    tax: ShopTax;
    tracks_stock: boolean;
    min_stock_hundredths: number | null;
    active: boolean;
  };
  /** Costs are in ten-thousandths of a peso. */
  product_costs: Versioned & { product_id: string; cost_units: number | null };
  stock_levels: Versioned & { product_id: string; warehouse_id: string; qty_hundredths: number };
  stock_moves: Versioned & {
    id: Generated<number>;
    product_id: string;
    warehouse_id: string;
    qty_hundredths: number;
    reason: StockReason;
    document_id: string | null;
    author_id: Generated<string>;
    moved_at: Date;
  };
}
