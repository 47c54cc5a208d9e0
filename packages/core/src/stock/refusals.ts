import type { Descriptions, NoFacts } from '../refusal-types';

export interface StockRefusals {
  stock_not_tracked: { line: number; description: string };
  count_too_old: { line: number; description: string };
  warehouse_is_main: NoFacts;
  warehouse_not_empty: { products: number };
  warehouse_has_registers: { registerName: string };
  last_register: NoFacts;
  too_many_places: { limit: number };
  repricing_unfinished: NoFacts;
}

export const stockRefusals: Descriptions<StockRefusals> = {
  stock_not_tracked: [422, ({ line, description }) => `lines.${line}: ${description} does not track stock`],
  count_too_old: [422, ({ line, description }) => `lines.${line}: ${description} was counted too long ago`],
  warehouse_is_main: [422, 'active: the main warehouse stays active. Choose another main one first'],
  warehouse_not_empty: [422, ({ products }) => `active: the stock of ${products} products here is not zero`],
  warehouse_has_registers: [422, ({ registerName }) => `active: ${registerName} still sells from this warehouse`],
  last_register: [422, 'active: a business keeps at least one active register'],
  too_many_places: [422, ({ limit }) => `A business has at most ${limit} of these, inactive ones included`],
  repricing_unfinished: [409, 'categoryId: an earlier repricing of this category is unfinished. Finish it first'],
};

export const stockFieldErrors = {
  same_warehouse: 'is the warehouse that the stock leaves',
  warehouse_inactive: 'names a warehouse that is not active',
  repeated_product: 'is already on another line',
  cut_too_deep: 'must be under 100 for a cut',
} as const;
