import { z } from 'zod';
import { periodFields } from '../api/period';
import { UNIT_KEYS } from '../ecf';
import { toCents } from '../money';
import { PAYMENT_METHODS } from '../tenders';
import { COMPARISONS, percentOf } from './comparison';

export const BREAKDOWNS = ['product', 'customer', 'seller'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];
export const SALES_VIEWS = ['day', ...BREAKDOWNS, 'method'] as const;
export type SalesView = (typeof SALES_VIEWS)[number];

/** An answer holds the largest rows and sums the rest. The .xlsx holds them all. */
export const MAX_REPORT_ROWS = 500;
/** The key of the legal tip's row among products, which makes them add up to the total. */
export const TIP_KEY = 'tip';

export const comparedFields = periodFields.extend({ against: z.enum(COMPARISONS).default('previous') });
export const breakdownFields = comparedFields.extend({
  by: z.enum(BREAKDOWNS),
  order: z.enum(['total', 'margin']).default('total'),
});

const period = z.object({ from: z.string(), to: z.string() });

/** Net of credit notes, with debit notes added. `count` is of invoices. */
const salesFigures = z.object({
  count: z.number(),
  subtotal: z.string(),
  taxTotal: z.string(),
  tip: z.string(),
  total: z.string(),
});
export type SalesFigures = z.output<typeof salesFigures>;

const figuresWithMargin = salesFigures.extend({
  /** What credit notes took off `total`. */
  returned: z.string(),
  cost: z.string(),
  /** The part of `subtotal` that had no known cost. It is left out of the margin. */
  uncosted: z.string(),
  /** `subtotal` less `uncosted` less `cost`. */
  margin: z.string(),
});
export type FiguresWithMargin = z.output<typeof figuresWithMargin>;

/** Of the sales whose cost is known, before ITBIS. */
export const marginPercent = ({ margin, cost }: Pick<FiguresWithMargin, 'margin' | 'cost'>): number | null =>
  percentOf(toCents(margin), toCents(margin) + toCents(cost));

export const hasMargin = ({ subtotal, uncosted, cost }: FiguresWithMargin): boolean =>
  subtotal !== uncosted || toCents(cost) !== 0;

/** Only days with sales have a row. */
export const salesReport = period.extend({
  days: z.array(salesFigures.extend({ day: z.string() })),
  totals: salesFigures,
});
export type SalesReport = z.output<typeof salesReport>;

const daysWithMargin = period.extend({
  days: z.array(figuresWithMargin.extend({ day: z.string() })),
  totals: figuresWithMargin,
});
export const salesTrend = daysWithMargin.extend({ previous: daysWithMargin });
export type SalesTrend = z.output<typeof salesTrend>;

const breakdownRow = figuresWithMargin.extend({
  key: z.string(),
  /** Null for sales to nobody in particular, and for the legal tip. */
  name: z.string().nullable(),
  /** A product's SKU, or a customer's RNC or cédula. */
  code: z.string().nullable(),
  qty: z.string().nullable(),
  unit: z.enum(UNIT_KEYS).nullable(),
  previousTotal: z.string(),
});
export type BreakdownRow = z.output<typeof breakdownRow>;

/** `rows` and `rest` add up to `totals`. What sold only in the previous period has a row too. */
export const salesBreakdown = period.extend({
  rows: z.array(breakdownRow),
  rest: z.object({ rows: z.number(), total: z.string() }),
  totals: figuresWithMargin,
  previous: period.extend({ total: z.string() }),
});
export type SalesBreakdown = z.output<typeof salesBreakdown>;

const methodRow = z.object({
  method: z.enum(PAYMENT_METHODS),
  charged: z.string(),
  returned: z.string(),
  total: z.string(),
  previousTotal: z.string(),
});
export type MethodRow = z.output<typeof methodRow>;

export const salesByMethod = period.extend({
  rows: z.array(methodRow),
  total: z.string(),
  previous: period.extend({ total: z.string() }),
});
export type SalesByMethod = z.output<typeof salesByMethod>;
