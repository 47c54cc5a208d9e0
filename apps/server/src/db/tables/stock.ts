import type { AdjustmentReason, ItemKind, PriceRule, ShopTax, StockEntryKind, StockReason, Unit } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, Owned, Versioned } from './columns';

export interface StockTables {
  warehouses: Entity & { name: string; active: Generated<boolean>; main: Generated<boolean> };
  registers: Entity & { name: string; warehouse_id: string; active: Generated<boolean> };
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
  stock_levels: Versioned & {
    product_id: string;
    warehouse_id: string;
    qty_hundredths: number;
    count_id: string | null;
    counted_at: Date | null;
  };
  stock_moves: Versioned & {
    id: Generated<number>;
    product_id: string;
    warehouse_id: string;
    qty_hundredths: number;
    level_hundredths: number;
    reason: StockReason;
    document_id: string | null;
    author_id: Generated<string>;
    moved_at: Date;
  };
  stock_entries: Entity & {
    kind: StockEntryKind;
    number: number;
    warehouse_id: string;
    to_warehouse_id: string | null;
    reason: AdjustmentReason | null;
    note: string | null;
    author_id: Generated<string>;
    author_name: string;
    made_at: Date;
    line_count: number;
    search_key: string;
  };
  stock_entry_lines: Owned & {
    entry_id: string;
    position: number;
    product_id: string;
    name: string;
    unit: Unit;
    qty_hundredths: number;
    counted_hundredths: number | null;
    expected_hundredths: number | null;
    superseded: boolean;
  };
  repricings: Owned &
    Omit<PriceRule, 'percent'> & {
      id: string;
      category_id: string;
      percent_hundredths: number;
      author_name: string;
      started_at: Date;
      total: number;
      last_product_id: Generated<string>;
      seen: Generated<number>;
      changed: Generated<number>;
      done: Generated<boolean>;
    };
}
