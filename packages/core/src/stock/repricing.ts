import { z } from 'zod';
import * as field from '../api/fields';
import { parseDecimal } from '../decimal';
import { type Cents, MAX_CENTS, toCents, toHundredths } from '../money';

export const PRICE_DIRECTIONS = ['up', 'down'] as const;
export const PRICE_STEPS = ['0.01', '1.00', '5.00', '10.00'] as const;
export const PRICE_ROUNDINGS = ['nearest', 'up', 'down'] as const;

/** Products repriced by one request, which is as long as a sale may have to wait. */
export const REPRICING_SLICE = 250;
const WHOLE = 10_000;

export const repricingInput = z
  .strictObject({
    id: field.id,
    categoryId: field.id,
    direction: z.enum(PRICE_DIRECTIONS),
    percent: field.percent,
    /** New prices are multiples of this. */
    step: z.enum(PRICE_STEPS).default('0.01'),
    rounding: z.enum(PRICE_ROUNDINGS).default('nearest'),
  })
  .superRefine(({ direction, percent }, context) => {
    const share = parseDecimal(percent, 2);
    const message = share === 0 ? 'not_positive' : share === WHOLE && direction === 'down' ? 'cut_too_deep' : null;
    if (message) context.addIssue({ code: 'custom', path: ['percent'], message });
  });
export type RepricingInput = z.output<typeof repricingInput>;
export type PriceRule = Omit<RepricingInput, 'id' | 'categoryId'>;

export const repricing = z.object({
  id: z.string(),
  categoryId: z.string(),
  direction: z.enum(PRICE_DIRECTIONS),
  percent: z.string(),
  step: z.enum(PRICE_STEPS),
  rounding: z.enum(PRICE_ROUNDINGS),
  authorName: z.string(),
  startedAt: z.string(),
  /** Products in the category at the start, those gone through, and those whose price changed. */
  total: z.number(),
  seen: z.number(),
  changed: z.number(),
  /** Until it is true, send the same request again. */
  done: z.boolean(),
});
export type Repricing = z.output<typeof repricing>;

/** Rounded once, from the exact figure. A price that rounding would send the wrong way, or to zero, stays as it is. */
export function repriced(price: Cents, { direction, percent, step, rounding }: PriceRule): Cents {
  const sign = direction === 'up' ? 1 : -1;
  const exact = BigInt(price) * BigInt(WHOLE + sign * toHundredths(percent));
  const unit = BigInt(toCents(step) * WHOLE);
  const bias = { nearest: unit / 2n, up: unit - 1n, down: 0n }[rounding];
  const next = Number((exact + bias) / unit) * toCents(step);
  return next === 0 || next > MAX_CENTS || sign * (next - price) < 0 ? price : next;
}
