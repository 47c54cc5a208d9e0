import { z } from 'zod';
import * as field from '../api/fields';
import { UNIT_KEYS } from '../ecf';

/** A stock entry is the numbered record of an adjustment, a transfer or a count. */
export const STOCK_ENTRY_KINDS = ['transfer', 'adjustment', 'count'] as const;
export type StockEntryKind = (typeof STOCK_ENTRY_KINDS)[number];

const PREFIXES: Record<StockEntryKind, string> = { transfer: 'TR', adjustment: 'AJ', count: 'CF' };

export const formatStockEntry = ({ kind, number }: { kind: StockEntryKind; number: number }): string =>
  `${PREFIXES[kind]}-${String(number).padStart(6, '0')}`;

const ADJUSTMENT_REASONS = ['damaged', 'expired', 'lost', 'own_use', 'found', 'opening', 'other'] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

export const ADJUSTMENT_DIRECTIONS = ['out', 'in'] as const;
export type AdjustmentDirection = (typeof ADJUSTMENT_DIRECTIONS)[number];

export const REASONS_BY_DIRECTION: Record<AdjustmentDirection, readonly AdjustmentReason[]> = {
  out: ['damaged', 'expired', 'lost', 'own_use', 'other'],
  in: ['found', 'opening', 'other'],
};

export const MAX_STOCK_LINES = 500;
export const MAX_COUNT_LINES = 2000;
export const MAX_COUNT_AGE_DAYS = 31;

function refuseRepeats(lines: { productId: string }[], context: z.RefinementCtx): void {
  const seen = new Set<string>();
  for (const [index, { productId }] of lines.entries()) {
    if (seen.has(productId))
      context.addIssue({ code: 'custom', path: [index, 'productId'], message: 'repeated_product' });
    seen.add(productId);
  }
}

const heading = { id: field.id, warehouseId: field.id, note: field.optional(field.text(200)) };
const movedLines = z
  .array(z.strictObject({ productId: field.id, qty: field.positiveQuantity }))
  .min(1)
  .max(MAX_STOCK_LINES)
  .superRefine(refuseRepeats);

export const adjustmentInput = z
  .strictObject({
    ...heading,
    direction: z.enum(ADJUSTMENT_DIRECTIONS),
    reason: z.enum(ADJUSTMENT_REASONS),
    lines: movedLines,
  })
  .refine(({ direction, reason }) => REASONS_BY_DIRECTION[direction].includes(reason), {
    path: ['reason'],
    error: 'invalid',
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== null, { path: ['note'], error: 'required' });

export const transferInput = z
  .strictObject({ ...heading, toWarehouseId: field.id, lines: movedLines })
  .refine(({ warehouseId, toWarehouseId }) => warehouseId !== toWarehouseId, {
    path: ['toWarehouseId'],
    error: 'same_warehouse',
  });

const countedLine = z.strictObject({
  productId: field.id,
  qty: field.quantity,
  /** When the shelf held `qty`; by default, now. Whatever moved afterwards stays moved. */
  countedAt: field.instant.optional(),
});
export type CountedLine = z.output<typeof countedLine>;

export const countInput = z.strictObject({
  ...heading,
  lines: z.array(countedLine).min(1).max(MAX_COUNT_LINES).superRefine(refuseRepeats),
});
export const countPreviewInput = countInput.pick({ warehouseId: true, lines: true });

export const stockEntry = z.object({
  id: z.string(),
  kind: z.enum(STOCK_ENTRY_KINDS),
  number: z.number(),
  warehouseId: z.string(),
  toWarehouseId: z.string().nullable(),
  reason: z.enum(ADJUSTMENT_REASONS).nullable(),
  note: z.string().nullable(),
  authorName: z.string(),
  madeAt: z.string(),
  lineCount: z.number(),
});
export type StockEntry = z.output<typeof stockEntry>;

export const stockEntryLine = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNIT_KEYS),
  /** What a transfer carried; otherwise the change in stock, with its sign. */
  qty: z.string(),
  /** On counts: what was found, and what was on record at that moment. */
  counted: z.string().nullable(),
  expected: z.string().nullable(),
  /** The product was counted again later, so this line changed nothing. */
  superseded: z.boolean(),
});
export type StockEntryLine = z.output<typeof stockEntryLine>;

export const countPreviewLine = stockEntryLine.extend({
  counted: z.string(),
  expected: z.string(),
  movedSince: z.string(),
  /** The level that applying the count now would leave. */
  resulting: z.string(),
});
export type CountPreviewLine = z.output<typeof countPreviewLine>;
